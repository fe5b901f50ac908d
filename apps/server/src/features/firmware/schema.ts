import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const firmwareImages = pgTable('firmware_images', {
  file: text().primaryKey(),
  version: text().notNull(),
  models: text().array().notNull(),
  fromVersions: text().array().notNull(),
  notes: text(),
  listedAt: timestamp({ withTimezone: true }).notNull(),
});
