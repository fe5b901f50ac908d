import type { PlanPin, RadioBand, RoomReading } from '@modem/core';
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
import { lineReference } from '../../platform/customers/schema';
import { rooms } from '../devices/schema';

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
