import { bigserial, customType, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Holds one sealed value, by which start-up knows whether its key is this database's. */
export const keyChecks = pgTable('key_checks', {
  id: text().primaryKey(),
  sealed: text().notNull(),
});

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where socket.io's Postgres adapter puts messages too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
