// Operations that the backend carries out or records. The app only submits and watches them.
import {
  isConclusive,
  MINUTE,
  OPERATION_POLL_MS,
  operationHoldMs,
  operationRoutes,
  operationTopic,
  SECOND,
  sentOrStartedMs,
  type Operation,
  type OperationRequest,
  type OperationStatus,
} from '@modem/core';
import { createJob, endOperation } from '@modem/operations';
import { createStore } from 'zustand';
import type { Readable } from '../observable';
import { NetworkError, refusedAs } from '../backend/failures';
import type { BackendClock } from './backend-clock';
import { IN_DOUBT, type OperationLog } from './operation-log';
import type { Scope } from './scope';
import type { Watches } from './watches';

const SUBMIT_TRIES = 2;
/** The revision of a submission that the backend has not answered, which any word of its own replaces. */
const UNANSWERED = -1;
const LONGEST_REST_MS = 5 * MINUTE;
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
  /** Takes back one that waits for the modem's report. It still runs if that came too late. */
  cancel(id: string): Promise<Operation>;
}

interface Parts {
  backendClock: BackendClock;
  log: OperationLog;
  watches: Watches;
  isPhones(id: string): boolean;
  firstLook: Promise<void>;
}

export function followServer(
  scope: Scope,
  { log, watches, isPhones, firstLook, backendClock }: Parts,
): ServerOperations {
  const { clock, backend, socket, params } = scope;
  const kept = scope.cache([operationRoutes.status.path, params.id]);
  const status = createStore(() => (kept.get() as ServerStatus | undefined) ?? null);
  let heardMs = -Infinity;
  let askedMs = -Infinity;
  let submitting: string | undefined;
  const inDoubt = (): Operation[] => log.inDoubt(backendClock.now());

  function hear(operations: Operation[]): void {
    heardMs = clock.now();
    const goesOn = ({ id }: Operation): boolean =>
      operations.some((each) => each.id === id && each.state === 'running');
    const givenUp = log.all().filter(({ problem }) => problem === 'backend-silent');
    for (const { id } of givenUp.filter(goesOn)) log.forget(id);
    log.note(operations.filter((each) => !isPhones(each.id) || isConclusive(each)));
  }

  /** For one that the backend no longer lists, or that may never have reached it. */
  async function askAbout(operation: Operation): Promise<void> {
    const { id: operationId, revision } = operation;
    try {
      hear([await backend.api(operationRoutes.get, { params: { ...params, operationId } })]);
    } catch (error) {
      if (!refusedAs(error, 'not-found')) throw error;
      if (revision !== UNANSWERED) return log.forget(operationId);
      log.note([endOperation(operation, 'failed', 'expired', backendClock.now())]);
    }
  }

  async function refresh(): Promise<ServerStatus> {
    askedMs = clock.now();
    await log.ready;
    const awaited = [...new Set([...log.running(), ...inDoubt()])].filter(
      ({ id }) => id !== submitting && !isPhones(id),
    );
    const { operations, ...rest } = await backend.api(operationRoutes.status, { params });
    if (scope.signal.aborted) return rest;
    hear(operations);
    status.setState(rest, true);
    kept.set(rest);
    const unlisted = awaited.filter(({ id }) => !operations.some((listed) => listed.id === id));
    await Promise.all(unlisted.map(askAbout));
    return rest;
  }

  const runningElsewhere = (): Operation[] => log.running().filter(({ id }) => !isPhones(id));

  /** With the backend out of reach, its last word must not hold off changes at home for ever. */
  function giveUpOnUnheard(): void {
    const [now, silentMs] = [backendClock.now(), clock.now() - heardMs];
    const unheard = runningElsewhere().filter(
      (each) => Math.min(silentMs, now - sentOrStartedMs(each)) > operationHoldMs(each.request),
    );
    if (unheard.length === 0) return;
    log.note(unheard.map((each) => endOperation(each, 'unknown', 'backend-silent', now)));
  }

  /** Only an unsettled operation, or a timer on screen that is at its end, is polled for. */
  function dueMs(): number {
    if (askedMs === -Infinity) return 0;
    const timers = watches.any() ? (status.getState()?.timers ?? []) : [];
    const ends = timers.map(({ endsAt }) => Date.parse(endsAt) - backendClock.now() + clock.now());
    if (watches.any() && inDoubt().length > 0) ends.push(askedMs + IN_DOUBT.everyMs);
    const nextMs = runningElsewhere().length > 0 ? 0 : Math.min(...ends);
    return Math.max(askedMs + OPERATION_POLL_MS, nextMs);
  }

  const nudge = scope.repeat('follow operations', async () => {
    await firstLook;
    if (dueMs() <= clock.now()) {
      await scope.quietly(refresh(), 'follow operations');
      giveUpOnUnheard();
    }
    return Math.min(dueMs() - clock.now(), LONGEST_REST_MS);
  });

  function askAgain(): void {
    askedMs = -Infinity;
    nudge();
  }

  /** Gives null if no answer came, in which case the request may still have arrived. */
  async function send(operationId: string, body: OperationRequest): Promise<Operation | null> {
    for (let tries = 0; tries < SUBMIT_TRIES; tries++) {
      try {
        return await backend.api(operationRoutes.submit, {
          params: { ...params, operationId },
          body,
        });
      } catch (error) {
        if (error instanceof NetworkError) continue;
        if (tries > 0) break;
        log.forget(operationId);
        if (refusedAs(error, 'conflict')) askAgain();
        throw error;
      }
    }
    return null;
  }

  /** It is stored first, so that neither a lost reply nor a killed app leaves it unknown here. */
  async function submit(request: OperationRequest): Promise<Operation> {
    const id = (submitting = scope.random.uuid());
    const job = createJob(
      { id, lineId: params.id, request, route: 'remote', origin: 'customer' },
      backendClock.now(),
    );
    const asked = { ...job.operation, revision: UNANSWERED };
    await log.noteAsked(asked, request);
    const operation = await send(id, request).finally(() => (submitting = undefined));
    if (!operation) return asked;
    hear([operation]);
    for (const ms of EARLY_POLLS_MS) {
      void clock.sleep(ms).then(() => socket.state.getState().connected || askAgain());
    }
    return operation;
  }

  async function cancel(operationId: string): Promise<Operation> {
    const input = { params: { ...params, operationId } };
    const operation = await backend.api(operationRoutes.cancel, input);
    hear([operation]);
    return operation;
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
  return { status, refresh, submit, cancel };
}
