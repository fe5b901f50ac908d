import type { AccountKind } from '@modem/core';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: text().primaryKey(),
  /** In lower case. */
  username: text().notNull().unique(),
  kind: text().$type<AccountKind>().notNull(),
  displayName: text().notNull(),
  contactNumber: text(),
  /** Null: nobody can sign in until the operator sets a password. */
  passwordHash: text(),
});
export type AccountRecord = typeof accounts.$inferSelect;

/** One signed-in phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Of the oldest refresh token that is still valid. */
    generation: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

export const signInAttempts = pgTable('sign_in_attempts', {
  /** A keyed hash, since people type passwords into the username field. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp({ withTimezone: true }).notNull(),
});
