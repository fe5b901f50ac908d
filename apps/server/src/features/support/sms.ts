import { MINUTE, SECOND, toInstant, type SmsChoice } from '@modem/core';
import axios from 'axios';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { outages } from '../line-state/schema';
import { smsRequests } from './schema';

export interface SmsWebhook {
  url: string;
  token: string | undefined;
}

type Message = { id: string; to: string; language: SmsChoice['language']; area: string };

const AT_ONCE = 10;
const ANSWER_WITHIN_MS = 15 * SECOND;
/** Longer than an attempt can last, so that a claimed message is nobody else's meanwhile. */
const FIRST_RETRY_MS = MINUTE;
const MAX_DOUBLINGS = 6;

const TEXT: Record<Message['language'], (area: string) => string> = {
  en: (area) => `The outage in ${area} is fixed. If your line is still down, restart the modem.`,
  it: (area) =>
    `Il guasto nella zona ${area} è risolto. Se la linea non funziona ancora, riavvia il modem.`,
};

async function claim({ db, clock }: Services): Promise<Message[]> {
  const now = toInstant(clock.now());
  const { rows } = await db.execute<Message>(sql`
    with due as materialized (
      select request.id, outage.area
      from ${smsRequests} request join ${outages} outage on outage.id = request.outage_id
      where outage.resolved_at is not null and request.due_at <= ${now}
      limit ${AT_ONCE} for update of request skip locked
    )
    update ${smsRequests} request
    set attempts = attempts + 1, due_at = ${now}::timestamptz
      + ${FIRST_RETRY_MS} * power(2, least(attempts, ${MAX_DOUBLINGS})) * interval '1 millisecond'
    from due where due.id = request.id
    returning request.id, contact_number as "to", language, area`);
  return rows;
}

async function deliver(
  { db, log }: Services,
  { url, token }: SmsWebhook,
  message: Message,
): Promise<boolean> {
  const body = { ...message, text: TEXT[message.language](message.area) };
  try {
    await axios.post(url, body, {
      // An answer can be lost after the SMS went out. The key lets the gateway drop the repeat.
      headers: { 'idempotency-key': message.id, authorization: token && `Bearer ${token}` },
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
      maxRedirects: 0,
    });
  } catch (error) {
    // The whole error holds the number and the token.
    log.warn({ sms: message.id, cause: (error as Error).message }, 'the SMS webhook failed');
    return false;
  }
  await db.delete(smsRequests).where(eq(smsRequests.id, message.id));
  return true;
}

/** Sends the messages of resolved outages. Any number of instances may run it at once. */
export async function sendDueSms(services: Services, webhook: SmsWebhook): Promise<void> {
  while (!services.jobs.stopping.aborted) {
    const messages = await claim(services);
    const sent = await Promise.all(messages.map((message) => deliver(services, webhook, message)));
    if (!sent.includes(true)) return;
  }
}
