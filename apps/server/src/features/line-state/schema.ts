import type { Capability, LineFacts, LineTrack, Reading } from '@modem/core';
import { sql } from 'drizzle-orm';
import { integer, json, pgTable, text, timestamp, uniqueIndex } from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

/**
 * All that the snapshot route needs, in one row. The columns are `json` because `jsonb` refuses the
 * NUL characters that devices put in their names.
 */
export const lineStates = pgTable('line_states', {
  lineId: lineReference().primaryKey(),
  /** Changes with every write. */
  version: integer().notNull().default(0),
  reading: json().$type<Reading>().notNull(),
  facts: json().$type<LineFacts>().notNull(),
  capabilities: json().$type<Capability[]>().notNull(),
  track: json().$type<LineTrack>().notNull(),
});

export const outages = pgTable(
  'outages',
  {
    id: text().primaryKey(),
    area: text().notNull(),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    expectedFix: timestamp({ withTimezone: true }),
    resolvedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    uniqueIndex()
      .on(table.area)
      .where(sql`resolved_at is null`),
  ],
);
export type OutageRecord = typeof outages.$inferSelect;
