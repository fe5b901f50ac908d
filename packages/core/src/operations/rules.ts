import { RADIO_BANDS, type Capability } from '../modem';
import type { OperatorSwitch, SettingFeature } from '../settings';
import { HOUR, MINUTE, SECOND } from '../time';
import type { Operation } from './operation';
import {
  blockAddresses,
  type OperationKind,
  type OperationRequest,
  type RequestSummary,
} from './request';

type AnyRequest = OperationRequest | RequestSummary;

export const FIRMWARE_MIN_BATTERY = 0.2;
export const OPERATION_POLL_MS = 10 * SECOND;
/** How long a Wi-Fi change or block is watched closely, before it is left to settle. */
export const CLOSE_WATCH_MS = 60 * SECOND;

/** How long a change waits for the report of a modem that cannot be woken. */
export const REPORT_WAIT_MS = 12 * MINUTE;

/** How long after sending the modem has to show a change. A radar check can take 10 minutes. */
export const OPERATION_LIMIT_MS: Record<OperationKind, number> = {
  wifi: 15 * MINUTE,
  restore: 15 * MINUTE,
  optimise: 15 * MINUTE,
  block: 5 * MINUTE,
  settings: 5 * MINUTE,
  reconnect: 3 * MINUTE,
  radio: 90 * SECOND,
  restart: 5 * MINUTE,
  firmware: 30 * MINUTE,
};

export const changesWifi = ({ kind }: AnyRequest): boolean =>
  kind === 'wifi' || kind === 'restore' || kind === 'optimise';

export const setsPassword = ({ request }: Operation): boolean =>
  'changes' in request && request.changes.some(({ newPassword }) => newPassword);

export const takesModemDown = ({ kind }: AnyRequest): boolean =>
  kind === 'restart' || kind === 'firmware';

/**
 * How long an operation of which nothing more is heard still holds off others. A phone loses its
 * way to the backend along with the modem, so it cannot be asked to renew a short lease.
 */
export const operationHoldMs = (request: AnyRequest): number =>
  takesModemDown(request) ? OPERATION_LIMIT_MS[request.kind] + MINUTE : 2 * MINUTE;

/** What a request needs of `ModemSettings.features`, which are detected only when those are read. */
export function featuresNeeded(request: AnyRequest): SettingFeature[] {
  if (request.kind === 'reconnect') return ['reconnect'];
  if (request.kind === 'radio') return [request.edit.type];
  return request.kind === 'settings' ? request.edits.map(({ type }) => type) : [];
}

/** Whether the operator has switched off something that a request needs. */
export function isSwitchedOff(request: AnyRequest, off: readonly OperatorSwitch[] = []): boolean {
  const hides = 'changes' in request && request.changes.some(({ hidden }) => hidden !== undefined);
  const needs: OperatorSwitch[] = hides ? ['hidden-name'] : featuresNeeded(request);
  return needs.some((need) => off.includes(need));
}

function subjectsOf(request: AnyRequest): readonly string[] {
  if (request.kind === 'block') return blockAddresses(request);
  // It is judged by whether the line comes back, so nothing else may take the line down meanwhile.
  if (request.kind === 'radio') return ['mobile-data', 'reconnect'];
  if (featuresNeeded(request).length > 0) return featuresNeeded(request);
  if (request.kind === 'optimise') return request.bands ?? RADIO_BANDS;
  return 'changes' in request ? request.changes.map(({ band }) => band) : [];
}

/** Whether two requests are about the same band or device, so that the later one must win. */
export function requestsOverlap(a: AnyRequest, b: AnyRequest): boolean {
  return subjectsOf(a).some((subject) => subjectsOf(b).includes(subject));
}

/** The `reason` of the API's `conflict`. */
export const OPERATION_CONFLICTS = [
  'update-running',
  'restart-running',
  'change-running',
  'change-queued',
] as const;
export type OperationConflict = (typeof OPERATION_CONFLICTS)[number];

