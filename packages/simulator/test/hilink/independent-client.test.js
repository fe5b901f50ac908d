import { createHash } from 'node:crypto';
import { createHttpTransport } from '@modem/drivers';
import { Connection, Device, Dhcp, DialUp, Monitoring, Net, Security, WLan } from 'huawei-lte-api';
import { expect, onTestFinished, test } from 'vitest';
import { createHilinkFace, createHome, createTestClock, fwaHome, serveFace } from '../../src';
import { driverFor } from './support';

async function serve(options) {
  const home = createHome(fwaHome(), createTestClock());
  const server = await serveFace(createHilinkFace(home, options));
  onTestFinished(() => server.close());
  async function connect(password = home.modem().credential.password) {
    const url = Object.assign(new URL(server.url), { username: 'admin', password });
    const connection = new Connection(url.href, 5000);
    await connection.ready;
    return connection;
  }
  const driver = driverFor({ url: server.url, http: createHttpTransport() }, home);
  return { home, server, connect, driver };
}

test.each([0, 3, 4, 'scram-or-4'])('huawei-lte-api logs in by method %s', async (login) => {
  const { home, connect } = await serve({ login });
  const connection = await connect();
  expect((await new Device(connection).information()).SerialNumber).toBe(home.modem().serial);
  expect((await new Device(connection).signal()).rsrp).toBe(`${home.line().cell.lte.rsrpDbm}dBm`);
  expect((await new Monitoring(connection).status()).ConnectionStatus).toBe('901');
  const onWifi = home.devices().filter(({ active, link }) => active && link === 'wifi');
  expect(await new WLan(connection).hostList()).toHaveLength(onWifi.length);
});

test('it is refused with a wrong password, and by a box that wants SCRAM', async () => {
  await expect((await serve({})).connect('wrong')).rejects.toThrow('108006');
  await expect((await serve({ login: 'scram' })).connect()).rejects.toThrow('108006');
});

test('it sees what our driver changes', async () => {
  const { home, connect, driver } = await serve({ firmware: 'old' });
  const settings = { ssid: "Ann's <R&D>", password: 'north;south9' };
  const { mac } = home.devices().find(({ link, role }) => link === 'wifi' && role !== 'phone');
  await driver.execute({ type: 'wifi', networkId: '0', settings });
  await driver.execute({ type: 'block', mac, blocked: true });

  await driver.close();
  const wlan = new WLan(await connect());
  expect((await wlan.multiBasicSettings()).Ssids.Ssid[0]).toMatchObject({
    WifiSsid: settings.ssid,
    WifiWpapsk: settings.password,
  });
  expect((await wlan.multiMacfilterSettings()).Ssids.Ssid[0]).toMatchObject({
    WifiMacFilterStatus: '2',
    WifiMacFilterMac0: mac.toUpperCase(),
  });
});

test('our driver sees the restart that it asks for', async () => {
  const { home, connect, driver } = await serve({});
  await new Device(await connect()).reboot();
  await home.clock.advance(50_000);
  expect((await driver.read(['modem'])).modem.uptimeS).toBe(50);
});

test('a token works once', async () => {
  const { server } = await serve({ sessions: 'shared' });
  const api = async (path, init) => (await fetch(`${server.url}/api/${path}`, init)).text();
  const [, token] = /<TokInfo>(\w+)</.exec(await api('webserver/SesTokInfo'));
  const logout = () =>
    api('user/logout', {
      method: 'POST',
      headers: { __RequestVerificationToken: token },
      body: '<request><Logout>1</Logout></request>',
    });
  expect(await logout()).toContain('<response>OK</response>');
  expect(await logout()).toContain('<code>125003</code>');
});

test('with shared sessions, a page that sends no cookie logs in and reads', async () => {
  const { server, home } = await serve({ sessions: 'shared' });
  const api = async (path, init) => (await fetch(`${server.url}/api/${path}`, init)).text();
  const hash = (text) => btoa(createHash('sha256').update(text).digest('hex'));
  expect(await api('device/information')).toContain('<error>');
  const [, token] = /<TokInfo>(\w+)</.exec(await api('webserver/SesTokInfo'));
  const Password = hash(`admin${hash(home.modem().credential.password)}${token}`);
  const body = `<?xml version="1.0" encoding="UTF-8"?>
    <request>
      <Username>admin</Username>
      <Password>${Password}</Password>
      <password_type>4</password_type>
    </request>`;
  const headers = { __RequestVerificationToken: token };
  expect(await api('user/login', { method: 'POST', headers, body })).toContain('>OK<');
  for (const path of [
    'device/information',
    'device/signal',
    'dialup/mobile-dataswitch',
    'monitoring/month_statistics',
    'monitoring/status',
    'monitoring/traffic-statistics',
    'net/current-plmn',
    'net/net-mode',
    'wlan/host-list',
    'wlan/multi-basic-settings',
    'wlan/multi-macfilter-settings-ex',
  ]) {
    expect(await api(path)).toContain('<response>');
  }
  expect(await api('system/HostInfo')).toContain('<code>100002</code>');
});

test.each(['fields', 'body'])('a passphrase encrypted by %s crosses a socket', async (secrets) => {
  const { home, driver } = await serve({ secrets });
  await driver.execute({ type: 'wifi', networkId: '0', settings: { password: 'north;south9' } });
  expect(home.networks()[0].password).toBe('north;south9');
});

test('it sees every setting that our driver writes', async () => {
  const { home, connect, driver } = await serve({});
  const { mac, ip } = home.devices()[0];
  const add = {
    protocol: 'UDP',
    externalPort: 3074,
    externalEndPort: 3076,
    internalPort: 88,
    internalClient: ip,
    enabled: true,
    name: 'Console',
  };
  const edits = [
    { type: 'port-forwarding', remove: null, add },
    { type: 'fixed-address', mac, ip },
    { type: 'dns', servers: ['192.0.2.53'] },
    { type: 'network-mode', value: ['4G'] },
    { type: 'band-lock', value: [3, 38] },
    { type: 'antenna', value: 'internal' },
    { type: 'mobile-data', enabled: false },
  ];
  for (const edit of edits) await driver.execute({ type: 'setting', edit });
  await driver.close();

  const connection = await connect();
  expect(JSON.stringify(await new Security(connection).virtualServers())).toContain(
    '"VirtualServerLanEndPort":"90"',
  );
  expect(JSON.stringify(await new Dhcp(connection).staticAddrInfo())).toContain(`"HostIp":"${ip}"`);
  expect(await new Net(connection).netMode()).toMatchObject({
    NetworkMode: '03',
    LTEBand: '2000000004',
  });
  expect(await new Device(connection).antennaSetType()).toMatchObject({ antennasettype: '2' });
  expect(await new DialUp(connection).mobileDataswitch()).toMatchObject({ dataswitch: '0' });
  expect(await new Dhcp(connection).settings()).toMatchObject({
    DnsStatus: '0',
    PrimaryDns: '192.0.2.53',
  });
});
