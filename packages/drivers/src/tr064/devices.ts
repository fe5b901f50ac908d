import { mayBeOnWifi, normaliseMac, type DeviceReading } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { toNumber } from '../shared/values';
import type { Box } from './box';
import { toBand, mbpsAsKbps } from './figures';
import { byMac, isRepeater, type HomeLists, type Host } from './hosts';
import { readList, type ListSource } from './lists';
import { SETTLED_MS } from './memo';
import type { MeshNode } from './mesh';
import { WLAN } from './networks';

const STATIONS: ListSource = {
  what: 'the Wi-Fi device list',
  pathAction: 'X_AVM-DE_GetWLANDeviceListPath',
  countAction: 'GetTotalAssociations',
  entryAction: 'GetGenericAssociatedDeviceInfo',
  indexArgument: 'AssociatedDeviceIndex',
};

function placeInMesh(device: DeviceReading, node: MeshNode | undefined): DeviceReading {
  if (!node?.uplink || device.active === false) return device;
  const { medium, band, rssiDbm, downKbps, upKbps } = node.uplink;
  return {
    ...device,
    // The host list shows a device behind a wired repeater as being on a cable itself.
    link: medium ?? device.link,
    band,
    rssiDbm,
    linkDownKbps: downKbps ?? device.linkDownKbps,
    linkUpKbps: upKbps,
    repeaterId: node.repeaterId,
  };
}

/** Gives a signal in percent to the Wi-Fi devices for which the mesh list has none in dBm. */
async function addStationFigures(box: Box, devices: DeviceReading[]): Promise<void> {
  const lacksSignal = (device: DeviceReading): boolean =>
    mayBeOnWifi(device) && device.rssiDbm === null && device.repeaterId === null;
  const wanting = new Map(devices.filter(lacksSignal).map((device) => [device.mac, device]));
  for (const service of await box.services(WLAN)) {
    if (wanting.size === 0) return;
    for (const station of (await ifGiven(readList(box, service, STATIONS))) ?? []) {
      const device = wanting.get(normaliseMac(station.AssociatedDeviceMACAddress) ?? '');
      if (!device) continue;
      wanting.delete(device.mac);
      // Only a station from the one-file list says its channel; any other is on this radio.
      const radio = station.AssociatedDeviceChannel
        ? { X_FrequencyBand: station.X_FrequencyBand, Channel: station.AssociatedDeviceChannel }
        : await ifGiven(box.read(service, 'GetInfo', { maxAgeMs: SETTLED_MS }));
      device.link = 'wifi';
      device.band ??= toBand(radio?.X_FrequencyBand, radio?.Channel);
      device.signalPercent = toNumber(station.X_SignalStrength);
      device.linkDownKbps ??= mbpsAsKbps(station.X_Speed);
    }
  }
}

/** Each link of a Wi-Fi 7 device can be listed as a host, with no address or with the same one. */
function withoutSpareLinks(hosts: Host[], nodes: Map<string, MeshNode>): Host[] {
  const devices = new Map(hosts.map(({ device }) => [device.mac, device]));
  return hosts.filter(({ device }) => {
    const twins = (nodes.get(device.mac)?.macs ?? []).flatMap((mac) => devices.get(mac) ?? []);
    const first = twins.find(({ active, ip }) => active && ip && ip === (device.ip ?? ip));
    return (first ?? device) === device;
  });
}

export async function readDevices(box: Box, lists: HomeLists): Promise<DeviceReading[]> {
  const hosts = await lists.hosts();
  const nodes = byMac((await ifGiven(lists.mesh())) ?? []);
  const ownMac = (await box.describe()).identity.mac;
  const devices = withoutSpareLinks(hosts, nodes)
    .filter((host) => host.device.mac !== ownMac && !isRepeater(host))
    .filter(({ device }) => (nodes.get(device.mac)?.role ?? 'device') === 'device')
    .map(({ device }) => placeInMesh({ ...device }, nodes.get(device.mac)));
  await addStationFigures(box, devices);
  return devices;
}
