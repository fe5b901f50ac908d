import {
  OPEN_TICKET_STATES,
  type SmsChoice,
  type Ticket,
  type TicketEvidence,
  type TvModel,
} from '@modem/core';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, lineReference } from '../../platform/customers/schema';
import { outages } from '../line-state/schema';

export const TICKET_IS_OPEN = sql.raw(`state in ('${OPEN_TICKET_STATES.join("', '")}')`);

export const tickets = pgTable(
  'tickets',
  {
    id: text().primaryKey(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    lineId: lineReference(),
    service: text().$type<Ticket['service']>().notNull(),
    description: text().notNull(),
    slot: text().$type<Ticket['slot']>().notNull(),
    /** Null: the account's. */
    contactNumber: text(),
    /** Of the report that opened it. */
    requestId: uuid(),
    state: text().$type<Ticket['state']>().notNull(),
    events: json().$type<Ticket['events']>().notNull(),
    evidence: json().$type<TicketEvidence>().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.lineId, table.service).where(TICKET_IS_OPEN),
    index().on(table.lineId, table.number),
    index().on(table.state, table.number),
  ],
);

/** The messages still to be sent: a row goes once the webhook has accepted it. */
export const smsRequests = pgTable(
  'sms_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    outageId: text()
      .notNull()
      .references(() => outages.id, { onDelete: 'cascade' }),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    contactNumber: text().notNull(),
    language: text().$type<SmsChoice['language']>().notNull(),
    attempts: integer().notNull().default(0),
    /** The earliest time of the next attempt. An instance claims a row by moving it on. */
    dueAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.accountId, table.outageId), index().on(table.outageId)],
);

export const tvModels = pgTable('tv_models', {
  id: text().primaryKey(),
  model: json().$type<TvModel>().notNull(),
});
