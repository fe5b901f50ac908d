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

/** Shows blocks that the modem has confirmed since it gave its list. `operations` are newest first. */
export function withConfirmedBlocks(
  devices: DeviceReading[],
  observedAt: string | null,
  operations: readonly Operation[],
): DeviceReading[] {
  const confirmed = new Map<string, boolean>();
  for (const { request, state, finishedAt } of operations) {
    if (request.kind !== 'block' || state !== 'done' || confirmed.has(request.mac)) continue;
    if ((finishedAt ?? '') > (observedAt ?? '')) confirmed.set(request.mac, request.blocked);
  }
  return devices.map((device) =>
    confirmed.has(device.mac) ? { ...device, blocked: confirmed.get(device.mac)! } : device,
  );
}
