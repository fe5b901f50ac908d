import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { accounts } from '../../platform/customers/schema';

/** What has been spent of each budget: of guesses, and of recovery codes. */
export const signInAttempts = pgTable('sign_in_attempts', {
  /** A keyed hash, since people type passwords into the username field. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp({ withTimezone: true }).notNull(),
});

/** A phone or an address from which the account's password has been given. */
export const knownCallers = pgTable(
  'known_callers',
  {
    /** A keyed hash of the username and the caller. It also names the caller's own guess budget. */
    key: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    seenAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** A username with no account gets a row too, so that no answer and no timing tells them apart. */
export const recoveryCodes = pgTable(
  'recovery_codes',
  {
    /** A keyed hash of the username. */
    key: text().primaryKey(),
    accountId: text().references(() => accounts.id, { onDelete: 'cascade' }),
    hash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);
