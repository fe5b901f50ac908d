import { accountRoutes, HOUR, MINUTE, operationRoutes, operatorRoutes } from '@modem/core';
import { TAG } from '@modem/drivers/tr069';
import { createHome, ftthHome } from '@modem/simulator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { onLine } from './support/operations.js';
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
