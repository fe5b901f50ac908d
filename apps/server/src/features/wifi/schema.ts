import type { BackupReason, RadioBand } from '@modem/core';
import { bigserial, boolean, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

/** What the modem cannot tell us of its own Wi-Fi. */
export const wifiMemory = pgTable('wifi_memory', {
  lineId: lineReference().primaryKey(),
  sealedPassphrases: text().notNull(),
  /** The bands whose channel the customer fixed. */
  chosenChannels: text().array().$type<RadioBand[]>().notNull(),
  /** The guest network was last switched on for a limited time. */
  guestTimed: boolean().notNull().default(false),
});

export const wifiBackups = pgTable(
  'wifi_backups',
  {
    lineId: lineReference(),
    id: text().notNull(),
    position: bigserial({ mode: 'number' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    reason: text().$type<BackupReason>().notNull(),
    sealedContent: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.id] })],
);
