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
