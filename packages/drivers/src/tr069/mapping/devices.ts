// Joins the host list, the station tables and the mesh into one list of devices and of repeaters.
import { normaliseMac, type DeviceReading, type Repeater } from '@modem/core';
import { firstKnown, rows, type Branch } from '../tree';
import { BLOCK_PATHS, findBlockLists, readBlocked } from './block-lists';
import { HOST_TABLES, readHosts, type Host } from './hosts';
import { MESH_PATHS, readMesh } from './mesh';
import { readUptime } from './modem';
import { joinLinks, MULTI_LINK_PATHS, readLinkOwners } from './multi-link';
import { ownAddresses } from './networks';
import { readStation, type Sighting } from './stations';
import { NO_COUNTERS, stationDbm } from './units';
import { ACCESS_POINTS, WLAN_CONFIGURATIONS, WLAN_PATHS, type Wlan } from './wlans';

export const STATION_TABLES = [ACCESS_POINTS, WLAN_CONFIGURATIONS].map(
  (path) => `${path}.AssociatedDevice`,
);
export const DEVICE_PATHS = [
  ...HOST_TABLES,
  ...STATION_TABLES,
  ...WLAN_PATHS,
  ...MESH_PATHS,
  ...MULTI_LINK_PATHS,
  ...BLOCK_PATHS,
];

const readOwnStations = (wlans: Wlan[], uptimeS: number | null): Sighting[] =>
  wlans.flatMap(({ accessPoint, band: radio, role }) => {
    const place = { link: 'wifi', band: radio, guest: role === 'guest', repeaterId: null } as const;
    return rows(accessPoint, 'AssociatedDevice.*').flatMap((station) =>
      readStation(station, place, stationDbm(station), uptimeS),
    );
  });

const samePlace = (a: Sighting, b: Sighting): boolean =>
  a.link === b.link && a.repeaterId === b.repeaterId && (a.band === b.band || !a.band || !b.band);

/**
 * A station table outranks the host list, which misses devices behind repeaters. Being listed there
 * means connected, unless a table for the same access point says that the device has left.
 */
function toDevice(
  own: string,
  stations: Sighting[],
  hosts: Host[],
  blocked: boolean | null,
): DeviceReading {
  const left = stations.filter(({ active }) => active === false);
  const live = stations.find(
    (seen) => seen.active ?? !left.some((other) => samePlace(seen, other)),
  );
  const activeHosts = hosts.filter(({ active }) => active);
  const where = live ?? (activeHosts.length ? undefined : stations[0]);
  const current = stations.filter((seen) => where && samePlace(seen, where));
  const views = [
    ...current.filter((seen) => !live || seen.active !== false),
    ...activeHosts,
    ...hosts,
  ];
  const link = firstKnown(views, 'link');
  const radioViews = link === 'cable' ? [] : views;
  const names = [...activeHosts, ...hosts, ...stations].map(({ name }) => name);
  // A host's counters run on when it roams, so they come before any station's.
  const counters = firstKnown([...activeHosts, ...hosts, ...views], 'counters') ?? NO_COUNTERS;
  return {
    mac: own,
    name: names.find((name) => name && normaliseMac(name) !== own) ?? null,
    ip: firstKnown([...activeHosts, ...views], 'ip'),
    active: live || activeHosts.length ? true : firstKnown([...hosts, ...left], 'active'),
    link,
    band: firstKnown(radioViews, 'band'),
    guest: firstKnown(views, 'guest'),
    rssiDbm: firstKnown(radioViews, 'rssiDbm'),
    signalPercent: null,
    linkDownKbps: firstKnown(views, 'linkDownKbps'),
    linkUpKbps: firstKnown(views, 'linkUpKbps'),
    retryPercent: firstKnown(radioViews, 'retryPercent'),
    rxBytes: counters.rxBytes,
    txBytes: counters.txBytes,
    counterBits: counters.counterBits,
    connectedS: live ? firstKnown(views, 'connectedS') : null,
    blocked,
    repeaterId: where?.repeaterId ?? null,
    isCaller: null,
  };
}

function groupBy<T>(items: T[], key: (item: T) => string | null): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const name = key(item);
    if (name !== null && !groups.get(name)?.push(item)) groups.set(name, [item]);
  }
  return groups;
}

