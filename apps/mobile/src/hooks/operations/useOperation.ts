import { MINUTE, type Operation, type OperationRequest } from '@modem/core';
import { useRef, useState } from 'react';
import { reportUnexpected } from '@/services/errors.service';
import { dismissOperation, startOperation } from '@/services/operations.service';
import { useOperationsStore } from '@/stores/operations.store';
import { useOperationWords } from './useOperationWords';

/** How long a bad outcome that nobody saw, as with the app closed, is still worth showing. */
const RECALL_MS = 30 * MINUTE;

export interface OperationControl {
  /** The newest that was started here or matches, while it runs and until it is dismissed. */
  operation: Operation | null;
  running: boolean;
  starting: boolean;
  /** Why the last start was refused, in the customer's words. */
  error: string | null;
  /** Gives null if it was refused. */
  start(request: OperationRequest): Promise<Operation | null>;
  /** Asks again for the same. Absent where that needs a password which this screen never had. */
  retry: (() => void) | undefined;
  dismiss(): void;
}

function repeatOf({ request }: Operation): OperationRequest | undefined {
  if (!('changes' in request)) return request;
  if (request.changes.some(({ newPassword }) => newPassword)) return undefined;
  return { ...request, changes: request.changes.map(({ newPassword, ...change }) => change) };
}

/** Starts a change to the modem and follows it. `match` adopts those started elsewhere. */
export function useOperation(match?: (operation: Operation) => boolean): OperationControl {
  const words = useOperationWords();
  const { operations, dismissed } = useOperationsStore();
  const [openedAt] = useState(Date.now);
  const [own, setOwn] = useState<{ id: string; request: OperationRequest }>();
  const [watchedId, setWatchedId] = useState<string>();
  const [starting, setStarting] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const pending = useRef<Promise<Operation | null> | null>(null);

  const newest = operations.find((each) => each.id === own?.id || match?.(each));
  const running = newest?.state === 'running';
  if (running && watchedId !== newest.id) setWatchedId(newest.id);
  const unseenTrouble =
    newest?.state !== 'done' &&
    newest?.origin === 'customer' &&
    openedAt - Date.parse(newest.finishedAt ?? '') < RECALL_MS;
  const followed = newest && (newest.id === own?.id || newest.id === watchedId || unseenTrouble);
  const operation = followed && (running || !dismissed.includes(newest.id)) ? newest : null;

  async function attempt(request: OperationRequest): Promise<Operation | null> {
    setStarting(true);
    setError(null);
    try {
      const started = await startOperation(request);
      setOwn({ id: started.id, request });
      return started;
    } catch (cause) {
      reportUnexpected(cause, 'start an operation');
      setError(words.refusal(cause));
      return null;
    } finally {
      pending.current = null;
      setStarting(false);
    }
  }

  const start = (request: OperationRequest) => (pending.current ??= attempt(request));
  const again = operation && (operation.id === own?.id ? own.request : repeatOf(operation));

  return {
    operation,
    running,
    starting,
    error,
    start,
    retry: again ? () => void start(again) : undefined,
    dismiss() {
      setError(null);
      if (operation && !running) dismissOperation(operation.id);
    },
  };
}
