import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const signInAttempts = pgTable('sign_in_attempts', {
  /** A keyed hash, since people type passwords into the username field. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp({ withTimezone: true }).notNull(),
});
