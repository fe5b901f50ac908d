// An installed app outlives the backend that it was written for, so it reads answers by these
// rules. They follow from a route's schema, and a route needs nothing else.
import { z } from 'zod';

type Schema = z.core.$ZodType;

/** A list of values that has one of these reads any value from a later release as it. */
const GENERIC_VALUES = ['other', 'unknown'];
const SKIP = Symbol('skip');

const fits = (schema: Schema, value: unknown): boolean => z.safeParse(schema, value).success;
const isKept = (value: unknown): boolean => value !== SKIP;
const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Of the ways to read a value, the one that loses least comes first. */
function readingsOf(options: readonly Schema[], value: unknown): unknown[] {
  const size = (reading: unknown): number => JSON.stringify(reading)?.length ?? 0;
  return options
    .map((option) => z.safeParse(option, salvage(option, value)))
    .flatMap(({ success, data }) => (success ? [data] : []))
    .sort((a, b) => size(b) - size(a));
}

/** What may stand in for a value that does not fit, best first. */
function standIns(schema: Schema, value: unknown): unknown[] {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ('innerType' in def) return [salvage(def.innerType, value), null, undefined];
  switch (def.type) {
    case 'enum':
      return typeof value === 'string' ? GENERIC_VALUES : [];
    case 'pipe':
      return [salvage(def.in, value)];
    case 'union':
      return readingsOf(def.options, value);
    case 'array':
      if (!Array.isArray(value)) return [];
      return [value.map((item) => salvage(def.element, item)).filter(isKept)];
    case 'record': {
      if (!isRecord(value)) return [];
      const entries = Object.entries(value)
        .filter(([key]) => fits(def.keyType, key))
        .map(([key, item]) => [key, salvage(def.valueType, item)]);
      return [Object.fromEntries(entries.filter(([, item]) => isKept(item)))];
    }
    case 'object': {
      if (!isRecord(value)) return [];
      const fields = Object.entries(def.shape).map(([key, of]) => [key, salvage(of, value[key])]);
      return [Object.fromEntries(fields)];
    }
    default:
      return [];
  }
}

function salvage(schema: Schema, value: unknown): unknown {
  if (fits(schema, value)) return value;
  const usable = standIns(schema, value).filter((each) => isKept(each) && fits(schema, each));
  return usable.length > 0 ? usable[0] : SKIP;
}

/**
 * Reads what may come from a later release. What is not understood becomes `other` or `unknown`
 * where its list has one, else null or absent where it may be, and otherwise takes with it the
 * smallest item that holds it: an entry of a list, or a part that may be missing.
 */
export function readKnown<Known>(
  schema: z.ZodType<Known>,
  data: unknown,
): z.ZodSafeParseResult<Known> {
  const whole = schema.safeParse(data);
  if (whole.success) return whole;
  const known = salvage(schema, data);
  return isKept(known) ? schema.safeParse(known) : whole;
}

/** The answer as a whole is of a kind that this release does not know. */
export class UnknownAnswerError extends Error {
  override readonly name = 'UnknownAnswerError';
}

export function readAnswer<Answer>(schema: z.ZodType<Answer>, data: unknown): Answer {
  const known = readKnown(schema, data);
  if (known.success) return known.data;
  throw new UnknownAnswerError(z.prettifyError(known.error));
}
