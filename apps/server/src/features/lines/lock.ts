import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { lines } from '../../platform/customers/schema';

/** Makes changes to one line's data take turns, across instances too. */
export const withLineLocked = <T>(
  db: Db,
  lineId: string,
  work: (tx: Db) => Promise<T>,
): Promise<T> =>
  db.transaction(async (tx) => {
    // The row's own lock is the weakest, which waits for a new modem but not for a long import.
    await tx
      .select({ turn: sql`pg_advisory_xact_lock(hashtextextended(${lines.id}, 0))` })
      .from(lines)
      .where(eq(lines.id, lineId))
      .for('key share');
    return work(tx);
  });
