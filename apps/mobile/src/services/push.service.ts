import type { PushMessage } from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { i18n } from '@/i18n';
import { inBackground } from './errors.service';
import type { Notice } from './notice';
import { notify } from './notifications.service';
import { pushChannel } from './push-channel.service';
import { queryClient } from './query.service';
import { useSocketStore } from './socket.service';
import { accountStorage } from './storage.service';

const TICKET_STATES = ['open', 'in_progress', 'scheduled', 'resolved', 'closed'] as const;

function describe({ kind, data }: PushMessage): Notice {
  switch (kind) {
    case 'ticket':
      return {
        title: i18n.t('shell:push.ticket.title'),
        body: i18n.t(`shell:push.ticket.${TICKET_STATES.find((s) => s === data.state) ?? 'open'}`),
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
    case 'operation': {
      const subject = data.kind === 'firmware' ? 'firmware' : 'restart';
      const state = data.state === 'done' ? 'done' : 'failed';
      return {
        id: data.operationId,
        title: i18n.t(`shell:push.${subject}.${state}.title`),
        body: i18n.t(`shell:push.${subject}.${state}.body`),
        href: '/modem',
      };
    }
    case 'checkup':
      return {
        title: i18n.t('shell:push.checkup.title'),
        body: i18n.t('shell:push.checkup.body'),
        href: '/modem/checkup',
      };
  }
}

pushChannel.onMessage((message) => {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[1] === message.lineId,
  });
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
