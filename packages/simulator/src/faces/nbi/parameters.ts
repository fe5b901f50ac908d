// A short way to write a modem's parameters: plain values are read-only leaves, and lists tables.
import type { WifiBand, WifiSettings } from '@modem/core';
import type { ParameterNode, ParameterValue } from '@modem/drivers/tr069';

/** What one write asks for. Nothing is done until all its values have been accepted. */
export interface Change {
  wifi: Map<WifiBand, WifiSettings>;
  steps: (() => void)[];
  /** Run last, since a test starts with the settings that came with it. */
  starts: (() => void)[];
}

/** False refuses the value. */
export type Setter = (value: ParameterValue, change: Change) => boolean;

export class Leaf {
  constructor(
    readonly value: ParameterValue,
    readonly type?: string,
    readonly setter?: Setter,
  ) {}
}

/** A table that rows can be added to, with its own instance numbers. */
export class EditableTable {
  constructor(readonly rows: Record<number, Parameters>) {}
}

type Given = ParameterValue | Leaf | EditableTable | Parameters | Parameters[];

export interface Parameters {
  /** A function is a table that is worked out only if it is read, as those of devices are. */
  [name: string]: Given | (() => Parameters[]) | undefined;
}

export function lazy<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

export const writable = (value: ParameterValue, setter: Setter): Leaf =>
  new Leaf(value, undefined, setter);

export const counter = (bytes: number, bits: 32 | 64): Leaf =>
  new Leaf(bytes % 2 ** bits, bits === 32 ? 'xsd:unsignedInt' : 'xsd:unsignedLong');

export const dateTime = (ms: number): Leaf => new Leaf(new Date(ms).toISOString(), 'xsd:dateTime');

/** A leaf that keeps whatever is written to it in a field of `record`. */
export const stored = <T extends Record<string, ParameterValue>>(record: T, key: keyof T): Leaf =>
  writable(record[key] as ParameterValue, (value, { steps }) => {
    steps.push(() => Object.assign(record, { [key]: value }));
    return typeof value === typeof record[key];
  });

function typeOf(value: ParameterValue): string {
  if (typeof value !== 'number') return `xsd:${typeof value}`;
  return value < 0 ? 'xsd:int' : 'xsd:unsignedInt';
}

export function toTree(given: Given): ParameterNode {
  if (typeof given !== 'object') return { _value: given, _type: typeOf(given), _writable: false };
  if (given instanceof Leaf) {
    const { value, type = typeOf(value), setter } = given;
    return { _value: value, _type: type, _writable: !!setter, _setter: setter };
  }
  const editable = given instanceof EditableTable;
  const node: ParameterNode = { _object: true, _writable: editable };
  if (Array.isArray(given)) given.forEach((row, index) => (node[index + 1] = toTree(row)));
  else {
    for (const [name, inner] of Object.entries(editable ? given.rows : given)) {
      if (typeof inner === 'function') {
        Object.defineProperty(node, name, { enumerable: true, get: lazy(() => toTree(inner())) });
      } else if (inner !== undefined) node[name] = toTree(inner);
    }
  }
  return node;
}
