import type { BackupReason, RadioBand, SavedSettings } from '@modem/core';
import {
  bigserial,
  boolean,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

export interface SettingsCopy {
  atMs: number;
  serial: string | null;
  saved: SavedSettings;
}

/** What the modem cannot tell us of its own Wi-Fi. */
export const wifiMemory = pgTable('wifi_memory', {
  lineId: lineReference().primaryKey(),
  sealedPassphrases: text().notNull(),
  /** The bands whose channel the customer fixed. */
  chosenChannels: text().array().$type<RadioBand[]>().notNull(),
  /** The guest network was last switched on for a limited time. */
  guestTimed: boolean().notNull().default(false),
  /** No report holds the ports, addresses and DNS servers, so backups take them from here. */
  settings: json().$type<SettingsCopy>(),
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
