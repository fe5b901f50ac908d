import type { Home } from '../../home/home';
import { OPERATOR_DNS } from '../../home/router';
import type { CellView, NetworkView } from '../../home/views';
import { deviceInfo, DSL_STATES, dslLevels, services, type Modem } from './common-objects';
import { deviceTables, type DeviceTables } from './device-tables';
import { counter, type Parameters } from './parameters';
import { dhcpPool, portTable, resetLeaf } from './router-objects';
import { networkLeaves, radioLeaves } from './wifi-leaves';

const MODES = {
  open: 'None',
  legacy: 'WPA-WPA2-Personal',
  WPA2: 'WPA2-Personal',
  WPA3: 'WPA3-Personal',
  mixed: 'WPA3-Personal-Transition',
};

const rcpi = (dbm: number | null): number => (dbm ? (dbm + 110) * 2 : 0);

function wan(home: Home): Parameters {
  const [line, traffic, { counterBits }] = [home.line(), home.traffic(), home.modem()];
  const port = {
    Status: line.state === 'up' ? 'Up' : 'Down',
    LastChange: line.linkUptimeS,
    Stats: {
      BytesReceived: counter(traffic.rxBytes, counterBits),
      BytesSent: counter(traffic.txBytes, counterBits),
    },
  };
  const cell = (technology: string, view: CellView | null): Parameters[] =>
    [view ?? []].flat().map(({ rsrpDbm, rsrqDb, sinrDb, band }) => ({
      ...port,
      CurrentAccessTechnology: technology,
      RSRP: rsrpDbm,
      RSRQ: rsrqDb,
      X_ZYXEL_SINR: sinrDb,
      X_ZYXEL_CurrentBand: band,
    }));
  const { dsl, fibre } = line;
  if (fibre) {
    const OpticalSignalLevel = Math.round(fibre.rxPowerDbm * 1000);
    const TransmitOpticalLevel = Math.round(fibre.txPowerDbm * 1000);
    return { Optical: { Interface: [{ ...port, OpticalSignalLevel, TransmitOpticalLevel }] } };
  }
  if (!dsl) {
    const cells = [...cell('LTE', line.cell?.lte ?? null), ...cell('NR', line.cell?.nr ?? null)];
    return { Cellular: { Interface: cells } };
  }
  const Line = {
    ...port,
    ...dslLevels(dsl),
    LinkStatus: DSL_STATES[line.state],
    DownstreamMaxBitRate: dsl.attainableDownKbps,
    UpstreamMaxBitRate: dsl.attainableUpKbps,
  };
  const Channel = {
    DownstreamCurrRate: line.downKbps,
    UpstreamCurrRate: line.upKbps,
    Stats: { Total: { XTURCRCErrors: dsl.crcErrors } },
  };
  return { DSL: { Line: [Line], Channel: [Channel] } };
}

/** The modem lists itself first. */
function multiAp(home: Home, devices: DeviceTables, networks: NetworkView[]): Parameters {
  const { mac } = home.modem();
  const repeaters = home.repeaters().map((repeater) => ({
    MACAddress: repeater.mac,
    ProductClass: repeater.model,
    X_TP_Active: repeater.online,
    BackhaulLinkType: repeater.backhaul === 'wifi' ? 'Wi-Fi' : 'Ethernet',
    BackhaulMACAddress: repeater.parent ?? mac,
    BackhaulSignalStrength: rcpi(repeater.backhaulRssiDbm),
    BackhaulPHYRate: repeater.backhaulKbps ?? 0,
    Radio: home.radios().map(({ band }) => ({
      OperatingFrequencyBand: `${band}GHz`,
      AP: networks
        .filter(({ radio }) => radio === band)
        .map((network) => ({
          SSID: network.ssid,
          AssociatedDevice: () =>
            devices
              .stations(network, repeater.mac)
              .map((station) => ({ ...station, SignalStrength: rcpi(station.SignalStrength) })),
        })),
    })),
  }));
  return { APDevice: [{ MACAddress: mac, BackhaulLinkType: 'None' }, ...repeaters] };
}

function wifi({ home, diagnostics }: Modem, devices: DeviceTables): Parameters {
  const [radios, networks] = [home.radios(), home.networks()];
  const SSID: Parameters[] = [];
  const AccessPoint = networks.map((network, index) => {
    const { ssid, enabled, advertised, passphrase, security } = networkLeaves(network, MODES);
    const radio = radios.findIndex(({ band }) => band === network.radio) + 1;
    const LowerLayers = `Device.WiFi.Radio.${radio}.`;
    SSID.push({ SSID: ssid, BSSID: network.bssid, Enable: enabled, LowerLayers });
    return {
      Enable: enabled,
      SSIDReference: `Device.WiFi.SSID.${index + 1}.`,
      SSIDAdvertisementEnabled: advertised,
      IsolationEnable: network.band === 'guest',
      Security: {
        ModeEnabled: security,
        ModesSupported: Object.values(MODES).join(','),
        KeyPassphrase: passphrase,
        SAEPassphrase: passphrase,
      },
      AssociatedDevice: () => devices.stations(network, null),
    };
  });
  return {
    Radio: radios.map((radio) => ({
      ...radioLeaves(home, radio),
      OperatingFrequencyBand: `${radio.band}GHz`,
    })),
    SSID,
    AccessPointNumberOfEntries: AccessPoint.length,
    AccessPoint,
    MultiAP: multiAp(home, devices, networks),
    NeighboringWiFiDiagnostic: diagnostics.scan(),
  };
}

export function tr181Parameters(modem: Modem): Parameters {
  const { home, accessList, diagnostics } = modem;
  const [line, devices, { mac, lanIp }] = [home.line(), deviceTables(home), home.modem()];
  const ip = (layer: string, up: boolean, address: string): Parameters => ({
    LowerLayers: `Device.${layer}.1.`,
    Status: up ? 'Up' : 'Down',
    IPv4Address: [{ IPAddress: address }],
  });
  const session = {
    ConnectionStatus: line.online ? 'Connected' : 'Connecting',
    LastChange: line.sessionUptimeS,
    Reset: resetLeaf(home),
    IPCP: { DNSServers: OPERATOR_DNS.join() },
  };
  const Device = {
    DeviceInfo: deviceInfo(home),
    ...wan(home),
    Ethernet: { Link: [{ MACAddress: mac }] },
    PPP: { Interface: [session] },
    IP: {
      Interface: [
        ip('Ethernet.Link', true, lanIp),
        ip('PPP.Interface', line.online, line.wanAddress ?? '0.0.0.0'),
      ],
      Diagnostics: {
        DownloadDiagnostics: diagnostics.download(),
        UploadDiagnostics: diagnostics.upload(),
        IPPing: diagnostics.ping(),
      },
    },
    NAT: { PortMapping: portTable(home, 'TR-181') },
    DHCPv4: { Server: { Pool: [dhcpPool(home, 'StaticAddress')] } },
    WiFi: wifi(modem, devices),
    Hosts: {
      Host: () => devices.hosts('PhysAddress'),
      AccessControl: accessList.table((entry) => ({
        PhysAddress: entry.mac,
        AccessPolicy: entry.policy,
        Enable: entry.enabled,
      })),
    },
    Services: services(home),
  };
  return { Device };
}
