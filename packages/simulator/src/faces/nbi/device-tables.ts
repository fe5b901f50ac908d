import { SECOND } from '@modem/core';
import type { Home } from '../../home/home';
import type { DeviceView, NetworkView } from '../../home/views';
import { counter, dateTime, lazy, type Parameters } from './parameters';

type Station = Parameters & { SignalStrength: number };

const isOn = (device: DeviceView, network: NetworkView): boolean =>
  device.guest ? network.band === 'guest' && device.band !== null : device.band === network.band;

/** The access point sends what the device downloads. */
function station(device: DeviceView, now: number, bits: 32 | 64): Station {
  const retries = device.retryPercent ?? 0;
  return {
    MACAddress: device.mac.toUpperCase(),
    SignalStrength: device.rssiDbm ?? 0,
    LastDataDownlinkRate: device.linkDownKbps ?? 0,
    LastDataUplinkRate: device.linkUpKbps ?? 0,
    Retransmissions: Math.min(100, Math.round((100 * retries) / (100 - retries))),
    AssociationTime: dateTime(now - (device.connectedS ?? 0) * SECOND),
    Stats: {
      BytesSent: counter(device.rxBytes, bits),
      BytesReceived: counter(device.txBytes, bits),
    },
  };
}

/** Repeaters are hosts too. Wired hosts, which are in no station table, carry their own counters. */
function hosts(home: Home, devices: DeviceView[], addressLeaf: string): Parameters[] {
  const bits = home.modem().counterBits;
  const host = (mac: string, name: string | null, ip: string, active: boolean, link: string) => ({
    [addressLeaf]: mac,
    HostName: name ?? '*',
    IPAddress: ip,
    Active: active,
    InterfaceType: link === 'wifi' ? '802.11' : 'Ethernet',
  });
  return [
    ...devices.map(({ mac, name, ip, active, link, rxBytes, txBytes }) => ({
      ...host(mac, name, ip, active, link),
      WANStats:
        link === 'cable'
          ? { BytesReceived: counter(rxBytes, bits), BytesSent: counter(txBytes, bits) }
          : undefined,
    })),
    ...home.repeaters().map((one) => host(one.mac, one.name, one.ip, one.online, one.backhaul)),
  ];
}

export interface DeviceTables {
  hosts(addressLeaf: string): Parameters[];
  /** Those of one network, on a repeater or else on the modem. */
  stations(network: NetworkView, repeaterMac: string | null): Station[];
}

/** The rows that both data models keep of devices, all from one look at the home. */
export function deviceTables(home: Home): DeviceTables {
  const devices = lazy(() => home.devices());
  const { counterBits } = home.modem();
  const now = home.clock.now();
  return {
    hosts: (addressLeaf) => hosts(home, devices(), addressLeaf),
    stations: (network, repeaterMac) =>
      devices()
        .filter((device) => device.repeaterMac === repeaterMac && isOn(device, network))
        .map((device) => station(device, now, counterBits)),
  };
}
