import { observeLine, trackWatched, type Reading } from '@modem/core';
import { and, desc, eq, lte, ne } from 'drizzle-orm';
import type { Db } from '../../platform';
import { changeStates } from '../line-state/states';
import { storeLineRows } from './rows';
import { lineInterruptions } from './schema';

/** Adds to a line's drops what a phone saw of its connection. Each drop still counts once. */
export async function recordWatched(db: Db, lineId: string, reading: Reading): Promise<void> {
  const seen = observeLine(reading);
  if (!seen) return;
  await changeStates(db, [lineId], async ([state], tx) => {
    if (!state || seen.at < state.line.modemSince.getTime()) return;
    const { start, end, cause, atLeast } = lineInterruptions;
    const isDrop = and(eq(lineInterruptions.lineId, lineId), ne(cause, 'unobserved'));
    const [drop = null] = await tx
      .select({ start, end, cause, atLeast })
      .from(lineInterruptions)
      .where(and(isDrop, lte(start, seen.at)))
      .orderBy(desc(start))
      .limit(1);
    const { track, replaced, interruptions } = trackWatched(state.track, seen, drop);
    if (replaced) {
      await tx
        .delete(lineInterruptions)
        .where(and(isDrop, eq(start, replaced.start), eq(cause, replaced.cause)));
    }
    await storeLineRows(tx, [{ lineId, stats: [], interruptions }]);
    Object.assign(state, { track, changed: true });
  });
}
