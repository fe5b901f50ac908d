import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packTallies, unpackTallies } from '../src/features/devices/packing';

const bytes = fc.maxSafeNat();
const mean = fc.tuple(fc.integer({ min: -1e6, max: 1e6 }), fc.integer({ min: 1, max: 1e4 }));
const tally = fc.record(
  { rx: bytes, tx: bytes, unplaced: bytes, lossy: fc.constant(true), dbm: mean, percent: mean },
  { requiredKeys: [] },
);

test('a tally is read back as it was, whether packed or stored as an object', () => {
  fc.assert(
    fc.property(tally, (one) => {
      expect(unpackTallies(packTallies({ mac: one }))).toEqual({ mac: one });
      expect(unpackTallies({ mac: one, away: null })).toEqual({ mac: one });
    }),
  );
});
