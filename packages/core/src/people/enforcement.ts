// Brings a modem to the state that the rules ask for: what to send next, and what came of it.
import { z } from 'zod';
import type { DeviceReading } from '../modem';
import { blockAddresses, operationProblemSchema, type Operation } from '../operations';
import { DAY, MINUTE, SECOND } from '../time';
import type { Hold } from './rules';

export const accessProblemSchema = z.enum([...operationProblemSchema.options, 'wifi-only']);
export type AccessProblem = z.infer<typeof accessProblemSchema>;

interface Failure {
  /** What was being asked for. */
  blocked: boolean;
  problem: AccessProblem;
  since: number;
  triedAt: number;
  retryAt: number;
  /** The customer has been sent word of it. */
  told?: true;
}

/** An address that is held, or that we blocked and have yet to release. */
export interface AddressState {
  /** As the modem showed it at `seenAt`. Null when it may be either. */
  blocked: boolean | null;
  seenAt: number;
  /** We made the modem's entry, so it is ours to remove. */
  ours: boolean;
  failure?: Failure;
}

export interface Enforcement {
  addresses: Record<string, AddressState>;
  /** How many of our addresses were blocked when the modem said that its list was full. */
  capacity: number | null;
}

export const NO_ENFORCEMENT: Enforcement = { addresses: {}, capacity: null };
const UNSEEN: AddressState = { blocked: null, seenAt: 0, ours: false };

/** The modem or the ACS is away, or was not seen to comply. Anything else is a refusal. */
const PASSING: readonly AccessProblem[] = [
  'unreachable',
  'no-answer',
  'silent',
  'busy',
  'malformed',
  'expired',
  'acs-down',
];
export const isPassingProblem = (problem: AccessProblem): boolean => PASSING.includes(problem);

/** A restart should not alarm anyone. */
const TELL_AFTER_MS = 3 * MINUTE;
const RETRY_SOON_MS = 20 * SECOND;
const RETRY_LATER_MS = 10 * MINUTE;

export interface ModemView {
  devices: DeviceReading[];
  observedAt: number;
  wifiOnly: boolean;
}

/** Brings what is known of each address up to the rules and the modem's latest list. */
export function reviewAddresses(
  { addresses, capacity }: Enforcement,
  holds: Map<string, Hold>,
  { devices, observedAt, wifiOnly }: ModemView,
  now: number,
): Enforcement {
  const listed = new Map(devices.map((device) => [device.mac, device]));
  const reviewed: Enforcement['addresses'] = {};
  for (const mac of new Set([...holds.keys(), ...Object.keys(addresses)])) {
    const wanted = holds.has(mac);
    const state = { ...(addresses[mac] ?? UNSEEN) };
    if (!wanted && !state.ours) continue;
    const { blocked = null, link = null } = listed.get(mac) ?? {};
    // Only the modem's own answer to a change starts the record: a list can be older than it says.
    if (state.seenAt > 0 && blocked !== null && observedAt > state.seenAt) {
      Object.assign(state, { blocked, seenAt: observedAt });
    }
    const cabled = wanted && wifiOnly && link === 'cable';
    const { failure } = state;
    if (cabled) {
      const since = failure?.since ?? now;
      state.failure = {
        blocked: true,
        problem: 'wifi-only',
        since,
        triedAt: since,
        retryAt: now + DAY,
        told: true,
      };
    } else if (
      failure?.blocked !== wanted ||
      failure.problem === 'wifi-only' ||
      (wanted && state.blocked)
    ) {
      delete state.failure;
    }
    reviewed[mac] = state;
  }
  return { addresses: reviewed, capacity };
}

export interface AccessStep {
  /** What to ask of the modem now. */
  change: { blocked: boolean; macs: [string, ...string[]] } | null;
  /** When there is more to ask: the opposite change, or a failed one again. */
  moreAt: number;
}

