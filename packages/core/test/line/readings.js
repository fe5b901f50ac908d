import { EMPTY_READING, toInstant, UNKNOWN_DEVICE, UNKNOWN_LINE, UNKNOWN_MODEM } from '@modem/core';

export const NOW = Date.UTC(2026, 2, 10, 12);

/** A reading of the given parts, all observed at `at`. */
export function readingOf({ line, modem, ...others }, at = NOW, source = 'remote') {
  const values = {
    ...(line && { line: { ...UNKNOWN_LINE, ...line } }),
    ...(modem && { modem: { ...UNKNOWN_MODEM, ...modem } }),
    ...others,
  };
  const status = { source, observedAt: toInstant(at), absent: null };
  const parts = Object.fromEntries(Object.keys(values).map((part) => [part, status]));
  return { ...EMPTY_READING, ...values, parts };
}

export const macOf = (n) => `02:00:00:00:00:${n.toString(16).padStart(2, '0')}`;

export const deviceOf = (n, fields = {}) => ({
  ...UNKNOWN_DEVICE,
  mac: macOf(n),
  name: `device-${n}`,
  active: true,
  link: 'wifi',
  band: '5',
  rssiDbm: -50,
  ...fields,
});
