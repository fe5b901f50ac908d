// GenieACS keeps a modem as nested objects. Keys that start with `_` are attributes, and the rest
// are children. Nothing about a tree is trusted: any key may be missing or of another type.
import { FIGURE_RANGES, normaliseMac, type FigureName } from '@modem/core';
import { remembered } from '../shared/remembered';
import { toAddress, toFlag, toNumber, toText, toWanAddress } from '../shared/values';

export interface ParameterNode {
  [key: string]: unknown;
}

/** A node with its full path, which writes need. */
export interface Branch {
  path: string;
  node: ParameterNode;
}

export type ParameterValue = string | number | boolean;

/** Values by the path of their leaf. */
export type LeafValues = Record<string, ParameterValue>;

export const TR181 = 'Device';
export const TR098 = 'InternetGatewayDevice';

export const isNode = (value: unknown): value is ParameterNode =>
  typeof value === 'object' && value !== null;

export const rootOf = (node: ParameterNode): Branch => ({ path: '', node });

export const childNames = (node: ParameterNode): string[] =>
  Object.keys(node).filter((key) => !key.startsWith('_'));

// Splitting the same few hundred paths for every modem would be most of the collector's work.
const segmentsOf = remembered((path) => path.split('.'));

function descend(start: ParameterNode, path: string): ParameterNode | undefined {
  let node = start;
  for (const segment of segmentsOf(path)) {
    const next = node[segment];
    if (!isNode(next)) return undefined;
    node = next;
  }
  return node;
}

export function child(parent: Branch | undefined, path: string): Branch | undefined {
  const node = parent && descend(parent.node, path);
  return node && { path: parent.path ? `${parent.path}.${path}` : path, node };
}

const isInstance = (key: string): boolean => key[0] !== '_' && Number(key) >= 0;

function walk(
  node: unknown,
  path: string,
  segments: string[],
  depth: number,
  found: Branch[],
): void {
  if (!isNode(node)) return;
  const segment = segments[depth];
  if (segment === undefined) {
    found.push({ path, node });
  } else if (segment !== '*') {
    // Most patterns are another vendor's, so no path is built for a child that is not there.
    const next = node[segment];
    if (next) walk(next, path ? `${path}.${segment}` : segment, segments, depth + 1, found);
  } else {
    for (const key of Object.keys(node)) {
      if (isInstance(key)) walk(node[key], `${path}.${key}`, segments, depth + 1, found);
    }
  }
}

/** Every branch that fits a pattern, where `*` is any instance, in instance order. */
export function rows(parent: Branch | undefined, pattern: string): Branch[] {
  const found: Branch[] = [];
  if (parent) walk(parent.node, parent.path, segmentsOf(pattern), 0, found);
  return found;
}

/** Makes a reader that gives the first of several leaves that holds a usable value. */
export function reader<T>(convert: (value: unknown) => T | null) {
  return (branch: Branch | undefined, ...paths: string[]): T | null => {
    if (!branch) return null;
    for (const path of paths) {
      const raw = descend(branch.node, path)?._value;
      const value = raw === undefined || isNode(raw) ? null : convert(raw);
      if (value !== null) return value;
    }
    return null;
  };
}

/** Some vendors append the unit, as in `-43.70dBm`. */
export function toQuantity(value: unknown): number | null {
  if (typeof value === 'number') return Number.isFinite(value) ? value : null;
  const digits = toText(value)?.slice(0, 40);
  return toNumber(digits?.replace(/ ?(dBm?|Mbps)$/i, ''));
}

export const text = reader(toText);
/** For names whose spaces count. */
export const exactText = reader((value) => (value === null ? null : `${value}` || null));
export const number = reader(toQuantity);
export const flag = reader(toFlag);
export const address = reader(toAddress);
export const wanAddress = reader(toWanAddress);
export const mac = reader((value) => normaliseMac(toText(value)));

export const between = (min: number, max: number) =>
  reader((value) => {
    const quantity = toQuantity(value);
    return quantity !== null && quantity >= min && quantity <= max ? quantity : null;
  });

/** For a figure that several leaves may hold, of which the first possible one counts. */
export const possible = (figure: FigureName) =>
  between(FIGURE_RANGES[figure][0], FIGURE_RANGES[figure][1]);

/** For leaves that modems leave at 0 when they have no reading. */
export const positive = between(Number.MIN_VALUE, Infinity);

const [EARLIEST_MS, LATEST_MS] = [Date.UTC(1971, 0), Date.UTC(9999, 0)];
// The leaves that one session read all carry the same time.
let lastParsed: { value: unknown; ms: number } = { value: null, ms: NaN };

/** Milliseconds since 1970. Unset times appear as empty, year 1 or 1970. */
export function toTime(value: unknown): number | null {
  if (typeof value !== 'string') return null;
  if (value !== lastParsed.value) lastParsed = { value, ms: Date.parse(value) };
  const { ms } = lastParsed;
  return ms > EARLIEST_MS && ms < LATEST_MS ? ms : null;
}
export const time = reader(toTime);

/** When the ACS last had this leaf, or this table's list of rows, from the modem. */
export const readAt = (branch: Branch | undefined): number | null =>
  toTime(branch?.node._timestamp);

export const isWritable = (branch: Branch | undefined): branch is Branch =>
  branch?.node._writable === true;

export const writableLeaves = (branch: Branch | undefined, ...paths: string[]): Branch[] =>
  paths.map((path) => child(branch, path)).filter(isWritable);

/** Follows the first path in a reference such as `LowerLayers`, which may end in a dot. */
export function follow(root: Branch, from: Branch | undefined, leaf: string): Branch | undefined {
  const path = text(from, leaf)?.split(',')[0]?.replace(/\.$/, '');
  return path ? (child(root, path) ?? child(root, `${TR181}.${path}`)) : undefined;
}

export const under = (prefix: string, ...paths: string[]): string[] =>
  paths.map((path) => `${prefix}.${path}`);

/** The first value that a list of readings holds for a field. */
export function firstKnown<T, K extends keyof T>(items: T[], key: K): NonNullable<T[K]> | null {
  for (const item of items) if (item[key] != null) return item[key];
  return null;
}