const unlistedRepeater = ({ mac: id, active }: Host): Repeater => ({
  id,
  name: null,
  model: null,
  parentId: null,
  online: active,
  backhaul: null,
  backhaulRssiDbm: null,
  backhaulPercent: null,
  backhaulKbps: null,
  macs: [id],
});

export interface HomeNetwork {
  devices: DeviceReading[] | null;
  repeaters: Repeater[] | null;
}

export function readHomeNetwork(root: Branch, wlans: Wlan[]): HomeNetwork {
  const uptimeS = readUptime(root);
  const mesh = readMesh(root, wlans, uptimeS);
  const owners = readLinkOwners(root);
  const ownerOf = (link: string): string => owners.get(link) ?? link;
  const hosts = readHosts(root, wlans);
  for (const host of hosts) host.mac = ownerOf(host.mac);
  const stations = joinLinks([...readOwnStations(wlans, uptimeS), ...mesh.sightings], owners);
  const hostsByMac = groupBy(hosts, (host) => host.mac);
  const stationsByMac = groupBy(stations, (station) => station.mac);
  const hostlessByIp = groupBy(stations, ({ mac: own, ip }) => (hostsByMac.has(own) ? null : ip));

  /** A repeater's backhaul radio is a station with its own MAC, but with the repeater's IP. */
  function withBackhaul(repeater: Repeater): Repeater {
    const addresses = [...new Set(repeater.macs.map(ownerOf))];
    const asHost = addresses.flatMap((own) => hostsByMac.get(own) ?? []);
    const radios = [
      ...addresses.flatMap((own) => stationsByMac.get(own) ?? []),
      ...asHost.flatMap(({ ip, active }) => (active && hostlessByIp.get(ip ?? '')) || []),
    ].filter(({ active }) => active !== false);
    const views = repeater.online === false ? [] : [...radios, ...asHost];
    const backhaul = repeater.backhaul ?? firstKnown(views, 'link');
    const wireless = backhaul === 'wifi' ? views : [];
    return {
      ...repeater,
      name: repeater.name ?? firstKnown(asHost, 'name'),
      parentId:
        repeater.parentId ?? radios.find((r) => r.repeaterId !== repeater.id)?.repeaterId ?? null,
      backhaul,
      backhaulRssiDbm: repeater.backhaulRssiDbm ?? firstKnown(wireless, 'rssiDbm'),
      backhaulKbps: repeater.backhaulKbps ?? firstKnown(wireless, 'linkDownKbps'),
      macs: [...new Set([...repeater.macs, ...addresses, ...radios.map((radio) => radio.mac)])],
    };
  }

  const listed = new Set(mesh.repeaters?.flatMap(({ macs }) => macs));
  const unlisted = [...hostsByMac.values()].flatMap(([host]) =>
    host?.isRepeater && !listed.has(host.mac) ? unlistedRepeater(host) : [],
  );
  const repeaters = [...(mesh.repeaters ?? []), ...unlisted].map(withBackhaul);
  const notDevices = new Set([
    ...ownAddresses(wlans),
    ...repeaters.flatMap(({ macs }) => macs),
    // Only repeaters join a backhaul, and a hotspot's users are passers-by with no place in the home.
    ...readOwnStations(
      wlans.filter(({ role }) => role === 'backhaul'),
      null,
    ).map((radio) => ownerOf(radio.mac)),
    ...readOwnStations(
      wlans.filter(({ role }) => role === 'foreign'),
      null,
    ).flatMap((user) => (hostsByMac.has(user.mac) ? [] : user.mac)),
  ]);
  const blocked = readBlocked(findBlockLists(root, wlans));
  const devices = [...new Set([...hostsByMac.keys(), ...stationsByMac.keys()])]
    .filter((own) => !notDevices.has(own))
    .map((own) =>
      toDevice(
        own,
        stationsByMac.get(own) ?? [],
        hostsByMac.get(own) ?? [],
        blocked?.has(own) ?? null,
      ),
    );

  // A table whose rows were never read says nothing, while one with no rows says "nobody".
  const emptyTable = HOST_TABLES.flatMap((table) => rows(root, table)).some(
    (table) => !rows(table, '*').length,
  );
  const known = hosts.length > 0 || stations.length > 0 || emptyTable;
  return {
    devices: known ? devices : null,
    repeaters: mesh.repeaters || unlisted.length ? repeaters : null,
  };
}
