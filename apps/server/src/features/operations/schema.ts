import type { Operation, OperationRequest, OperationState, Source } from '@modem/core';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

export const operations = pgTable(
  'operations',
  {
    lineId: lineReference(),
    id: text().notNull(),
    route: text().$type<Source>().notNull(),
    state: text().$type<OperationState>().notNull(),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    /** Not jsonb, which refuses some characters that a device's name can hold. */
    operation: json().$type<Operation>().notNull(),
    /** The runner's state, while the server is carrying the operation out. */
    sealedJob: text(),
    /** When the server's next step is due, or when a phone's lease runs out. */
    dueAt: timestamp({ withTimezone: true }).notNull(),
    /** Held for one step. Only its holder can store progress. */
    claim: uuid(),
    /** While its outcome is in doubt: when to look for evidence again, and the secrets to judge by. */
    checkAt: timestamp({ withTimezone: true }),
    sealedRecord: text(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.id] }),
    index().on(table.lineId, table.startedAt),
    index()
      .on(table.dueAt)
      .where(sql`${table.state} = 'running'`),
    index()
      .on(table.checkAt)
      .where(sql`${table.checkAt} is not null`),
  ],
);
export type OperationRow = typeof operations.$inferSelect;

export const operationTimers = pgTable(
  'operation_timers',
  {
    lineId: lineReference(),
    target: text().notNull(),
    /** What to ask of the modem when the time is up. */
    request: json().$type<OperationRequest>().notNull(),
    setAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    /** `endsAt` at first, then the time of the next try. */
    dueAt: timestamp({ withTimezone: true }).notNull(),
    tries: integer().notNull().default(0),
    /** The latest try. */
    operationId: text(),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.target] }), index().on(table.dueAt)],
);
export type TimerRow = typeof operationTimers.$inferSelect;
