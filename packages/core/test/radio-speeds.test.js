import { expect, test } from 'vitest';
import { MINUTE, speedsAround, toInstant } from '../src';

const at = (minute) => toInstant(Date.UTC(2027, 0, 1) + minute * MINUTE);
const change = (minute) => ({
  request: { kind: 'radio' },
  sentAt: at(minute),
  finishedAt: at(minute + 1),
});
const speed = (minute, ranOn = 'phone') => ({
  kind: 'speed',
  ranOn,
  startedAt: at(minute),
  data: { downMbps: minute },
});

test.each([
  ['the latest on either side', [], [speed(80), speed(99), speed(102)], 99, 102],
  ['none from long before, or from the modem', [], [speed(60), speed(102, 'modem')], null, null],
  ['none from before an earlier change', [change(95)], [speed(90), speed(102)], null, 102],
])('the speeds around a change: %s', (_, others, tests, before, after) => {
  expect(speedsAround(change(100), [change(100), ...others], tests)).toEqual({ before, after });
});
