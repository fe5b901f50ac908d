// Every request for the backend's reading, and so every wake of the modem that this phone causes.
import { ALL_PARTS, CLOSER_LOOK_MS, MINUTE, SECOND } from '@modem/core';
import { onChange, type Readable } from '../observable';
import { onlyReports, remoteObservedMs, WAKE_GAP_MS } from './claims';
import type { LanLink } from './lan-link';
import { readsLocally } from './mode';
import type { Picture } from './picture';
import { remoteKey, type Readings, type ReadingsState } from './readings';
import type { Scope } from './scope';
import type { Watches } from './watches';

const EVERY_MS = 30 * SECOND;
const AWAITED_EVERY_MS = 8 * SECOND;
/** Nothing but its phones reads an unmanaged line, so only its facts can change. */
const UNMANAGED_EVERY_MS = MINUTE;
const AFTER_FAILURE_MS = 10 * SECOND;
const WAKE_TRIES = 3;

export interface RemotePolling {
  /** Has the backend read the modem, until it has a reading taken since `sinceMs` or gives up. */
  wake(sinceMs: number): Promise<void>;
}

const canBeWoken = (state: ReadingsState): boolean =>
  state.remote?.facts.contact === 'answering' && !onlyReports(state);

const wholeReadingMs = (state: ReadingsState): number =>
  remoteObservedMs(state, 'devices') ?? remoteObservedMs(state, 'modem') ?? -Infinity;

export function pollRemote(
  scope: Scope,
  link: LanLink,
  readings: Readings,
  watches: Watches,
  picture: Readable<Picture>,
): RemotePolling {
  const { clock, line, backend, foreground } = scope;
  const state = readings.store.getState;
  const wantsCloserLook = (): boolean => watches.verdict() && picture.getState().wantsCloserLook;
  let outdated = false;

  async function wake(sinceMs: number): Promise<void> {
    const beganMs = clock.now();
    try {
      for (let tries = 1; !scope.signal.aborted; tries++) {
        await readings.fetchRemote('now');
        const done = wholeReadingMs(state()) >= sinceMs || !canBeWoken(state());
        if (done || tries === WAKE_TRIES) return;
        await clock.sleep(WAKE_GAP_MS);
      }
    } finally {
      readings.noteTriedRemotely(beganMs);
    }
  }

  const lastDoubtMs = (): number => Math.max(...Object.values(state().doubtedMs));

  function dueMs(): number {
    const { triedMs, error } = state();
    if (outdated || triedMs.remote < lastDoubtMs()) return -Infinity;
    if (error) return triedMs.remote + AFTER_FAILURE_MS;
    if (!line.managed) return triedMs.remote + UNMANAGED_EVERY_MS;
    const awaited = ALL_PARTS.some((part) => watches.urgenciesOf(part).includes('awaited'));
    if (awaited && !readsLocally(link.store.getState())) return triedMs.remote + AWAITED_EVERY_MS;
    // Counted from the reading, so that all who watch a line come to share one wake.
    const fromMs = Math.max(triedMs.remote, wholeReadingMs(state()));
    return fromMs + (wantsCloserLook() ? CLOSER_LOOK_MS : EVERY_MS);
  }

  async function poll(): Promise<number> {
    if (!watches.any()) return Infinity;
    const restMs = dueMs() - clock.now();
    if (restMs > 0) return restMs;
    outdated = false;
    await scope.quietly(wake(Math.max(lastDoubtMs(), clock.now() - WAKE_GAP_MS)), 'wake the modem');
    return 0;
  }

  async function lookFirst(): Promise<void> {
    // With nothing stored to show, what the backend has already goes before a new reading.
    if (!state().remote) {
      await scope.quietly(readings.fetchRemote('watch'), 'read the line');
      await Promise.race([link.probed(), clock.sleep(SECOND)]);
    }
    await scope.quietly(wake(state().openedMs - WAKE_GAP_MS), 'wake the modem');
  }

  const firstLook = lookFirst();
  const nudge = scope.repeat('poll the backend', () => firstLook.then(poll));
  function askAgain(): void {
    outdated = true;
    nudge();
  }

  const ping = scope.repeat('ping the backend', async () => {
    if (backend.state.getState() !== 'down' || !foreground.getState()) return Infinity;
    await clock.sleep(AFTER_FAILURE_MS);
    if (!watches.any()) await backend.ping();
    return 0;
  });

  scope.onClose(
    watches.store.subscribe(nudge),
    onChange(readings.store, ({ doubtedMs }) => doubtedMs, nudge),
    onChange(picture, (drawn) => drawn.wantsCloserLook, nudge),
    scope.cache(remoteKey(line.id)).onStale(askAgain),
    foreground.subscribe(ping),
    backend.state.subscribe((now, before) => (before === 'down' ? askAgain() : ping())),
  );
  return { wake };
}
