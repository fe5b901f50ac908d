import { toInstant, wordPush, type Clock, type Language, type PushContent } from '@modem/core';
import { sql } from 'drizzle-orm';
import { lines, sessions } from '../customers/schema';
import { isAnyOf } from '../database/bulk';
import type { Db } from '../database/database';
import type { Realtime } from '../realtime';
import { deliverPushes } from './channel';
import { pushMessages, pushRegistrations } from './schema';

type Stored = Record<'id' | 'sessionId' | 'lineId' | 'token', string> & { language: Language };

export interface Push {
  /** Tells every registered phone of the lines' owners, and keeps the message until it has. */
  send(lineIds: string | string[], content: PushContent): Promise<void>;
  /** As `send`, stored with the transaction's other changes. Call the result once it commits. */
  stage(tx: Db, lineIds: string | string[], content: PushContent): Promise<() => void>;
}

export function createPush(db: Db, realtime: Realtime, clock: Clock): Push {
  const stage: Push['stage'] = async (tx, lineIds, { kind, data }) => {
    const at = toInstant(clock.now());
    const { rows } = await tx.execute<Stored>(sql`
      with stored as (
        insert into ${pushMessages} (session_id, line_id, at, kind, data)
        select ${sessions.id}, ${lines.id}, ${at}, ${kind}, ${JSON.stringify(data)}
        from ${lines}
        join ${sessions} on ${sessions.accountId} = ${lines.accountId}
        join ${pushRegistrations} on ${pushRegistrations.sessionId} = ${sessions.id}
        where ${isAnyOf(lines.id, [lineIds].flat())}
        returning id, session_id, line_id
      )
      select id::text, session_id as "sessionId", line_id as "lineId", token, language
      from stored join ${pushRegistrations} using (session_id)`);
    const deliveries = rows.map(({ id, sessionId, lineId, token, language }) => ({
      sessionId,
      token,
      message: { id, at, lineId, kind, data, ...wordPush({ kind, data }, language) },
    }));
    return () => deliverPushes(realtime, deliveries);
  };

  return { stage, send: async (lineIds, content) => (await stage(db, lineIds, content))() };
}
