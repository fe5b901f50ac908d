// The whole way: a simulated home, its ACS, the collector, the timeline and the phone's pushes.
import { randomUUID } from 'node:crypto';
import {
  ALL_PARTS,
  DAY,
  DEFAULT_ALERT_SETTINGS,
  happeningAt,
  HOUR,
  lineRoutes,
  MINUTE,
  operationRoutes,
  pushRoutes,
  SECOND,
  timelineRoutes,
  toInstant,
} from '@modem/core';
import { adslHome, fttcHome, ftthHome, fwaHome } from '@modem/simulator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { lineStats } from '../../src/features/history/schema';
import { noteDnsResult } from '../../src/features/line-state';
import { collectDueLines } from '../../src/features/readings/collector';
import { sendDueAlerts } from '../../src/features/timeline/alerts';
import { findWorseningLines } from '../../src/features/timeline/patterns';
import { judgeSilences } from '../../src/features/timeline/silences';
import { addLine, pass, readAtHome } from '../history/support';
import { startTestServer } from '../support/server';

const TOKEN = { token: 'timeline' };
let server, phone;
let seed = 300;

beforeAll(async () => {
  server = await startTestServer({ startMs: Date.UTC(2026, 2, 4, 7) });
  phone = await server.signIn('home');
  await phone.call(pushRoutes.register, { params: TOKEN, query: {} });
});
afterAll(() => server?.close());

const call = (route, { id }, input = {}) =>
  phone.call(route, { ...input, params: { id, ...input.params } });
const timelineOf = (line, query = {}) => call(timelineRoutes.timeline, line, { query });
const alertsOf = async ({ id }) =>
  (await phone.call(pushRoutes.pending, { params: TOKEN })).filter(
    ({ lineId, kind }) => lineId === id && kind === 'line',
  );
const titlesOf = async (line) => (await alertsOf(line)).map(({ title }) => title);

/** As two instances would: every sweep runs twice at once. */
async function passTwice(minutes) {
  for (let done = 0; done < minutes; done += 5) {
    server.clock.advance(5 * MINUTE);
    for (const sweep of [collectDueLines, judgeSilences, sendDueAlerts]) {
      await Promise.all([sweep(server.services), sweep(server.services)]);
    }
  }
}

