import { fillGaps, type RadioBand, type Repeater } from '@modem/core';
import { between, flag, mac, rows, text, TR098, TR181, under, type Branch } from '../tree';
import { ownAddresses } from './networks';
import { hostName, readStation, type Sighting } from './stations';
import { band, rcpiAsDbm, stationDbm, wifiKbps } from './units';
import type { Wlan } from './wlans';

/** Where one kind of mesh table keeps things. Leaves are relative to a node's row. */
interface MeshTable {
  nodes: string;
  /** Each access point of a node, and under it each station. */
  radios: string;
  accessPoints: string;
  stations: string;
  wiredStations?: string;
  signal(station: Branch): number | null;
  /** Whether the modem has a row of its own among the nodes. */
  listsModem: boolean;
}

const DATA_ELEMENTS = `${TR181}.WiFi.DataElements.Network`;
const ZTE_TOPOLOGY = `${TR098}.X_ZTE-COM_EasyMesh.NetworkTopology`;
const rcpi = (station: Branch): number | null => rcpiAsDbm(station, 'SignalStrength');
const ZTE = { radios: '', accessPoints: '', stations: 'STA', signal: stationDbm };

const TABLES: MeshTable[] = [
  {
    nodes: `${DATA_ELEMENTS}.Device.*`,
    radios: 'Radio.*',
    accessPoints: 'BSS.*',
    stations: 'STA',
    signal: rcpi,
    listsModem: true,
  },
  {
    nodes: `${TR181}.WiFi.MultiAP.APDevice.*`,
    radios: 'Radio.*',
    accessPoints: 'AP.*',
    stations: 'AssociatedDevice',
    wiredStations: 'X_TP_Ethernet.AssociatedDevice',
    signal: rcpi,
    listsModem: true,
  },
  {
    nodes: `${TR098}.X_HW_APDevice.*`,
    radios: 'WLANConfiguration.*',
    accessPoints: '',
    stations: 'AssociatedDevice',
    signal: stationDbm,
    listsModem: false,
  },
  { ...ZTE, nodes: `${ZTE_TOPOLOGY}.Controller`, listsModem: true },
  { ...ZTE, nodes: `${ZTE_TOPOLOGY}.Agent.*`, listsModem: false },
];

const BACKHAUL = 'MultiAPDevice.Backhaul';
// Huawei's SignalIntensity is left out: its scale is not stated.
const LEAVES = {
  id: ['ID', 'MACAddress', 'APMacAddr', 'AL_MAC'],
  otherAddresses: [`${BACKHAUL}.MACAddress`, 'X_TP_AlMac'],
  name: ['X_TP_HostName', 'HostName'],
  model: ['ManufacturerModel', 'X_TP_ModelName', 'ModelName', 'DeviceType', 'ProductClass'],
  parent: [`${BACKHAUL}.BackhaulDeviceID`, 'BackhaulMACAddress', 'Parent.AL_MAC'],
  online: ['ApOnlineFlag', 'X_TP_Active'],
  medium: [`${BACKHAUL}.LinkType`, 'BackhaulLinkType', 'Backhaul.MediaType'],
  signal: [`${BACKHAUL}.Stats.SignalStrength`, 'BackhaulSignalStrength', 'Backhaul.SignalStrength'],
  rate: [`${BACKHAUL}.Stats.LastDataDownlinkRate`, 'BackhaulPHYRate', 'Backhaul.PHYRate'],
  isModem: ['X_TP_IsController'],
};
/** A band's name counts, and a cable's speed such as `2.5G` does not. */
const WIRELESS = /wi-?fi|wireless|802\.11|(?<![\d.])(2|2\.4|5|6) ?G/i;
const RADIO_BAND = ['OperatingFrequencyBand', 'X_TP_Band', 'RFBand'];
const RADIO_ADDRESSES = ['MACAddress', 'BackhaulSta.MACAddress'];
const OPERATING_CLASS = 'CurrentOperatingClassProfile.*';

const joined = (...segments: string[]): string => segments.filter(Boolean).join('.');

export const MESH_STATION_TABLES = TABLES.flatMap((table) => [
  joined(table.nodes, table.radios, table.accessPoints, table.stations),
  ...(table.wiredStations ? [joined(table.nodes, table.wiredStations)] : []),
]);
export const MESH_PATHS = [
  `${DATA_ELEMENTS}.ControllerID`,
  ...MESH_STATION_TABLES,
  ...TABLES.flatMap(({ nodes, radios, accessPoints }) => [
    ...under(nodes, ...Object.values(LEAVES).flat()),
    ...under(joined(nodes, radios), ...RADIO_BAND, ...RADIO_ADDRESSES, `${OPERATING_CLASS}.Class`),
    ...under(joined(nodes, radios, accessPoints), 'BSSID', 'SSID'),
  ]),
];
export const MESH_NODE_TABLES = TABLES.flatMap(({ nodes }) => /^(.*)\.\*$/.exec(nodes)?.[1] ?? []);
export const MESH_NODE_PATHS = TABLES.flatMap(({ nodes }) => under(nodes, ...LEAVES.id));

