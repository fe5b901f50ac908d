// The physical link. A modem often has several WAN ports, of which the line uses one.
import type { LineReading } from '@modem/core';
import {
  between,
  child,
  flag,
  positive,
  reader,
  rows,
  text,
  TR098,
  TR181,
  under,
  type Branch,
} from '../tree';
import { CELL_LEAVES, CELLS, readCells } from './cellular';
import { DSL_LEAVES, readDsl } from './dsl';
import { OPTICAL_PATHS, OPTICAL_STATUS_LEAVES, readLight } from './optical';
import { counters, type CounterLeaves, type Counters } from './units';

type State = LineReading['state'];

export interface Link {
  figures: Partial<LineReading>;
  counters: Counters | null;
  /** Switched off or not fitted, as against merely down. */
  unused: boolean;
}

const STATES: [RegExp, State][] = [
  [/^(up|showtime|connected)$/i, 'up'],
  [/^(initializing|establishinglink|training|dormant)$/i, 'training'],
  [/^(down|nosignal|nolink|disabled|error|unavailable|lowerlayerdown|notpresent)$/i, 'down'],
];
const state = reader(
  (value) => STATES.find(([words]) => words.test(`${value}`.trim()))?.[1] ?? null,
);

const ACCESS_TYPES: [RegExp, LineReading['access']][] = [
  [/dsl/i, 'dsl'],
  [/pon|fib|optic/i, 'fibre'],
  [/wimax|lte|umts|cellular|[345]g/i, 'cellular'],
  [/cable|docsis/i, 'cable'],
  [/ethernet/i, 'ethernet'],
];

const BYTES: CounterLeaves = ['Stats.BytesReceived', 'Stats.BytesSent'];
const COMMON = 'WANCommonInterfaceConfig';
const WAN_BYTES: CounterLeaves[] = [
  [`${COMMON}.TotalBytesReceived`, `${COMMON}.TotalBytesSent`],
  ['WANEthernetInterfaceConfig.Stats.BytesReceived', 'WANEthernetInterfaceConfig.Stats.BytesSent'],
];

const DSL_LINES = under(TR181, 'DSL.Line.*', 'FAST.Line.*');
const DSL_CHANNELS = `${TR181}.DSL.Channel.*`;
const OPTICAL_PORTS = under(TR181, 'Optical.Interface.*', 'XPON.ONU.*.ANI.*');
const DESCRIPTION = `${TR181}.DeviceInfo.Description`;
const ETHERNET_PORTS = `${TR181}.Ethernet.Interface.*`;
export const WANS = `${TR098}.WANDevice.*`;
const PORT_LEAVES = ['Enable', 'Status', 'LastChange', ...BYTES];

export const LINK_STATE_PATHS = [
  ...DSL_LINES.map((path) => `${path}.LinkStatus`),
  ...[...OPTICAL_PORTS, CELLS, ETHERNET_PORTS].map((path) => `${path}.Status`),
  ...under(WANS, `${COMMON}.PhysicalLinkStatus`, 'WANDSLInterfaceConfig.Status'),
];

export const LINK_PATHS = [
  ...LINK_STATE_PATHS,
  ...[...DSL_LINES, DSL_CHANNELS].flatMap((path) => under(path, ...PORT_LEAVES, ...DSL_LEAVES)),
  ...OPTICAL_PORTS.flatMap((path) => under(path, ...PORT_LEAVES)),
  ...OPTICAL_PATHS,
  ...under(CELLS, ...PORT_LEAVES, ...CELL_LEAVES),
  ...under(ETHERNET_PORTS, ...PORT_LEAVES, 'Upstream', 'CurrentBitRate', 'Name'),
  DESCRIPTION,
  ...under(WANS, 'WANEthernetInterfaceConfig.Status', ...WAN_BYTES.flat()),
  ...under(`${WANS}.WANDSLInterfaceConfig`, ...DSL_LEAVES),
  ...under(`${WANS}.${COMMON}`, 'WANAccessType', 'EnabledForInternet'),
  ...under(`${WANS}.${COMMON}`, 'Layer1DownstreamMaxBitRate', 'Layer1UpstreamMaxBitRate'),
];

