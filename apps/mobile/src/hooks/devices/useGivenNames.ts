import { deviceRoutes } from '@modem/core';
import { useLineQuery } from '../useLineQuery';

/** Looks up the name that the customer gave a device, in what is already loaded. It makes no call. */
export function useGivenNames(): (mac: string) => string | null {
  const { data } = useLineQuery(deviceRoutes.directory, { persist: true, enabled: false });
  return (mac) =>
    data?.devices.find((record) => record.mac === mac || record.aliases.includes(mac))?.label
      .name ?? null;
}
