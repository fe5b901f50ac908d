import { z } from 'zod';

/** The HTTP status of each reason that the API gives for not doing something. */
export const API_ERROR_STATUS = {
  invalid: 400,
  'wrong-credentials': 401,
  unauthenticated: 401,
  forbidden: 403,
  'residential-only': 403,
  'not-found': 404,
  conflict: 409,
  'too-large': 413,
  unsupported: 422,
  throttled: 429,
  internal: 500,
  'modem-away': 502,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as [ApiErrorCode]),
  /** For operators and logs. The app words its own message from `code` and `reason`. */
  message: z.string(),
  /** Narrows `code`, such as `update-running` for a `conflict`. */
  reason: z.string().optional(),
  retryAfterS: z.number().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** As the app reads it: a code from a later release is a failure of the backend's. */
export const heardErrorSchema = apiErrorSchema.extend({
  code: z.string().pipe(apiErrorSchema.shape.code.catch('internal')),
});

/** Thrown by a handler to refuse a call, and by the client when a call was refused. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Pick<ApiErrorBody, 'reason' | 'retryAfterS'> = {},
  ) {
    super(message);
  }
}
