// Who may call, and about which lines: the tables that the guard reads and all others hang off.
import type { AccountKind, LanDriverKind, Technology } from '@modem/core';
import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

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

export const lines = pgTable(
  'lines',
  {
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    number: text().notNull().unique(),
    addressLabel: text().notNull(),
    technology: text().$type<Technology>().notNull(),
    hasTv: boolean().notNull(),
    hasVoip: boolean().notNull(),
    planDownKbps: integer(),
    planUpKbps: integer(),
    minDownKbps: integer(),
    minUpKbps: integer(),
    area: text(),
    timeZone: text().notNull(),
    /** The modem's id in GenieACS. Null: no ACS manages it. */
    acsId: text().unique(),
    lanUrl: text(),
    lanDriver: text().$type<LanDriverKind>(),
    lanUsername: text(),
    sealedLanPassword: text(),
    modemSerial: text(),
    /** When this modem came to this line and owner. What it reported earlier is not theirs. */
    modemSince: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.area)],
);
export type LineRecord = typeof lines.$inferSelect;

/** The column by which data hangs off a line, and goes when the line does or changes owner. */
export const lineReference = () =>
  text()
    .notNull()
    .references(() => lines.id, { onDelete: 'cascade' });
