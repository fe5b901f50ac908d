import { DAY, PUSH_PAGE_SIZE, pushRoutes, wordPush } from '@modem/core';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Feature } from '../../platform';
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

  api.handle(pushRoutes.unregister, ({ caller }) =>
    db.delete(pushRegistrations).where(eq(pushRegistrations.sessionId, caller.sessionId)),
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

  api.handle(pushRoutes.acknowledge, ({ caller, body }) =>
    db
      .delete(pushMessages)
      .where(
        and(
          eq(pushMessages.sessionId, caller.sessionId),
          inArray(sql`${pushMessages.id}::text`, body.ids),
        ),
      ),
  );

  jobs.every('expire-pushes', DAY, () =>
    db.delete(pushMessages).where(lt(pushMessages.at, new Date(clock.now() - KEEP_MS))),
  );
};
