import type { CellSignal, LineReading, LineSetup } from '@modem/core';
import { parseBands, toCellSignal, toRadio } from '../../shared/signal';
import { flag, rows, text, toQuantity, TR181, type Branch } from '../tree';

export const CELLS = `${TR181}.Cellular.Interface.*`;

/** Where one maker keeps a cell's figures, and what it writes there while it has none. */
interface CellRow {
  rsrp: string;
  rsrq: string;
  sinr: string;
  band?: string;
  none?: { rsrp: number; sinr: number };
  /** The 5G cell beside a 4G anchor. Any other row is of the interface's own technology. */
  isNr?: boolean;
}

const prefixed = (prefix: string): CellRow => ({
  rsrp: `${prefix}RSRP`,
  rsrq: `${prefix}RSRQ`,
  sinr: `${prefix}SINR`,
});

// TR-181 has no band, so the makers' leaves come first.
const ROWS: CellRow[] = [
  { ...prefixed('X_ZYXEL_'), band: 'X_ZYXEL_CurrentBand', none: { rsrp: -140, sinr: -20 } },
  { ...prefixed('X_MIKROTIK_'), band: 'X_MIKROTIK_CarrierInfo.1.Band' },
  { ...prefixed('X_MIKROTIK_5G_'), band: 'X_MIKROTIK_5G_Band', isNr: true },
  prefixed(''),
];

const TECHNOLOGY = 'CurrentAccessTechnology';
const SIM = 'USIM.Status';
/** `Available` is a card whose PIN has not been given. */
const SIM_STATES = new Map<string | null, LineSetup>([
  ['None', 'no-sim'],
  ['Error', 'no-sim'],
  ['Available', 'sim-locked'],
  ['Blocked', 'sim-locked'],
]);

export const CELL_LEAVES = [
  TECHNOLOGY,
  SIM,
  ...ROWS.flatMap(({ rsrp, rsrq, sinr, band }) => [rsrp, rsrq, sinr, ...(band ? [band] : [])]),
];

/** In non-standalone 5G, an interface's figures are those of its 4G anchor. */
function isStandalone(cell: Branch): boolean {
  const technology = text(cell, TECHNOLOGY) ?? '';
  return /NR|5G/i.test(technology) && !/NSA|EN-?DC/i.test(technology);
}

/** On 2G and 3G the 4G leaves hold placeholders or the last figures. */
const isOlderThan4g = (cell: Branch): boolean =>
  /^(GSM|GPRS|EDGE|UMTS|W?CDMA|HS[DU]?PA)/i.test(text(cell, TECHNOLOGY) ?? '');

function readSignal(cell: Branch, generation: 'B' | 'N'): CellSignal | null {
  const own = ROWS.filter(({ isNr }) => (isNr || isStandalone(cell) ? 'N' : 'B') === generation);
  // A maker can fill in some standard leaves and leave the rest at 0, and its placeholder is in both.
  const present = own.filter((row) => text(cell, row.rsrp, row.sinr) !== null);
  const figure = (name: 'rsrp' | 'rsrq' | 'sinr'): string | undefined =>
    present
      .map((row) => text(cell, row[name]) ?? '')
      .find((raw) => {
        const value = toQuantity(raw);
        const isNone = name !== 'rsrq' && present.some(({ none }) => none?.[name] === value);
        return raw && !isNone && (value !== 0 || name === 'sinr');
      });
  // Zyxel writes B28 as `LTE_BC28`.
  const named = text(cell, ...own.flatMap(({ band }) => band ?? []));
  const bands = parseBands(named?.replaceAll('_', ' ').replace(/\bBC/g, 'B'), generation);
  const signal = toCellSignal(
    { rsrp: figure('rsrp'), rsrq: figure('rsrq'), sinr: figure('sinr') },
    bands,
  );
  return signal?.rsrpDbm == null ? null : signal;
}

export function readCells(cells: Branch[]): Partial<LineReading> {
  const modern = cells.filter((cell) => !isOlderThan4g(cell));
  const first = (generation: 'B' | 'N') =>
    modern.map((cell) => readSignal(cell, generation)).find(Boolean) ?? null;
  return toRadio(first('B'), first('N'));
}

/** What keeps every mobile interface offline that the owner can mend. */
export function readMobileObstacle(root: Branch): LineSetup | null {
  const obstacles = rows(root, CELLS).map(
    (cell) =>
      SIM_STATES.get(text(cell, SIM)) ?? (flag(cell, 'Enable') === false ? 'data-off' : null),
  );
  // Of two slots, one is often empty.
  const telling = obstacles.filter((obstacle) => obstacle !== 'no-sim');
  return (telling.length ? telling : obstacles)[0] ?? null;
}
