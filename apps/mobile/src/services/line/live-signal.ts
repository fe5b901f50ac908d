// The line's signal as fast as a route gives it, for aiming a 4G or 5G modem.
import { lineTestRoutes, SECOND, signalTopic } from '@modem/core';
import type { LineReading, LiveSignal } from '@modem/core';
import { onChange, type Stop } from '../observable';
import type { LanLink } from './lan-link';
import { readsLocally } from './mode';
import type { Readings } from './readings';
import { createScope, type Scope } from './scope';
import type { Watches } from './watches';

const POLL_EVERY_MS = 10 * SECOND;
/** With no reading for this long, the last one no longer says how things are. */
const SILENT_AFTER_MS = 25 * SECOND;

export type SignalFeed = 'local' | 'socket' | 'polling' | 'none';

export interface SignalListener {
  /** Each new reading of the line, or null when the modem has fallen silent. */
  onReading(line: LineReading | null): void;
  onFeed(feed: SignalFeed): void;
}

export function watchSignal(
  lineScope: Scope,
  link: LanLink,
  readings: Readings,
  watches: Watches,
  { onReading, onFeed }: SignalListener,
): Stop {
  const life = new AbortController();
  const scope = createScope(lineScope, life.signal);
  const { clock, line, backend, socket, params } = scope;
  lineScope.onClose(() => life.abort());
  let last: { at: string | null; heardMs: number } = { at: null, heardMs: clock.now() };
  let feed: SignalFeed | undefined;
  let stopFeed: Stop | undefined;

  function receive({ at, line: reading }: LiveSignal): void {
    if (at === last.at || life.signal.aborted) return;
    last = { at, heardMs: clock.now() };
    onReading(reading);
    timeSilence();
  }

  const timeSilence = scope.repeat('time the signal', () => {
    const leftMs = last.heardMs + SILENT_AFTER_MS - clock.now();
    if (leftMs > 0) return leftMs;
    onReading(null);
    return Infinity;
  });

  const poll = scope.repeat('poll the signal', async () => {
    if (feed !== 'polling' && (feed !== 'none' || !line.managed)) return Infinity;
    receive(await backend.api(lineTestRoutes.signal, { params }));
    return POLL_EVERY_MS;
  });

  function bestFeed(): SignalFeed {
    if (readsLocally(link.store.getState())) return 'local';
    if (!line.managed) return 'none';
    if (socket.state.getState().connected) return 'socket';
    return backend.state.getState() === 'down' ? 'none' : 'polling';
  }

  function follow(): void {
    if (feed === bestFeed()) return;
    feed = bestFeed();
    stopFeed?.();
    stopFeed = undefined;
    if (feed === 'local') stopFeed = watches.watch({ line: 'instant' });
    if (feed === 'socket') stopFeed = socket.watch(line.id, signalTopic, receive);
    onFeed(feed);
    poll();
  }

  follow();
  scope.onClose(
    () => stopFeed?.(),
    ...[link.store, socket.state, backend.state].map((store) => store.subscribe(follow)),
    onChange(
      readings.store,
      ({ local }) => local?.parts.line?.observedAt,
      (at) => at && receive({ at, line: readings.store.getState().local?.line ?? null }),
    ),
  );
  return () => life.abort();
}
