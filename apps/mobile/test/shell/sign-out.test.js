import { route } from '@modem/core';
import { z } from 'zod';
import { signOut } from '@/services/account/session';
import { outbox } from '@/services/backend/api';
import { setSession, useSessionStore } from '@/stores/session.store';
import { answerWith } from '../support/backend';

const note = route({ method: 'PUT', path: '/note', summary: '', body: z.unknown() });
const account = { id: 'a', kind: 'residential', displayName: 'Home', lineIds: [] };

beforeEach(async () => {
  jest.useFakeTimers();
  setSession({ account, token: 'token', refreshToken: 'refresh' });
  answerWith(() => undefined);
  await outbox.enqueue(note, { body: { name: 'Kitchen' } });
  await expect(outbox.latestFlush()).rejects.toThrow();
});
afterEach(() => jest.useRealTimers());

test('signing out first sends what was waiting', async () => {
  const calls = answerWith(() => ({ status: 204 }));
  await signOut();
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).toMatchObject([{ path: '/note', token: 'token' }, { path: '/auth/logout' }]);
});

test.each([
  ['fails', () => undefined],
  ['never answers', () => new Promise(() => undefined)],
])('a backend that %s does not keep the customer signed in', async (_, reply) => {
  answerWith(reply);
  const leaving = signOut();
  await jest.advanceTimersByTimeAsync(3000);
  await leaving;
  expect(useSessionStore.getState().account).toBeNull();
  expect(await outbox.waitingBodies('/note')).toEqual([]);
});
