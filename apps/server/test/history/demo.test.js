import { historyRoutes, judgeLine } from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readLineState } from '../../src/features/line-state';
import { startTestServer } from '../support/server';
import { pass } from './support';

let server;
beforeAll(async () => {
  server = await startTestServer({ withHistory: true });
  await server.advance(0);
  await pass(server, 10);
});
afterAll(() => server?.close());

test("the demo's month runs on into the collector's readings without a seam", async () => {
  const phone = await server.signIn('home');
  const history = await phone.call(historyRoutes.history, { query: { range: '30d' } });
  expect(history.drops.map(({ cause }) => cause)).toEqual(['session', 'reboot', 'link']);
  expect(history.observedPercent).toBe(100);
  expect(history.series.rxPower).toHaveLength(30);
});

test("the demo's past leaves no mark on any modem, line or operator", async () => {
  for (const { id } of server.lines) {
    const { reading, facts } = await readLineState(server.db, id);
    const { chain } = judgeLine(reading, facts, server.clock.now());
    expect(
      chain.slice(-3).map(({ state }) => state),
      id,
    ).toEqual(['ok', 'ok', 'ok']);
  }
});
