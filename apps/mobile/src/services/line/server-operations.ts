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
import { focusManager, queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { startWhenSettled } from '@/stores/launch.store';
import { currentLine } from '@/stores/line.store';
import { knownOperations, noteOperations } from '@/stores/operations.store';
import { api, NetworkError, refusedAs } from '../backend/api';
import { queryClient, routeKey } from '../backend/query';
import { useSocketStore, watchTopic } from '../backend/socket';

const SUBMIT_TRIES = 2;
const SAME_TAP_MS = 5 * MINUTE;
/** With no socket, a Wi-Fi change is over too soon for the usual poll. */
const EARLY_POLLS_MS = [2, 5].map((seconds) => seconds * SECOND);

let isPhones: (id: string) => boolean = () => false;

let heardAtMs = 0;

function hear(operations: Operation[]): void {
  heardAtMs = Date.now();
  const lineId = currentLine()?.id;
  noteOperations(operations.filter((each) => each.lineId === lineId && !isPhones(each.id)));
}

/** The line's timers and firmware offer. Its operations go to the store, which is never stale. */
export const operationStatusQuery = (lineId: string) =>
  queryOptions({
    queryKey: routeKey(operationRoutes.status, lineId),
    queryFn: async (): Promise<Omit<OperationStatus, 'operations'>> => {
      const { operations, ...rest } = await api(operationRoutes.status, { params: { id: lineId } });
      hear(operations);
      return rest;
    },
    meta: { persist: true },
  });

const refreshStatus = (lineId: string): Promise<void> =>
  queryClient.prefetchQuery({ ...operationStatusQuery(lineId), staleTime: 0 });

/** A submission whose reply was lost. Asking for the same again must not make a second one. */
let unanswered: { id: string; asked: string; atMs: number } | undefined;

export async function submitToServer(lineId: string, body: OperationRequest): Promise<Operation> {
  const asked = JSON.stringify([lineId, body]);
  if (unanswered?.asked !== asked || Date.now() - unanswered.atMs > SAME_TAP_MS) {
    unanswered = { id: randomUUID(), asked, atMs: Date.now() };
  }
  const params = { id: lineId, operationId: unanswered.id };
  for (let tries = 1; ; tries++) {
    try {
      const operation = await api(operationRoutes.submit, { params, body });
      unanswered = undefined;
      hear([operation]);
      for (const ms of EARLY_POLLS_MS) {
        setTimeout(() => !useSocketStore.getState().connected && pollIfRunning(lineId), ms);
      }
      return operation;
    } catch (error) {
      if (refusedAs(error, 'conflict')) void refreshStatus(lineId);
      if (!(error instanceof NetworkError) || tries === SUBMIT_TRIES) throw error;
    }
  }
}

const runningElsewhere = (): Operation[] =>
  knownOperations().filter(({ id, state }) => state === 'running' && !isPhones(id));

/** With the backend out of reach, its last word must not hold off changes at home for ever. */
function giveUpOnUnheard(): void {
  const now = Date.now();
  const unheard = runningElsewhere().filter(
    ({ request }) => now - heardAtMs > operationHoldMs(request),
  );
  if (unheard.length === 0) return;
  noteOperations(unheard.map((each) => endOperation(each, 'unknown', 'backend-silent', now)));
}

function pollIfRunning(lineId: string): void {
  if (runningElsewhere().length === 0 || currentLine()?.id !== lineId) return;
  void refreshStatus(lineId).then(giveUpOnUnheard);
}

function follow(lineId: string): (() => void)[] {
  void queryClient.prefetchQuery({ ...operationStatusQuery(lineId), staleTime: 2 * SECOND });
  const poll = setInterval(() => pollIfRunning(lineId), OPERATION_POLL_MS);
  return [
    () => clearInterval(poll),
    watchTopic(lineId, operationTopic, (operation) => hear([operation])),
    useSocketStore.subscribe(({ connected }) => connected && pollIfRunning(lineId)),
    focusManager.subscribe((focused) => focused && pollIfRunning(lineId)),
  ];
}

/** Follows the line's operations by socket, and by polling while one runs. Returns its stop. */
export function watchServerOperations(
  lineId: string,
  ownedByPhone: (id: string) => boolean,
): () => void {
  isPhones = ownedByPhone;
  const stop = startWhenSettled(() => follow(lineId));
  return () => {
    stop();
    unanswered = undefined;
  };
}
