import { toInstant, type SmsChoice } from '@modem/core';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { emptyOutbox, nextAttempt, POSTS_AT_ONCE } from '../../platform/webhooks';
import { outages } from '../line-state/schema';
import { smsRequests } from './schema';

type Request = { id: string; to: string; language: SmsChoice['language']; area: string };

const TEXT: Record<Request['language'], (area: string) => string> = {
  en: (area) => `The outage in ${area} is fixed. If your line is still down, restart the modem.`,
  it: (area) =>
    `Il guasto nella zona ${area} è risolto. Se la linea non funziona ancora, riavvia il modem.`,
};

async function claim({ db, clock }: Services): Promise<{ id: string; body: object }[]> {
  const { rows } = await db.execute<Request>(sql`
    with due as materialized (
      select request.id, outage.area
      from ${smsRequests} request join ${outages} outage on outage.id = request.outage_id
      where outage.resolved_at is not null and request.due_at <= ${toInstant(clock.now())}
      limit ${POSTS_AT_ONCE} for update of request skip locked
    )
    update ${smsRequests} request set ${nextAttempt(clock.now())}
    from due where due.id = request.id
    returning request.id, contact_number as "to", language, area`);
  return rows.map(({ id, ...sms }) => ({
    id,
    body: { ...sms, text: TEXT[sms.language](sms.area) },
  }));
}

/** Sends the messages of resolved outages. */
export async function sendDueSms(services: Services): Promise<void> {
  const { db, webhooks, jobs } = services;
  if (!webhooks.sms) return;
  const forget = (id: string) => db.delete(smsRequests).where(eq(smsRequests.id, id));
  await emptyOutbox(webhooks.sms, { claim: () => claim(services), forget }, jobs.stopping);
}
