import { ApiError, routeUrl, type Route, type RouteInput } from '@modem/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { BackendClient } from './client';
import { isExpected, refusedAs } from './failures';

interface Letter {
  key: string;
  id: string;
  method: Route['method'];
  path: string;
  answers: boolean;
  query: unknown;
  body: unknown;
}

export interface Outbox {
  /**
   * Stores a call and sends it when the backend answers, however much later. The route must be
   * idempotent, since a lost reply means a second delivery. Resolves once the call is stored.
   */
  enqueue<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: { replaces?: string },
  ): Promise<void>;
  /** Sends what is waiting, in order. A path that fails holds back only its own later letters. */
  flush(): Promise<void>;
  /** Ends as the latest flush does, such as the one that `enqueue` began, and starts no other. */
  latestFlush(): Promise<void>;
  /** The bodies of the calls to a path that have not been sent yet. */
  waitingBodies(path: string): Promise<unknown[]>;
}

/** The account's data on this phone. */
export interface SealedStorage {
  get<T>(name: string): Promise<T | null>;
  set(name: string, value: unknown): Promise<void>;
}

interface OutboxDeps {
  api: BackendClient['api'];
  storage: SealedStorage;
  uuid(): string;
  onDelivered(path: string): void;
  reportError(error: unknown, context: string): void;
}

export function createOutbox({ api, storage, uuid, onDelivered, reportError }: OutboxDeps): Outbox {
  const editing = pLimit(1);
  const sending = pLimit(1);
  let flushing = Promise.resolve();

  const readLetters = async () => (await storage.get<Letter[]>('outbox')) ?? [];
  const edit = (change: (letters: Letter[]) => Letter[]) =>
    editing(async () => storage.set('outbox', change(await readLetters())));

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
      onDelivered(letter.path);
    }
  }

  const flush = (): Promise<void> => (flushing = sending(deliverAll));

  return {
    flush,
    latestFlush: () => flushing,
    async enqueue(route, { params, query, body }, { replaces } = {}) {
      const id = uuid();
      const key = replaces ?? id;
      const path = routeUrl(route, params);
      const letter = {
        id,
        key,
        method: route.method,
        path,
        answers: !!route.response,
        query,
        body,
      };
      await edit((letters) => [...letters.filter((other) => other.key !== key), letter]);
      flush().catch((error: unknown) => isExpected(error) || reportError(error, 'outbox'));
    },
    waitingBodies: async (path) =>
      (await editing(readLetters)).filter((letter) => letter.path === path).map(({ body }) => body),
  };
}
