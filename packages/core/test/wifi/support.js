import fc from 'fast-check';
import { ssidSchema } from '../../src';

export const network = (band, fields = {}) => ({
  id: `id-${band}`,
  band,
  radio: band === 'guest' ? '2.4' : band,
  main: true,
  ssid: 'Factory',
  enabled: true,
  security: 'WPA2',
  securityChoices: ['WPA2', 'mixed', 'WPA3'],
  hidden: false,
  channel: 6,
  autoChannel: true,
  possibleChannels: null,
  bssid: null,
  ...fields,
});

const tricky = fc.constantFrom(...';,:\\" PSTH');
export const anySsid = fc
  .string({
    unit: fc.oneof(tricky, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
    minLength: 1,
  })
  .filter((ssid) => ssidSchema.safeParse(ssid).success);
export const anyPassword = fc.string({
  unit: fc.oneof(tricky, fc.string({ minLength: 1, maxLength: 1 })),
  minLength: 8,
  maxLength: 63,
});
