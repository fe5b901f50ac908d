import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { counterDeltas, counterStep } from '@modem/core';
import counters from './fixtures/counters.json';

const WRAP = 2 ** 32;
const FAST_ETHERNET = { bits: 32, maxBytesPerS: 12_500_000 };
const GIGABIT = { bits: 32, maxBytesPerS: 125_000_000 };
const at = (timeS, counter) => ({ timeS, counter, uptimeS: 9000 + timeS });
const series = (...values) => values.map((value, i) => [i * 10, value, 9000 + i * 10]);

describe('counterDeltas', () => {
  it.each(counters.cases)('$name', ({ bits, maxBytesPerS, samples, deltas }) => {
    expect(counterDeltas({ bits, maxBytesPerS, samples })).toEqual(deltas);
  });

  it.each([
    ['a wrap is never a negative', series('4294960000', '2704'), [10_000]],
    ['a stuck counter is not idle', series('4294967295', '4294967295', '4294967295'), [null, null]],
    ['a signed counter runs on', series('2147483000', '-2147482296'), [2000]],
    ['an unreadable first sample gives no base', series('n/a', '500', '700'), [null, 200]],
    ['no samples', [], []],
  ])('%s', (_, samples, deltas) => {
    expect(counterDeltas({ ...FAST_ETHERNET, samples })).toEqual(deltas);
  });
});

describe('counterStep', () => {
  it('gives the least that passed where a wrap could hide', () => {
    expect(counterStep(at(0, 1000), at(300, 900_001_000), GIGABIT)).toEqual({
      bytes: 900_000_000,
      kind: 'uncertain',
    });
    expect(counterStep(at(0, WRAP - 100), at(300, 50), GIGABIT).bytes).toBe(150);
  });

  it.each(['broken', 'unknown'])('takes no fall for a wrap when the connection is %s', (state) => {
    expect(counterStep(at(0, 3e9), at(300, 5000), FAST_ETHERNET, state)).toEqual({
      bytes: 5000,
      kind: 'restarted',
    });
  });

  it('is never negative nor above the truth, and is the truth when it says exact', () => {
    const scenario = fc.record({
      limits: fc.constantFrom(FAST_ETHERNET, GIGABIT, { ...GIGABIT, bits: 64 }),
      start: fc.integer({ min: 0, max: 2 ** 40 }),
      elapsedS: fc.integer({ min: 60, max: 3600 }),
      load: fc.double({ min: 0, max: 1, noNaN: true }),
      shareAfter: fc.double({ min: 0, max: 1, noNaN: true }),
      event: fc.constantFrom('none', 'reboot', 'reconnect', 'reconnect-keeping-count'),
    });
    fc.assert(
      fc.property(scenario, ({ limits, start, elapsedS, load, shareAfter, event }) => {
        const truth = Math.floor(load * limits.maxBytesPerS * elapsedS);
        const restarts = event === 'reboot' || event === 'reconnect';
        const written = (value) => (limits.bits === 32 ? value % WRAP : value);
        const next = at(
          elapsedS,
          written(restarts ? Math.floor(truth * shareAfter) : start + truth),
        );
        if (event === 'reboot') next.uptimeS = 10;
        const continuity = event === 'none' ? 'unbroken' : 'broken';

        const step = counterStep(at(0, written(start)), next, limits, continuity);
        expect(step.bytes).toBeGreaterThanOrEqual(0);
        expect(step.bytes).toBeLessThanOrEqual(truth);
        if (step.kind === 'exact') expect(step.bytes).toBe(truth);
      }),
      { numRuns: 2000 },
    );
  });
});
