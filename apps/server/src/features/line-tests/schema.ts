import type { SpeedPhase, TestFailure, TestResult, TestSetup } from '@modem/core';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

export const testResults = pgTable(
  'test_results',
  {
    lineId: lineReference(),
    id: uuid().notNull(),
    kind: text().$type<TestResult['kind']>().notNull(),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    ranOn: text().$type<TestResult['ranOn']>().notNull(),
    status: text().$type<TestResult['status']>().notNull(),
    data: jsonb().$type<TestResult['data']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.id] }),
    index().on(table.lineId, table.startedAt),
  ],
);

/** Each line's latest test on the modem, which can run only one at a time. */
export const modemTests = pgTable('modem_tests', {
  lineId: lineReference().primaryKey(),
  id: uuid().notNull(),
  /** Null once the test has ended. */
  phase: text().$type<SpeedPhase>(),
  failure: text().$type<TestFailure>(),
  /** A test that has not moved on by then died with its server. */
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const testSetups = pgTable('test_setups', {
  /** Empty for the lines whose area has none. */
  area: text().primaryKey(),
  setup: jsonb().$type<TestSetup>().notNull(),
});

/** A row for each line whose modem tests its speed by itself. `dueAt` is in ms. */
export const testSchedules = pgTable(
  'test_schedules',
  { lineId: lineReference().primaryKey(), dueAt: bigint({ mode: 'number' }).notNull() },
  (table) => [index().on(table.dueAt)],
);

/** When each modem is next asked for pings or, if it was `asked` for so many, when they are read. */
export const pingTurns = pgTable(
  'ping_turns',
  {
    lineId: lineReference().primaryKey(),
    dueAt: bigint({ mode: 'number' }).notNull(),
    asked: integer(),
  },
  (table) => [index().on(table.dueAt)],
);
