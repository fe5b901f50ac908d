import { expect, test } from 'vitest';
import { planEdits, withEdit } from '../../src';
import { network } from './support';

const bands = [network('2.4', { ssid: 'Low' }), network('5', { ssid: 'High' }), network('guest')];
const typed = (...steps) => steps.reduce((edits, step) => withEdit(edits, ...step), {});
const changes = (...steps) => planEdits(typed(...steps), bands, {}).flatMap((plan) => plan.changes);

test("what is typed under one band's tab is saved with another's", () => {
  expect(changes(['2.4', { ssid: 'Slow', channel: 1 }], ['5', { ssid: 'Fast' }])).toEqual([
    { band: '2.4', ssid: 'Slow', channel: 1 },
    { band: '5', ssid: 'Fast' },
  ]);
});

test('the later of an edit for one band and one for all wins, and guests are not among all', () => {
  const [one, all] = [
    ['5', { ssid: 'Fast' }],
    ['all', { ssid: 'Villa' }],
  ];
  expect(changes(one, all).map(({ ssid }) => ssid)).toEqual(['Villa', 'Villa']);
  expect(changes(all, one).map(({ ssid }) => ssid)).toEqual(['Villa', 'Fast']);
  expect(changes(all, ['all', { ssid: '' }])).toEqual([]);
});

test.each([
  ['Caffe', undefined],
  ['Caffè', 'ssid-not-on-modem'],
  ['Caffe ', 'ssid-spaces'],
])('the name %j is judged before it is sent: %s', (ssid, error) => {
  const strict = network('5', { ssidCharacters: 'Caef ' });
  expect(planEdits({ 5: { ssid } }, [strict], {})[0].errors.ssid).toBe(error);
});
