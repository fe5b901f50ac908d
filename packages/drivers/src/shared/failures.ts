import { ModemError, orNull, type ModemErrorCode } from '@modem/core';

export const hasCode = (error: unknown, ...codes: ModemErrorCode[]): error is ModemError =>
  error instanceof ModemError && codes.includes(error.code);

/** Null only where the model lacks it, for steps that must not act on a guess. */
export const ifSupported = <T>(answer: Promise<T>): Promise<T | null> =>
  orNull(answer, ({ code }) => code === 'unsupported');