/** Releases go first, since they make room in the modem's list. */
export function nextAccessStep(
  { addresses }: Enforcement,
  holds: Map<string, Hold>,
  now: number,
): AccessStep {
  const open = Object.entries(addresses).filter(
    ([mac, { blocked }]) => !holds.has(mac) || !blocked,
  );
  const dueAt = ({ failure }: AddressState): number => failure?.retryAt ?? now;
  const due = open.filter(([, state]) => dueAt(state) <= now).map(([mac]) => mac);
  const blocked = due.every((mac) => holds.has(mac));
  const macs = due.filter((mac) => holds.has(mac) === blocked);
  const [first, ...others] = macs;
  const moreAt = Math.min(
    ...open.flatMap(([mac, state]) => (macs.includes(mac) ? [] : dueAt(state))),
  );
  return { change: first ? { blocked, macs: [first, ...others] } : null, moreAt };
}

/** Takes in what an ended block or unblock found and did, whoever asked for it. */
export function noteBlockOutcome(
  enforcement: Enforcement,
  { request, result, state, stage, problem, origin, route, sentAt, startedAt }: Operation,
  now: number,
): Enforcement {
  if (request.kind !== 'block') return enforcement;
  const { blocked } = request;
  const addresses = { ...enforcement.addresses };
  const reads = new Map(result.addresses?.map((read) => [read.mac, read]));
  const stillQueued = stage === 'queued' && state === 'unknown';
  const forGood = origin === 'customer' && !request.pauseMinutes && state === 'done';

  for (const mac of blockAddresses(request)) {
    const known = addresses[mac] ?? UNSEEN;
    const read = reads.get(mac);
    const next = { ...known };
    const met = !!read && (read.after === blocked || state === 'done');
    if (read) Object.assign(next, { blocked: met ? blocked : read.after, seenAt: now });
    // What was sent and not read back may have been done, and a late report may have been undone.
    const late = known.seenAt > Date.parse(startedAt) && known.blocked !== next.blocked;
    if (late || stillQueued || (!met && sentAt && state === 'unknown')) next.blocked = null;
    const made = !!sentAt && read?.before === false && next.blocked !== false;
    if (blocked && (forGood || made || stillQueued)) next.ours = true;
    // The LAN may not reach an entry that was made through the ACS.
    if (!blocked && met && !late && route === 'remote') next.ours = false;

    if (met) delete next.failure;
    else if (origin === 'timer' && problem && problem !== 'superseded') {
      const earlier =
        known.failure?.blocked === blocked ? known.failure : { since: Date.parse(startedAt) };
      const soon = isPassingProblem(problem) && now - earlier.since < DAY;
      const retryAt = now + (soon ? RETRY_SOON_MS : RETRY_LATER_MS);
      next.failure = { ...earlier, blocked, problem, triedAt: now, retryAt };
    }
    addresses[mac] = next;
  }

  const inForce = Object.values(addresses).filter((address) => address.blocked).length;
  const outgrown = inForce > (enforcement.capacity ?? Infinity);
  const capacity = problem === 'list-full' ? inForce : outgrown ? null : enforcement.capacity;
  return { addresses, capacity };
}

const mapAddresses = (
  { addresses }: Enforcement,
  change: (state: AddressState) => AddressState,
): Enforcement['addresses'] =>
  Object.fromEntries(Object.entries(addresses).map(([mac, state]) => [mac, change(state)]));

/** A change to the rules may have removed the cause, such as a full list. */
export const retryRefusals = (enforcement: Enforcement, now: number): Enforcement => ({
  ...enforcement,
  addresses: mapAddresses(enforcement, (state) =>
    state.failure ? { ...state, failure: { ...state.failure, retryAt: now } } : state,
  ),
});

/** Our entries stay ours, since the old modem's settings may have been copied to the new one. */
export const forgetModemsBlocks = (enforcement: Enforcement): Enforcement => ({
  capacity: null,
  addresses: mapAddresses(enforcement, ({ ours }) => ({ ...UNSEEN, ours })),
});

/** Marks, in place, the failures that the customer should now hear of, and gives them. */
export function takeUntoldFailures({ addresses }: Enforcement): (Failure & { mac: string })[] {
  return Object.entries(addresses).flatMap(([mac, state]) => {
    const { failure } = state;
    if (!failure || failure.told) return [];
    const brief = failure.triedAt - failure.since < TELL_AFTER_MS;
    if (brief && isPassingProblem(failure.problem)) return [];
    state.failure = { ...failure, told: true };
    return { ...failure, mac };
  });
}
