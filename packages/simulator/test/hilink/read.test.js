import { ALL_PARTS, readingSchema } from '@modem/core';
import { expect, test } from 'vitest';
import { ftthHome } from '../../src';
import { setUp } from './support';

const LAUNCH_PARTS = ['modem', 'traffic', 'line'];

test('reads every part of a new box as the home has it', async () => {
  const { voice, usb } = ftthHome();
  const { driver, home } = setUp({}, { voice, usb });
  const reading = readingSchema.parse(await driver.read(ALL_PARTS));
  const { serial, mac, firmware, offeredFirmware, uptimeS } = home.modem();
  expect(reading.modem).toMatchObject({ serial, mac, firmware, offeredFirmware, uptimeS });
  const { cell, wanAddress, sessionUptimeS } = home.line();
  expect(reading.line).toMatchObject({
    state: 'up',
    online: true,
    downKbps: null,
    band: 'B3+N78',
    rsrpDbm: cell.nr.rsrpDbm,
    lte: { rsrpDbm: cell.lte.rsrpDbm, bands: ['B3'] },
    antenna: 'internal',
    wanAddress,
    sessionUptimeS,
  });
  expect(reading.traffic.rxBytes).toBe(Math.floor(home.traffic().rxBytes));
  expect(reading.networks.map(({ band, enabled, main }) => [band, enabled, main])).toEqual([
    ['2.4', true, true],
    ['guest', false, true],
    ['5', true, true],
  ]);
  expect(reading.devices).toMatchObject(
    home.devices().map(({ mac, name, ip, active, link, band, role }) => ({
      ...{ mac, name, ip, active, link, band },
      isCaller: role === 'phone',
      rssiDbm: null,
      rxBytes: null,
    })),
  );
  const { number, registrar, userName } = voice;
  expect(reading.voice).toEqual([{ state: 'registered', number, registrar, userName }]);
  expect(reading.usb).toMatchObject(usb);
  expect(reading.parts.repeaters.absent).toBe('unsupported');
  for (const secret of [voice.password, home.spec.wifi.password]) {
    expect(JSON.stringify(reading)).not.toContain(secret);
  }
});

test.each([
  ['line-cut', { state: 'down', online: false, rsrpDbm: null, lte: null, nr: null }],
  ['line-training', { state: 'training', online: false }],
  ['no-session', { state: 'up', online: false, sessionUptimeS: null }],
  ['weak-line', { state: 'up', nr: null, band: 'B3' }],
])('shows the fault %s', async (fault, line) => {
  const { driver, home } = setUp();
  home.setFault(fault);
  expect((await driver.read(['line'])).line).toMatchObject(line);
});

test.each([
  ['new', ['wifi-channel', 'guest', 'guest-limit'], ['2.4', 'guest', '5']],
  ['old', ['wifi-channel'], ['2.4', '5']],
  ['pocket', ['wifi-channel'], ['2.4']],
])('knows what %s firmware can do', async (firmware, extras, bands) => {
  const { driver, networks, home } = setUp({ firmware });
  const common = ['restart', 'wifi', 'read-passphrase', 'firmware', 'block'];
  expect((await driver.capabilities()).toSorted()).toEqual([...common, ...extras].toSorted());
  const found = await networks();
  expect(found.map(({ band }) => band)).toEqual(bands);
  const passwordOf = (band) => home.networks().find((network) => network.band === band).password;
  expect(await driver.readPassphrases()).toEqual(
    Object.fromEntries(found.map(({ id, band }) => [id, passwordOf(band)])),
  );
});

test.each(['scram', 4, 0])('a launch takes 8 requests with login method %s', async (login) => {
  const { driver, link } = setUp({ login });
  await driver.identify({ brief: true });
  const reading = await driver.read(LAUNCH_PARTS, { brief: true });
  expect(LAUNCH_PARTS.filter((part) => !reading[part])).toEqual([]);
  expect(link.requests).toHaveLength(8);
});

test('a traffic poll is one request, and what a box lacks is asked for once', async () => {
  const { driver, link, paths, clock } = setUp({ firmware: 'old' });
  await driver.read(ALL_PARTS);
  await clock.advance(5000);
  link.requests.length = 0;
  await driver.read(['traffic']);
  await driver.read(['devices', 'voice', 'usb']);
  expect(paths()).toEqual(['monitoring/traffic-statistics', 'wlan/host-list']);
});
