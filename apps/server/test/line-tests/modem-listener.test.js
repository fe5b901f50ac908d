import { once } from 'node:events';
import { createServer } from 'node:net';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { listenForModems } from '../../src/features/line-tests/modem-listener';

test("the modems' port serves transfers, and nothing else", async () => {
  const spare = createServer().listen(0, '127.0.0.1');
  await once(spare, 'listening');
  const { port } = spare.address();
  await once(spare.close(), 'close');

  const app = Fastify().all('*', async () => 'served');
  await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  await listenForModems(app, { SPEED_PORT: `${port}` });

  const paths = {
    '/speed/a.1.b/garbage.php?ckSize=1': 200,
    '/speed/a.1.b/empty.php': 200,
    '/speed/a.1.b/empty.php/more': 404,
    '/speed/..%2Flines/empty.php': 404,
    '/auth/login': 404,
    '/': 404,
  };
  for (const [path, status] of Object.entries(paths)) {
    expect([path, (await fetch(`http://127.0.0.1:${port}${path}`)).status]).toEqual([path, status]);
  }
});
