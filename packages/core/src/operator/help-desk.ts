import { z } from 'zod';
import { lineSchema } from '../account';
import { route } from '../api';
import { historyRoutes } from '../history';
import { lineSnapshotSchema } from '../line';
import { operationRoutes, operationSchema } from '../operations';
import { reportFormSchema, ticketReceiptSchema } from '../support';
import { newAccountSchema } from './schemas';

const text = z.string().nullable();

/** For an agent on a call, who knows the line by its number. */
export const helpDeskRoutes = {
  line: route({
    method: 'GET',
    path: '/operator/lines/:number',
    summary: 'A line, its owner, and its latest reading with the verdict',
    access: 'operator',
    response: z.object({
      line: lineSchema.extend({ area: text, acsId: text, modemSerial: text }),
      account: newAccountSchema.pick({ kind: true }).extend({
        username: z.string(),
        displayName: z.string(),
        contactNumber: text,
      }),
      snapshot: lineSnapshotSchema,
    }),
  }),
  history: route({
    ...historyRoutes.history,
    path: '/operator/lines/:number/history',
    access: 'operator',
  }),
  activity: route({
    ...operationRoutes.list,
    path: '/operator/lines/:number/operations',
    access: 'operator',
  }),
  restart: route({
    method: 'POST',
    path: '/operator/lines/:number/restart',
    summary: "Restart the line's modem. Its outcome appears among the line's operations",
    access: 'operator',
    response: operationSchema,
  }),
  openTicket: route({
    method: 'POST',
    path: '/operator/lines/:number/tickets',
    summary: 'Report a fault for a caller. If the service has an open ticket, that one is returned',
    access: 'operator',
    body: reportFormSchema,
    response: ticketReceiptSchema,
  }),
};
