import type { Repeater } from '@modem/core';
import { ifGiven, ifSupported } from '../shared/failures';
import { byMac, isRepeater, type HomeLists, type Host } from './hosts';
import type { MeshNode } from './mesh';

function repeaterOfNode({ id, name, model, macs, uplink, repeaterId }: MeshNode): Repeater {
  return {
    id,
    name,
    model,
    parentId: repeaterId,
    online: uplink !== null,
    backhaul: uplink?.medium ?? null,
    backhaulRssiDbm: uplink?.rssiDbm ?? null,
    backhaulPercent: null,
    backhaulKbps: uplink?.downKbps ?? null,
    macs,
  };
}

function repeaterOfHost({ device, model }: Host): Repeater {
  const { mac, name, active, link, linkDownKbps } = device;
  return {
    id: mac,
    name,
    model,
    parentId: null,
    online: active,
    backhaul: link,
    backhaulRssiDbm: null,
    backhaulPercent: null,
    backhaulKbps: linkDownKbps,
    macs: [mac],
  };
}

/** The mesh's repeaters, and any that only the host list knows: unpaired or long switched off. */
export async function readRepeaters(lists: HomeLists): Promise<Repeater[]> {
  const mesh = await ifGiven(lists.mesh());
  const meshed = mesh?.filter((node) => node.role === 'repeater') ?? [];
  // Without addresses, a host cannot be told from a repeater that is already listed.
  if (meshed.some((node) => node.macs.length === 0)) return meshed.map(repeaterOfNode);
  const known = byMac(meshed);
  const hosts = await ifGiven(lists.hosts());
  const others = (hosts ?? []).filter((host) => isRepeater(host) && !known.has(host.device.mac));
  // The host list does not show every kind of repeater, so it cannot prove that there is none.
  if (!mesh && others.length === 0) await ifSupported(lists.mesh()).then(lists.hosts);
  return [...meshed.map(repeaterOfNode), ...others.map(repeaterOfHost)];
}
