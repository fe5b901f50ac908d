import { accountRoutes, lineRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { readLanAccess } from './lan-access';
import { resetModemState } from './states';
import { setWarningAccepted } from './warnings';

export { noteDnsResult } from './dns';
export { readLineFacts, refreshLineFacts } from './facts';
export { declareOutage, resolveOutage } from './outages';
export { createStateCache } from './state-cache';
export { readLineState, readSilence } from './states';

export const lineStateFeature: Feature = (api, services) => {
  const { db, clock, onModemReplaced } = services;

  api.handle(accountRoutes.lanAccess, ({ line, request }) =>
    readLanAccess(services, line, request.ip),
  );
  api.handle(lineRoutes.acceptWarning, ({ line, body: { accepted, ...warning } }) =>
    setWarningAccepted(db, line.id, warning, accepted),
  );

  onModemReplaced.push((tx, lineId) => resetModemState(tx, lineId, clock.now()));
};
