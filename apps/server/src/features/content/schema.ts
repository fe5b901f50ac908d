import type { Guide, ServiceLink } from '@modem/core';
import { doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** What the operator published. A null `guide` withdraws that id, even a built-in one. */
export const publishedGuides = pgTable('guides', {
  id: text().primaryKey(),
  guide: jsonb().$type<Guide>(),
});

export const serviceLinks = pgTable('service_links', {
  id: text().primaryKey(),
  link: jsonb().$type<ServiceLink>().notNull(),
});

export const shops = pgTable('shops', {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  city: text().notNull(),
  postcode: text().notNull(),
  phone: text(),
  hours: text(),
  latitude: doublePrecision().notNull(),
  longitude: doublePrecision().notNull(),
  /** The town, postcode, street and name as plain words, each after a space. */
  searchText: text().notNull(),
});
