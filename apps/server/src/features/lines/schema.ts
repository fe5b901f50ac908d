import type { LanDriverKind, Technology } from '@modem/core';
import { boolean, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/schema';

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

/** When each line's modem was last woken, so that watchers on all instances share one read. */
export const lineWakes = pgTable('line_wakes', {
  lineId: lineReference().primaryKey(),
  at: timestamp({ withTimezone: true }).notNull(),
});
