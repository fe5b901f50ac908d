import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hilinkExtras } from '../../src/faces/hilink/wifi';
import { setUp } from './support';

const BOXES = [
  { firmware: 'new' },
  { firmware: 'new', padding: 'pkcs1' },
  { firmware: 'old' },
  { firmware: 'old', secrets: 'body' },
  { firmware: 'old', secrets: 'body', padding: 'oaep' },
  { firmware: 'pocket' },
  { firmware: 'pocket', secrets: 'fields' },
];
const posts = (link, path) =>
  link.requests.filter((request) => request.method === 'POST' && request.path.endsWith(path));

describe.each(BOXES)('%o', (box) => {
  test.each(["Ann's <R&D>", '007', ' Casa ', '家のWi-Fi 🏠', 'a&amp;b (1/2)', 'true'])(
    'the name %j and its password read back exactly',
    async (ssid) => {
      const { setWifi, networks, home } = setUp(box);
      const others = home.networks().slice(1);
      const password = ` 007 "<&lt;'>" $& `;
      await setWifi('2.4', { ssid, password });
      expect(home.networks()).toEqual([expect.objectContaining({ ssid, password }), ...others]);
      expect((await networks())[0].ssid).toBe(ssid);
    },
  );

  test('a new name leaves the password alone, and a channel goes with it', async () => {
    const { setWifi, networks, home } = setUp(box);
    await setWifi('2.4', { ssid: 'Lake', channel: 11 });
    expect(home.networks()[0]).toMatchObject({ ssid: 'Lake', password: home.spec.wifi.password });
    expect((await networks())[0]).toMatchObject({ channel: 11, autoChannel: false });
    await setWifi('2.4', { channel: 'auto' });
    expect((await networks())[0]).toMatchObject({ channel: null, autoChannel: true });
  });
});

test('any valid name and password survive the way there and back', async () => {
  const { setWifi, networks, driver, link } = setUp();
  const ssids = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 });
  const passwords = fc.string({ minLength: 8, maxLength: 63 }).filter((text) => /[^*]/.test(text));
  await fc.assert(
    fc.asyncProperty(ssids, passwords, async (ssid, password) => {
      fc.pre(Buffer.byteLength(ssid) <= 32);
      await setWifi('5', { ssid, password });
      const network = (await networks()).find(({ band }) => band === '5');
      expect([network.ssid, (await driver.readPassphrases())[network.id]]).toEqual([
        ssid,
        password,
      ]);
      expect(posts(link, 'multi-basic-settings').at(-1).body).toMatch(/<WifiWpapsk>[\da-f]{512}/);
    }),
    { numRuns: 40 },
  );
});

test('sets WPA3 only where the box offers it', async () => {
  const current = setUp();
  for (const security of ['WPA3', 'mixed', 'WPA2']) {
    await current.setWifi('5', { security });
    expect((await current.networks()).at(-1).security).toBe(security);
  }
  const old = setUp({ firmware: 'old' });
  await expect(old.setWifi('5', { ssid: 'x', security: 'WPA3' })).rejects.toMatchObject({
    code: 'rejected',
  });
  expect(old.home.counts.wifiWrites).toBe(0);
});

test('switches a band off and on, and the guest network by itself', async () => {
  const { setWifi, networks, home } = setUp();
  const onAir = async () => (await networks()).flatMap((n) => (n.enabled ? n.band : []));
  await setWifi('2.4', { enabled: false });
  expect(await onAir()).toEqual(['5']);
  await setWifi('guest', { enabled: true });
  expect(await onAir()).toEqual(['guest', '5']);
  await setWifi('2.4', { enabled: true });
  expect(await onAir()).toEqual(['2.4', 'guest', '5']);
  home.setRadioEnabled('2.4', false);
  await home.clock.advance(home.timings.wifiDropMs);
  expect(await onAir()).toEqual(['5']);
});

