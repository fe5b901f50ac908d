// The real server on a fake clock, with as many simulated homes as are asked for.
import { EventEmitter } from 'node:events';
import { accountRoutes, routeUrl, SECOND } from '@modem/core';
import {
  adslHome,
  connectLan,
  createHome,
  fttcHome,
  ftthHome,
  fwaHome,
  modemOf,
} from '@modem/simulator';
import { eq } from 'drizzle-orm';
import { provisionModem } from '../../apps/server/src/demo/frame/homes';
import { collectDueLines } from '../../apps/server/src/features/readings/collector';
import { replaceModem, toModemColumns } from '../../apps/server/src/features/lines/replace-modem';
import { lines } from '../../apps/server/src/platform/customers/schema';
import { readAnswer } from '../../apps/server/src/platform/http/client';
import { withSoundWifi } from '../../apps/server/test/history/support';
import { openTestDatabase } from '../../apps/server/test/support/database';
import { START_MS, startTestServer } from '../../apps/server/test/support/server';
import { createWorldClock } from './clock';

/** By LAN driver: TR-064 with a repeater, TR-064, HiLink, and none. */
export const HOMES = { fibre: ftthHome, VDSL: fttcHome, FWA: fwaHome, ADSL: adslHome };

/** An area whose lines have test targets. */
const DEMO_AREA = 'Milano';

/** The clock cannot see a call on a real socket, and would run on for as long as that took. */
function callInProcess({ app, clock }, { token }) {
  function inject(request) {
    const headers = { authorization: `Bearer ${token()}` };
    return clock.during(Promise.resolve(app.inject({ ...request, headers })));
  }
  return {
    inject,
    /** Gives the body, or throws the `ApiError`. */
    async call(route, { params, ...rest } = {}) {
      const reply = await inject({ method: route.method, url: routeUrl(route, params), ...rest });
      return readAnswer(route, { ok: reply.statusCode < 300, json: reply.json });
    },
  };
}

export async function startWorld() {
  const database = await openTestDatabase();
  const clock = createWorldClock(START_MS, database.pool);
  const server = await clock.run(startTestServer({ database, clock }));
  const customer = callInProcess(server, await clock.run(server.signIn('home')));
  const { db, services, acs } = server;
  // The demo's own lines would only slow each sweep.
  await db.update(lines).set({ acsId: null });
  let added = 0;
  const topics = new EventEmitter();
  services.realtime.publish = ({ name }, lineId, data) => topics.emit(`${name} ${lineId}`, data);

  async function addLine({ kind, managed = true, targets = true }) {
    const id = `truth-${++added}`;
    const spec = withSoundWifi(HOMES[kind](100 + added));
    const home = createHome(spec, clock);
    const demoLine = { id, accountId: 'home', home, lan: connectLan(home) };
    let modem = provisionModem(acs, demoLine);
    const recorded = () => ({ ...modem, acsId: managed ? modem.acsId : null });
    await db.insert(lines).values({
      ...toModemColumns(services, recorded()),
      id,
      accountId: 'home',
      number: id,
      addressLabel: id,
      area: targets ? DEMO_AREA : id,
      technology: spec.technology,
      hasTv: false,
      hasVoip: spec.voice !== null,
      planDownKbps: spec.downKbps,
      planUpKbps: spec.upKbps,
      timeZone: 'Europe/Rome',
      modemSince: new Date(clock.now() - SECOND),
    });
    server.lines.push(demoLine);
    await collectDueLines(services);
    const records = await customer.call(accountRoutes.lines);
    return {
      ...demoLine,
      record: records.find((line) => line.id === id),
      /** The operator sends a modem of another make. */
      async replace(make) {
        acs.remove(modem.acsId);
        home.replaceModem(modemOf(make, 100 + ++added));
        modem = provisionModem(acs, demoLine);
        await replaceModem(services, id, recorded());
      },
      async remove() {
        server.lines.splice(server.lines.indexOf(demoLine), 1);
        acs.remove(modem.acsId);
        await clock.run(db.delete(lines).where(eq(lines.id, id)).execute());
      },
    };
  }

  return {
    server,
    clock,
    customer,
    /** What the server publishes to sockets, as the event `topic lineId`. */
    topics,
    /** `kind` is a key of `HOMES`. Without `targets`, the operator lists none for the line. */
    addLine: (options) => clock.run(addLine(options)),
    close: () => clock.run(server.close()),
  };
}
