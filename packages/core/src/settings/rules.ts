import type { LineReading } from '../modem';
import {
  MAX_PORT,
  type ModemSettings,
  type PortEdit,
  type PortMapping,
  type SettingEdit,
} from '../modem/settings';

/** The ACS's calls to the modem, on the standard's port and on makers' usual ones, and voice. */
const MANAGEMENT_PORTS: [number, number][] = [
  [5060, 5061],
  [7547, 7547],
  [8089, 8089],
  [30_005, 30_005],
];

const spanOf = (rule: PortMapping): [number, number] => [
  rule.externalPort,
  rule.externalEndPort ?? rule.externalPort,
];
const overlap = (a: [number, number], b: [number, number]): boolean => a[0] <= b[1] && b[0] <= a[1];

/** Whether two rules claim one port from outside. */
export const portsClash = (a: PortMapping, b: PortMapping): boolean =>
  (a.protocol === b.protocol || a.protocol === 'both' || b.protocol === 'both') &&
  overlap(spanOf(a), spanOf(b));

/** Modems trim and shorten names, so a name does not tell two rules apart. */
export const isSamePort = (a: PortMapping, b: PortMapping): boolean =>
  (
    ['protocol', 'externalPort', 'externalEndPort', 'internalPort', 'internalClient'] as const
  ).every((field) => a[field] === b[field]);

/** The servers that someone chose for the home's devices. None means the operator's. */
export const chosenDns = ({ dnsServers, lanAddress }: ModemSettings): string[] | null =>
  dnsServers?.filter((server) => server !== lanAddress) ?? null;

function showsPort(rules: PortMapping[], { remove, add }: PortEdit): boolean {
  const isAdded = (rule: PortMapping): boolean =>
    !!add && isSamePort(rule, add) && rule.enabled === add.enabled;
  const isLeft = (rule: PortMapping): boolean =>
    !!remove && isSamePort(rule, remove) && !isAdded(rule);
  return (!add || rules.some(isAdded)) && !rules.some(isLeft);
}

/** Whether a modem is as an edit asks; null when it does not report that setting. */
export function settingsShow(settings: ModemSettings, edit: SettingEdit): boolean | null {
  const { portMappings, fixedAddresses, mobileData } = settings;
  if (edit.type === 'port-forwarding') return portMappings && showsPort(portMappings, edit);
  if (edit.type === 'fixed-address') {
    return (
      fixedAddresses && (fixedAddresses.find(({ mac }) => mac === edit.mac)?.ip ?? null) === edit.ip
    );
  }
  if (edit.type === 'mobile-data') return mobileData === null ? null : mobileData === edit.enabled;
  const servers = chosenDns(settings);
  return (
    servers && servers.join() === edit.servers.filter((one) => one !== settings.lanAddress).join()
  );
}

export type SettingProblem =
  'unsupported' | 'no-ranges' | 'port-reserved' | 'port-taken' | 'address-taken';

function problemWith(
  settings: ModemSettings,
  edit: SettingEdit,
  leaving: PortMapping[],
): SettingProblem | null {
  if (!settings.features.includes(edit.type)) return 'unsupported';
  if (edit.type === 'fixed-address') {
    const holder = settings.fixedAddresses?.find(({ ip }) => ip === edit.ip);
    const isTaken =
      (holder && holder.mac !== edit.mac) || (edit.ip && edit.ip === settings.lanAddress);
    return isTaken ? 'address-taken' : null;
  }
  const add = edit.type === 'port-forwarding' && edit.add;
  if (!add) return null;
  if (add.externalEndPort !== null && !settings.takesPortRanges) return 'no-ranges';
  const reserved = [...MANAGEMENT_PORTS, ...settings.reservedPorts];
  // A rule that leads to the modem itself would put its own page on the Internet.
  if (add.internalClient === settings.lanAddress) return 'port-reserved';
  if (reserved.some((span) => overlap(span, spanOf(add)))) return 'port-reserved';
  const staying = (settings.portMappings ?? []).filter(
    (rule) => ![add, ...leaving].some((one) => isSamePort(one, rule)),
  );
  return staying.some((rule) => portsClash(rule, add)) ? 'port-taken' : null;
}

/** Why these edits must not be sent to a modem with these settings; null if they may be. */
export function settingProblem(
  settings: ModemSettings,
  edits: SettingEdit[],
): SettingProblem | null {
  const leaving = edits.flatMap((edit) => (edit.type === 'port-forwarding' && edit.remove) || []);
  return edits.map((edit) => problemWith(settings, edit, leaving)).find(Boolean) ?? null;
}

/** A rule for both protocols becomes one for each, of which the first replaces the old rule. */
export function portEdits(wanted: PortMapping, old: PortMapping | null): PortEdit[] {
  const protocols = (['TCP', 'UDP'] as const)
    .filter((one) => wanted.protocol === one || wanted.protocol === 'both')
    .sort((a, b) => Number(b === old?.protocol) - Number(a === old?.protocol));
  return protocols.map((protocol, at) => ({
    type: 'port-forwarding',
    remove: at === 0 ? old : null,
    add: { ...wanted, protocol },
  }));
}

/**
 * Why nothing from the Internet can reach the line's IPv4 address, if the address shows it. A
 * private one belongs to another router at home, or to the operator's shared network.
 */
export function inboundObstacle(
  line: LineReading | null,
): 'ds-lite' | 'carrier-nat' | 'private-address' | null {
  const address = line?.wanAddress ?? '';
  if (line?.setup === 'ds-lite' || address.includes(':')) return 'ds-lite';
  if (addressScope(address) === 'shared') return 'carrier-nat';
  if (addressScope(address) !== 'private') return null;
  return line?.access === 'cellular' ? 'carrier-nat' : 'private-address';
}

/** `shared` is the range that is set aside for carrier NAT. */
export function addressScope(ipv4: string): 'private' | 'shared' | null {
  if (/^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/.test(ipv4)) return 'private';
  return /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\./.test(ipv4) ? 'shared' : null;
}

/** Whether a range has more than one port, and ends at a port on the device too. */
export function hasSoundRange({
  externalPort,
  externalEndPort,
  internalPort,
}: PortMapping): boolean {
  const more = (externalEndPort ?? externalPort) - externalPort;
  return externalEndPort === null || (more > 0 && internalPort + more <= MAX_PORT);
}
