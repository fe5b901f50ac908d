// Cellular modems give signal figures as text, such as `-95dBm`, `>=30dB` or `&lt;-20dB`.
import { ifPossible, type CellSignal, type LineReading } from '@modem/core';
import { toText } from './values';

const FIGURES = { rsrp: 'rsrpDbm', rsrq: 'rsrqDb', sinr: 'sinrDb' } as const;
export type SignalField = keyof typeof FIGURES;

export interface SignalValue {
  value: number | null;
  /** Set when the reading is at or past an end of the modem's scale. */
  bound: 'upper-end' | 'lower-end' | null;
}

// Some firmware escapes twice, so an entity can survive the XML parser.
const FIGURE = /^(?:(?:(>|&gt;)|(<|&lt;))=? ?)?([+-]?\d+(?:\.\d+)?) ?(?:dBm?)?$/i;

export function parseSignal(field: SignalField, raw: unknown): SignalValue {
  const [, above, below, digits] = FIGURE.exec(toText(raw) ?? '') ?? [];
  const value = ifPossible(FIGURES[field], Number(digits));
  if (value === null) return { value, bound: null };
  return { value, bound: above ? 'upper-end' : below ? 'lower-end' : null };
}

/** The bands in `3` or `20MHz@1700(B3) + 100MHz@647424(N78)`. `letter` is that of a bare number. */
export function parseBands(raw: unknown, letter: 'B' | 'N' = 'B'): string[] {
  const text = toText(raw)?.toUpperCase() ?? '';
  if (/^[1-9]\d{0,2}$/.test(text)) return [letter + text];
  return [...new Set(text.match(/\b[BN][1-9]\d{0,2}\b/g))];
}

/** One cell's figures, or null when the modem gave none. */
export function toCellSignal(
  raw: { rsrp: unknown; rsrq: unknown; sinr: unknown },
  bands: string[],
): CellSignal | null {
  const cell: CellSignal = { rsrpDbm: null, rsrqDb: null, sinrDb: null, bands, bounds: {} };
  for (const field of ['rsrp', 'rsrq', 'sinr'] as const) {
    const { value, bound } = parseSignal(field, raw[field]);
    cell[FIGURES[field]] = value;
    if (bound) cell.bounds[FIGURES[field]] = bound;
  }
  return (cell.rsrpDbm ?? cell.rsrqDb ?? cell.sinrDb) === null ? null : cell;
}

/** A line's radio figures from its cells. Only its RSRP shows that a 5G cell is in use. */
export function toRadio(lte: CellSignal | null, heard: CellSignal | null): Partial<LineReading> {
  const nr = heard?.rsrpDbm == null ? null : heard;
  const { rsrpDbm = null, rsrqDb = null, sinrDb = null } = nr ?? lte ?? {};
  const band = [...(lte?.bands ?? []), ...(nr?.bands ?? [])].join('+') || null;
  return { lte, nr, rsrpDbm, rsrqDb, sinrDb, band };
}
