import type { AlertKind, AlertSettings, Decline, FindingCode, Spell } from '@modem/core';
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
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

/** Milliseconds since 1970. */
const epochMs = () => bigint({ mode: 'number' });

/** With the history's interruptions, these make a line's timeline. */
export const lineSpells = pgTable(
  'line_spells',
  {
    lineId: lineReference(),
    start: epochMs().notNull(),
    code: text().$type<FindingCode>().notNull(),
    end: epochMs(),
    confirmed: boolean().notNull(),
    details: json()
      .$type<Pick<Spell, 'subjectId' | 'subjectName' | 'evidence' | 'atLeast'>>()
      .notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.start, table.code] }),
    index().on(table.lineId, table.end),
  ],
);

/** One row: the latest stretch in which reports kept coming in. */
export const hearing = pgTable('hearing', {
  id: integer().primaryKey(),
  since: epochMs().notNull(),
  until: epochMs().notNull(),
});

export const suspectedOutages = pgTable(
  'suspected_outages',
  {
    id: text().primaryKey(),
    area: text().notNull(),
    start: epochMs().notNull(),
    end: epochMs(),
    silent: integer().notNull(),
    modems: integer().notNull(),
  },
  (table) => [
    index().on(table.area, table.start),
    uniqueIndex()
      .on(table.area)
      .where(sql`"end" is null`),
  ],
);

/** The modems whose report is overdue, and those that are back but have yet to be told so. */
export const quietLines = pgTable('quiet_lines', {
  lineId: lineReference().primaryKey(),
  lastReportAt: epochMs().notNull(),
  checkedAt: epochMs().notNull(),
  backAt: epochMs(),
  /** Its customer's alert has been raised. */
  down: boolean().notNull().default(false),
  outageId: text(),
});

/** An episode's alert is raised once, and waits here through the quiet hours. */
export const lineAlerts = pgTable(
  'line_alerts',
  {
    lineId: lineReference(),
    kind: text().$type<AlertKind>().notNull(),
    /** When its episode began. */
    since: epochMs().notNull(),
    data: json().$type<Record<string, string>>().notNull(),
    /** Null once it has been sent or dropped. */
    dueAt: epochMs(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.kind, table.since] }),
    index().on(table.dueAt),
  ],
);

export const alertSettings = pgTable('alert_settings', {
  lineId: lineReference().primaryKey(),
  settings: json().$type<AlertSettings>().notNull(),
});

export const worseningLines = pgTable('worsening_lines', {
  lineId: lineReference().primaryKey(),
  since: epochMs().notNull(),
  seenAt: epochMs().notNull(),
  declines: json().$type<Decline[]>().notNull(),
});