const inside = (branch: Branch, pattern: string): Branch[] =>
  pattern ? rows(branch, pattern) : [branch];

const operatingClass = between(81, 137);

/** Data Elements name no band, only IEEE 802.11's operating classes. */
function radioBand(radio: Branch): RadioBand | null {
  const named = band(radio, ...RADIO_BAND);
  const found = operatingClass(rows(radio, OPERATING_CLASS)[0], 'Class');
  if (named || !found) return named;
  return found <= 84 ? '2.4' : found <= 130 ? '5' : '6';
}

function readNode(table: MeshTable, node: Branch): Repeater {
  const radios = inside(node, table.radios);
  const macs = [
    ...[...LEAVES.id, ...LEAVES.otherAddresses].map((leaf) => mac(node, leaf)),
    ...radios.flatMap((radio) => RADIO_ADDRESSES.map((leaf) => mac(radio, leaf))),
    ...radios.flatMap((radio) => inside(radio, table.accessPoints)).map((ap) => mac(ap, 'BSSID')),
  ].filter((own) => own !== null);
  const medium = text(node, ...LEAVES.medium) ?? 'None';
  const wireless = WIRELESS.test(medium);
  return {
    id: macs[0] ?? node.path,
    name: hostName(node, ...LEAVES.name),
    model: text(node, ...LEAVES.model),
    parentId: mac(node, ...LEAVES.parent),
    // The standard tables list only the nodes that are in the mesh.
    online: flag(node, ...LEAVES.online) ?? (table.listsModem || null),
    backhaul: medium === 'None' ? null : wireless ? 'wifi' : 'cable',
    backhaulRssiDbm: wireless ? rcpiAsDbm(node, ...LEAVES.signal) : null,
    backhaulPercent: null,
    backhaulKbps: wifiKbps(node, ...LEAVES.rate),
    macs,
  };
}

const mergeViews = (views: Repeater[]): Repeater => ({
  ...views.reduce(fillGaps),
  macs: [...new Set(views.flatMap(({ macs }) => macs))],
});

export interface Mesh {
  /** Null where the modem has no mesh table. */
  repeaters: Repeater[] | null;
  sightings: Sighting[];
}

export function readMesh(root: Branch, wlans: Wlan[], uptimeS: number | null): Mesh {
  const own = ownAddresses(wlans).add(mac(root, `${DATA_ELEMENTS}.ControllerID`) ?? '');
  const named = new Map(wlans.map((wlan) => [text(wlan.ssid, 'SSID'), wlan.role]));
  const viewsByMac = new Map<string, [Repeater, ...Repeater[]]>();
  const sightings: Sighting[] = [];

  function register(view: Repeater): string {
    const known = view.macs.map((address) => viewsByMac.get(address)).find(Boolean);
    known?.push(view);
    const views = known ?? [view];
    for (const address of view.macs) viewsByMac.set(address, views);
    return views[0].id;
  }

  function addStations(table: MeshTable, node: Branch, repeaterId: string | null): void {
    for (const radio of inside(node, table.radios)) {
      for (const accessPoint of inside(radio, table.accessPoints)) {
        const role = named.get(text(accessPoint, 'SSID') ?? '');
        for (const station of rows(accessPoint, `${table.stations}.*`)) {
          const wired = /^(LAN|Eth)/i.test(text(station, 'AccessType') ?? '');
          const place = {
            link: wired ? ('cable' as const) : ('wifi' as const),
            band: radioBand(radio) ?? band(station, 'AccessType'),
            guest: role ? role === 'guest' : null,
            repeaterId,
          };
          sightings.push(...readStation(station, place, table.signal(station), uptimeS));
        }
      }
    }
    const cable = { link: 'cable', band: null, guest: null, repeaterId } as const;
    for (const station of table.wiredStations ? rows(node, `${table.wiredStations}.*`) : []) {
      sightings.push(...readStation(station, cable, null, uptimeS));
    }
  }

  for (const table of TABLES) {
    const nodes = rows(root, table.nodes).map((node) => ({ node, view: readNode(table, node) }));
    const modem = table.listsModem
      ? (nodes.find(
          ({ node, view }) => flag(node, ...LEAVES.isModem) || view.macs.some((m) => own.has(m)),
        ) ?? nodes.find(({ view }) => !view.backhaul))
      : undefined;
    for (const { node, view } of nodes) {
      if (node === modem?.node) addStations(table, node, null);
      else if (view.macs.length) addStations(table, node, register(view));
    }
  }

  const repeaters = [...new Set(viewsByMac.values())].map(mergeViews).map((repeater) => {
    const parentId = viewsByMac.get(repeater.parentId ?? '')?.[0].id ?? null;
    return { ...repeater, parentId: parentId === repeater.id ? null : parentId };
  });
  const hasTable = TABLES.some(({ nodes }) => rows(root, nodes.replace(/\.\*$/, '')).length);
  return { repeaters: hasTable ? repeaters : null, sightings };
}
