import { MINUTE, operatorRoutes } from '@modem/core';
import { createAcsClient } from '@modem/drivers/tr069';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readLineState } from '../src/features/line-state';
import { findLine } from '../src/features/lines/records';
import { collectDueLines } from '../src/features/readings/collector';
import { requestApi } from '../src/platform/http/client';
import { startTestServer } from './support/server';

let server;
let log = '';
beforeAll(async () => {
  server = await startTestServer({ logTo: { write: (line) => (log += line) } });
});
afterAll(() => server.close());

/** Collects through an ACS that answers 500 to each query that `fails`. Gives the lines renewed. */
async function collectWhere(fails) {
  const http = async (request) =>
    fails(new URL(request.url).searchParams.get('query') ?? '')
      ? { status: 500, headers: {}, bytes: new Uint8Array() }
      : server.acs.transport(request);
  const { clock, db, lines, services } = server;
  const contacts = () =>
    Promise.all(lines.map(async ({ id }) => (await readLineState(db, id)).facts.lastContactAt));
  const before = await contacts();
  clock.advance(5 * MINUTE);
  await collectDueLines({
    ...services,
    acs: createAcsClient({ url: 'http://127.0.0.1', http, clock }),
  });
  const after = await contacts();
  return lines.filter((_, index) => after[index] !== before[index]).map(({ id }) => id);
}

test('a modem that makes the ACS fail is named and counted, and the others are collected', async () => {
  const { id, acsId } = await findLine(server.db, 'family-adsl');
  const others = server.lines.map((line) => line.id).filter((other) => other !== id);
  expect(await collectWhere((query) => query.includes(acsId))).toEqual(others);
  expect(JSON.parse(log)).toMatchObject({ acsId, lineId: id, msg: 'a modem cannot be collected' });
  const token = server.services.settings.OPERATOR_TOKEN;
  const metrics = await requestApi(server.url, token, operatorRoutes.metrics);
  expect(await metrics.text()).toContain('modem_collect_failures_total 1');
});

test('an ACS that fails for all is asked twice, and no modem is blamed', async () => {
  log = '';
  let calls = 0;
  await expect(collectWhere(() => ++calls)).rejects.toThrow('the ACS answered HTTP 500');
  expect([calls, log]).toEqual([2, '']);
});
