// Cellular modems give signal figures as text, such as `-95dBm`, `>=30dB` or `&lt;-20dB`.
import type { CellSignal } from '@modem/core';
import { toText } from './values';

/** Modems use values outside these ranges to mean "no reading". */
const RANGES = {
  rsrp: [-156, -31],
  rsrq: [-43, 20],
  sinr: [-23, 40],
  rssi: [-120, -20],
} as const;
export type SignalField = keyof typeof RANGES;

export interface SignalValue {
  value: number | null;
  /** Set when the reading is at or past an end of the modem's scale. */
  bound: 'upper-end' | 'lower-end' | null;
}

// Some firmware escapes twice, so an entity can survive the XML parser.
const FIGURE = /^(?:(?:(>|&gt;)|(<|&lt;))=? ?)?([+-]?\d+(?:\.\d+)?) ?(?:dBm?)?$/i;

export function parseSignal(field: SignalField, raw: unknown): SignalValue {
  const [, above, below, digits] = FIGURE.exec(toText(raw) ?? '') ?? [];
  const value = Number(digits);
  const [min, max] = RANGES[field];
  if (!(value >= min && value <= max)) return { value: null, bound: null };
  return { value, bound: above ? 'upper-end' : below ? 'lower-end' : null };
}

/** The bands in `3` or `20MHz@1700(B3) + 100MHz@647424(N78)`. A bare number is a 4G band. */
export function parseBands(raw: unknown): string[] {
  const text = toText(raw)?.toUpperCase() ?? '';
  if (/^[1-9]\d{0,2}$/.test(text)) return [`B${text}`];
  return [...new Set(text.match(/\b[BN][1-9]\d{0,2}\b/g))];
}

/** One cell's figures, or null when the modem gave none. */
export function toCellSignal(
  raw: { rsrp: unknown; rsrq: unknown; sinr: unknown },
  bands: string[],
): CellSignal | null {
  const cell: CellSignal = { rsrpDbm: null, rsrqDb: null, sinrDb: null, bands, bounds: {} };
  const keys = { rsrp: 'rsrpDbm', rsrq: 'rsrqDb', sinr: 'sinrDb' } as const;
  for (const field of ['rsrp', 'rsrq', 'sinr'] as const) {
    const { value, bound } = parseSignal(field, raw[field]);
    cell[keys[field]] = value;
    if (bound) cell.bounds[keys[field]] = bound;
  }
  return (cell.rsrpDbm ?? cell.rsrqDb ?? cell.sinrDb) === null ? null : cell;
}
