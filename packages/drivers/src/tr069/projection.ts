// What to ask of the ACS's cache. A projection cannot say `*`, so it takes a table whole, with all
// the devices that hang in its rows, unless it names each row.
import { STATION_TABLES } from './mapping/devices';
import { DEVICE_HOLDERS, type DeviceHolder } from './mapping/paths';
import { number, rows, type Branch } from './tree';

/** A path up to its first `*`, which is as much as a projection can name. */
export const stemOf = (path: string): string => path.replace(/\.\*.*/, '');

export const stemsOf = (paths: readonly string[]): string[] => [...new Set(paths.map(stemOf))];

export const ancestorsOf = (path: string): string[] =>
  [...path.matchAll(/\./g)].map(({ index }) => path.slice(0, index));

export function toProjection(paths: readonly string[]): string[] {
  const stems = new Set(paths.map(stemOf));
  return [...stems].filter((stem) => !ancestorsOf(stem).some((path) => stems.has(path)));
}

const PROBED_ROWS = 16;
/** Keeps a query's address under the 8 KiB that proxies commonly allow. */
const MAX_PROJECTION_LENGTH = 7500;

const fits = (paths: readonly string[]): boolean =>
  encodeURIComponent(toProjection(paths).join()).length <= MAX_PROJECTION_LENGTH;

const wantsDevices = (paths: readonly string[]): boolean =>
  paths.some((path) => STATION_TABLES.includes(path));

/** The paths that show which rows hold devices, for a read that wants none. */
export function rowProbes(paths: readonly string[]): string[] {
  if (wantsDevices(paths)) return [];
  return DEVICE_HOLDERS.flatMap(({ table, count }) => [
    `${count}._value`,
    ...Array.from({ length: PROBED_ROWS }, (_, index) => `${table}.${index + 1}._object`),
  ]);
}

const hasEveryRow = (root: Branch, { table, count }: DeviceHolder): boolean =>
  rows(root, `${table}.*`).length === number(root, count);

export interface NamedRows {
  paths: readonly string[];
  /** False unless the modem's own count shows that no row was missed. */
  isWhole(found: Branch): boolean;
}

/** Where `rowProbes` found all of a table's rows, and a query has room, puts them in place of `*`. */
export function nameRows(wanted: readonly string[], probed: Branch): NamedRows {
  let paths = wanted;
  const named: DeviceHolder[] = [];
  for (const holder of DEVICE_HOLDERS) {
    const any = `${holder.table}.*`;
    const known = rows(probed, any);
    if (!known.length || !hasEveryRow(probed, holder)) continue;
    if (!paths.some((path) => path.startsWith(any))) continue;
    const byRow = paths.flatMap((path) =>
      path.startsWith(any) ? known.map((row) => row.path + path.slice(any.length)) : path,
    );
    if (!fits(byRow)) continue;
    paths = byRow;
    named.push(holder);
  }
  return { paths, isWhole: (found) => named.every((holder) => hasEveryRow(found, holder)) };
}
