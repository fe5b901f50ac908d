// What each figure can physically be. Modems write "not available" as a value outside it, such as
// the largest 32-bit number, and a figure in an unforeseen unit mostly falls outside too.
import { DAY, SECOND } from '../time';
import { partObservedMs, type Reading } from './reading';

type Range = readonly [min: number, max: number];

const AGE_S: Range = [0, (15 * 365 * DAY) / SECOND];
const LINK_KBPS: Range = [1, 100_000_000];
const COPPER_KBPS: Range = [1, 3_000_000];
const MARGIN_DB: Range = [-64, 63];
const ATTENUATION_DB: Range = [0.1, 127];
const TOTAL: Range = [0, 2 ** 32 - 2];
const WIFI_DBM: Range = [-110, -1];
const PERCENT: Range = [1, 100];
const BYTES_PER_S: Range = [0, 12.5e9];

/** By the figure's name in a reading. Byte counters have none, since they wrap and go negative. */
export const FIGURE_RANGES = {
  uptimeS: AGE_S,
  linkUptimeS: AGE_S,
  sessionUptimeS: AGE_S,
  connectedS: AGE_S,
  downKbps: LINK_KBPS,
  upKbps: LINK_KBPS,
  attainableDownKbps: COPPER_KBPS,
  attainableUpKbps: COPPER_KBPS,
  snrDownDb: MARGIN_DB,
  snrUpDb: MARGIN_DB,
  attenuationDownDb: ATTENUATION_DB,
  attenuationUpDb: ATTENUATION_DB,
  crcErrors: TOTAL,
  resyncs: TOTAL,
  rxPowerDbm: [-60, -1],
  txPowerDbm: [-60, 12],
  rsrpDbm: [-156, -31],
  rsrqDb: [-43, 20],
  sinrDb: [-23, 40],
  downBytesPerS: BYTES_PER_S,
  upBytesPerS: BYTES_PER_S,
  channel: [1, 233],
  rssiDbm: WIFI_DBM,
  signalPercent: PERCENT,
  linkDownKbps: LINK_KBPS,
  linkUpKbps: LINK_KBPS,
  retryPercent: [0, 100],
  backhaulRssiDbm: WIFI_DBM,
  backhaulPercent: PERCENT,
  backhaulKbps: LINK_KBPS,
} as const satisfies Record<string, Range>;
export type FigureName = keyof typeof FIGURE_RANGES;

const isFigure = (name: string): name is FigureName => name in FIGURE_RANGES;

/** The value if the figure can have it, otherwise null. */
export function ifPossible(figure: FigureName, value: number | null): number | null {
  const [min, max] = FIGURE_RANGES[figure];
  return value !== null && value >= min && value <= max ? value : null;
}

/** No receiver holds a link on so little light: it is the floor of a scale that is not filled in. */
const DARK_DBM = -40;
/** The figures of one reading are not all taken at one instant. */
const AGE_SLACK_S = 300;

/** Makes unknown, in place, each figure that cannot be true. Every driver's reading ends here. */
export function dropImpossible(reading: Reading): Reading {
  const { modem, line, traffic, networks, devices, repeaters } = reading;
  for (const item of [modem, line, traffic, networks, devices, repeaters].flat()) {
    const fields: Record<string, unknown> = item ?? {};
    for (const name in fields) {
      const value = fields[name];
      if (typeof value !== 'number' || !isFigure(name)) continue;
      if (ifPossible(name, value) === null) fields[name] = null;
    }
  }
  if (line?.state === 'up' && (line.rxPowerDbm ?? 0) <= DARK_DBM) line.rxPowerDbm = null;
  if (line && modem?.uptimeS) {
    const laterMs =
      (partObservedMs(reading, 'line') ?? 0) - (partObservedMs(reading, 'modem') ?? 0);
    const longestS = modem.uptimeS + Math.max(0, laterMs) / SECOND + AGE_SLACK_S;
    for (const age of ['linkUptimeS', 'sessionUptimeS'] as const) {
      if ((line[age] ?? 0) > longestS) line[age] = null;
    }
  }
  return reading;
}
