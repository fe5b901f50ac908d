import { randomUUID } from 'node:crypto';
import { accessStatus, peopleRoutes, pushRoutes, SECOND } from '@modem/core';
import { sql } from 'drizzle-orm';
import { devicesFeature } from '../../src/features/devices';
import { findLine } from '../../src/features/lines/records';
import { operationsFeature } from '../../src/features/operations';
import { peopleFeature } from '../../src/features/people';
import { recordReadings } from '../../src/features/readings';
import { createJobs } from '../../src/platform/jobs';
import { onLine } from '../support/operations';
import { START_MS, startTestServer } from '../support/server';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const TICK_MS = 5 * SECOND;

/** A sleep passes at once, so that a change runs to its end between two ticks. */
function createHastyClock(now) {
  const advance = (ms) => void (now += Math.max(0, ms));
  return { now: () => now, advance, sleep: async (ms) => advance(ms) };
}

/** One line, and two instances that run only the sweeps that concern its devices. */
export async function startHousehold(username, lineId, startMs = START_MS) {
  const clock = createHastyClock(startMs);
  const server = await startTestServer({ clock });
  const line = await onLine(server, username, lineId);
  const token = { params: { token: 'phone' } };
  await line.call(pushRoutes.register, token);

  function startInstance() {
    const jobs = createJobs(server.services.database, clock, server.services.log);
    const hooks = { onModemReplaced: [], onOperationEnded: [], onDevicesRegrouped: [] };
    const services = { ...server.services, ...hooks, jobs };
    for (const feature of [operationsFeature, devicesFeature, peopleFeature]) {
      feature({ handle: () => undefined }, services);
    }
    return jobs;
  }
  const instances = [startInstance(), startInstance()];
  const settled = () =>
    Promise.all([server.services.jobs, ...instances].map((jobs) => jobs.settled()));

  async function tick(ms = TICK_MS) {
    await settled();
    clock.advance(ms);
    await Promise.all(instances.map((jobs) => jobs.runDue()));
    await settled();
  }

  return {
    ...line,
    server,
    clock,
    tick,
    wifiMacs: line.modem.devices().flatMap(({ link, mac }) => (link === 'wifi' ? mac : [])),
    blocked: () => line.modem.blockedMacs().toSorted(),
    restartInstance: () => instances.splice(0, 2, instances[1], startInstance())[0].stop(),
    async wait(ms) {
      for (const end = clock.now() + ms; clock.now() < end;) await tick(30 * SECOND);
    },
    async change(request) {
      const { id } = await line.submit(request);
      await settled();
      return line.get(id);
    },
    async save(body, personId = randomUUID()) {
      await line.call(peopleRoutes.save, {
        params: { personId },
        body: { schedules: [], ...body },
      });
      return personId;
    },
    status: async (...macs) => accessStatus(await line.call(peopleRoutes.household), macs),
    pushes: async (kind) =>
      (await line.call(pushRoutes.pending, token)).filter((push) => push.kind === kind),
    async setWakeable(wakeable) {
      line.modem.setFault('cannot-be-woken', !wakeable);
      await server.db.execute(
        sql`update line_states set facts = facts::jsonb || ${JSON.stringify({ wakeable })}`,
      );
    },
    /** Takes the modem's latest report, as the collector does. */
    async collect() {
      const { acsId } = await findLine(server.db, lineId);
      const [cached] = await server.services.acs.readCached([acsId]);
      await recordReadings(server.services, [{ ...cached, lineId, acsId }]);
    },
  };
}
