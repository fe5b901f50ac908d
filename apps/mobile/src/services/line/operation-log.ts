// Every operation that this phone has heard of, whoever carries it out. It is stored, so that an
// update still holds off a restart after a relaunch with no backend.
import {
  awaitsEvidence,
  HOUR,
  mergeOperations,
  SECOND,
  type Operation,
  type OperationRequest,
} from '@modem/core';
import { createStore } from 'zustand';
import type { Readable, Stop } from '../observable';
import type { Scope } from './scope';

/** How often to look for the outcome of an operation that ended unconfirmed, and for how long. */
export const IN_DOUBT = { everyMs: 30 * SECOND, forMs: HOUR };
const KEPT = 50;
const REQUESTS_KEPT = 4;
const DISMISSED_KEY = 'operations.dismissed';
const DISMISSED_KEPT = 20;

interface Heard {
  /** Newest first. */
  operations: Operation[];
  /** The last Wi-Fi changes that were asked for on this phone, with their passphrases. */
  requests: { id: string; request: OperationRequest }[];
}

export interface OperationsState extends Heard {
  /** Ids whose outcome the customer has put away. */
  dismissed: string[];
}

export interface OperationLog {
  store: Readable<OperationsState>;
  /** Resolves once what was stored is known again. */
  ready: Promise<void>;
  all(): Operation[];
  running(): Operation[];
  /** Those whose outcome is worth asking after. Older ones wait for what the screens read. */
  inDoubt(backendMs: number): Operation[];
  requestOf(id: string): OperationRequest | undefined;
  note(operations: readonly Operation[]): void;
  /** Notes one that this phone is about to start, and resolves once that is stored. */
  noteAsked(operation: Operation, request: OperationRequest): Promise<void>;
  forget(id: string): void;
  dismiss(id: string): void;
  /** Calls back when an operation ends, and again if its outcome is corrected. */
  onEnded(listener: (operation: Operation) => void): Stop;
}

export function createOperationLog({ storage, quietly, params, signal }: Scope): OperationLog {
  const key = `operations.heard.${params.id}`;
  const store = createStore<OperationsState>(() => ({
    operations: [],
    requests: [],
    dismissed: [],
  }));
  const all = (): Operation[] => store.getState().operations;
  const merged = (more: readonly Operation[]): Operation[] =>
    mergeOperations(all(), more).slice(0, KEPT);

  async function load(): Promise<void> {
    const [heard, dismissed] = await Promise.all([
      storage.get<Heard>(key),
      storage.get<string[]>(DISMISSED_KEY),
    ]);
    store.setState({
      operations: merged(heard?.operations ?? []),
      requests: heard?.requests ?? [],
      dismissed: dismissed ?? [],
    });
  }
  const ready = quietly(load(), 'load operations');

  async function save(): Promise<void> {
    await ready;
    const { operations, requests } = store.getState();
    // Sign-out may have wiped the phone meanwhile.
    if (!signal.aborted) await storage.set(key, { operations, requests } satisfies Heard);
  }

  function keep(operations: Operation[]): void {
    const before = all();
    if (operations.length === before.length && operations.every((each, at) => each === before[at]))
      return;
    store.setState({ operations });
    void quietly(save(), 'store operations');
  }

  return {
    store,
    ready,
    all,
    running: () => all().filter(({ state }) => state === 'running'),
    inDoubt: (backendMs) =>
      all()
        .filter(awaitsEvidence)
        .filter(
          ({ finishedAt }) => !finishedAt || backendMs - Date.parse(finishedAt) < IN_DOUBT.forMs,
        ),
    requestOf: (id) => store.getState().requests.find((each) => each.id === id)?.request,
    note: (operations) => keep(merged(operations)),
    noteAsked(operation, request) {
      const own = 'changes' in request ? [{ id: operation.id, request }] : [];
      const requests = [...own, ...store.getState().requests].slice(0, REQUESTS_KEPT);
      store.setState({ operations: merged([operation]), requests });
      return save();
    },
    forget: (id) => keep(all().filter((operation) => operation.id !== id)),
    dismiss(id) {
      const dismissed = [id, ...store.getState().dismissed].slice(0, DISMISSED_KEPT);
      store.setState({ dismissed });
      void quietly(storage.set(DISMISSED_KEY, dismissed), 'store dismissed outcomes');
    },
    onEnded: (listener) =>
      store.subscribe((now, before) => {
        for (const operation of now.operations.filter(({ state }) => state !== 'running')) {
          const earlier = before.operations.find(({ id }) => id === operation.id);
          if (earlier && earlier.state !== operation.state) listener(operation);
        }
      }),
  };
}
