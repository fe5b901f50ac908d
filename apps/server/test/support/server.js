import { accountRoutes, demoRoutes } from '@modem/core';
import { io } from 'socket.io-client';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../src/demo/frame/customers';
import { startDemo } from '../../src/demo/frame/start';
import { createApiClient, readAnswer, requestApi } from '../../src/platform/http/client';
import { createStillClock } from './clock';
import { openTestDatabase } from './database';

/** A Wednesday evening in the demo's time zone. */
export const START_MS = Date.UTC(2026, 2, 4, 19);

/** Connects as a phone does. `messages` and `pushes` collect what arrives. */
export async function connectSocket(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  const collected = { messages: [], pushes: [] };
  socket.on('topic', (message) => collected.messages.push(message));
  socket.on('push', (message) => collected.pushes.push(message));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  const watch = (topic, lineId) => socket.emitWithAck('watch', { topic: topic.name, lineId });
  return Object.assign(socket, collected, { watch });
}

/** One signed-in phone. It renews its token as the clock moves, and fills in its first line's id. */
async function signIn({ url, services }, username) {
  const { kind } = DEMO_ACCOUNTS.find(({ id }) => id === username);
  const session = await createApiClient(url, null)(accountRoutes.login, {
    body: { kind, username, password: DEMO_PASSWORD },
  });
  const caller = services.guard.identify(session.token);
  const token = () => services.guard.issueToken(caller);
  const lineId = session.account.lineIds[0];
  const request = (route, input = {}) =>
    requestApi(url, token(), route, { ...input, params: { id: lineId, ...input.params } });
  return {
    session,
    lineId,
    token,
    /** Gives the `Response`. */
    request,
    /** Gives the body, or throws the `ApiError`. */
    call: async (route, input) => readAnswer(route, await request(route, input)),
    connect: () => connectSocket(url, token()),
  };
}

/**
 * The real server with the demo's seed, on a clock that stands still. Sweeps run only in
 * `advance(ms)`. Start one a file, in `beforeAll`, and `close()` it in `afterAll`.
 */
export async function startTestServer({
  startMs = START_MS,
  clock = createStillClock(startMs),
  database,
  env,
  ...options
} = {}) {
  const demo = await startDemo({
    database: database ?? (await openTestDatabase()),
    clock,
    withHistory: false,
    env: { RATE_LIMIT_FACTOR: '1000', COLLECTORS: '1', ...env },
    ...options,
  });
  const anonymous = createApiClient(demo.url, null);
  return {
    ...demo,
    clock,
    db: demo.services.db,
    /** Calls a route with no token. */
    call: anonymous,
    signIn: (username) => signIn(demo, username),
    home: (lineId) => demo.lines.find(({ id }) => id === lineId).home,
    flip: (id, switchId, value) =>
      anonymous(demoRoutes.flip, { params: { id, switchId }, body: { value } }),
  };
}
