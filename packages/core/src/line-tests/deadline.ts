import type { Clock } from '../time';
import { TestError } from './errors';

/**
 * Runs `work` until it ends, `signal` cancels it or `limitMs` pass. Whatever it still has under way
 * is then aborted.
 */
export async function withDeadline<T>(
  { clock, signal }: { clock: Clock; signal: AbortSignal },
  limitMs: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  if (signal.aborted) throw new TestError('cancelled');
  const inner = new AbortController();
  let cancel = (): void => {};
  const stopped = new Promise<never>((_, reject) => {
    cancel = () => reject(new TestError('cancelled'));
    void clock.sleep(limitMs).then(() => reject(new TestError('no-answer')));
  });
  signal.addEventListener('abort', cancel);
  try {
    return await Promise.race([stopped, work(inner.signal)]);
  } finally {
    signal.removeEventListener('abort', cancel);
    inner.abort();
  }
}
