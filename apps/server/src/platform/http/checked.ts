import { ApiError } from '@modem/core';
import type { z } from 'zod';

/** A value from a route's path, which the contract does not validate. `rule` words the refusal. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown, rule: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError('invalid', rule);
}
