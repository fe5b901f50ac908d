// Port forwarding, fixed addresses and DNS, of the Internet connection and the home's own pool alone.
import { UNKNOWN_SETTINGS, type ModemSettings, type PortMapping } from '@modem/core';
import { featuresOf, toAddresses, toPortMapping } from '../../shared/settings';
import {
  address,
  child,
  flag,
  follow,
  isWritable,
  mac,
  rows,
  text,
  TR098,
  TR181,
  under,
  type Branch,
} from '../tree';
import { WANS } from './link';
import { CONNECTIONS, IP_INTERFACES, PPP_INTERFACES, readSessions, SESSION_PATHS } from './session';

const NAT = `${TR181}.NAT.PortMapping`;
const DHCP_CLIENTS = `${TR181}.DHCPv4.Client.*`;
const POOLS: [pool: string, addresses: string][] = [
  [`${TR181}.DHCPv4.Server.Pool.*`, 'StaticAddress'],
  [`${TR098}.LANDevice.*.LANHostConfigManagement`, 'DHCPStaticAddress'],
];
const CALL_BACK = [TR181, TR098].map((root) => `${root}.ManagementServer.ConnectionRequestURL`);
const LAN_ADDRESS = ['IPRouters', 'IPInterface.1.IPInterfaceIPAddress'];

export const SETTING_PATHS = [
  ...SESSION_PATHS,
  ...CALL_BACK,
  NAT,
  ...under(WANS, ...CONNECTIONS).flatMap((path) =>
    under(path, 'PortMapping', 'DNSServers', 'Reset'),
  ),
  ...POOLS.flatMap(([pool, addresses]) =>
    under(pool, addresses, 'DNSServers', 'Enable', 'Interface', ...LAN_ADDRESS),
  ),
  `${IP_INTERFACES}.Reset`,
  ...under(PPP_INTERFACES, 'Reset', 'IPCP.DNSServers'),
  ...under(DHCP_CLIENTS, 'Interface', 'DNSServers'),
];

const SHARED_LEAVES = {
  externalPort: 'ExternalPort',
  externalEndPort: 'ExternalPortEndRange',
  internalPort: 'InternalPort',
  internalClient: 'InternalClient',
};
type PortLeaves = Record<keyof PortMapping, string>;
const TR181_PORT: PortLeaves = {
  ...SHARED_LEAVES,
  protocol: 'Protocol',
  enabled: 'Enable',
  name: 'Description',
};
const TR098_PORT: PortLeaves = {
  ...SHARED_LEAVES,
  protocol: 'PortMappingProtocol',
  enabled: 'PortMappingEnabled',
  name: 'PortMappingDescription',
};

/** Where a modem keeps its settings. */
export interface Places {
  connection: Branch | undefined;
  ipv6Address: string | null;
  /** The object whose `Reset` redials. */
  dialler: Branch | undefined;
  ports: Branch | undefined;
  portLeaves: PortLeaves;
  /** The rows of `ports` that are for the Internet connection, each with its rule unless it is blank. */
  portRows: { row: Branch; rule: PortMapping | null }[];
  pool: Branch | undefined;
  addresses: Branch | undefined;
}

export function findPlaces(root: Branch): Places {
  const sessions = readSessions(root);
  const session = sessions.find(({ online }) => online) ?? sessions.find(({ unused }) => !unused);
  const connection = session?.branch;
  const isTr181 = !connection?.path.startsWith(TR098);
  const ports = connection && (isTr181 ? child(root, NAT) : child(connection, 'PortMapping'));
  const portLeaves = isTr181 ? TR181_PORT : TR098_PORT;
  const isOurs = (row: Branch): boolean =>
    flag(row, 'AllInterfaces') ||
    (follow(root, row, 'Interface') ?? connection)?.path === connection?.path;
  const ruleOf = (row: Branch) =>
    toPortMapping(
      Object.fromEntries(
        Object.entries(portLeaves).map(([field, leaf]) => [field, child(row, leaf)?.node._value]),
      ) as Record<keyof PortMapping, unknown>,
    );
  const lower = follow(root, connection, 'LowerLayers');
  // A guest network's pool comes after the home's.
  const [home] = POOLS.flatMap(([pool, table]) =>
    rows(root, pool)
      .filter((one) => flag(one, 'Enable') !== false)
      .map((one) => ({ one, table })),
  );
  return {
    connection,
    ipv6Address: session?.ipv6Address ?? null,
    dialler: lower?.path.startsWith(`${TR181}.PPP.`) ? lower : connection,
    ports,
    portLeaves,
    portRows: rows(ports, '*')
      .filter(isOurs)
      .map((row) => ({ row, rule: ruleOf(row) })),
    pool: home?.one,
    addresses: home && child(home.one, home.table),
  };
}

const listAt = (branch: Branch | undefined, leaf: string): string[] | null =>
  toAddresses(child(branch, leaf)?.node._value);

export function mapSettings(root: Branch): ModemSettings {
  const { connection, ipv6Address, dialler, ports, portRows, pool, addresses } = findPlaces(root);
  const client = rows(root, DHCP_CLIENTS).find(
    (row) => connection && follow(root, row, 'Interface')?.path === connection.path,
  );
  const callBackPort = Number(/:(\d+)(\/|$)/.exec(text(root, ...CALL_BACK) ?? '')?.[1]);
  return {
    ...UNKNOWN_SETTINGS,
    dnsServers: listAt(pool, 'DNSServers'),
    lineDnsServers:
      listAt(connection, 'DNSServers') ??
      listAt(dialler, 'IPCP.DNSServers') ??
      listAt(client, 'DNSServers'),
    lanAddress:
      address(pool, ...LAN_ADDRESS) ??
      address(follow(root, pool, 'Interface'), 'IPv4Address.1.IPAddress'),
    ipv6Address,
    fixedAddresses: addresses
      ? rows(addresses, '*').flatMap((row) => {
          const [own, ip] = [mac(row, 'Chaddr'), address(row, 'Yiaddr')];
          return own && ip && flag(row, 'Enable') !== false ? { mac: own, ip } : [];
        })
      : null,
    portMappings: ports ? portRows.flatMap(({ rule }) => rule ?? []) : null,
    reservedPorts: callBackPort ? [[callBackPort, callBackPort]] : [],
    // The standard sends a whole range to one port, and makers differ on how to do better.
    takesPortRanges: false,
    features: featuresOf({
      'port-forwarding': isWritable(ports),
      'fixed-address': isWritable(addresses),
      dns: isWritable(child(pool, 'DNSServers')),
      reconnect: isWritable(child(dialler, 'Reset')),
    }),
  };
}
