import {
  ApiError,
  lanBlockObstacle,
  ModemError,
  operationConflict,
  operationRequestSchema,
  takesModemDown,
  type Operation,
  type OperationRequest,
} from '@modem/core';
import { serialQueue } from '@modem/drivers';
import { randomUUID } from 'expo-crypto';
import { i18n } from '@/i18n';
import { useModeStore, type ModeState } from '@/stores/mode.store';
import {
  knownOperations,
  NO_OPERATIONS,
  onOperationEnded,
  useOperationsStore,
} from '@/stores/operations.store';
import { NetworkError, refusedAs } from '../backend/api';
import { keepAwake } from '../platform/background-work';
import { inBackground, reportUnexpected } from '../backend/errors';
import { recallLan } from './lan-memory';
import { lanDriver } from './lan-link';
import { currentSnapshot, refreshModem, remoteSnapshotQuery } from './readings';
import { operationNotice } from '../platform/notice';
import { notify } from '../backend/notifications';
import { routeForRequest } from './routing';
import { flushOutbox } from '../backend/outbox';
import { createPhoneRunner, type PhoneRunner } from './phone-runner';
import { queryClient, reloadLine } from '../backend/query';
import { submitToServer, watchServerOperations } from './server-operations';
import { accountStorage } from '../platform/storage';

const DISMISSED_KEY = 'operations.dismissed';
const DISMISSED_KEPT = 20;

let open: { lineId: string; runner: PhoneRunner; submitted: Set<string> } | undefined;
const oneStartAtATime = serialQueue();

/** This phone's unfinished work: what it runs itself, and restarts and updates that it asked for. */
function followedOperation(): Operation | undefined {
  return knownOperations().find(
    ({ id, state, request }) =>
      state === 'running' &&
      (open?.runner.owns(id) || (open?.submitted.has(id) && takesModemDown(request))),
  );
}

let awakeFor: string | null = null;

function stayAwakeIfNeeded(): void {
  const kind = followedOperation()?.request.kind;
  const title = kind ? i18n.t(`operations:running.${kind}`) : null;
  if (title === awakeFor) return;
  awakeFor = title;
  inBackground(keepAwake(title), 'keep awake');
}

async function afterEnd({ id, lineId, request, state, sentAt }: Operation): Promise<void> {
  inBackground(refreshModem(), 'read after a change');
  void reloadLine(lineId);
  if (!open?.runner.owns(id)) return;

  // The backend announces its own operations by push.
  if (sentAt && takesModemDown(request))
    await notify(operationNotice(id, request.kind, state), lineId);
  // Backups and the activity list change once the report is in.
  await flushOutbox();
  await reloadLine(lineId);
}

/** Resumes and follows a line's operations. Returns the function that stops. */
export function startOperations(lineId: string): () => void {
  const runner = createPhoneRunner(lineId);
  open = { lineId, runner, submitted: new Set() };
  inBackground(runner.ready, 'resume operations');
  inBackground(
    accountStorage
      .get<string[]>(DISMISSED_KEY)
      .then((dismissed) => dismissed && useOperationsStore.setState({ dismissed })),
    'load dismissed outcomes',
  );
  const stops = [
    runner.stop,
    watchServerOperations(lineId, runner.owns),
    onOperationEnded((operation) => inBackground(afterEnd(operation), 'end an operation')),
    useOperationsStore.subscribe(stayAwakeIfNeeded),
  ];
  return () => {
    stops.forEach((stop) => stop());
    open = undefined;
    useOperationsStore.setState(NO_OPERATIONS);
    stayAwakeIfNeeded();
  };
}

/** Just after the first login they are not known yet, which must not send the change the long way. */
async function modeWithCapabilities(lineId: string): Promise<ModeState> {
  const mode = useModeStore.getState();
  if (mode.lan.status !== 'local' || mode.lan.capabilities?.length !== 0) return mode;
  const capabilities = await lanDriver(lineId)
    .capabilities()
    .catch(() => []);
  return { ...mode, lan: { ...mode.lan, capabilities } };
}

async function isBeyondLan(lineId: string, request: OperationRequest): Promise<boolean> {
  if (request.kind !== 'block') return false;
  const device = currentSnapshot()?.devices?.find(({ mac }) => mac === request.mac) ?? null;
  return lanBlockObstacle(device, (await recallLan(lineId)).access?.driver ?? null) !== null;
}

async function begin(request: OperationRequest): Promise<Operation> {
  if (!open) throw new ModemError('unreachable', 'no line is open');
  const { lineId, runner, submitted } = open;
  await runner.ready;

  const mode = await modeWithCapabilities(lineId);
  const route = routeForRequest(request, {
    mode,
    remoteCapabilities: queryClient.getQueryData(remoteSnapshotQuery(lineId).queryKey)
      ?.capabilities,
    foundFirmware: currentSnapshot()?.modem?.offeredFirmware,
    beyondLan: await isBeyondLan(lineId, request),
  });
  // A running restart also takes the routes away, and is the better reason to give.
  const reason = operationConflict(request, knownOperations());
  if (reason) throw new ApiError('conflict', 'another change is running', { reason });
  if (!route && mode.backend === 'down') throw new NetworkError('offline');
  if (!route) throw new ModemError('unsupported', 'no route can do this now');

  if (route === 'local') return runner.run(randomUUID(), request);
  const operation = await submitToServer(lineId, request);
  submitted.add(operation.id);
  stayAwakeIfNeeded();
  await runner.makeWayFor(request);
  return operation;
}

/** Starts a change by the best route, and resolves once it is stored and will be carried out. */
export function startOperation(request: OperationRequest): Promise<Operation> {
  return oneStartAtATime(async () => {
    const checked = operationRequestSchema.safeParse(request);
    if (!checked.success) throw new ApiError('invalid', 'the request breaks a rule');
    return begin(checked.data).catch(async (error: unknown) => {
      const onlyBackendObjects = !operationConflict(request, knownOperations());
      if (!refusedAs(error, 'conflict') || !onlyBackendObjects) throw error;
      // It may not have heard yet that this phone's last change is over.
      await flushOutbox().catch((failure: unknown) => reportUnexpected(failure, 'outbox'));
      return begin(checked.data);
    });
  });
}

export function dismissOperation(id: string): void {
  const dismissed = [id, ...useOperationsStore.getState().dismissed].slice(0, DISMISSED_KEPT);
  useOperationsStore.setState({ dismissed });
  inBackground(accountStorage.set(DISMISSED_KEY, dismissed), 'store dismissed outcomes');
}
