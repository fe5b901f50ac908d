// Modems write "not reported" as a missing, empty or unreadable value. These make it null.
import type { RadioBand } from '@modem/core';

export function toText(value: unknown): string | null {
  return (typeof value === 'string' || typeof value === 'number' ? `${value}`.trim() : '') || null;
}

export function toNumber(value: unknown): number | null {
  const text = toText(value);
  return text !== null && /^[+-]?\d{1,30}(\.\d+)?$/.test(text) ? Number(text) : null;
}

export function toFlag(value: unknown): boolean | null {
  const text = String(value).trim().toLowerCase();
  if (text === '1' || text === 'true') return true;
  return text === '0' || text === 'false' ? false : null;
}

/** An IP address or a host's name, unless it is the one that stands for none. */
export function toAddress(value: unknown): string | null {
  const address = toText(value);
  return address === '0.0.0.0' || address === '::' ? null : address;
}

/** An address that the line could be known by: not a self-assigned or local one, nor a tunnel's end. */
export function toWanAddress(value: unknown): string | null {
  const address = toAddress(value)?.replace(/\/\d+$/, '') ?? '';
  const isAddress = /^([1-9]\d{0,2}(\.\d{1,3}){3}|[23][\da-f]{3}:[\da-f:]+)$/i.test(address);
  return isAddress && !/^(169\.254\.|192\.0\.0\.)/.test(address) ? address : null;
}

/** For totals and ages, which are never negative. */
export function toCount(value: unknown): number | null {
  const count = toNumber(value);
  return count !== null && count >= 0 ? count : null;
}

/** A device's name, unless it is one of the placeholders that modems use for none. */
export function toHostName(value: unknown): string | null {
  const name = toText(value);
  return name && !/^(\*|-+|unknown|n\/a|\(null\))$/i.test(name) ? name : null;
}

/** For a modem that names no band. Such firmware is older than 6 GHz. */
export function bandOfChannel(channel: number | null | undefined): RadioBand | null {
  if (!channel) return null;
  return channel <= 14 ? '2.4' : '5';
}
