// The modem's ports, fixed addresses and DNS servers, read only while a screen shows them.
import {
  featuresNeeded,
  fillGaps,
  modemReportRoutes,
  settingRoutes,
  type ModemReport,
  type ModemSettings,
  type Source,
} from '@modem/core';
import { createStore } from 'zustand';
import { onChange, type Readable, type Stop } from '../observable';
import type { LanLink } from './lan-link';
import { readsLocally } from './mode';
import type { OperationLog } from './operation-log';
import type { Scope } from './scope';

export interface SettingsState extends Record<Source, ModemSettings | null> {
  /** When a route last gave them. */
  atMs: number | null;
  reading: boolean;
}

export interface Settings {
  store: Readable<SettingsState>;
  /** Reads them now, and again whenever a route or a change gives cause. */
  watch(): Stop;
  refresh(): Promise<void>;
  /** The modem's raw replies, with nothing in them that identifies the customer. */
  report(): Promise<ModemReport>;
}

const UNREAD: SettingsState = { local: null, remote: null, atMs: null, reading: true };

export function createSettings(scope: Scope, link: LanLink, log: OperationLog): Settings {
  const { line, backend, params, clock, quietly } = scope;
  const store = createStore<SettingsState>(() => UNREAD);
  let watchers = 0;
  let latest = 0;

  const READERS: Record<Source, () => Promise<ModemSettings | null>> = {
    async local() {
      await link.probed();
      return readsLocally(link.store.getState()) ? link.driver.readSettings() : null;
    },
    remote: async () =>
      line.managed ? (await backend.api(settingRoutes.settings, { params })).settings : null,
  };

  async function refresh(): Promise<void> {
    const turn = ++latest;
    const show = (state: Partial<SettingsState>) => turn === latest && store.setState(state);
    show({ reading: true });
    await Promise.all(
      (['local', 'remote'] as const).map(async (source) => {
        const found = await quietly(READERS[source](), 'read the settings');
        const features = found?.features.filter((one) => !line.featuresOff?.includes(one)) ?? [];
        show(found ? { [source]: { ...found, features }, atMs: clock.now() } : { [source]: null });
      }),
    );
    show({ reading: false });
  }

  const refreshIfWatched = (): void => void (watchers > 0 && refresh());
  scope.onClose(
    onChange(link.store, readsLocally, refreshIfWatched),
    log.onEnded(({ request }) => featuresNeeded(request).length > 0 && refreshIfWatched()),
    backend.state.subscribe((_, before) => before === 'down' && refreshIfWatched()),
  );

  return {
    store,
    refresh,
    watch() {
      if (++watchers === 1) void refresh();
      return () => void watchers--;
    },
    report: () =>
      readsLocally(link.store.getState())
        ? link.record()
        : backend.api(modemReportRoutes.report, { params }),
  };
}

/** What the LAN gives, with what it lacks from the backend. */
export function mergeSettings({ local, remote }: SettingsState): ModemSettings | null {
  if (!local || !remote) return local ?? remote;
  return {
    ...fillGaps(local, remote),
    reservedPorts: [...local.reservedPorts, ...remote.reservedPorts],
    features: [...new Set([...local.features, ...remote.features])],
  };
}
