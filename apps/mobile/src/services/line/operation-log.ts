// What is known of the line's operations, whoever carries them out.
import { mergeOperations, type Operation } from '@modem/core';
import { createStore } from 'zustand';
import type { Readable, Stop } from '../observable';
import type { Scope } from './scope';

const KEPT = 50;
const DISMISSED_KEY = 'operations.dismissed';
const DISMISSED_KEPT = 20;

export interface OperationsState {
  /** Newest first. */
  operations: Operation[];
  /** Ids whose outcome the customer has put away. */
  dismissed: string[];
}

export interface OperationLog {
  store: Readable<OperationsState>;
  all(): Operation[];
  running(): Operation[];
  note(operations: readonly Operation[]): void;
  dismiss(id: string): void;
  /** Calls back when an operation that was running is no longer. */
  onEnded(listener: (operation: Operation) => void): Stop;
}

export function createOperationLog({ storage, quietly }: Scope): OperationLog {
  const store = createStore<OperationsState>(() => ({ operations: [], dismissed: [] }));
  const all = (): Operation[] => store.getState().operations;
  void quietly(
    storage
      .get<string[]>(DISMISSED_KEY)
      .then((dismissed) => dismissed && store.setState({ dismissed })),
    'load dismissed outcomes',
  );

  return {
    store,
    all,
    running: () => all().filter(({ state }) => state === 'running'),
    note: (operations) =>
      store.setState({ operations: mergeOperations(all(), operations).slice(0, KEPT) }),
    dismiss(id) {
      const dismissed = [id, ...store.getState().dismissed].slice(0, DISMISSED_KEPT);
      store.setState({ dismissed });
      void quietly(storage.set(DISMISSED_KEY, dismissed), 'store dismissed outcomes');
    },
    onEnded: (listener) =>
      store.subscribe((now, before) => {
        for (const operation of now.operations) {
          const earlier = before.operations.find(({ id }) => id === operation.id);
          if (earlier?.state === 'running' && operation.state !== 'running') listener(operation);
        }
      }),
  };
}
