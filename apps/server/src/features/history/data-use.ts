import {
  allowanceReached,
  ApiError,
  billingMonth,
  dataMonth,
  dataPlanSchema,
  NO_DATA_PLAN,
  type DataDay,
  type DataPlan,
  type DataUse,
} from '@modem/core';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { isAnyOf } from '../../platform/database/bulk';
import { lineStates } from '../line-state/schema';
import { dataPlans, lineDataDays } from './schema';

const BATCH = 200;

type Counted = { days: DataDay[]; readMs: number };
const UNCOUNTED: Counted = { days: [], readMs: 0 };

async function readCounted(db: Db, lineIds: string[]): Promise<Map<string, Counted>> {
  const states = await db
    .select({ lineId: lineStates.lineId, track: lineStates.track })
    .from(lineStates)
    .where(isAnyOf(lineStates.lineId, lineIds));
  const counted = new Map<string, Counted>();
  for (const {
    lineId,
    track: { data },
  } of states) {
    if (data) counted.set(lineId, { days: [data.day], readMs: data.at });
  }
  for (const day of await db
    .select()
    .from(lineDataDays)
    .where(isAnyOf(lineDataDays.lineId, lineIds))) {
    const days = counted.get(day.lineId)?.days;
    // The running day may have ended between the two reads.
    if (days && day.start < days[0]!.start) days.push(day);
  }
  return counted;
}

const isOffered = ({ settings }: Services): boolean =>
  !settings.FEATURES_OFF.includes('data-allowance');

export async function readDataUse(
  services: Services,
  { id, timeZone }: LineRecord,
): Promise<DataUse> {
  const { db, clock } = services;
  const [stored] = await db.select().from(dataPlans).where(eq(dataPlans.lineId, id));
  const plan = stored && isOffered(services) ? dataPlanSchema.parse(stored) : NO_DATA_PLAN;
  const { days, readMs } = (await readCounted(db, [id])).get(id) ?? UNCOUNTED;
  const month = billingMonth(plan.startDay, clock.now(), timeZone);
  const previous = billingMonth(plan.startDay, month.start - 1, timeZone);
  return {
    plan,
    month: dataMonth(days, month, readMs),
    previous: dataMonth(days, previous, readMs),
  };
}

/** A different plan alerts afresh. */
export async function setDataPlan(
  services: Services,
  lineId: string,
  plan: DataPlan,
): Promise<void> {
  if (!isOffered(services)) throw new ApiError('unsupported', 'the operator has switched this off');
  await services.db
    .insert(dataPlans)
    .values({ lineId, ...plan })
    .onConflictDoUpdate({
      target: dataPlans.lineId,
      set: { ...plan, toldPercent: 0 },
      setWhere: sql`(${dataPlans.allowanceBytes}, ${dataPlans.startDay})
        is distinct from (excluded.allowance_bytes, excluded.start_day)`,
    });
}

/** Gives the last line of a full batch. A push is stored with the note of it, so it goes once. */
async function alertBatch(
  { db, clock, push }: Services,
  after: string,
): Promise<string | undefined> {
  const announcements: (() => void)[] = [];
  const last = await db.transaction(async (tx) => {
    const rows = await tx
      .select({ plan: dataPlans, timeZone: lines.timeZone })
      .from(dataPlans)
      .innerJoin(lines, eq(lines.id, dataPlans.lineId))
      .where(and(gt(dataPlans.lineId, after), isNotNull(dataPlans.allowanceBytes)))
      .orderBy(dataPlans.lineId)
      .limit(BATCH)
      .for('update', { of: dataPlans, skipLocked: true });
    if (rows.length === 0) return undefined;
    const counted = await readCounted(
      tx,
      rows.map(({ plan }) => plan.lineId),
    );
    for (const { plan, timeZone } of rows) {
      const { days, readMs } = counted.get(plan.lineId) ?? UNCOUNTED;
      const month = billingMonth(plan.startDay, clock.now(), timeZone);
      const percent = allowanceReached(dataMonth(days, month, readMs), plan);
      if (percent <= (plan.toldFor === month.start ? plan.toldPercent : 0)) continue;
      await tx
        .update(dataPlans)
        .set({ toldFor: month.start, toldPercent: percent })
        .where(eq(dataPlans.lineId, plan.lineId));
      announcements.push(
        await push.stage(tx, plan.lineId, { kind: 'allowance', data: { percent: `${percent}` } }),
      );
    }
    return rows[BATCH - 1]?.plan.lineId;
  });
  for (const announce of announcements) announce();
  return last;
}

export async function sendAllowanceAlerts(services: Services): Promise<void> {
  let after = isOffered(services) ? '' : undefined;
  while (after !== undefined && !services.jobs.stopping.aborted)
    after = await alertBatch(services, after);
}
