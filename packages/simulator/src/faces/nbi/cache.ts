// The ACS's copy of a modem. It changes only where, and when, the modem is read.
import { SECOND, toInstant } from '@modem/core';
import { childNames, isNode, type ParameterNode } from '@modem/drivers/tr069';

/** Paths as a tree of their segments. `whole` marks where one ends, taking all that is below. */
export interface Selection {
  whole: boolean;
  children: Map<string, Selection>;
}

export function select(paths: readonly string[]): Selection {
  const root: Selection = { whole: false, children: new Map() };
  for (const path of paths) {
    let at = root;
    for (const segment of path.split('.')) {
      const next = at.children.get(segment) ?? { whole: false, children: new Map() };
      at.children.set(segment, next);
      at = next;
    }
    at.whole = true;
  }
  return root;
}

/** GenieACS skips a read in the same second as the last. A clock that stands still is spared. */
function justRead(cached: ParameterNode, now: number): boolean {
  if (typeof cached._timestamp !== 'string') return false;
  const at = Date.parse(cached._timestamp);
  return at < now && Math.floor(at / SECOND) === Math.floor(now / SECOND);
}

function narrow(selections: Selection[], name: string): Selection[] {
  const inner: Selection[] = [];
  for (const selection of selections) {
    if (selection.whole) return [selection];
    for (const key of [name, '*']) {
      const next = selection.children.get(key);
      if (next) inner.push(next);
    }
  }
  return inner;
}

export function refreshCache(
  cache: ParameterNode,
  live: ParameterNode,
  selection: Selection,
  now: number,
  namesOnly: boolean = false,
): void {
  const _timestamp = toInstant(now);

  function copy(to: ParameterNode, from: ParameterNode, selections: Selection[]): void {
    for (const name of childNames(from)) {
      const inner = narrow(selections, name);
      const source = inner.length > 0 && from[name];
      if (!isNode(source)) continue;
      const known = Object.hasOwn(to, name) ? (to[name] as ParameterNode) : {};
      const { _value, _type, _writable } = source;
      if (source._object || childNames(source).length) {
        for (const gone of childNames(known)) if (!(gone in source)) delete known[gone];
        to[name] = Object.assign(known, { _object: true, _timestamp, _writable });
        copy(known, source, inner);
      } else if (namesOnly) {
        to[name] = { _object: false, _writable, ...known };
      } else if (_value === undefined) {
        to[name] = { _object: false, _writable };
      } else if (!justRead(known, now)) {
        to[name] = { _object: false, _timestamp, _type, _value, _writable };
      }
    }
  }
  copy(cache, live, [selection]);
  // Listing a root names each object under it, of which nothing else is then known.
  for (const root of childNames(live)) {
    const known = cache[root];
    if (!isNode(known)) continue;
    for (const name of childNames(live[root] as ParameterNode)) known[name] ??= { _object: true };
  }
}

/** As in MongoDB, `*` matches nothing here. */
export function project(node: ParameterNode, selection: Selection): ParameterNode {
  const projected: ParameterNode = {};
  for (const [name, inner] of selection.children) {
    const value = node[name];
    if (inner.whole) projected[name] = value;
    else if (isNode(value)) projected[name] = project(value, inner);
  }
  return projected;
}
