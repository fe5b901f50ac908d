import type { Language, PushContent } from '@modem/core';
import { bigserial, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { lineReference, sessions } from '../customers/schema';

/** One a session, so signing out unregisters the phone. */
export const pushRegistrations = pgTable('push_registrations', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull(),
  language: text().$type<Language>().notNull().default('en'),
});

/** A row for each phone that has yet to acknowledge a message. */
export const pushMessages = pgTable(
  'push_messages',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => pushRegistrations.sessionId, { onDelete: 'cascade' }),
    lineId: lineReference(),
    at: timestamp({ withTimezone: true }).notNull(),
    kind: text().$type<PushContent['kind']>().notNull(),
    data: jsonb().$type<PushContent['data']>().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.lineId)],
);
