// How full the line is. A LAN driver gives a live rate; the ACS gives counters, and so only means.
import type { LineReading, Reading } from '../modem';
import { BYTES_PER_KBIT } from '../numbers';
import { SECOND } from '../time';
import { MIN_LOAD_SPELL_MS, STALE_AFTER_MS, type LineFacts, type LineLoad } from './facts';
import { hasSyncRate, isLineOffline } from './figures';

export const DIRECTIONS = ['down', 'up'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Framing takes about a tenth of a link, so this share of its rate is a full link. */
const FULL_SHARE = 0.85;
/** A 4G/5G plan is a ceiling that a sound line falls well short of. */
const FULL_CELL_SHARE = 0.7;

/** Between two readings that are taken to learn what the line carries right now. */
export const CLOSER_LOOK_MS = MIN_LOAD_SPELL_MS + 2 * SECOND;
/** A mean over longer than this is of the past. */
const PRESENT_SPELL_S = 60;

/** The most that the line can carry one way, or null where nothing says. */
export function lineCapacityKbps(
  line: LineReading,
  facts: LineFacts,
  direction: Direction,
): number | null {
  const linkIsLimit = hasSyncRate(line, facts) || line.access === 'ethernet';
  const link = linkIsLimit ? line[`${direction}Kbps`] : null;
  const plan = direction === 'down' ? facts.planDownKbps : facts.planUpKbps;
  const limits = [link, plan].flatMap((kbps) => kbps || []);
  return limits.length ? Math.min(...limits) : null;
}

/** The rate in bytes a second from which the line counts as full. */
export function fullBytesPerS(
  line: LineReading,
  facts: LineFacts,
  direction: Direction,
): number | null {
  const capacity = lineCapacityKbps(line, facts, direction);
  const isCell = line.access === 'cellular' || facts.technology === 'FWA';
  return capacity && capacity * BYTES_PER_KBIT * (isCell ? FULL_CELL_SHARE : FULL_SHARE);
}

export const recentLoad = ({ load }: LineFacts, nowMs: number): LineLoad | null =>
  load && nowMs - Date.parse(load.at) <= STALE_AFTER_MS ? load : null;

/**
 * Whether the modem should be read again in `CLOSER_LOOK_MS`, because the backend's mean may hide a
 * line that has just filled, or has yet to show who fills it.
 */
export function needsCloserLook(
  { line, traffic }: Pick<Reading, 'line' | 'traffic'>,
  facts: LineFacts,
  nowMs: number,
): boolean {
  const load = recentLoad(facts, nowMs);
  if (!load || !line || isLineOffline(line) || facts.contact !== 'answering') return false;
  const { spellS = Infinity } = load;
  const isBrief = spellS * SECOND < 2 * CLOSER_LOOK_MS;

  return DIRECTIONS.some((direction) => {
    const full = fullBytesPerS(line, facts, direction);
    const live = traffic?.[`${direction}BytesPerS`] ?? null;
    const mean = load[`${direction}BytesPerS`];
    if (!full || (live !== null && live < full)) return false;
    // A 32-bit counter can wrap unseen in half a minute, but not between two close readings.
    if (mean === null) return !isBrief;
    if (live !== null) return mean < full;
    if (spellS > PRESENT_SPELL_S) return true;
    return !isBrief && mean < full && mean * spellS * SECOND >= full * MIN_LOAD_SPELL_MS;
  });
}
