import {
  judgeLine,
  readingTimeMs,
  toInstant,
  type RouteResponse,
  type timelineRoutes,
} from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { lineStates } from '../line-state/schema';

/** From what is stored, so that choosing a line wakes no modem. */
export async function readLineStates(
  { db, clock }: Services,
  accountId: string,
): Promise<RouteResponse<typeof timelineRoutes.lineStates>> {
  const rows = await db
    .select({ lineId: lines.id, reading: lineStates.reading, facts: lineStates.facts })
    .from(lineStates)
    .innerJoin(lines, eq(lines.id, lineStates.lineId))
    .where(eq(lines.accountId, accountId));
  return rows.map(({ lineId, reading, facts }) => {
    const { code, culprit } = judgeLine(reading, facts, clock.now());
    const readAt = readingTimeMs(reading);
    return { lineId, code, culprit, readAt: readAt === null ? null : toInstant(readAt) };
  });
}
