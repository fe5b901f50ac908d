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
import { serialQueue } from '@modem/drivers';
import { queryOptions } from '@tanstack/react-query';
import { currentLine } from '@/stores/line.store';
import { knownOperations } from '@/stores/operations.store';
import { api } from '../backend/api';
import { reportUnexpected } from '../backend/errors';
import { lanDriver } from './lan-link';
import { currentSnapshot, routeFor } from './readings';
import { enqueue } from '../backend/outbox';
import { queryClient } from '../backend/query';
import { accountStorage } from '../platform/storage';

const inTurn = serialQueue();
const queryKey = (lineId: string): string[] => ['passphrases', lineId];

function edit(
  lineId: string,
  change: (copies: WifiPassphrase[]) => WifiPassphrase[],
): Promise<WifiPassphrase[]> {
  const name = `passphrases.${lineId}`;
  return inTurn(async () => {
    const copies = change((await accountStorage.get<WifiPassphrase[]>(name)) ?? []);
    // A read can come back after sign-out has wiped the phone.
    if (currentLine()?.id !== lineId) return copies;
    await accountStorage.set(name, copies);
    queryClient.setQueryData(queryKey(lineId), copies);
    return copies;
  });
}

export async function keepPassphrasesOf(record: OperationRecord): Promise<void> {
  if (record.before) await edit(record.operation.lineId, (all) => passphrasesAfter(all, record));
}

/** Keeps what was learnt just now, which outranks every copy whatever this phone's clock says. */
async function learn(lineId: string, fresh: Omit<WifiPassphrase, 'at'>[]): Promise<void> {
  if (fresh.length === 0) return;
  let passphrases: WifiPassphrase[] = [];
  await edit(lineId, (copies) => {
    const at = toInstant(Math.max(Date.now(), ...copies.map((copy) => Date.parse(copy.at) + 1)));
    passphrases = fresh.map((copy) => ({ ...copy, at }));
    return mergePassphrases(copies, passphrases);
  });
  if (currentLine()?.id !== lineId) return;
  const replaces = `passphrases.${lineId}.${fresh.map(({ band }) => band).join()}`;
  const input = { params: { id: lineId }, body: { passphrases } };
  await enqueue(wifiRoutes.savePassphrases, input, { replaces });
}

export function rememberTypedPassphrase(
  lineId: string,
  { band, ssid }: Pick<Network, 'band' | 'ssid'>,
  password: string,
): Promise<void> {
  const serial = currentSnapshot()?.modem?.serial ?? null;
  return learn(lineId, [{ band, ssid: ssid ?? '', serial, password, source: 'typed' }]);
}

/** A read taken in the middle of a change could hide the passphrase that is on its way. */
const wifiIsChanging = (): boolean =>
  knownOperations().some(({ state, request }) => state === 'running' && changesWifi(request));

async function readFromModem(lineId: string): Promise<WifiPassphrase[]> {
  if (routeFor('read-passphrase') !== 'local' || wifiIsChanging()) return [];
  const driver = lanDriver(lineId);
  const networks = (await driver.read(['networks'])).networks ?? [];
  const passwords = passwordsByBand(networks, await driver.readPassphrases());
  const serial = currentSnapshot()?.modem?.serial ?? null;
  const state = { at: toInstant(Date.now()), model: null, serial, networks, passwords };
  const read = wifiIsChanging() ? [] : passphrasesRead(state);
  await learn(lineId, read);
  return read;
}

async function readFromBackend(lineId: string): Promise<void> {
  const theirs = await api(wifiRoutes.passphrases, { params: { id: lineId } });
  await edit(lineId, (ours) => mergePassphrases(withoutOthersDoubts(ours), theirs));
}

/** Drops unconfirmed copies that came from the backend's operations; it sends those still open. */
function withoutOthersDoubts(copies: WifiPassphrase[]): WifiPassphrase[] {
  const own = knownOperations().filter(({ route, state }) => route === 'local' && state !== 'done');
  const raisedHere = (ms: number): boolean =>
    own.some(
      ({ startedAt, finishedAt }) =>
        ms > Date.parse(startedAt) && (!finishedAt || ms <= Date.parse(finishedAt) + 1),
    );
  return copies.filter(({ source, at }) => source !== 'unconfirmed' || raisedHere(Date.parse(at)));
}

/** Never persisted by the query cache: it has no `persist`. */
export const passphrasesQuery = (lineId: string) =>
  queryOptions({
    queryKey: queryKey(lineId),
    queryFn: async (): Promise<WifiPassphrase[]> => {
      const skip = (error: unknown): undefined => void reportUnexpected(error, 'read passphrases');
      const [read = []] = await Promise.all([
        readFromModem(lineId).catch(skip),
        readFromBackend(lineId).catch(skip),
      ]);
      // The modem is right even where the backend's clock makes its older copy look newer.
      const merged = await edit(lineId, (copies) => copies);
      const outranked = read.filter(({ band, password }) =>
        merged.some((copy) => copy.band === band && copy.password !== password),
      );
      if (outranked.length === 0 || wifiIsChanging()) return merged;
      await learn(lineId, outranked);
      return edit(lineId, (copies) => copies);
    },
  });
