// Measures one device's traffic between two samples. Beyond a line's counters, a device's also
// restart when it reconnects or roams, and vanish while it is away.
import type { DeviceReading } from '../modem';
import { SECOND } from '../time';
import { counterStep, type Continuity } from './counters';

/** The last counters that were read for a device. */
export interface MeterBase {
  at: number;
  rx: number;
  tx: number;
}

export interface MeterInterval {
  /** The line's previous sample, and this one. */
  since: number;
  at: number;
  /** When the modem restarted, if it did so in between. */
  rebootedAt: number | null;
  maxBytesPerS: number;
}

export interface MeteredBytes {
  rx: number;
  tx: number;
  /** The bytes passed between this time and the sample's. */
  from: number;
  exact: boolean;
  /** The line is fast enough to take the counters right round between two samples. */
  mayHaveWrapped?: boolean;
}

/** A device's counters, unless they are missing or are the zeros that some modems give instead. */
export function readCounters(
  { rxBytes: rx, txBytes: tx }: DeviceReading,
  base: MeterBase | null,
  at: number,
): MeterBase | null {
  if (rx === null || tx === null) return null;
  const blank = rx === 0 && tx === 0 && (base === null || base.rx !== 0 || base.tx !== 0);
  return blank ? null : { at, rx, tx };
}

/** No home network carries 10 Gbit/s to one device: a larger step is a fault in the counter. */
const IMPOSSIBLE_BYTES_PER_S = 1.25e9;

export function meterDevice(
  base: MeterBase,
  next: MeterBase,
  counterBits: DeviceReading['counterBits'],
  continuity: Continuity,
  { since, at, rebootedAt, maxBytesPerS }: MeterInterval,
): MeteredBytes {
  const elapsedS = (at - base.at) / SECOND;
  const fits32 = Math.max(base.rx, base.tx, next.rx, next.tx) < 2 ** 32;
  const bits = fits32 ? (counterBits ?? 32) : 64;
  const rebooted = rebootedAt !== null;

  const measure = (direction: 'rx' | 'tx'): { bytes: number; exact: boolean } => {
    const { bytes, kind } = counterStep(
      { timeS: 0, counter: rebooted ? 0 : base[direction], uptimeS: null },
      { timeS: elapsedS, counter: next[direction], uptimeS: null },
      { bits, maxBytesPerS },
      continuity,
    );
    if (bytes > IMPOSSIBLE_BYTES_PER_S * elapsedS) return { bytes: 0, exact: false };
    return { bytes, exact: kind === 'exact' && !rebooted };
  };
  const [down, up] = [measure('rx'), measure('tx')];

  // Counters that are lower after an absence began with the return, not with the old reading.
  const fresh = continuity === 'broken' && next.rx < base.rx;
  return {
    rx: down.bytes,
    tx: up.bytes,
    from: rebootedAt ?? (fresh ? since : base.at),
    exact: down.exact && up.exact,
    mayHaveWrapped: bits === 32 && (maxBytesPerS * (at - since)) / SECOND >= 2 ** 32,
  };
}
