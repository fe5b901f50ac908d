import {
  KEPT_TESTS_PER_KIND,
  summariseLine,
  timelineRoutes,
  toInstant,
  windowOf,
} from '@modem/core';
import { httpUrlSetting, readSettings, type Feature } from '../../platform';
import { readStoredLine } from '../history/read-history';
import { readLineState } from '../line-state';
import { listTestResults } from '../line-tests/results';
import { readEpisodes } from '../timeline';

const SETTINGS = {
  /** The operator's page on how to get a certified measurement of a line. */
  CERTIFIED_TEST_URL: httpUrlSetting.optional(),
};

export const lineReportFeature: Feature = (api, services) => {
  const { db, clock, env } = services;
  const { CERTIFIED_TEST_URL } = readSettings(env, SETTINGS);

  api.handle(timelineRoutes.report, async ({ line, query: { range, language } }) => {
    const window = windowOf(range, clock.now());
    const { reading } = await readLineState(db, line.id);
    const tests = await listTestResults(db, line.id, { kind: 'speed', limit: KEPT_TESTS_PER_KIND });
    // The library takes a while to load, and most runs of the server never need it.
    const { drawReport } = await import('./report');
    const pdf = await drawReport(language, {
      line,
      modem: reading.modem,
      history: summariseLine(await readStoredLine(db, line.id, window), window, window.to),
      episodes: await readEpisodes(services, line, window),
      tests: tests.filter(({ startedAt }) => Date.parse(startedAt) >= window.from),
      certifiedTestUrl: CERTIFIED_TEST_URL,
    });
    const fileName = `line-report-${toInstant(window.to).slice(0, 10)}.pdf`;
    return { fileName, base64: pdf.toString('base64') };
  });
};
