import {
  DAY,
  historyRoutes,
  judgeLine,
  supportRoutes,
  timelineRoutes,
  toInstant,
} from '@modem/core';
import { extractText } from 'unpdf';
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

test("the demo's month has episodes and a pattern, and a fault report carries them", async () => {
  const phone = await server.signIn('family');
  const params = { id: 'family-fttc' };
  const from = toInstant(server.clock.now() - 30 * DAY);
  const episodes = await phone.call(timelineRoutes.timeline, { params, query: { from } });
  expect(new Set(episodes.map(({ code }) => code))).toEqual(
    new Set(['link-down', 'low-margin', 'device-saturating']),
  );
  expect(await phone.call(timelineRoutes.patterns, { params })).toMatchObject([
    { what: 'full', fromHour: 21, name: 'LG-webOS-TV' },
  ]);
  expect(await phone.call(timelineRoutes.lineStates)).toMatchObject(
    Array(3).fill({ code: 'healthy' }),
  );

  const body = { service: 'internet', description: 'It drops', slot: 'any' };
  await phone.call(supportRoutes.openTicket, { params, body });
  const query = { lineId: params.id };
  const tickets = await server.operator(supportRoutes.allTickets, { query });
  expect(tickets.at(-1).evidence.timeline[0]).toEqual({ ...episodes[0], name: null });
});

test.each([
  ['en', [/The line went down/, /Tests below the guaranteed minimum: [1-9]/, /not a regulator/]],
  ['it', [/La linea è caduta/, /NON RISPETTATO/, /Non è un certificato/]],
])('the PDF in %s has the drops and the tests, and no names', async (language, phrases) => {
  const phone = await server.signIn('family');
  const textOf = async (id) => {
    const { base64 } = await phone.call(timelineRoutes.report, {
      params: { id },
      query: { language },
    });
    const pdf = Uint8Array.from(Buffer.from(base64, 'base64'));
    return (await extractText(pdf, { mergePages: true })).text;
  };
  const text = await textOf('family-adsl');
  for (const phrase of [...phrases, /operator\.example\/certified/]) expect(text).toMatch(phrase);
  expect(await textOf('family-fttc')).not.toMatch(/webOS|Bianchi|Rose|(\w\w:){5}/);
});
