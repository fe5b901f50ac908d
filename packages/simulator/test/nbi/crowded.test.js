// What the ACS is asked for must not grow with devices that nobody wants.
import { ALL_PARTS, HOUR } from '@modem/core';
import { companyOffice } from '@modem/simulator';
import { describe, expect, it } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../../test-support/captures.js';
import { homeOnAcs, onAcs } from './setup.js';

const queries = ({ link }) => link.requests.filter(({ path }) => path === '/devices');

/** Does the work, and gives the ACS's answers to the queries that it made. */
async function fetchedBy(rig, work) {
  const from = queries(rig).length;
  await work();
  const replies = await Promise.all(queries(rig).slice(from).map(rig.acs.face));
  return replies.map(({ body }) => body).join();
}

describe('in an office over TR-181', () => {
  const start = async () => {
    const rig = homeOnAcs(companyOffice(40), 'TR-181');
    const { networks, devices } = await rig.driver.read(ALL_PARTS);
    return { rig, networkId: networks[0].id, mac: devices.at(-1).mac };
  };

  it.each([
    ['a read of the networks', (driver) => driver.read(['networks'])],
    ['a read of the passphrases', (driver) => driver.readPassphrases()],
    ['finding the capabilities', (driver) => driver.capabilities()],
    ['a block', (driver, { mac }) => driver.execute({ type: 'block', mac, blocked: true })],
    [
      'a Wi-Fi change',
      (driver, { networkId }) =>
        driver.execute({ type: 'wifi', networkId, settings: { password: 'a new password' } }),
    ],
  ])('%s fetches no device', async (_name, work) => {
    const { rig, ...subjects } = await start();
    const fetched = await fetchedBy(rig, () => work(rig.driver, subjects));
    expect(fetched).toContain('SSIDReference');
    expect(fetched).not.toMatch(/AssociatedDevice|HostName/);
  });

  it('has the same capabilities before a read as after it', async () => {
    const { driver, clock } = homeOnAcs(companyOffice(40), 'TR-181');
    await clock.advance(HOUR);
    const before = await driver.capabilities();
    await driver.read(ALL_PARTS);
    expect(before).toContain('device-bytes');
    expect(await driver.capabilities()).toEqual(before);
  });
});

it('fetches no host with the modem or its networks over TR-098', async () => {
  const rig = homeOnAcs(companyOffice(40), 'TR-098');
  const fetched = await fetchedBy(rig, () => rig.driver.read(['modem', 'networks']));
  expect(fetched).toContain('BeaconType');
  expect(fetched).not.toContain('HostName');
});

it.each([
  ['counts them', ['InternetGatewayDevice.LANDevice.1.LANWLANConfigurationNumberOfEntries']],
  ['does not count them', []],
])('finds a network with a high instance number on a modem that %s', async (_name, counts) => {
  const wlan = (instance, channel) => {
    const path = `InternetGatewayDevice.LANDevice.1.WLANConfiguration.${instance}`;
    return [`${path}.SSID,Home,xsd:string`, `${path}.Channel,${channel},xsd:unsignedInt`];
  };
  const dump = [
    'Parameter,Value,Value type',
    'InternetGatewayDevice.LANDeviceNumberOfEntries,1,xsd:unsignedInt',
    ...counts.map((path) => `${path},2,xsd:unsignedInt`),
    ...wlan(1, 6),
    ...wlan(10101, 36),
  ];
  const rig = onAcs((acs) => acs.addDump(dump.join('\n')));
  const read = () => rig.driver.read(['networks']);
  expect((await read()).networks.map(({ band }) => band)).toEqual(['2.4', '5']);
  // The rows are not fetched by name and then again whole.
  expect((await fetchedBy(rig, read)).match(/"_value":6\b/g)).toHaveLength(1);
});

describe.skipIf(noCaptures)('a real dump', () => {
  it('gives each part alone as it gives them together, by queries of under 8 KiB', async () => {
    // The Speedport's is only a fragment, with no Wi-Fi.
    const names = captureNames('dumps').filter((name) => /^(?!telekom).*\.csv$/.test(name));
    expect(names).toHaveLength(7);
    for (const name of names) {
      const rig = onAcs((acs) => acs.addDump(capture(`dumps/${name}`)));
      const capabilities = await rig.driver.capabilities();
      const whole = await rig.driver.read(ALL_PARTS);
      for (const part of ['modem', 'networks']) {
        expect((await rig.driver.read([part]))[part], name).toEqual(whole[part]);
      }
      expect(await rig.driver.capabilities(), name).toEqual(capabilities);
      await rig.driver.readPassphrases();
      const lengths = queries(rig).map(({ query }) => `${query}`.length);
      expect(Math.max(...lengths), name).toBeLessThan(8000);
    }
  });
});
