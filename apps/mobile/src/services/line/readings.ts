// The one place that chooses between the LAN and the backend.
import {
  factsOfPlan,
  lineRoutes,
  mergeReadings,
  MINUTE,
  readingTimeMs,
  serialsDiffer,
  toSnapshot,
  type Capability,
  type Line,
  type LineSnapshot,
  type PartName,
  type Reading,
  type Snapshot,
  type Source,
} from '@modem/core';
import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import { currentLine } from '@/stores/line.store';
import { isAtHome, modeOf, readsLocally, useModeStore, type ModeState } from '@/stores/mode.store';
import { api } from '../backend/api';
import { reportUnexpected } from '../backend/errors';
import { lanDriver } from './lan-link';
import { storedLocalReading } from './local-reading';
import { FRESH, queryClient, routeKey } from '../backend/query';

export { onLocalReading } from './local-reading';

/** Lines whose modem was woken since launch. */
const woken = new Set<string>();

export const remoteSnapshotQuery = (lineId: string) =>
  queryOptions({
    queryKey: routeKey(lineRoutes.snapshot, lineId),
    queryFn: async (): Promise<LineSnapshot> => {
      // The first answer must be instant. Later ones replace data on screen, and can wait.
      const mode = useModeStore.getState();
      const patient = woken.has(lineId) && modeOf(mode) !== 'connecting' && !readsLocally(mode);
      woken.add(lineId);
      const query = { wake: patient ? 'now' : 'watch' } as const;
      return api(lineRoutes.snapshot, { params: { id: lineId }, query });
    },
    // An answer stored before this launch may be of a modem since replaced.
    staleTime: () => (woken.has(lineId) ? FRESH.briefly : 0),
    meta: { persist: true },
    gcTime: Infinity,
  });

/** Longer than any screen's polling, so that a part does not alternate between the routes. */
const LOCAL_HOLDS_MS = 4 * MINUTE;

let last: { inputs: unknown[]; snapshot: Snapshot } | undefined;

/** Merges both routes' readings and judges them. Parts that did not change keep their identity. */
export function combine(
  line: Line,
  local: Reading | undefined,
  remote: LineSnapshot | undefined,
  mode: ModeState,
): Snapshot | null {
  if (!local && !remote) return null;
  const live = ['local', 'remote'].includes(modeOf(mode));
  const inputs = [line, local, remote, live, readsLocally(mode), isAtHome(mode)];
  if (last?.inputs.every((input, index) => input === inputs[index])) return last.snapshot;

  // What was read from a modem since replaced says nothing of the present one.
  const outdated =
    !readsLocally(mode) && serialsDiffer(local?.modem?.serial, remote?.modem?.serial);
  const liveSinceMs = readsLocally(mode) ? Date.now() - LOCAL_HOLDS_MS : Infinity;
  const reading = mergeReadings(outdated ? null : (local ?? null), remote ?? null, liveSinceMs);
  // A cached reading is judged as of its own time, which the screen shows beside it.
  const nowMs = (live ? null : readingTimeMs(reading)) ?? Date.now();
  const facts = remote?.facts ?? factsOfPlan(line);
  const fresh = toSnapshot(reading, facts, nowMs, isAtHome(mode));
  last = { inputs, snapshot: replaceEqualDeep(last?.snapshot, fresh) };
  return last.snapshot;
}

const cachedRemote = (lineId: string) =>
  queryClient.getQueryData(remoteSnapshotQuery(lineId).queryKey);

export function currentSnapshot(): Snapshot | null {
  const line = currentLine();
  if (!line) return null;
  return combine(line, storedLocalReading(line.id), cachedRemote(line.id), useModeStore.getState());
}

export function chooseRoute(
  capability: Capability,
  { lan, backend }: ModeState,
  remoteCapabilities: Capability[] | undefined,
): Source | null {
  if (lan.status === 'local' && lan.capabilities?.includes(capability)) return 'local';
  return backend === 'up' && remoteCapabilities?.includes(capability) ? 'remote' : null;
}

/** The route that can do something right now: the LAN where it can, otherwise the backend. */
export function routeFor(capability: Capability): Source | null {
  const line = currentLine();
  const remote = line ? cachedRemote(line.id) : undefined;
  return chooseRoute(capability, useModeStore.getState(), remote?.capabilities);
}

const askedAtMs = new Map<string, number>();

/** When a part was last asked of the LAN, whatever came of it. */
export const lastAskedMs = (lineId: string, part: PartName): number =>
  askedAtMs.get(`${lineId} ${part}`) ?? 0;

export const forgetAsked = (): void => askedAtMs.clear();

/** Reads parts on the LAN if it is there. A failure shows through the mode, so none is thrown. */
export async function readLocally(lineId: string, parts: readonly PartName[]): Promise<void> {
  if (parts.length === 0 || !readsLocally(useModeStore.getState())) return;
  for (const part of parts) askedAtMs.set(`${lineId} ${part}`, Date.now());
  await lanDriver(lineId)
    .read(parts)
    .catch((error: unknown) => reportUnexpected(error, 'read the modem'));
}

const EVERYDAY_PARTS: readonly PartName[] = ['modem', 'line', 'traffic', 'networks', 'devices'];

/** Reads again by both routes, as after a change. It waits only for the route in use. */
export async function refreshModem(parts = EVERYDAY_PARTS): Promise<void> {
  const line = currentLine();
  if (!line) return;
  const remote = queryClient.prefetchQuery({ ...remoteSnapshotQuery(line.id), staleTime: 0 });
  await (readsLocally(useModeStore.getState()) ? readLocally(line.id, parts) : remote);
}

/** Takes the backend's reading, whichever route is in use. `now` has it read the modem first. */
export async function readRemotely(lineId: string, wake: 'now' | 'never'): Promise<void> {
  const snapshot = await api(lineRoutes.snapshot, { params: { id: lineId }, query: { wake } });
  queryClient.setQueryData(remoteSnapshotQuery(lineId).queryKey, snapshot);
}
