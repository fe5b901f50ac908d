import type { DeviceReading, Network } from '../modem';
import { mainNetwork, type WifiChange } from './rules';

export interface DroppedDevice<Device> {
  device: Device;
  /** `blip`: it returns by itself. `rejoin`: it needs the new name or password. `off`: its network goes. */
  effect: 'blip' | 'rejoin' | 'off';
  /** False where the modem does not say which network the device uses. */
  certain: boolean;
}

type Station = Pick<DeviceReading, 'active' | 'link' | 'band' | 'guest' | 'repeaterId'>;

const SEVERITY = ['blip', 'rejoin', 'off'] as const;

function effectOf(change: WifiChange, network: Network): (typeof SEVERITY)[number] {
  if (change.enabled === false) return 'off';
  const renamed = change.ssid !== undefined && change.ssid !== network.ssid;
  const secured = change.security !== undefined && change.security !== network.security;
  return renamed || secured || change.password !== undefined ? 'rejoin' : 'blip';
}

function mayUse(device: Station, { band }: WifiChange): boolean {
  if (band === 'guest') return device.guest === true;
  return device.guest !== true && (device.band === null || device.band === band);
}

/** The connected devices that these changes take off the Wi-Fi. */
export function devicesThatDrop<Device extends Station>(
  changes: readonly WifiChange[],
  networks: readonly Network[],
  devices: readonly Device[],
): DroppedDevice<Device>[] {
  return devices.flatMap((device) => {
    if (device.active === false || device.link === 'cable') return [];
    const effects = changes.flatMap((change) => {
      const network = mainNetwork(networks, change.band);
      return network && network.enabled !== false && mayUse(device, change)
        ? [effectOf(change, network)]
        : [];
    });
    const effect = SEVERITY.findLast((each) => effects.includes(each));
    const certain = device.guest === true || device.band !== null;
    return effect ? [{ device, effect, certain }] : [];
  });
}

/** Of the addresses that were connected before a change, those that are not connected now. */
export function macsNotBack(
  dropped: readonly string[],
  devices: readonly Pick<DeviceReading, 'mac' | 'active'>[],
): string[] {
  const back = new Set(devices.filter(({ active }) => active !== false).map(({ mac }) => mac));
  return dropped.filter((mac) => !back.has(mac));
}

/** Whether no band would be left on the air, so that only a cable or the operator could undo it. */
export function leavesNoWifi(
  changes: readonly WifiChange[],
  networks: readonly Network[],
): boolean {
  return networks
    .filter((network) => network.main && network.band !== 'guest')
    .every((network) => {
      const wanted = changes.find((change) => change.band === network.band)?.enabled;
      return (wanted ?? network.enabled) === false;
    });
}
