import { accountRoutes, route } from '@modem/core';
import { z } from 'zod';
import { api, backend, outbox } from '@/services/backend/api';
import { NetworkError } from '@/services/backend/failures';
import { signOut } from '@/services/account/session';
import { useSessionStore } from '@/stores/session.store';
import { answerWith, refusal } from '../support/backend';

const account = { id: 'a', kind: 'residential', displayName: 'Home', lineIds: [] };
const OLD = { token: 'old', refreshToken: 'first' };
const RENEWED = { data: { token: 'new', refreshToken: 'second', account } };
const tokens = () => useSessionStore.getState().tokens;
const listLines = () => api(accountRoutes.lines, {});

/** A backend for which the old token has expired. */
const expiredWith = (refresh) =>
  answerWith(({ path, token }) => {
    if (path === '/auth/refresh') return refresh();
    if (path === '/auth/logout') return { status: 204 };
    return token === 'new' ? { data: [] } : refusal(401, 'unauthenticated');
  });

beforeEach(() => useSessionStore.setState({ account, tokens: OLD }));

describe('an expired token', () => {
  test('is refreshed once for ten simultaneous calls', async () => {
    const calls = expiredWith(() => RENEWED);
    expect(await Promise.all(Array.from({ length: 10 }, listLines))).toEqual(Array(10).fill([]));
    expect(calls.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
    expect(tokens()).toEqual({ token: 'new', refreshToken: 'second' });
  });

  test.each([
    ['no answer in time', undefined],
    ['a server fault', refusal(500, 'internal')],
    ["a gateway's 502", { status: 502, data: '<html>Bad gateway</html>' }],
    ["a captive portal's 403", { status: 403, data: '<html>Log in</html>' }],
    ['throttling', refusal(429, 'throttled')],
  ])('survives a refresh that meets %s', async (_, reply) => {
    expiredWith(() => reply);
    await expect(listLines()).rejects.toThrow();
    expect(tokens()).toEqual(OLD);

    expiredWith(() => RENEWED);
    expect(await listLines()).toEqual([]);
  });

  test('ends the session when the refresh is refused, and keeps the account', async () => {
    expiredWith(() => refusal(401, 'unauthenticated'));
    await expect(listLines()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(useSessionStore.getState()).toMatchObject({ account, tokens: null });
  });

  test('does not come back to life when the refresh answers after sign-out', async () => {
    expiredWith(() => signOut().then(() => RENEWED));
    await expect(listLines()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(useSessionStore.getState()).toMatchObject({ account: null, tokens: null });
  });
});

test("a captive portal's page is no answer", async () => {
  answerWith(() => ({ data: '<html>Welcome</html>' }));
  await expect(listLines()).rejects.toBeInstanceOf(NetworkError);
  expect(backend.state.getState()).toBe('down');
});

test('a late answer does not hide that the backend has gone since', async () => {
  let answerLate;
  const asked = new Promise((resolve) =>
    answerWith(() => new Promise((answer) => resolve((answerLate = answer)))),
  );
  const slow = listLines();
  await asked;
  answerWith(() => undefined);
  await expect(listLines()).rejects.toBeInstanceOf(NetworkError);
  answerLate({ data: [] });
  expect(await slow).toEqual([]);
  expect(backend.state.getState()).toBe('down');
});

describe('the outbox', () => {
  const note = route({ method: 'PUT', path: '/notes/:id', summary: '', body: z.object({}) });
  const post = (id, text, options) =>
    outbox.enqueue(note, { params: { id }, body: { text } }, options);
  const texts = (calls) => calls.map(({ body }) => body.text);

  test('keeps calls while the backend is away, then sends each once, in order', async () => {
    answerWith(() => undefined);
    await post('1', 'draft', { replaces: 'one' });
    await post('2', 'second');
    await post('1', 'final', { replaces: 'one' });
    await expect(outbox.flush()).rejects.toBeInstanceOf(NetworkError);

    const calls = answerWith(() => ({ status: 204 }));
    await Promise.all([outbox.flush(), outbox.flush()]);
    expect(texts(calls)).toEqual(['second', 'final']);
  });

  test('a call that keeps failing holds back only those after it on its own path', async () => {
    const calls = answerWith(({ path }) =>
      path === '/notes/1' ? refusal(500, 'internal') : { status: 204 },
    );
    await post('1', 'first');
    await post('1', 'next');
    await post('2', 'other');
    await outbox.flush();
    expect(texts(calls)).toContain('other');
    expect(texts(calls)).not.toContain('next');

    const later = answerWith(() => ({ status: 204 }));
    await outbox.flush();
    expect(texts(later)).toEqual(['first', 'next']);
  });

  test('waiting for a call to be sent does not try it a second time', async () => {
    const calls = answerWith(() => undefined);
    await post('1', 'once');
    await expect(outbox.latestFlush()).rejects.toBeInstanceOf(NetworkError);
    expect(texts(calls)).toEqual(['once']);
  });
});
