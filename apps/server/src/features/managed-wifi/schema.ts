import type { NightOutcome } from '@modem/core';
import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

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
