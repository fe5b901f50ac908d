import {
  accountRoutes,
  HOUR,
  lineRoutes,
  MINUTE,
  operationRoutes,
  operatorRoutes,
  SECOND,
} from '@modem/core';
import { TAG } from '@modem/drivers/tr069';
import { createHome, ftthHome } from '@modem/simulator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addLine } from './history/support.js';
import { onLine, wifi } from './support/operations.js';
import { startTestServer } from './support/server.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('only the modems of our lines carry the tag, from the next sweep on', async () => {
  const add = (id) => server.acs.addHome(createHome(ftthHome(), server.clock), { id, tags: [] });
  const ids = ['first', 'second', 'stranger'].map(add);
  const tagged = async () =>
    (await server.services.acs.readCached(ids)).flatMap(({ id, tags }) =>
      tags.includes(TAG) ? id : [],
    );
  const { number } = (await (await server.signIn('office')).call(accountRoutes.lines))[0];
  async function install(acsId) {
    await server.operator(operatorRoutes.replaceModem, { params: { number }, body: { acsId } });
    await server.advance(MINUTE / 2);
  }
  await install('first');
  expect(await tagged()).toEqual(['first']);
  await install('second');
  expect(await tagged()).toContain('second');
  await server.advance(HOUR);
  expect(await tagged()).toEqual(['second']);
});

test('a failed download is not ordered again', async () => {
  const line = await onLine(server, 'home', 'home-ftth');
  const { version } = (await line.call(operationRoutes.status)).firmware;
  line.modem.setFault('firmware-fails');
  expect(await line.run({ kind: 'firmware', version })).toMatchObject({ state: 'failed' });
  for (let minutes = 0; minutes < 20; minutes += 4) await server.advance(4 * MINUTE);
  expect(line.modem.counts.updates).toBe(1);
});

describe('a modem that cannot be woken', () => {
  const RESTART = { kind: 'restart' };
  /** Just after a report, the next one is far off. */
  const toNextReport = () => 5 * MINUTE - (server.clock.now() % (5 * MINUTE));

  async function behindNat() {
    const { id, home } = await addLine(server, ftthHome());
    home.setFault('cannot-be-woken');
    await server.advance(5 * MINUTE + toNextReport());
    const line = await onLine({ ...server, home: () => home }, 'home', id);
    const reach = (id, wanted) =>
      line.until(async () => wanted(await line.get(id)), server.clock.skip);
    return {
      ...line,
      async queue(request) {
        server.clock.advance(toNextReport());
        const { id } = await line.submit(request);
        await reach(id, ({ stage, state }) => stage === 'queued' || state !== 'running');
        return line.get(id);
      },
      end: (id) => line.finish(id, server.clock.skip),
      async look() {
        server.clock.advance(5 * SECOND);
        await server.clock.run(line.call(lineRoutes.snapshot, { query: { wake: 'now' } }));
        await server.clock.run(server.services.jobs.settled());
        return line.call(lineRoutes.snapshot, { query: { wake: 'never' } });
      },
    };
  }

  test('shows a fault with its next report, and is silent only after 12 minutes', async () => {
    const line = await behindNat();
    expect(await line.look()).toMatchObject({
      facts: { wakeable: false, contact: 'answering' },
      verdict: { culprit: 'none' },
    });
    line.modem.setFault('wifi-off');
    server.clock.advance(5 * MINUTE);
    expect((await line.look()).verdict.code).toBe('wifi-off');
    line.modem.setFault('powered-off');
    expect((await line.look()).facts.contact).toBe('answering');
    server.clock.advance(12 * MINUTE);
    expect((await line.look()).verdict.code).toBe('modem-silent');
  });

  test('is told from one that took calls, until it reports without having been away', async () => {
    const line = await behindNat();
    line.modem.setFault('cannot-be-woken', false);
    expect((await line.look()).facts.wakeable).toBe(true);
    line.modem.setFault('cannot-be-woken');
    expect((await line.look()).facts.contact).toBe('silent');
    server.clock.advance(5 * MINUTE);
    expect((await line.look()).facts).toMatchObject({ contact: 'answering', wakeable: false });
  });

  test('takes each change with its next report, and clocks start then', async () => {
    const line = await behindNat();
    const { mac } = line.wifiDevice();
    for (const request of [
      wifi({ band: '5', ssid: 'Later', password: 'a new password' }),
      { kind: 'block', mac, blocked: true },
      RESTART,
    ]) {
      const queued = await line.queue(request);
      expect(queued).toMatchObject({ stage: 'queued', sentAt: null, result: { bands: [] } });
      const ended = await line.end(queued.id);
      expect(ended).toMatchObject({ state: 'done' });
      expect(Date.parse(ended.sentAt) - Date.parse(queued.startedAt)).toBeGreaterThan(4 * MINUTE);
    }
    expect(line.network('5')).toMatchObject({ ssid: 'Later', password: 'a new password' });
    expect([line.modem.blockedMacs(), line.modem.counts.restarts]).toEqual([[mac], 1]);
  });

  test('never gets a change that was cancelled or waited too long, nor an update', async () => {
    const line = await behindNat();
    const { id } = await line.queue(RESTART);
    expect(await line.call(operationRoutes.cancel, { params: { operationId: id } })).toMatchObject({
      state: 'failed',
      problem: 'cancelled',
    });

    const late = await line.queue(RESTART);
    line.modem.setFault('line-cut');
    expect(await line.end(late.id)).toMatchObject({ state: 'failed', problem: 'expired' });
    line.modem.setFault('line-cut', false);
    await server.advance(10 * MINUTE);

    const { version } = (await line.call(operationRoutes.status)).firmware;
    expect((await line.queue({ kind: 'firmware', version })).problem).toBe('cannot-wake');
    expect(line.modem.counts).toMatchObject({ restarts: 0, updates: 0 });
  });
});
