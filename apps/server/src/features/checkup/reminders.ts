import { nextCheckupMs, type CheckupFrequency, type CheckupSchedule } from '@modem/core';
import { eq, lte, ne } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { checkupSchedules } from './schema';

const BATCH = 500;

export async function readSchedule(db: Db, lineId: string): Promise<CheckupSchedule> {
  const [row] = await db.select().from(checkupSchedules).where(eq(checkupSchedules.lineId, lineId));
  return { frequency: row?.frequency ?? 'off', nextAt: row?.nextAt.toISOString() ?? null };
}

/** Choosing the same frequency again keeps its day. */
export async function setSchedule(
  { db, clock }: Services,
  { id: lineId, timeZone }: LineRecord,
  frequency: CheckupFrequency,
): Promise<void> {
  if (frequency === 'off') {
    await db.delete(checkupSchedules).where(eq(checkupSchedules.lineId, lineId));
    return;
  }
  const now = clock.now();
  const nextAt = new Date(nextCheckupMs(frequency, now, now, timeZone));
  const set = { frequency, setAt: new Date(now), nextAt };
  await db
    .insert(checkupSchedules)
    .values({ lineId, ...set })
    .onConflictDoUpdate({
      target: checkupSchedules.lineId,
      set,
      setWhere: ne(checkupSchedules.frequency, frequency),
    });
}

/** Gives how many lines were reminded. The push is stored with the next date, so it goes once. */
async function remindBatch({ db, clock, push }: Services): Promise<number> {
  const now = clock.now();
  const { count, announce } = await db.transaction(async (tx) => {
    const due = await tx
      .select({ schedule: checkupSchedules, timeZone: lines.timeZone })
      .from(checkupSchedules)
      .innerJoin(lines, eq(lines.id, checkupSchedules.lineId))
      .where(lte(checkupSchedules.nextAt, new Date(now)))
      .limit(BATCH)
      .for('update', { of: checkupSchedules, skipLocked: true });
    for (const { schedule, timeZone } of due) {
      const nextMs = nextCheckupMs(schedule.frequency, schedule.setAt.getTime(), now, timeZone);
      await tx
        .update(checkupSchedules)
        .set({ nextAt: new Date(nextMs) })
        .where(eq(checkupSchedules.lineId, schedule.lineId));
    }
    const lineIds = due.map(({ schedule }) => schedule.lineId);
    return {
      count: due.length,
      announce: await push.stage(tx, lineIds, { kind: 'checkup', data: {} }),
    };
  });
  announce();
  return count;
}

export async function sendReminders(services: Services): Promise<void> {
  while ((await remindBatch(services)) === BATCH && !services.jobs.stopping.aborted);
}
