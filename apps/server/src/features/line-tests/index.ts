import { lineRoutes, lineTestRoutes, toInstant } from '@modem/core';
import type { Feature } from '../../platform';
import { createDnsCheck } from './dns-check';
import { serveModemTests } from './modem-tests';
import { servePings } from './pings';
import { listTestResults, recordTestResult } from './results';
import { serveSchedule } from './schedule';
import { serveSetups } from './setups';
import { serveSignal } from './signal';
import { serveSpeedEndpoints } from './speed-endpoints';

export const lineTestsFeature: Feature = (api, services) => {
  const { db, clock } = services;
  const checkDns = createDnsCheck(services);

  api.handle(lineTestRoutes.history, ({ line, query }) => listTestResults(db, line.id, query));

  api.handle(lineTestRoutes.save, ({ line, body }) => {
    // A phone whose clock runs ahead must not keep its results on top of later ones.
    const startedAt = toInstant(Math.min(Date.parse(body.startedAt), clock.now()));
    return recordTestResult(db, { ...body, lineId: line.id, startedAt });
  });

  api.handle(lineRoutes.checkDns, async ({ line, query }) => {
    const dns = await checkDns(line, query.wake);
    return { works: dns && dns.works, dns };
  });

  for (const serve of [
    serveSetups,
    serveSpeedEndpoints,
    serveModemTests,
    serveSchedule,
    servePings,
    serveSignal,
  ]) {
    serve(api, services);
  }
};
