import { ALL_PARTS, MINUTE, readingSchema, SECOND } from '@modem/core';
import { companyOffice, fttcHome, ftthHome, strangerOf } from '@modem/simulator';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { driverFor, setUp, wifi } from './support.js';

const failsAs = (work, code) => expect(work).rejects.toMatchObject({ code });

describe('reading', () => {
  test('every part of a fibre home agrees with the home', async () => {
    const { home, driver } = setUp(ftthHome());
    const reading = readingSchema.parse(await driver.read(ALL_PARTS));
    const { serial, firmware, offeredFirmware, uptimeS, mac } = home.modem();
    expect(reading.modem).toMatchObject({ serial, firmware, offeredFirmware, uptimeS, mac });
    expect(reading.line).toMatchObject({
      access: 'fibre',
      online: true,
      downKbps: 2_488_320,
      ...home.line().fibre,
    });
    expect(reading.traffic.downBytesPerS).toBe(home.traffic().downBytesPerS);
    expect(reading.networks).toMatchObject(
      home.networks().map(({ band, ssid, enabled, bssid, security }) => ({
        band,
        ssid,
        enabled,
        bssid,
        security,
      })),
    );
    expect(reading.devices).toMatchObject(
      home
        .devices()
        .map(
          ({ mac, name, active, band, rssiDbm, linkDownKbps, linkUpKbps, repeaterMac, role }) => ({
            mac,
            name,
            active,
            band,
            rssiDbm,
            linkDownKbps,
            linkUpKbps,
            repeaterId: repeaterMac,
            isCaller: role === 'phone',
            rxBytes: null,
          }),
        ),
    );
    expect(reading.repeaters).toMatchObject(
      home.repeaters().map(({ mac, backhaulRssiDbm }) => ({ id: mac, backhaulRssiDbm })),
    );
    expect(reading.voice).toMatchObject([{ state: 'registered', number: home.voice().number }]);
    expect(reading.usb.fileSharing).toBe(true);
    expect(await driver.capabilities()).toContain('guest');
  });

  test.each([
    ['line-cut', { state: 'down', online: false, downKbps: null }],
    ['line-training', { state: 'training', online: false, snrDownDb: null }],
    ['no-session', { state: 'up', online: false, downKbps: 96_400, wanAddress: null }],
  ])('a DSL line shows %s on the next poll', async (fault, expected) => {
    const { home, read } = setUp(fttcHome());
    expect(await read('line')).toMatchObject({ access: 'dsl', online: true, ...home.line().dsl });
    home.setFault(fault);
    expect(await read('line')).toMatchObject(expected);
  });

  test('without UPnP, traffic comes from the 32-bit counters', async () => {
    const { home, clock, read } = setUp(ftthHome());
    home.setFault('upnp-off');
    await clock.advance(600 * MINUTE);
    expect(await read('traffic')).toMatchObject({
      rxBytes: home.traffic().rxBytes % 2 ** 32,
      counterBits: 32,
      downBytesPerS: null,
    });
  });

  test('parts come back as soon as apps are let in again', async () => {
    const { home, driver } = setUp(ftthHome());
    home.setFault('apps-disabled');
    expect((await driver.read(ALL_PARTS)).parts.modem.absent).toBe('refused');
    home.setFault('apps-disabled', false);
    const { parts } = await driver.read(ALL_PARTS);
    expect(Object.values(parts).map(({ absent }) => absent)).toEqual(ALL_PARTS.map(() => null));
  });

  test.each([
    ['fibre', ftthHome()],
    ['DSL', fttcHome()],
    ['2,500-device', companyOffice(2500)],
  ])('a %s home costs few requests', async (_kind, spec) => {
    const { lan, driver } = setUp(spec);
    const cost = async (...parts) => {
      lan.requests.length = 0;
      await driver.read(parts);
      return lan.requests.length;
    };
    expect(await cost('modem', 'traffic', 'line')).toBeLessThanOrEqual(10);
    await cost('devices');
    expect([await cost('traffic'), await cost('line'), await cost('devices', 'repeaters')]).toEqual(
      [1, 3, 2],
    );
  });
});

