import { ApiError, DAY, HOUR, SECOND, timelineRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { readAlertSettings, saveAlertSettings, sendDueAlerts } from './alerts';
import { readEpisodes } from './episodes';
import { readLineStates } from './line-states';
import { readMoment } from './moment';
import { listSuspectedOutages } from './outage-posts';
import { findWorseningLines, listWorseningLines, readPatterns } from './patterns';
import { pruneTimeline } from './retention';
import { quietLines } from './schema';
import { judgeSilences } from './silences';

export { readEpisodes, readTimelineForReport } from './episodes';

const WATCH_EVERY_MS = 30 * SECOND;

export const timelineFeature: Feature = (api, services) => {
  const { db, clock, jobs, onModemReplaced } = services;

  api.handle(timelineRoutes.timeline, ({ line, query }) => {
    const to = query.to ? Date.parse(query.to) : clock.now();
    const from = query.from ? Date.parse(query.from) : to - DAY;
    if (from > to) throw new ApiError('invalid', '`from` must not be later than `to`');
    return readEpisodes(services, line, { from, to });
  });
  api.handle(timelineRoutes.moment, ({ line, query }) =>
    readMoment(services, line, query.at ? Date.parse(query.at) : clock.now()),
  );
  api.handle(timelineRoutes.patterns, ({ line }) => readPatterns(services, line));
  api.handle(timelineRoutes.lineStates, ({ caller }) => readLineStates(services, caller.accountId));

  api.handle(timelineRoutes.alertSettings, ({ line }) => readAlertSettings(db, line.id));
  api.handle(timelineRoutes.setAlertSettings, ({ line, body }) =>
    saveAlertSettings(db, line.id, body),
  );

  api.handle(timelineRoutes.suspectedOutages, () => listSuspectedOutages(services));
  api.handle(timelineRoutes.worseningLines, ({ query }) => listWorseningLines(db, query));

  jobs.every('find-worsening-lines', 12 * HOUR, () => findWorseningLines(services));
  jobs.every('watch-lines', WATCH_EVERY_MS, async () => {
    await judgeSilences(services);
    await sendDueAlerts(services);
  });
  jobs.every('prune-timeline', DAY, () => pruneTimeline(services));
  onModemReplaced.push((tx, lineId) => tx.delete(quietLines).where(eq(quietLines.lineId, lineId)));
};
