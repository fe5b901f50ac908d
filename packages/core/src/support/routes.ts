import { z } from 'zod';
import { phoneNumberSchema } from '../account';
import { route, topic } from '../api';
import { areaOutageSchema } from '../line';
import { assistantAnswerSchema, QUESTION_LENGTH } from './assistant';
import { outageOverviewSchema, outageStatusSchema, smsChoiceSchema } from './outages';
import {
  technicianTicketSchema,
  ticketReceiptSchema,
  ticketRequestSchema,
  ticketSchema,
  ticketStateSchema,
  ticketTextSchema,
} from './tickets';
import { tvModelDraftSchema, tvModelSchema } from './tv';

/** Carries each of a line's tickets whenever it changes. */
export const ticketTopic = topic('ticket', ticketSchema);

export const TICKET_PAGE_SIZE = 100;

export const supportRoutes = {
  tickets: route({
    method: 'GET',
    path: '/lines/:id/tickets',
    summary: `The line's latest ${TICKET_PAGE_SIZE} fault reports, newest first`,
    response: z.array(ticketSchema),
  }),
  openTicket: route({
    method: 'POST',
    path: '/lines/:id/tickets',
    summary: 'Report a fault. If the service has an open ticket, that one is returned',
    body: ticketRequestSchema,
    response: ticketReceiptSchema,
    limits: { perMinute: 20, bodyBytes: 32 * 1024 },
  }),
  outage: route({
    method: 'GET',
    path: '/lines/:id/outage',
    summary: "The active outage in the line's area",
    access: 'residential',
    response: outageStatusSchema,
  }),
  chooseOutageSms: route({
    method: 'PUT',
    path: '/lines/:id/outage/sms',
    summary: "Ask for an SMS to the account's contact number when the outage ends, or withdraw",
    access: 'residential',
    body: smsChoiceSchema,
    response: outageStatusSchema,
    limits: { perMinute: 30 },
  }),
  lineTvModels: route({
    method: 'GET',
    path: '/lines/:id/tv-models',
    summary: 'The TV boxes to look for on a line that has TV',
    access: 'residential',
    response: z.array(tvModelSchema),
  }),
  ask: route({
    method: 'POST',
    path: '/lines/:id/assistant',
    summary: 'Ask the assistant, in English or Italian. The question is not stored',
    access: 'residential',
    body: z.object({ question: z.string().trim().min(1).max(QUESTION_LENGTH) }),
    response: assistantAnswerSchema,
    limits: { perMinute: 30 },
  }),

  allTickets: route({
    method: 'GET',
    path: '/operator/tickets',
    summary: `List ${TICKET_PAGE_SIZE} tickets with their evidence, oldest first`,
    access: 'operator',
    query: z.object({
      state: ticketStateSchema.optional(),
      lineId: z.string().max(64).optional(),
      lineNumber: phoneNumberSchema.optional(),
      number: z.coerce.number<number>().int().min(0).optional(),
      /** The `number` of the previous page's last ticket. */
      after: z.coerce.number<number>().int().min(0).default(0),
    }),
    response: z.array(technicianTicketSchema),
  }),
  moveTicket: route({
    method: 'PUT',
    path: '/operator/tickets/:ticketId/state',
    summary: 'Move a ticket to its next state and tell the customer. A repeat changes nothing',
    access: 'operator',
    body: z.object({
      state: ticketStateSchema,
      /** Shown to the customer on the timeline. */
      text: ticketTextSchema.nullable().default(null),
    }),
    response: ticketSchema,
  }),
  allOutages: route({
    method: 'GET',
    path: '/operator/outages',
    summary: 'List the active outages, and the resolved ones that still have an SMS pending',
    access: 'operator',
    response: z.array(outageOverviewSchema),
  }),
  declareOutage: route({
    method: 'PUT',
    path: '/operator/outages/:area',
    summary: 'Declare an outage and alert the area. A repeat only changes the expected fix',
    access: 'operator',
    body: z.object({ expectedFix: z.iso.datetime({ offset: true }).nullable().default(null) }),
    response: areaOutageSchema.extend({ lines: z.int() }),
  }),
  resolveOutage: route({
    method: 'DELETE',
    path: '/operator/outages/:area',
    summary: "Resolve an area's outage, alert the area and send each SMS that was asked for",
    access: 'operator',
  }),
  tvModels: route({
    method: 'GET',
    path: '/operator/tv-models',
    summary: 'List the TV box models that the app recognises',
    access: 'operator',
    response: z.array(tvModelSchema),
  }),
  saveTvModel: route({
    method: 'PUT',
    path: '/operator/tv-models/:modelId',
    summary: 'Add or replace a TV box model',
    access: 'operator',
    body: tvModelDraftSchema,
    response: tvModelSchema,
  }),
  withdrawTvModel: route({
    method: 'DELETE',
    path: '/operator/tv-models/:modelId',
    summary: 'Stop recognising a TV box model',
    access: 'operator',
  }),
};