function portLink(port: Branch, figures: Partial<LineReading>): Link {
  const portState = state(port, 'LinkStatus', 'Status');
  const linkUptimeS = portState === 'up' ? positive(port, 'LastChange') : null;
  return {
    figures: { state: portState, linkUptimeS, ...figures },
    counters: counters(port, [BYTES]),
    unused:
      flag(port, 'Enable') === false ||
      /^(Disabled|NotPresent)$/.test(text(port, 'LinkStatus', 'Status') ?? ''),
  };
}

/** RDK-B's names for the way out through the gateway's own modem, whatever its kind. */
const INNER_PORT = /^(erouter|lbr)\d/;

function ethernetFigures(root: Branch, port: Branch): Partial<LineReading> {
  if (INNER_PORT.test(text(port, 'Name') ?? '')) {
    return { access: /docsis|cable/i.test(text(root, DESCRIPTION) ?? '') ? 'cable' : null };
  }
  const mbps = positive(port, 'CurrentBitRate');
  const kbps = mbps && mbps * 1000;
  return { access: 'ethernet', downKbps: kbps, upKbps: kbps };
}

function tr181Links(root: Branch): Link[] {
  const channels = rows(root, DSL_CHANNELS);
  const channel = channels.find((row) => positive(row, 'DownstreamCurrRate')) ?? channels[0];
  const dsl = DSL_LINES.flatMap((path) => rows(root, path)).map((line): Link => {
    const figures = readDsl(line, channel, state(line, 'LinkStatus', 'Status'));
    const link = portLink(line, { access: 'dsl', ...figures });
    return { ...link, counters: link.counters ?? counters(channel, [BYTES]) };
  });
  const fibre = OPTICAL_PORTS.flatMap((path) => rows(root, path)).map((port) =>
    portLink(port, { access: 'fibre', ...readLight(root) }),
  );
  const ethernet = rows(root, ETHERNET_PORTS)
    .filter((port) => flag(port, 'Upstream'))
    .map((port) => portLink(port, ethernetFigures(root, port)));
  const cells = rows(root, CELLS);
  const cellular = cells.map((cell) => portLink(cell, { access: 'cellular', ...readCells(cells) }));
  return [...dsl, ...fibre, ...cellular, ...ethernet];
}

/** The unit is bit/s, so a smaller figure is in some other unit, which is not stated. */
const bitsPerS = between(64_000, Infinity);

function wanLink(root: Branch, wan: Branch): Link {
  const common = child(wan, COMMON);
  const type = text(common, 'WANAccessType') ?? '';
  const dsl = child(wan, 'WANDSLInterfaceConfig');
  const named = ACCESS_TYPES.find(([words]) => words.test(type))?.[1] ?? null;
  // Fibre modems often call themselves Ethernet or DSL, the only types that TR-098 defines.
  const light = readLight(root, wan);
  const access = light ? 'fibre' : (named ?? (text(dsl, 'Status') ? 'dsl' : null));
  const linkState =
    (access === 'dsl' ? state(dsl, 'Status') : null) ??
    state(common, 'PhysicalLinkStatus') ??
    state(wan, ...OPTICAL_STATUS_LEAVES, 'WANEthernetInterfaceConfig.Status');
  const nominalKbps = (leaf: string): number | null => {
    const rate = linkState === 'down' ? null : bitsPerS(common, leaf);
    return rate && rate / 1000;
  };
  const rates =
    access === 'dsl' && dsl
      ? readDsl(dsl, dsl, linkState)
      : {
          downKbps: nominalKbps('Layer1DownstreamMaxBitRate'),
          upKbps: nominalKbps('Layer1UpstreamMaxBitRate'),
        };
  return {
    figures: { access, state: linkState, ...rates, ...light },
    counters: counters(wan, WAN_BYTES),
    unused: flag(common, 'EnabledForInternet') === false,
  };
}

/** A TR-098 WAN device that is a USB stick, standing by for the line. */
export const isDongle = (wan: Branch): boolean =>
  /dongle|usb/i.test(text(wan, `${COMMON}.WANAccessType`) ?? '');

export const readLinks = (root: Branch): Link[] => [
  ...tr181Links(root),
  ...rows(root, WANS).flatMap((wan) => (isDongle(wan) ? [] : wanLink(root, wan))),
];
