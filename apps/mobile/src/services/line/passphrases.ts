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
  setsPassword,
  toInstant,
  wifiRoutes,
  type KnownPasswords,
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
import { createSurePasswords, SURE } from './sure-passwords';

/** How often a screen exchanges copies with the backend. */
const EXCHANGE_MS = MINUTE;

export interface Passphrases {
  /** Null until there are some, or the modem and the backend have been asked. */
  store: Readable<WifiPassphrase[] | null>;
  /** Those that the modem has just given, or null before the first look. Mark any other doubtful. */
  sure: Readable<KnownPasswords | null>;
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
  let backendHeard = false;
  const inTurn = pLimit(1);
  const oneLookAtATime = pLimit(1);
  let learntMs = -Infinity;
  let watchers = 0;
  const sure = createSurePasswords(scope.clock, () => watchers > 0);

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
  const mayRead = (): boolean => isReadable(routes.getState()) && !log.running().some(setsPassword);

  function isKept({ band, ssid, password }: WifiPassphrase): boolean {
    const copy = store.getState()?.findLast((each) => each.band === band);
    return copy?.source === 'read' && copy.ssid === ssid && copy.password === password;
  }

  async function readFor(networks: Network[]): Promise<WifiPassphrase[]> {
    const passwords = passwordsByBand(networks, await link.driver.readPassphrases());
    const at = toInstant(clock.now());
    const state = { at, model: null, serial: serial(), networks, passwords };
    return mayRead() ? passphrasesRead(state) : [];
  }

  /** Only a difference, or a minute's age, is worth reading the names too and telling the backend. */
  async function look(): Promise<void> {
    if (!mayRead()) return sure.doubt();
    if (clock.now() - learntMs < EXCHANGE_MS) {
      const seen = await readFor(picture.getState().snapshot?.networks ?? []);
      if (seen.length > 0 && seen.every(isKept)) return sure.confirm(seen);
    }
    const read = await readFor((await link.driver.read(['networks'])).networks ?? []);
    learntMs = clock.now();
    await learn(read);
    if (mayRead()) sure.confirm(read);
  }
  const readFromModem = (): Promise<void> => oneLookAtATime(look);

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
    await quietly(readFromBackend(), 'read passphrases');
    // The modem goes last: it is right even where a wrong clock makes an older copy look newer.
    await quietly(readFromModem(), 'read passphrases');
    const merged = await edit((copies) => copies);
    if (!kept.getState()) kept.setState([], true);
    return store.getState() ?? merged;
  }

  const confirm = scope.repeat('confirm passphrases', async () => {
    if (watchers === 0 || !foreground.getState()) return Infinity;
    await readFromModem();
    return mayRead() ? SURE.everyMs : Infinity;
  });
  const nudge = scope.repeat('read passphrases', async () => {
    if (watchers === 0) return Infinity;
    if (!kept.getState()) await edit((copies) => copies);
    if (!foreground.getState()) return Infinity;
    await refresh();
    // A backend that is down says when it is back. One that refuses does not.
    const refused = !backendHeard && backend.state.getState() === 'up';
    return refused ? OPERATION_POLL_MS : EXCHANGE_MS;
  });
  function lookAgain(): void {
    confirm();
    nudge();
  }
  function startOver(): void {
    sure.doubt();
    lookAgain();
  }
  scope.onClose(
    onChange(routes, isReadable, startOver),
    onChange(log.store, ({ operations }) => operations.find(setsPassword)?.id, startOver),
    onChange(log.store, wifiOutcomes, lookAgain),
    foreground.subscribe(startOver),
    backend.state.subscribe((_, before) => before === 'down' && nudge()),
  );

  return {
    store,
    sure: sure.store,
    refresh,
    watch() {
      if (++watchers === 1) lookAgain();
      sure.limitFirstLook();
      return () => void watchers--;
    },
    remember: ({ band, ssid }, password) =>
      learn([{ band, ssid: ssid ?? '', serial: serial(), password, source: 'typed' }]),
    async keepFrom(record) {
      if (record.before) await edit((all) => passphrasesAfter(all, record));
    },
  };
}
