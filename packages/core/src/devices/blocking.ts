import type { LanDriverKind } from '../account';
import type { DeviceReading } from '../modem';

/** Why a LAN protocol cannot block a device: TR-064 goes by IPv4 address, HiLink by Wi-Fi filter. */
export function lanBlockObstacle(
  reading: DeviceReading | null,
  driver: LanDriverKind | null,
): 'no-address' | 'wifi-only' | null {
  if (driver === 'tr064' && !reading?.ip?.includes('.')) return 'no-address';
  return driver === 'hilink' && reading?.link === 'cable' ? 'wifi-only' : null;
}
