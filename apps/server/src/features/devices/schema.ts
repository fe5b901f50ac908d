import type { DeviceEvent, DeviceLedger, DeviceSpan, DeviceType, RadioBand } from '@modem/core';
import {
  boolean,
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
import type { StoredTallies } from './packing';

// Ledgers and periods hold all of a line's devices in one row, so a sample costs two writes
// however many devices it has.

export const deviceLedgers = pgTable('device_ledgers', {
  lineId: lineReference().primaryKey(),
  ledger: jsonb().$type<DeviceLedger>().notNull(),
});

/** Periods that have ended. Those still being counted are in the ledger. */
export const devicePeriods = pgTable(
  'device_periods',
  {
    lineId: lineReference(),
    span: text().$type<DeviceSpan>().notNull(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }).notNull(),
    tallies: jsonb().$type<StoredTallies>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lineId, table.span, table.endAt] }),
    index().on(table.span, table.endAt),
  ],
);

export const deviceEvents = pgTable(
  'device_events',
  {
    lineId: lineReference(),
    mac: text().notNull(),
    at: timestamp({ withTimezone: true }).notNull(),
    kind: text().$type<DeviceEvent['kind']>().notNull(),
    band: text().$type<RadioBand>(),
    repeaterId: text(),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.mac, table.at] }), index().on(table.at)],
);

/** Devices that have joined for the first time, until the customer has been told. */
export const deviceStrangers = pgTable(
  'device_strangers',
  { lineId: lineReference(), mac: text().notNull(), name: text() },
  (table) => [primaryKey({ columns: [table.lineId, table.mac] })],
);

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    lineId: lineReference(),
    name: text().notNull(),
    x: integer(),
    y: integer(),
    w: integer(),
    h: integer(),
    revision: integer().notNull().default(0),
  },
  (table) => [index().on(table.lineId)],
);

export const deviceLabels = pgTable(
  'device_labels',
  {
    lineId: lineReference(),
    mac: text().notNull(),
    name: text(),
    type: text().$type<DeviceType>(),
    roomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
    mergedInto: text(),
    known: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.mac] }), index().on(table.roomId)],
);
