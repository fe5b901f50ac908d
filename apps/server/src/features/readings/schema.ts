import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

/** When each managed line is next read from the ACS. An instance claims a turn by moving it on. */
export const collectorTurns = pgTable(
  'collector_turns',
  { lineId: lineReference().primaryKey(), dueAt: bigint({ mode: 'number' }).notNull() },
  (table) => [index().on(table.dueAt)],
);

/** When each line's modem was last woken, so that watchers on all instances share one read. */
export const lineWakes = pgTable('line_wakes', {
  lineId: lineReference().primaryKey(),
  at: timestamp({ withTimezone: true }).notNull(),
});

/** The modems that we have tagged on the ACS, kept so that one that leaves its line is untagged. */
export const taggedModems = pgTable('tagged_modems', { acsId: text().primaryKey() });
