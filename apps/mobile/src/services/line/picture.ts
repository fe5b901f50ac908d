// The one picture of the line that every screen draws, judged from all that is known at a moment.
import {
  ALL_PARTS,
  changesWifi,
  factsOfPlan,
  isLineOffline,
  judgeLine,
  mergeReadings,
  needsCloserLook,
  partObservedMs,
  readingTimeMs,
  SECOND,
  serialsDiffer,
  takesModemDown,
  toInstant,
  UNKNOWN_LINE,
  type BlindSpot,
  type Line,
  type LineFacts,
  type Operation,
  type PartName,
  type PartValues,
  type Reading,
  type Snapshot,
  type Source,
  type Verdict,
} from '@modem/core';
import type { BackendState } from '../backend/client';
import type { BackendClock } from './backend-clock';
import {
  isHeard,
  LIVE_FOR_MS,
  liveUntilMs,
  onlyReports,
  remoteObservedMs,
  WAKE_GAP_MS,
  type Claim,
} from './claims';
import type { Internet } from './internet-check';
import type { LinkState } from './lan-link';
import { isAtHome, readsLocally } from './mode';
import { onlyParts, withParts } from './parts';
import type { ReadingsState } from './readings';

/** How long the backend's facts describe the present: just over its slowest poll. */
const FACTS_HOLD_MS = 70 * SECOND;
const DNS_HOLDS_MS = 115 * SECOND;
/** The backend gets this long to say that a modem lost at home is well, and the phone has left. */
const WITNESS_WITHIN_MS = 12 * SECOND;

export interface Evidence {
  line: Line;
  readings: ReadingsState;
  link: LinkState;
  backend: BackendState;
  internet: Internet;
  awaitsDns: boolean;
  operations: Operation[];
  /** Operations are dated by it. */
  backendClock: Pick<BackendClock, 'at'>;
}

interface Moment {
  nowMs: number;
  sinceMs: number;
}

export type Claims = { [Part in PartName]: Claim<NonNullable<PartValues[Part]>> } & {
  verdict: Claim<Verdict>;
};

export interface Picture {
  /** The newest values, live or not, for names, forms and choices. A status needs its claim. */
  snapshot: Snapshot | null;
  /** Nothing is known yet, and something may still come. */
  loading: boolean;
  /** Those behind the snapshot's verdict. */
  facts: LineFacts;
  claims: Claims;
  /** The live parts alone. */
  present: Reading;
  /** The verdict is waiting for two remote readings in quick succession. */
  wantsCloserLook: boolean;
  /** What the verdict could not check, but is about to hear of. */
  awaited: BlindSpot[];
  /** When the list of devices was read, by the clock that dates operations. */
  listedAt: string | null;
  /** When the backend's list of devices was read, which can be later than the one shown. */
  remoteObservedAt: string | null;
  /** Why the backend's last answer failed, unless the LAN makes up for it. */
  error: Error | null;
  /** The phone's Internet works, so a backend that fails is our fault. */
  faultIsOurs: boolean;
}

const isWithin = (atMs: number | null | undefined, nowMs: number, ageMs: number): boolean =>
  nowMs - (atMs ?? -Infinity) <= ageMs;

const takesWifiAway = ({ request }: Operation): boolean =>
  changesWifi(request) || takesModemDown(request);

/** The modem stopped answering at home, and the backend has not heard from it since. */
function isSilentAtHome(evidence: Evidence, nowMs: number): boolean {
  const { readings, link, operations, backendClock } = evidence;
  const { lostMs, heardMs } = link;
  if (lostMs === null) return false;
  // After a change of name or password, it is the phone that has yet to come back.
  const explains = ({ request, finishedAt }: Operation): boolean =>
    !finishedAt ||
    (changesWifi(request) && Date.parse(finishedAt) >= backendClock.at(heardMs ?? 0));
  if (operations.filter(takesWifiAway).some(explains)) return false;
  if ((remoteObservedMs(readings, 'line') ?? -Infinity) >= lostMs) return false;
  return readings.triedMs.remote >= lostMs || !isWithin(heardMs, nowMs, WITNESS_WITHIN_MS);
}

