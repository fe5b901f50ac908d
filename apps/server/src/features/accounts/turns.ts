import { ApiError } from '@modem/core';
import pLimit, { type LimitFunction } from 'p-limit';

export type InTurn = <Result>(address: string, work: () => Promise<Result>) => Promise<Result>;

/** About ten seconds of hashing. */
const MAX_WAITING = 100;

/** Runs one address's calls one at a time, so that a flood of them slows only itself. */
export function createTurns(): InTurn {
  const queues = new Map<string, { limit: LimitFunction; calls: number }>();
  return async (address, work) => {
    const queue = queues.get(address) ?? { limit: pLimit(1), calls: 0 };
    if (queue.calls > MAX_WAITING) {
      throw new ApiError('throttled', 'too many calls from this address', { retryAfterS: 10 });
    }
    queues.set(address, queue);
    queue.calls += 1;
    try {
      return await queue.limit(work);
    } finally {
      if (--queue.calls === 0) queues.delete(address);
    }
  };
}
