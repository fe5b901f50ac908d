import {
  LINE_RANGES,
  NEW_LINE_TRACK,
  summariseLine,
  type LineHistory,
  type LineRange,
} from '@modem/core';
import { and, eq, gte, isNull, or } from 'drizzle-orm';
import type { Services } from '../../platform';
import { lineStates } from '../line-state/schema';
import { lineInterruptions, lineStats } from './schema';

export function readLineHistory(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  lineId: string,
  range: LineRange,
): Promise<LineHistory> {
  const nowMs = clock.now();
  const { ms, span } = LINE_RANGES[range];
  const from = nowMs - ms;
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
          and(eq(lineStats.lineId, lineId), eq(lineStats.span, span), gte(lineStats.start, from)),
        )
        .orderBy(lineStats.start);
      const { start, end } = lineInterruptions;
      const interruptions = await tx
        .select()
        .from(lineInterruptions)
        .where(and(eq(lineInterruptions.lineId, lineId), or(isNull(end), gte(end, from))))
        .orderBy(start, end);
      const track = state?.track ?? NEW_LINE_TRACK;
      return summariseLine({ track, interruptions, stats }, range, nowMs);
    },
    // An hour that ends between two of these reads would be seen both running and stored.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
