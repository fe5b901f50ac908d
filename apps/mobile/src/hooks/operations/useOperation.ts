import { MINUTE, type Operation, type OperationRequest } from '@modem/core';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { reportUnexpected } from '@/services/backend/errors';
import { useOpenLine } from '../session/useLine';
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
  /** Asks again for the same. Absent where that needs a password which this phone never had. */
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
  const line = useOpenLine().operations;
  const { operations, requests, dismissed } = useStore(line.store);
  const [openedAt] = useState(Date.now);
  const [ownId, setOwnId] = useState<string>();
  const [watchedId, setWatchedId] = useState<string>();
  const [starting, setStarting] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const pending = useRef<Promise<Operation | null> | null>(null);

  const candidates = operations.filter((each) => each.id === ownId || match?.(each));
  const active = candidates.find(({ state }) => state === 'running');
  if (active && watchedId !== active.id) setWatchedId(active.id);
  const [newest] = candidates;
  const unseenTrouble =
    newest?.state !== 'done' &&
    newest?.origin === 'customer' &&
    openedAt - Date.parse(newest.finishedAt ?? '') < RECALL_MS;
  const ended = candidates.find(({ id }) => id === watchedId) ?? (unseenTrouble ? newest : null);
  const operation = active ?? (ended && !dismissed.includes(ended.id) ? ended : null);
  const running = active !== undefined;

  async function attempt(request: OperationRequest): Promise<Operation | null> {
    setStarting(true);
    setError(null);
    try {
      const started = await line.start(request);
      setOwnId(started.id);
      setWatchedId(started.id);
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
  const asked = requests.find(({ id }) => id === operation?.id)?.request;
  const again = operation && (asked ?? repeatOf(operation));

  return {
    operation,
    running,
    starting,
    error,
    start,
    retry: again ? () => void start(again) : undefined,
    dismiss() {
      setError(null);
      if (operation && !running) line.dismiss(operation.id);
    },
  };
}
