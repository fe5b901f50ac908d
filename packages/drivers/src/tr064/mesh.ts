import { ifPossible, ModemError, normaliseMac, type RadioBand } from '@modem/core';
import { z } from 'zod';
import { parseJson } from '../shared/json';
import { toNumber, toText } from '../shared/values';
import { lookUp, toPositive } from './figures';

const figure = z.unknown().optional();
const text = z.string().nullish();

const linkSchema = z.object({
  state: text,
  node_1_uid: z.string(),
  node_2_uid: z.string(),
  node_interface_1_uid: text,
  node_interface_2_uid: text,
  cur_data_rate_rx: figure,
  cur_data_rate_tx: figure,
  rx_rcpi: figure,
  tx_rcpi: figure,
});
const interfaceSchema = z.object({
  uid: text,
  name: text,
  type: text,
  mac_address: text,
  node_links: z.array(linkSchema).default([]),
});
const nodeSchema = z.object({
  uid: z.string(),
  device_name: text,
  device_model: text,
  device_mac_address: text,
  mesh_role: text,
  node_interfaces: z.array(interfaceSchema).default([]),
});
/** A node that cannot be read loses only itself. */
const meshSchema = z.object({ nodes: z.array(nodeSchema.nullable().catch(null)) });
type RawNode = z.infer<typeof nodeSchema>;

/** A node's own link towards the modem. */
export interface Uplink {
  medium: 'wifi' | 'cable' | null;
  band: RadioBand | null;
  rssiDbm: number | null;
  downKbps: number | null;
  upKbps: number | null;
}

export interface MeshNode {
  /** Its MAC where the list has one. */
  id: string;
  name: string | null;
  model: string | null;
  macs: string[];
  role: 'modem' | 'repeater' | 'device';
  /** Null for the modem, and for whatever is not connected to it. */
  uplink: Uplink | null;
  /** The nearest repeater on the way to the modem. */
  repeaterId: string | null;
}

interface Hop {
  to: string;
  uplink: Uplink;
}

const MEDIA: Record<string, Uplink['medium']> = { WLAN: 'wifi', LAN: 'cable', PLC: 'cable' };
const BANDS: Record<string, RadioBand> = { '2G': '2.4', '5G': '5', '6G': '6' };

const toDbm = (level: unknown): number | null => ifPossible('rssiDbm', toNumber(level));

function parseNodes(json: string): RawNode[] {
  const mesh = meshSchema.safeParse(parseJson(json, 'the mesh list'));
  if (!mesh.success)
    throw new ModemError('malformed', 'the mesh list is JSON, but not a list of nodes');
  return mesh.data.nodes.filter((node) => node !== null);
}

/** Each connected link as a hop in both directions, since either end may be the upstream one. */
function hopsByNode(nodes: RawNode[]): Map<string, Hop[]> {
  const ports = nodes.flatMap((node) => node.node_interfaces);
  // An access point's interface is named like `AP:5G:0`.
  const bands = new Map(ports.map((port) => [port.uid, lookUp(BANDS, port.name?.split(':')[1])]));
  const hops = new Map(nodes.map((node) => [node.uid, [] as Hop[]]));
  for (const port of ports) {
    const medium = lookUp(MEDIA, port.type);
    for (const link of port.node_links.filter(({ state }) => state === 'CONNECTED')) {
      const band =
        bands.get(link.node_interface_1_uid) ?? bands.get(link.node_interface_2_uid) ?? null;
      // Receiving and sending are as node 1 sees them.
      const [rx, tx] = [toPositive(link.cur_data_rate_rx), toPositive(link.cur_data_rate_tx)];
      const [heardAt1, heardAt2] = [toDbm(link.rx_rcpi), toDbm(link.tx_rcpi)];
      hops.get(link.node_1_uid)?.push({
        to: link.node_2_uid,
        uplink: { medium, band, rssiDbm: heardAt1 ?? heardAt2, downKbps: tx, upKbps: rx },
      });
      hops.get(link.node_2_uid)?.push({
        to: link.node_1_uid,
        uplink: { medium, band, rssiDbm: heardAt2 ?? heardAt1, downKbps: rx, upKbps: tx },
      });
    }
  }
  return hops;
}

const bestFirst = ({ uplink: a }: Hop, { uplink: b }: Hop): number =>
  Number(b.medium === 'cable') - Number(a.medium === 'cable') ||
  (b.downKbps ?? 0) - (a.downKbps ?? 0);

function toNode(raw: RawNode): MeshNode {
  const addresses = [
    raw.device_mac_address,
    ...raw.node_interfaces.map((port) => port.mac_address),
  ];
  const macs = [...new Set(addresses.flatMap((address) => normaliseMac(address) ?? []))];
  return {
    id: macs[0] ?? raw.uid,
    name: toText(raw.device_name),
    model: toText(raw.device_model),
    macs,
    role: raw.mesh_role === 'slave' ? 'repeater' : 'device',
    uplink: null,
    repeaterId: null,
  };
}

/** Walks outwards from the modem, through switches too, so that each node gets one way back. */
export function parseMesh(json: string): MeshNode[] {
  const raw = parseNodes(json);
  const nodes = new Map(raw.map((node) => [node.uid, toNode(node)]));
  const hops = hopsByNode(raw);
  // A modem with no mesh partner has no role, and lists itself first.
  const root = raw.find((node) => node.mesh_role === 'master') ?? raw[0];
  const reached = new Set(root ? [root.uid] : []);
  for (const uid of reached) {
    const parent = nodes.get(uid) as MeshNode;
    if (uid === root?.uid) parent.role = 'modem';
    for (const { to, uplink } of hops.get(uid)?.sort(bestFirst) ?? []) {
      const node = nodes.get(to);
      if (!node || reached.has(to)) continue;
      reached.add(to);
      node.uplink = uplink;
      node.repeaterId = parent.role === 'repeater' ? parent.id : parent.repeaterId;
    }
  }
  return [...nodes.values()];
}
