// Delay and loss as this phone meets them at home. An API call's time would include the server's work.
import { isLineOffline, lineTestRoutes, medianOf, PINGS_EVERY_MS, SECOND } from '@modem/core';
import type { Readable } from '../observable';
import type { LanLink } from './lan-link';
import { isAtHome } from './mode';
import type { Picture } from './picture';
import type { Scope } from './scope';
import type { Watches } from './watches';

const ECHOES = 6;
/** The socket sends a lost packet again, so a loss shows as a late answer. */
const LOST_AFTER_MS = SECOND;
const BETWEEN_ECHOES_MS = 300;
/** A screen that is still loading would be timed along with the network. */
const SETTLE_MS = 10 * SECOND;

export function pingFromHome(
  scope: Scope,
  link: LanLink,
  watches: Watches,
  picture: Readable<Picture>,
): void {
  const { clock, network, socket, backend, params, signal } = scope;
  let socketsNetwork = network.identify();
  let dueMs = -Infinity;

  function isWanted(): boolean {
    const { line } = picture.getState().present;
    const overTheLine = isAtHome(link.store.getState()) && !!line && !isLineOffline(line);
    return !signal.aborted && watches.delay() && overTheLine && socket.state.getState().connected;
  }

  async function round(): Promise<void> {
    // A socket that was opened on mobile data can stay on it after the phone joins the Wi-Fi.
    if ((await socketsNetwork) !== (await network.identify())) return;
    const trips: number[] = [];
    for (let sent = 0; sent < ECHOES; sent++) {
      const sentMs = clock.now();
      if (await socket.echo(LOST_AFTER_MS)) trips.push(clock.now() - sentMs);
      await clock.sleep(BETWEEN_ECHOES_MS);
      if (!isWanted()) return;
    }
    const ms = medianOf(trips);
    if (ms === null) return;
    const body = { sent: ECHOES, lost: ECHOES - trips.length, ms };
    await backend.api(lineTestRoutes.savePings, { params, body });
  }

  const nudge = scope.repeat('ping from home', async () => {
    if (!isWanted()) return Infinity;
    const restMs = dueMs - SETTLE_MS - clock.now();
    if (restMs > 0) return restMs;
    await clock.sleep(SETTLE_MS);
    if (!isWanted()) return 0;
    dueMs = clock.now() + PINGS_EVERY_MS.phone;
    await round();
    return 0;
  });
  scope.onClose(
    watches.store.subscribe(nudge),
    picture.subscribe(nudge),
    socket.state.subscribe(() => {
      socketsNetwork = network.identify();
      nudge();
    }),
  );
}
