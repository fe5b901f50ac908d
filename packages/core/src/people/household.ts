// What the app is told of a line's people and rules, and what it may say from that.
import { z } from 'zod';
import { deviceTraffic, isPrivateMac, type DeviceEntry, type UsageWindow } from '../devices';
import { macSchema } from '../modem';
import { sumOf } from '../numbers';
import { instantSchema } from '../time';
import { accessProblemSchema, type AccessProblem } from './enforcement';
import { holdSchema, personSchema, type Hold, type Person } from './rules';

const addressAccessSchema = z.object({
  mac: macSchema,
  /** Null once nothing holds it, until the modem has released it. */
  hold: holdSchema.nullable(),
  /** What the modem last showed. */
  blocked: z.boolean().nullable(),
  seenAt: instantSchema.nullable(),
  /** Why the modem is not as `hold` asks. */
  problem: accessProblemSchema.nullable(),
});

export const householdSchema = z.object({
  at: instantSchema,
  timeZone: z.string(),
  people: z.array(
    personSchema.extend({
      hold: holdSchema.nullable(),
      /** The running or next scheduled pause. */
      bedtime: z.object({ from: instantSchema, to: instantSchema }).nullable(),
    }),
  ),
  addresses: z.array(addressAccessSchema),
  /** Why nothing can be paused or scheduled on this line. */
  obstacle: z.enum(['unmanaged', 'unsupported']).nullable(),
  /** The modem cannot block a device on a cable. */
  wifiOnly: z.boolean(),
  /** How many addresses the modem took before its list was full, if it ever was. */
  capacity: z.number().nullable(),
  /** The modem cannot be woken, so it takes a change only when it next reports. */
  byReport: z.boolean(),
  /** When the modem last answered the backend. */
  heardAt: instantSchema.nullable(),
});
export type Household = z.infer<typeof householdSchema>;
export type Member = Household['people'][number];

/** How a rule stands on the modem. `partly`: some of the addresses are blocked. */
export type AccessStatus =
  | { state: 'held' | 'applying'; hold: Hold; macs: string[] }
  | { state: 'not-applied'; hold: Hold; problem: AccessProblem; partly: boolean }
  | { state: 'lifting' }
  | { state: 'not-lifted'; problem: AccessProblem };

/** For a device or a person, by all their addresses. Null where no rule has a say. */
export function accessStatus({ addresses }: Household, macs: string[]): AccessStatus | null {
  const own = addresses.filter(({ mac }) => macs.includes(mac));
  const held = own.filter(({ hold }) => hold);
  const hold = held[0]?.hold;
  if (hold) {
    const problem = held.find((address) => address.problem)?.problem;
    const inForce = held.filter((address) => address.blocked && !address.problem).length;
    if (problem) return { state: 'not-applied', hold, problem, partly: inForce > 0 };
    const state = inForce === held.length ? 'held' : 'applying';
    return { state, hold, macs: held.map(({ mac }) => mac) };
  }
  const left = own.filter(({ blocked }) => blocked !== false);
  const problem = left.find((address) => address.problem)?.problem;
  if (problem) return { state: 'not-lifted', problem };
  return left.length > 0 ? { state: 'lifting' } : null;
}

export const belongsTo = ({ macs }: DeviceEntry, person: Pick<Person, 'macs'>): boolean =>
  macs.some((mac) => person.macs.includes(mac));

/** A person's own pause or bedtime, which a block of one of their devices is not. */
export function memberStatus(
  household: Household,
  member: Member,
  entries: DeviceEntry[],
): AccessStatus | null {
  const devices = entries.filter((entry) => belongsTo(entry, member));
  const macs = [...member.macs, ...devices.flatMap((entry) => entry.macs)];
  const { hold } = member;
  const addresses = household.addresses.flatMap((address) =>
    hold ? { ...address, hold } : address.hold ? [] : address,
  );
  return accessStatus({ ...household, addresses }, macs);
}

/** What some devices used together: bytes a second for `now`. Null if none is measured. */
export function jointTraffic(
  entries: DeviceEntry[],
  window: UsageWindow,
): { amount: number; atLeast: boolean } | null {
  const counted = entries.filter(({ online }) => online || window !== 'now');
  const amounts = counted.map((entry) => deviceTraffic(entry, window));
  if (amounts.every((amount) => amount === null)) return null;
  const hedged = ({ record }: DeviceEntry): boolean =>
    !!record?.[window === 'now' ? 'rate' : window]?.atLeast;
  return {
    amount: sumOf(amounts.map((amount) => amount ?? 0)),
    atLeast: amounts.includes(null) || counted.some(hedged),
  };
}

/** What the modem is known to be unable to do for these devices, before it is asked. */
export function blockLimits(
  { wifiOnly, capacity, addresses }: Household,
  entries: DeviceEntry[],
): { cabled: DeviceEntry[]; room: number | null } {
  const cabled = entries.filter(({ reading }) => wifiOnly && reading?.link === 'cable');
  const macs = entries.flatMap((entry) => (cabled.includes(entry) ? [] : entry.macs));
  const taken = addresses.filter(({ mac, blocked }) => blocked && !macs.includes(mac)).length;
  const room = Math.max(0, (capacity ?? Infinity) - taken);
  return { cabled, room: macs.length > room ? room : null };
}

/**
 * The scheduled device that a newcomer may be, under a new private address: it has not been
 * connected since, and has the same host name or, with none to go by, could be of the same kind.
 */
export function findLookalike(
  newcomer: DeviceEntry,
  entries: DeviceEntry[],
  people: Member[],
): { entry: DeviceEntry; owner: Member } | null {
  const { record } = newcomer;
  if (!record?.firstSeenAt || !isPrivateMac(newcomer.mac)) return null;
  if (people.some((person) => belongsTo(newcomer, person))) return null;
  const { firstSeenAt, hostName } = record;
  const gone = entries.flatMap((entry) => {
    const owner = people.find((person) => person.schedules.length && belongsTo(entry, person));
    const left = !entry.online && (entry.record?.lastSeenAt ?? '') <= firstSeenAt;
    return owner && left ? { entry, owner } : [];
  });
  const namesake = gone.find(({ entry }) => hostName && entry.record?.hostName === hostName);
  if (namesake || newcomer.name) return namesake ?? null;
  const alike = gone.filter(
    ({ entry }) => entry.macs.some(isPrivateMac) && [entry.type, 'other'].includes(newcomer.type),
  );
  return alike.length === 1 ? alike[0]! : null;
}
