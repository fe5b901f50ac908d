import type { CellSignal, LineReading } from '@modem/core';
import { between, text, type Branch } from '../tree';

// TR-181 has no SINR or band, so those come from vendors alone.
const RSRP = ['RSRP', 'X_ZYXEL_RSRP'];
const RSRQ = ['RSRQ', 'X_ZYXEL_RSRQ'];
const SINR = ['SINR', 'X_ZYXEL_SINR'];
const BAND = ['X_ZYXEL_CurrentBand'];

export const CELL_LEAVES = ['CurrentAccessTechnology', ...RSRP, ...RSRQ, ...SINR, ...BAND];

const rsrp = between(-156, -30);
const rsrq = between(-43, -0.5);
const sinr = between(-30, 50);

/** `LTE_BC28` is `B28`, and `n78` is `N78`. */
function readBands(cell: Branch): string[] {
  const names = text(cell, ...BAND)?.matchAll(/(BC?|N)(\d{1,3})/gi) ?? [];
  return [...names].map(([, kind = '', digits]) => `${kind.charAt(0).toUpperCase()}${digits}`);
}

/** In non-standalone 5G, an interface's figures are those of its 4G anchor. */
function isNr(cell: Branch): boolean {
  const technology = text(cell, 'CurrentAccessTechnology') ?? '';
  return /NR|5G/i.test(technology) && !/NSA|EN-?DC/i.test(technology);
}

function readSignal(cell: Branch): CellSignal | null {
  const rsrpDbm = rsrp(cell, ...RSRP);
  if (rsrpDbm === null) return null;
  const figures = { rsrpDbm, rsrqDb: rsrq(cell, ...RSRQ), sinrDb: sinr(cell, ...SINR) };
  return { ...figures, bands: readBands(cell), bounds: {} };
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
