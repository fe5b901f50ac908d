import { ModemError, type ModemErrorCode } from '@modem/core';

const REFUSED = ['login-refused', 'the user name or password is wrong'] as const;
const TAKEN = ['login-taken', 'another administrator is logged in'] as const;
const STALE = ['forbidden', 'the session is not accepted'] as const;

const MEANINGS: Record<string, readonly [ModemErrorCode, string]> = {
  '-1': ['no-answer', 'the outcome is unknown'],
  100002: ['unsupported', 'not on this model'],
  100003: ['forbidden', 'not allowed'],
  100004: ['busy', 'the modem is busy'],
  100005: ['rejected', 'the modem does not take this format'],
  100006: ['rejected', 'the modem does not take this value'],
  108001: REFUSED,
  108002: REFUSED,
  108003: TAKEN,
  108005: TAKEN,
  108006: REFUSED,
  108007: ['login-locked', 'the login is locked after too many failures'],
  115002: ['login-refused', "the password must first be changed on the modem's own page"],
  125001: STALE,
  125002: STALE,
  125003: STALE,
};

/** An `<error>` reply, which comes with HTTP 200. */
export class HilinkFault extends ModemError {
  constructor(
    path: string,
    readonly fault: string,
    retryAfterS?: number,
  ) {
    const [code, meaning] = MEANINGS[fault] ?? ['rejected', 'refused'];
    super(code, `${path}: ${meaning} (error ${fault})`, retryAfterS);
  }
}

export const isFault = (error: unknown, ...faults: string[]): boolean =>
  error instanceof HilinkFault && faults.includes(error.fault);

/** The cookie or token was not accepted, so the modem did nothing. */
export const isStale = (error: unknown): boolean => isFault(error, '125001', '125002', '125003');
