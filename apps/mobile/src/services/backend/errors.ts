import { ApiError, ModemError } from '@modem/core';
import { NetworkError } from './http';
import { reportError } from '../platform/crash';

/** The failures that the app expects and has words for. Anything else is a fault of ours. */
export type ExpectedError = ApiError | ModemError | NetworkError;

export const isExpected = (error: unknown): error is ExpectedError =>
  error instanceof ApiError || error instanceof ModemError || error instanceof NetworkError;

export function reportUnexpected(error: unknown, context: string): void {
  if (!isExpected(error)) reportError(error, context);
}

/** Starts work that nobody waits for, and whose expected failures show through the mode. */
export function inBackground(work: Promise<unknown>, context: string): void {
  work.catch((error: unknown) => reportUnexpected(error, context));
}
