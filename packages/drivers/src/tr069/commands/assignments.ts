import { ModemError } from '@modem/core';
import type { Assignment } from '../tasks';
import { child, isWritable, writableLeaves, type Branch, type LeafValues } from '../tree';

/** The ACS reports success for a leaf that is missing or read-only, so each is checked here. */
export const assignAll = (branch: Branch | undefined, values: LeafValues): Assignment[] =>
  Object.entries(values).flatMap(([name, value]): Assignment[] => {
    const leaf = child(branch, name);
    if (leaf?.node._value === value && !isWritable(leaf)) return [];
    if (isWritable(leaf)) return [[leaf.path, value]];
    throw new ModemError('unsupported', `this modem does not let ${name} be changed`);
  });

/** For leaves that only some modems have. */
export const assignAny = (branch: Branch | undefined, values: LeafValues): Assignment[] =>
  Object.entries(values).flatMap(([name, value]) =>
    writableLeaves(branch, name).map(({ path }): Assignment => [path, value]),
  );
