// The modem's ports, fixed addresses and DNS servers, read only while a screen shows them.
import {
  featuresNeeded,
  fillGaps,
  modemReportRoutes,
  settingRoutes,
  toInstant,
  wifiRoutes,
  type ModemReport,
  type ModemSettings,
  type Source,
} from '@modem/core';
import { createStore } from 'zustand';
import { onChange, type Readable, type Stop } from '../observable';
import type { LanLink } from './lan-link';
import { readsLocally } from './mode';
import type { OperationLog } from './operation-log';
import type { Picture } from './picture';
import type { Scope } from './scope';

export interface SettingsState extends Record<Source, ModemSettings | null> {
  /** When a route last gave them. */
  atMs: number | null;
  reading: boolean;
  /** When the last finished reading began. Nothing here is older. */
  askedMs: number;
}

export interface Settings {
  store: Readable<SettingsState>;
  /** Reads them now, and again whenever a route or a change gives cause. */
  watch(): Stop;
  /** Gives what this very call read; null if neither route answered. */
  refresh(): Promise<ModemSettings | null>;
  /** The modem's raw replies, with nothing in them that identifies the customer. */
  report(): Promise<ModemReport>;
}

const UNREAD: SettingsState = { local: null, remote: null, atMs: null, reading: true, askedMs: 0 };

interface Parts {
  link: LanLink;
  log: OperationLog;
  picture: Readable<Picture>;
}

export function createSettings(scope: Scope, { link, log, picture }: Parts): Settings {
  const { line, backend, params, clock, outbox, quietly } = scope;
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

  async function refresh(): Promise<ModemSettings | null> {
    const [turn, askedMs] = [++latest, clock.now()];
    const show = (state: Partial<SettingsState>) => turn === latest && store.setState(state);
    async function read(source: Source): Promise<ModemSettings | null> {
      const found = await quietly(READERS[source](), 'read the settings');
      const features = found?.features.filter((one) => !line.featuresOff?.includes(one)) ?? [];
      show(found ? { [source]: { ...found, features }, atMs: clock.now() } : { [source]: null });
      return found ?? null;
    }
    show({ reading: true });
    const [local, remote] = await Promise.all([read('local'), read('remote')]);
    show({ reading: false, askedMs });

    const settings = mergeSettings({ local, remote });
    const serial = picture.getState().snapshot?.modem?.serial;
    if (settings && serial && turn === latest && !scope.signal.aborted) {
      const input = { params, body: { at: toInstant(askedMs), serial, settings } };
      const replaces = `settings.${line.id}`;
      await quietly(
        outbox.enqueue(wifiRoutes.saveSettings, input, { replaces }),
        'keep the settings',
      );
    }
    return settings;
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
export function mergeSettings({
  local,
  remote,
}: Record<Source, ModemSettings | null>): ModemSettings | null {
  if (!local || !remote) return local ?? remote;
  return {
    ...fillGaps(local, remote),
    reservedPorts: [...local.reservedPorts, ...remote.reservedPorts],
    features: [...new Set([...local.features, ...remote.features])],
  };
}
