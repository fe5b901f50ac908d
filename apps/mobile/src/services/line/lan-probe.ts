// Finds out whether this line's modem is on the phone's network, and logs in to it if so.
import {
  accountRoutes,
  ModemError,
  recogniseModem,
  sameSerial,
  SECOND,
  type LanAccess,
  type ModemIdentity,
  type ModemReport,
  type PartName,
  type Reading,
} from '@modem/core';
import { lanDrivers, recordLan, type LanDriver, type Recording } from '@modem/drivers';
import {
  usableCredential,
  withAccess,
  withRefusal,
  type LanMemory,
  type LanMemoryKeeper,
} from './lan-memory';
import type { LanState } from './mode';
import type { Scope } from './scope';

export const PROBE_TIMEOUT_MS = 3 * SECOND;
const NO_IDENTITY: ModemIdentity = { model: null, serial: null, mac: null };

/** Why the credential may be sent although the modem cannot be recognised. */
export type Trust = 'customer-said-so' | 'just-seen' | null;

export interface Login {
  driver: LanDriver;
  /** Gives the login up. A refused one is recorded, so that it is not tried again. */
  fail(error: ModemError): Promise<void>;
}

export interface ProbeResult {
  state: LanState;
  login?: Login;
  /** What was read, briefly, to check the login. */
  reading?: Reading;
  /** The phone is on this modem's own Wi-Fi, whether or not it answers. */
  onItsWifi?: boolean;
}

export interface Prober {
  probe(trust: Trust): Promise<ProbeResult>;
  /** Leaves the modem's one administrator's seat free. */
  logOut(): Promise<void>;
  /** Gives up the login, and records the modem's replies under one of its own. */
  record(): Promise<ModemReport>;
}

const AWAY: ProbeResult = { state: { status: 'away' } };
const STRANGER: ProbeResult = { state: { status: 'stranger' } };