describe('twenty minutes of a fault, with no app open and two instances', () => {
  const FAULTS = [
    ['line-cut', fttcHome, 'link-down', 'line'],
    ['line-cut', ftthHome, 'link-down', 'line'],
    ['line-cut', adslHome, 'link-down', 'line'],
    ['no-session', ftthHome, 'no-session', 'operator'],
    ['powered-off', fwaHome, 'modem-reboots', 'modem'],
    ['noisy-line', adslHome, 'low-margin', 'line'],
    ['weak-line', fwaHome, 'weak-cell', 'line'],
    ['saturating-device', fttcHome, 'device-saturating', 'device'],
    ['weak-device', fttcHome, 'weak-wifi', 'wifi'],
    ['wifi-off', fttcHome, 'wifi-off', 'wifi'],
    ['repeater-offline', ftthHome, 'repeater-offline', 'repeater'],
  ];
  const struck = [];
  let began, healthy, during;

  beforeAll(async () => {
    for (const [, home] of FAULTS) struck.push(await addLine(server, home(++seed)));
    healthy = await addLine(server, fttcHome(++seed));
    await passTwice(10);
    began = server.clock.now();
    // The lines go down at two times, or so many of so few would be put down to the ACS.
    FAULTS.forEach(([fault], index) => index > 2 && struck[index].home.setFault(fault));
    await passTwice(20);
    during = await timelineOf(struck[3]);
    FAULTS.forEach(([fault], index) => struck[index].home.setFault(fault, index <= 2));
    await passTwice(20);
    FAULTS.forEach(([fault], index) => struck[index].home.setFault(fault, false));
    await passTwice(10);
  });

  test.each(FAULTS.map(([fault, home], index) => [fault, home().technology, index]))(
    '%s on %s is one episode',
    async (_, __, index) => {
      const [, , code, culprit] = FAULTS[index];
      const from = began + (index > 2 ? 0 : 20 * MINUTE);
      const episodes = await timelineOf(struck[index]);
      expect(episodes).toMatchObject([{ code, culprit }]);
      expect(Math.abs(Date.parse(episodes[0].from) - from)).toBeLessThanOrEqual(5 * MINUTE);
      const late = Date.parse(episodes[0].to) - from - 20 * MINUTE;
      expect(Math.abs(late)).toBeLessThanOrEqual(5 * MINUTE);
    },
  );

  test('a silent modem is an open episode that blames nobody', () => {
    expect(during).toMatchObject([{ code: 'modem-silent', culprit: 'unknown', to: null }]);
  });

  test('going down and coming back are told once each, and nothing else is', async () => {
    expect(await alertsOf(struck[0])).toMatchObject([
      { title: 'Your modem is not answering' },
      { title: 'Your line is back', body: expect.stringContaining('about 20 min') },
    ]);
    expect(await alertsOf(struck[7])).toEqual([]);
    expect([...(await timelineOf(healthy)), ...(await alertsOf(healthy))]).toEqual([]);
  });

  test('the moment names the device that filled the line, and charts it first', async () => {
    const at = began + 10 * MINUTE;
    const moment = await call(timelineRoutes.moment, struck[7], { query: { at: toInstant(at) } });
    const [episode] = happeningAt(moment, at).episodes;
    expect(moment.devices[0]).toMatchObject({ mac: episode.mac, name: 'LG-webOS-TV' });
    expect(moment.devices[0].points.find((point) => point.at === at).kbps).toBeGreaterThan(80_000);
    expect(happeningAt(moment, began + 40 * MINUTE).state).toBe('fine');
    expect(happeningAt(moment, began - HOUR).state).toBe('unobserved');
  });

  test('a range picks its episodes, and one that runs backwards is refused', async () => {
    const [from, to] = [toInstant(began + 30 * MINUTE), toInstant(began + HOUR)];
    expect(await timelineOf(struck[7], { from, to })).toEqual([]);
    await expect(timelineOf(struck[7], { from: to, to: from })).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});

test('alerts follow their switches, wait through quiet hours, and skip a restart', async () => {
  const [muted, asleep, restarted, flapping] = await Promise.all(
    [1, 2, 3, 4].map(() => addLine(server, fttcHome(++seed))),
  );
  const choose = (line, changes) =>
    call(timelineRoutes.setAlertSettings, line, {
      body: { ...DEFAULT_ALERT_SETTINGS, ...changes },
    });
  await choose(muted, { down: false });
  await choose(asleep, { quiet: { fromHour: 8, toHour: 10 } });
  await pass(server, 5);

  restarted.home.timings.rebootMs = 14 * MINUTE;
  await call(operationRoutes.submit, restarted, {
    params: { operationId: randomUUID() },
    body: { kind: 'restart' },
  });
  while (!restarted.home.counts.restarts) await server.advance(SECOND);
  for (const { home } of [muted, asleep]) home.setFault('line-cut');
  flapping.home.setFault('flapping-line');
  await pass(server, 20);
  for (const { home } of [muted, asleep]) home.setFault('line-cut', false);
  await pass(server, 15);
  expect(await titlesOf(asleep)).toEqual([]);

  await pass(server, 20);
  expect(await titlesOf(muted)).toEqual(['Your line is back']);
  expect(await titlesOf(asleep)).toEqual(['Your line is back']);
  expect(await titlesOf(flapping)).toEqual(['Your line keeps dropping']);
  expect(await timelineOf(flapping)).toMatchObject([{ code: 'line-drops', culprit: 'line' }]);
  expect([...(await titlesOf(restarted)), ...(await timelineOf(restarted))]).toEqual([]);
});

test('a line whose margin slides is a pattern, is listed for the operator and is told once', async () => {
  const line = await addLine(server, fttcHome(++seed));
  const days = Array.from({ length: 14 }, (_, day) => ({
    lineId: line.id,
    span: 'day',
    start: server.clock.now() - (14 - day) * DAY,
    totals: { marginDown: [1, 15 - 0.6 * day, 0] },
  }));
  await server.db.insert(lineStats).values(days);
  for (const sweep of [findWorseningLines, sendDueAlerts, findWorseningLines, sendDueAlerts]) {
    await sweep(server.services);
    server.clock.advance(SECOND);
  }
  const declines = [{ metric: 'marginDown', before: 14.1, now: 8.1 }];
  expect(await call(timelineRoutes.patterns, line)).toMatchObject(declines);
  expect(await server.operator(timelineRoutes.worseningLines, { query: {} })).toMatchObject([
    { number: line.id, declines },
  ]);
  expect(await titlesOf(line)).toEqual(['Your line is getting worse']);
});

test('a line with no ACS has what its phone saw, for as long as it looked', async () => {
  const line = await addLine(server, fttcHome(++seed), { acsId: null });
  line.home.setFault('noisy-line');
  for (let reads = 0; reads < 3; reads++) {
    server.clock.advance(MINUTE);
    await call(lineRoutes.upload, line, { body: await readAtHome(line.home, ALL_PARTS) });
  }
  const to = toInstant(server.clock.now());
  server.clock.advance(HOUR);
  expect(await timelineOf(line)).toMatchObject([{ code: 'low-margin', to, atLeast: true }]);
});

describe('on a line with an ACS, what a phone sees', () => {
  const upload = (line, body) => call(lineRoutes.upload, line, { body });
  /** With a margin that the ACS does not report. */
  async function readNoisy({ home }) {
    const reading = await readAtHome(home, ALL_PARTS);
    return { ...reading, line: { ...reading.line, snrDownDb: 1 } };
  }

  test('and the ACS does not is one episode, which only a phone ends', async () => {
    const line = await addLine(server, fttcHome(++seed));
    const from = toInstant(server.clock.now());
    for (const expected of [[], [{ code: 'low-margin', from, to: null }]]) {
      const reading = await readNoisy(line);
      await Promise.all([upload(line, reading), upload(line, reading)]);
      await pass(server, 5);
      expect(await timelineOf(line)).toMatchObject(expected);
    }
    await upload(line, await readAtHome(line.home, ALL_PARTS));
    const to = toInstant(server.clock.now());
    expect(await timelineOf(line)).toMatchObject([{ from, to, atLeast: false }]);
  });

  test("keeps its times when it comes late, and takes on none of the present's faults", async () => {
    const line = await addLine(server, fttcHome(++seed));
    const readings = [await readNoisy(line)];
    server.clock.advance(MINUTE);
    readings.push(await readNoisy(line));
    await pass(server, 20);
    await noteDnsResult(server.db, line.id, false, server.clock.now());
    for (const reading of readings) await upload(line, reading);
    const [from, to] = readings.map(({ parts }) => parts.line.observedAt);
    expect(await timelineOf(line)).toMatchObject([{ code: 'low-margin', from, to, atLeast: true }]);
  });

  test.each([
    ['noisy-line', 'low-margin'],
    ['saturating-device', 'device-saturating'],
  ])('of %s is no second episode', async (fault, code) => {
    const line = await addLine(server, fttcHome(++seed));
    for (const on of [false, true, true, false]) {
      line.home.setFault(fault, on);
      server.clock.advance(10 * SECOND);
      await upload(line, await readAtHome(line.home, ALL_PARTS));
      await pass(server, 5);
    }
    expect(await timelineOf(line)).toMatchObject([{ code, to: expect.any(String) }]);
  });
});

test("a moment's full line does not stand for the minutes since a phone's last reading", async () => {
  const line = await addLine(server, fttcHome(++seed), { acsId: null });
  await call(lineRoutes.upload, line, { body: await readAtHome(line.home, ALL_PARTS) });
  server.clock.advance(4 * MINUTE);
  line.home.setFault('saturating-device');
  server.clock.advance(10 * SECOND);
  await call(lineRoutes.upload, line, { body: await readAtHome(line.home, ALL_PARTS) });
  expect(await verdictOf(line)).toMatchObject({ code: 'line-full' });
  expect(await timelineOf(line)).toEqual([]);
});

const verdictOf = async (line) =>
  (await call(lineRoutes.snapshot, line, { query: { wake: 'never' } })).verdict;

test.each(['saturating-device', 'weak-device'])(
  'the verdict and the timeline give %s one start, also after a pause',
  async (fault) => {
    const line = await addLine(server, fttcHome(++seed));
    for (const on of [false, true, true, false, true]) {
      line.home.setFault(fault, on);
      await pass(server, 5);
    }
    const { since } = await verdictOf(line);
    expect(await timelineOf(line)).toMatchObject([{ from: since, to: null }]);
  },
);

test('an accepted warning is a note and no episode, and hides no other device', async () => {
  const line = await addLine(server, fttcHome(++seed));
  const choose = (body) => call(lineRoutes.acceptWarning, line, { body });
  line.home.setFault('weak-device');
  await pass(server, 10);
  const [{ code, subject }] = (await verdictOf(line)).findings;
  await choose({ code, subject, accepted: true });
  await pass(server, 5);
  expect(await verdictOf(line)).toMatchObject({ culprit: 'none', findings: [{ accepted: true }] });
  expect(await timelineOf(line)).toMatchObject([{ code, to: expect.any(String) }]);

  await choose({ code, subject, accepted: false });
  await choose({ code, subject: { id: '02:00:00:00:00:01', name: null }, accepted: true });
  expect(await verdictOf(line)).toMatchObject({ culprit: 'wifi' });

  for (const bad of [{ code: 'low-margin' }, { subject: { id: 'a', name: 'nul\0' } }]) {
    const refused = choose({ code, subject, accepted: true, ...bad });
    await expect(refused).rejects.toMatchObject({ code: 'invalid' });
  }
});
