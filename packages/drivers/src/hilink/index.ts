import {
  ModemError,
  type Capability,
  type Command,
  type ModemIdentity,
  type PartName,
  type Reading,
} from '@modem/core';
import pLimit from 'p-limit';
import type { LanDriver, LanDriverOptions } from '../driver';
import { hasCode, ifGiven } from '../shared/failures';
import { readParts } from '../shared/read-parts';
import { toText } from '../shared/values';
import { blockDevice, readDevices, toMac } from './devices';
import { ENDPOINTS, MAX_AGE_MS } from './endpoints';
import { HilinkFault } from './errors';
import { firmwareFailure, restart, updateFirmware } from './firmware';
import { readLine, readPulse } from './line';
import { isBlocked, readFilters } from './mac-filter';
import { readNetworks, readPassphrases } from './networks';
import { readUsb, readVoice } from './services';
import { Session } from './session';
import { changeSetting, readSettings, reconnect } from './settings';
import { readModem, readTraffic } from './status';
import { writeWifi } from './wifi-write';

const notHilink = (): ModemError =>
  new ModemError('malformed', 'what answers at this address is not a HiLink modem');

async function identify(session: Session, brief: boolean): Promise<ModemIdentity> {
  const { wire } = session;
  if (brief) await session.greet();
  if (brief && wire.recognised) return { model: null, serial: null, mac: null };
  const path = 'device/basic_information';
  const ask = () => wire.get(path, ENDPOINTS[path]);
  const reply = await ask().catch(async (error: unknown) => {
    if (!(error instanceof HilinkFault) && !hasCode(error, 'unsupported', 'forbidden')) throw error;
    // Some firmware answers nothing before it has given out a cookie.
    await wire.fetchToken();
    return ifGiven(ask());
  });
  if (!wire.recognised) throw notHilink();
  return { model: toText(reply?.devicename), serial: null, mac: null };
}

async function read(
  session: Session,
  parts: readonly PartName[],
  brief: boolean,
): Promise<Reading> {
  await session.open();
  session.bePatient();
  const readers = {
    modem: () => readModem(session, brief),
    line: () => readLine(session, brief),
    traffic: () => readTraffic(session),
    networks: () => readNetworks(session),
    devices: () => readDevices(session),
    voice: () => readVoice(session),
    usb: () => readUsb(session),
  };
  const reading = await readParts(parts, readers, session.options.clock);
  if (!session.wire.recognised) throw notHilink();
  return reading;
}

async function detectCapabilities(session: Session): Promise<Capability[]> {
  await session.open();
  const networks = (await ifGiven(readNetworks(session))) ?? [];
  const found: Partial<Record<Capability, unknown>> = {
    restart: true,
    wifi: networks.length > 0,
    'wifi-channel': networks.some(({ autoChannel }) => autoChannel !== null),
    guest: networks.some(({ band }) => band === 'guest'),
    'guest-limit': networks.some(({ limitHours }) => limitHours !== undefined),
    'read-passphrase': Object.keys((await ifGiven(readPassphrases(session))) ?? {}).length > 0,
    firmware: await ifGiven(session.get('online-update/status', MAX_AGE_MS.rare)),
    block: await ifGiven(readFilters(session, MAX_AGE_MS.rare)),
  };
  return (Object.keys(found) as Capability[]).filter((capability) => found[capability]);
}

function carryOut(session: Session, command: Command): Promise<void> {
  switch (command.type) {
    case 'wifi':
      return writeWifi(session, command.networkId, command.settings);
    case 'block':
      return blockDevice(session, toMac(command.mac), command.blocked);
    case 'setting':
      return changeSetting(session, command.edit);
    case 'reconnect':
      return reconnect(session);
    case 'restart':
      return restart(session);
    case 'firmware':
      return updateFirmware(session);
  }
}

/** A command takes several requests, and its failure must say whether any change went out. */
async function execute(session: Session, command: Command): Promise<void> {
  try {
    await carryOut(session, command);
  } catch (error) {
    if (!(error instanceof ModemError)) throw error;
    if (session.changesSent > 0) throw new ModemError('no-answer', error.message);
    throw error.code === 'no-answer' ? new ModemError('unreachable', error.message) : error;
  }
}

export function createHilinkDriver(options: LanDriverOptions): LanDriver {
  const session = new Session(options);
  const queue = pLimit(1);
  const run = <T>(task: () => Promise<T>): Promise<T> =>
    queue(() => {
      session.beginTask();
      return task();
    });
  let capabilities: Capability[] | undefined;

  return {
    identify: ({ brief = false } = {}) => run(() => identify(session, brief)),
    capabilities: () => run(async () => (capabilities ??= await detectCapabilities(session))),
    read: (parts, { brief = false } = {}) => run(() => read(session, parts, brief)),
    pulse: () => run(() => readPulse(session)),
    readSettings: () => run(() => readSettings(session)),
    readPassphrases: () => run(() => readPassphrases(session)),
    readBlocked: (mac) => run(async () => isBlocked(await readFilters(session), toMac(mac))),
    execute: (command) => run(() => execute(session, command)),
    firmwareFailure: () => run(() => firmwareFailure(session)),
    close: () => run(() => session.close()),
  };
}
