import { randomBytes } from 'node:crypto';
import { lanDrivers } from '@modem/drivers';
import { connectFace, createHilinkFace, createHome, createTestClock, fwaHome } from '../../src';

export const driverFor = ({ url, http }, home, credential = home.modem().credential) =>
  lanDrivers.hilink({ url, http, credential, clock: home.clock, randomBytes });

/** A driver joined to a simulated box. `options` are the face's; `spec` changes the home. */
export function setUp(options = {}, spec = {}) {
  const clock = createTestClock();
  const home = createHome({ ...fwaHome(), ...spec }, clock);
  const link = connectFace(createHilinkFace(home, options), {
    reachable: () => home.lanReachable(),
  });
  const driver = driverFor(link, home);
  return {
    clock,
    home,
    link,
    driver,
    paths: () => link.requests.map(({ path }) => path.replace('/api/', '')),
    networks: async () => (await driver.read(['networks'])).networks,
    /** Changes a band's main network, and waits for the Wi-Fi to come back. */
    async setWifi(band, settings) {
      const { networks } = await driver.read(['networks']);
      const networkId = networks.find((network) => network.band === band).id;
      await driver.execute({ type: 'wifi', networkId, settings });
      await clock.advance(home.timings.wifiDropMs);
    },
  };
}
