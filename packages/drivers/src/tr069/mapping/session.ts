// The Internet session. A modem has several connections, some dead and some for voice, TV or the
// ACS, and the ACS's own says nothing of the customer's.
import {
  address,
  flag,
  follow,
  positive,
  rows,
  text,
  TR098,
  TR181,
  under,
  type Branch,
} from '../tree';
import { lineWans } from './link';
import { counters, type CounterLeaves, type Counters } from './units';

export interface Session {
  online: boolean | null;
  wanAddress: string | null;
  sessionUptimeS: number | null;
  counters: Counters | null;
}

const ROLE_LEAVES = [
  'X_HW_SERVICELIST',
  'X_HUAWEI_ServiceList',
  'X_ZTE-COM_ServiceList',
  'X_FH_ServiceList',
  'X_CT-COM_ServiceList',
  'X_CMCC_ServiceList',
  'X_TP_ServiceType',
];
const NAME_LEAVES = ['Name', 'Alias'];
const INTERNET = /internet|data|hsi/i;
const OTHER_SERVICE = /tr-?0?69|cwmp|voip|voice|iptv|video|mgmt|manage|other/i;

const CONNECTIONS = ['WANPPPConnection', 'WANIPConnection'].map(
  (kind) => `WANConnectionDevice.*.${kind}.*`,
);
const IP_INTERFACES = `${TR181}.IP.Interface.*`;
const PPP_INTERFACES = `${TR181}.PPP.Interface.*`;
const CONNECTION_BYTES: CounterLeaves = ['Stats.EthernetBytesReceived', 'Stats.EthernetBytesSent'];
const INTERFACE_BYTES: CounterLeaves = ['Stats.BytesReceived', 'Stats.BytesSent'];

export const SESSION_STATE_PATHS = [
  `${IP_INTERFACES}.Status`,
  ...CONNECTIONS.map((path) => `${TR098}.WANDevice.*.${path}.ConnectionStatus`),
];

export const SESSION_PATHS = [
  ...SESSION_STATE_PATHS,
  ...under(`${TR098}.WANDevice.*`, ...CONNECTIONS).flatMap((path) => [
    ...under(path, 'ConnectionType', 'ExternalIPAddress', 'Uptime'),
    ...under(path, ...ROLE_LEAVES, ...NAME_LEAVES, ...CONNECTION_BYTES),
  ]),
  ...under(IP_INTERFACES, 'LowerLayers', 'LastChange', 'X_TP_ConnType', 'X_TP_ServiceType'),
  ...under(IP_INTERFACES, ...NAME_LEAVES, ...INTERFACE_BYTES, 'IPv6Address.*.IPAddress'),
  ...under(`${IP_INTERFACES}.IPv4Address.*`, 'IPAddress', 'AddressingType'),
  ...under(PPP_INTERFACES, 'ConnectionStatus', 'LastChange', ...NAME_LEAVES),
  ...under(`${TR181}.Ethernet`, 'Link.*.LowerLayers', 'VLANTermination.*.LowerLayers'),
];

function carriesInternet(connection: Branch): boolean {
  const names = NAME_LEAVES.map((leaf) => text(connection, leaf) ?? '').join(' ');
  const role = text(connection, ...ROLE_LEAVES) ?? names;
  return INTERNET.test(role) || !OTHER_SERVICE.test(role);
}

function isConnected(connection: Branch | undefined): boolean | null {
  const status = text(connection, 'ConnectionStatus');
  return status === null ? null : /^(connected|up)$/i.test(status);
}

function connectionSession(connection: Branch): Session {
  return {
    online: isConnected(connection),
    wanAddress: address(connection, 'ExternalIPAddress'),
    sessionUptimeS: positive(connection, 'Uptime', 'LastChange'),
    counters: counters(connection, [CONNECTION_BYTES]),
  };
}

const WAN_LAYER = /^Device\.(PPP|ATM|PTM|DSL|Optical|XPON|Cellular)\./;
const MAX_LAYERS = 6;

function facesWan(root: Branch, ip: Branch): boolean {
  const type = text(ip, 'X_TP_ConnType');
  if (type) return !/^LAN$|[34]G$/.test(type);
  let layer: Branch | undefined = ip;
  for (let depth = 0; layer && depth < MAX_LAYERS; depth += 1) {
    if (flag(layer, 'Upstream') || WAN_LAYER.test(text(layer, 'LowerLayers') ?? '')) return true;
    layer = follow(root, layer, 'LowerLayers');
  }
  return (
    NAME_LEAVES.some((leaf) => /(?<![a-z])w?wan|internet/i.test(text(ip, leaf) ?? '')) ||
    rows(ip, 'IPv4Address.*').some((row) => /DHCP|IPCP/.test(text(row, 'AddressingType') ?? ''))
  );
}

function interfaceSession(root: Branch, ip: Branch): Session {
  const lower = follow(root, ip, 'LowerLayers');
  const ipv4 = rows(ip, 'IPv4Address.*');
  const addresses = [
    ...ipv4.map((row) => address(row, 'IPAddress')),
    ...rows(ip, 'IPv6Address.*').map((row) => address(row, 'IPAddress')),
  ];
  const wanAddress = addresses.find((own) => own && !/^(169\.254\.|f[cde])/i.test(own)) ?? null;
  // An interface that is waiting for a lease is already "Up".
  const leaseless =
    !wanAddress && rows(ip, 'IPv4Address.*.IPAddress').some(({ node }) => '_value' in node);
  const status = text(ip, 'Status');
  const connected = isConnected(lower);
  return {
    online: status === null ? connected : /^up$/i.test(status) && (connected ?? !leaseless),
    wanAddress,
    sessionUptimeS:
      (connected ? positive(lower, 'LastChange') : null) ?? positive(ip, 'LastChange'),
    counters: counters(ip, [INTERFACE_BYTES]),
  };
}

export function readSession(root: Branch): Session | undefined {
  const interfaces = rows(root, IP_INTERFACES).filter((ip) => facesWan(root, ip));
  const connections = [
    ...(interfaces.length ? [] : rows(root, PPP_INTERFACES)),
    ...lineWans(root).flatMap((wan) => CONNECTIONS.flatMap((path) => rows(wan, path))),
  ].filter((connection) => !/bridge/i.test(text(connection, 'ConnectionType') ?? ''));
  const sessions = [
    ...interfaces.filter(carriesInternet).map((ip) => interfaceSession(root, ip)),
    ...connections.filter(carriesInternet).map(connectionSession),
  ];
  const live = sessions.find(({ online }) => online);
  if (live) return live;
  const dead = sessions.find(({ online }) => online === false);
  return dead ? { ...dead, wanAddress: null, sessionUptimeS: null } : sessions[0];
}
