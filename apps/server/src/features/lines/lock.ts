import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { lines } from '../../platform/customers/schema';

/** Makes changes to one line's data take turns, across instances too. */
export const withLineLocked = <T>(
  db: Db,
  lineId: string,
  work: (tx: Db) => Promise<T>,
): Promise<T> =>
  db.transaction(async (tx) => {
    await tx.select({ id: lines.id }).from(lines).where(eq(lines.id, lineId)).for('no key update');
    return work(tx);
  });
