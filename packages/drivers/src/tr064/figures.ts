import type { RadioBand } from '@modem/core';
import { bandOfChannel, toNumber, toText } from '../shared/values';

/** For figures where 0 stands for "none", divided by `unit`. */
export function toPositive(value: unknown, unit: number = 1): number | null {
  const number = toNumber(value);
  return number !== null && number > 0 ? number / unit : null;
}

export function toScaled(value: unknown, unit: number): number | null {
  const number = toNumber(value);
  return number === null ? null : number / unit;
}

export function toIpv4(value: unknown): string | null {
  const address = toText(value);
  return address && /^[1-9]\d{0,2}(\.\d{1,3}){3}$/.test(address) ? address : null;
}

/** Looks a modem's word up in a table; null for any that the table lacks. */
export function lookUp<T>(table: Record<string, T>, word: unknown): T | null {
  const key = toText(word) ?? '';
  return Object.hasOwn(table, key) ? (table[key] as T) : null;
}

const FREQUENCIES: Record<string, RadioBand> = { 2400: '2.4', 5000: '5', 6000: '6' };

export const toBand = (frequency: unknown, channel: unknown): RadioBand | null =>
  lookUp(FREQUENCIES, frequency) ?? bandOfChannel(toPositive(channel));

export function mbpsAsKbps(mbps: unknown): number | null {
  const rate = toPositive(mbps);
  return rate && rate * 1000;
}
