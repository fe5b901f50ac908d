import { z } from 'zod';
import { DAY, MINUTE, toInstant } from '../time';
import { bedtimesOf, type AccessRules, type AddressesOf, type DeviceRule } from './rules';
import type { LineTime, Person, PersonDraft } from './rules';
import { clockTimeSchema, nextClockTime, scheduledPeriods } from './schedule';

export const EXTRA_MINUTES = 30;
/** Longer than a phone keeps a report that it could not send. */
const REMEMBER_RULE_MS = 30 * DAY;

/** For a time, or until the line's clocks next show `until`. */
export const pauseLengthSchema = z.union([
  z.object({
    minutes: z
      .int()
      .min(1)
      .max(24 * 60),
  }),
  z.object({ until: clockTimeSchema }),
]);
export type PauseLength = z.infer<typeof pauseLengthSchema>;

export function pauseEnd(length: PauseLength | null, { now, timeZone }: LineTime): string | null {
  if (!length) return null;
  const end =
    'minutes' in length
      ? now + length.minutes * MINUTE
      : nextClockTime(length.until, now, timeZone);
  return toInstant(end);
}

/** Puts off the running or next scheduled pause by half an hour, leaves it out, or takes that back. */
export const excuseSchema = z.enum(['more-time', 'skip', 'none']);
export type Excuse = z.infer<typeof excuseSchema>;

export function excuseEnd(person: Person, excuse: Excuse, time: LineTime): string | null {
  const { now, timeZone } = time;
  const periods = scheduledPeriods(person.schedules, now, timeZone);
  if (excuse === 'none' || !periods[0]) return null;
  if (excuse === 'more-time') {
    const start = bedtimesOf(person, time)[0]?.start ?? now;
    return toInstant(Math.max(start, now) + EXTRA_MINUTES * MINUTE);
  }
  const from = Math.max(periods[0].start, now);
  return toInstant(Math.max(...periods.filter(({ start }) => start <= from).map(({ end }) => end)));
}

/** Saves a person, whose devices leave whoever had them. New schedules start with no excuse. */
export function withPerson(
  people: Person[],
  id: string,
  draft: PersonDraft,
  addressesOf: AddressesOf,
): Person[] {
  const before = people.find((person) => person.id === id);
  const sameSchedules = JSON.stringify(before?.schedules) === JSON.stringify(draft.schedules);
  const saved: Person = {
    ...draft,
    id,
    macs: [...new Set(draft.macs)],
    pausedUntil: before?.pausedUntil ?? null,
    excusedUntil: (sameSchedules && before?.excusedUntil) || null,
  };
  const others = withoutDevices(people, saved.macs, addressesOf);
  return before ? others.map((other) => (other.id === id ? saved : other)) : [...others, saved];
}

export function withoutDevices(
  people: Person[],
  macs: string[],
  addressesOf: AddressesOf,
): Person[] {
  const taken = new Set(macs.flatMap(addressesOf));
  return people.map((person) => ({ ...person, macs: person.macs.filter((m) => !taken.has(m)) }));
}

/** Changes the rules of some addresses, except those that were set later than the change. */
export function withDeviceRules(
  devices: AccessRules['devices'],
  macs: string[],
  change: Partial<DeviceRule> & Pick<DeviceRule, 'setAt'>,
): AccessRules['devices'] {
  const forgetBefore = toInstant(Date.parse(change.setAt) - REMEMBER_RULE_MS);
  const kept = Object.fromEntries(
    Object.entries(devices).filter(([, rule]) => rule.blocked || rule.setAt > forgetBefore),
  );
  for (const mac of macs) {
    const rule = kept[mac] ?? { blocked: false, pausedUntil: null, setAt: '' };
    if (rule.setAt <= change.setAt) kept[mac] = { ...rule, ...change };
  }
  return kept;
}
