import { SECOND, toInstant } from '@modem/core';
import { eq, sql } from 'drizzle-orm';
import type { Db, Feature, Services } from '../../platform';
import { emptyOutbox, nextAttempt, POSTS_AT_ONCE } from '../../platform/webhooks';
import { webhookEvents } from './schema';

const SWEEP_MS = 30 * SECOND;

async function claim({ db, clock }: Services): Promise<{ id: string; body: object }[]> {
  const { rows } = await db.execute<{ id: string; body: object }>(sql`
    with due as materialized (
      select id from ${webhookEvents} where due_at <= ${toInstant(clock.now())}
      order by due_at limit ${POSTS_AT_ONCE} for update skip locked
    )
    update ${webhookEvents} event set ${nextAttempt(clock.now())}
    from due where due.id = event.id returning event.id, body`);
  return rows;
}

async function postDueEvents(services: Services): Promise<void> {
  const { db, webhooks, jobs } = services;
  if (!webhooks.reports) return;
  const forget = (id: string) => db.delete(webhookEvents).where(eq(webhookEvents.id, id));
  await emptyOutbox(webhooks.reports, { claim: () => claim(services), forget }, jobs.stopping);
}

/**
 * Stores an event for the operator's report webhook, with the transaction's other changes. Call the
 * result once it commits. An event about a line gives its id, so as to be deleted with it.
 */
export async function stageEvent(
  services: Services,
  tx: Db,
  event: { kind: string } & Record<string, unknown>,
  lineId: string | null = null,
): Promise<() => void> {
  const { webhooks, clock, jobs } = services;
  if (!webhooks.reports) return () => {};
  const body = { at: toInstant(clock.now()), ...event };
  await tx.insert(webhookEvents).values({ lineId, body, dueAt: new Date(clock.now()) });
  return () => jobs.spawn('post-events', () => postDueEvents(services));
}

export const webhookFeature: Feature = (_, services) => {
  const { webhooks, jobs } = services;
  if (webhooks.reports) jobs.every('post-events', SWEEP_MS, () => postDueEvents(services));
};
