import { ticketStateSchema, type PushMessage } from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { i18n } from '@/i18n';
import { inBackground } from './errors';
import { operationNotice, type Notice } from '../platform/notice';
import { notify } from './notifications';
import { pushChannel } from './push-channel';
import { reloadLine } from './query';
import { useSocketStore } from './socket';
import { accountStorage } from '../platform/storage';

function describe({ kind, data }: PushMessage): Notice {
  switch (kind) {
    case 'ticket':
      return {
        title: i18n.t('shell:push.ticket.title'),
        body: i18n.t(`shell:push.ticket.${ticketStateSchema.catch('open').parse(data.state)}`),
        href: `/support/report/${data.ticketId}`,
      };
    case 'outage': {
      const state = data.state === 'resolved' ? 'resolved' : 'active';
      return {
        title: i18n.t(`shell:push.outage.${state}.title`),
        body: i18n.t(`shell:push.outage.${state}.body`),
        href: '/support/outages',
      };
    }
    case 'operation':
      return operationNotice(data.operationId, data.kind, data.state);
    case 'checkup':
      return {
        title: i18n.t('shell:push.checkup.title'),
        body: i18n.t('shell:push.checkup.body'),
        href: '/modem/checkup',
      };
  }
}

pushChannel.onMessage((message) => {
  void reloadLine(message.lineId);
  void notify(describe(message), message.lineId);
});

/** Registers this phone, and shows whatever was sent while it was not listening. */
export async function catchUpOnPushes(): Promise<void> {
  let token = await accountStorage.get<string>('push.token');
  if (!token) await accountStorage.set('push.token', (token = randomUUID()));
  await pushChannel.register(token);
}

/** Catches up each time the socket connects. Returns the function that stops. */
export const startPushes = (): (() => void) =>
  useSocketStore.subscribe(({ connected }) => {
    if (connected) inBackground(catchUpOnPushes(), 'catch up on pushes');
  });
