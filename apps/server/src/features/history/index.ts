import { historyRoutes, HOUR } from '@modem/core';
import type { Feature } from '../../platform';
import { readLineHistory } from './read-history';
import { pruneLineHistory } from './retention';

export { noteRestartAsked } from './restarts';
export { recordWatched } from './watched';

export const historyFeature: Feature = (api, services) => {
  const { jobs } = services;

  api.handle(historyRoutes.history, ({ line, query }) =>
    readLineHistory(services, line.id, query.range),
  );

  jobs.every('prune-line-history', HOUR, () => pruneLineHistory(services));
};
