import { z } from 'zod';
import type { AccountKind, Line } from '../account';
import { gradeDeviceSignal, guessDeviceType } from '../devices';
import { FINDINGS, fullLineFinding, headlineOf } from '../line';
import type { Finding, FindingCode, NextStep, Snapshot, Verdict } from '../line';
import { isDeviceOnline, mayBeOnWifi, type DeviceReading } from '../modem';
import { findTvBoxes, type TvModel } from './tv';

export const LINE_SERVICES = ['internet', 'mail', 'phone', 'tv'] as const;
export const lineServiceSchema = z.enum(LINE_SERVICES);
export type LineService = z.infer<typeof lineServiceSchema>;

/** Business and company accounts have only Diagnose line and My reports. */
export const hasFullSupport = (kind: AccountKind): boolean => kind === 'residential';

/** What a customer can diagnose and report on a line. */
export const supportedServices = (kind: AccountKind, line: Pick<Line, 'hasTv'>): LineService[] =>
  LINE_SERVICES.filter((service) => service !== 'tv' || (line.hasTv && hasFullSupport(kind)));

export const selfFixSchema = z.enum([
  'wait',
  'join-wifi',
  'power',
  'cables',
  'fibre',
  'filters',
  'drops',
  'antenna',
  'sim',
  'sim-pin',
  'mobile-data',
  'other-router',
  'reconnect',
  'restart',
  'repeater',
  'wifi-on',
  'wifi-channel',
  'wifi-signal',
  'heavy-use',
  'unblock',
  'one-device',
  'mail',
  'voice',
  'handset',
  'phone-socket',
  'tv-connect',
  'tv-signal',
  'tv-restart',
]);
export type SelfFix = z.infer<typeof selfFixSchema>;

const resultSchema = z.object({
  /** `line`: the line's verdict is the answer. */
  outcome: z.enum([
    'line',
    'mail-unchecked',
    'phone-analogue',
    'voice-registered',
    'voice-unregistered',
    'voice-disabled',
    'voice-unknown',
    'tv-fine',
    'tv-weak',
    'tv-set-weak',
    'tv-line-full',
    'tv-repeater',
    'tv-crowded',
    'tv-unmeasured',
    'tv-offline',
    'tv-one-offline',
    'tv-blocked',
    'tv-missing',
    'tv-unknown',
  ]),
  /** Null: there is nothing for the customer to try. */
  fix: selfFixSchema.nullable(),
});
type Result = z.infer<typeof resultSchema>;

