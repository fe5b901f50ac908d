import { z } from 'zod';

export const modemErrorCodeSchema = z.enum([
  /** No connection could be made, so nothing was sent. */
  'unreachable',
  /** The request may have arrived, but no clear answer came: read back before any retry. */
  'no-answer',
  'login-required',
  'login-refused',
  'login-locked',
  /** Another administrator is signed in. */
  'login-taken',
  /** The modem's user lacks the right. */
  'forbidden',
  /** Access for apps is switched off in the modem's settings. */
  'apps-disabled',
  /** Someone must confirm the change with a button on the modem. */
  'confirm-at-modem',
  'unsupported',
  /** The modem, or what it allows, does not take this value. */
  'rejected',
  'busy',
  /** Blocking needs an IP address that the device does not have. */
  'no-address',
  'list-full',
  /** The modem's filter is off but lists other devices, which a block would erase or shut out. */
  'list-dormant',
  /** The reply was cut short, too large, or not of this protocol. */
  'malformed',
]);
export type ModemErrorCode = z.infer<typeof modemErrorCodeSchema>;

/** Every failure that leaves a driver. Its message is one line and holds no secret. */
export class ModemError extends Error {
  override readonly name = 'ModemError';

  constructor(
    readonly code: ModemErrorCode,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

/** Turns the modem's expected failures, by default all, into null. Any other error is thrown. */
export function orNull<T>(
  call: Promise<T>,
  isExpected: (error: ModemError) => boolean = () => true,
): Promise<T | null> {
  return call.catch((error: unknown) => {
    if (error instanceof ModemError && isExpected(error)) return null;
    throw error;
  });
}
