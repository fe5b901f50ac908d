import {
  DEFAULT_ALERT_SETTINGS,
  isQuietTime,
  periodAround,
  toInstant,
  type AlertSettings,
} from '@modem/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { alertSettings, lineAlerts } from './schema';

type Alert = Omit<typeof lineAlerts.$inferSelect, 'dueAt'>;

const BATCH_ALERTS = 100;

const isAlert = ({ lineId, kind, since }: Omit<Alert, 'data'>) =>
  and(eq(lineAlerts.lineId, lineId), eq(lineAlerts.kind, kind), eq(lineAlerts.since, since));

/** An alert that was raised before, for the same episode, is not raised again. */
export async function raiseAlerts(db: Db, alerts: Alert[]): Promise<void> {
  if (!alerts.length) return;
  await db
    .insert(lineAlerts)
    .values(alerts.map((alert) => ({ ...alert, dueAt: 0 })))
    .onConflictDoNothing();
}

/** For an alert that is no longer true, in case it is still waiting. */
export const dropAlert = (db: Db, alert: Omit<Alert, 'data'>): Promise<unknown> =>
  db.update(lineAlerts).set({ dueAt: null }).where(isAlert(alert));

export async function readAlertSettings(db: Db, lineId: string): Promise<AlertSettings> {
  const [row] = await db.select().from(alertSettings).where(eq(alertSettings.lineId, lineId));
  return row?.settings ?? DEFAULT_ALERT_SETTINGS;
}

export const saveAlertSettings = (
  db: Db,
  lineId: string,
  settings: AlertSettings,
): Promise<unknown> =>
  db
    .insert(alertSettings)
    .values({ lineId, settings })
    .onConflictDoUpdate({ target: alertSettings.lineId, set: { settings } });

/** Gives what tells each phone, to be called once the transaction has committed. */
async function stageDueAlerts({ push, clock }: Services, tx: Db): Promise<(() => void)[] | null> {
  const nowMs = clock.now();
  const due = await tx
    .select({
      alert: lineAlerts,
      timeZone: lines.timeZone,
      address: lines.addressLabel,
      chosen: alertSettings.settings,
    })
    .from(lineAlerts)
    .innerJoin(lines, eq(lines.id, lineAlerts.lineId))
    .leftJoin(alertSettings, eq(alertSettings.lineId, lineAlerts.lineId))
    .where(lte(lineAlerts.dueAt, nowMs))
    .orderBy(lineAlerts.dueAt, lineAlerts.since)
    .limit(BATCH_ALERTS)
    .for('update', { of: lineAlerts, skipLocked: true });
  const staged = [];
  for (const { alert, timeZone, address, chosen } of due) {
    const settings = chosen ?? DEFAULT_ALERT_SETTINGS;
    const waits = settings[alert.kind] && isQuietTime(settings, nowMs, timeZone);
    const dueAt = waits ? periodAround('hour', nowMs, timeZone).end : null;
    await tx.update(lineAlerts).set({ dueAt }).where(isAlert(alert));
    if (waits || !settings[alert.kind]) continue;
    const data = { ...alert.data, address, alert: alert.kind, since: toInstant(alert.since) };
    staged.push(await push.stage(tx, alert.lineId, { kind: 'line', data }));
  }
  return due.length ? staged : null;
}

/** Any number of these can run at once: each alert is taken by one. */
export async function sendDueAlerts(services: Services): Promise<void> {
  while (!services.jobs.stopping.aborted) {
    const staged = await services.db.transaction((tx) => stageDueAlerts(services, tx));
    if (!staged) return;
    for (const tell of staged) tell();
  }
}
