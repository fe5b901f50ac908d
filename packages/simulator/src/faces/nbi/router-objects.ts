// Forwarded ports, fixed addresses, DNS and redialling, which the two data models name differently.
import type { ParameterValue } from '@modem/drivers/tr069';
import type { Home } from '../../home/home';
import type { Router } from '../../home/router';
import { EditableTable, writable, type Leaf, type Parameters } from './parameters';

const setting = (
  { router }: Home,
  value: ParameterValue,
  set: (to: ParameterValue) => void,
): Leaf =>
  writable(value, (to, { steps }) => {
    steps.push(() => router.change(() => set(to)));
    return typeof to === typeof value;
  });

/** `leaves` names the field that each leaf holds. */
function table<Row extends Record<string, ParameterValue>>(
  home: Home,
  rows: Map<number, Row>,
  leaves: Record<string, keyof Row>,
  fixed: Parameters = {},
): EditableTable {
  const toRow = (row: Row): Parameters =>
    Object.fromEntries(
      Object.entries(leaves).map(([leaf, field]) => [
        leaf,
        setting(home, row[field] as ParameterValue, (to) => Object.assign(row, { [field]: to })),
      ]),
    );
  return new EditableTable(
    Object.fromEntries([...rows].map(([instance, row]) => [instance, { ...toRow(row), ...fixed }])),
  );
}

/** TR-098 puts `PortMapping` before the names that TR-181 leaves bare. */
export function portTable(home: Home, model: 'TR-181' | 'TR-098'): EditableTable {
  const [enabled, protocol, name] =
    model === 'TR-181'
      ? ['Enable', 'Protocol', 'Description']
      : ['PortMappingEnabled', 'PortMappingProtocol', 'PortMappingDescription'];
  return table(
    home,
    home.router.tables.ports,
    {
      [enabled]: 'enabled',
      [protocol]: 'protocol',
      [name]: 'name',
      RemoteHost: 'remoteHost',
      ExternalPort: 'externalPort',
      ExternalPortEndRange: 'externalEndPort',
      InternalPort: 'internalPort',
      InternalClient: 'internalClient',
    },
    model === 'TR-181' ? { Interface: 'Device.IP.Interface.2.' } : {},
  );
}

export const dhcpPool = (home: Home, addresses: string): Parameters => ({
  IPRouters: home.modem().lanIp,
  DNSServers: setting(
    home,
    home.router.dnsServers.join(),
    (to) => (home.router.dnsServers = `${to}`.split(',').filter(Boolean)),
  ),
  [addresses]: table(home, home.router.tables.addresses, {
    Enable: 'enabled',
    Chaddr: 'mac',
    Yiaddr: 'ip',
  }),
});

export const resetLeaf = (home: Home): Leaf => setting(home, false, (to) => to && home.redial());

/** Which of the router's tables a path is in, if any. */
export function routerTable(path: string): keyof Router['tables'] | null {
  if (path.includes('.PortMapping')) return 'ports';
  return path.includes('StaticAddress') ? 'addresses' : null;
}
