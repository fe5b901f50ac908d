import { ModemError } from '@modem/core';

/** Fails as `malformed`, naming `what` and the cause but never quoting the text, which has secrets. */
export function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ModemError('malformed', `${what} ${whyNotJson(text.trimStart())}`);
  }
}

export const looksLikeJson = (text: string): boolean => /^\s*[[{]/.test(text);

export function describeMarkup(text: string): string | null {
  if (!/^\s*</.test(text)) return null;
  return /<!doctype html|<(html|head|body)[\s>]/i.test(text.slice(0, 1000))
    ? 'an HTML page'
    : 'XML';
}

function whyNotJson(text: string): string {
  if (!text) return 'is empty';
  if (looksLikeJson(text)) return 'is truncated or broken JSON';
  const markup = describeMarkup(text);
  return markup ? `is ${markup}, not JSON` : 'is not JSON';
}
