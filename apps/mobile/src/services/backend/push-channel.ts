import { pushMessageSchema, pushRoutes, type PushChannel, type PushMessage } from '@modem/core';
import { serialQueue } from '@modem/drivers';
import { api } from './api';
import { inBackground } from './errors';
import { onSocketPush } from './socket';
import { accountStorage } from '../platform/storage';

/** Enough to outlast any acknowledgement that was lost on the way. */
const REMEMBERED_IDS = 200;

const listeners = new Set<(message: PushMessage) => void>();
const inTurn = serialQueue();
let registered: string | undefined;

/** Hands each message on once, however often it comes, and tells the backend. */
async function receive(token: string, messages: PushMessage[]): Promise<void> {
  if (messages.length === 0) return;
  await inTurn(async () => {
    const seen = (await accountStorage.get<string[]>('push.seen')) ?? [];
    const fresh = messages.filter(({ id }) => !seen.includes(id));
    const ids = [...seen, ...fresh.map(({ id }) => id)].slice(-REMEMBERED_IDS);
    await accountStorage.set('push.seen', ids);
    fresh.forEach((message) => listeners.forEach((listener) => listener(message)));
  });
  const ids = messages.map(({ id }) => id).slice(0, REMEMBERED_IDS);
  await api(pushRoutes.acknowledge, { params: { token }, body: { ids } });
}

onSocketPush((raw) => {
  const message = pushMessageSchema.safeParse(raw);
  if (message.success && registered) inBackground(receive(registered, [message.data]), 'push');
});

/** Pushes with no vendor: live over the socket, and caught up on at each registration. */
export const pushChannel: PushChannel = {
  async register(token) {
    registered = token;
    await api(pushRoutes.register, { params: { token } });
    await receive(token, await api(pushRoutes.pending, { params: { token } }));
  },
  onMessage(callback) {
    listeners.add(callback);
    return () => listeners.delete(callback);
  },
};
