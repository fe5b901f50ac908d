import { createRequire } from 'node:module';
import { isPrivateMac, shortMakerName } from '@modem/core';

/** The IEEE hands out prefixes of 36, 28 and 24 bits. */
const PREFIX_DIGITS = [9, 7, 6];

// The register is 5 MB, so it is loaded only when first asked for.
let register: Record<string, string> | undefined;

export function makerOf(mac: string): string | null {
  if (isPrivateMac(mac)) return null;
  register ??= createRequire(import.meta.url)('oui-data') as Record<string, string>;
  const digits = mac.replaceAll(':', '').toUpperCase();
  const entry = PREFIX_DIGITS.map((length) => register?.[digits.slice(0, length)]).find(Boolean);
  const name = entry?.split('\n', 1)[0];
  return !name || /^(Private|IEEE Registration Authority)$/.test(name)
    ? null
    : shortMakerName(name);
}
