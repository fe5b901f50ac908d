import { randomBytes } from 'node:crypto';
import { MINUTE, SECOND } from '@modem/core';
import { lanDrivers } from '@modem/drivers';
import { describe, expect, test } from 'vitest';
import { connectLan, createHome, createTestClock, ftthHome, fttcHome, fwaHome } from '../src';

describe.each([
  ['tr064', 'DSL', fttcHome, { modem: 1, line: 3, traffic: 1, networks: 3, devices: 2 }],
  ['tr064', 'fibre', ftthHome, { modem: 1, line: 3, traffic: 1, networks: 4, devices: 2 }],
  ['hilink', '5G', fwaHome, { modem: 1, line: 3, traffic: 1, networks: 3, devices: 1 }],
])('%s on %s', (kind, _line, preset, costs) => {
  function setUp() {
    const clock = createTestClock();
    const home = createHome(preset(), clock);
    const { url, http, requests } = connectLan(home);
    const { credential } = home.modem();
    const driver = lanDrivers[kind]({ url, http, credential, clock, randomBytes });
    async function costOf(call) {
      await call();
      await clock.advance(30 * SECOND);
      const before = requests.length;
      await call();
      return requests.length - before;
    }
    return { clock, home, driver, costOf };
  }

  test('the pulse takes one request, and each part no more than it must', async () => {
    const { driver, costOf } = setUp();
    expect(await costOf(driver.pulse)).toBe(1);
    const found = {};
    for (const part of Object.keys(costs)) found[part] = await costOf(() => driver.read([part]));
    expect(found).toEqual(costs);
  });

  test('the pulse changes with the link and the session, and with nothing else', async () => {
    const { clock, home, driver } = setUp();
    async function after(fault, on) {
      home.setFault(fault, on);
      await clock.advance(2 * MINUTE);
      return driver.pulse();
    }
    const healthy = await driver.pulse();
    expect(await after('weak-device', true)).toBe(healthy);
    const noSession = await after('no-session', true);
    const cut = await after('line-cut', true);
    expect(new Set([healthy, noSession, cut]).size).toBe(3);
    expect(await after('line-cut', false)).toBe(noSession);
    expect(await after('no-session', false)).not.toBe(noSession);
    await expect(after('powered-off', true)).rejects.toHaveProperty('name', 'ModemError');
  });
});
