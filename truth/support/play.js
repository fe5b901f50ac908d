// Plays seeded sequences of steps, and checks every claim every second.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { falseClaims, missingClaims } from './claims';
import { openScene } from './scene';
import { STEPS } from './steps';
import { HOMES, startWorld } from './world';

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, argument = fc.constant(null) }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument, fc.constantFrom(1, 1, 3, 8, 16, 16, 46, 62)),
  })),
);

const sequence = fc.record(
  {
    kind: fc.constantFrom(...Object.keys(HOMES)),
    managed: fc.constantFrom(true, true, true, false),
    targets: fc.constantFrom(true, true, false),
    clings: fc.boolean(),
    assisted: fc.boolean(),
    aheadMs: fc.constantFrom(0, 0, 40_000, -40_000),
    steps: fc.array(step, { minLength: 4, maxLength: 7 }),
  },
  { noNullPrototype: true },
);

/** Gives the first false claim, with the steps that led to it, or null. */
export async function play(world, { steps, ...options }) {
  const scene = await openScene(world, options);
  try {
    await scene.wait(5);
    for (const [index, [name, argument, seconds]] of steps.entries()) {
      const met = await STEPS[name].take(scene, argument);
      let wrong = Array.isArray(met) ? met : [];
      scene.steppedMs = world.clock.now();
      scene.note();
      const look = () => (wrong = [...falseClaims(scene), ...missingClaims(scene)]).length > 0;
      const after = wrong.length > 0 ? 0 : await scene.wait(seconds, look);
      wrong.push(...scene.phone.errors.map(({ context, error }) => `${context}: ${error.stack}`));
      if (wrong.length === 0) continue;
      const { standing, value } = scene.picture().claims.verdict;
      const replay = JSON.stringify({ ...options, steps: steps.slice(0, index + 1) });
      return `${wrong.join('; ')} (${standing} ${value?.code}, after ${after} s) in ${replay}`;
    }
    return null;
  } finally {
    await scene.close();
  }
}

/** Starts a world for this file's tests. Its members are there once they run. */
export function useWorld() {
  const world = {};
  beforeAll(async () => void Object.assign(world, await startWorld()));
  afterAll(() => world.close());
  return world;
}

const BATCH = 10;

/** Each seed gives its own sequences, so that files can share the work. */
export function testSequences(seed, count) {
  const world = useWorld();
  const all = fc.sample(sequence, { seed, numRuns: count, unbiased: true });
  for (let from = 0; from < count; from += BATCH) {
    test(`every claim is true or marked, in sequences ${from + 1} to ${from + BATCH} of seed ${seed}`, async () => {
      const lies = [];
      for (const each of all.slice(from, from + BATCH)) lies.push(await play(world, each));
      expect(lies.filter(Boolean)).toEqual([]);
    }, 300_000);
  }
}
