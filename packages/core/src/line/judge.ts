import { ALL_PARTS, partObservedMs, type PartName, type Reading } from '../modem';
import { MINUTE, SECOND, toInstant } from '../time';
import { isAccepted } from './accepted';
import { blindSpots } from './blind-spots';
import { headlineOf } from './causes';
import { STALE_AFTER_MS, UNKNOWN_FACTS, type LineFacts } from './facts';
import { isLinkLost, linkHealthFigures } from './figures';
import {
  areaDown,
  areaOutage,
  connection,
  isBackFromRestart,
  isRestarting,
  repeatedDrops,
} from './rules/connection';
import {
  blockedCaller,
  isWifiMeasured,
  repeaterLinks,
  wifiInterference,
  wifiOff,
  wifiSignal,
} from './rules/home';
import { lag } from './rules/lag';
import { cellSignal, copperNoise, fibreLight, rateAgainstPlan } from './rules/link-quality';
import { fault, type Rule, type Situation } from './rules/rule';
import { saturation } from './rules/saturation';
import { withSetup } from './rules/setup';
import {
  CHAIN_LINKS,
  FINDING_CODES,
  FINDINGS,
  type ChainLink,
  type Finding,
  type LinkState,
  type Verdict,
} from './verdict';

const RULES: Rule[] = [
  connection,
  repeatedDrops,
  copperNoise,
  rateAgainstPlan,
  fibreLight,
  cellSignal,
  lag,
  repeaterLinks,
  wifiOff,
  wifiSignal,
  wifiInterference,
  blockedCaller,
  saturation,
];

/** With the modem silent, only a phone that is reading it right now knows better. */
const LIVE_WITHIN_MS = 2 * MINUTE;

/** The moment that a reading describes: pass it as `nowMs` to judge a dump or a cached reading. */
export function readingTimeMs(reading: Reading): number | null {
  const times = ALL_PARTS.flatMap((part) => partObservedMs(reading, part) ?? []);
  return partObservedMs(reading, 'line') ?? (times.length ? Math.max(...times) : null);
}

function present(reading: Reading, facts: LineFacts, nowMs: number, isOn: boolean): Situation {
  const ageMs = (part: PartName): number => nowMs - (partObservedMs(reading, part) ?? nowMs);
  const isLocal = (part: PartName): boolean => reading.parts[part]?.source === 'local';
  const silent = facts.contact === 'silent';
  const atHome =
    silent &&
    ALL_PARTS.some((part) => reading[part] && isLocal(part) && ageMs(part) <= LIVE_WITHIN_MS);
  const current = <Part extends PartName>(part: Part): Reading[Part] | null =>
    ageMs(part) <= STALE_AFTER_MS && (!silent || (atHome && isLocal(part))) ? reading[part] : null;
  return {
    modem: current('modem'),
    line: current('line'),
    traffic: current('traffic'),
    networks: current('networks'),
    devices: current('devices'),
    repeaters: current('repeaters'),
    facts,
    nowMs,
    linkLostMs: Date.parse(reading.parts.line?.linkLostAt ?? '') || null,
    isOn,
  };
}

const isHeard = ({ modem, line, networks, devices }: Situation): boolean =>
  Boolean(modem ?? line ?? networks ?? devices);

/** A session proves the link under it, even where the modem does not report that link. */
const isLinkKnown = ({ line }: Situation): boolean => Boolean(line?.state ?? line?.online);

function find(situation: Situation, reading: Reading): Finding[] {
  const { facts, line, isOn } = situation;
  if (isRestarting(situation)) {
    if (isBackFromRestart(situation)) return fault('connecting');
    return fault('restarting', [], { since: facts.restartAskedAt });
  }
  if (!isHeard(situation)) {
    if (facts.contact === 'silent') {
      return fault(isOn ? 'modem-cut-off' : 'modem-silent', [], { since: facts.lastContactAt });
    }
    const readAt = readingTimeMs(reading);
    return fault('no-recent-reading', [], { since: readAt === null ? null : toInstant(readAt) });
  }
  const unreadable = !isLinkKnown(situation) && line?.online !== false;
  return withSetup(situation, [
    ...RULES.flatMap((rule) => rule(situation)),
    ...(unreadable ? fault('line-unreadable') : []),
  ]);
}

/** Whether the readings show a link at all. One that cannot be seen is never called fine. */
function isSeen(link: ChainLink, situation: Situation): boolean {
  const { line, devices, repeaters } = situation;
  const seen: Record<ChainLink, unknown> = {
    device: devices,
    wifi: isWifiMeasured(situation),
    repeater: repeaters?.some(({ online }) => online),
    modem: isHeard(situation) || situation.isOn,
    line: isLinkKnown(situation),
    operator: line?.online && !isLinkLost(line),
  };
  return Boolean(seen[link]);
}

function stateOf(link: ChainLink, findings: Finding[], situation: Situation): LinkState {
  const worst = findings.find(({ code }) => FINDINGS[code].link === link);
  return worst?.severity ?? (isSeen(link, situation) ? 'ok' : 'unknown');
}

/** Gives a finding its date, and the customer's word on it. */
function withFacts(finding: Finding, { since, sinceFor, accepted }: LineFacts): Finding {
  const { code, subject } = finding;
  const isOfAnother = (sinceFor?.[code] ?? subject?.id) !== subject?.id;
  const dated = { ...finding, since: finding.since ?? (isOfAnother ? null : since[code]) ?? null };
  return isAccepted(finding, accepted) ? { ...dated, severity: 'note', accepted: true } : dated;
}

const rank = ({ code, severity, accepted }: Finding): number =>
  FINDING_CODES.indexOf(code) + (accepted ? 2 : severity === 'note' ? 1 : 0) * FINDING_CODES.length;

function connectedSince({ line, nowMs }: Situation, reading: Reading): string | null {
  const uptimeS = line?.sessionUptimeS ?? line?.linkUptimeS ?? null;
  const readAt = partObservedMs(reading, 'line') ?? nowMs;
  // An uptime that reaches back before 1970 is a modem's garbage.
  return uptimeS === null || uptimeS < 0 || uptimeS * SECOND > readAt
    ? null
    : toInstant(readAt - uptimeS * SECOND);
}

/** Says where between the customer and the Internet the problem is, or that it cannot tell. */
export function judgeLine(
  reading: Reading,
  known: LineFacts | null,
  nowMs: number,
  isOn: boolean = false,
): Verdict {
  const facts = known ?? UNKNOWN_FACTS;
  const situation = present(reading, facts, nowMs, isOn);
  const findings = [
    ...areaOutage(situation),
    ...areaDown(situation, readingTimeMs(reading)),
    ...find(situation, reading),
  ]
    .map((finding) => withFacts(finding, facts))
    .sort((a, b) => rank(a) - rank(b));
  const chain = CHAIN_LINKS.filter((link) => link !== 'repeater' || reading.repeaters?.length).map(
    (link) => ({ link, state: stateOf(link, findings, situation) }),
  );
  const unchecked = blindSpots(situation);

  const [first] = findings;
  if (first?.severity === 'fault') {
    const promised = facts.outage?.expectedFix;
    const expectedFix = promised && Date.parse(promised) > nowMs ? promised : null;
    return { ...headlineOf(first), chain, findings, unchecked, expectedFix };
  }
  return {
    culprit: 'none',
    code: 'healthy',
    chain,
    findings,
    unchecked,
    evidence: situation.line ? linkHealthFigures(situation.line, facts) : [],
    since: connectedSince(situation, reading),
    expectedFix: null,
    nextStep: null,
  };
}
