import type {
  Capability,
  Interruption,
  LineFacts,
  LineSpan,
  LineTrack,
  MetricTotals,
  Reading,
} from '@modem/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { lineReference } from '../lines/schema';

/** Milliseconds since 1970. */
const epochMs = () => bigint({ mode: 'number' });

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

/** Samples, and the hours and days that have ended. The running ones are in the line's track. */
export const lineStats = pgTable(
  'line_stats',
  {
    lineId: lineReference(),
    span: text().$type<LineSpan>().notNull(),
    start: epochMs().notNull(),
    totals: json().$type<MetricTotals>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.span, table.start] }),
    index().on(table.span, table.start),
  ],
);

export const lineInterruptions = pgTable(
  'line_interruptions',
  {
    lineId: lineReference(),
    start: epochMs().notNull(),
    cause: text().$type<Interruption['cause']>().notNull(),
    end: epochMs(),
    atLeast: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.start, table.cause] }),
    index().on(table.end),
  ],
);

/** When each managed line is next read from the ACS. An instance claims a turn by moving it on. */
export const collectorTurns = pgTable(
  'collector_turns',
  { lineId: lineReference().primaryKey(), dueAt: epochMs().notNull() },
  (table) => [index().on(table.dueAt)],
);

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
