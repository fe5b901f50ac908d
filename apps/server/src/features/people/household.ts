import {
  bedtimesOf,
  firstStretch,
  NO_ENFORCEMENT,
  partObservedMs,
  personHold,
  reviewAddresses,
  toInstant,
  whoIsHeld,
} from '@modem/core';
import type { AddressesOf, Enforcement, Hold, Household, LineTime } from '@modem/core';
import type { StoredDeviceLabel } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { listLabels } from '../devices/labels';
import { lineStates } from '../line-state/schema';
import { isManaged } from '../lines/records';
import { households, type HouseholdRow } from './schema';

/** A line's household, with all that its rules are judged against. */
export interface Situation {
  row: HouseholdRow;
  time: LineTime;
  labels: StoredDeviceLabel[];
  addressesOf: AddressesOf;
  state: Pick<typeof lineStates.$inferSelect, 'version' | 'reading' | 'facts'> | null;
  obstacle: Household['obstacle'];
  wifiOnly: boolean;
}

export const emptyHousehold = (lineId: string): HouseholdRow => ({
  lineId,
  rules: { people: [], devices: {} },
  enforcement: NO_ENFORCEMENT,
  dueAt: null,
  seenVersion: null,
  operationId: null,
});

function groupAddresses(labels: StoredDeviceLabel[]): AddressesOf {
  const groups = new Map<string, string[]>();
  for (const { mac, mergedInto } of labels) {
    if (!mergedInto) continue;
    const group = groups.get(mergedInto) ?? [mergedInto];
    group.push(mac);
    groups.set(mergedInto, group).set(mac, group);
  }
  return (mac) => groups.get(mac) ?? [mac];
}

/** Null once the line is gone. */
export async function readSituation(
  services: Services,
  db: Db,
  lineId: string,
): Promise<Situation | null> {
  const { version, reading, facts, capabilities } = lineStates;
  const [found] = await db
    .select({
      line: { timeZone: lines.timeZone, acsId: lines.acsId },
      row: households,
      state: { version, reading, facts, capabilities },
    })
    .from(lines)
    .leftJoin(households, eq(households.lineId, lines.id))
    .leftJoin(lineStates, eq(lineStates.lineId, lines.id))
    .where(eq(lines.id, lineId));
  if (!found) return null;
  const { line, row, state } = found;
  const labels = await listLabels(db, lineId);
  const able = state?.capabilities ?? [];
  // Nothing is known yet of a modem that has no capabilities.
  const unable = able.length > 0 && !able.includes('block');
  return {
    row: row ?? emptyHousehold(lineId),
    time: { now: services.clock.now(), timeZone: line.timeZone },
    labels,
    addressesOf: groupAddresses(labels),
    state,
    obstacle: !isManaged(services, line) ? 'unmanaged' : unable ? 'unsupported' : null,
    wifiOnly: able.includes('block-wifi-only'),
  };
}

export async function saveHousehold(tx: Db, row: HouseholdRow): Promise<void> {
  await tx
    .insert(households)
    .values(row)
    .onConflictDoUpdate({ target: households.lineId, set: row });
}

interface Review {
  holds: Map<string, Hold>;
  changesAt: number;
  enforcement: Enforcement;
}

/** Who should be blocked now, beside what is known of the modem. */
export function review({ row, time, addressesOf, state, wifiOnly }: Situation): Review {
  const held = whoIsHeld(row.rules, addressesOf, time);
  const modem = {
    devices: state?.reading.devices ?? [],
    observedAt: (state && partObservedMs(state.reading, 'devices')) ?? 0,
    wifiOnly,
  };
  return { ...held, enforcement: reviewAddresses(row.enforcement, held.holds, modem, time.now) };
}

export function toHousehold(situation: Situation): Household {
  const { row, time, state, obstacle, wifiOnly } = situation;
  const { holds, enforcement } = review(situation);
  return {
    at: toInstant(time.now),
    timeZone: time.timeZone,
    people: row.rules.people.map((person) => {
      const next = firstStretch(bedtimesOf(person, time));
      const bedtime = next && { from: toInstant(next.start), to: toInstant(next.end) };
      return { ...person, hold: personHold(person, time), bedtime };
    }),
    addresses: Object.entries(obstacle ? {} : enforcement.addresses).map(([mac, address]) => ({
      mac,
      hold: holds.get(mac) ?? null,
      blocked: address.blocked,
      seenAt: address.seenAt ? toInstant(address.seenAt) : null,
      problem: address.failure?.problem ?? null,
    })),
    obstacle,
    wifiOnly,
    capacity: enforcement.capacity,
    byReport: state?.facts.wakeable === false,
    heardAt: state?.facts.lastContactAt ?? null,
  };
}
