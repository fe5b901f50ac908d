import { reportError } from '../platform/crash';
import { isExpected } from './failures';

export function reportUnexpected(error: unknown, context: string): void {
  if (!isExpected(error)) reportError(error, context);
}

/** Starts work that nobody waits for, and whose expected failures show through the mode. */
export function inBackground(work: Promise<unknown>, context: string): void {
  work.catch((error: unknown) => reportUnexpected(error, context));
}
