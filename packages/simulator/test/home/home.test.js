import { DAY, HOUR, MINUTE, SECOND } from '@modem/core';
import * as simulator from '@modem/simulator';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const { adslHome, companyOffice, createHome, createTestClock, FAULTS } = simulator;
const { fttcHome, ftthHome, fwaHome, modemOf } = simulator;

function setUp(spec) {
  const clock = createTestClock();
  const home = createHome(spec, clock);
  return { clock, home, device: (name) => home.devices().find((one) => one.name === name) };
}

describe('a home', () => {
  const step = fc.record({
    fault: fc.constantFrom(...Object.keys(FAULTS)),
    on: fc.boolean(),
    waitMs: fc.nat(5 * HOUR),
    looks: fc.nat(3),
  });

  test('lives the same life however often it is looked at, and its totals never fall', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(ftthHome(), adslHome(), fwaHome()),
        fc.array(step, { maxLength: 6 }),
        async (spec, steps) => {
          const [watched, left] = [setUp(spec), setUp(spec)];
          let totals = watched.home.devices().map(() => 0);
          for (const { fault, on, waitMs, looks } of steps) {
            for (const { home } of [watched, left]) home.setFault(fault, on);
            for (let look = 0; look <= looks; look++) {
              await watched.clock.advance(waitMs);
              const next = watched.home.devices().map(({ trueRxBytes }) => trueRxBytes);
              expect(next.filter((total, index) => !(total >= totals[index]))).toEqual([]);
              totals = next;
            }
            await left.clock.advance(waitMs * (looks + 1));
          }
          for (const view of ['modem', 'line', 'traffic', 'devices', 'networks', 'repeaters']) {
            expect(watched.home[view]()).toEqual(left.home[view]());
          }
        },
      ),
      { numRuns: 60 },
    ));

  test('has a clear heaviest user, and a TV that is weakest in the evening', async () => {
    const { clock, home, device } = setUp(ftthHome());
    await clock.advance(30 * DAY + HOUR);
    const [first, second] = home.devices().sort((a, b) => b.trueRxBytes - a.trueRxBytes);
    expect(first.role).toBe('heaviest');
    expect(first.trueRxBytes).toBeGreaterThan(2 * second.trueRxBytes);
    expect(first.trueRxBytes / 30e6).toBeCloseTo(31_000, -3.5);
    const evening = device('Bedroom-TV').rssiDbm;
    await clock.advance(12 * HOUR);
    expect(device('Bedroom-TV').rssiDbm).toBeGreaterThan(evening);
    expect(device('Bedroom-TV').rssiDbm).toBeLessThanOrEqual(-75);
  });

  test('gives each of 2,500 devices its own addresses', () => {
    const devices = setUp(companyOffice(2500)).home.devices();
    expect(['mac', 'ip'].map((key) => new Set(devices.map((one) => one[key])).size)).toEqual([
      2500, 2500,
    ]);
  });
});

describe('counters', () => {
  test('wrap at 32 bits, and restart with the modem', async () => {
    const { clock, home, device } = setUp(adslHome());
    await clock.advance(5 * DAY);
    const { rxBytes, trueRxBytes } = device('LG-webOS-TV');
    expect(trueRxBytes).toBeGreaterThan(2 ** 32);
    expect(rxBytes).toBe(trueRxBytes % 2 ** 32);
    home.reboot();
    expect(device('LG-webOS-TV')).toMatchObject({ rxBytes: 0, trueRxBytes, active: false });
    expect(home.traffic().rxBytes).toBe(0);
  });

  test('restart when a device comes home, on modems that do so', async () => {
    const { clock, device } = setUp(fwaHome());
    await clock.advance(20 * HOUR);
    expect(device('Galaxy-S23')).toMatchObject({ active: false, rssiDbm: null });
    const before = device('Galaxy-S23').trueRxBytes;
    await clock.advance(2 * HOUR);
    const { rxBytes, trueRxBytes, connectedS } = device('Galaxy-S23');
    expect([rxBytes, connectedS]).toEqual([trueRxBytes - before, 3600]);
  });

  test('stand still for a blocked device, and fill the line for a saturating one', async () => {
    const { clock, home, device } = setUp(fttcHome());
    home.setBlocked(device('Chromecast').mac, true);
    home.setFault('saturating-device');
    await clock.advance(HOUR);
    expect(device('Chromecast').trueRxBytes).toBe(0);
    expect((home.traffic().downBytesPerS * 8) / 96_400_000).toBeCloseTo(0.93, 1);
  });
});

