import type { RadioBand } from '@modem/core';
import type { Home } from '../../home/home';

const NO_READING = 255;
const ACCESS_POINTS = { '2.4': 'AP:2G:0', '5': 'AP:5G:0', '6': 'AP:6G:0' };

interface Port {
  uid: string;
  name: string;
  type: 'LAN' | 'WLAN';
  mac_address: string;
  node_links: object[];
}

interface Node {
  uid: string;
  device_name: string;
  device_model: string;
  device_mac_address: string;
  is_meshed: boolean;
  mesh_role: 'master' | 'slave' | 'unknown';
  node_interfaces: Port[];
}

interface Uplink {
  /** Null on a cable. */
  band: RadioBand | null;
  rssiDbm: number | null;
  downKbps: number | null;
  upKbps: number | null;
}

function portOf(node: Node, name: string, type: Port['type']): Port {
  let port = node.node_interfaces.find((candidate) => candidate.name === name);
  if (!port) {
    const uid = `ni${node.uid.slice(1)}-${node.node_interfaces.length}`;
    port = { uid, name, type, mac_address: node.device_mac_address, node_links: [] };
    node.node_interfaces.push(port);
  }
  return port;
}

/** Lists the link under both its ends, as the box does. Rates and levels are as node 1 sees them. */
function connect(parent: Node, child: Node, { band, rssiDbm, downKbps, upKbps }: Uplink): void {
  const type = band ? 'WLAN' : 'LAN';
  const from = portOf(parent, band ? ACCESS_POINTS[band] : 'LAN:1', type);
  const to = portOf(child, child.is_meshed && band ? 'UPLINK:5G:0' : '', type);
  const link = {
    type,
    state: downKbps === null ? 'DISCONNECTED' : 'CONNECTED',
    node_1_uid: parent.uid,
    node_2_uid: child.uid,
    node_interface_1_uid: from.uid,
    node_interface_2_uid: to.uid,
    cur_data_rate_rx: upKbps ?? 0,
    cur_data_rate_tx: downKbps ?? 0,
    ...(band && { rx_rcpi: rssiDbm ?? NO_READING, tx_rcpi: NO_READING }),
  };
  from.node_links.push(link);
  to.node_links.push(link);
}

export function toMeshList(home: Home): string {
  const nodes = new Map<string, Node>();
  function add(mac: string, name: string | null, role: Node['mesh_role'], model = ''): Node {
    const node = {
      uid: `n-${nodes.size + 1}`,
      device_name: name ?? '',
      device_model: model,
      device_mac_address: mac.toUpperCase(),
      is_meshed: role !== 'unknown',
      mesh_role: role,
      node_interfaces: [],
    };
    nodes.set(mac, node);
    return node;
  }

  const modem = home.modem();
  const master = add(modem.mac, 'fritz.box', 'master', modem.model);
  const upstream = (mac: string | null | undefined): Node => nodes.get(mac ?? '') ?? master;
  const slaves = home
    .repeaters()
    .map((one) => ({ ...one, node: add(one.mac, one.name, 'slave', one.model) }));
  for (const { node, parent, backhaul, backhaulRssiDbm: rssiDbm, backhaulKbps: kbps } of slaves) {
    const band = backhaul === 'wifi' ? '5' : null;
    connect(upstream(parent), node, { band, rssiDbm, downKbps: kbps, upKbps: kbps });
  }
  for (const device of home.devices()) {
    const node = add(device.mac, device.name, 'unknown');
    const { active, band, rssiDbm, linkDownKbps: downKbps, linkUpKbps: upKbps } = device;
    if (active) connect(upstream(device.repeaterMac), node, { band, rssiDbm, downKbps, upKbps });
  }
  return JSON.stringify({ schema_version: '7.8', nodes: [...nodes.values()] });
}
