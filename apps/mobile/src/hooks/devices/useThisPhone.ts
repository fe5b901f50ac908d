import { isDeviceOnline, type DeviceReading } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { phoneAddress } from '@/services/platform/network';
import { useConnection } from '../modem/useConnection';
import { useSnapshot } from '../modem/useSnapshot';

/**
 * This phone in the modem's list. Phones hide their MAC address from apps, so it is known by the
 * modem's word or by its IP address, and only while it is at home.
 */
export function useThisPhone(): DeviceReading | null {
  const { atHome } = useConnection();
  const devices = useSnapshot().snapshot?.devices;
  const { data: address } = useQuery({
    queryKey: ['phone-address'],
    queryFn: phoneAddress,
    enabled: atHome,
    staleTime: 0,
  });
  if (!atHome) return null;
  const isThis = ({ isCaller, ip }: DeviceReading): boolean =>
    isCaller ?? (!!address && ip === address);
  return devices?.find((device) => isDeviceOnline(device) && isThis(device)) ?? null;
}
