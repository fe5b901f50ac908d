import { createAcsClient } from '@modem/drivers/tr069';
import { connectFace, createHome, createSimulatedAcs, createTestClock } from '@modem/simulator';

/** An ACS and its client on a driven clock. `add` puts a modem behind it and gives the id. */
export function onAcs(add, saveMs) {
  const clock = createTestClock();
  const acs = createSimulatedAcs(clock, saveMs);
  const id = add(acs, clock);
  const link = connectFace(acs.face);
  const client = createAcsClient({ url: link.url, http: link.http, clock });
  const plain = client.driver(id);
  const skipsWaits = Object.entries(plain).map(([name, call]) => [
    name,
    (...args) => clock.run(call(...args)),
  ]);
  const list = async (collection) => {
    const query = new URLSearchParams();
    return JSON.parse((await acs.face({ method: 'GET', path: `/${collection}`, query })).body);
  };
  return { clock, acs, id, link, client, list, driver: Object.fromEntries(skipsWaits) };
}

export function homeOnAcs(spec, dataModel, saveMs) {
  let home;
  const add = (acs, clock) => acs.addHome((home = createHome(spec, clock)), { dataModel });
  const rig = onAcs(add, saveMs);
  return { ...rig, home };
}
