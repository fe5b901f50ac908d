// Whether the line is connected at all, and whether it stays so.
import { HOUR, MINUTE, SECOND } from '../../time';
import { DNS_RESULT_HOLDS_MS, recentDrops, type DropCause } from '../facts';
import {
  cellLegs,
  figureOf,
  isLineOffline,
  isLinkLost,
  lightFigures,
  linkHealthFigures,
  pickFigures,
} from '../figures';
import { gradeDrops } from '../grades';
import type { Finding, FindingCode } from '../verdict';
import { fault, note, type Situation } from './rule';

/** How long a modem that was asked to restart is given to come back. */
const RESTART_GRACE_MS = 5 * MINUTE;
/** A modem this fresh from power-on, or a link this new, has not had time to log in. */
const BOOT_GRACE_S = 120;
const LINK_GRACE_S = 30;
/** Drops stop being a fault once the line has held for this long. */
const SETTLED_AFTER_MS = 3 * HOUR;

export function areaOutage({ facts: { outage } }: Situation): Finding[] {
  return outage ? fault('area-outage', [], { since: outage.startedAt }) : [];
}

/** Until the operator declares the outage, or a later reading shows this line to be working. */
export function areaDown({ line, facts }: Situation, readAt: number | null): Finding[] {
  const { areaDownSince: since, outage } = facts;
  if (!since || outage) return [];
  const isBack = line?.online && (readAt ?? 0) > Date.parse(since) + MINUTE;
  return isBack ? [] : fault('area-down', [], { since });
}

export function isRestarting({ line, facts: { restartAskedAt }, nowMs }: Situation): boolean {
  if (!restartAskedAt || nowMs - Date.parse(restartAskedAt) > RESTART_GRACE_MS) return false;
  return !line || isLineOffline(line);
}

/** The modem is running again after a restart that was asked for, whatever its line is doing. */
export function isBackFromRestart({ modem, facts: { restartAskedAt }, nowMs }: Situation): boolean {
  return (modem?.uptimeS ?? Infinity) * SECOND <= nowMs - Date.parse(restartAskedAt ?? '');
}

export function connection(situation: Situation): Finding[] {
  const { line, modem, facts, linkLostMs, nowMs } = situation;
  if (!line) return [];
  const evidence = linkHealthFigures(line, facts);

  if (isLinkLost(line)) {
    // The backend lost the modem when the line went, which dates a fault that only the phone sees.
    const details = { since: facts.contact === 'silent' ? facts.lastContactAt : null };
    if (line.state === 'training') return fault('link-training', evidence, details);
    if (line.access === 'cellular' || cellLegs(line).length) {
      return fault('no-cell', evidence, details);
    }
    if (line.access === 'fibre') {
      return fault('no-light', pickFigures(lightFigures(line), 'rxPower'), details);
    }
    return fault('link-down', [], details);
  }

  if (line.online === false) {
    const linkAgeS = line.linkUptimeS ?? (nowMs - (linkLostMs ?? -Infinity)) / SECOND;
    const starting = (modem?.uptimeS ?? Infinity) < BOOT_GRACE_S || linkAgeS < LINK_GRACE_S;
    if (starting) return fault('connecting');
    return fault(line.state === 'up' ? 'no-session' : 'no-internet', evidence);
  }
  return dnsWorks(situation) === false ? fault('dns-failing', evidence) : [];
}

/** Null where the modem does not say, and has not been made to try lately. */
export function dnsWorks({ line, facts: { dns }, nowMs }: Situation): boolean | null {
  const checked = dns && nowMs - Date.parse(dns.at) <= DNS_RESULT_HOLDS_MS ? dns.works : null;
  return line?.dnsWorks ?? checked;
}

const DROP_FINDINGS: [FindingCode, DropCause[]][] = [
  ['session-drops', ['session']],
  ['line-drops', ['link', 'connection']],
  ['modem-reboots', ['reboot']],
];

export function repeatedDrops({ facts, nowMs }: Situation): Finding[] {
  const all = recentDrops(facts, nowMs) ?? [];
  return DROP_FINDINGS.flatMap(([code, causes]) => {
    const times = all.filter(({ cause }) => causes.includes(cause)).map(({ at }) => at);
    const grade = gradeDrops(times.length);
    if (grade === 'good') return [];
    const ongoing = times.some((at) => nowMs - Date.parse(at) < SETTLED_AFTER_MS);
    const report = grade === 'poor' && ongoing ? fault : note;
    return report(code, figureOf('drops', times.length, gradeDrops), { since: times[0] ?? null });
  });
}
