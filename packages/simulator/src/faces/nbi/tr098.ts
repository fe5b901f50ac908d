// TR-098 has no standard leaves for light, signal, mesh or blocking, so vendors' stand in for them.
import type { Home } from '../../home/home';
import { OPERATOR_DNS } from '../../home/router';
import type { NetworkView } from '../../home/views';
import { deviceInfo, DSL_STATES, dslLevels, services, type Modem } from './common-objects';
import { deviceTables } from './device-tables';
import { counter, type Parameters } from './parameters';
import { dhcpPool, portTable, resetLeaf } from './router-objects';
import { networkLeaves, radioLeaves } from './wifi-leaves';

const BEACON_TYPES = {
  open: 'None',
  legacy: 'WPAand11i',
  WPA2: '11i',
  WPA3: 'WPA3',
  mixed: 'WPA2/WPA3',
};
const ACCESS_TYPES = { dsl: 'DSL', fibre: 'GPON', cellular: 'LTE' };
const INSTANCES = { '2.4': 1, guest: 2, '5': 5, '6': 9 };

function wanDevice(home: Home): Parameters {
  const [line, traffic] = [home.line(), home.traffic()];
  const { dsl, fibre } = line;
  const session = {
    ConnectionStatus: line.online ? 'Connected' : 'Connecting',
    ExternalIPAddress: line.wanAddress ?? '0.0.0.0',
    Uptime: line.sessionUptimeS,
    Reset: resetLeaf(home),
    DNSServers: OPERATOR_DNS.join(),
    PortMapping: portTable(home, 'TR-098'),
  };
  return {
    WANCommonInterfaceConfig: {
      WANAccessType: ACCESS_TYPES[line.access],
      PhysicalLinkStatus: line.state === 'up' ? 'Up' : 'Down',
      Layer1DownstreamMaxBitRate: line.downKbps * 1000,
      Layer1UpstreamMaxBitRate: line.upKbps * 1000,
      TotalBytesReceived: counter(traffic.rxBytes, 32),
      TotalBytesSent: counter(traffic.txBytes, 32),
    },
    WANDSLInterfaceConfig: dsl
      ? {
          ...dslLevels(dsl),
          Status: DSL_STATES[line.state],
          DownstreamCurrRate: line.downKbps,
          UpstreamCurrRate: line.upKbps,
          DownstreamMaxRate: dsl.attainableDownKbps,
          UpstreamMaxRate: dsl.attainableUpKbps,
          ShowtimeStart: line.linkUptimeS,
          Stats: { Total: { CRCErrors: dsl.crcErrors, LinkRetrain: dsl.resyncs } },
        }
      : undefined,
    X_GponInterafceConfig: fibre
      ? { RXPower: `${fibre.rxPowerDbm}`, TXPower: `${fibre.txPowerDbm}` }
      : undefined,
    WANConnectionDevice: [
      { WANIPConnection: [{ ConnectionStatus: 'Disconnected' }], WANPPPConnection: [session] },
    ],
  };
}

export function tr098Parameters({ home, accessList, diagnostics }: Modem): Parameters {
  const [devices, networks, radios] = [deviceTables(home), home.networks(), home.radios()];
  const stations = (network: NetworkView, repeaterMac: string | null): Parameters[] =>
    devices.stations(network, repeaterMac).map(({ MACAddress, ...figures }) => ({
      AssociatedDeviceMACAddress: MACAddress,
      ...figures,
    }));

  function wlan(network: NetworkView): Parameters {
    const { ssid, enabled, advertised, passphrase, security } = networkLeaves(
      network,
      BEACON_TYPES,
    );
    const radio = radios.find(({ band }) => band === network.radio);
    const { Enable: RadioEnabled, ...channels } = radio ? radioLeaves(home, radio) : {};
    const backhauls = home
      .repeaters()
      .filter((one) => network.band === '5' && one.backhaulRssiDbm !== null)
      .map((one) => ({
        AssociatedDeviceMACAddress: one.mac,
        SignalStrength: one.backhaulRssiDbm ?? 0,
        LastDataDownlinkRate: one.backhaulKbps ?? 0,
      }));
    return {
      ...channels,
      RadioEnabled,
      Enable: enabled,
      SSID: ssid,
      BSSID: network.bssid,
      SSIDAdvertisementEnabled: advertised,
      BeaconType: security,
      PreSharedKey: [{ KeyPassphrase: passphrase }],
      IsolationEnable: network.band === 'guest',
      X_TP_Band: `${network.radio}GHz`,
      MACAddressControlEnabled: true,
      X_TP_MACAddressControlRule: 'deny',
      X_TP_MACTableEntry: accessList.table((entry) => ({
        MACAddress: entry.mac,
        Enabled: entry.enabled,
      })),
      AssociatedDevice: () => [...stations(network, null), ...backhauls],
    };
  }

  const lan = {
    LANHostConfigManagement: {
      MACAddress: home.modem().mac,
      ...dhcpPool(home, 'DHCPStaticAddress'),
    },
    Hosts: { Host: () => devices.hosts('MACAddress') },
    LANWLANConfigurationNumberOfEntries: networks.length,
    WLANConfiguration: Object.fromEntries(networks.map((one) => [INSTANCES[one.band], wlan(one)])),
    WiFi: { NeighboringWiFiDiagnostic: diagnostics.scan() },
  };
  const InternetGatewayDevice = {
    DeviceInfo: deviceInfo(home),
    WANDevice: [wanDevice(home)],
    LANDeviceNumberOfEntries: 1,
    LANDevice: [lan],
    X_HW_APDevice: home.repeaters().map((repeater) => ({
      APMacAddr: repeater.mac,
      DeviceType: repeater.model,
      ApOnlineFlag: repeater.online,
      WLANConfiguration: networks.map((network) => ({
        SSID: network.ssid,
        RFBand: `${network.radio}G`,
        AssociatedDevice: () => stations(network, repeater.mac),
      })),
    })),
    Services: services(home),
    DownloadDiagnostics: diagnostics.download(),
    UploadDiagnostics: diagnostics.upload(),
    IPPingDiagnostics: diagnostics.ping(),
  };
  return { InternetGatewayDevice };
}
