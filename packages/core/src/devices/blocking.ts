import type { LanDriverKind } from '../account';
import type { DeviceReading } from '../modem';
import { blockAddresses, type Operation } from '../operations';
import { SECOND } from '../time';

/** A FRITZ!Box's host list has been seen to trail a block by 13 s. */
const HOST_LIST_LAG_MS = 30 * SECOND;

/** Why a LAN protocol cannot block a device: TR-064 goes by IPv4 address, HiLink by Wi-Fi filter. */
export function lanBlockObstacle(
  reading: DeviceReading | null,
  driver: LanDriverKind | null,
): 'no-address' | 'wifi-only' | null {
  if (driver === 'tr064' && !reading?.ip?.includes('.')) return 'no-address';
  return driver === 'hilink' && reading?.link === 'cable' ? 'wifi-only' : null;
}

/**
 * Shows blocks that the modem has confirmed too lately for its list to show. `operations` are newest first.
 * The LAN may be unable to see a block made remotely, so only the backend's list outdates one.
 */
export function withConfirmedBlocks(
  devices: DeviceReading[],
  observedAt: string | null,
  operations: readonly Operation[],
  remoteObservedAt = observedAt,
): DeviceReading[] {
  const confirmed = new Map<string, boolean | null>();
  for (const { request, state, route, finishedAt, result } of operations) {
    if (request.kind !== 'block' || state !== 'done') continue;
    const listedAt = route === 'remote' ? remoteObservedAt : observedAt;
    const outdated = Date.parse(listedAt ?? '') - Date.parse(finishedAt ?? '') > HOST_LIST_LAG_MS;
    for (const mac of blockAddresses(request)) {
      if (confirmed.has(mac) || result.unaddressed?.includes(mac)) continue;
      confirmed.set(mac, outdated ? null : request.blocked);
    }
  }
  return devices.map((device) => {
    const blocked = confirmed.get(device.mac) ?? device.blocked;
    return blocked === device.blocked ? device : { ...device, blocked };
  });
}
