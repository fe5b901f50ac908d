import type { Services } from '../../platform';
import { isDatabaseAway } from '../../platform/database/errors';

/** No modem has this id, so only a fault of the ACS's own can fail a reading of it. */
const NO_MODEM = 'no-such-modem';

/**
 * Collects a batch. One modem's data can fail all of it, so a batch that fails is halved until that
 * modem is found, named and left for its next turn.
 */
export async function collectAroundFailures<Turn extends { lineId: string; acsId: string | null }>(
  services: Services,
  turns: Turn[],
  collect: (services: Services, turns: Turn[]) => Promise<void>,
): Promise<void> {
  try {
    return await collect(services, turns);
  } catch (error) {
    if (isDatabaseAway(error) || services.jobs.stopping.aborted) throw error;
    await services.acs?.readCached([NO_MODEM]);
    if (turns.length === 1) {
      const { lineId, acsId } = turns[0]!;
      services.metrics.unreadableModems.inc();
      return services.log.error({ err: error, lineId, acsId }, 'a modem cannot be collected');
    }
  }
  const half = Math.ceil(turns.length / 2);
  await collectAroundFailures(services, turns.slice(0, half), collect);
  await collectAroundFailures(services, turns.slice(half), collect);
}
