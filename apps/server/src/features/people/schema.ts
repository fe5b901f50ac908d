import type { AccessRules, Enforcement } from '@modem/core';
import { index, integer, json, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { lineReference } from '../../platform/customers/schema';

/** A line's people and rules, and how far its modem has been brought into line with them. */
export const households = pgTable(
  'households',
  {
    lineId: lineReference().primaryKey(),
    rules: json().$type<AccessRules>().notNull(),
    enforcement: json().$type<Enforcement>().notNull(),
    /** When to compare the two again. */
    dueAt: timestamp({ withTimezone: true }),
    /** While anything is held: the version of the line's state that was last compared. */
    seenVersion: integer(),
    /** The latest change that was sent for the rules. */
    operationId: text(),
  },
  (table) => [index().on(table.dueAt)],
);
export type HouseholdRow = typeof households.$inferSelect;
