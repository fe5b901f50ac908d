import { ALL_PARTS, batchesOf, type PartName, type PingRound } from '@modem/core';
import { findFailedDownloads, storeFirmware, type FirmwareFile } from './commands/firmware';
import { askForPings, readPings } from './commands/routine-pings';
import { createRemoteDriver, type RemoteDriver } from './driver';
import { findDevices, ManagedModem } from './managed-modem';
import { mapDevice, type CachedModem } from './mapping';
import { CAPABILITY_PATHS } from './mapping/capabilities';
import { pathsOf } from './mapping/paths';
import { Nbi, type AcsOptions } from './nbi';
import { createOrder, type Order } from './order';
import { installPreset, setTagged } from './preset';
import { TR098, TR181, type ParameterNode } from './tree';

export interface AcsClient {
  /** Wakes no modem, and answers for dead ones too. Ids that the ACS lacks are left out. */
  readCached(ids: readonly string[], parts?: readonly PartName[]): Promise<CachedModem[]>;
  /** All that the ACS knows of a modem, secrets included. */
  readTree(id: string): Promise<ParameterNode>;
  driver(id: string): RemoteDriver;
  /** For a modem that cannot be woken. The same name gives the same order. */
  order(id: string, name: string): Order;
  /** Neither wakes a modem, and both take up to 50 ids. */
  askForPings(ids: readonly string[], host: string): Promise<Map<string, number>>;
  readPings(ids: readonly string[]): Promise<Map<string, PingRound>>;
  storeFirmware(file: FirmwareFile): Promise<void>;
  /** The modems on which an update of ours has failed, and will be ordered again. */
  findFailedDownloads(): Promise<string[]>;
  /** Makes each tagged modem report every 5 minutes, and refreshes what we read when it does. */
  installPreset(): Promise<void>;
  setTagged(id: string, tagged: boolean): Promise<void>;
}

/** Keeps a query's address under Node's 16 KiB limit for headers, and its reply to megabytes. */
const BATCH_SIZE = 50;

export function createAcsClient(options: AcsOptions): AcsClient {
  const nbi = new Nbi(options);
  return {
    async readCached(ids, parts = ALL_PARTS) {
      const paths = [...pathsOf(parts), ...CAPABILITY_PATHS];
      const modems: CachedModem[] = [];
      for (const batch of batchesOf(ids, BATCH_SIZE)) {
        for (const device of await findDevices(nbi, batch, paths)) {
          if (batch.includes(String(device._id))) modems.push(mapDevice(device, parts));
        }
      }
      return modems;
    },
    readTree: async (id) => (await new ManagedModem(nbi, id).cached([TR181, TR098])).node,
    driver: (id) => createRemoteDriver(new ManagedModem(nbi, id)),
    order: (id, name) => createOrder(nbi, id, name),
    askForPings: (ids, host) => askForPings(nbi, ids, host),
    readPings: (ids) => readPings(nbi, ids),
    storeFirmware: (file) => storeFirmware(nbi, file),
    findFailedDownloads: () => findFailedDownloads(nbi),
    installPreset: () => installPreset(nbi),
    setTagged: (id, tagged) => setTagged(nbi, id, tagged),
  };
}
