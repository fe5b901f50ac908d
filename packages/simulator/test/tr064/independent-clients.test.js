import { promisify } from 'node:util';
import { MINUTE } from '@modem/core';
import { createHttpTransport } from '@modem/drivers';
import { createHome, createTestClock, fttcHome, serveLan } from '@modem/simulator';
import Fritzbox from '@seydx/fritzbox';
import trO64 from 'tr-O64';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { driverFor, wifi } from './support.js';

const HOST = '127.0.0.1';

/** Each gives `call(service, number, action, args)`. */
const CLIENTS = {
  async 'tr-O64, by SOAP header'(port, { username, password }) {
    const library = new trO64.TR064();
    const device = await promisify(library.initTR064Device).call(library, HOST, port);
    device.login(username, password);
    return (service, number, action, args = {}) =>
      promisify(device.services[`urn:dslforum-org:service:${service}:${number}`].actions[action])(
        args,
      );
  },
  async '@seydx/fritzbox, by HTTP Digest'(port, credential) {
    const box = new Fritzbox({ host: HOST, port, ssl: false, ...credential });
    await box.initialize();
    return (service, number, action, args) => {
      const id = [...box.services.keys()].find((key) => key.endsWith(`:${service}${number}`));
      return box.exec(id, action, args);
    };
  },
};

describe.each(Object.entries(CLIENTS))('%s', (_name, connect) => {
  let clock, home, lan, driver, call;

  beforeEach(async () => {
    // tr-O64 prints as it goes.
    vi.spyOn(console, 'log').mockImplementation(() => {});
    clock = createTestClock();
    home = createHome(fttcHome(), clock);
    lan = await serveLan(home);
    driver = driverFor(home, { url: lan.url, http: createHttpTransport() });
    call = await connect(new URL(lan.url).port, home.modem().credential);
  });
  afterEach(() => lan.close());

  test('sees a port that the driver forwarded', async () => {
    const internalClient = home.devices()[0].ip;
    const add = {
      protocol: 'UDP',
      externalPort: 3074,
      externalEndPort: null,
      internalPort: 88,
      internalClient,
      enabled: true,
      name: 'Console',
    };
    await driver.execute({ type: 'setting', edit: { type: 'port-forwarding', remove: null, add } });
    expect(
      await call('WANPPPConnection', 1, 'GetGenericPortMappingEntry', { NewPortMappingIndex: '0' }),
    ).toMatchObject({
      NewExternalPort: '3074',
      NewProtocol: 'UDP',
      NewInternalPort: '88',
      NewInternalClient: internalClient,
    });
  });

  test('logs in and reads the modem, the line and the hosts', async () => {
    expect(await call('DeviceInfo', 1, 'GetInfo')).toMatchObject({
      NewModelName: 'FRITZ!Box 7530',
      NewSerialNumber: home.modem().serial,
    });
    expect(await call('WANDSLInterfaceConfig', 1, 'GetInfo')).toMatchObject({
      NewStatus: 'Up',
      NewDownstreamCurrRate: '96400',
    });
    expect(await call('Hosts', 1, 'GetGenericHostEntry', { NewIndex: 1 })).toMatchObject({
      NewHostName: 'LG-webOS-TV',
      NewActive: '1',
    });
    expect(home.counts.logins).toBeGreaterThan(0);
  });

  test('is refused with a wrong password', async () => {
    const guess = await connect(new URL(lan.url).port, {
      ...home.modem().credential,
      password: 'guess',
    });
    await expect(guess('DeviceInfo', 1, 'GetInfo')).rejects.toThrow();
    expect(home.counts.refusals).toBeGreaterThan(0);
  });

  test('sees the Wi-Fi changes that our driver makes', async () => {
    await driver.execute(
      wifi(3, { ssid: `Ann's <R&D>`, password: '007 & friends', security: 'mixed', enabled: true }),
    );
    await driver.execute(wifi(1, { channel: 11 }));
    await clock.advance(MINUTE);
    expect(await call('WLANConfiguration', 3, 'GetInfo')).toMatchObject({
      NewSSID: `Ann's <R&D>`,
      NewEnable: '1',
      NewBeaconType: '11iandWPA3',
    });
    expect((await call('WLANConfiguration', 3, 'GetSecurityKeys')).NewKeyPassphrase).toBe(
      '007 & friends',
    );
    expect((await call('WLANConfiguration', 1, 'GetChannelInfo')).NewChannel).toBe('11');
  });

  test('sees a block, a restart and an update that our driver makes', async () => {
    const { mac, ip } = home.devices()[1];
    await driver.execute({ type: 'block', mac, blocked: true });
    expect(
      await call('X_AVM-DE_HostFilter', 1, 'GetWANAccessByIP', { NewIPv4Address: ip }),
    ).toEqual({ NewDisallow: '1', NewWANAccess: 'denied' });
    await driver.execute({ type: 'restart' });
    await clock.advance(MINUTE);
    expect((await call('DeviceInfo', 1, 'GetInfo')).NewUpTime).toBe('60');
    await driver.execute({ type: 'firmware' });
    await clock.advance(5 * MINUTE);
    expect((await call('DeviceInfo', 1, 'GetInfo')).NewSoftwareVersion).toBe('164.08.02');
  });

  test('makes a change that our driver sees', async () => {
    await call('WLANConfiguration', 3, 'SetSSID', { NewSSID: '007' });
    expect((await driver.read(['networks'])).networks[2].ssid).toBe('007');
  });
});
