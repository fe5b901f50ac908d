import type { CellSignal, LineReading } from '@modem/core';
import { parseBands, toCellSignal } from '../../shared/signal';
import { reader, text, type Branch } from '../tree';

// TR-181 has no SINR or band, so those come from vendors alone.
const RSRP = ['RSRP', 'X_ZYXEL_RSRP'];
const RSRQ = ['RSRQ', 'X_ZYXEL_RSRQ'];
const SINR = ['SINR', 'X_ZYXEL_SINR'];
const BAND = ['X_ZYXEL_CurrentBand'];

export const CELL_LEAVES = ['CurrentAccessTechnology', ...RSRP, ...RSRQ, ...SINR, ...BAND];

/** Modems that fill in a vendor's leaf leave the standard one at 0. */
const nonZero = reader((value) => (Number(value) === 0 ? null : `${value}`));

/** In non-standalone 5G, an interface's figures are those of its 4G anchor. */
function isNr(cell: Branch): boolean {
  const technology = text(cell, 'CurrentAccessTechnology') ?? '';
  return /NR|5G/i.test(technology) && !/NSA|EN-?DC/i.test(technology);
}

function readSignal(cell: Branch): CellSignal | null {
  // Zyxel writes B28 as `LTE_BC28`.
  const bands = parseBands(
    text(cell, ...BAND)
      ?.replaceAll('_', ' ')
      .replace(/\bBC/g, 'B'),
  );
  const rsrp = nonZero(cell, ...RSRP);
  const figures = { rsrp, rsrq: nonZero(cell, ...RSRQ), sinr: text(cell, ...SINR) };
  return rsrp === null ? null : toCellSignal(figures, bands);
}

export function readCells(cells: Branch[]): Partial<LineReading> {
  const first = (list: Branch[]) => list.map(readSignal).find(Boolean) ?? null;
  const lte = first(cells.filter((cell) => !isNr(cell)));
  const nr = first(cells.filter(isNr));
  const serving = nr ?? lte;
  if (!serving) return {};
  const { rsrpDbm, rsrqDb, sinrDb } = serving;
  const band = [...(lte?.bands ?? []), ...(nr?.bands ?? [])].join('+') || null;
  return { rsrpDbm, rsrqDb, sinrDb, band, lte, nr };
}
