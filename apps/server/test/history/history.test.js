import {
  ALL_PARTS,
  DAY,
  historyRoutes,
  HOUR,
  judgeLine,
  lineRoutes,
  MINUTE,
  SECOND,
  toInstant,
} from '@modem/core';
import { fttcHome, ftthHome, fwaHome } from '@modem/simulator';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { noteRestartAsked } from '../../src/features/history';
import { lineStats } from '../../src/features/history/schema';
import { declareOutage, readLineState, resolveOutage } from '../../src/features/line-state';
import { recordFailedWake, recordReadings } from '../../src/features/readings/record';
import { collectDueLines } from '../../src/features/readings/collector';
import { lines } from '../../src/platform/customers/schema';
import { startTestServer } from '../support/server';
import { addLine, pass, readAtHome } from './support';

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer();
  await server.db.update(lines).set({ acsId: null });
  phone = await server.signIn('home');
});
afterAll(() => server?.close());

const historyOf = (id, range = '24h') =>
  phone.call(historyRoutes.history, { params: { id }, query: { range } });
const rowsOf = (id) => server.db.select().from(lineStats).where(eq(lineStats.lineId, id));
async function verdictOf(id) {
  const { reading, facts } = await readLineState(server.db, id);
  return judgeLine(reading, facts, server.clock.now());
}
async function collectedLine(spec) {
  const line = await addLine(server, spec);
  await pass(server, 10);
  return line;
}

describe('the collector', () => {
  test("records nothing new from a dead modem's cache, and does not call it down", async () => {
    const { id, home } = await collectedLine(fttcHome());
    const lastHeard = toInstant(server.clock.now());
    home.setFault('powered-off');
    await pass(server, 30);

    expect(await rowsOf(id)).toHaveLength(2);
    expect(await verdictOf(id)).toMatchObject({ code: 'modem-silent', since: lastHeard });
    const silent = await historyOf(id);
    expect(silent.drops).toEqual([]);
    expect(silent.spans.at(-1).state).toBe('unobserved');

    home.setFault('powered-off', false);
    await pass(server, 5);
    const { drops } = await historyOf(id);
    expect(drops).toMatchObject([{ cause: 'reboot', startedAt: lastHeard, atLeast: false }]);
    expect(Math.round(drops[0].lengthS / 60)).toBe(31);
    expect((await verdictOf(id)).code).toBe('healthy');
  });

  test('finds a drop that began and ended between two reports', async () => {
    const { id, home } = await collectedLine(fttcHome());
    home.setFault('line-cut');
    server.clock.advance(MINUTE);
    home.setFault('line-cut', false);
    await pass(server, 5);
    expect((await historyOf(id)).drops).toMatchObject([{ cause: 'link', lengthS: 72 }]);
  });

  test('blames no modem for a failure of the ACS, and catches up after it', async () => {
    const { id } = await collectedLine(ftthHome());
    const broken = vi.spyOn(server.services.acs, 'readCached').mockRejectedValue(new Error('away'));
    await expect(server.advance(HOUR)).rejects.toThrow('away');
    broken.mockRestore();
    expect((await verdictOf(id)).code).toBe('no-recent-reading');

    await server.advance(15 * SECOND);
    expect((await verdictOf(id)).code).toBe('healthy');
    // The session is older than the gap, which proves that the line held.
    expect((await historyOf(id)).spans.map(({ state }) => state)).toEqual(['unobserved', 'up']);
  });

  test('shares the lines between collectors, reading each once', async () => {
    const { id } = await collectedLine(ftthHome());
    const reads = vi.spyOn(server.services.acs, 'readCached');
    server.clock.advance(5 * MINUTE);
    await Promise.all([1, 2, 3].map(() => collectDueLines(server.services)));
    expect(reads.mock.calls.flatMap(([ids]) => ids).filter((one) => one === id)).toEqual([id]);
    reads.mockRestore();
  });

  test('dates a finding from the reading that first showed it', async () => {
    const { id, home } = await collectedLine(fttcHome());
    home.setFault('noisy-line');
    await pass(server, 5);
    const first = toInstant(server.clock.now());
    await pass(server, 15);
    expect(await verdictOf(id)).toMatchObject({ code: 'low-margin', since: first });
  });
});

describe('a restart that the customer asked for', () => {
  test.each(['at once', 'late'])('is no drop when it is reported %s', async (when) => {
    const { id, home } = await collectedLine(fttcHome());
    const askedAt = server.clock.now() + SECOND;
    server.clock.advance(2 * SECOND);
    if (when === 'at once') await noteRestartAsked(server.db, id, askedAt);
    home.reboot();
    await pass(server, 10);
    if (when === 'late') await noteRestartAsked(server.db, id, askedAt);

    expect(await historyOf(id)).toMatchObject({
      drops: [{ cause: 'restart' }],
      availabilityPercent: 100,
      downS: 0,
    });
    expect((await readLineState(server.db, id)).facts.drops).toMatchObject([{ cause: 'restart' }]);
  });
});

test('a modem that missed a wake stays silent until it is heard again', async () => {
  const { id } = await collectedLine(ftthHome());
  const [cached] = await server.services.acs.readCached([id]);
  await recordReadings(server.services, [
    { lineId: id, acsId: id, reading: cached.reading, woken: true },
  ]);
  server.clock.advance(MINUTE);
  await recordFailedWake(server.services, { id, acsId: id });
  await recordReadings(server.services, [{ lineId: id, ...cached }]);
  expect((await verdictOf(id)).code).toBe('modem-silent');
  await pass(server, 5);
  expect((await verdictOf(id)).code).toBe('healthy');
});

