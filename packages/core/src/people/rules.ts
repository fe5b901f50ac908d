// What the customer has asked for, and the one rule that turns it into who should be blocked.
import { z } from 'zod';
import { givenNameSchema } from '../devices';
import { macSchema } from '../modem';
import type { Period } from '../periods';
import { instantSchema, toInstant } from '../time';
import { firstStretch, pauseDraftSchema, scheduledPeriods, weeklyPauseSchema } from './schedule';

export const MAX_PEOPLE = 50;
export const MAX_PERSON_DEVICES = 256;
export const MAX_SCHEDULES = 10;

export const personDraftSchema = z.object({
  name: givenNameSchema,
  /** Any one address stands for its whole device. A device belongs to one person. */
  macs: z.array(macSchema).max(MAX_PERSON_DEVICES),
  schedules: z.array(pauseDraftSchema).max(MAX_SCHEDULES),
});
export type PersonDraft = z.infer<typeof personDraftSchema>;

export const personSchema = personDraftSchema.extend({
  id: z.string(),
  schedules: z.array(weeklyPauseSchema),
  pausedUntil: instantSchema.nullable(),
  /** The schedules do not apply before this. */
  excusedUntil: instantSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

export interface DeviceRule {
  blocked: boolean;
  pausedUntil: string | null;
  /** A phone can report an older change after this one. */
  setAt: string;
}

export interface AccessRules {
  people: Person[];
  /** By address. */
  devices: Record<string, DeviceRule>;
}

/** Why a device should have no Internet now. */
export const holdSchema = z.object({
  reason: z.enum(['block', 'pause', 'schedule']),
  /** Null when it is the device's own. */
  personId: z.string().nullable(),
  /** When the last of the reasons that follow one another ends. Null for a block. */
  until: instantSchema.nullable(),
});
export type Hold = z.infer<typeof holdSchema>;

type HoldPeriod = Period & Omit<Hold, 'until'>;

export interface LineTime {
  now: number;
  timeZone: string;
}

/** Every address of the device that has this one. */
export type AddressesOf = (mac: string) => string[];

function pausePeriod(until: string | null, personId: string | null, now: number): HoldPeriod[] {
  const end = Date.parse(until ?? '');
  return end > now ? [{ reason: 'pause', personId, start: -Infinity, end }] : [];
}

/** A person's coming scheduled pauses, less the time that they were let off. */
export function bedtimesOf(person: Person, { now, timeZone }: LineTime): Period[] {
  const from = Date.parse(person.excusedUntil ?? '') || -Infinity;
  return scheduledPeriods(person.schedules, now, timeZone)
    .map(({ start, end }) => ({ start: Math.max(start, from), end }))
    .filter(({ start, end }) => start < end);
}

const periodsOf = (person: Person, time: LineTime): HoldPeriod[] => [
  ...pausePeriod(person.pausedUntil, person.id, time.now),
  ...bedtimesOf(person, time).map((period) => ({
    ...period,
    reason: 'schedule' as const,
    personId: person.id,
  })),
];

function holdOf(periods: HoldPeriod[], now: number): Hold | null {
  const stretch = firstStretch(periods);
  if (!stretch || stretch.start > now) return null;
  const { reason, personId, end } = stretch;
  return { reason, personId, until: end < Infinity ? toInstant(end) : null };
}

export const personHold = (person: Person, time: LineTime): Hold | null =>
  holdOf(periodsOf(person, time), time.now);

const BLOCK: HoldPeriod = { reason: 'block', personId: null, start: -Infinity, end: Infinity };

/** Who should be blocked now, by address, and the first time at which that can change. */
export function whoIsHeld(
  { people, devices }: AccessRules,
  addressesOf: AddressesOf,
  time: LineTime,
): { holds: Map<string, Hold>; changesAt: number } {
  const { now } = time;
  const byAddress = new Map<string, HoldPeriod[]>();
  let changesAt = Infinity;
  function add(macs: string[], periods: HoldPeriod[]): void {
    for (const mac of new Set(macs.flatMap(addressesOf))) {
      byAddress.set(mac, [...(byAddress.get(mac) ?? []), ...periods]);
    }
    for (const { start, end } of periods)
      changesAt = Math.min(changesAt, start > now ? start : end);
  }

  // Of reasons that began together the first is named, so the strongest go in first.
  const own = Object.entries(devices);
  for (const [mac, { blocked }] of own) if (blocked) add([mac], [BLOCK]);
  for (const [mac, { pausedUntil }] of own) add([mac], pausePeriod(pausedUntil, null, now));
  for (const person of people) add(person.macs, periodsOf(person, time));

  const holds = new Map<string, Hold>();
  for (const [mac, periods] of byAddress) {
    const hold = holdOf(periods, now);
    if (hold) holds.set(mac, hold);
  }
  return { holds, changesAt };
}
