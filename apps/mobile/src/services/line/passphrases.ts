// The phone's copies of Wi-Fi passphrases. They live in encrypted storage and in memory only.
import {
  changesWifi,
  mergePassphrases,
  MINUTE,
  OPERATION_POLL_MS,
  passphrasesAfter,
  passphrasesDespite,
  passphrasesRead,
  passwordsByBand,
  toInstant,
  wifiRoutes,
  type Network,
  type OperationRecord,
  type WifiPassphrase,
} from '@modem/core';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { derive, onChange, type Readable, type Stop } from '../observable';
import type { BackendClock } from './backend-clock';
import type { LanLink } from './lan-link';
import type { OperationLog, OperationsState } from './operation-log';
import type { Picture } from './picture';
import { chooseRoute, type RouteFacts } from './routing';
import type { Scope } from './scope';

/** Another phone, or the modem's own pages, can change one with no word to this phone. */
const REREAD_MS = MINUTE;

export interface Passphrases {
  /** Null until there are some, or the modem and the backend have been asked. */
  store: Readable<WifiPassphrase[] | null>;
  /** The modem itself gave them at the last look. Otherwise they are copies, to show dated. */
  live: Readable<boolean>;
  /** Keeps them fresh for a screen that shows them. */
  watch(): Stop;
  /** Asks the modem and the backend, and gives the copies that result. */
  refresh(): Promise<WifiPassphrase[]>;
  /** Records what the customer says a passphrase is. It changes nothing on the modem. */
  remember(network: Pick<Network, 'band' | 'ssid'>, password: string): Promise<void>;
  keepFrom(record: OperationRecord): Promise<void>;
}

interface Parts {
  backendClock: BackendClock;
  link: LanLink;
  log: OperationLog;
  routes: Readable<RouteFacts>;
  picture: Readable<Picture>;
}

const isReadable = ({ mode }: RouteFacts): boolean =>
  chooseRoute('read-passphrase', mode, undefined) === 'local';

const wifiOutcomes = ({ operations }: OperationsState): string =>
  operations
    .filter(({ request, state }) => changesWifi(request) && state !== 'running')
    .map(({ id, state }) => id + state)
    .join();

export function createPassphrases(
  scope: Scope,
  { link, log, routes, picture, backendClock: clock }: Parts,
): Passphrases {
  const { backend, outbox, storage, signal, params, foreground, quietly } = scope;
  const name = `passphrases.${params.id}`;
  const kept = createStore<WifiPassphrase[] | null>(() => null);
  const allowingForChanges = (copies: WifiPassphrase[]): WifiPassphrase[] =>
    passphrasesDespite(copies, log.all(), log.requestOf);
  const store = derive(
    [kept, log.store],
    () => {
      const copies = kept.getState();
      return copies && allowingForChanges(copies);
    },
    signal,
  );
  const live = createStore(() => false);
  let backendHeard = false;
  const inTurn = pLimit(1);
  let watchers = 0;

  const serial = (): string | null => picture.getState().snapshot?.modem?.serial ?? null;

  const edit = (change: (copies: WifiPassphrase[]) => WifiPassphrase[]) =>
    inTurn(async () => {
      await log.ready;
      const copies = change((await storage.get<WifiPassphrase[]>(name)) ?? []);
      // A read can come back after sign-out has wiped the phone.
      if (signal.aborted) return copies;
      await storage.set(name, copies);
      if (copies.length > 0 || kept.getState()) kept.setState(copies, true);
      return allowingForChanges(copies);
    });

  /** Keeps what was learnt just now so that it outranks every copy. */
  async function learn(fresh: Omit<WifiPassphrase, 'at'>[]): Promise<void> {
    if (fresh.length === 0) return;
    await clock.ready;
    let passphrases: WifiPassphrase[] = [];
    await edit((copies) => {
      const newest = allowingForChanges(copies).map((copy) => Date.parse(copy.at) + 1);
      const at = toInstant(Math.max(clock.now(), ...newest));
      passphrases = fresh.map((copy) => ({ ...copy, at }));
      return mergePassphrases(copies, passphrases);
    });
    if (signal.aborted) return;
    const replaces = `${name}.${fresh.map(({ band }) => band).join()}`;
    const input = { params, body: { passphrases } };
    await outbox.enqueue(wifiRoutes.savePassphrases, input, { replaces });
  }

  /** A read taken in the middle of a change could hide the passphrase that is on its way. */
  const wifiIsChanging = (): boolean => log.running().some(({ request }) => changesWifi(request));

  async function readFromModem(): Promise<WifiPassphrase[]> {
    if (!isReadable(routes.getState()) || wifiIsChanging()) return [];
    const networks = (await link.driver.read(['networks'])).networks ?? [];
    const passwords = passwordsByBand(networks, await link.driver.readPassphrases());
    const at = toInstant(clock.now());
    const state = { at, model: null, serial: serial(), networks, passwords };
    const read = wifiIsChanging() ? [] : passphrasesRead(state);
    await learn(read);
    return read;
  }

  /** Drops the doubts that the backend knows best. It sends those that are still open. */
  function withoutOthersDoubts(copies: WifiPassphrase[]): WifiPassphrase[] {
    const results = log
      .all()
      .flatMap(({ route, result }) => (route === 'local' ? result.bands : []));
    return copies.filter(
      ({ source, band }) =>
        source !== 'unconfirmed' ||
        results.some((each) => each.band === band && each.password === 'unconfirmed'),
    );
  }

  async function readFromBackend(): Promise<void> {
    backendHeard = false;
    const theirs = await backend.api(wifiRoutes.passphrases, { params });
    backendHeard = true;
    await edit((ours) => mergePassphrases(withoutOthersDoubts(ours), theirs));
  }

  async function refresh(): Promise<WifiPassphrase[]> {
    const [read = []] = await Promise.all([
      quietly(readFromModem(), 'read passphrases'),
      quietly(readFromBackend(), 'read passphrases'),
    ]);
    // The modem is right even where the backend's clock makes its older copy look newer.
    const merged = await edit((copies) => copies);
    if (!kept.getState()) kept.setState([], true);
    const outranked = read.filter(({ band, password }) =>
      merged.some((copy) => copy.band === band && copy.password !== password),
    );
    if (!wifiIsChanging()) await learn(outranked);
    live.setState(read.length > 0 && watchers > 0);
    return store.getState() ?? merged;
  }

  const nudge = scope.repeat('read passphrases', async () => {
    if (watchers === 0) return Infinity;
    if (!kept.getState()) await edit((copies) => copies);
    if (!foreground.getState()) return Infinity;
    await refresh();
    // A backend that is down says when it is back. One that refuses does not.
    const refused = !backendHeard && backend.state.getState() === 'up';
    return refused ? OPERATION_POLL_MS : REREAD_MS;
  });
  function lookAgain(): void {
    live.setState(false);
    nudge();
  }
  scope.onClose(
    onChange(routes, isReadable, lookAgain),
    onChange(log.store, wifiOutcomes, lookAgain),
    foreground.subscribe(lookAgain),
    backend.state.subscribe((_, before) => before === 'down' && nudge()),
  );

  return {
    store,
    live,
    refresh,
    watch() {
      if (++watchers === 1) lookAgain();
      return () => void watchers--;
    },
    remember: ({ band, ssid }, password) =>
      learn([{ band, ssid: ssid ?? '', serial: serial(), password, source: 'typed' }]),
    async keepFrom(record) {
      if (record.before) await edit((all) => passphrasesAfter(all, record));
    },
  };
}
