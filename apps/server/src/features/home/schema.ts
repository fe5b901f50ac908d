import type { CheckupFrequency, NightOutcome, PlanPin, RadioBand, RoomReading } from '@modem/core';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { rooms } from '../devices/schema';
import { lineReference } from '../lines/schema';

export const planPins = pgTable(
  'plan_pins',
  {
    lineId: lineReference(),
    kind: text().$type<PlanPin['kind']>().notNull(),
    id: text().notNull(),
    /** A pin moves with its room, and goes when the room does. */
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.kind, table.id] }),
    index().on(table.roomId),
  ],
);

export const coverageSamples = pgTable(
  'coverage_samples',
  {
    roomId: uuid()
      .primaryKey()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    lineId: lineReference(),
    rssiDbm: integer().notNull(),
    source: text().$type<RoomReading['source']>().notNull(),
    band: text().$type<RadioBand>(),
    correctionDb: doublePrecision(),
    takenAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.lineId)],
);

export const managedWifi = pgTable(
  'managed_wifi',
  {
    lineId: lineReference().primaryKey(),
    /** Null: the customer has opted out. */
    nextAt: timestamp({ withTimezone: true }),
    /** The night's operation, until its outcome is stored. */
    operationId: text(),
    lastAt: timestamp({ withTimezone: true }),
    lastOutcome: text().$type<NightOutcome>(),
  },
  (table) => [index().on(table.nextAt), index().on(table.operationId)],
);

export const checkupSchedules = pgTable(
  'checkup_schedules',
  {
    lineId: lineReference().primaryKey(),
    frequency: text().$type<Exclude<CheckupFrequency, 'off'>>().notNull(),
    setAt: timestamp({ withTimezone: true }).notNull(),
    nextAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.nextAt)],
);
