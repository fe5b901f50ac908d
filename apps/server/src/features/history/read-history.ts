import {
  NEW_LINE_TRACK,
  summariseLine,
  windowOf,
  type Interruption,
  type LineHistory,
  type LineRange,
  type LineWindow,
  type StoredLine,
} from '@modem/core';
import { and, between, eq, gte, isNull, lte, or } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lineStates } from '../line-state/schema';
import { lineInterruptions, lineStats } from './schema';

export function readInterruptions(
  db: Db,
  lineId: string,
  { from, to }: Pick<LineWindow, 'from' | 'to'>,
): Promise<Interruption[]> {
  const { start, end } = lineInterruptions;
  return db
    .select()
    .from(lineInterruptions)
    .where(
      and(eq(lineInterruptions.lineId, lineId), lte(start, to), or(isNull(end), gte(end, from))),
    )
    .orderBy(start, end);
}

export function readStoredLine(db: Db, lineId: string, window: LineWindow): Promise<StoredLine> {
  const { span, from, to } = window;
  return db.transaction(
    async (tx) => {
      const [state] = await tx
        .select({ track: lineStates.track })
        .from(lineStates)
        .where(eq(lineStates.lineId, lineId));
      const stats = await tx
        .select()
        .from(lineStats)
        .where(
          and(
            eq(lineStats.lineId, lineId),
            eq(lineStats.span, span),
            between(lineStats.start, from, to),
          ),
        )
        .orderBy(lineStats.start);
      const interruptions = await readInterruptions(tx, lineId, window);
      return { track: state?.track ?? NEW_LINE_TRACK, interruptions, stats };
    },
    // An hour that ends between two of these reads would be seen both running and stored.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export async function readLineHistory(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  lineId: string,
  range: LineRange,
): Promise<LineHistory> {
  const window = windowOf(range, clock.now());
  return summariseLine(await readStoredLine(db, lineId, window), window, window.to);
}
