import { ApiError, routeUrl, type Route, type RouteInput } from '@modem/core';
import { serialQueue } from '@modem/drivers';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { api, refusedAs } from './api';
import { reportError } from '../platform/crash';
import { inBackground } from './errors';
import { queryClient } from './query';
import { accountStorage } from '../platform/storage';

interface Letter {
  key: string;
  id: string;
  method: Route['method'];
  path: string;
  answers: boolean;
  query: unknown;
  body: unknown;
}

const editing = serialQueue();
const sending = serialQueue();
let flushing = Promise.resolve();

const readLetters = async () => (await accountStorage.get<Letter[]>('outbox')) ?? [];
const edit = (change: (letters: Letter[]) => Letter[]) =>
  editing(async () => accountStorage.set('outbox', change(await readLetters())));

/** False when the letter should be tried again later. */
async function deliver({ method, path, answers, query, body }: Letter): Promise<boolean> {
  const anything = z.unknown();
  const route = { method, path, summary: '', query: anything, body: anything };
  try {
    await api(answers ? { ...route, response: anything } : route, { query, body });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError) || refusedAs(error, 'unauthenticated')) throw error;
    if (refusedAs(error, 'invalid', 'too-large')) reportError(error, 'outbox');
    return refusedAs(error, 'invalid', 'too-large', 'not-found', 'conflict', 'unsupported');
  }
}

async function deliverAll(): Promise<void> {
  const stuck = new Set<string>();
  for (const letter of await editing(readLetters)) {
    if (stuck.has(letter.path) || !(await deliver(letter))) {
      stuck.add(letter.path);
      continue;
    }
    await edit((letters) => letters.filter(({ id }) => id !== letter.id));
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => typeof meta?.url === 'string' && letter.path.startsWith(meta.url),
    });
  }
}

/** Sends what is waiting, in order. A path that fails holds back only its own later letters. */
export const flushOutbox = (): Promise<void> => (flushing = sending(deliverAll));

/** Ends as the latest flush does, such as the one that `enqueue` began, and starts no other. */
export const latestFlush = (): Promise<void> => flushing;

/**
 * Stores a call and sends it when the backend answers, however much later. The route must be
 * idempotent, since a lost reply means a second delivery. Resolves once the call is stored.
 */
export async function enqueue<R extends Route>(
  route: R,
  { params, query, body }: RouteInput<R>,
  { replaces }: { replaces?: string } = {},
): Promise<void> {
  const id = randomUUID();
  const key = replaces ?? id;
  const path = routeUrl(route, params);
  const letter = { id, key, method: route.method, path, answers: !!route.response, query, body };
  await edit((letters) => [...letters.filter((other) => other.key !== key), letter]);
  inBackground(flushOutbox(), 'outbox');
}

/** The bodies of the calls to a path that have not been sent yet. */
export const waitingBodies = async (path: string): Promise<unknown[]> =>
  (await editing(readLetters)).filter((letter) => letter.path === path).map(({ body }) => body);
