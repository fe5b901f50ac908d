import { lineTestRoutes, toInstant } from '@modem/core';
import type { Feature } from '../../platform';
import { listTestResults, storeTestResult } from './results';

export const lineTestsFeature: Feature = (api, { db, clock }) => {
  api.handle(lineTestRoutes.history, ({ line, query }) => listTestResults(db, line.id, query));

  api.handle(lineTestRoutes.save, ({ line, body }) => {
    // A phone whose clock runs ahead must not keep its results on top of later ones.
    const startedAt = toInstant(Math.min(Date.parse(body.startedAt), clock.now()));
    return storeTestResult(db, { ...body, lineId: line.id, startedAt });
  });
};
