import { expect, test } from 'vitest';
import {
  backupContentSchema,
  operationRequestSchema,
  planSettingsRestore,
  toSavedSettings,
  UNKNOWN_SETTINGS,
} from '../src';

const [CAMERA, LAPTOP] = ['02:00:00:00:00:01', '02:00:00:00:00:02'];
const device = (mac, ip, active = true) => ({ mac, ip, active });
const rule = (internalClient, more) => ({
  protocol: 'TCP',
  externalPort: 8443,
  externalEndPort: null,
  internalPort: 443,
  internalClient,
  enabled: true,
  name: 'Città',
  ...more,
});
const modem = (lanAddress, more) => ({
  ...UNKNOWN_SETTINGS,
  lanAddress,
  dnsServers: [lanAddress],
  fixedAddresses: [],
  portMappings: [],
  features: ['port-forwarding', 'fixed-address', 'dns'],
  ...more,
});
const backUp = (more, devices = [device(CAMERA, '192.168.1.20')]) =>
  toSavedSettings(modem('192.168.1.1', { portMappings: [rule('192.168.1.20')], ...more }), devices);
const FIXED = { fixedAddresses: [{ mac: CAMERA, ip: '192.168.1.20' }] };

/** Each item's problem, or else the addresses that its edits write. */
function restore(saved, target, ...devices) {
  const items = planSettingsRestore(saved, target, devices);
  const edits = items.flatMap((item) => item.edits);
  if (edits.length) operationRequestSchema.parse({ kind: 'settings', edits });
  return items.flatMap(
    ({ problem, edits }) =>
      problem ?? edits.flatMap((edit) => edit.ip ?? edit.servers ?? edit.add.internalClient),
  );
}

test('format 1 still opens', () => {
  const old = { format: 1, model: null, serial: null, networks: [] };
  expect(backupContentSchema.parse(old)).toEqual(old);
});

test('a port follows its device, and never whoever has its old address', () => {
  const [target, usurper] = [modem('192.168.1.1'), device(LAPTOP, '192.168.1.20')];
  const moved = device(CAMERA, '192.168.1.77');
  expect(restore(backUp(), target, usurper, moved)).toEqual(['192.168.1.77']);
  expect(restore(backUp(FIXED), target, usurper, moved)).toEqual(['192.168.1.77', '192.168.1.77']);
  expect(restore(backUp(FIXED), target, usurper)).toEqual(['device-away', 'device-away']);
  expect(restore(backUp(), target, device(CAMERA, '192.168.1.20', false))).toEqual(['device-away']);
  expect(restore(backUp({}, []), target, usurper)).toEqual(['device-unknown']);
});

test('an address is kept on the same network, and follows its device to another', () => {
  expect(restore(backUp(FIXED), modem('192.168.1.1'))).toEqual(['192.168.1.20', '192.168.1.20']);
  expect(restore(backUp(FIXED), modem('10.0.0.1'), device(CAMERA, '10.0.0.5'))).toEqual([
    '10.0.0.5',
    '10.0.0.5',
  ]);
});

test('what the new modem cannot take, or has given to another, is left out with its reason', () => {
  const here = device(CAMERA, '10.0.0.5');
  const portMappings = [
    rule('192.168.1.20'),
    rule('192.168.1.20', { externalPort: 100, externalEndPort: 110 }),
    rule('192.168.1.20', { externalPort: 200, protocol: 'both' }),
  ];
  const saved = backUp({ ...FIXED, portMappings, dnsServers: ['192.168.1.20'] });
  const target = modem('10.0.0.1', {
    features: ['port-forwarding', 'dns'],
    portMappings: [rule('10.0.0.9')],
  });
  expect(restore(saved, target, here)).toEqual([
    'unsupported',
    'port-taken',
    'no-ranges',
    '10.0.0.5',
    '10.0.0.5',
    'other-network',
  ]);
});

test('a modem that has it all needs nothing', () => {
  const all = {
    ...FIXED,
    dnsServers: ['192.0.2.53'],
    portMappings: [rule('192.168.1.20', { protocol: 'both' })],
  };
  expect(restore(backUp(all), modem('192.168.1.1', all))).toEqual([]);
});
