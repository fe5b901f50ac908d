import { writeFileSync } from 'node:fs';
import {
  createHome,
  createLiveClock,
  createSimulatedAcs,
  fttcHome,
  serveFace,
} from '@modem/simulator';
import { startPostgres } from '../../../../scripts/lib/postgres.mjs';
import { createApiClient } from '../../src/platform/http/client';
import { createSandbox, KEYS, signInAt } from './modemctl';
import { lineRow, toCsv } from './records';

const PASSWORD = 'cluster-password';
const QUICK_MODEM = { rebootMs: 1500, trainMs: 200, sessionMs: 100 };

/** Two `modemctl serve` on a PostgreSQL of their own, and one customer whose lines have an ACS. */
export async function startCluster(lineCount) {
  const postgres = await startPostgres();
  const clock = createLiveClock();
  const simulated = createSimulatedAcs(clock);
  // One ACS with an address for each instance, to tell who called it.
  const acsDoors = await Promise.all([simulated.listen(), simulated.listen()]);
  const gateway = await serveFace(() => ({ status: 200 }));
  const homes = Array.from({ length: lineCount }, (_, index) =>
    createHome({ ...fttcHome(100 + index), timings: QUICK_MODEM }, clock),
  );
  const box = createSandbox({
    ...KEYS,
    DATABASE_URL: postgres.url,
    RATE_LIMIT_FACTOR: '1000',
    SMS_WEBHOOK_URL: gateway.url,
  });

  const serve = (index) => box.serve([], { ACS_URL: acsDoors[index].url });

  async function close() {
    await box.remove();
    await Promise.all([...acsDoors, gateway].map((server) => server.close()));
    postgres.remove();
  }

  async function launch() {
    // Started together on an empty database, as a deployment would.
    const instances = await Promise.all([serve(0), serve(1)]);
    const rows = homes.map((home, index) =>
      lineRow({
        password: PASSWORD,
        contact_number: '+393335550199',
        line_number: `0${9000 + index}`,
        technology: 'FTTC',
        area: 'Pisa',
        acs_id: simulated.addHome(home),
      }),
    );
    writeFileSync(box.path('lines.csv'), toCsv(rows));
    const { code, stderr } = await box.run(['import', 'lines', 'lines.csv']);
    if (code) throw new Error(stderr);
    return { instances, phone: await signInAt(instances[0].url, 'ada', PASSWORD) };
  }

  const { instances, phone } = await launch().catch((error) =>
    close().then(() => Promise.reject(error)),
  );

  return {
    postgres,
    acsDoors,
    setAcsUp: (up) => acsDoors.forEach((door) => (door.reachable = () => up)),
    gateway,
    instances,
    lines: phone.session.account.lineIds.map((id, index) => ({ id, home: homes[index] })),
    /** The customer's phone, talking to instance 0 or 1. */
    phoneOn: (index) => phone.at(instances[index].url),
    operatorOn: (index) => createApiClient(instances[index].url, KEYS.OPERATOR_TOKEN),
    async killAndRestart(index) {
      await instances[index].stop('SIGKILL');
      instances[index] = await serve(index);
    },
    close,
  };
}