describe('the modem', () => {
  test('comes back from a restart in stages', async () => {
    const { clock, home } = setUp(fttcHome());
    home.reboot();
    const stages = [];
    for (const waitS of [44, 1, 10, 2]) {
      await clock.advance(waitS * SECOND);
      stages.push([home.lanReachable(), home.line().state, home.acsReachable()]);
    }
    expect(stages).toEqual([
      [false, 'down', false],
      [true, 'training', false],
      [true, 'up', false],
      [true, 'up', true],
    ]);
  });

  test('stays away until the fault that holds it ends', async () => {
    const { clock, home } = setUp(fttcHome());
    home.setFault('never-returns');
    home.reboot();
    await clock.advance(DAY);
    expect(home.modem().running).toBe(false);
    home.setFault('never-returns', false);
    await clock.advance(MINUTE);
    expect(home.acsReachable()).toBe(true);
  });

  test.each([['firmware-fails'], ['powered-off']])('keeps its firmware under %s', async (fault) => {
    const { clock, home } = setUp(fttcHome());
    expect([home.updateFirmware(), home.updateFirmware()]).toEqual([true, false]);
    home.setFault(fault);
    await clock.advance(HOUR);
    expect(home.modem()).toMatchObject({ firmware: '164.07.57', update: 'failed' });
  });

  test('can be replaced by one of another make, with factory Wi-Fi', () => {
    const { home, device } = setUp(ftthHome());
    const replacement = modemOf('tplink-xx230v', 9);
    home.replaceModem(replacement);
    expect(home.networks().map(({ band }) => band)).toEqual(['2.4', '5', 'guest']);
    expect(home.networks()[0]).toMatchObject(replacement.factoryWifi);
    expect([home.lanReachable(), home.acsReachable(), device('HP-DeskJet-2700').active]).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('the line', () => {
  test('flaps while an incident lasts, counting each resync', async () => {
    const at = createTestClock().now() + HOUR;
    const { clock, home } = setUp({
      ...fttcHome(),
      incidents: [{ fault: 'flapping-line', at, forMs: 30 * MINUTE }],
    });
    await clock.advance(DAY);
    expect(home.line()).toMatchObject({ online: true, dsl: { resyncs: 5 } });
  });

  test('has a mobile signal that follows placement', () => {
    const { home } = setUp(fwaHome());
    const before = home.line().cell.nr.rsrpDbm;
    home.placeModem(-9);
    expect(home.line().cell.nr.rsrpDbm).toBe(before - 9);
  });
});

describe('Wi-Fi', () => {
  test('leaves forgotten devices behind after a new password, until the old one is back', async () => {
    const { clock, home, device } = setUp(fttcHome());
    const setPassword = async (password) => {
      for (const band of ['2.4', '5']) home.setWifi(band, { password });
      expect(home.lanReachable()).toBe(false);
      await clock.advance(MINUTE);
      return [home.lanReachable(), device('HP-LaserJet').active];
    };
    expect(await setPassword('something new')).toEqual([true, false]);
    expect(await setPassword(home.spec.wifi.password)).toEqual([true, true]);
  });

  test('sends devices to 2.4 GHz while a radar channel is silent', async () => {
    const { clock, home, device } = setUp(fttcHome());
    home.setWifi('5', { channel: 100 });
    await clock.advance(home.timings.wifiDropMs);
    expect(device('Chromecast').band).toBe('2.4');
    await clock.advance(home.timings.radarMs);
    expect(device('Chromecast').band).toBe('5');
  });

  test('escapes a crowded channel by choosing again', async () => {
    const { clock, home, device } = setUp(fttcHome());
    home.setFault('crowded-channel');
    expect(device('Chromecast').retryPercent).toBeGreaterThan(20);
    home.setWifi('5', { channel: 'auto' });
    await clock.advance(MINUTE);
    expect(device('Chromecast').retryPercent).toBeLessThan(10);
  });

  test("moves a repeater's devices to the modem when it goes off", () => {
    const { home, device } = setUp(ftthHome());
    const { rssiDbm } = device('Sofias-iPad');
    home.setFault('repeater-offline');
    expect(device('Sofias-iPad')).toMatchObject({ repeaterMac: null, rssiDbm: rssiDbm - 22 });
  });
});
