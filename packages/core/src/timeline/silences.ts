// Whether modems that stopped reporting are down, or we have stopped hearing them.
import { SILENT_AFTER_MS } from '../line';
import { sumOf } from '../numbers';
import { HOUR, MINUTE } from '../time';

/** Modems report every 5 minutes, so this is one missed report. */
export const OVERDUE_AFTER_MS = 6 * MINUTE;

/** The latest stretch of time in which reports kept reaching us from some modem or other. */
export interface Hearing {
  since: number;
  until: number;
}

/** A modem whose report is overdue. */
export interface QuietModem {
  area: string | null;
  lastReportAt: number;
  /** When the ACS was last asked about it. */
  checkedAt: number;
}

/** How long a modem is known to have said nothing while others were heard. */
const provenQuietMs = ({ lastReportAt, checkedAt }: QuietModem, hearing: Hearing): number =>
  Math.min(checkedAt, hearing.until) - Math.max(lastReportAt, hearing.since);

/** Fewer would be chance, and would tell a customer about particular neighbours. */
const LEAST_MODEMS = 5;
const LEAST_SHARE = 0.1;
/** By how many standard deviations an area must be worse off than the rest of the fleet. */
const WORSE_THAN_REST = 6;
/** A larger share of an only area may have missed one report through a hiccup of the ACS. */
const HICCUP_SHARE = 0.2;
/** An older silence is no news. */
const FRESH_SILENCE_MS = 2 * HOUR;
/** Far enough back to see all that fell silent together with a fresh one. */
export const FLEET_MEMORY_MS = FRESH_SILENCE_MS + HOUR;

export interface Fleet<Modem extends QuietModem = QuietModem> {
  hearing: Hearing;
  /** Those that last reported within `FLEET_MEMORY_MS`. */
  quiet: Modem[];
  /** How many managed modems each area has; null stands for the lines with no area. */
  sizes: Map<string | null, number>;
}

/** Modems that lost their line at one moment made their last reports within one interval. */
function largestGroup(times: number[]): number[] {
  const sorted = [...times].sort((a, b) => a - b);
  let best = [0, 0];
  for (let first = 0, last = 0; last < sorted.length; last++) {
    while (sorted[last]! - sorted[first]! > OVERDUE_AFTER_MS) first++;
    if (last + 1 - first > best[1]! - best[0]!) best = [first, last + 1];
  }
  return sorted.slice(...best);
}

export interface Suspicion {
  area: string;
  /** The first and the last of the silent modems' last reports. */
  firstReportAt: number;
  lastReportAt: number;
  silent: number;
  modems: number;
}

/** The areas in which many modems fell silent together, while the rest of the fleet did not. */
export function suspectOutages({ hearing, quiet, sizes }: Fleet): Suspicion[] {
  // A silence that began before our hearing did cannot be dated, so it cannot be matched.
  const overdue = quiet.filter(
    (one) =>
      one.lastReportAt >= hearing.since - OVERDUE_AFTER_MS &&
      provenQuietMs(one, hearing) > OVERDUE_AFTER_MS,
  );
  const timesByArea = new Map<string, number[]>();
  for (const { area, lastReportAt } of overdue) {
    if (area === null) continue;
    if (!timesByArea.has(area)) timesByArea.set(area, []);
    timesByArea.get(area)!.push(lastReportAt);
  }
  const fleetSize = sumOf([...sizes.values()]);

  return [...timesByArea].flatMap(([area, times]) => {
    const group = largestGroup(times);
    const modems = sizes.get(area) ?? 0;
    const share = group.length / modems;
    if (group.length < LEAST_MODEMS || share < LEAST_SHARE) return [];
    const [firstReportAt, lastReportAt] = [group[0]!, group.at(-1)!];
    if (hearing.until - lastReportAt > FRESH_SILENCE_MS) return [];
    const elsewhere = overdue.filter(
      (one) =>
        one.area !== area &&
        one.lastReportAt >= lastReportAt - OVERDUE_AFTER_MS &&
        one.lastReportAt <= firstReportAt + OVERDUE_AFTER_MS,
    );
    const rest = fleetSize - modems;
    const byChance = (modems * elsewhere.length) / rest;
    const standsOut =
      rest >= LEAST_MODEMS
        ? group.length > byChance + WORSE_THAN_REST * Math.sqrt(byChance)
        : share < HICCUP_SHARE || hearing.until - lastReportAt > SILENT_AFTER_MS;
    return standsOut ? { area, firstReportAt, lastReportAt, silent: group.length, modems } : [];
  });
}

/** A suspected outage is over once fewer than half of its modems are still silent. */
export const isOutageOver = (stillSilent: number, silent: number): boolean =>
  stillSilent * 2 < silent;

/**
 * The modems that may be called down. Where much of the fleet fell silent at one time, and no
 * area's outage accounts for it, the fault is likelier to be in our hearing.
 */
export function findDownModems<Modem extends QuietModem>(
  { hearing, quiet, sizes }: Fleet<Modem>,
  isInOutage: (modem: Modem) => boolean,
): Modem[] {
  const slotOf = ({ lastReportAt }: Modem): number => Math.floor(lastReportAt / OVERDUE_AFTER_MS);
  const counts = new Map<number, number>();
  for (const modem of quiet.filter((one) => !isInOutage(one))) {
    counts.set(slotOf(modem), (counts.get(slotOf(modem)) ?? 0) + 1);
  }
  const tooMany = Math.max(LEAST_MODEMS, LEAST_SHARE * sumOf([...sizes.values()]));
  const isOneOfMany = (modem: Modem): boolean =>
    sumOf([-1, 0, 1].map((step) => counts.get(slotOf(modem) + step) ?? 0)) >= tooMany;

  return quiet.filter(
    (modem) =>
      provenQuietMs(modem, hearing) > SILENT_AFTER_MS &&
      hearing.until - modem.lastReportAt <= FRESH_SILENCE_MS &&
      (isInOutage(modem) || !isOneOfMany(modem)),
  );
}
