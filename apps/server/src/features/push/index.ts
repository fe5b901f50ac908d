import { DAY, pushRoutes } from '@modem/core';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { pushMessages, pushRegistrations } from '../../platform/push/schema';

const PAGE_SIZE = 200;
const KEEP_MS = 30 * DAY;

// A registration belongs to the caller's session, so knowing another phone's token gives nothing.
export const pushFeature: Feature = (api, { db, clock, jobs }) => {
  api.handle(pushRoutes.register, ({ caller: { sessionId }, params: { token } }) =>
    db
      .insert(pushRegistrations)
      .values({ sessionId, token })
      .onConflictDoUpdate({ target: pushRegistrations.sessionId, set: { token } }),
  );

  api.handle(pushRoutes.unregister, ({ caller }) =>
    db.delete(pushRegistrations).where(eq(pushRegistrations.sessionId, caller.sessionId)),
  );

  api.handle(pushRoutes.pending, async ({ caller }) => {
    const rows = await db
      .select()
      .from(pushMessages)
      .where(eq(pushMessages.sessionId, caller.sessionId))
      .orderBy(pushMessages.id)
      .limit(PAGE_SIZE);
    return rows.map((row) => ({ ...row, id: String(row.id), at: row.at.toISOString() }));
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
