import { isDeviceOnline, mayBeOnWifi, type DeviceReading, type Network } from '../modem';
import type { KnownPasswords } from './draft';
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
  // A device that joined a visible network often does not look for it once it is hidden.
  return renamed || secured || change.hidden || change.password !== undefined ? 'rejoin' : 'blip';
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
    if (!mayBeOnWifi(device)) return [];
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

/** The changes as devices will feel them: a password that is only sent again is no change. */
export function feltChanges(changes: readonly WifiChange[], known: KnownPasswords): WifiChange[] {
  return changes.map(({ password, ...rest }) =>
    password === known[rest.band] ? rest : { ...rest, password },
  );
}

const ANY_STATION: Station = {
  active: true,
  link: 'wifi',
  band: null,
  guest: null,
  repeaterId: null,
};

/** What the changes do to a phone that is at home. `phone` is null if the modem does not say. */
export function effectOnPhone(
  changes: readonly WifiChange[],
  networks: readonly Network[],
  phone: Station | null,
): DroppedDevice<Station> | undefined {
  return devicesThatDrop(changes, networks, [phone ?? ANY_STATION])[0];
}

/** Keeps the phone on the Wi-Fi for as long as possible while it sends the changes. */
export function phonesBandLast(
  changes: readonly WifiChange[],
  phone: Station | null,
): WifiChange[] {
  const used = (change: WifiChange): number => Number(mayUse(phone ?? ANY_STATION, change));
  return [...changes].sort((a, b) => used(a) - used(b));
}

/**
 * Of the addresses that were connected before a change, those that are not connected now. Phones
 * take a new private address for a new network name, so a newcomer of the same name counts.
 */
export function macsNotBack(
  dropped: readonly string[],
  devices: readonly Pick<DeviceReading, 'mac' | 'active' | 'name'>[],
): string[] {
  const before = new Set(dropped);
  const names = new Map(devices.map(({ mac, name }) => [mac, name]));
  const connected = devices.filter(isDeviceOnline);
  const back = new Set(connected.map(({ mac }) => mac));
  const newcomers = new Set(connected.map(({ mac, name }) => !before.has(mac) && name));
  return dropped.filter((mac) => {
    const name = names.get(mac);
    return !back.has(mac) && !(name && newcomers.delete(name));
  });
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
