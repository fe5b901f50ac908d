import { ALL_PARTS, MINUTE, readingSchema, toInstant } from '@modem/core';
import { AcsError } from '@modem/drivers/tr069';
import { adslHome, createHome, fttcHome, ftthHome, fwaHome } from '@modem/simulator';
import { describe, expect, it } from 'vitest';
import { homeOnAcs } from './setup.js';

const pick = (from, ...keys) => Object.fromEntries(keys.map((key) => [key, from[key]]));

describe.each([
  ['fibre', 'TR-181', ftthHome()],
  ['fibre', 'TR-098', ftthHome()],
  ['VDSL', 'TR-181', fttcHome()],
  ['ADSL', 'TR-098', adslHome()],
  ['FWA', 'TR-181', fwaHome()],
])('a %s home over %s', (_name, dataModel, spec) => {
  it('reads as the home is', async () => {
    const { home, driver, clock } = homeOnAcs(spec, dataModel);
    await clock.advance(30 * MINUTE);
    const reading = readingSchema.parse(await driver.read(ALL_PARTS));
    const line = home.line();

    expect(reading.modem).toMatchObject(
      pick(home.modem(), 'model', 'serial', 'firmware', 'uptimeS', 'mac'),
    );
    expect(reading.line).toMatchObject({
      ...pick(line, 'access', 'state', 'online', 'wanAddress', 'sessionUptimeS'),
      ...line.fibre,
      ...(line.dsl && pick({ ...line, ...line.dsl }, 'downKbps', 'snrDownDb', 'crcErrors')),
      ...(line.cell && { ...pick(line.cell.nr, 'rsrpDbm', 'sinrDb'), band: 'B3+N78' }),
    });
    expect(reading.networks).toMatchObject(
      home.networks().map((network) => pick(network, 'band', 'ssid', 'enabled', 'security')),
    );
    expect(reading.devices).toHaveLength(home.devices().length);
    for (const device of home.devices().filter(({ active }) => active)) {
      expect(reading.devices.find(({ mac }) => mac === device.mac)).toMatchObject({
        ...pick(device, 'name', 'ip', 'active', 'link', 'band', 'rssiDbm', 'rxBytes', 'txBytes'),
        repeaterId: device.repeaterMac,
        counterBits: spec.modem.counterBits,
      });
    }
    expect(reading.repeaters).toMatchObject(
      home.repeaters().map((one) => ({ id: one.mac, ...pick(one, 'name', 'backhaulRssiDbm') })),
    );
  });

  it('gives each part alone as it gives them together', async () => {
    const { driver } = homeOnAcs(spec, dataModel);
    const whole = await driver.read(ALL_PARTS);
    for (const part of ALL_PARTS) expect((await driver.read([part]))[part]).toEqual(whole[part]);
  });
});

describe('the cache', () => {
  it('moves on every 5 minutes, with no modem woken', async () => {
    const { clock, client, id, link } = homeOnAcs(ftthHome());
    const dated = async () => (await client.readCached([id]))[0].reading.parts.devices.observedAt;
    const first = await dated();
    await clock.advance(4 * MINUTE);
    expect(await dated()).toBe(first);
    await clock.advance(MINUTE);
    expect(await dated()).toBe(toInstant(clock.now()));
    expect(link.requests.map(({ method }) => method)).not.toContain('POST');
  });

  it('answers for a dead modem with the old dates, while a read fails', async () => {
    const { clock, client, id, home, driver, list } = homeOnAcs(ftthHome());
    const lastHeard = toInstant(clock.now());
    home.setFault('line-cut');
    await clock.advance(30 * MINUTE);
    const [cached] = await client.readCached([id]);
    expect(cached.reading.line.state).toBe('up');
    expect([cached.lastInformAt, cached.reading.parts.line.observedAt]).toEqual([
      lastHeard,
      lastHeard,
    ]);
    await expect(driver.read(['line'])).rejects.toMatchObject({ code: 'unreachable' });
    expect(await list('tasks')).toEqual([]);
  });

  it('is read in batches, leaving out unknown ids', async () => {
    const { acs, clock, client, link } = homeOnAcs(ftthHome());
    const ids = Array.from({ length: 120 }, (_, n) => acs.addHome(createHome(adslHome(n), clock)));
    const found = await client.readCached([...ids, '{"$ne":null}'], ['modem']);
    expect(found.map(({ id }) => id)).toEqual(ids);
    expect(link.requests).toHaveLength(3);
  });

  it('reads again when the ACS skipped a read in the same second', async () => {
    const { clock, home, driver } = homeOnAcs(ftthHome());
    await driver.read(['networks']);
    await clock.advance(200);
    home.setWifi('2.4', { ssid: 'Changed at the modem' });
    expect((await driver.read(['networks'])).networks[0].ssid).toBe('Changed at the modem');
  });

  it('serves readers whose repeated reads fall in one second too', async () => {
    const { clock, client, id, home } = homeOnAcs(ftthHome());
    home.setWifi('2.4', { ssid: 'Changed at the modem' });
    const reads = [100, 200, 300].map(async (ms) => {
      await clock.sleep(ms);
      return (await client.driver(id).read(['networks'])).networks[0].ssid;
    });
    expect(await clock.run(Promise.all(reads))).toEqual(Array(3).fill('Changed at the modem'));
  });

  it.each([
    ['a read', 5000, 1],
    ['the read that follows a skipped one', 200, 2],
  ])('waits for an ACS that is slow to save %s', async (_name, sinceLastMs, tasks) => {
    const { clock, home, link, driver } = homeOnAcs(ftthHome(), 'TR-181', 500);
    await driver.identify();
    await clock.advance(sinceLastMs);
    home.setWifi('2.4', { ssid: 'Changed at the modem' });
    expect((await driver.read(['networks'])).networks[0].ssid).toBe('Changed at the modem');
    expect(link.requests.filter(({ body }) => body)).toHaveLength(tasks);
  });

  it("tells the ACS's failure from the modem's", async () => {
    const { link, driver } = homeOnAcs(ftthHome());
    link.reachable = () => false;
    await expect(driver.read(['line'])).rejects.toBeInstanceOf(AcsError);
  });
});
