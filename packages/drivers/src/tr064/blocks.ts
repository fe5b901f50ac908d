import { ModemError, SECOND, type Clock, type DeviceReading } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { toFlag, toText } from '../shared/values';
import type { Box } from './box';
import { ifListed } from './failures';
import { toIpv4 } from './figures';
import type { Call } from './soap';

export const HOST_FILTER = 'X_AVM-DE_HostFilter';

/** The host list has been seen to trail a block by 13 s. */
const HOST_LIST_LAG_MS = 30 * SECOND;

export interface Blocks {
  plan(mac: string, blocked: boolean): Promise<Call[]>;
  read(mac: string): Promise<boolean>;
  /** Corrects the devices whose block was changed too lately for the host list to show it. */
  correct(devices: DeviceReading[]): Promise<DeviceReading[]>;
}

/** The modem blocks by IPv4 address, which is looked up afresh each time. */
export function createBlocks(box: Box, clock: Clock): Blocks {
  const changedAt = new Map<string, number>();

  async function addressOf(mac: string): Promise<{ IPv4Address: string }> {
    const args = { MACAddress: mac.toUpperCase() };
    const host = await ifListed(box.read('Hosts', 'GetSpecificHostEntry', { args }));
    const IPv4Address = toIpv4(host?.IPAddress);
    if (!IPv4Address) throw new ModemError('no-address', 'the device has no IP address to block');
    return { IPv4Address };
  }

  async function readAt(args: { IPv4Address: string }): Promise<boolean> {
    const access = await box.read(HOST_FILTER, 'GetWANAccessByIP', { args });
    const blocked = toText(access.WANAccess) === 'error' ? null : toFlag(access.Disallow);
    if (blocked === null)
      throw new ModemError('busy', 'the modem cannot say whether it is blocked');
    return blocked;
  }

  return {
    async plan(mac, blocked) {
      const service = await box.service(HOST_FILTER);
      const args = { ...(await addressOf(mac)), Disallow: Number(blocked) };
      changedAt.set(mac, clock.now());
      return [{ service, action: 'DisallowWANAccessByIP', args }];
    },
    read: async (mac) => readAt(await addressOf(mac)),
    async correct(devices) {
      for (const device of devices) {
        const isLagging = clock.now() - (changedAt.get(device.mac) ?? -Infinity) < HOST_LIST_LAG_MS;
        if (isLagging && device.ip)
          device.blocked = await ifGiven(readAt({ IPv4Address: device.ip }));
      }
      return devices;
    },
  };
}
