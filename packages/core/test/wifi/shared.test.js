import { planEdits, planRestore, withEdit } from '@modem/core';
import { expect, test } from 'vitest';

const network = (band, shared) => ({
  band,
  main: true,
  ssid: `Home ${band}`,
  enabled: true,
  security: 'WPA2',
  securityChoices: ['WPA2', 'mixed'],
  shared,
});
const KEY = ['password', 'security'];
const NETWORKS = [network('2.4', KEY), network('5', KEY), network('guest')];

test('an edit under one band reaches the bands that share that setting, and no other', () => {
  const first = withEdit({}, '2.4', { password: 'the first password' }, NETWORKS);
  const edits = withEdit(first, '5', { ssid: 'Fast', password: 'the last password' }, NETWORKS);
  expect(planEdits(edits, NETWORKS, {}).flatMap(({ changes }) => changes)).toEqual([
    { band: '2.4', password: 'the last password' },
    { band: '5', ssid: 'Fast', password: 'the last password' },
  ]);
});

test('a restore gives bands that share a password the same one, and says so', () => {
  const saved = NETWORKS.map(({ band, ssid }) => ({
    band,
    ssid,
    password: `password ${band}`,
    security: 'WPA2',
    enabled: true,
    channel: null,
  }));
  const plan = planRestore(
    { networks: saved },
    { networks: NETWORKS, capabilities: [], passwords: {} },
  );
  expect(plan.changes.map(({ password }) => password)).toEqual([
    'password 2.4',
    'password 2.4',
    'password guest',
  ]);
  expect(plan.joined).toEqual(['5']);
});
