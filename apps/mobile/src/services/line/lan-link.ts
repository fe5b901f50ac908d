import { MINUTE, ModemError, SECOND, type ModemCredential } from '@modem/core';
import type { ModemDriver } from '@modem/drivers';
import { AppState } from 'react-native';
import { useModeStore, type LanState } from '@/stores/mode.store';
import { inBackground, reportUnexpected } from '../backend/errors';
import { rememberLan, withTyped } from './lan-memory';
import { probeLan, type LanLink, type ProbeResult, type Trust } from './lan-probe';
import { storeLocalReading } from './local-reading';
import { phoneAddress } from '../platform/network';

/** How long after losing the modem we keep looking for it, as when it restarts. */
const SEARCH_MS = 15 * MINUTE;
const SEARCH_EVERY_MS = 10 * SECOND;
/** The screen's own reads go first. */
const LEARN_AFTER_MS = SECOND;

/** The connection to one line's modem. */
interface Connection {
  lineId: string;
  link?: LanLink;
  probing?: Promise<void>;
  /** The capabilities were read since the modem was last lost. */
  learnt?: boolean;
  search?: ReturnType<typeof setTimeout>;
  lastSeen?: { atMs: number; phoneAddress: string | null };
}

let connection: Connection | undefined;

function show(owner: Connection, lan: LanState): void {
  if (connection === owner) useModeStore.setState({ lan });
}

const seenLately = ({ lastSeen }: Connection) =>
  !!lastSeen && Date.now() - lastSeen.atMs < SEARCH_MS;

function keepSearching(owner: Connection): void {
  clearTimeout(owner.search);
  if (connection !== owner || !seenLately(owner)) return;
  owner.search = setTimeout(() => {
    if (AppState.currentState === 'active') void probe(owner, null);
  }, SEARCH_EVERY_MS);
}

async function runProbe(owner: Connection, trust: Trust, resuming: boolean): Promise<void> {
  // The phone may be on another network now, where the old link would log in to a stranger.
  owner.link = undefined;
  const address = await phoneAddress();
  // While the line is down, the backend cannot vouch for a modem that was here a moment ago.
  const unwitnessed = resuming || useModeStore.getState().backend === 'down';
  const justSeen = unwitnessed && seenLately(owner) && owner.lastSeen?.phoneAddress === address;
  const { state, link, reading } = await probeLan(
    owner.lineId,
    trust ?? (justSeen ? 'just-seen' : null),
  ).catch((error: unknown): ProbeResult => {
    reportUnexpected(error, 'probe the LAN');
    return { state: { status: 'away' } };
  });
  if (connection !== owner) return link?.driver.close().catch(() => undefined);

  owner.link = link;
  if (state.status === 'local') owner.lastSeen = { atMs: Date.now(), phoneAddress: address };
  if (state.status === 'stranger') owner.lastSeen = undefined;
  if (state.status === 'away') keepSearching(owner);
  if (!link) owner.learnt = false;
  if (reading) storeLocalReading(owner.lineId, reading);
  show(owner, state);
  if (link && !owner.learnt) {
    setTimeout(() => inBackground(learnCapabilities(owner, link), 'capabilities'), LEARN_AFTER_MS);
  }
}

async function learnCapabilities(owner: Connection, link: LanLink): Promise<void> {
  if (owner.link !== link) return;
  const capabilities = await link.driver.capabilities();
  if (owner.link !== link) return;
  owner.learnt = true;
  show(owner, { status: 'local', capabilities });
  await rememberLan(owner.lineId, () => ({ capabilities }));
}

/** Probes run in turn, so that the last one asked for has the last word. */
function probe(owner: Connection, trust: Trust, resuming = false): Promise<void> {
  clearTimeout(owner.search);
  const probing = (owner.probing ?? Promise.resolve())
    .then(() => runProbe(owner, trust, resuming))
    .finally(() => {
      if (owner.probing === probing) owner.probing = undefined;
    });
  owner.probing = probing;
  return probing;
}

/** Looks for the current line's modem again. */
export const probeAgain = async (): Promise<void> => connection && probe(connection, null);

/** The customer says that the modem here is theirs, and may give the password on its label. */
export async function claimModem(typed?: ModemCredential): Promise<LanState> {
  const owner = connection;
  if (owner && typed) {
    await rememberLan(owner.lineId, (memory) => withTyped(memory, typed));
  }
  const unrecognised = ['unsure', 'stranger'].includes(useModeStore.getState().lan.status);
  if (owner) await probe(owner, unrecognised || typed ? 'customer-said-so' : null);
  return useModeStore.getState().lan;
}

/** Logs out, to leave the modem's one administrator's seat free while the app is not in use. */
export function releaseModem(): void {
  const owner = connection;
  if (!owner?.link) return;
  inBackground(owner.link.driver.close(), 'log out of the modem');
  owner.link = undefined;
}

/** Starts looking for a line's modem. Returns the function that stops. */
export function connectLan(lineId: string): () => void {
  const owner: Connection = { lineId };
  connection = owner;
  show(owner, { status: 'probing' });
  void probe(owner, null);
  return () => {
    clearTimeout(owner.search);
    releaseModem();
    show(owner, { status: 'probing' });
    connection = undefined;
  };
}

async function withDriver<T>(
  lineId: string,
  call: (driver: ModemDriver) => Promise<T>,
): Promise<T> {
  const owner = connection?.lineId === lineId ? connection : undefined;
  // Screens read only while Local, so a call after the modem was lost is an operation's.
  const resuming = useModeStore.getState().lan.status !== 'local';
  if (owner && !owner.link && !owner.probing) void probe(owner, null, resuming);
  while (owner?.probing) await owner.probing;
  const link = owner?.link;
  if (!owner || !link) throw new ModemError('unreachable', 'the modem is not on this network');

  try {
    const result = await call(link.driver);
    if (owner.lastSeen) owner.lastSeen.atMs = Date.now();
    return result;
  } catch (error) {
    if (error instanceof ModemError && owner.link === link) await dropLink(owner, link, error);
    throw error;
  }
}

async function dropLink(owner: Connection, link: LanLink, error: ModemError): Promise<void> {
  const { code, retryAfterS } = error;
  if (code === 'unreachable' || code === 'no-answer') {
    void probe(owner, null);
  } else if (code.startsWith('login-')) {
    owner.link = undefined;
    if (code === 'login-refused') await link.noteRefusal();
    show(owner, { status: 'no-login', cause: code, retryAfterS });
  }
}

/**
 * A line's modem on the LAN. Each call reconnects if need be, checking whose modem answers, and
 * fails as `unreachable` if it is not there.
 */
export function lanDriver(lineId: string): ModemDriver {
  return {
    identify: () => withDriver(lineId, (driver) => driver.identify()),
    capabilities: () => withDriver(lineId, (driver) => driver.capabilities()),
    read: (parts, options) =>
      withDriver(lineId, async (driver) => {
        const reading = await driver.read(parts, options);
        if (connection?.lineId === lineId) storeLocalReading(lineId, reading);
        return reading;
      }),
    readSettings: () => withDriver(lineId, (driver) => driver.readSettings()),
    readPassphrases: () => withDriver(lineId, (driver) => driver.readPassphrases()),
    firmwareFailure: () => withDriver(lineId, (driver) => driver.firmwareFailure()),
    readBlocked: (mac) => withDriver(lineId, (driver) => driver.readBlocked(mac)),
    execute: (command) => withDriver(lineId, (driver) => driver.execute(command)),
    close: async () => undefined,
  };
}
