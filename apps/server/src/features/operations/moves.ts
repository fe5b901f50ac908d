// How the server reaches a modem for one step of an operation: by waking it, or by its reports.
import { orNull } from '@modem/core';
import { AcsError, type Order } from '@modem/drivers/tr069';
import {
  advanceByReport,
  advanceJob,
  cancelQueued,
  type Job,
  type JobStore,
  type RunnerDeps,
} from '@modem/operations';
import type { Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { remoteDriver } from '../lines/records';
import { recordReadings, takesOnlyReports } from '../readings';
import { passphrasesOn } from '../wifi';

const orderOf = ({ acs }: Services, { acsId }: LineRecord, { operation }: Job): Order =>
  acs!.order(acsId!, operation.id);

/** Whatever an operation reads goes into the snapshot, which so shows the change at once. */
function depsFor(services: Services, line: LineRecord, store: JobStore, order?: Order): RunnerDeps {
  const driver = order?.driver ?? remoteDriver(services, line);
  let acsDown = false;
  const noteFailure = (error: unknown): never => {
    acsDown = error instanceof AcsError;
    throw error;
  };
  return {
    store,
    clock: services.clock,
    passphrases: () => passphrasesOn(services, services.db, line.id),
    acsDown: () => acsDown,
    driver: {
      ...driver,
      readBlockList: () => driver.readBlockList!().catch(noteFailure),
      async read(parts) {
        const reading = await driver.read(parts).catch(noteFailure);
        const lastInformAt = order && (reading.parts[parts[0]!]?.observedAt ?? null);
        await recordReadings(services, [
          { lineId: line.id, acsId: line.acsId, reading, lastInformAt },
        ]);
        return reading;
      },
    },
  };
}

export async function advance(
  services: Services,
  line: LineRecord,
  job: Job,
  store: JobStore,
): Promise<Job> {
  const { reportDueAt, sentAt } = job.operation;
  if (reportDueAt || (!sentAt && (await takesOnlyReports(services, line)))) {
    const order = orderOf(services, line, job);
    return advanceByReport(job, depsFor(services, line, store, order), order);
  }
  const next = await advanceJob(job, depsFor(services, line, store));
  if (job.request.kind === 'firmware' && next.operation.state !== 'running') {
    await orNull(remoteDriver(services, line).dropFailedDownloads());
  }
  return next;
}

export function cancel(
  services: Services,
  line: LineRecord,
  job: Job,
  store: JobStore,
): Promise<Job> {
  const order = orderOf(services, line, job);
  return cancelQueued(job, depsFor(services, line, store, order), order);
}