/** The backend's facts, less those that it has not confirmed lately, and with the phone's own. */
function presentFacts(evidence: Evidence, hasLine: boolean, { nowMs, sinceMs }: Moment): LineFacts {
  const { remote, answer, error, doubtedMs } = evidence.readings;
  const drops = remote?.facts.drops?.length ? remote.facts.drops : null;
  let facts: LineFacts = { ...factsOfPlan(evidence.line), drops, accepted: remote?.facts.accepted };

  const heard = answer && !error && answer.atMs >= Math.max(sinceMs, nowMs - FACTS_HOLD_MS);
  if (remote && heard) {
    const { contact, dns, load, restartAskedAt } = remote.facts;
    const ifWithin = <Fact extends { at: string }>(fact: Fact | null, ageMs: number) =>
      fact && isWithin(Date.parse(fact.at) + answer.skewMs, nowMs, ageMs) ? fact : null;
    // Silence is news only from a wake since the last sign of a change.
    const tried = (answer.wokenMs ?? -Infinity) >= Math.max(doubtedMs.modem ?? 0, sinceMs);
    const silent = contact === 'silent' && tried;
    facts = {
      ...remote.facts,
      contact: contact === 'silent' && !silent ? 'answering' : contact,
      restartAskedAt: silent || hasLine ? restartAskedAt : null,
      dns: ifWithin(dns, Math.min(DNS_HOLDS_MS, nowMs - sinceMs + WAKE_GAP_MS)),
      load: ifWithin(load, LIVE_FOR_MS.remote),
    };
  }
  if (evidence.internet === 'no-names') facts.dns = { at: toInstant(nowMs), works: false };
  if (facts.contact === 'silent' || !isSilentAtHome(evidence, nowMs)) return facts;
  const { heardMs } = evidence.link;
  return { ...facts, contact: 'silent', lastContactAt: heardMs ? toInstant(heardMs) : null };
}

/** What the phone has found stands for the line, unless the modem has a cause to give. */
function withNoInternet(reading: Reading, nowMs: number): Reading {
  if (reading.line && isLineOffline(reading.line)) return reading;
  const line = { source: 'local', observedAt: toInstant(nowMs), absent: null } as const;
  return {
    ...reading,
    line: { ...UNKNOWN_LINE, online: false },
    parts: { ...reading.parts, line },
  };
}

function listedAt({ parts: { devices } }: Reading, { backendClock }: Evidence): string | null {
  const at = devices?.observedAt ?? null;
  return at && devices?.source === 'local' ? toInstant(backendClock.at(Date.parse(at))) : at;
}

/** These hold whatever the devices and the repeaters turn out to be doing. */
const isUpstream = ({ chain, culprit }: Verdict): boolean =>
  culprit === 'unknown' || chain.some(({ link, state }) => link === 'line' && state !== 'ok');

