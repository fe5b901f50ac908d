// Stands in until the TR-069 driver and the simulated ACS exist.
import { ModemError, type Capability, type Clock, type PartName, type Reading } from '@modem/core';
import type { HttpTransport, ModemDriver } from '@modem/drivers';

export class AcsError extends ModemError {}
export type RemoteDriver = ModemDriver;
export interface AcsClient {
  readCached(
    ids: string[],
    parts?: readonly PartName[],
  ): Promise<
    {
      id: string;
      reading: Reading;
      capabilities: Capability[];
      lastInformAt: string | null;
      lastBootAt: string | null;
    }[]
  >;
  driver(id: string): RemoteDriver;
  storeFirmware(image: { name: string; bytes: Uint8Array; version: string }): Promise<void>;
}
const away = (): never => {
  throw new AcsError('unreachable', 'no ACS');
};
export const createAcsClient = (_: {
  url: string;
  http: HttpTransport;
  clock: Clock;
}): AcsClient => ({ readCached: async () => [], driver: away, storeFirmware: away });
export const createSimulatedAcs = (_: Clock) => ({
  addHome: (_home: unknown): string => String(Math.random()),
  addDump: (_text: string): string => away(),
  remove: (_id: string) => {},
  transport: away as HttpTransport,
});
