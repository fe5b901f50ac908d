import { MINUTE, SECOND, toInstant } from '@modem/core';
import axios from 'axios';
import { sql, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Settings } from './settings';

/** Posts a JSON body under an idempotency key, and says whether it was accepted. */
export type Webhook = (id: string, body: object) => Promise<boolean>;

/** Null where the operator has set none. */
export type Webhooks = Record<'sms' | 'reports', Webhook | null>;

export const POSTS_AT_ONCE = 10;
const ANSWER_WITHIN_MS = 15 * SECOND;
/** Longer than an attempt can last, so that a claimed message is nobody else's meanwhile. */
const FIRST_RETRY_MS = MINUTE;
const MAX_DOUBLINGS = 6;

export function createWebhooks(settings: Settings, log: Logger): Webhooks {
  function at(name: string, url: string | undefined, token: string | undefined): Webhook | null {
    if (!url) return null;
    return async (id, body) => {
      try {
        await axios.post(
          url,
          { id, ...body },
          {
            // An answer can be lost after the post was acted on. The key lets a repeat be dropped.
            headers: { 'idempotency-key': id, authorization: token && `Bearer ${token}` },
            signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
            maxRedirects: 0,
          },
        );
        return true;
      } catch (error) {
        // The whole error holds the body and the token.
        log.warn({ id, cause: (error as Error).message }, `the ${name} webhook failed`);
        return false;
      }
    };
  }
  return {
    sms: at('SMS', settings.SMS_WEBHOOK_URL, settings.SMS_WEBHOOK_TOKEN),
    reports: at('report', settings.REPORT_WEBHOOK_URL, settings.REPORT_WEBHOOK_TOKEN),
  };
}

/** The assignments by which an instance claims a row that has `attempts` and `due_at`. */
export const nextAttempt = (nowMs: number): SQL => sql`
  attempts = attempts + 1, due_at = ${toInstant(nowMs)}::timestamptz
    + ${FIRST_RETRY_MS} * power(2, least(attempts, ${MAX_DOUBLINGS})) * interval '1 millisecond'`;

export interface Outbox<Message> {
  /** Takes some of the messages that are due, with `nextAttempt`. */
  claim(): Promise<Message[]>;
  forget(id: string): Promise<unknown>;
}

/** Posts what is due, until a whole round fails. Any number of instances may run it at once. */
export async function emptyOutbox(
  webhook: Webhook,
  { claim, forget }: Outbox<{ id: string; body: object }>,
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted) {
    const accepted = await Promise.all(
      (await claim()).map(async ({ id, body }) => {
        const isAccepted = await webhook(id, body);
        if (isAccepted) await forget(id);
        return isAccepted;
      }),
    );
    if (!accepted.includes(true)) return;
  }
}
