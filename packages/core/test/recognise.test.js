import { expect, test } from 'vitest';
import { recogniseModem } from '../src';

const OURS = 'aa:bb:cc:00:00:01';
const OTHER = 'aa:bb:cc:00:00:02';
const known = { serial: 'AABBCC000001', macs: [OURS] };

test.each([
  ['its serial, however spelt', { serial: 'aa:bb:cc:00:00:01' }, {}, 'ours'],
  ['its MAC address', { mac: OURS }, {}, 'ours'],
  ['another serial', { serial: 'X' }, {}, 'stranger'],
  ['another serial, behind our own line', { serial: 'X' }, { callerAtHome: true }, 'stranger'],
  ['another MAC address', { mac: OTHER }, {}, 'stranger'],
  ['nothing', {}, {}, 'unsure'],
  ['nothing, away from the line', {}, { callerAtHome: false, bssid: OTHER }, 'unsure'],
  ['nothing, on our access point', {}, { bssid: OURS }, 'ours'],
  ["nothing, from the line's own address", {}, { callerAtHome: true }, 'ours'],
])('a modem that shows %s', (_, shown, evidence, verdict) => {
  const identity = { model: null, serial: null, mac: null, ...shown };
  expect(recogniseModem(known, { identity, bssid: null, callerAtHome: null, ...evidence })).toBe(
    verdict,
  );
});