describe('logging in', () => {
  test('wrong passwords from new drivers lock the modem for a while', async () => {
    const { home, clock, lan, read } = setUp(ftthHome());
    for (const password of ['one', 'two', 'three']) {
      await failsAs(
        driverFor(home, lan, { username: null, password }).read(['modem']),
        'login-refused',
      );
    }
    await failsAs(read('modem'), 'login-locked');
    await clock.advance(home.timings.lockoutMs);
    expect(await read('modem')).toMatchObject({ manufacturer: 'AVM' });
  });

  test('a lost reply is not taken for a wrong password', async () => {
    const { home, lan, read } = setUp(ftthHome());
    await read('modem');
    lan.drop = () => 'reply';
    await failsAs(read('modem'), 'no-answer');
    lan.drop = undefined;
    expect(await read('modem')).not.toBeNull();
    expect(home.counts.refusals).toBe(0);
  });

  test('another modem at the same address is never logged in to, read or changed', async () => {
    const { home, lan, driver, read } = setUp(ftthHome());
    await read('modem');
    home.setFault('stranger-modem');
    await failsAs(read('modem'), 'unreachable');
    lan.requests.length = 0;
    await failsAs(read('traffic'), 'unreachable');
    await failsAs(driver.execute({ type: 'restart' }), 'unreachable');
    expect(lan.requests.map(({ method }) => method)).not.toContain('POST');
    expect(strangerOf(home).counts.logins).toBe(0);
    home.setFault('stranger-modem', false);
    expect((await read('modem')).serial).toBe(home.modem().serial);
  });
});

describe('changing', () => {
  test('a change cut short by its own Wi-Fi drop is finished by sending it again', async () => {
    const { home, clock, driver } = setUp(ftthHome());
    const command = wifi(2, { ssid: ' Casa ', password: 'a brand new key' });
    await failsAs(driver.execute(command), 'no-answer');
    expect(home.networks()[1]).toMatchObject({ ssid: 'Casa Rossi', password: 'a brand new key' });
    await clock.advance(10 * SECOND);
    await driver.execute(command);
    expect([home.networks()[1].ssid, home.counts.wifiWrites]).toEqual([' Casa ', 2]);
  });

  test('any printable name and password read back exactly', () => {
    const { driver, read } = setUp(fttcHome());
    const text = (minLength, maxLength) => fc.string({ minLength, maxLength, size: 'max' });
    const examples = [
      `Ann's <R&D>`,
      '007',
      ' Casa ',
      '   ',
      '&amp;',
      '&#40;',
      ']]>',
      '1e3',
      'true',
    ];
    return fc.assert(
      fc.asyncProperty(text(1, 32), text(8, 63), async (ssid, password) => {
        await driver.execute(wifi(3, { ssid, password }));
        expect((await read('networks'))[2].ssid).toBe(ssid);
        expect((await driver.readPassphrases())['WLANConfiguration:3']).toBe(password);
      }),
      { numRuns: 50, examples: examples.map((name) => [name, name.padEnd(8)]) },
    );
  });

  test('a block shows at once although the host list lags', async () => {
    const { home, clock, lan, driver, read } = setUp(ftthHome());
    const { mac } = home.devices()[6];
    const blockedFor = async (reader) => (await reader.read(['devices'])).devices[6].blocked;
    await read('devices');
    await driver.execute({ type: 'block', mac, blocked: true });
    await clock.advance(5 * SECOND);
    expect(await blockedFor(driverFor(home, lan))).toBe(false);
    expect([await blockedFor(driver), await driver.readBlocked(mac)]).toEqual([true, true]);
    expect(home.blockedMacs()).toEqual([mac]);
  });

  test('the driver carries on after a restart and after new firmware', async () => {
    const { home, clock, driver, read } = setUp(ftthHome());
    await read('devices');
    await driver.execute({ type: 'restart' });
    await failsAs(read('modem'), 'unreachable');
    await clock.advance(MINUTE);
    expect([(await read('modem')).uptimeS, (await read('devices')).length]).toEqual([60, 15]);
    await driver.execute({ type: 'firmware' });
    await failsAs(driver.execute({ type: 'firmware' }), 'busy');
    await clock.advance(3 * MINUTE);
    expect(await read('modem')).toMatchObject({ firmware: '285.08.25', offeredFirmware: null });
    expect(home.counts).toMatchObject({ restarts: 1, updates: 1, refusals: 0 });
  });

  test.each(['apps-disabled', 'confirm-at-modem'])(
    '%s stops a restart, and says so',
    async (fault) => {
      const { home, driver } = setUp(ftthHome());
      home.setFault(fault);
      await failsAs(driver.execute({ type: 'restart' }), fault);
      expect(home.counts.restarts).toBe(0);
    },
  );
});

test('the networks that are said to share a password are those that an older box changes', async () => {
  const { home, driver, read } = setUp(ftthHome());
  home.setFault('one-password');
  const sharing = (await read('networks')).filter(({ shared }) => shared?.includes('password'));
  await driver.execute(wifi(2, { password: 'one for all bands' }));
  const changed = home.networks().filter(({ password }) => password === 'one for all bands');
  expect(sharing.map(({ band }) => band)).toEqual(changed.map(({ band }) => band));
  expect(changed).toHaveLength(3);
});
