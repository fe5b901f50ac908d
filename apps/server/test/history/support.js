import { MINUTE } from '@modem/core';
import { lanDrivers } from '@modem/drivers';
import { connectLan, createHome } from '@modem/simulator';
import { randomBytes } from 'node:crypto';
import { lines } from '../../src/platform/customers/schema';

let added = 0;

/** A preset's TV can be weak, which would be one more fault than a test asked for. */
export const withSoundWifi = (spec) => ({
  ...spec,
  devices: spec.devices.map((device) =>
    device.role === 'weak' ? { ...device, rssiDbm: -58, eveningLossDb: 0 } : device,
  ),
});

/** Gives the `home` account one more line, in an area of its own, with a simulated home behind it. */
export async function addLine(server, spec, record = {}) {
  const id = `line-${++added}`;
  const home = createHome(withSoundWifi(spec), server.clock);
  await server.db.insert(lines).values({
    id,
    accountId: 'home',
    number: id,
    addressLabel: id,
    area: id,
    technology: spec.technology,
    hasTv: false,
    hasVoip: false,
    planDownKbps: spec.downKbps,
    planUpKbps: spec.upKbps,
    timeZone: 'Europe/Rome',
    acsId: record.acsId === null ? null : server.acs.addHome(home, { id }),
    modemSince: new Date(server.clock.now() - MINUTE),
    ...record,
  });
  return { id, home };
}

/** Lets the modems report and the collector run. */
export async function pass(server, minutes) {
  for (let done = 0; done < minutes; done += 5) await server.advance(5 * MINUTE);
}

/** Reads a home through its LAN driver, as a phone there would. Null if it has none. */
export async function readAtHome(home, parts) {
  const { lan, credential } = home.modem();
  const driver = lanDrivers[lan]?.({
    ...connectLan(home),
    credential,
    clock: home.clock,
    randomBytes,
  });
  return driver ? driver.read(parts) : null;
}
