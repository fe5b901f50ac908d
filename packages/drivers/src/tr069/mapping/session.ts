// The Internet session. A modem has several connections, some dead and some for voice, TV or the
// ACS, and the ACS's own says nothing of the customer's.
import { flag, follow, positive, rows, text, TR181, under, wanAddress, type Branch } from '../tree';
import { isDongle, WANS } from './link';
import { counters, type CounterLeaves, type Counters } from './units';

export interface Session {
  /** The connection or the IP interface. */
  branch: Branch;
  ipv6Address: string | null;
  online: boolean | null;
  wanAddress: string | null;
  sessionUptimeS: number | null;
  counters: Counters | null;
  /** The kind of link under it, where the modem says. */
  over: 'fixed' | 'mobile' | null;
  /** It has no IPv4 address of its own, as on DS-Lite. */
  isTunnelled: boolean;
  /** Switched off, as against merely down. */
  unused: boolean;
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

export const CONNECTIONS = ['WANPPPConnection', 'WANIPConnection'].map(
  (kind) => `WANConnectionDevice.*.${kind}.*`,
);
export const IP_INTERFACES = `${TR181}.IP.Interface.*`;
export const PPP_INTERFACES = `${TR181}.PPP.Interface.*`;
const TUNNELS = `${TR181}.DSLite.InterfaceSetting.*`;
/** TR-098 has no IPv6 of its own. */
const IPV6_LEAVES = [
  'X_HW_IPv6.IPv6Address.1.IPAddress',
  'X_ALU-COM_IPv6IPAddress',
  'X_CT-COM_IPv6IPAddress',
];
const CONNECTION_BYTES: CounterLeaves = ['Stats.EthernetBytesReceived', 'Stats.EthernetBytesSent'];
const INTERFACE_BYTES: CounterLeaves = ['Stats.BytesReceived', 'Stats.BytesSent'];

export const SESSION_STATE_PATHS = [
  `${IP_INTERFACES}.Status`,
  ...CONNECTIONS.map((path) => `${WANS}.${path}.ConnectionStatus`),
];

export const SESSION_PATHS = [
  ...SESSION_STATE_PATHS,
  ...under(WANS, ...CONNECTIONS).flatMap((path) => [
    ...under(path, 'Enable', 'ConnectionType', 'ExternalIPAddress', 'Uptime', ...IPV6_LEAVES),
    ...under(path, ...ROLE_LEAVES, ...NAME_LEAVES, ...CONNECTION_BYTES),
  ]),
  ...under(
    IP_INTERFACES,
    'Enable',
    'LowerLayers',
    'LastChange',
    'X_TP_ConnType',
    'X_TP_ServiceType',
  ),
  ...under(IP_INTERFACES, ...NAME_LEAVES, ...INTERFACE_BYTES, 'IPv6Address.*.IPAddress'),
  ...under(`${IP_INTERFACES}.IPv4Address.*`, 'IPAddress', 'AddressingType'),
  ...under(PPP_INTERFACES, 'ConnectionStatus', 'LowerLayers', 'LastChange', ...NAME_LEAVES),
  ...under(`${TR181}.Ethernet`, 'Link.*.LowerLayers', 'VLANTermination.*.LowerLayers'),
  `${TUNNELS}.Status`,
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

const isBridge = (connection: Branch): boolean =>
  /bridge/i.test(text(connection, 'ConnectionType', 'X_TP_ConnType') ?? '');

/** False where the leaf was not read, which says nothing. */
const isBlank = (branch: Branch, pattern: string): boolean =>
  rows(branch, pattern).some(({ node }) => '_value' in node);

function connectionSession(connection: Branch, over: Session['over']): Session {
  const ipv4 = wanAddress(connection, 'ExternalIPAddress');
  const ipv6 = wanAddress(connection, ...IPV6_LEAVES);
  return {
    branch: connection,
    ipv6Address: ipv6,
    online: isConnected(connection),
    wanAddress: ipv4 ?? ipv6,
    sessionUptimeS: positive(connection, 'Uptime', 'LastChange'),
    counters: counters(connection, [CONNECTION_BYTES]),
    over,
    isTunnelled: !ipv4 && !!ipv6 && isBlank(connection, 'ExternalIPAddress'),
    unused: flag(connection, 'Enable') === false,
  };
}

const MAX_LAYERS = 6;
const WAN_LAYERS: [RegExp, Session['over']][] = [
  [/^Device\.Cellular\./, 'mobile'],
  [/^Device\.(ATM|PTM|DSL|FAST|Optical|XPON|DOCSIS)\./, 'fixed'],
];

/** Follows an interface down to its port, if that faces the operator. */
function portUnder(root: Branch, ip: Branch): Session['over'] {
  if (/[345]G$/.test(text(ip, 'X_TP_ConnType') ?? '')) return 'mobile';
  let layer: Branch | undefined = ip;
  for (let depth = 0; layer && depth < MAX_LAYERS; depth += 1) {
    const lower = text(layer, 'LowerLayers') ?? '';
    const kind = WAN_LAYERS.find(([path]) => path.test(lower))?.[1];
    if (kind || flag(layer, 'Upstream')) return kind ?? 'fixed';
    layer = follow(root, layer, 'LowerLayers');
  }
  return null;
}

function facesWan(root: Branch, ip: Branch): boolean {
  const type = text(ip, 'X_TP_ConnType');
  if (type) return type !== 'LAN';
  return (
    portUnder(root, ip) !== null ||
    /^Device\.PPP\./.test(text(ip, 'LowerLayers') ?? '') ||
    NAME_LEAVES.some((leaf) => /(?<![a-z])w?wan|internet/i.test(text(ip, leaf) ?? '')) ||
    rows(ip, 'IPv4Address.*').some((row) => /DHCP|IPCP/.test(text(row, 'AddressingType') ?? ''))
  );
}

function interfaceSession(root: Branch, ip: Branch): Session {
  const lower = follow(root, ip, 'LowerLayers');
  const [ipv4 = null, ipv6 = null] = ['IPv4Address.*', 'IPv6Address.*'].map((table) =>
    rows(ip, table)
      .map((row) => wanAddress(row, 'IPAddress'))
      .find(Boolean),
  );
  const hasNoIpv4 = !ipv4 && isBlank(ip, 'IPv4Address.*.IPAddress');
  const status = text(ip, 'Status');
  const connected = isConnected(lower);
  // An interface that is waiting for a lease is already "Up".
  const works = connected ?? !(hasNoIpv4 && !ipv6);
  return {
    branch: ip,
    ipv6Address: ipv6,
    online: status === null ? connected : /^up$/i.test(status) && works,
    wanAddress: ipv4 ?? ipv6,
    sessionUptimeS:
      (connected ? positive(lower, 'LastChange') : null) ?? positive(ip, 'LastChange'),
    counters: counters(ip, [INTERFACE_BYTES]),
    over: portUnder(root, ip),
    isTunnelled:
      (hasNoIpv4 && !!ipv6) || rows(root, TUNNELS).some((row) => text(row, 'Status') === 'Enabled'),
    unused: flag(ip, 'Enable') === false,
  };
}

const connectionsOf = (wan: Branch): Branch[] =>
  CONNECTIONS.flatMap((path) => rows(wan, path)).filter(carriesInternet);

const routes = (connection: Branch): boolean =>
  carriesInternet(connection) && !isBridge(connection);

/** The sessions that could carry the customer's traffic. */
export function readSessions(root: Branch): Session[] {
  const interfaces = rows(root, IP_INTERFACES).filter((ip) => facesWan(root, ip));
  const bare = interfaces.length ? [] : rows(root, PPP_INTERFACES);
  return [
    ...interfaces.filter(routes).map((ip) => interfaceSession(root, ip)),
    ...bare.filter(routes).map((ppp) => connectionSession(ppp, null)),
    ...rows(root, WANS).flatMap((wan) =>
      connectionsOf(wan)
        .filter(routes)
        .map((connection) => connectionSession(connection, isDongle(wan) ? 'mobile' : null)),
    ),
  ];
}

/** Whether the modem passes the Internet connection on to another router. */
export const isBridged = (root: Branch): boolean =>
  [...rows(root, WANS).flatMap(connectionsOf), ...rows(root, IP_INTERFACES)].some(
    (one) => isBridge(one) && carriesInternet(one) && flag(one, 'Enable') !== false,
  );
