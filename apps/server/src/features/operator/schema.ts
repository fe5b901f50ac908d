import { bigserial, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One call of the operator's API, by a program or by a command. */
export const operatorActions = pgTable(
  'operator_actions',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    at: timestamp({ withTimezone: true }).notNull(),
    method: text().notNull(),
    /** The path and query, which name customers. */
    sealedUrl: text().notNull(),
    address: text().notNull(),
    agent: text(),
    /** Null: the call has not been answered. */
    status: integer(),
  },
  (table) => [index().on(table.at)],
);
