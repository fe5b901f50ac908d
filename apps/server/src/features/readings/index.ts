import { ApiError, HOUR, lineRoutes, readingTimeMs, SECOND } from '@modem/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { readSettings, type Feature } from '../../platform';
import { recordWatched } from '../history';
import { createSnapshotReader } from '../line-state/snapshots';
import { isManaged } from '../lines/records';
import { collectDueLines, DEFAULT_COLLECTORS } from './collector';
import { MAX_CLOCK_LEAD_MS, recordFindings, recordReadings } from './record';
import { collectorTurns, lineWakes } from './schema';
import { untagDepartedModems } from './tags';
import { createWake, URGENCIES } from './wake';

export { recordReadings } from './record';
export { takesOnlyReports } from './wake';

const SWEEP_EVERY_MS = 15 * SECOND;

const SETTINGS = {
  /** How many collectors run at once, over all instances. */
  COLLECTORS: z.coerce.number().int().min(1).max(64).default(DEFAULT_COLLECTORS),
};

export const readingsFeature: Feature = (api, services) => {
  const { jobs, clock, acs, env, onModemReplaced } = services;
  const { COLLECTORS } = readSettings(env, SETTINGS);
  const readSnapshot = createSnapshotReader(services);
  const wake = createWake(services);

  api.handle(lineRoutes.snapshot, async ({ line, query: { wake: urgency } }) => {
    const { body, observedMs } = await readSnapshot(line.id);
    if (urgency === 'never' || !isManaged(services, line)) return body;
    if (urgency === 'watch' && clock.now() - (observedMs ?? 0) < URGENCIES.watch.gapMs) return body;

    const woken = wake(line, urgency);
    // A watcher waits only when there is nothing at all to show.
    if (urgency === 'watch' && observedMs !== null) return body;
    await woken;
    return (await readSnapshot(line.id)).body;
  });

  api.handle(lineRoutes.upload, async ({ line, body: reading }) => {
    if ((readingTimeMs(reading) ?? 0) > clock.now() + MAX_CLOCK_LEAD_MS) {
      throw new ApiError('invalid', "the reading is dated in the future: check the phone's clock");
    }
    // Counters have one source, but drops and findings count whoever saw them. A drop comes
    // without the devices, and would seem to end every fault of the home.
    if (!isManaged(services, line)) await recordReadings(services, [{ lineId: line.id, reading }]);
    else if (reading.parts.devices) await recordFindings(services.db, line.id, reading);
    await recordWatched(services.db, line.id, reading);
  });

  for (let lane = 1; acs && lane <= COLLECTORS; lane++) {
    jobs.every(`collect-${lane}`, SWEEP_EVERY_MS, () => collectDueLines(services));
  }
  if (acs) jobs.every('untag-modems', HOUR, () => untagDepartedModems(services.db, acs));
  onModemReplaced.push(async (tx, lineId) => {
    await tx.delete(lineWakes).where(eq(lineWakes.lineId, lineId));
    // The new modem is collected, and so tagged, in the next sweep.
    await tx.update(collectorTurns).set({ dueAt: 0 }).where(eq(collectorTurns.lineId, lineId));
  });
};
