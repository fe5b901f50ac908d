import { setImmediate as settle } from 'node:timers/promises';
import type { Clock } from '@modem/core';

export interface TestClock extends Clock {
  /** Moves time on, waking sleepers in order. With none to wake, it takes effect at once. */
  advance(ms: number): Promise<void>;
  /** Skips from sleep to sleep until `work` settles. */
  run<T>(work: Promise<T>): Promise<T>;
}

/** A clock that stands still until it is driven. */
export function createTestClock(startMs: number = Date.UTC(2026, 2, 2, 19)): TestClock {
  let now = startMs;
  const sleepers: { at: number; wake: () => void }[] = [];

  function wakeNext(limit: number): boolean {
    const [next] = sleepers;
    if (!next || next.at > limit) return false;
    sleepers.shift();
    now = Math.max(now, next.at);
    next.wake();
    return true;
  }

  return {
    now: () => now,
    sleep: (ms) =>
      new Promise((wake) => {
        sleepers.push({ at: now + ms, wake });
        sleepers.sort((a, b) => a.at - b.at);
      }),
    async advance(ms) {
      const end = now + ms;
      while (wakeNext(end)) await settle();
      now = Math.max(now, end);
    },
    async run(work) {
      let pending = true;
      const stop = () => (pending = false);
      work.then(stop, stop);
      await settle();
      while (pending) {
        wakeNext(Infinity);
        await settle();
      }
      return work;
    },
  };
}

export interface LiveClock extends Clock {
  /** Jumps ahead, waking whoever would have woken meanwhile. */
  advance(ms: number): void;
}

/** A clock that runs in real time and can be pushed ahead. Its sleeps keep no process alive. */
export function createLiveClock(startMs: number = Date.now()): LiveClock {
  let offset = startMs - Date.now();
  const now = (): number => Date.now() + offset;
  const rearms = new Set<() => void>();

  return {
    now,
    sleep: (ms) =>
      new Promise((wake) => {
        const at = now() + ms;
        let timer: NodeJS.Timeout | undefined;
        const finish = (): void => {
          rearms.delete(arm);
          wake();
        };
        const arm = (): void => {
          clearTimeout(timer);
          timer = setTimeout(finish, Math.max(0, at - now())).unref();
        };
        rearms.add(arm);
        arm();
      }),
    advance(ms) {
      offset += ms;
      rearms.forEach((arm) => arm());
    },
  };
}
