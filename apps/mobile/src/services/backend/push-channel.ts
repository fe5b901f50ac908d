// Pushes with no vendor: live over the socket, and fetched whenever it may have missed some.
import {
  PUSH_PAGE_SIZE,
  pushMessageSchema,
  pushRoutes,
  SECOND,
  type PushChannel,
  type PushMessage,
} from '@modem/core';
import pLimit from 'p-limit';
import { focusManager } from '@tanstack/react-query';
import { currentLanguage, i18n } from '@/i18n';
import { accountStorage } from '../platform/storage';
import { api } from './api';
import { inBackground } from './errors';
import { onSocketPush, useSocketStore } from './socket';

const FETCH_EVERY_MS = 10 * SECOND;

const inTurn = pLimit(1);

export function createPushChannel(): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();
  let token: string | undefined;
  /** The language in which the backend is known to word this phone's pushes. */
  let registeredIn: string | undefined;
  let fetching: Promise<void> | undefined;

  /** Hands each message on once, however often it comes, and tells the backend. */
  async function receive(messages: PushMessage[]): Promise<void> {
    if (!token || messages.length === 0) return;
    await inTurn(async () => {
      const seen = (await accountStorage.get<string[]>('push.seen')) ?? [];
      const fresh = messages.filter(({ id }) => !seen.includes(id));
      const ids = [...seen, ...fresh.map(({ id }) => id)].slice(-PUSH_PAGE_SIZE);
      await accountStorage.set('push.seen', ids);
      fresh.forEach((message) => listeners.forEach((listener) => listener(message)));
    });
    const ids = messages.map(({ id }) => id);
    await api(pushRoutes.acknowledge, { params: { token }, body: { ids } });
  }

  async function catchUp(): Promise<void> {
    if (!token) return;
    const [params, language] = [{ token }, currentLanguage()];
    if (registeredIn !== language) await api(pushRoutes.register, { params, query: { language } });
    registeredIn = language;
    await receive(await api(pushRoutes.pending, { params }));
  }

  const catchUpNow = (): void => inBackground(catchUp(), 'catch up on pushes');

  function fetchIfSocketIsDown(): void {
    if (fetching || useSocketStore.getState().connected || !focusManager.isFocused()) return;
    fetching = catchUp().finally(() => (fetching = undefined));
    inBackground(fetching, 'fetch pushes');
  }

  return {
    register(phoneToken) {
      token = phoneToken;
      registeredIn = undefined;
      return catchUp();
    },
    onMessage(listener) {
      listeners.add(listener);
      const timer = setInterval(fetchIfSocketIsDown, FETCH_EVERY_MS);
      i18n.on('languageChanged', catchUpNow);
      const stops = [
        () => listeners.delete(listener),
        () => clearInterval(timer),
        () => i18n.off('languageChanged', catchUpNow),
        useSocketStore.subscribe(({ connected }) => connected && catchUpNow()),
        onSocketPush((raw) => {
          const { data: message } = pushMessageSchema.safeParse(raw);
          if (message) inBackground(receive([message]), 'receive a push');
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
