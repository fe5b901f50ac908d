import { normaliseMac, UNKNOWN_DEVICE, type DeviceReading } from '@modem/core';
import { MADE_UP_NAME } from '../shared/names';
import { toFlag, toHostName, toText } from '../shared/values';
import type { Box } from './box';
import { lookUp, toIpv4, mbpsAsKbps } from './figures';
import { readFile, readList, type ListSource } from './lists';
import { parseMesh, type MeshNode } from './mesh';
import type { Fields } from './soap';

const HOSTS: ListSource = {
  what: 'the host list',
  pathAction: 'X_AVM-DE_GetHostListPath',
  countAction: 'GetHostNumberOfEntries',
  entryAction: 'GetGenericHostEntry',
  indexArgument: 'Index',
};
const LINKS: Record<string, DeviceReading['link']> = {
  '802.11': 'wifi',
  Ethernet: 'cable',
  HomePlug: 'cable',
};

export interface Host {
  device: DeviceReading;
  /** Given only for the modem maker's own products. */
  model: string | null;
}

export const isRepeater = ({ model }: Host): boolean => /repeater|powerline/i.test(model ?? '');

/** The two lists that devices and repeaters are both made from, each fetched once. */
export interface HomeLists {
  hosts(): Promise<Host[]>;
  mesh(): Promise<MeshNode[]>;
}

function toHost(entry: Fields, mac: string): Host {
  const name = toHostName(entry.X_FriendlyName) ?? toHostName(entry.HostName);
  const active = toFlag(entry.Active);
  const device = {
    ...UNKNOWN_DEVICE,
    mac,
    name: name && MADE_UP_NAME.test(name) ? null : name,
    ip: toIpv4(entry.IPAddress),
    active,
    link: lookUp(LINKS, entry.InterfaceType),
    guest: toFlag(entry.X_Guest),
    linkDownKbps: active ? mbpsAsKbps(entry.X_Speed) : null,
    blocked: toFlag(entry.X_Disallow),
    isCaller: toFlag(entry.X_RequestClient),
  };
  return { device, model: toText(entry.X_Model) };
}

async function readHosts(box: Box): Promise<Host[]> {
  const hosts = new Map<string, Host>();
  for (const entry of await readList(box, await box.service('Hosts'), HOSTS)) {
    const mac = normaliseMac(entry.MACAddress);
    if (mac && !hosts.get(mac)?.device.active) hosts.set(mac, toHost(entry, mac));
  }
  return [...hosts.values()];
}

const readMesh = async (box: Box): Promise<MeshNode[]> =>
  readFile(box, await box.service('Hosts'), 'X_AVM-DE_GetMeshListPath', parseMesh);

export function createHomeLists(box: Box): HomeLists {
  let hosts: Promise<Host[]> | undefined;
  let mesh: Promise<MeshNode[]> | undefined;
  return { hosts: () => (hosts ??= readHosts(box)), mesh: () => (mesh ??= readMesh(box)) };
}

export const byMac = (nodes: MeshNode[]): Map<string, MeshNode> =>
  new Map(nodes.flatMap((node) => node.macs.map((mac) => [mac, node] as const)));
