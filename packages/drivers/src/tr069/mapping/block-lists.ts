// Only lists that deny. The standard MAC filter is an allow list, which can lock everyone out.
import {
  child,
  flag,
  isWritable,
  mac,
  number,
  rows,
  text,
  TR181,
  under,
  type Branch,
  type LeafValues,
} from '../tree';
import { isOnAir } from './networks';
import { isOwn, WLAN_CONFIGURATIONS, type Wlan } from './wlans';

interface ListKind {
  table: string;
  addressLeaf: string;
  /** What a row holds besides the address, when it denies. */
  entry: LeafValues;
  /** What a row holds when it lets the device in. A device can have only one row in force. */
  allowing?: LeafValues;
  /** What the table's owner holds while the list denies. */
  switches: LeafValues;
  /** Whether the list is in force as an allow list. */
  allows(owner: Branch): boolean;
}

const HOST_LIST: ListKind = {
  table: 'AccessControl',
  addressLeaf: 'PhysAddress',
  entry: { AccessPolicy: 'Deny', Enable: true },
  allowing: { AccessPolicy: 'Allow', Enable: true },
  switches: {},
  allows: () => false,
};

/** One list for each network, so these do not reach devices on a cable. */
const WIFI_LISTS: ListKind[] = [
  {
    table: 'X_ZTE-COM_AccessControl',
    addressLeaf: 'MACAddress',
    entry: {},
    switches: { 'X_ZTE-COM_AccessControlMode': 'Ban' },
    allows: (owner) => !/^(Ban|Disabled)$/.test(text(owner, 'X_ZTE-COM_AccessControlMode') ?? ''),
  },
  {
    table: 'X_TP_MACTableEntry',
    addressLeaf: 'MACAddress',
    entry: { Enabled: true },
    switches: { X_TP_MACAddressControlRule: 'deny', MACAddressControlEnabled: true },
    allows: (owner) =>
      flag(owner, 'MACAddressControlEnabled') !== false &&
      text(owner, 'X_TP_MACAddressControlRule') !== 'deny',
  },
];

export const BLOCK_TABLES = [
  `${TR181}.Hosts.${HOST_LIST.table}`,
  ...WIFI_LISTS.map(({ table }) => `${WLAN_CONFIGURATIONS}.${table}`),
];
export const BLOCK_PATHS = [
  ...BLOCK_TABLES,
  ...WIFI_LISTS.flatMap(({ switches }) => under(WLAN_CONFIGURATIONS, ...Object.keys(switches))),
];

export interface BlockList {
  kind: ListKind;
  owner: Branch;
  table: Branch;
  /** A list of a network that is off keeps nobody out, and lets nobody in. */
  inUse: boolean;
}

export function findBlockLists(root: Branch, wlans: Wlan[]): BlockList[] {
  const list = (kind: ListKind, owner: Branch | undefined, inUse: boolean): BlockList[] => {
    const table = child(owner, kind.table);
    return owner && isWritable(table) ? [{ kind, owner, table, inUse }] : [];
  };
  return [
    ...list(HOST_LIST, child(root, `${TR181}.Hosts`), true),
    ...wlans
      .filter(isOwn)
      .flatMap((wlan) =>
        WIFI_LISTS.flatMap((kind) =>
          list(kind, wlan.accessPoint, wlan.role === 'main' || isOnAir(wlan) === true),
        ),
      ),
  ];
}

export const isWifiOnly = ({ kind }: BlockList): boolean => kind !== HOST_LIST;

const holds = (branch: Branch, values: LeafValues): boolean =>
  Object.entries(values).every(
    ([leaf, value]) => (typeof value === 'boolean' ? flag : text)(branch, leaf) === value,
  );

export const isDenying = ({ kind, owner }: BlockList): boolean => holds(owner, kind.switches);

function rowsHolding(
  { kind, table }: BlockList,
  values: LeafValues,
): { row: Branch; address: string }[] {
  return rows(table, '*').flatMap((row) => {
    const address = mac(row, kind.addressLeaf);
    return address && holds(row, values) ? [{ row, address }] : [];
  });
}

/** A row that denies does so at all hours, whatever its schedule says. */
export const denyingRows = (list: BlockList) => rowsHolding(list, list.kind.entry);

export const allowingRows = (list: BlockList) =>
  list.kind.allowing ? rowsHolding(list, list.kind.allowing) : [];

/** Such a row is a parental rule, which must outlast a block. */
export const hasSchedule = (row: Branch): boolean =>
  Boolean(number(row, 'ScheduleNumberOfEntries') || text(row, 'ScheduleRef')) ||
  rows(row, 'Schedule.*').length > 0;

/** The devices that every list in use denies; null where the modem has no such list. */
export function readBlocked(lists: BlockList[]): Set<string> | null {
  const [first, ...others] = lists
    .filter(({ inUse }) => inUse)
    .map((list) => new Set(isDenying(list) ? denyingRows(list).map((row) => row.address) : []));
  if (!first) return null;
  return new Set([...first].filter((address) => others.every((other) => other.has(address))));
}
