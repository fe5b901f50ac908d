import { randomBytes } from 'node:crypto';
import { lanDrivers } from '@modem/drivers';
import { connectLan, createHome, createTestClock } from '@modem/simulator';

export const driverFor = (home, { url, http }, credential = home.modem().credential) =>
  lanDrivers.tr064({ url, http, credential, clock: home.clock, randomBytes });

export function setUp(spec, credential) {
  const clock = createTestClock();
  const home = createHome(spec, clock);
  const lan = connectLan(home);
  const driver = driverFor(home, lan, credential);
  const read = async (part) => (await driver.read([part]))[part];
  return { clock, home, lan, driver, read };
}

export const wifi = (number, settings) => ({
  type: 'wifi',
  networkId: `WLANConfiguration:${number}`,
  settings,
});
