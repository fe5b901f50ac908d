// How good a link is while it holds. A lost link is the connection rule's to report.
import { HOUR } from '../../time';
import { recentDrops } from '../facts';
import {
  cellLegs,
  copperFigures,
  figureOf,
  hasGrade,
  isLinkLost,
  lightFigures,
  pickFigures,
  type LineFigure,
} from '../figures';
import { gradePlanShare, MAX_RX_POWER_DBM } from '../grades';
import type { Finding } from '../verdict';
import { fault, note, type Situation } from './rule';

/** The lowest margin, in dB, that operators set as a line's target. */
const LOWEST_TARGET_MARGIN_DB = 3;
const STEADY_AFTER_MS = HOUR;

/** Light is fair near both ends of its range; only the dim end is a warning. */
const MID_RANGE_DBM = -18;

export function copperNoise({ line, facts, nowMs }: Situation): Finding[] {
  if (!line) return [];
  const figures = copperFigures(line, facts);
  const margins = pickFigures(figures, 'marginDown', 'marginUp');
  const errors = pickFigures(figures, 'crcRate');
  const evidence = [...margins, ...errors];

  if (hasGrade(margins, 'poor')) {
    // A line that runs clean at a low target is as its operator set it.
    const since = facts.since['low-margin'];
    const steady =
      since &&
      nowMs - Date.parse(since) >= STEADY_AFTER_MS &&
      hasGrade(errors, 'good') &&
      recentDrops(facts, nowMs)?.every(({ cause }) => cause === 'session' || cause === 'reboot') &&
      margins.every(({ value }) => value >= LOWEST_TARGET_MARGIN_DB);
    return (steady ? note : fault)('low-margin', evidence);
  }
  if (hasGrade(errors, 'poor')) return fault('line-errors', evidence);
  return hasGrade(errors, 'fair') ? note('line-errors', evidence) : [];
}

export function rateAgainstPlan({ line, facts }: Situation): Finding[] {
  if (!line || isLinkLost(line)) return [];
  const plan = figureOf('planDown', facts.planDownKbps);

  if (line.access === 'ethernet' && line.downKbps && facts.planDownKbps) {
    const capped = gradePlanShare((100 * line.downKbps) / facts.planDownKbps) === 'poor';
    return capped ? note('slow-port', [...figureOf('portRate', line.downKbps), ...plan]) : [];
  }

  const figures = copperFigures(line, facts);
  const sync = pickFigures(figures, 'syncDown');
  if (!hasGrade(sync, 'poor') && !hasGrade(sync, 'fair')) return [];
  const attenuation = pickFigures(figures, 'attenuationDown');
  const evidence = [...sync, ...plan, ...attenuation];
  // Length limits what copper can carry, and no repair changes that.
  if (hasGrade(attenuation, 'poor') || hasGrade(attenuation, 'fair')) {
    return note('long-line', evidence);
  }
  return (hasGrade(sync, 'poor') ? fault : note)('slow-sync', evidence);
}

export function fibreLight({ line }: Situation): Finding[] {
  if (!line || isLinkLost(line) || line.rxPowerDbm === null) return [];
  const light = pickFigures(lightFigures(line), 'rxPower');
  if (line.rxPowerDbm > MAX_RX_POWER_DBM) return note('strong-light', light);
  if (hasGrade(light, 'poor')) return fault('weak-light', light);
  const dim = hasGrade(light, 'fair') && line.rxPowerDbm < MID_RANGE_DBM;
  return dim ? note('weak-light', light) : [];
}

export function cellSignal({ line }: Situation): Finding[] {
  if (!line || isLinkLost(line)) return [];
  const legs = cellLegs(line).map(({ figures }) => figures);
  const isPoor = (leg: LineFigure[], ...ids: LineFigure['id'][]): boolean =>
    hasGrade(pickFigures(leg, ...ids), 'poor');

  const bad = legs.find((leg) => isPoor(leg, 'rsrp', 'sinr'));
  if (bad) {
    // Where 4G and 5G are both in use, one sound leg still carries the line.
    const carried = legs.some(
      (leg) => pickFigures(leg, 'rsrp', 'sinr').length > 0 && !isPoor(leg, 'rsrp', 'sinr'),
    );
    return (carried ? note : fault)(isPoor(bad, 'rsrp') ? 'weak-cell' : 'noisy-cell', bad);
  }
  // RSRQ alone falls as the mast gets busy.
  const busy = legs.find((leg) => isPoor(leg, 'rsrq'));
  return busy ? note('busy-cell', busy) : [];
}
