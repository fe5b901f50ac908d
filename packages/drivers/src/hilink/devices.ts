import {
  ModemError,
  normaliseMac,
  RADIO_BANDS,
  UNKNOWN_DEVICE,
  type DeviceReading,
} from '@modem/core';
import { firstOf, ifGiven } from '../shared/failures';
import { toAddress, toCount, toFlag, toHostName, toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { MAX_AGE_MS } from './endpoints';
import { deniedEntries, isBlocked, readFilters, writeBlocked } from './mac-filter';
import { exactText, listIn } from './reply';
import type { Session } from './session';

/** Whether a network name is a guest network's; null if the modem does not tell them apart. */
type GuestTest = (ssid: string | null) => boolean | null;

function toDevice(host: XmlElement, mac: string, isGuest: GuestTest): DeviceReading {
  const addresses =
    toText(host.IpAddress)
      ?.split(';')
      .flatMap((one) => toAddress(one) ?? []) ?? [];
  const medium = toText(host.InterfaceType) ?? '';
  const link = /^ethernet|^lan/i.test(medium) ? 'cable' : /^wi/i.test(medium) ? 'wifi' : null;
  const active = toFlag(host.Active);
  const onAir = active !== false && link !== 'cable';
  const frequency = toText(host.Frequency) ?? '';
  const band = RADIO_BANDS.find((name) => frequency.startsWith(name));
  return {
    ...UNKNOWN_DEVICE,
    mac,
    name: toHostName(host.ActualName) ?? toHostName(host.HostName),
    ip: addresses.find((address) => !address.includes(':')) ?? addresses[0] ?? null,
    active,
    link,
    band: onAir ? (band ?? null) : null,
    guest: onAir ? isGuest(exactText(host.AssociatedSsid)) : null,
    connectedS: active === false ? null : toCount(host.AssociatedTime),
    isCaller: toFlag(host.isLocalDevice),
  };
}

async function readHosts(session: Session, isGuest: GuestTest): Promise<DeviceReading[]> {
  const hosts = await firstOf<XmlElement[]>(
    async () => listIn((await session.get('lan/HostInfo')).Hosts, 'Host'),
    // The older list has only the devices that are on the Wi-Fi now.
    async () =>
      listIn((await session.get('wlan/host-list')).Hosts, 'Host').map((host) => ({
        Active: '1',
        InterfaceType: 'Wireless',
        ...host,
      })),
  );
  const byMac = new Map<string, DeviceReading>();
  for (const host of hosts) {
    const mac = normaliseMac(toText(host.MacAddress));
    if (mac && !byMac.get(mac)?.active) byMac.set(mac, toDevice(host, mac, isGuest));
  }
  return [...byMac.values()];
}

async function readGuestTest(session: Session): Promise<GuestTest> {
  const settings = await ifGiven(session.get('wlan/multi-basic-settings', MAX_AGE_MS.rare));
  const blocks = listIn(settings?.Ssids, 'Ssid');
  return (ssid) => toFlag(blocks.find((block) => block.WifiSsid === ssid)?.wifiisguestnetwork);
}

export async function readDevices(session: Session): Promise<DeviceReading[]> {
  const devices = await readHosts(session, await readGuestTest(session));
  const filters = await ifGiven(readFilters(session, MAX_AGE_MS.setting));
  if (!filters) return devices;

  // A blocked device can drop out of the host list, and must stay listed to be let back in.
  const known = new Set(devices.map(({ mac }) => mac));
  for (const { mac, name } of deniedEntries(filters)) {
    if (!known.has(mac)) devices.push({ ...UNKNOWN_DEVICE, mac, name, active: false });
    known.add(mac);
  }
  return devices.map((device) => ({
    ...device,
    // The filter is the Wi-Fi's, so it does not show a block that the operator's ACS put on a cable.
    blocked: device.link === 'cable' ? null : isBlocked(filters, device.mac),
  }));
}

export function toMac(text: string): string {
  const mac = normaliseMac(text);
  if (!mac) throw new ModemError('rejected', 'that is not a MAC address');
  return mac;
}

export async function blockDevice(session: Session, mac: string, blocked: boolean): Promise<void> {
  const devices = await ifGiven(readHosts(session, () => null));
  const device = devices?.find((host) => host.mac === mac);
  if (blocked && device?.link === 'cable') {
    throw new ModemError('unsupported', 'this modem can block only Wi-Fi devices');
  }
  await writeBlocked(session, { mac, name: device?.name ?? null }, blocked);
}
