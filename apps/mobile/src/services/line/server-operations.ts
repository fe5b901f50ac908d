// Operations that the backend carries out or records. The app only submits and watches them.
import {
  MINUTE,
  OPERATION_POLL_MS,
  operationHoldMs,
  operationRoutes,
  operationTopic,
  SECOND,
  type Operation,
  type OperationRequest,
  type OperationStatus,
} from '@modem/core';
import { endOperation } from '@modem/operations';
import { createStore } from 'zustand';
import type { Readable } from '../observable';
import { NetworkError, refusedAs } from '../backend/failures';
import type { OperationLog } from './operation-log';
import type { Scope } from './scope';
import type { Watches } from './watches';

const SUBMIT_TRIES = 2;
const SAME_TAP_MS = 5 * MINUTE;
/** With no socket, a Wi-Fi change is over too soon for the usual poll. */
const EARLY_POLLS_MS = [2, 5].map((seconds) => seconds * SECOND);
/** A screen that opens later than this after the last answer asks again. */
const STATUS_FRESH_MS = 15 * SECOND;

/** The line's timers and firmware offer. */
export type ServerStatus = Omit<OperationStatus, 'operations'>;

export interface ServerOperations {
  /** Null until it is known. */
  status: Readable<ServerStatus | null>;
  refresh(): Promise<ServerStatus>;
  submit(request: OperationRequest): Promise<Operation>;
}

interface Parts {
  log: OperationLog;
  watches: Watches;
  isPhones(id: string): boolean;
  firstLook: Promise<void>;
}

export function followServer(
  scope: Scope,
  { log, watches, isPhones, firstLook }: Parts,
): ServerOperations {
  const { clock, backend, socket, params } = scope;
  const kept = scope.cache([operationRoutes.status.path, params.id]);
  const status = createStore(() => (kept.get() as ServerStatus | undefined) ?? null);
  let heardMs = clock.now();
  let askedMs = -Infinity;
  /** A submission whose reply was lost. Asking for the same again must not make a second one. */
  let unanswered: { id: string; asked: string; atMs: number } | undefined;

  function hear(operations: Operation[]): void {
    heardMs = clock.now();
    log.note(operations.filter(({ id }) => !isPhones(id)));
  }

  async function refresh(): Promise<ServerStatus> {
    askedMs = clock.now();
    const { operations, ...rest } = await backend.api(operationRoutes.status, { params });
    if (scope.signal.aborted) return rest;
    hear(operations);
    status.setState(rest, true);
    kept.set(rest);
    return rest;
  }

  const runningElsewhere = (): Operation[] => log.running().filter(({ id }) => !isPhones(id));

  /** With the backend out of reach, its last word must not hold off changes at home for ever. */
  function giveUpOnUnheard(): void {
    const now = clock.now();
    const unheard = runningElsewhere().filter(
      ({ request }) => now - heardMs > operationHoldMs(request),
    );
    if (unheard.length === 0) return;
    log.note(unheard.map((each) => endOperation(each, 'unknown', 'backend-silent', now)));
  }

  /** Only a running operation, or a timer on screen that is at its end, is polled for. */
  function dueMs(): number {
    if (askedMs === -Infinity) return 0;
    const timers = watches.any() ? (status.getState()?.timers ?? []) : [];
    const ends = timers.map(({ endsAt }) => Date.parse(endsAt));
    const nextMs = runningElsewhere().length > 0 ? 0 : Math.min(...ends);
    return Math.max(askedMs + OPERATION_POLL_MS, nextMs);
  }

  const nudge = scope.repeat('follow operations', async () => {
    await firstLook;
    if (dueMs() <= clock.now()) {
      await scope.quietly(refresh(), 'follow operations');
      giveUpOnUnheard();
    }
    return Math.min(dueMs() - clock.now(), SAME_TAP_MS);
  });

  function askAgain(): void {
    askedMs = -Infinity;
    nudge();
  }

  async function submit(body: OperationRequest): Promise<Operation> {
    const asked = JSON.stringify(body);
    if (unanswered?.asked !== asked || clock.now() - unanswered.atMs > SAME_TAP_MS) {
      unanswered = { id: scope.random.uuid(), asked, atMs: clock.now() };
    }
    const input = { params: { ...params, operationId: unanswered.id }, body };
    for (let tries = 1; ; tries++) {
      try {
        const operation = await backend.api(operationRoutes.submit, input);
        unanswered = undefined;
        hear([operation]);
        for (const ms of EARLY_POLLS_MS) {
          void clock.sleep(ms).then(() => socket.state.getState().connected || askAgain());
        }
        return operation;
      } catch (error) {
        if (refusedAs(error, 'conflict')) askAgain();
        if (!(error instanceof NetworkError) || tries === SUBMIT_TRIES) throw error;
      }
    }
  }

  const isStale = (): boolean => clock.now() - askedMs > STATUS_FRESH_MS;
  scope.onClose(
    kept.onStale(askAgain),
    log.store.subscribe(nudge),
    socket.watch(params.id, operationTopic, (operation) => hear([operation])),
    socket.state.subscribe(({ connected }) => connected && runningElsewhere()[0] && askAgain()),
    backend.state.subscribe((_, before) => before === 'down' && askAgain()),
    watches.store.subscribe((now, before) => now.length > before.length && isStale() && askAgain()),
  );
  return { status, refresh, submit };
}