test('blocks by merging into the list, until its ten slots are full', async () => {
  const { driver, home } = setUp();
  const { mac } = home.devices().find(({ link, role }) => link === 'wifi' && role !== 'phone');
  const strangers = [...Array(9).keys()].map((n) => `02:00:00:00:00:0${n + 1}`);
  for (const other of strangers) home.setBlocked(other, true);
  await driver.execute({ type: 'block', mac, blocked: true });
  expect(home.blockedMacs()).toEqual([...strangers, mac]);
  expect(await driver.readBlocked(mac)).toBe(true);
  await expect(
    driver.execute({ type: 'block', mac: '02:00:00:00:00:ff', blocked: true }),
  ).rejects.toMatchObject({ code: 'list-full' });
  await driver.execute({ type: 'block', mac, blocked: false });
  expect(home.blockedMacs()).toEqual(strangers);
});

test('a blocked device stays listed on a box that lists only connected ones', async () => {
  const { driver, home } = setUp({ firmware: 'old' });
  const { mac } = home.devices().find((d) => d.active && d.link === 'wifi' && d.role !== 'phone');
  await driver.execute({ type: 'block', mac, blocked: true });
  const { devices } = await driver.read(['devices']);
  expect(devices.filter(({ blocked }) => blocked).map((device) => device.mac)).toEqual([mac]);
});

test('a restart resets the uptime, and the next read logs in again', async () => {
  const { driver, home, clock } = setUp();
  await driver.execute({ type: 'restart' });
  await expect(driver.read(['modem'])).rejects.toMatchObject({ code: 'unreachable' });
  await clock.advance(60_000);
  expect((await driver.read(['modem'])).modem.uptimeS).toBe(60);
  expect(home.counts.restarts).toBe(1);
});

test('a failure says whether the change went out, and nothing is sent twice', async () => {
  const { driver, home, link } = setUp();
  link.drop = ({ path }) => path.endsWith('state-login') && 'reply';
  await expect(driver.execute({ type: 'restart' })).rejects.toMatchObject({ code: 'unreachable' });
  link.drop = ({ path }) => path.endsWith('control') && 'reply';
  await expect(driver.execute({ type: 'restart' })).rejects.toMatchObject({ code: 'no-answer' });
  expect(home.counts.restarts).toBe(1);
});

test('installs the offered firmware, once, and refuses when there is none', async () => {
  const { driver, home, clock } = setUp();
  const { offeredFirmware } = (await driver.read(['modem'])).modem;
  await driver.execute({ type: 'firmware' });
  await expect(driver.execute({ type: 'firmware' })).rejects.toMatchObject({ code: 'busy' });
  await clock.advance(120_000);
  expect((await driver.read(['modem'])).modem).toMatchObject({
    firmware: offeredFirmware,
    offeredFirmware: null,
  });
  await expect(driver.execute({ type: 'firmware' })).rejects.toMatchObject({ code: 'rejected' });
  expect(home.counts.updates).toBe(1);
});

test('with band steering, no network keeps the old name or key', async () => {
  const { setWifi, networks, home } = setUp({ bandSteering: true });
  const change = { ssid: 'One name', password: 'one new password' };
  await setWifi('5', change);
  expect(home.networks().slice(0, 2)).toMatchObject([change, change]);
  expect(hilinkExtras(home).steeringKey).toBe(change.password);
  const sharing = (await networks()).filter(({ shared }) => shared?.includes('ssid'));
  expect(sharing.map(({ band, main }) => [band, main])).toEqual([
    ['2.4', true],
    ['5', true],
  ]);
});

test("the guest network keeps the modem's own limit until another is chosen", async () => {
  const { setWifi, networks, driver } = setUp();
  const guest = async () => (await networks()).find(({ band }) => band === 'guest');
  await setWifi('guest', { enabled: true });
  expect(await guest()).toMatchObject({ enabled: true, limitHours: 4 });
  await setWifi('guest', { limitHours: 24 });
  expect((await guest()).limitHours).toBe(24);
  expect(await driver.capabilities()).toContain('guest-limit');
});
