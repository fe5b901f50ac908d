// What the operator hears of suspected outages: a list, and a post as each begins and ends.
import { DAY, toInstant, type SuspectedOutage } from '@modem/core';
import { desc, gte, isNull, or } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { stageEvent } from '../webhook';
import { suspectedOutages } from './schema';

type Row = typeof suspectedOutages.$inferSelect;

const LISTED_FOR_MS = 7 * DAY;

const toOutage = ({ start, end, ...row }: Row): SuspectedOutage => ({
  ...row,
  startedAt: toInstant(start),
  endedAt: end === null ? null : toInstant(end),
});

export async function listSuspectedOutages({ db, clock }: Services): Promise<SuspectedOutage[]> {
  const { start, end } = suspectedOutages;
  const rows = await db
    .select()
    .from(suspectedOutages)
    .where(or(isNull(end), gte(end, clock.now() - LISTED_FOR_MS)))
    .orderBy(desc(start));
  return rows.map(toOutage);
}

/** Call the result once the transaction commits. */
export const announceOutage = (services: Services, tx: Db, row: Row): Promise<() => void> =>
  stageEvent(services, tx, { kind: 'suspected-outage', outage: toOutage(row) });
