import { isDeviceOnline, type DeviceReading } from '../../modem';
import { BYTES_PER_KBIT } from '../../numbers';
import type { LineLoad } from '../facts';
import { figureOf, isLineOffline } from '../figures';
import { DIRECTIONS, fullBytesPerS, lineCapacityKbps, recentLoad, type Direction } from '../load';
import type { Finding } from '../verdict';
import { fault, note, type Situation } from './rule';

/** One device is to blame when it alone takes this share of the link. */
const HOG_SHARE = 0.6;
/** A device that shows less of the link than this is never blamed for want of another. */
const SUSPECT_SHARE = 0.1;

/** Devices' counters also count copies within the home, so only the line's own can show it full. */
export function lineBytesPerS(
  { traffic, facts, nowMs }: Situation,
  direction: Direction,
): number | null {
  const rate = `${direction}BytesPerS` as const;
  return traffic?.[rate] ?? recentLoad(facts, nowMs)?.[rate] ?? null;
}

const busiestFirst = (
  load: LineLoad | null,
  direction: Direction,
): { mac: string; bytesPerS: number }[] =>
  (load?.busiest ?? [])
    .flatMap(({ mac, [`${direction}BytesPerS` as const]: bytesPerS }) =>
      bytesPerS === null ? [] : { mac, bytesPerS },
    )
    .sort((a, b) => b.bytesPerS - a.bytesPerS);

const isCounted = ({ rxBytes }: DeviceReading): boolean => rxBytes !== null;

function saturationOf(situation: Situation, direction: Direction): Finding[] {
  const { line, devices, facts, nowMs } = situation;
  if (!line || isLineOffline(line)) return [];
  const capacity = (lineCapacityKbps(line, facts, direction) ?? 0) * BYTES_PER_KBIT;
  const full = fullBytesPerS(line, facts, direction);
  const bytesPerS = lineBytesPerS(situation, direction);
  if (!full || bytesPerS === null || bytesPerS < full) return [];

  const percent = Math.min(100, Math.round((100 * bytesPerS) / capacity));
  const use = figureOf('lineUse', percent, () => 'poor');
  const blame = (mac: string, kbps: number | null = null): Finding[] => {
    const name = devices?.find((device) => device.mac === mac)?.name ?? null;
    return fault('device-saturating', [...use, ...figureOf('deviceRate', kbps)], {
      subject: { id: mac, name, others: 0 },
    });
  };

  const load = recentLoad(facts, nowMs);
  const [first, second] = busiestFirst(load, direction);
  const active = (devices ?? []).filter(isDeviceOnline);
  if (first && first.bytesPerS >= HOG_SHARE * capacity) {
    return blame(first.mac, Math.round(first.bytesPerS / BYTES_PER_KBIT));
  }
  if (active[0] && active.length === 1) return blame(active[0].mac);

  // The devices' means speak for this spell only if they cover it, and every device.
  const mean = load?.[`${direction}BytesPerS`] ?? 0;
  if (!first || mean < full || !active.every(isCounted)) return fault('line-full', use);
  // A 32-bit counter that wrapped shows only part of a device's traffic. The rest of the line's is
  // that device's too, if all the others together cannot account for it.
  const others = (second?.bytesPerS ?? Infinity) * (active.length - 1);
  if (first.bytesPerS >= SUSPECT_SHARE * capacity && mean - others >= HOG_SHARE * capacity) {
    return blame(first.mac);
  }
  const mayHaveWrapped = active.some(({ counterBits }) => counterBits === 32);
  return mayHaveWrapped ? fault('line-full', use) : note('line-busy', use);
}

export function saturation(situation: Situation): Finding[] {
  const found = DIRECTIONS.flatMap((direction) => saturationOf(situation, direction));
  const named = found.filter(({ subject }) => subject);
  return (named.length ? named : found).slice(0, 1);
}