/** `firstParts` names what to read with the login, besides the modem's details. */
export function createProber(
  scope: Scope,
  { recall, remember }: LanMemoryKeeper,
  firstParts: () => PartName[],
): Prober {
  const { clock, network } = scope;
  /** Outlives a probe: a second login would find the seat taken by the first. */
  let seat: { key: string; driver: LanDriver; record(): Promise<Recording> } | undefined;

  const inTime = <T>(answer: Promise<T>): Promise<T | null> =>
    Promise.race([answer, clock.sleep(PROBE_TIMEOUT_MS).then(() => null)]);

  async function logOut(): Promise<void> {
    const driver = seat?.driver;
    seat = undefined;
    await driver?.close();
  }

  /** Asks the address who it is, with a driver that remembers nothing and sends no credential. */
  async function knock(memory: LanMemory, bssid: string | null) {
    const { url, driver: kind, serial } = memory.access ?? {};
    if (!url) return null;
    const http = network.lanHttp;
    const place = bssid ?? url;
    const credential = usableCredential(memory, place);
    const options = { url, credential, http, clock, randomBytes: scope.random.bytes };
    const driver = kind ? lanDrivers[kind](options) : null;
    const asked =
      driver?.identify({ brief: true }) ?? http({ method: 'GET', url }).then(() => NO_IDENTITY);
    const identity = await scope.quietly(inTime(asked), 'probe the LAN');
    const key = JSON.stringify([url, kind, serial, credential]);
    const record = kind && (() => recordLan(kind, options));
    return identity && { identity, credential, place, driver, key, record };
  }

  /** The backend's record, which is stored whenever it comes. Null while it is out of reach. */
  async function fetchAccess(): Promise<LanAccess | null> {
    const { backend, params } = scope;
    const access = await backend.api(accountRoutes.lanAccess, { params }).catch(() => null);
    if (access) await remember((memory) => withAccess(memory, access));
    return access;
  }

  /** Logs in by reading the modem's details, which also settles whose modem it is. */
  async function logIn(
    login: Login,
    serial: string | null,
    { capabilities }: LanMemory,
  ): Promise<ProbeResult> {
    try {
      const reading = await login.driver.read(['modem', ...firstParts()], { brief: true });
      const found = reading.modem?.serial;
      if (found && serial && !sameSerial(found, serial)) {
        await logOut();
        return STRANGER;
      }
      if (reading.parts.modem?.absent === 'refused') {
        return { state: { status: 'no-login', cause: 'apps-disabled' } };
      }
      return { state: { status: 'local', capabilities }, login, reading };
    } catch (error) {
      if (!(error instanceof ModemError)) throw error;
      if (!error.code.startsWith('login-')) return AWAY;
      await login.fail(error);
      return { state: { status: 'no-login', cause: error.code, retryAfterS: error.retryAfterS } };
    }
  }

  async function probeWith(
    memory: LanMemory,
    access: Promise<LanAccess | null>,
    trust: Trust,
  ): Promise<ProbeResult> {
    if (!memory.access) return AWAY;
    const { serial, macs } = memory.access;
    const known = { serial, macs: [...macs, ...memory.provenMacs] };
    const bssid = await network.bssid();
    const found = await knock(memory, bssid);
    if (!found) return { ...AWAY, onItsWifi: bssid !== null && known.macs.includes(bssid) };
    const { identity, credential, place, driver, key, record } = found;
    const here = await network.identify();

    let verdict = recogniseModem(known, { identity, bssid, callerAtHome: null });
    if (verdict === 'unsure' && !trust) {
      const heard = await access;
      // With no credential at stake, a familiar network will do where the backend cannot tell.
      const familiar = !driver && memory.homeNetwork === here && !(heard && scope.line.managed);
      const callerAtHome = familiar || (heard?.callerAtHome ?? null);
      verdict = recogniseModem(known, { identity, bssid, callerAtHome });
    }
    if (verdict === 'stranger' && trust !== 'customer-said-so') return STRANGER;
    if (verdict === 'unsure' && !trust) return { state: { status: 'unsure' } };

    if (!driver || !record) {
      await remember(() => ({ homeNetwork: here }));
      return { state: { status: 'local', capabilities: null } };
    }
    if (!credential) {
      const cause = memory.refused[place] ? 'login-refused' : 'login-required';
      return { state: { status: 'no-login', cause } };
    }
    if (seat?.key !== key) {
      await logOut();
      seat = { key, driver, record };
    }
    const fail: Login['fail'] = async ({ code }) => {
      seat = undefined;
      if (code === 'login-refused') await remember((kept) => withRefusal(kept, place, credential));
    };
    // A modem that has named itself needs no second check, which could only trip on spelling.
    const named = verdict === 'ours' && identity.serial;
    const result = await logIn({ driver: seat.driver, fail }, named ? null : serial, memory);
    const learnt = [identity.mac, bssid].flatMap((mac) =>
      mac && !known.macs.includes(mac) ? mac : [],
    );
    if (result.login && learnt.length > 0) {
      await remember(({ provenMacs }) => ({ provenMacs: [...provenMacs, ...learnt] }));
    }
    return result;
  }

  async function probe(trust: Trust): Promise<ProbeResult> {
    if (!(await network.hasLan())) return AWAY;

    // The stored record lets the probe start at once, and work with no backend.
    const stored = await recall();
    const access = fetchAccess();
    const first = await probeWith(stored, access, trust);
    if (first.state.status === 'local') return first;

    await (stored.access ? inTime(access) : access);
    const fresh = await recall();
    return fresh.access === stored.access ? first : probeWith(fresh, access, trust);
  }

  async function record(): Promise<ModemReport> {
    const taken = seat;
    if (!taken) throw new ModemError('unreachable', 'the modem is not on this network');
    await logOut();
    return (await taken.record()).report;
  }

  return { probe, logOut, record };
}
