// One object for the open line. Nothing else in the app reads the modem or changes it.
import {
  ALL_PARTS,
  isLineOffline,
  lineRoutes,
  SECOND,
  type Line,
  type PartName,
  type Warning,
} from '@modem/core';
import { derive, type Readable, type Stop } from '../observable';
import { followBackendClock } from './backend-clock';
import { createChecks, type Checks } from './checks';
import { onlyReports } from './claims';
import type { LineDeps } from './deps';
import { checkDns } from './dns-check';
import { followHousehold, type HouseholdLink } from './household';
import { checkInternet } from './internet-check';
import { connectLan, type LanLink } from './lan-link';
import { pollLan } from './lan-polling';
import { watchSignal, type SignalListener } from './live-signal';
import { readsLocally } from './mode';
import { createOperationLog } from './operation-log';
import { createOperations, type Operations } from './operations';
import { createPassphrases, type Passphrases } from './passphrases';
import { drawPicture, type Picture } from './picture';
import { pingFromHome } from './pings';
import { createReadings } from './readings';
import { pollRemote } from './remote-polling';
import type { RouteFacts } from './routing';
import { createScope } from './scope';
import { createSettings, type Settings } from './settings';
import { uploadReadings } from './uploads';
import { createWatches, type Needs } from './watches';

/** A claim ages even when nothing happens. */
const JUDGE_EVERY_MS = SECOND;

export interface OpenLine {
  record: Line;
  /** Resolves once the first figures are in, or the LAN will give none. Lesser calls wait for it. */
  firstLook: Promise<void>;
  picture: Readable<Picture>;
  routes: Readable<RouteFacts>;
  /** Keeps parts fresh until it is stopped. */
  watch(needs: Needs): Stop;
  watchSignal(listener: SignalListener): Stop;
  /** Reads again by both routes, by default whatever is watched. It waits for the one in use. */
  refresh(parts?: readonly PartName[]): Promise<void>;
  /** Resolves once the verdict has taken the choice in. */
  setWarningAccepted(warning: Warning, accepted: boolean): Promise<void>;
  checks: Checks;
  lan: Pick<LanLink, 'memory' | 'probe' | 'claim' | 'decline'>;
  operations: Operations;
  settings: Settings;
  household: HouseholdLink;
  passphrases: Omit<Passphrases, 'keepFrom'>;
}

/** Opens a line until `signal` aborts. */
export function openLine(deps: LineDeps, signal: AbortSignal): OpenLine {
  const scope = createScope(deps, signal);
  const { line, clock, backend, foreground, outbox, quietly } = scope;
  const watches = createWatches(scope);
  const readings = createReadings(scope);
  const log = createOperationLog(scope);
  const backendClock = followBackendClock(scope, readings, log);
  const link = connectLan(scope, readings);
  const lan = pollLan(scope, link, readings, watches);
  const { firstLook } = lan;
  const dns = checkDns(scope, readings, watches, firstLook);
  const internet = checkInternet(scope, link, readings, watches, firstLook);

  const pictureSince = (sinceMs: number): Picture =>
    drawPicture(
      {
        line,
        readings: readings.store.getState(),
        link: link.store.getState(),
        backend: backend.state.getState(),
        internet: internet.getState(),
        awaitsDns: dns.awaited.getState(),
        operations: log.all(),
        backendClock,
      },
      { nowMs: clock.now(), sinceMs },
    );
  const picture = derive(
    [readings.store, link.store, backend.state, internet, dns.awaited, log.store],
    () => pictureSince(-Infinity),
    signal,
  );
  function isLineDown(): boolean {
    const { present } = picture.getState();
    return present.parts.line?.source === 'local' && !!present.line && isLineOffline(present.line);
  }
  const settings = createSettings(scope, { link, log, picture });
  const routes = derive(
    [readings.store, link.store, link.memory, backend.state, picture, settings.store],
    (): RouteFacts => ({
      mode: { backend: backend.state.getState(), lan: link.store.getState().lan },
      remoteCapabilities: readings.store.getState().remote?.capabilities,
      foundFirmware: readings.store.getState().local?.modem?.offeredFirmware,
      settings: settings.store.getState(),
      lanDriver: link.memory.getState()?.access?.driver ?? null,
      lineDown: isLineDown(),
      byReport: onlyReports(readings.store.getState()),
    }),
    signal,
  );

  const remote = pollRemote(scope, link, readings, watches, picture);
  const passphrases = createPassphrases(scope, { link, log, routes, picture, backendClock });
  const parts = { log, link, readings, watches, passphrases, routes, picture, settings, firstLook };
  uploadReadings(scope, readings, lan, picture);
  pingFromHome(scope, link, watches, picture);

  const judgeAgain = scope.repeat('judge the line', () => {
    picture.update();
    return foreground.getState() ? JUDGE_EVERY_MS : Infinity;
  });
  const flush = (): void => void quietly(firstLook.then(outbox.flush), 'outbox');
  flush();
  scope.onClose(
    foreground.subscribe(judgeAgain),
    backend.state.subscribe((_, before) => before === 'down' && flush()),
  );

  return {
    record: line,
    firstLook,
    picture,
    routes,
    watch: watches.watch,
    watchSignal: (listener) => watchSignal(scope, link, readings, watches, listener),
    async refresh(asked = ALL_PARTS.filter((part) => watches.urgenciesOf(part).length > 0)) {
      const woken = quietly(remote.wake(clock.now()), 'wake the modem');
      if (readsLocally(link.store.getState())) return lan.read(asked);
      void link.probe();
      await woken;
    },
    async setWarningAccepted(warning, accepted) {
      const body = { ...warning, accepted };
      await backend.api(lineRoutes.acceptWarning, { params: scope.params, body });
      await readings.fetchRemote('watch');
    },
    checks: createChecks(scope, { link, lan, remote, dns, pictureSince }),
    lan: link,
    household: followHousehold(scope, log),
    operations: createOperations(scope, { ...parts, backendClock }),
    settings,
    passphrases,
  };
}