export const diagnosisSchema = resultSchema.extend({
  service: lineServiceSchema,
  /** What troubles the TV boxes that are connected, while another is not. */
  also: resultSchema.optional(),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;
type Results = Omit<Diagnosis, 'service'>;

const FIX_BY_STEP: Record<NextStep, SelfFix | null> = {
  wait: 'wait',
  'follow-outage': null,
  'check-power': 'power',
  'check-supply': 'power',
  'join-wifi': 'join-wifi',
  'check-cables': 'cables',
  'check-fibre': 'fibre',
  'check-filters': 'filters',
  'aim-antenna': 'antenna',
  'check-sim': 'sim',
  'unlock-sim': 'sim-pin',
  'turn-on-data': 'mobile-data',
  'check-router': 'other-router',
  'avoid-ipv4': 'one-device',
  reconnect: 'reconnect',
  'restart-modem': 'restart',
  'report-fault': null,
  'check-repeater': 'repeater',
  'move-repeater': 'repeater',
  'turn-on-wifi': 'wifi-on',
  'optimise-wifi': 'wifi-channel',
  'move-closer': 'wifi-signal',
  'see-device': 'heavy-use',
  'see-devices': 'heavy-use',
  'run-tests': 'restart',
};

/** With these no service can work, or nothing can be said of one. */
const STOPS_EVERYTHING: Verdict['code'][] = [
  'area-outage',
  'area-down',
  'restarting',
  'modem-silent',
  'modem-cut-off',
  'no-recent-reading',
  'connecting',
  'no-session',
  'dns-failing',
  'link-down',
  'no-light',
  'no-cell',
  'no-sim',
  'sim-locked',
  'data-off',
  'link-training',
  'no-internet',
] satisfies FindingCode[];

const isDrops = ({ code }: Finding): boolean =>
  code === 'line-drops' || code === 'session-drops' || code === 'modem-reboots';

/**
 * The finding that the steps answer. A weak device is often a standing one, so a line that is full
 * or has been dropping, which everyone at home feels, goes before it.
 */
export function findingToFix(verdict: Verdict): Finding | undefined {
  const { code, findings } = verdict;
  if (code !== 'healthy' && code !== 'weak-wifi') return findings[0];
  return fullLineFinding(verdict) ?? findings.find(isDrops) ?? findings[0];
}

/** The verdict as a diagnosis tells it: led by the fault that the steps answer. */
export function verdictToFix(verdict: Verdict): Verdict {
  const first = findingToFix(verdict);
  if (first?.severity !== 'fault') return verdict;
  const others = verdict.findings.filter((finding) => finding !== first);
  return { ...verdict, ...headlineOf(first), findings: [first, ...others] };
}

function fixFor(finding: Finding | undefined): SelfFix | null {
  if (!finding) return 'one-device';
  if (finding.code === 'device-blocked') return 'unblock';
  const { link, step } = FINDINGS[finding.code];
  if (finding.severity !== 'note') return FIX_BY_STEP[step];
  // A note calls for neither a technician nor a restart, and one on the setup for nothing.
  if (step === 'report-fault' && isDrops(finding)) return 'drops';
  return (link !== 'unknown' && step !== 'run-tests' && FIX_BY_STEP[step]) || 'one-device';
}

const ofLine = (verdict: Verdict): Result => ({
  outcome: 'line',
  fix: fixFor(findingToFix(verdict)),
});

/** Calls and video also suffer on a poor line, which mail gets through. */
const isLinePoor = ({ culprit }: Verdict): boolean =>
  culprit === 'modem' || culprit === 'line' || culprit === 'operator';

function ofVoice({ voice, verdict }: Snapshot): Result {
  const states = voice?.map(({ state }) => state) ?? [];
  if (states.includes('unregistered') || states.includes('registering')) {
    return { outcome: 'voice-unregistered', fix: 'voice' };
  }
  if (states.length > 0 && states.every((state) => state === 'disabled')) {
    return { outcome: 'voice-disabled', fix: null };
  }
  if (isLinePoor(verdict)) return ofLine(verdict);
  const outcome = states.includes('registered') ? 'voice-registered' : 'voice-unknown';
  return { outcome, fix: 'handset' };
}

const isWeak = (device: DeviceReading): boolean =>
  mayBeOnWifi(device) && gradeDeviceSignal(device) === 'poor';

/** Why a picture stalls although the line is sound and no box is cut off. */
function whyTvStalls({ devices, verdict }: Snapshot, boxes: DeviceReading[]): Result | null {
  const found = (...codes: FindingCode[]): boolean =>
    verdict.findings.some(({ code }) => codes.includes(code));
  const sets = (devices ?? []).filter(({ name }) => guessDeviceType(name, null) === 'tv');
  const wireless = [...boxes, ...sets].filter(mayBeOnWifi);

  if (fullLineFinding(verdict)) return { outcome: 'tv-line-full', fix: 'heavy-use' };
  if (verdict.code === 'repeater-offline' && wireless.some(isWeak)) return ofLine(verdict);
  if (boxes.some(isWeak)) return { outcome: 'tv-weak', fix: 'tv-signal' };
  if (found('weak-backhaul') && wireless.some(({ repeaterId }) => repeaterId)) {
    return { outcome: 'tv-repeater', fix: 'repeater' };
  }
  if (sets.some(isWeak)) return { outcome: 'tv-set-weak', fix: 'wifi-signal' };
  if (found('wifi-interference') && wireless.length > 0) {
    return { outcome: 'tv-crowded', fix: 'wifi-channel' };
  }
  return boxes.some((box) => mayBeOnWifi(box) && gradeDeviceSignal(box) === 'unknown')
    ? { outcome: 'tv-unmeasured', fix: 'tv-signal' }
    : null;
}

function ofTv(snapshot: Snapshot, models: TvModel[]): Results {
  const { devices, verdict } = snapshot;
  if (isLinePoor(verdict)) return ofLine(verdict);
  if (!devices || models.length === 0) {
    return whyTvStalls(snapshot, []) ?? { outcome: 'tv-unknown', fix: 'tv-restart' };
  }
  const boxes = findTvBoxes(devices, models).map(({ device }) => device);
  if (boxes.length === 0) return { outcome: 'tv-missing', fix: 'tv-connect' };
  if (boxes.some(({ blocked }) => blocked)) return { outcome: 'tv-blocked', fix: 'unblock' };
  if (!boxes.some(isDeviceOnline)) {
    const cutOff = verdict.code === 'wifi-off' && boxes.some(({ link }) => link !== 'cable');
    return cutOff ? ofLine(verdict) : { outcome: 'tv-offline', fix: 'tv-connect' };
  }
  const stalls = whyTvStalls(snapshot, boxes);
  // Modems go on listing a box that was replaced, so one that is off must not hide the rest.
  if (!boxes.every(isDeviceOnline)) {
    return { outcome: 'tv-one-offline', fix: 'tv-connect', ...(stalls && { also: stalls }) };
  }
  if (!stalls && verdict.findings.some(isDrops)) return ofLine(verdict);
  return stalls ?? { outcome: 'tv-fine', fix: 'tv-restart' };
}

interface Evidence {
  snapshot: Snapshot;
  line: Pick<Line, 'hasVoip'>;
  tvModels: TvModel[];
}

function resultOf(service: LineService, { snapshot, line, tvModels }: Evidence): Results {
  const { verdict } = snapshot;
  // A telephone on the copper pair works without the modem.
  if (service === 'phone' && !line.hasVoip && verdict.code !== 'area-outage') {
    return { outcome: 'phone-analogue', fix: 'phone-socket' };
  }
  if (service === 'internet' || STOPS_EVERYTHING.includes(verdict.code)) return ofLine(verdict);
  if (service === 'mail') return { outcome: 'mail-unchecked', fix: 'mail' };
  return service === 'phone' ? ofVoice(snapshot) : ofTv(snapshot, tvModels);
}

/** Says what the readings mean for one service, and what the customer can try. */
export const diagnoseService = (service: LineService, evidence: Evidence): Diagnosis => ({
  service,
  ...resultOf(service, evidence),
});
