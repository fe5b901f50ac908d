import { ACTION_PAGE_SIZE, AGENT_HEADER, DAY, operatorRoutes } from '@modem/core';
import { desc, eq, lt } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Feature, Services } from '../../platform';
import { deleteInBatches } from '../../platform/database/bulk';
import { operatorActions } from './schema';

const KEEP_MS = 400 * DAY;
const AGENT_LENGTH = 128;

/** Notes each call of the operator's API before it is carried out, and then how it was answered. */
export function recordActions(app: FastifyInstance, services: Services): void {
  const { db, clock, secrets, jobs, log } = services;

  async function note(request: FastifyRequest, response: FastifyReply['raw']): Promise<void> {
    const { method, url, ip: address, headers, routeOptions } = request;
    const agent = headers[AGENT_HEADER]?.toString().slice(0, AGENT_LENGTH) ?? null;
    const [action] = await db
      .insert(operatorActions)
      .values({ at: new Date(clock.now()), method, sealedUrl: secrets.seal(url), address, agent })
      .returning();
    const { id } = action!;
    log.info({ action: id, method, route: routeOptions.url, agent }, 'operator action');
    response.once('finish', () =>
      jobs.spawn('note-action', async () =>
        db
          .update(operatorActions)
          .set({ status: response.statusCode })
          .where(eq(operatorActions.id, id)),
      ),
    );
  }

  app.addHook('onRoute', (options) => {
    const route = options.config?.route;
    // Metrics name no customer, and must be readable while the database is away.
    if (route?.access !== 'operator' || route === operatorRoutes.metrics) return;
    options.preHandler = (request, reply) => note(request, reply.raw);
  });
}

export const serveActions: Feature = (api, { db, clock, secrets, jobs }) => {
  api.handle(operatorRoutes.actions, async ({ query: { before } }) => {
    const rows = await db
      .select()
      .from(operatorActions)
      .where(before ? lt(operatorActions.id, before) : undefined)
      .orderBy(desc(operatorActions.id))
      .limit(ACTION_PAGE_SIZE);
    return rows.map((row) => ({
      ...row,
      at: row.at.toISOString(),
      url: secrets.open(row.sealedUrl),
    }));
  });

  jobs.every('prune-operator-actions', DAY, () =>
    deleteInBatches(db, operatorActions, lt(operatorActions.at, new Date(clock.now() - KEEP_MS))),
  );
};
