import { setTimeout as delay } from 'node:timers/promises';

/** Stands still until it is advanced or a sleep has really passed, so nothing waits for ever. */
export function createStillClock(startMs) {
  let now = startMs;
  const sleepers = new Set();

  function advance(ms) {
    now += ms;
    for (const sleeper of sleepers) if (sleeper.until <= now) sleeper.wake();
  }

  const sleep = (ms) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => advance(Math.max(0, sleeper.until - now)), ms).unref();
      const sleeper = {
        until: now + Math.ceil(ms),
        wake() {
          clearTimeout(timer);
          sleepers.delete(sleeper);
          resolve();
        },
      };
      sleepers.add(sleeper);
    });

  /** Goes to the end of the next sleep, if any: how far time moves must not depend on the machine. */
  async function skip() {
    if (sleepers.size)
      advance(Math.max(0, Math.min(...[...sleepers].map(({ until }) => until)) - now));
    await delay(5);
  }

  /** Skips from sleep to sleep until `work` settles. */
  async function run(work) {
    let pending = true;
    const stop = () => (pending = false);
    work.then(stop, stop);
    while (pending) await skip();
    return work;
  }

  return { now: () => now, sleep, advance, skip, run };
}