/** The backend's own block or unblock. It gives way to other changes, and is made again after. */
export const enforcesRules = ({ origin, request }: Operation): boolean =>
  origin === 'timer' && request.kind === 'block';

/** Why a request must wait for the line's other operations; null if it need not. */
export function operationConflict(
  request: AnyRequest,
  others: readonly Operation[],
): OperationConflict | null {
  const busy = others.filter(
    (other) => other.state === 'running' && other.stage !== 'settling' && !enforcesRules(other),
  );
  const clashes = busy.filter(
    (other) =>
      [request, other.request].some(takesModemDown) ||
      (changesWifi(request) && changesWifi(other.request)) ||
      requestsOverlap(request, other.request),
  );
  if (clashes.some((other) => other.request.kind === 'firmware')) return 'update-running';
  if (clashes.some(({ stage }) => stage === 'queued')) return 'change-queued';
  if (clashes.some((other) => other.request.kind === 'restart')) return 'restart-running';
  return clashes.length > 0 ? 'change-running' : null;
}

/** What Home's badge says while an operation has the modem down. */
export function modemBusyState(operations: readonly Operation[]): 'restarting' | 'updating' | null {
  const sent = operations.filter(({ state, sentAt }) => state === 'running' && sentAt);
  if (sent.some(({ request }) => request.kind === 'firmware')) return 'updating';
  return sent.some(({ request }) => request.kind === 'restart') ? 'restarting' : null;
}

/** What a driver must be able to do to carry out a request. */
export function capabilitiesNeeded(request: AnyRequest): Capability[] {
  if (request.kind === 'optimise') return ['wifi-channel'];
  if (request.kind === 'settings' || request.kind === 'reconnect' || request.kind === 'radio')
    return [];
  if (!('changes' in request)) return [request.kind];
  const needs = request.changes.flatMap(({ band, channel, limitHours }): Capability[] => [
    band === 'guest' ? 'guest' : 'wifi',
    ...(channel === undefined ? [] : (['wifi-channel'] as const)),
    ...(limitHours === undefined ? [] : (['guest-limit'] as const)),
  ]);
  return [...new Set(needs)];
}

export const GUEST_TIMER = 'guest';

/** The timer that a request replaces, and the new one's length: null only cancels. */
export function timerChange(
  request: AnyRequest,
): { target: string; durationMs: number | null } | null {
  if (!('changes' in request)) return null;
  const guest = request.changes.find(({ band }) => band === 'guest');
  if (guest?.enabled === undefined) return null;
  const hours = request.kind === 'wifi' ? request.guestHours : undefined;
  return { target: GUEST_TIMER, durationMs: hours ? hours * HOUR : null };
}

/** Only the backend can carry it out, since only the backend can end it. */
export const endsByItself = (request: AnyRequest): boolean =>
  !!(request.kind === 'block' ? request.pauseMinutes : timerChange(request)?.durationMs);

/** Whether the outcome is known. A restart that failed by silence may yet turn out to have worked. */
export const isConclusive = ({ state, problem }: Pick<Operation, 'state' | 'problem'>): boolean =>
  state === 'done' || (state === 'failed' && problem !== 'silent');

/** Whoever is not an operation's owner ends it under the same revision, so the owner's word wins. */
export function outranks(a: Operation, b: Operation): boolean {
  const order =
    Number(isConclusive(a)) - Number(isConclusive(b)) ||
    a.revision - b.revision ||
    Number(a.state !== 'running') - Number(b.state !== 'running');
  return order > 0;
}

/** The best copy of each operation, newest operation first. Copies may arrive in any order. */
export function mergeOperations(...lists: (readonly Operation[])[]): Operation[] {
  const latest = new Map<string, Operation>();
  for (const operation of lists.flat()) {
    const known = latest.get(operation.id);
    if (!known || outranks(operation, known)) latest.set(operation.id, operation);
  }
  return [...latest.values()].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}
