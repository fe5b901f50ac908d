import {
  accountRoutes,
  ModemError,
  recogniseModem,
  sameSerial,
  systemClock,
  type LanAccess,
  type ModemIdentity,
  type PartName,
  type Reading,
} from '@modem/core';
import {
  createHttpTransport,
  lanDrivers,
  type HttpTransport,
  type ModemDriver,
} from '@modem/drivers';
import { getRandomBytes } from 'expo-crypto';
import type { LanState } from '@/stores/mode.store';
import { api } from '../backend/api';
import { reportUnexpected } from '../backend/errors';
import {
  recallLan,
  rememberLan,
  usableCredential,
  withAccess,
  withRefusal,
  type LanMemory,
} from './lan-memory';
import { storedLocalReading } from './local-reading';
import { LAN_HTTP, lanAvailability, overLan, phoneBssid } from '../platform/network';

const PROBE_TIMEOUT_MS = 3000;
const NO_IDENTITY: ModemIdentity = { model: null, serial: null, mac: null };

/** Why the credential may be sent although the modem cannot be recognised. */
export type Trust = 'customer-said-so' | 'just-seen' | null;

export interface LanLink {
  driver: ModemDriver;
  /** Records that the modem has refused this link's login, so that it is not tried again. */
  noteRefusal(): Promise<void>;
}

export interface ProbeResult {
  state: LanState;
  link?: LanLink;
  /** What was read to check the login. */
  reading?: Reading;
}

const AWAY: ProbeResult = { state: { status: 'away' } };
const STRANGER: ProbeResult = { state: { status: 'stranger' } };

async function inTime<T>(answer: Promise<T>): Promise<T | null> {
  return Promise.race([answer, systemClock.sleep(PROBE_TIMEOUT_MS).then(() => null)]);
}

/** Asks the address who it is, sending no credential. Null: nothing that we know answers. */
async function knock(lineId: string, memory: LanMemory, bssid: string | null) {
  const { url, driver: kind } = memory.access ?? {};
  if (!url) return null;
  const send = createHttpTransport(LAN_HTTP);
  const http: HttpTransport = (request) => overLan(() => send(request));
  const network = bssid ?? url;
  const credential = usableCredential(memory, network);
  const options = { url, credential, http, clock: systemClock, randomBytes: getRandomBytes };
  const driver = kind ? lanDrivers[kind](options) : null;
  const asked =
    driver?.identify({ brief: true }) ?? http({ method: 'GET', url }).then(() => NO_IDENTITY);
  const identity = await inTime(asked).catch((error: unknown) => {
    reportUnexpected(error, 'probe the LAN');
    return null;
  });
  const noteRefusal = async () => {
    if (credential) await rememberLan(lineId, (kept) => withRefusal(kept, network, credential));
  };
  return identity && { identity, credential, network, link: driver && { driver, noteRefusal } };
}

/** The backend's record, which is stored whenever it comes. Null while it is out of reach. */
async function fetchAccess(lineId: string): Promise<LanAccess | null> {
  const access = await api(accountRoutes.lanAccess, { params: { id: lineId } }).catch(() => null);
  if (access) await rememberLan(lineId, (memory) => withAccess(memory, access));
  return access;
}

/** With nothing stored to show, Home's figures come with the login, and no render comes between. */
const firstParts = (lineId: string): PartName[] =>
  storedLocalReading(lineId)?.parts.line ? ['modem'] : ['modem', 'traffic', 'line'];

/** Logs in by reading the modem's details, which also settles whose modem it is. */
async function logIn(
  lineId: string,
  link: LanLink,
  serial: string | null,
  memory: LanMemory,
): Promise<ProbeResult> {
  try {
    const reading = await link.driver.read(firstParts(lineId), { brief: true });
    const found = reading.modem?.serial;
    if (found && serial && !sameSerial(found, serial)) {
      await link.driver.close();
      return STRANGER;
    }
    if (reading.parts.modem?.absent === 'refused') {
      return { state: { status: 'no-login', cause: 'apps-disabled' } };
    }
    return { state: { status: 'local', capabilities: memory.capabilities }, link, reading };
  } catch (error) {
    if (!(error instanceof ModemError)) throw error;
    if (!error.code.startsWith('login-')) return AWAY;
    if (error.code === 'login-refused') await link.noteRefusal();
    return { state: { status: 'no-login', cause: error.code, retryAfterS: error.retryAfterS } };
  }
}

async function probeWith(
  lineId: string,
  memory: LanMemory,
  access: Promise<LanAccess | null>,
  trust: Trust,
): Promise<ProbeResult> {
  const bssid = await phoneBssid();
  const found = await knock(lineId, memory, bssid);
  if (!found || !memory.access) return AWAY;
  const { identity, credential, network, link } = found;

  const { serial, macs } = memory.access;
  const known = { serial, macs: [...macs, ...memory.provenMacs] };
  let verdict = recogniseModem(known, { identity, bssid, callerAtHome: null });
  if (verdict === 'unsure') {
    const callerAtHome = (await access)?.callerAtHome ?? null;
    verdict = recogniseModem(known, { identity, bssid, callerAtHome });
  }
  const trusted = trust === 'customer-said-so' || (trust === 'just-seen' && verdict === 'unsure');
  if (verdict !== 'ours' && !trusted) {
    if (verdict === 'stranger') return STRANGER;
    return { state: { status: 'unsure' } };
  }

  if (!link) return { state: { status: 'local', capabilities: null } };
  if (!credential) {
    const cause = memory.refused[network] ? 'login-refused' : 'login-required';
    return { state: { status: 'no-login', cause } };
  }
  // A modem that has named itself needs no second check, which could only trip on spelling.
  const named = verdict === 'ours' && identity.serial;
  const result = await logIn(lineId, link, named ? null : serial, memory);
  const learnt = [identity.mac, bssid].filter((mac) => mac && !known.macs.includes(mac));
  if (result.link && learnt.length > 0) {
    const provenMacs = [...memory.provenMacs, ...(learnt as string[])];
    await rememberLan(lineId, () => ({ provenMacs }));
  }
  return result;
}

/** Finds out whether this line's modem is on the phone's network, and logs in to it if so. */
export async function probeLan(lineId: string, trust: Trust): Promise<ProbeResult> {
  const availability = await lanAvailability();
  if (availability === 'no-permission') return { state: { status: 'no-permission' } };
  if (availability === 'no-lan') return AWAY;

  // The stored record lets the probe start at once, and work with no backend.
  const stored = await recallLan(lineId);
  const access = fetchAccess(lineId);
  const first = await probeWith(lineId, stored, access, trust);
  if (first.state.status === 'local') return first;

  await (stored.access ? inTime(access) : access);
  const fresh = await recallLan(lineId);
  const changed = JSON.stringify(fresh.access) !== JSON.stringify(stored.access);
  return changed ? probeWith(lineId, fresh, access, trust) : first;
}
