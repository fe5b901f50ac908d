// What each route has said of the modem, and which of it has been put in doubt since.
import {
  ALL_PARTS,
  isLineOffline,
  lineRoutes,
  lineSnapshotSchema,
  readingSchema,
  serialsDiffer,
  updateReading,
  type LineFacts,
  type LineSnapshot,
  type PartName,
  type Reading,
} from '@modem/core';
import { createStore } from 'zustand';
import type { Readable } from '../observable';
import { onlyParts } from './parts';
import type { Scope } from './scope';

export type Wake = 'watch' | 'now';
type Times = Partial<Record<PartName, number>>;

export interface ReadingsState {
  openedMs: number;
  /** Everything that this phone has read on the LAN, each part with its own time. */
  local: Reading | null;
  remote: LineSnapshot | null;
  /** Of the backend's last answer. Null while `remote` is the one stored before this launch. */
  answer: {
    askedMs: number;
    atMs: number;
    /** This phone's clock, less the backend's. */
    skewMs: number;
    /** When the backend was last asked to try the modem itself. */
    wokenMs: number | null;
  } | null;
  /** Why the backend's last answer failed. */
  error: Error | null;
  /** The last sign of trouble for each part. What was observed before it is old. */
  doubtedMs: Times;
  /** When each route last began an attempt that is over, whatever came of it. */
  triedMs: { local: Times; remote: number };
}

export interface Readings {
  store: Readable<ReadingsState>;
  noteLocal(reading: Reading): void;
  /** Takes from a brief reading only the parts of which no fuller one is known. */
  noteBrief(reading: Reading): void;
  noteTriedLocally(parts: readonly PartName[], atMs: number): void;
  noteTriedRemotely(atMs: number): void;
  noteDns(dns: LineFacts['dns']): void;
  /** Asks the backend. A failure is kept in the state too. */
  fetchRemote(wake: Wake): Promise<void>;
  doubt(parts?: readonly PartName[]): void;
}

const stamped = (times: Times, parts: readonly PartName[], atMs: number): Times => ({
  ...times,
  ...Object.fromEntries(parts.map((part) => [part, atMs])),
});

/** A look-up and a reading that were asked for together can arrive in either order. */
const withNewerDns = (remote: LineSnapshot, dns?: LineFacts['dns']): LineSnapshot =>
  dns && dns.at > (remote.facts.dns?.at ?? '')
    ? { ...remote, facts: { ...remote.facts, dns } }
    : remote;

export const remoteKey = (lineId: string): string[] => [lineRoutes.snapshot.path, lineId];

export function createReadings(scope: Scope): Readings {
  const { clock, backend, params, signal } = scope;
  const keptLocal = scope.cache(['local-reading', params.id]);
  const keptRemote = scope.cache(remoteKey(params.id));
  const store = createStore<ReadingsState>(() => ({
    openedMs: clock.now(),
    local: readingSchema.safeParse(keptLocal.get()).data ?? null,
    remote: lineSnapshotSchema.safeParse(keptRemote.get()).data ?? null,
    answer: null,
    error: null,
    doubtedMs: {},
    triedMs: { local: {}, remote: -Infinity },
  }));

  /** What was read from a modem since replaced says nothing of the present one. */
  function localOf({ modem }: Reading): Reading | null {
    const { local } = store.getState();
    return serialsDiffer(local?.modem?.serial, modem?.serial) ? null : local;
  }

  function noteLocal(reading: Reading): void {
    if (signal.aborted) return;
    const before = localOf(reading);
    const local = updateReading(before, reading);
    const turned =
      before?.line && reading.line && isLineOffline(before.line) !== isLineOffline(reading.line);
    const others = turned ? ALL_PARTS.filter((part) => !reading.parts[part]) : [];
    store.setState(({ doubtedMs }) => ({
      local,
      doubtedMs: others.length ? stamped(doubtedMs, others, clock.now()) : doubtedMs,
    }));
    keptLocal.set(local);
  }

  async function fetchRemote(wake: Wake): Promise<void> {
    const askedMs = clock.now();
    const isOvertaken = (): boolean => askedMs < (store.getState().answer?.askedMs ?? -Infinity);
    try {
      const remote = await backend.api(lineRoutes.snapshot, { params, query: { wake } });
      if (signal.aborted) return;
      const { answer, remote: known } = store.getState();
      // A wake that ends after a later, quicker call still has the newer reading.
      if (isOvertaken() && (remote.servedAt ?? '') <= (known?.servedAt ?? '')) return;
      const atMs = clock.now();
      const skewMs = remote.servedAt ? atMs - Date.parse(remote.servedAt) : 0;
      const wokenMs = wake === 'now' ? askedMs : (answer?.wokenMs ?? null);
      store.setState({
        remote: withNewerDns(remote, known?.facts.dns),
        answer: { askedMs, atMs, skewMs, wokenMs },
        error: null,
      });
      keptRemote.set(remote);
    } catch (error) {
      if (!isOvertaken()) store.setState({ error: error as Error });
      throw error;
    }
  }

  return {
    store,
    noteLocal,
    noteBrief(reading) {
      const known = localOf(reading);
      const unknown = ALL_PARTS.filter((part) => !known?.parts[part]);
      if (unknown.some((part) => reading.parts[part])) noteLocal(onlyParts(reading, unknown));
    },
    noteTriedLocally: (parts, atMs) =>
      store.setState(({ triedMs }) => ({
        triedMs: { ...triedMs, local: stamped(triedMs.local, parts, atMs) },
      })),
    noteTriedRemotely: (atMs) =>
      store.setState(({ triedMs }) => ({
        triedMs: { ...triedMs, remote: Math.max(triedMs.remote, atMs) },
      })),
    noteDns: (dns) =>
      store.setState(({ remote }) => ({ remote: remote && withNewerDns(remote, dns) })),
    fetchRemote,
    doubt: (parts = ALL_PARTS) =>
      store.setState(({ doubtedMs }) => ({ doubtedMs: stamped(doubtedMs, parts, clock.now()) })),
  };
}
