import { ApiError, historyRoutes, HOUR, readingTimeMs, SECOND } from '@modem/core';
import { z } from 'zod';
import { readSettings, type Feature } from '../../platform';
import { isManaged } from '../lines/records';
import { collectDueLines } from './collector';
import { checkDns } from './dns';
import { readLineHistory } from './read-history';
import { MAX_CLOCK_LEAD_MS, recordReadings } from './record';
import { pruneLineHistory } from './retention';
import { resetModemState } from './states';

export { noteDnsResult } from './dns';
export { readLineFacts, refreshLineFacts } from './facts';
export { declareOutage, resolveOutage } from './outages';
export { recordReadings, recordSilence } from './record';
export { noteRestartAsked } from './restarts';
export { createStateCache } from './state-cache';
export { readLineState } from './states';

const SWEEP_EVERY_MS = 15 * SECOND;

const SETTINGS = {
  /** How many collectors run at once, over all instances. */
  COLLECTORS: z.coerce.number().int().min(1).max(64).default(2),
  /** A name that modems ping to show that DNS works. Unset, they are not asked to. */
  DNS_CHECK_HOST: z.hostname().optional(),
};

export const historyFeature: Feature = (api, services) => {
  const { jobs, clock, acs, env, onModemReplaced } = services;
  const { COLLECTORS, DNS_CHECK_HOST } = readSettings(env, SETTINGS);

  api.handle(historyRoutes.history, ({ line, query }) =>
    readLineHistory(services, line.id, query.range),
  );

  api.handle(historyRoutes.checkDns, async ({ line }) => ({
    works: DNS_CHECK_HOST ? await checkDns(services, line, DNS_CHECK_HOST) : null,
  }));

  api.handle(historyRoutes.upload, ({ line, body: reading }) => {
    if (isManaged(services, line)) {
      throw new ApiError('conflict', "this line's history comes from the ACS", {
        reason: 'managed',
      });
    }
    if ((readingTimeMs(reading) ?? 0) > clock.now() + MAX_CLOCK_LEAD_MS) {
      throw new ApiError('invalid', "the reading is dated in the future: check the phone's clock");
    }
    return recordReadings(services, [{ lineId: line.id, reading }]);
  });

  for (let lane = 1; acs && lane <= COLLECTORS; lane++) {
    jobs.every(`collect-${lane}`, SWEEP_EVERY_MS, () => collectDueLines(services));
  }
  jobs.every('prune-line-history', HOUR, () => pruneLineHistory(services));
  onModemReplaced.push((tx, lineId) => resetModemState(tx, lineId, clock.now()));
};
