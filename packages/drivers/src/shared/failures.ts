import { ModemError, orNull, type ModemErrorCode } from '@modem/core';

export const hasCode = (error: unknown, ...codes: ModemErrorCode[]): error is ModemError =>
  error instanceof ModemError && codes.includes(error.code);

/** Null only where the model lacks it, for steps that must not act on a guess. */
export const ifSupported = <T>(answer: Promise<T>): Promise<T | null> =>
  orNull(answer, ({ code }) => code === 'unsupported');

/** A failure of one request, after which others are still worth sending. */
export const isIsolated = (error: unknown): error is ModemError =>
  hasCode(error, 'unsupported', 'forbidden', 'confirm-at-modem', 'rejected', 'busy', 'malformed');

/** For what only adds detail: null on any failure short of losing the modem or the login. */
export const ifGiven = <T>(answer: Promise<T>): Promise<T | null> => orNull(answer, isIsolated);

type Source<T> = () => Promise<T>;

async function firstAnswer<T>(
  sources: Source<T>[],
  goesOn: (error: unknown) => error is ModemError,
): Promise<T> {
  const failures: ModemError[] = [];
  for (const source of sources) {
    try {
      return await source();
    } catch (error) {
      if (!goesOn(error)) throw error;
      failures.push(error);
    }
  }
  throw failures.find(({ code }) => code !== 'unsupported') ?? failures[0];
}

/** Of several ways to the same data, the first that works; otherwise the failure that says most. */
export const firstOf = <T>(...sources: Source<T>[]): Promise<T> => firstAnswer(sources, isIsolated);

/** For places that differ by firmware, where a slow or broken reply must not lead to the wrong one. */
export const firstOffered = <T>(...sources: Source<T>[]): Promise<T> =>
  firstAnswer(sources, (error) => hasCode(error, 'unsupported', 'forbidden', 'rejected'));

/** A failure of one request that asking again would not mend. */
export const isLasting = (error: ModemError): boolean => isIsolated(error) && error.code !== 'busy';
