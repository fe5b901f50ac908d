import { accountRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { readLanAccess } from './lan-access';
import { resetModemState } from './states';

export { noteDnsResult } from './dns';
export { readLineFacts, refreshLineFacts } from './facts';
export { declareOutage, resolveOutage } from './outages';
export { createStateCache } from './state-cache';
export { readLineState } from './states';

export const lineStateFeature: Feature = (api, services) => {
  const { clock, onModemReplaced } = services;

  api.handle(accountRoutes.lanAccess, ({ line, request }) =>
    readLanAccess(services, line, request.ip),
  );

  onModemReplaced.push((tx, lineId) => resetModemState(tx, lineId, clock.now()));
};
