import { once } from 'node:events';
import { setImmediate as turn } from 'node:timers/promises';

/** A call that is handled in this process needs a few turns of the event loop. */
const TURNS_FOR_A_CALL = 4;

/**
 * A clock that jumps from one sleeper to the next, once all real work has come to rest: `pool` has
 * no query under way, and each call passed to `during` has had its turns.
 */
export function createWorldClock(startMs, pool) {
  let now = startMs;
  let calls = 0;
  const sleepers = [];
  const isQuerying = () => pool.totalCount > pool.idleCount || pool.waitingCount > 0;

  async function settle() {
    for (let quiet = 0; quiet < (calls > 0 ? TURNS_FOR_A_CALL : 1); quiet++) {
      await turn();
      if (!isQuerying()) continue;
      await once(pool, 'release');
      quiet = -TURNS_FOR_A_CALL;
    }
  }

  function wakeNext(limit) {
    if (!(sleepers[0]?.at <= limit)) return false;
    now = Math.max(now, sleepers[0].at);
    while (sleepers[0]?.at <= now) sleepers.shift().wake();
    return true;
  }

  return {
    now: () => now,
    sleep: (ms) =>
      new Promise((wake) => {
        const at = now + Math.max(0, ms);
        sleepers.splice(sleepers.findLastIndex((each) => each.at <= at) + 1, 0, { at, wake });
      }),
    during(call) {
      calls++;
      return call.finally(() => calls--);
    },
    async pass(ms) {
      const end = now + ms;
      do await settle();
      while (wakeNext(end));
      now = end;
    },
    /** Lets time pass until `work` settles. */
    async run(work) {
      let pending = true;
      const stop = () => (pending = false);
      work.then(stop, stop);
      for (await settle(); pending; await settle()) wakeNext(Infinity);
      return work;
    },
  };
}
