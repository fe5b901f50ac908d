import { accountRoutes, lineRoutes } from '@modem/core';
import { z } from 'zod';
import { readSettings, type Feature } from '../../platform';
import { checkDns } from './dns';
import { readLanAccess } from './lan-access';
import { resetModemState } from './states';

export { noteDnsResult } from './dns';
export { readLineFacts, refreshLineFacts } from './facts';
export { declareOutage, resolveOutage } from './outages';
export { createStateCache } from './state-cache';
export { readLineState } from './states';

const SETTINGS = {
  /** A name that modems ping to show that DNS works. Unset, they are not asked to. */
  DNS_CHECK_HOST: z.hostname().optional(),
};

export const lineStateFeature: Feature = (api, services) => {
  const { clock, env, onModemReplaced } = services;
  const { DNS_CHECK_HOST } = readSettings(env, SETTINGS);

  api.handle(accountRoutes.lanAccess, ({ line, request }) =>
    readLanAccess(services, line, request.ip),
  );

  api.handle(lineRoutes.checkDns, async ({ line }) => ({
    works: DNS_CHECK_HOST ? await checkDns(services, line, DNS_CHECK_HOST) : null,
  }));

  onModemReplaced.push((tx, lineId) => resetModemState(tx, lineId, clock.now()));
};
