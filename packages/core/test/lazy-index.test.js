import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import * as core from '../src';

const lazyCore = createRequire(import.meta.url)('../../../apps/mobile/tools/lazy-core.js');

test("the app's lazy index stands in for core's, with the same names", () => {
  const index = fileURLToPath(new URL('../src/index.ts', import.meta.url));
  const standIn = lazyCore()(index, 'a screen');
  const names = readFileSync(standIn, 'utf8').match(/(?<=^get )[\w$]+/gm);
  expect([...new Set(names)].sort()).toEqual(Object.keys(core).sort());
});
