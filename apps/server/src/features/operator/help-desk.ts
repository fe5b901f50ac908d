import { randomUUID } from 'node:crypto';
import { ApiError, helpDeskRoutes, toSnapshot } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { accounts } from '../../platform/customers/schema';
import { readLineHistory } from '../history/read-history';
import { readLineState } from '../line-state';
import { toLine } from '../lines/records';
import { listOperations } from '../operations/records';
import { submitOperation } from '../operations/service';
import { openTicket } from '../support/tickets';
import { found, lineNumbered } from './found';

/** What an agent needs with a customer on the telephone. No answer holds a password. */
export const serveHelpDesk: Feature = (api, services) => {
  const { db, clock } = services;

  api.handle(helpDeskRoutes.line, async ({ params }) => {
    const line = await lineNumbered(db, params.number);
    const [account] = await db.select().from(accounts).where(eq(accounts.id, line.accountId));
    const { reading, facts, capabilities } = await readLineState(db, line.id);
    return {
      line: { ...line, ...toLine(services, line) },
      account: found(account, `line ${params.number}`),
      snapshot: { ...toSnapshot(reading, facts, clock.now()), facts, capabilities },
    };
  });

  api.handle(helpDeskRoutes.history, async ({ params, query }) =>
    readLineHistory(services, (await lineNumbered(db, params.number)).id, query.range),
  );

  api.handle(helpDeskRoutes.activity, async ({ params, query }) =>
    listOperations(db, (await lineNumbered(db, params.number)).id, query),
  );

  api.handle(helpDeskRoutes.restart, async ({ params }) =>
    submitOperation(services, {
      id: randomUUID(),
      lineId: (await lineNumbered(db, params.number)).id,
      request: { kind: 'restart' },
      origin: 'operator',
    }),
  );

  api.handle(helpDeskRoutes.openTicket, async ({ params, body }) => {
    const line = await lineNumbered(db, params.number);
    if (body.service === 'tv' && !line.hasTv) {
      throw new ApiError('unsupported', 'this line has no TV service', { reason: 'no-tv' });
    }
    return openTicket(services, line, { ...body, fromPhone: null });
  });
};
