import { router } from 'expo-router';

export const openDevice = (mac: string): void =>
  router.push({ pathname: '/modem/device/[mac]', params: { mac } });

/** A screen whose code is still to be fetched opens at least 300 ms late, as React holds it back. */
export function preloadDeviceScreens(): void {
  const screens = [import('@/app/(tabs)/modem/devices'), import('@/app/(tabs)/modem/device/[mac]')];
  // One that fails is fetched again when it is opened.
  void Promise.allSettled(screens);
}
