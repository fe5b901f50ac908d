import { API_ERROR_STATUS, ApiError, ModemError, type ApiErrorBody } from '@modem/core';
import { AcsError } from '@modem/drivers/tr069';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, sqlState } from '../database/errors';

function classify(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof AcsError) {
    return new ApiError('unavailable', 'the ACS is not answering', { reason: 'acs' });
  }
  if (error instanceof ModemError) {
    const code = error.code === 'unsupported' ? 'unsupported' : 'modem-away';
    return new ApiError(code, error.message, { reason: error.code });
  }
  if (isDatabaseAway(error)) {
    return new ApiError('unavailable', 'the database is not answering', { reason: 'database' });
  }
  // The class for bad data, such as NUL in text or a number beyond its column.
  if (sqlState(error)?.startsWith('22')) return new ApiError('invalid', 'a value cannot be stored');

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('too-large', error.message);
  if (statusCode < 500) return new ApiError('invalid', error.message);
  return new ApiError('internal', 'the server failed');
}

/** What the caller is told of a failure. One that is not the caller's fault is also logged. */
export function explainError(error: unknown, request: FastifyRequest): ApiErrorBody {
  const { code, message, details } = classify(error as FastifyError);
  if (!(error instanceof ApiError) && (code === 'internal' || code === 'unavailable')) {
    request.server.log.error({ err: error, route: request.routeOptions.url }, message);
  }
  return { code, message, ...details };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = explainError(error, request);
  if (body.retryAfterS) reply.header('retry-after', body.retryAfterS);
  reply.code(API_ERROR_STATUS[body.code]).type('application/json').send(JSON.stringify(body));
}
