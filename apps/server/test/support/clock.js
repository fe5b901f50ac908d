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

  return { now: () => now, sleep, advance };
}
