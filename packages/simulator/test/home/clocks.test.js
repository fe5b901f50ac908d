import { DAY, HOUR } from '@modem/core';
import { createLiveClock, createTestClock } from '@modem/simulator';
import { expect, test } from 'vitest';

test('a test clock wakes each sleeper at its own time, and only when driven', async () => {
  const clock = createTestClock(0);
  const woken = [];
  for (const ms of [30, 10, 99]) clock.sleep(ms).then(() => woken.push(clock.now()));
  await clock.advance(50);
  expect([woken, clock.now()]).toEqual([[10, 30], 50]);
});

test('a test clock runs work through its sleeps', async () => {
  const clock = createTestClock(0);
  const work = clock
    .sleep(HOUR)
    .then(() => clock.sleep(DAY))
    .then(clock.now);
  expect(await clock.run(work)).toBe(DAY + HOUR);
});

test('advancing a live clock ends the sleeps that it passes', async () => {
  const clock = createLiveClock(0);
  const sleep = clock.sleep(HOUR);
  clock.advance(DAY);
  await sleep;
  expect(clock.now()).toBeGreaterThanOrEqual(DAY);
});
