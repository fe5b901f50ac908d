import {
  EMPTY_READING,
  updateReading,
  type Capability,
  type Command,
  type DeviceReading,
  type Neighbour,
  type PartName,
  type Reading,
} from '@modem/core';
import type { ModemDriver } from '../driver';
import { COLLECTED_PATHS } from './collected';
import { createBlocker, type Blocker } from './commands/block';
import {
  ping,
  scanNeighbours,
  testDownload,
  testUpload,
  type PingResult,
  type TestFile,
  type TransferResult,
} from './commands/diagnostics';
import { dropFailedDownloads, firmwareFailure, installFirmware } from './commands/firmware';
import { changeSetting, reconnect } from './commands/settings';
import { changeWifi, readPassphrases } from './commands/wifi';
import type { ManagedModem } from './managed-modem';
import { mapDevice } from './mapping';
import { CAPABILITY_PATHS, readCapabilities } from './mapping/capabilities';
import { readHomeNetwork } from './mapping/devices';
import { pathsOf } from './mapping/paths';
import { mapSettings, SETTING_PATHS } from './mapping/settings';
import { findWlans } from './mapping/wlans';
import { TaskFault } from './tasks';
import { readAt, rows } from './tree';

/** `identify` and `capabilities` answer from the ACS's cache, so they work for a dead modem too. */
export interface RemoteDriver extends ModemDriver {
  readBlockList(): Promise<string[]>;
  scanNeighbours(): Promise<Neighbour[]>;
  testDownload(file: TestFile): Promise<TransferResult>;
  testUpload(url: string, bytes: number): Promise<TransferResult>;
  ping(host: string, count?: number): Promise<PingResult>;
  /** Call it once a failed update has been noted, or the ACS orders it again by itself. */
  dropFailedDownloads(): Promise<void>;
  /** Whether the modem has taken a call. A read can succeed without one, by meeting a report. */
  tookCall(): boolean;
}

const DEFAULT_PINGS = 4;

/** One subtree that the modem faults on fails the whole task, so the parts are then read apart. */
async function read(modem: ManagedModem, parts: readonly PartName[]): Promise<Reading> {
  try {
    return mapDevice((await modem.refresh(pathsOf(parts))).node, parts).reading;
  } catch (error) {
    if (!(error instanceof TaskFault)) throw error;
  }
  let reading: Reading = EMPTY_READING;
  for (const part of parts) {
    const refused = { source: 'remote', observedAt: null, absent: 'refused' } as const;
    const next =
      parts.length > 1
        ? await read(modem, [part])
        : { ...EMPTY_READING, parts: { [part]: refused } };
    reading = updateReading(reading, next);
  }
  return reading;
}

/** Devices that were read before are not fetched again to learn whether their bytes are counted. */
async function findCapabilities(
  modem: ManagedModem,
  devicesRead: DeviceReading[] | null,
): Promise<Capability[]> {
  const cached = await modem.cached(devicesRead ? CAPABILITY_PATHS : COLLECTED_PATHS);
  // Of a modem that has only informed, the ACS does not yet know what it has.
  const explored = CAPABILITY_PATHS.some((path) => rows(cached, path).some(readAt));
  const root = explored ? cached : await modem.refresh(COLLECTED_PATHS);
  const wlans = findWlans(root);
  return readCapabilities(root, wlans, devicesRead ?? readHomeNetwork(root, wlans).devices);
}

async function execute(modem: ManagedModem, blocker: Blocker, command: Command): Promise<void> {
  switch (command.type) {
    case 'wifi':
      return changeWifi(modem, command.networkId, command.settings);
    case 'block':
      return blocker.set([command.mac, ...(command.others ?? [])], command.blocked);
    case 'firmware':
      return installFirmware(modem, command.file);
    case 'setting':
      return changeSetting(modem, command.edit);
    case 'reconnect':
      return reconnect(modem);
    case 'restart':
      await modem.run({ name: 'reboot', uniqueKey: 'restart' });
  }
}

export function createRemoteDriver(modem: ManagedModem): RemoteDriver {
  const blocker = createBlocker(modem);
  let devicesRead: DeviceReading[] | null = null;
  return {
    async identify() {
      const { node } = await modem.cached(pathsOf(['modem']));
      const info = mapDevice(node, ['modem']).reading.modem;
      return { model: info?.model ?? null, serial: info?.serial ?? null, mac: info?.mac ?? null };
    },
    capabilities: () => findCapabilities(modem, devicesRead),
    async read(parts) {
      const reading = await read(modem, parts);
      devicesRead = reading.devices ?? devicesRead;
      return reading;
    },
    readSettings: async () => mapSettings(await modem.refresh(SETTING_PATHS)),
    readPassphrases: () => readPassphrases(modem),
    readBlocked: async (mac) => (await blocker.read()).includes(mac),
    readBlockList: blocker.read,
    execute: (command) => execute(modem, blocker, command),
    scanNeighbours: () => scanNeighbours(modem),
    testDownload: (file) => testDownload(modem, file),
    testUpload: (url, bytes) => testUpload(modem, url, bytes),
    ping: (host, count = DEFAULT_PINGS) => ping(modem, host, count),
    firmwareFailure: () => firmwareFailure(modem),
    dropFailedDownloads: () => dropFailedDownloads(modem),
    tookCall: () => modem.tookCall,
    close: async () => undefined,
  };
}
