// The phone's own world, as an open line needs it.
import { systemClock, type Line } from '@modem/core';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { fetch } from 'expo/fetch';
import { i18n } from '@/i18n';
import type { Readable } from '../observable';
import { backend, outbox } from '../backend/api';
import { notify } from '../backend/notifications';
import { cacheEntry } from '../backend/offline-cache';
import { reloadLine } from '../backend/query';
import { echo, useSocketStore, watchTopic } from '../backend/socket';
import type { LineDeps, PhoneNetwork } from '../line/deps';
import { lanTransport } from '../line/lan-transport';
import { keepAwake } from '../platform/background-work';
import { reportError } from '../platform/crash';
import { LAN_HTTP, hasLan, overLan, phoneAddress, phoneBssid } from '../platform/network';
import { operationNotice } from '../platform/notice';
import { accountStorage } from '../platform/storage';

const network: PhoneNetwork = {
  lanHttp: lanTransport(LAN_HTTP, overLan),
  fetch,
  hasLan,
  bssid: phoneBssid,
  async identify() {
    const [{ type, isConnected }, address] = await Promise.all([
      getNetworkStateAsync(),
      phoneAddress(),
    ]);
    return isConnected === false ? null : `${type} ${address}`;
  },
  onEvent(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};

export const phoneDeps = (line: Line, foreground: Readable<boolean>): LineDeps => ({
  line,
  clock: systemClock,
  network,
  foreground,
  backend,
  outbox,
  socket: { state: useSocketStore, watch: watchTopic, echo },
  storage: accountStorage,
  cache: cacheEntry,
  random: { bytes: getRandomBytes, uuid: randomUUID },
  reloadScreens: () => reloadLine(line.id),
  keepAwake: (kind) => keepAwake(kind && i18n.t(`operations:running.${kind}`)),
  announce: ({ id, request, state }) => notify(operationNotice(id, request.kind, state), line.id),
  reportError,
});
