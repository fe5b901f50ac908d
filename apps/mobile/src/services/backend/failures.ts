import { ApiError, ModemError } from '@modem/core';

/** The backend gave no answer of its own: no network, a timeout, or a captive portal's page. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** The failures that the app expects and has words for. Anything else is a fault of ours. */
export type ExpectedError = ApiError | ModemError | NetworkError;

export const isExpected = (error: unknown): error is ExpectedError =>
  error instanceof ApiError || error instanceof ModemError || error instanceof NetworkError;

export const refusedAs = (error: unknown, ...codes: ApiError['code'][]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** Which of these reasons the backend gave for a refusal, if any. */
export const refusalReason = <Reason extends string>(
  error: unknown,
  reasons: readonly Reason[],
): Reason | undefined =>
  reasons.find((reason) => error instanceof ApiError && error.details.reason === reason);
