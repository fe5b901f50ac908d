import { meshTree } from '@modem/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const treeOf = (parents) =>
  meshTree({
    repeaters: Object.entries(parents).map(([id, parentId]) => ({ id, parentId })),
    devices: null,
  });
const shape = ({ children }) =>
  Object.fromEntries(children.map((child) => [child.repeater.id, shape(child)]));
const ids = ({ children }) => children.flatMap((child) => [child.repeater.id, ...ids(child)]);

test('a chain nests in any order, and an orphan hangs off the modem', () => {
  const tree = treeOf({ attic: 'stairs', stairs: 'hall', hall: null, shed: 'gone' });
  expect(shape(tree)).toEqual({ hall: { stairs: { attic: {} } }, shed: {} });
  expect(tree.deviceCount).toBeNull();
});

test('every repeater appears once, whatever loops the modem reports', () => {
  const id = fc.constantFrom(...'abcdef');
  fc.assert(
    fc.property(fc.dictionary(id, fc.option(id)), (parents) => {
      expect(ids(treeOf(parents)).sort()).toEqual(Object.keys(parents).sort());
    }),
  );
});
