import { mergeOperations, type Operation } from '@modem/core';
import { create } from 'zustand';

const KEPT = 50;

interface OperationsState {
  /** What is known of the open line's operations, whoever carries them out. Newest first. */
  operations: Operation[];
  /** Ids whose outcome the customer has put away. */
  dismissed: string[];
}

export const NO_OPERATIONS: OperationsState = { operations: [], dismissed: [] };

export const useOperationsStore = create<OperationsState>(() => NO_OPERATIONS);

export const knownOperations = (): Operation[] => useOperationsStore.getState().operations;

export function noteOperations(operations: readonly Operation[]): void {
  useOperationsStore.setState((state) => ({
    operations: mergeOperations(state.operations, operations).slice(0, KEPT),
  }));
}

/** Calls back when an operation that was running is no longer. */
export const onOperationEnded = (callback: (operation: Operation) => void): (() => void) =>
  useOperationsStore.subscribe((now, before) => {
    for (const operation of now.operations) {
      const earlier = before.operations.find(({ id }) => id === operation.id);
      if (earlier?.state === 'running' && operation.state !== 'running') callback(operation);
    }
  });
