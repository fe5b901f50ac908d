import type { PushChannel, PushMessage } from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { accountStorage } from '../platform/storage';
import { inBackground } from './errors';
import { notify } from './notifications';
import { createPushChannel } from './push-channel';
import { reloadLine } from './query';

function show({ lineId, title, body, screen, data }: PushMessage): Promise<void> {
  void reloadLine(lineId);
  // An operation's late success replaces the notice of its failure.
  return notify({ id: data.operationId, title, body, screen }, lineId);
}

async function register(channel: PushChannel): Promise<void> {
  let token = await accountStorage.get<string>('push.token');
  if (!token) await accountStorage.set('push.token', (token = randomUUID()));
  await channel.register(token);
}

/** Shows pushes as they come. Returns the function that stops. */
export function startPushes(): () => void {
  const channel = createPushChannel();
  const stop = channel.onMessage((message) => void show(message));
  inBackground(register(channel), 'register for pushes');
  return stop;
}

/** Shows whatever was sent while the app was closed. */
export async function catchUpOnPushes(): Promise<void> {
  const channel = createPushChannel();
  const shown: Promise<void>[] = [];
  const stop = channel.onMessage((message) => shown.push(show(message)));
  try {
    await register(channel);
  } finally {
    stop();
    // The system may suspend the app as soon as this ends.
    await Promise.all(shown);
  }
}
