// The phone's copies of Wi-Fi passphrases. They live in encrypted storage and in memory only.
import {
  changesWifi,
  mergePassphrases,
  passphrasesAfter,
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
import { onChange, type Readable, type Stop } from '../observable';
import type { LanLink } from './lan-link';
import type { OperationLog } from './operation-log';
import type { Picture } from './picture';
import { chooseRoute, type RouteFacts } from './routing';
import type { Scope } from './scope';

export interface Passphrases {
  /** Null until they are loaded. */
  store: Readable<WifiPassphrase[] | null>;
  /** Keeps them fresh for a screen that shows them. */
  watch(): Stop;
  /** Asks the modem and the backend, and gives the copies that result. */
  refresh(): Promise<WifiPassphrase[]>;
  /** Records what the customer says a passphrase is. It changes nothing on the modem. */
  remember(network: Pick<Network, 'band' | 'ssid'>, password: string): Promise<void>;
  keepFrom(record: OperationRecord): Promise<void>;
}

interface Parts {
  link: LanLink;
  log: OperationLog;
  routes: Readable<RouteFacts>;
  picture: Readable<Picture>;
}

const isReadable = ({ mode }: RouteFacts): boolean =>
  chooseRoute('read-passphrase', mode, undefined) === 'local';

export function createPassphrases(
  scope: Scope,
  { link, log, routes, picture }: Parts,
): Passphrases {
  const { clock, backend, outbox, storage, signal, params, quietly } = scope;
  const name = `passphrases.${params.id}`;
  const store = createStore<WifiPassphrase[] | null>(() => null);
  const inTurn = pLimit(1);
  let watchers = 0;

  const serial = (): string | null => picture.getState().snapshot?.modem?.serial ?? null;

  const edit = (change: (copies: WifiPassphrase[]) => WifiPassphrase[]) =>
    inTurn(async () => {
      const copies = change((await storage.get<WifiPassphrase[]>(name)) ?? []);
      // A read can come back after sign-out has wiped the phone.
      if (signal.aborted) return copies;
      await storage.set(name, copies);
      store.setState(copies, true);
      return copies;
    });

  /** Keeps what was learnt just now, which outranks every copy whatever this phone's clock says. */
  async function learn(fresh: Omit<WifiPassphrase, 'at'>[]): Promise<void> {
    if (fresh.length === 0) return;
    let passphrases: WifiPassphrase[] = [];
    await edit((copies) => {
      const at = toInstant(Math.max(clock.now(), ...copies.map((copy) => Date.parse(copy.at) + 1)));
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

  /** Drops unconfirmed copies that came from the backend's operations; it sends those still open. */
  function withoutOthersDoubts(copies: WifiPassphrase[]): WifiPassphrase[] {
    const own = log.all().filter(({ route, state }) => route === 'local' && state !== 'done');
    const raisedHere = (ms: number): boolean =>
      own.some(
        ({ startedAt, finishedAt }) =>
          ms > Date.parse(startedAt) && (!finishedAt || ms <= Date.parse(finishedAt) + 1),
      );
    return copies.filter(
      ({ source, at }) => source !== 'unconfirmed' || raisedHere(Date.parse(at)),
    );
  }

  async function readFromBackend(): Promise<void> {
    const theirs = await backend.api(wifiRoutes.passphrases, { params });
    await edit((ours) => mergePassphrases(withoutOthersDoubts(ours), theirs));
  }

  async function refresh(): Promise<WifiPassphrase[]> {
    const [read = []] = await Promise.all([
      quietly(readFromModem(), 'read passphrases'),
      quietly(readFromBackend(), 'read passphrases'),
    ]);
    // The modem is right even where the backend's clock makes its older copy look newer.
    const merged = await edit((copies) => copies);
    const outranked = read.filter(({ band, password }) =>
      merged.some((copy) => copy.band === band && copy.password !== password),
    );
    if (outranked.length === 0 || wifiIsChanging()) return merged;
    await learn(outranked);
    return edit((copies) => copies);
  }

  const nudge = scope.repeat('read passphrases', async () => {
    if (watchers > 0) await refresh();
    return Infinity;
  });
  scope.onClose(
    onChange(routes, isReadable, nudge),
    log.onEnded(nudge),
    backend.state.subscribe((_, before) => before === 'down' && nudge()),
  );

  return {
    store,
    refresh,
    watch() {
      if (++watchers === 1) nudge();
      return () => void watchers--;
    },
    remember: ({ band, ssid }, password) =>
      learn([{ band, ssid: ssid ?? '', serial: serial(), password, source: 'typed' }]),
    async keepFrom(record) {
      if (record.before) await edit((all) => passphrasesAfter(all, record));
    },
  };
}
