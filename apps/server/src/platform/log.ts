import { pino, type DestinationStream, type Logger } from 'pino';
import { withoutQuery } from './database/errors';

/** Errors carry requests, rows and credentials in their other properties, so these are all. */
function describeError(error: unknown): object {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { message, stack, code } = cause as NodeJS.ErrnoException;
  return { type: cause.constructor.name, message, code, stack };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
