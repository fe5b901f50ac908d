import { historyRoutes, HOUR, MINUTE } from '@modem/core';
import type { Feature } from '../../platform';
import { readDataUse, sendAllowanceAlerts, setDataPlan } from './data-use';
import { readLineHistory } from './read-history';
import { pruneLineHistory } from './retention';

export { noteRestartAsked } from './restarts';
export { recordWatched } from './watched';

export const historyFeature: Feature = (api, services) => {
  const { jobs } = services;

  api.handle(historyRoutes.history, ({ line, query }) =>
    readLineHistory(services, line.id, query.range),
  );

  api.handle(historyRoutes.dataUse, ({ line }) => readDataUse(services, line));
  api.handle(historyRoutes.setDataPlan, ({ line, body }) => setDataPlan(services, line.id, body));

  jobs.every('allowance-alerts', 5 * MINUTE, () => sendAllowanceAlerts(services));
  jobs.every('prune-line-history', HOUR, () => pruneLineHistory(services));
};
