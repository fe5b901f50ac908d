import type { DeviceReading } from './parts';

/** Modems that do not say whether a device is active list only those that are. */
export const isDeviceOnline = (device: Pick<DeviceReading, 'active'> | null | undefined): boolean =>
  !!device && device.active !== false;

/** Connected, and not known to be on a cable. */
export const mayBeOnWifi = (device: Pick<DeviceReading, 'active' | 'link'>): boolean =>
  isDeviceOnline(device) && device.link !== 'cable';
