import type { LanDriverKind } from '../account';
import type { DeviceReading } from '../modem';
import type { Operation } from '../operations';

/** Why a LAN protocol cannot block a device: TR-064 goes by IPv4 address, HiLink by Wi-Fi filter. */
export function lanBlockObstacle(
  reading: DeviceReading | null,
  driver: LanDriverKind | null,
): 'no-address' | 'wifi-only' | null {
  if (driver === 'tr064' && !reading?.ip?.includes('.')) return 'no-address';
  return driver === 'hilink' && reading?.link === 'cable' ? 'wifi-only' : null;
}

/**
 * Shows blocks that the modem has confirmed since it gave its list. `operations` are newest first.
 * The LAN may be unable to see a block made remotely, so only the backend's list outdates one.
 */
export function withConfirmedBlocks(
  devices: DeviceReading[],
  observedAt: string | null,
  operations: readonly Operation[],
  remoteObservedAt = observedAt,
): DeviceReading[] {
  const confirmed = new Map<string, boolean | null>();
  for (const { request, state, route, finishedAt } of operations) {
    if (request.kind !== 'block' || state !== 'done' || confirmed.has(request.mac)) continue;
    const listedAt = route === 'remote' ? remoteObservedAt : observedAt;
    confirmed.set(request.mac, (finishedAt ?? '') > (listedAt ?? '') ? request.blocked : null);
  }
  return devices.map((device) => {
    const blocked = confirmed.get(device.mac) ?? device.blocked;
    return blocked === device.blocked ? device : { ...device, blocked };
  });
}
