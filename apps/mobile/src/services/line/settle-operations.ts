// Settles unconfirmed operations, whoever sent them, by what this phone reads on the LAN.
import {
  awaitsEvidence,
  EMPTY_READING,
  featuresNeeded,
  OPERATION_POLL_MS,
  operationRoutes,
  outcomeShown,
  setsPassword,
  takesModemDown,
  withOutcome,
  type Operation,
  type PartName,
} from '@modem/core';
import { onChange } from '../observable';
import type { BackendClock } from './backend-clock';
import type { LanLink } from './lan-link';
import { readsLocally } from './mode';
import { IN_DOUBT, type OperationLog } from './operation-log';
import type { Passphrases } from './passphrases';
import type { Readings } from './readings';
import type { Scope } from './scope';
import { mergeSettings, type Settings } from './settings';

interface Parts {
  backendClock: BackendClock;
  log: OperationLog;
  link: LanLink;
  readings: Readings;
  passphrases: Passphrases;
  settings: Settings;
  /** This phone's runner is at work on it. */
  isUnderWay(id: string): boolean;
}

function partsThatShow({ request }: Operation): PartName[] {
  if (takesModemDown(request)) return ['modem'];
  if (featuresNeeded(request).length > 0) return ['line'];
  return request.kind === 'block' ? ['devices'] : ['networks', 'devices'];
}

export function settleOperations(scope: Scope, parts: Parts): void {
  const { log, link, readings, passphrases, settings, isUnderWay, backendClock: clock } = parts;
  const { outbox, params, foreground, quietly } = scope;
  const open = (): Operation[] =>
    log.all().filter((operation) => awaitsEvidence(operation) && !isUnderWay(operation.id));

  function judge(): void {
    const reading = readings.store.getState().local ?? EMPTY_READING;
    const [value, { askedMs }] = [
      mergeSettings(settings.store.getState()),
      settings.store.getState(),
    ];
    const copies = passphrases.store.getState() ?? [];
    for (const operation of open()) {
      const evidence = {
        reading: clock.redate(reading),
        copies,
        request: log.requestOf(operation.id),
        ...(value && { settings: { value, askedMs: clock.at(askedMs) } }),
      };
      const outcome = outcomeShown(operation, log.all(), evidence);
      if (!outcome) continue;
      const input = { params: { ...params, operationId: operation.id }, body: outcome };
      void quietly(outbox.enqueue(operationRoutes.settle, input), 'report an outcome');
      log.note([withOutcome(operation, outcome, clock.now())]);
    }
  }

  const seek = scope.repeat('look for outcomes', async () => {
    const operations = log.inDoubt(clock.now()).filter(({ id }) => !isUnderWay(id));
    if (operations.length === 0 || !foreground.getState() || !readsLocally(link.store.getState())) {
      return Infinity;
    }
    await link.driver.read([...new Set(operations.flatMap(partsThatShow))]);
    // Even for a password that only the backend knows, which compares it with what is read.
    if (operations.some(setsPassword)) await passphrases.refresh();
    if (operations.some(({ request: { kind } }) => kind === 'settings' || kind === 'radio'))
      await settings.refresh();
    return operations.some(({ state }) => state === 'running')
      ? OPERATION_POLL_MS
      : IN_DOUBT.everyMs;
  });

  scope.onClose(
    onChange(readings.store, ({ local }) => local, judge),
    onChange(settings.store, ({ askedMs }) => askedMs, judge),
    // Judging changes the log, from which the copies are worked out.
    passphrases.store.subscribe(() => void Promise.resolve().then(judge)),
    log.store.subscribe(seek),
    foreground.subscribe(seek),
    onChange(link.store, readsLocally, seek),
  );
}
