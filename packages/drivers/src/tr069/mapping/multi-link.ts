// A Wi-Fi 7 device uses several bands at once, each with an address and a station row of its own.
import { sumOf } from '@modem/core';
import { mac, rows, TR181, type Branch } from '../tree';
import type { Sighting } from './stations';
import type { Counters } from './units';

const DEVICES = `${TR181}.WiFi.DataElements.Network.Device.*.APMLD.*.STAMLD.*`;
const [OWN, LINKS] = ['MLDMACAddress', 'AffiliatedSTA.*'];

export const MULTI_LINK_TABLES = [DEVICES, `${DEVICES}.${LINKS}`].map((row) => row.slice(0, -2));
export const MULTI_LINK_PATHS = [`${DEVICES}.${OWN}`, `${DEVICES}.${LINKS}.MACAddress`];

/** The address of the device that each link belongs to. */
export type LinkOwners = Map<string, string>;

export function readLinkOwners(root: Branch): LinkOwners {
  const owners: LinkOwners = new Map();
  for (const device of rows(root, DEVICES)) {
    const own = mac(device, OWN);
    if (!own) continue;
    for (const link of rows(device, LINKS)) owners.set(mac(link, 'MACAddress') ?? own, own);
    owners.set(own, own);
  }
  return owners;
}

/** A link can be in several tables, and counts once. */
function totalOf(links: Sighting[]): Counters | null {
  const byLink = new Map(
    links.flatMap((link) => (link.counters ? [[link.mac, link.counters]] : [])),
  );
  const [first, ...others] = byLink.values();
  if (!first || others.length === 0) return first ?? null;
  const sum = (way: 'rxBytes' | 'txBytes') => sumOf([first, ...others].map((one) => one[way] ?? 0));
  return { rxBytes: sum('rxBytes'), txBytes: sum('txBytes'), counterBits: null };
}

/** Puts each link under its device's address, with all its links' traffic and the best link first. */
export function joinLinks(stations: Sighting[], owners: LinkOwners): Sighting[] {
  if (owners.size === 0) return stations;
  const links = stations
    .filter((station) => owners.has(station.mac))
    .sort((a, b) => (b.rssiDbm ?? -Infinity) - (a.rssiDbm ?? -Infinity) || 0);
  const joined = links.map((link) => {
    const own = owners.get(link.mac) ?? link.mac;
    const live = links.filter((other) => owners.get(other.mac) === own && other.active !== false);
    return { ...link, mac: own, counters: totalOf(live) ?? link.counters };
  });
  return [...joined, ...stations.filter((station) => !owners.has(station.mac))];
}
