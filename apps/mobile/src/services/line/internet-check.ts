// Whether the home Wi-Fi reaches the Internet, for when neither the modem nor the backend can say.
import { lineTestRoutes, SECOND, testSetupSchema, testTargets } from '@modem/core';
import { createStore } from 'zustand';
import { onChange, type Readable } from '../observable';
import type { LanLink } from './lan-link';
import { isAtHome, readsLocally } from './mode';
import type { Readings } from './readings';
import type { Scope } from './scope';
import type { Watches } from './watches';

const EVERY_MS = 10 * SECOND;
const TARGETS_TRIED = 3;

/** What the operator's test targets do. Null: they were not tried. */
export type Internet = 'answers' | 'no-names' | 'silent' | null;

export function checkInternet(
  scope: Scope,
  link: LanLink,
  readings: Readings,
  watches: Watches,
  firstLook: Promise<void>,
): Readable<Internet> {
  const { clock, network, backend, params, signal } = scope;
  const store = createStore<Internet>(() => null);
  const kept = scope.cache([lineTestRoutes.setup.path, params.id, {}]);
  let targetsFetched = false;
  let triedMs = -Infinity;

  /** They are needed when the backend is out of reach, so they are fetched while it is not. */
  async function fetchTargets(): Promise<void> {
    targetsFetched = true;
    kept.set(await backend.api(lineTestRoutes.setup, { params }));
  }

  async function tryTargets(count: number): Promise<Internet> {
    const targets = testSetupSchema.safeParse(kept.get()).data?.services.slice(0, count) ?? [];
    if (targets.length === 0) return null;
    const options = { fetch: network.fetch, clock, signal };
    const results = await Promise.all(targets.map((one) => testTargets('reach', [one], options)));
    const outcomes = results.map(({ data }) => data.items[0]?.outcome);
    if (outcomes.includes('ok') || outcomes.includes('error')) return 'answers';
    return outcomes.includes('dns-failure') ? 'no-names' : 'silent';
  }

  async function step(): Promise<number> {
    await firstLook;
    const state = link.store.getState();
    const reach = backend.state.getState();
    if (reach === 'up' && !targetsFetched) await scope.quietly(fetchTargets(), 'fetch the targets');
    if (!watches.any() || !isAtHome(state) || (readsLocally(state) && reach !== 'down')) {
      store.setState(null, true);
      triedMs = -Infinity;
      return Infinity;
    }
    if (clock.now() < triedMs + EVERY_MS) return triedMs + EVERY_MS - clock.now();

    triedMs = clock.now();
    const before = store.getState();
    // One target is enough to show that all is still well.
    const stillWell = before === 'answers' && (await tryTargets(1)) === 'answers';
    const found = stillWell ? before : await tryTargets(TARGETS_TRIED);
    if (found !== before && (before !== null || found === 'silent')) readings.doubt();
    store.setState(found, true);
    return 0;
  }

  const nudge = scope.repeat('check the Internet', () =>
    step().catch((error: unknown) => (signal.aborted ? Infinity : Promise.reject(error))),
  );
  scope.onClose(
    watches.store.subscribe(nudge),
    backend.state.subscribe(nudge),
    onChange(link.store, ({ lan }) => lan, nudge),
  );
  return store;
}
