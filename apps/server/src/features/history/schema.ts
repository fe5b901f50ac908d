import type { Interruption, LineSpan, MetricTotals } from '@modem/core';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

/** Milliseconds since 1970. */
const epochMs = () => bigint({ mode: 'number' });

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

const bytes = () => bigint({ mode: 'number' });

/** The days that have ended. The running one is in the line's track. */
export const lineDataDays = pgTable(
  'line_data_days',
  {
    lineId: lineReference(),
    start: epochMs().notNull(),
    downBytes: bytes().notNull(),
    upBytes: bytes().notNull(),
    countedMs: integer().notNull(),
    short: boolean().notNull(),
    shared: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.start] }), index().on(table.start)],
);

export const dataPlans = pgTable('data_plans', {
  lineId: lineReference().primaryKey(),
  allowanceBytes: bytes(),
  startDay: integer().notNull(),
  /** The last alert: the start of its billing month, and the share that it told of. */
  toldFor: epochMs(),
  toldPercent: integer().notNull().default(0),
});
