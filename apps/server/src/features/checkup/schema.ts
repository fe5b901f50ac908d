import type { CheckupFrequency } from '@modem/core';
import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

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
