import { DAY, LINE_RETENTION_MS } from '@modem/core';
import { and, eq, lt, or } from 'drizzle-orm';
import type { Services } from '../../platform';
import { deleteInBatches } from '../../platform/database/bulk';
import { lineAlerts, lineSpells, suspectedOutages } from './schema';

export async function pruneTimeline({ db, clock }: Services): Promise<void> {
  const oldest = clock.now() - LINE_RETENTION_MS.day;
  const { end, confirmed } = lineSpells;
  const wasNoise = and(eq(confirmed, false), lt(end, clock.now() - DAY));
  await deleteInBatches(db, lineSpells, or(lt(end, oldest), wasNoise));
  await deleteInBatches(db, lineAlerts, lt(lineAlerts.since, oldest));
  await deleteInBatches(db, suspectedOutages, lt(suspectedOutages.end, oldest));
}
