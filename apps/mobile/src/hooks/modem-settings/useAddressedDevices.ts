import { useDevices } from '../devices/useDevices';
import { useDeviceWords } from '../devices/useDeviceWords';

/** `value` is the device's address. */
export type AddressedDevice = Record<'value' | 'label' | 'detail' | 'mac', string>;

/** The devices that a port can lead to, by name. A connected one comes before a past holder. */
export function useAddressedDevices(): AddressedDevice[] {
  const { name } = useDeviceWords();
  const entries = useDevices({ live: false }).entries ?? [];
  const devices = [...entries]
    .sort((a, b) => Number(b.online) - Number(a.online) || name(a).localeCompare(name(b)))
    .flatMap((entry) => {
      const { ip, mac, guest } = entry.reading ?? {};
      return ip && mac && !guest && !ip.includes(':')
        ? { value: ip, label: name(entry), detail: ip, mac }
        : [];
    });
  return devices.filter((device) => device === devices.find(({ value }) => value === device.value));
}
