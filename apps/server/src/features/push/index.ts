import { DAY, PUSH_PAGE_SIZE, pushRoutes, wordPush } from '@modem/core';
import { eq, lt, sql } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { batched } from '../../platform/batch';
import { arrayOf } from '../../platform/database/bulk';
import { pushMessages, pushRegistrations } from '../../platform/push/schema';

const KEEP_MS = 30 * DAY;

// A registration belongs to the caller's session, so knowing another phone's token gives nothing.
export const pushFeature: Feature = (api, { db, clock, jobs }) => {
  api.handle(
    pushRoutes.register,
    ({ caller: { sessionId }, params: { token }, query: { language } }) =>
      db
        .insert(pushRegistrations)
        .values({ sessionId, token, language })
        .onConflictDoUpdate({ target: pushRegistrations.sessionId, set: { token, language } }),
  );

  api.handle(pushRoutes.pending, async ({ caller }) => {
    const rows = await db
      .select({ message: pushMessages, language: pushRegistrations.language })
      .from(pushMessages)
      .innerJoin(pushRegistrations, eq(pushRegistrations.sessionId, pushMessages.sessionId))
      .where(eq(pushMessages.sessionId, caller.sessionId))
      .orderBy(pushMessages.id)
      .limit(PUSH_PAGE_SIZE);
    return rows.map(({ message, language }) => ({
      ...message,
      ...wordPush(message, language),
      id: String(message.id),
      at: message.at.toISOString(),
    }));
  });

  // A whole area's phones acknowledge an outage within seconds.
  const acknowledge = batched(async (calls: { sessionId: string; ids: string[] }[]) => {
    const pairs = calls.flatMap(({ sessionId, ids }) =>
      // Ours are numbers, and some other text would fail everybody's statement.
      ids.filter((id) => /^\d{1,18}$/.test(id)).map((id) => ({ sessionId, id })),
    );
    await db.delete(pushMessages).where(sql`
      (${pushMessages.id}, ${pushMessages.sessionId}) in (select * from unnest(
        ${arrayOf(pairs, 'bigint', ({ id }) => id)},
        ${arrayOf(pairs, 'uuid', ({ sessionId }) => sessionId)}))`);
    return [];
  });
  api.handle(pushRoutes.acknowledge, ({ caller: { sessionId }, body: { ids } }) =>
    acknowledge({ sessionId, ids }),
  );

  jobs.every('expire-pushes', DAY, () =>
    db.delete(pushMessages).where(lt(pushMessages.at, new Date(clock.now() - KEEP_MS))),
  );
};