test("an outage reaches its own area's lines, once, until it is resolved", async () => {
  const [inside, outside] = [await addLine(server, ftthHome()), await collectedLine(ftthHome())];
  const first = await declareOutage(server.services, { area: inside.id });
  const expectedFix = new Date(server.clock.now() + HOUR);
  const again = await declareOutage(server.services, { area: inside.id, expectedFix });
  expect(first).toMatchObject({ isNew: true, lineIds: [inside.id] });
  expect(again).toMatchObject({
    isNew: false,
    outage: { id: first.outage.id, expectedFix: expectedFix.toISOString() },
  });
  await pass(server, 5);
  expect(await verdictOf(inside.id)).toMatchObject({
    culprit: 'operator',
    since: first.outage.startedAt,
  });
  expect((await verdictOf(outside.id)).culprit).toBe('none');

  await resolveOutage(server.services, inside.id);
  expect((await verdictOf(inside.id)).culprit).toBe('none');
  expect(await resolveOutage(server.services, inside.id)).toBeNull();
});

describe("phones' readings", () => {
  const upload = (id, body) => phone.call(lineRoutes.upload, { params: { id }, body });

  test('make the history of a line with no ACS, however often each is sent', async () => {
    const { id, home } = await addLine(server, fwaHome(), { acsId: null });
    const first = await readAtHome(home, ALL_PARTS);
    server.clock.advance(4 * MINUTE);
    const second = await readAtHome(home, ALL_PARTS);
    second.devices[0].name = 'nul \u0000 and "quotes" \\ \ud83d';
    for (const reading of [first, second, second, first]) await upload(id, reading);

    expect((await historyOf(id)).series.rsrp).toHaveLength(2);
    const state = await readLineState(server.db, id);
    expect(state.reading).toEqual(second);
    expect(state.facts.contact).toBe('unmanaged');
  });

  // Each order names when the ACS is read: before the phone's uploads get through, or after.
  test.each([
    ['VDSL', 'phone first', 1],
    ['VDSL', 'ACS first', 1],
    ['VDSL', 'ACS first', 2],
    ['FWA', 'phone first', 2],
    ['FWA', 'ACS first', 1],
  ])('on a managed %s line, %s, show %i watched drop(s) at once', async (kind, order, count) => {
    const { id, home } = await collectedLine(kind === 'FWA' ? fwaHome() : fttcHome());
    const seen = [];
    const look = async () => seen.push(await readAtHome(home, ['modem', 'line']));
    const spells = [];
    for (let drop = 0; drop < count; drop++) {
      server.clock.advance(MINUTE);
      await look();
      const from = server.clock.now();
      server.clock.advance(SECOND);
      home.setFault('line-cut');
      await look();
      server.clock.advance(20 * SECOND);
      home.setFault('line-cut', false);
      while (!home.line().online) server.clock.advance(SECOND);
      spells.unshift((server.clock.now() - from) / SECOND);
      server.clock.advance(2 * SECOND);
      await look();
    }
    server.clock.advance(2 * SECOND);
    const wake = () => phone.call(lineRoutes.snapshot, { params: { id }, query: { wake: 'now' } });
    async function expectCountedOnce() {
      const { drops, availabilityPercent } = await historyOf(id);
      expect(drops.map(({ lengthS }) => lengthS)).toEqual(spells.map((s) => expect.closeTo(s, -1)));
      expect(availabilityPercent).toBeLessThan(100);
      expect((await readLineState(server.db, id)).facts.drops).toHaveLength(count);
    }

    if (order === 'ACS first') await wake();
    for (const reading of seen) await upload(id, reading);
    await expectCountedOnce();
    await pass(server, 10);
    for (const reading of seen) await upload(id, reading);
    await expectCountedOnce();
    expect((await readLineState(server.db, id)).reading.parts.line.source).toBe('remote');
  });

  test('are refused from the future, and from another account', async () => {
    const { id, home } = await addLine(server, fwaHome(), { acsId: null });
    const reading = await readAtHome(home, ['line']);
    await expect(upload('office-ftth', reading)).rejects.toMatchObject({ code: 'not-found' });
    reading.parts.line.observedAt = toInstant(server.clock.now() + DAY);
    await expect(upload(id, reading)).rejects.toMatchObject({ code: 'invalid' });
    expect(await rowsOf(id)).toEqual([]);
  });
});

test('samples are kept for two days, hours for five weeks and days for thirteen months', async () => {
  const { id } = await collectedLine(fttcHome());
  await server.advance(DAY);
  await server.db.update(lines).set({ acsId: null });
  const spansAfter = async (days) => {
    await server.advance(days * DAY);
    return [...new Set((await rowsOf(id)).map(({ span }) => span))].sort();
  };
  expect(await spansAfter(1)).toEqual(['day', 'hour', 'sample']);
  expect(await spansAfter(2)).toEqual(['day', 'hour']);
  expect((await historyOf(id, '7d')).series.marginDown[0].mean).toBeGreaterThan(10);
  expect(await spansAfter(33)).toEqual(['day']);
  expect(await spansAfter(365)).toEqual([]);
});
