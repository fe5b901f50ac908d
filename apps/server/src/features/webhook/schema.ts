import { index, integer, json, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { lines } from '../../platform/customers/schema';

/** What is still to be posted to the report webhook: a row goes once it has been accepted. */
export const webhookEvents = pgTable(
  'webhook_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    lineId: text().references(() => lines.id, { onDelete: 'cascade' }),
    body: json().$type<object>().notNull(),
    attempts: integer().notNull().default(0),
    dueAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.lineId), index().on(table.dueAt)],
);
