// Starts changes to the modem by the best route, and does what follows from their ends.
import {
  ApiError,
  blockAddresses,
  featuresNeeded,
  HOUR,
  lanBlockObstacle,
  ModemError,
  operationConflict,
  operationRequestSchema,
  takesModemDown,
  type Operation,
  type OperationRequest,
} from '@modem/core';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { derive, type Readable } from '../observable';
import { NetworkError, refusedAs } from '../backend/failures';
import type { BackendClock } from './backend-clock';
import type { LanLink } from './lan-link';
import type { OperationLog } from './operation-log';
import type { Passphrases } from './passphrases';
import { createPhoneRunner } from './phone-runner';
import type { Picture } from './picture';
import type { Readings } from './readings';
import { routeForRequest, type RouteFacts } from './routing';
import type { Scope } from './scope';
import { followServer, type ServerOperations } from './server-operations';
import type { Settings } from './settings';
import { settleOperations } from './settle-operations';
import type { Watches } from './watches';

export interface Operations
  extends Pick<OperationLog, 'store' | 'dismiss'>, Pick<ServerOperations, 'status' | 'cancel'> {
  /** Resolves once the change is stored and will be carried out. */
  start(request: OperationRequest): Promise<Operation>;
  /** This phone is starting a change, carrying one out or telling of its end. */
  working: Readable<boolean>;
  refreshStatus: ServerOperations['refresh'];
}

interface Parts {
  backendClock: BackendClock;
  log: OperationLog;
  link: LanLink;
  readings: Readings;
  watches: Watches;
  passphrases: Passphrases;
  routes: Readable<RouteFacts>;
  picture: Readable<Picture>;
  settings: Settings;
  firstLook: Promise<void>;
}

export function createOperations(scope: Scope, parts: Parts): Operations {
  const { log, link, readings, routes, picture } = parts;
  const { outbox, quietly } = scope;
  const runner = createPhoneRunner(scope, { ...parts, driver: link.driver });
  const isUnderWay = (id: string): boolean => runner.underWay.getState().includes(id);
  settleOperations(scope, { ...parts, isUnderWay });
  const server = followServer(scope, { ...parts, isPhones: runner.owns });
  const submitted = new Set<string>();
  const oneStartAtATime = pLimit(1);
  let awakeFor: OperationRequest['kind'] | null = null;

  const chores = createStore(() => 0);
  async function asChore<T>(work: () => Promise<T>): Promise<T> {
    chores.setState((count) => count + 1);
    return work().finally(() => chores.setState((count) => count - 1));
  }
  const isWorking = (): boolean => chores.getState() + runner.underWay.getState().length > 0;

  /** For what this phone runs itself, and restarts and updates that it asked for. */
  function stayAwakeIfNeeded(): void {
    const followed = log
      .running()
      .find(({ id, request }) => runner.owns(id) || (submitted.has(id) && takesModemDown(request)));
    const kind = (!scope.signal.aborted && followed?.request.kind) || null;
    if (kind !== awakeFor) void quietly(scope.keepAwake((awakeFor = kind)), 'keep awake');
  }

  async function afterEnd(operation: Operation): Promise<void> {
    const { id, request, sentAt } = operation;
    readings.doubt(takesModemDown(request) ? undefined : ['networks', 'devices']);
    void scope.reloadScreens();
    if (!runner.owns(id)) return;

    // The backend announces its own operations by push.
    const isNews = parts.backendClock.now() - Date.parse(sentAt ?? '') < HOUR;
    if (isNews && takesModemDown(request)) await scope.announce(operation);
    // Backups and the activity list change once the report is in.
    await outbox.flush();
    await scope.reloadScreens();
  }

  function isBeyondLan(request: OperationRequest): boolean {
    if (request.kind !== 'block') return false;
    const macs = blockAddresses(request);
    const listed = picture.getState().snapshot?.devices ?? [];
    return macs.some((mac) => {
      const device = listed.find((each) => each.mac === mac) ?? null;
      return lanBlockObstacle(device, routes.getState().lanDriver) !== null;
    });
  }

  async function begin(request: OperationRequest): Promise<Operation> {
    await Promise.all([log.ready, runner.ready, parts.backendClock.ready]);
    // Just after the first login they are not known, which must not send the change the long way.
    await quietly(link.learnCapabilities(), 'learn what the modem can do');
    if (featuresNeeded(request).length > 0 && !routeForRequest(request, routes.getState()))
      await parts.settings.refresh();
    const facts = routes.getState();
    const route = routeForRequest(request, { ...facts, beyondLan: isBeyondLan(request) });
    // A running restart also takes the routes away, and is the better reason to give.
    const reason = operationConflict(request, log.all());
    if (reason) throw new ApiError('conflict', 'another change is running', { reason });
    if (!route && facts.mode.backend === 'down') throw new NetworkError('offline');
    if (!route) throw new ModemError('unsupported', 'no route can do this now');

    if (route === 'local') return runner.run(scope.random.uuid(), request);
    const operation = await server.submit(request);
    submitted.add(operation.id);
    stayAwakeIfNeeded();
    await runner.makeWayFor(request);
    return operation;
  }

  async function start(request: OperationRequest): Promise<Operation> {
    const checked = operationRequestSchema.safeParse(request);
    if (!checked.success) throw new ApiError('invalid', 'the request breaks a rule');
    return begin(checked.data).catch(async (error: unknown) => {
      const onlyBackendObjects = !operationConflict(request, log.all());
      if (!refusedAs(error, 'conflict') || !onlyBackendObjects) throw error;
      // It may not have heard yet that this phone's last change is over.
      await quietly(outbox.flush(), 'outbox');
      return begin(checked.data);
    });
  }

  void quietly(runner.ready, 'resume operations');
  scope.onClose(
    log.onEnded(
      (operation) =>
        void quietly(
          asChore(() => afterEnd(operation)),
          'end an operation',
        ),
    ),
    log.store.subscribe(stayAwakeIfNeeded),
    stayAwakeIfNeeded,
  );
  return {
    store: log.store,
    dismiss: log.dismiss,
    status: server.status,
    cancel: server.cancel,
    refreshStatus: server.refresh,
    start: (request) => asChore(() => oneStartAtATime(() => start(request))),
    working: derive([chores, runner.underWay], isWorking, scope.signal),
  };
}
