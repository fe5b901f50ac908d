// The objects that TR-181 and TR-098 share, or that differ only in where they hang.
import { SECOND, type Security, type WifiBand, type WifiSettings } from '@modem/core';
import type { ParameterValue } from '@modem/drivers/tr069';
import type { Home } from '../../home/home';
import type { DeviceView, LineView, NetworkView, RadioView } from '../../home/views';
import type { AccessList } from './access-list';
import type { Diagnostics } from './diagnostics';
import { counter, dateTime, writable, type Leaf, type Parameters } from './parameters';

export interface Modem {
  home: Home;
  accessList: AccessList;
  diagnostics: Diagnostics;
}

export function deviceInfo(home: Home): Parameters {
  const modem = home.modem();
  return {
    Manufacturer: modem.manufacturer,
    ModelName: modem.model,
    ProductClass: modem.productClass,
    SerialNumber: modem.serial,
    SoftwareVersion: modem.firmware,
    UpTime: modem.uptimeS,
  };
}

export function services(home: Home): Parameters {
  const [voice, usb] = [home.voice(), home.usb()];
  const profile = voice && {
    SIP: { RegistrarServer: voice.registrar },
    Line: [
      {
        Status: voice.registered ? 'Up' : 'Error',
        DirectoryNumber: voice.number,
        SIP: { AuthUserName: voice.userName, AuthPassword: '' },
      },
    ],
  };
  const storage = usb && {
    PhysicalMediumNumberOfEntries: Number(usb.storageAttached),
    NetworkServer: { SMBEnable: usb.fileSharing },
  };
  return {
    VoiceService: profile ? [{ VoiceProfile: [profile] }] : undefined,
    StorageService: storage ? [storage] : undefined,
  };
}

export const tenths = (value: number): number => Math.round(value * 10);

export const dslLevels = (dsl: NonNullable<LineView['dsl']>): Parameters => ({
  DownstreamNoiseMargin: tenths(dsl.snrDownDb),
  UpstreamNoiseMargin: tenths(dsl.snrUpDb),
  DownstreamAttenuation: tenths(dsl.attenuationDownDb),
  UpstreamAttenuation: tenths(dsl.attenuationUpDb),
});

export const DSL_STATES = { up: 'Up', training: 'Initializing', down: 'NoSignal' };

/** A leaf whose accepted values become one of a network's settings. */
function wifiLeaf(
  band: WifiBand,
  value: ParameterValue,
  toSettings: (written: ParameterValue) => WifiSettings | false,
): Leaf {
  return writable(value, (written, { wifi }) => {
    const settings = typeof written === typeof value && toSettings(written);
    if (settings) wifi.set(band, { ...wifi.get(band), ...settings });
    return !!settings;
  });
}

export function networkLeaves(
  { band, ssid, enabled, security }: NetworkView,
  modes: Partial<Record<Security, string>>,
): Record<'ssid' | 'enabled' | 'passphrase' | 'security', Leaf> {
  const choices = ['WPA2', 'WPA3', 'mixed'] as const;
  return {
    ssid: wifiLeaf(band, ssid, (name) => {
      const bytes = Buffer.byteLength(`${name}`);
      return bytes >= 1 && bytes <= 32 && { ssid: `${name}` };
    }),
    enabled: wifiLeaf(band, enabled, (on) => ({ enabled: on === true })),
    passphrase: wifiLeaf(
      band,
      '',
      (key) => /^[ -~]{8,63}$/.test(`${key}`) && { password: `${key}` },
    ),
    security: wifiLeaf(band, modes[security] ?? '', (mode) => {
      const choice = choices.find((name) => modes[name] === mode);
      return !!choice && { security: choice };
    }),
  };
}

export function radioLeaves(home: Home, radio: RadioView): Parameters & { Enable: Leaf } {
  const { band, channel, possibleChannels } = radio;
  return {
    Enable: writable(radio.enabled, (on, { steps }) => {
      steps.push(() => home.setRadioEnabled(band, on === true));
      return typeof on === 'boolean';
    }),
    PossibleChannels: possibleChannels.join(','),
    Channel: wifiLeaf(band, channel, (wanted) => {
      return possibleChannels.includes(Number(wanted)) && { channel: Number(wanted) };
    }),
    AutoChannelEnable: writable(radio.autoChannel, (auto, { wifi }) => {
      wifi.set(band, { channel: auto ? 'auto' : channel, ...wifi.get(band) });
      return typeof auto === 'boolean';
    }),
  };
}

export const isOn = (device: DeviceView, network: NetworkView): boolean =>
  device.guest ? network.band === 'guest' && device.band !== null : device.band === network.band;

/** The access point sends what the device downloads. */
export function station(home: Home, device: DeviceView, bits: 32 | 64): Parameters {
  const retries = device.retryPercent ?? 0;
  return {
    MACAddress: device.mac.toUpperCase(),
    SignalStrength: device.rssiDbm ?? 0,
    LastDataDownlinkRate: device.linkDownKbps ?? 0,
    LastDataUplinkRate: device.linkUpKbps ?? 0,
    Retransmissions: Math.min(100, Math.round((100 * retries) / (100 - retries))),
    AssociationTime: dateTime(home.clock.now() - (device.connectedS ?? 0) * SECOND),
    Stats: {
      BytesSent: counter(device.rxBytes, bits),
      BytesReceived: counter(device.txBytes, bits),
    },
  };
}

/** Repeaters are hosts too. Wired hosts, which are in no station table, carry their own counters. */
export function hosts(home: Home, devices: DeviceView[], addressLeaf: string): Parameters {
  const bits = home.modem().counterBits;
  const host = (mac: string, name: string | null, ip: string, active: boolean, link: string) => ({
    [addressLeaf]: mac,
    HostName: name ?? '*',
    IPAddress: ip,
    Active: active,
    InterfaceType: link === 'wifi' ? '802.11' : 'Ethernet',
  });
  const Host = [
    ...devices.map(({ mac, name, ip, active, link, rxBytes, txBytes }) => ({
      ...host(mac, name, ip, active, link),
      WANStats:
        link === 'cable'
          ? { BytesReceived: counter(rxBytes, bits), BytesSent: counter(txBytes, bits) }
          : undefined,
    })),
    ...home.repeaters().map((one) => host(one.mac, one.name, one.ip, one.online, one.backhaul)),
  ];
  return { Host };
}
