import { ApiError, phoneNumberSchema } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row) return row;
  throw new ApiError('not-found', `there is no ${what}`);
}

/** The line whose number is in a route's path, with any spacing. */
export async function lineNumbered(db: Db, given: string): Promise<LineRecord> {
  const number = phoneNumberSchema.safeParse(given).data ?? '';
  const [line] = await db.select().from(lines).where(eq(lines.number, number));
  return found(line, `line ${given}`);
}
