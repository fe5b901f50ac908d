// What is asked of a modem, and how often. GenieACS lists one table, or reads 32 values, in a call,
// and gives up after 255 calls.
import { ALL_PARTS } from '@modem/core';
import { BLOCK_TABLES } from './mapping/block-lists';
import { CAPABILITY_PATHS } from './mapping/capabilities';
import { STATION_TABLES } from './mapping/devices';
import { TESTS } from './mapping/diagnostics';
import { HOST_LEAVES, HOST_TABLES } from './mapping/hosts';
import { MESH_NODE_TABLES, MESH_STATION_TABLES } from './mapping/mesh';
import { MULTI_LINK_TABLES } from './mapping/multi-link';
import { pathsOf } from './mapping/paths';
import { STATION_LEAVES } from './mapping/stations';
import { SIGNAL_NAME } from './mapping/units';
import { childNames, rows, TR181, under, type Branch } from './tree';

const PING_RESULT = [
  'DiagnosticsState',
  'Host',
  'NumberOfRepetitions',
  'SuccessCount',
  'FailureCount',
  'AverageResponseTime',
];

/** All that the mapping reads. Passphrases are not among them, so none is collected. */
export const COLLECTED_PATHS = [
  ...new Set([
    ...pathsOf(ALL_PARTS),
    ...CAPABILITY_PATHS,
    ...TESTS.ping.flatMap((test) => under(test, ...PING_RESULT)),
  ]),
];

const withLeaves = (tables: string[], leaves: string[]): [string, string[]][] =>
  tables.map((table) => [table, leaves]);

/** Tables with a row for each device, and what is read of a row besides any vendor's signal. */
export const DEVICE_TABLES = new Map([
  ...withLeaves(HOST_TABLES, HOST_LEAVES),
  ...withLeaves([...STATION_TABLES, ...MESH_STATION_TABLES], STATION_LEAVES),
]);

/** Tables whose rows come and go. Any other is listed daily, and after a boot. */
export const CHANGING_TABLES = [
  ...DEVICE_TABLES.keys(),
  ...BLOCK_TABLES,
  ...MESH_NODE_TABLES,
  ...MULTI_LINK_TABLES,
  `${TR181}.USB.USBHosts.Host.*.Device`,
];

/** What a modem is, and how it is put together. Any other leaf is read in each report. */
const LASTING = new RegExp(
  [
    /DeviceInfo\.(Manufacturer|ModelName|ProductClass|SerialNumber|Description)/,
    /(LANHostConfigManagement|LANEthernetInterfaceConfig\.\*|Ethernet\.Link\.\*)\.MACAddress/,
    /(LANDevice|AccessPoint|LANWLANConfiguration)NumberOfEntries/,
    /\.(Name|Alias|SSIDReference|BSSID|Upstream|ModesSupported|PossibleChannels|Standard)/,
    /(FrequencyBands?|RFBand|X_TP_Band|OperatingClassProfile\.\*\.Class)/,
    /(ServiceList|SERVICELIST|X_TP_ServiceType|X_TP_ConnType|X_TP_APType|MultiAPType|BssHotSpot)/,
    /(SSID|PPP\.Interface|Ethernet\.\w+)\.\*\.LowerLayers/,
    /(RegistrarServer|ProxyServer)/,
  ]
    .map(({ source }) => `${source}$`)
    .join('|'),
);

export const isLasting = (path: string): boolean => LASTING.test(path);

/** Puts the leaves that are read in place of each device table of which the ACS knows a row. */
export const narrowTables = (paths: readonly string[], known: Branch): string[] =>
  paths.flatMap((path) => {
    const leaves = DEVICE_TABLES.get(path);
    const names = leaves ? rows(known, `${path}.*`).flatMap(({ node }) => childNames(node)) : [];
    if (!leaves || !names.length) return path;
    const signals = names.filter((name) => SIGNAL_NAME.test(name));
    return under(`${path}.*`, ...new Set([...leaves, ...signals]));
  });
