import { ModemError, type ModemErrorCode } from '@modem/core';
import { SoapFault } from './soap';

export const hasCode = (error: unknown, ...codes: ModemErrorCode[]): error is ModemError =>
  error instanceof ModemError && codes.includes(error.code);

function nullIf<T>(answer: Promise<T>, isExpected: (error: unknown) => boolean): Promise<T | null> {
  return answer.catch((error: unknown) => {
    if (isExpected(error)) return null;
    throw error;
  });
}

/** Null if this modem does not have it. */
export const ifSupported = <T>(answer: Promise<T>): Promise<T | null> =>
  nullIf(answer, (error) => hasCode(error, 'unsupported'));

/** Null if this modem does not have it, or not for this user. */
export const ifAllowed = <T>(answer: Promise<T>): Promise<T | null> =>
  nullIf(answer, (error) => hasCode(error, 'unsupported', 'forbidden'));

/** For what only adds detail: null on any failure short of losing the modem or the login. */
export const ifGiven = <T>(answer: Promise<T>): Promise<T | null> =>
  nullIf(answer, (error) =>
    hasCode(error, 'unsupported', 'forbidden', 'confirm-at-modem', 'rejected', 'busy', 'malformed'),
  );

/** Null if a list has no such entry: faults 713 and 714. */
export const ifListed = <T>(answer: Promise<T>): Promise<T | null> =>
  nullIf(answer, (error) => error instanceof SoapFault && [713, 714].includes(error.fault));