/** What was observed before `sinceMs` counts as old, however recent it is. */
export function drawPicture(evidence: Evidence, moment: Moment): Picture {
  const { nowMs, sinceMs } = moment;
  const { line, readings, link, backend } = evidence;
  const { remote, answer, triedMs } = readings;
  const untilMs = (source: Source, part: PartName): number =>
    liveUntilMs(source, part, evidence, sinceMs);
  const liveOf = (source: Source, reading: Reading | null): Reading | null =>
    reading &&
    onlyParts(
      reading,
      ALL_PARTS.filter((part) => nowMs < untilMs(source, part)),
    );

  // Of two routes that name different modems, the one in use has the present one.
  const differ = serialsDiffer(readings.local?.modem?.serial, remote?.modem?.serial);
  const isLocalNewer =
    (readings.local && partObservedMs(readings.local, 'modem'))! >=
    (remoteObservedMs(readings, 'modem') ?? 0);
  const local = differ && !isLocalNewer ? null : readings.local;
  const backends = differ && isLocalNewer ? null : remote;
  const present = mergeReadings(liveOf('local', local), liveOf('remote', backends), -Infinity);
  const known = mergeReadings(local, backends);
  const reading = withParts(known, present, ALL_PARTS);

  function isChecking(part: PartName): boolean {
    if (present[part]) return false;
    if (link.lan.status === 'probing') return true;
    const oldSinceMs = Math.min(nowMs, Math.max(untilMs('local', part), untilMs('remote', part)));
    const byLan = readsLocally(link) && (triedMs.local[part] ?? -Infinity) < oldSinceMs;
    const untried = triedMs.remote < (onlyReports(readings) ? readings.openedMs : oldSinceMs);
    return byLan || (line.managed && backend !== 'down' && untried);
  }

  const sourceOf = (part: PartName): Source => reading.parts[part]?.source ?? 'remote';

  function claimOn(part: PartName): Claim<unknown> {
    const [value, atMs] = [reading[part], partObservedMs(reading, part)];
    const checking = isChecking(part);
    if (!value || atMs === null) return { standing: 'unknown', checking };
    return {
      standing: present[part] ? 'live' : 'old',
      value,
      atMs,
      source: sourceOf(part),
      checking,
    };
  }

  const facts = presentFacts(evidence, !!present.line, moment);
  // By the slower of the two clocks, nothing that is live looks stale to the rules.
  const judgedMs = nowMs - Math.max(0, answer?.skewMs ?? 0);
  const isOn = isAtHome(link) && isHeard(link, nowMs);
  const nothingAnswers = backend === 'down' && evidence.internet === 'silent';
  const seen = isOn && nothingAnswers ? withNoInternet(present, nowMs) : present;
  const now = judgeLine(seen, facts, judgedMs, isOn);
  const lacksLine = !present.line && (known.line !== null || isChecking('line'));
  const blind = now.code === 'no-recent-reading' || (now.code === 'line-unreadable' && lacksLine);
  // A fault in the home would otherwise vanish for the moment that its part takes to read.
  const awaitsHome = (['devices', 'repeaters'] as const).some(
    (part) => known[part] && isChecking(part),
  );
  const isNow = !blind && (isUpstream(now) || !awaitsHome);

  const pastFacts = remote?.facts ?? facts;
  const pastMs = readingTimeMs(reading);
  const past = (): Verdict =>
    judgeLine(reading, { ...pastFacts, contact: 'answering' }, pastMs ?? judgedMs);
  const verdict = isNow ? now : past();
  const checking = !isNow && (awaitsHome || isChecking('line'));
  const source = sourceOf('line');
  const claim: Claim<Verdict> = isNow
    ? { standing: 'live', value: now, atMs: readingTimeMs(seen) ?? nowMs, source, checking }
    : pastMs === null
      ? { standing: 'unknown', checking }
      : { standing: 'old', value: verdict, atMs: pastMs, source, checking };

  const snapshot = local || remote || isNow ? { ...reading, verdict } : null;
  const wantsCloserLook = needsCloserLook(present, facts, judgedMs);
  const failing = backend === 'down' || readings.error !== null;
  const isAwaited = (spot: BlindSpot): boolean =>
    (spot === 'wifi' && isChecking('devices')) ||
    (!failing &&
      (triedMs.remote === -Infinity ||
        (spot === 'dns' ? evidence.awaitsDns : spot === 'load' && wantsCloserLook)));

  return {
    snapshot,
    loading: !snapshot && (checking || triedMs.remote === -Infinity),
    facts: isNow ? facts : pastFacts,
    claims: {
      ...Object.fromEntries(ALL_PARTS.map((part) => [part, claimOn(part)])),
      verdict: claim,
    } as Claims,
    present,
    wantsCloserLook,
    listedAt: listedAt(reading, evidence),
    remoteObservedAt: remote?.parts.devices?.observedAt ?? null,
    awaited: verdict.unchecked.filter(isAwaited),
    error: readsLocally(link) ? null : readings.error,
    faultIsOurs: failing && (backend === 'up' || evidence.internet === 'answers'),
  };
}
