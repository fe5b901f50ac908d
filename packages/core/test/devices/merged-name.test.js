import { expect, test } from 'vitest';
import { listDevices, NO_DEVICE_LABEL, UNKNOWN_DEVICE } from '../../src';

test('a merged entry keeps its name while only its other address is connected', () => {
  const [own, other] = ['00:00:00:00:00:01', '00:00:00:00:00:02'];
  const devices = [
    { ...UNKNOWN_DEVICE, mac: own, name: 'Pixel', active: false },
    { ...UNKNOWN_DEVICE, mac: other, name: 'Android-2', active: true },
  ];
  const record = { mac: own, aliases: [other], label: NO_DEVICE_LABEL, bestLinkKbps: {}, drops: 0 };
  const entries = listDevices({ devices, repeaters: null }, { devices: [record], rooms: [] });
  expect(entries).toMatchObject([{ name: 'Pixel', online: true }]);
});

test.each([
  [[true, true], { blocked: true, partlyBlocked: false }],
  [[true, false], { blocked: false, partlyBlocked: true }],
  [[false, true], { blocked: false, partlyBlocked: true }],
  [[false, false], { blocked: false, partlyBlocked: false }],
])('a merged entry whose addresses are blocked %j is %j', (blocks, expected) => {
  const devices = blocks.map((blocked, at) => ({
    ...UNKNOWN_DEVICE,
    mac: `00:00:00:00:00:0${at}`,
    active: at === 0,
    blocked,
  }));
  const [{ mac }, other] = devices;
  const record = { mac, aliases: [other.mac], label: NO_DEVICE_LABEL, bestLinkKbps: {}, drops: 0 };
  const entries = listDevices({ devices, repeaters: null }, { devices: [record], rooms: [] });
  expect(entries).toMatchObject([expected]);
});
