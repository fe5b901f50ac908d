// The replies here are made up, from what open-source clients and owners report.
import { ALL_PARTS } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { fault, inTurn, readPart, response, scripted } from './support';

const OK = response('OK');
const MAC = '02:00:00:00:00:01';
const OTHER = '02:00:00:00:00:02';
const NAMES = 'wlan/multi-basic-settings';
const FILTER = 'wlan/multi-macfilter-settings';
const TRAFFIC = 'monitoring/traffic-statistics';
const hosts = (...Host) => response({ Hosts: { Host } });
const ssids = (...Ssid) => response({ Ssids: { Ssid } });

describe('devices', () => {
  test.each([
    [hosts({ MacAddress: MAC }), 1],
    [response({ Hosts: '' }), 0],
    ['<response><Hosts>\n</Hosts></response>', 0],
    [hosts({ MacAddress: '' }, { MacAddress: '00:00:00:00:00:00' }), 0],
  ])('a list of one or none is still a list (%#)', async (reply, count) => {
    expect(await readPart('devices', { 'wlan/host-list': reply })).toHaveLength(count);
  });

  test('names, addresses and repeats', async () => {
    const reply = hosts(
      { MacAddress: MAC, Active: 0, HostName: 'stale', Frequency: '5GHz' },
      {
        MacAddress: MAC,
        Active: 1,
        ActualName: 'TV',
        HostName: 'x',
        IpAddress: 'fe80::1;10.0.0.2',
      },
      { MacAddress: OTHER, Active: 0, ActualName: 'unknown', HostName: '007', Frequency: '5GHz' },
    );
    expect(await readPart('devices', { 'lan/HostInfo': reply })).toMatchObject([
      { name: 'TV', ip: '10.0.0.2', active: true, band: null },
      { name: '007', active: false, band: null },
    ]);
  });

  test('emoji in CESU-8, beside Hangul that starts with the same byte', async () => {
    const [before, after] = hosts({ MacAddress: MAC, HostName: '한@&' }).split('@');
    const house = Buffer.from('eda0bcedbfa0', 'hex');
    const reply = Buffer.concat([Buffer.from(before), house, Buffer.from(after)]);
    expect((await readPart('devices', { 'wlan/host-list': reply }))[0].name).toBe('한🏠&');
  });
});

test('0.0.0.0 is no address, for the line or a device', async () => {
  const { line, devices } = await scripted({
    'monitoring/status': response({ ConnectionStatus: 901, WanIPAddress: '0.0.0.0' }),
    'lan/HostInfo': hosts({ MacAddress: MAC, IpAddress: '0.0.0.0;' }),
  }).driver.read(['line', 'devices']);
  expect([line.wanAddress, devices[0].ip]).toEqual([null, null]);
});

describe('blocking', () => {
  const filter = (WifiMacFilterStatus, WifiMacFilterMac0) => ({
    Index: 0,
    WifiMacFilterStatus,
    WifiMacFilterMac0,
    vendor: 'kept',
  });
  async function written(endpoints, blocked) {
    const { driver, sentTo } = scripted({ ...endpoints, [`POST ${FILTER}`]: OK });
    await driver.execute({ type: 'block', mac: MAC, blocked });
    return sentTo(FILTER)[0]?.Ssids.Ssid;
  }

  test('goes on every network, as a deny list', async () => {
    expect(await written({ [FILTER]: ssids(filter(2, OTHER), filter(0, '')) }, true)).toMatchObject(
      [
        {
          WifiMacFilterStatus: '2',
          WifiMacFilterMac0: OTHER,
          WifiMacFilterMac1: MAC,
          vendor: 'kept',
        },
        { WifiMacFilterStatus: '2', WifiMacFilterMac0: MAC },
      ],
    );
  });

  test('neither erases nor enforces what a list that is off still holds', async () => {
    const off = { [FILTER]: ssids(filter(0, OTHER)) };
    await expect(written(off, true)).rejects.toMatchObject({ code: 'list-dormant' });

    const apart = (list) => {
      const Ssid = { Index: 0, [list]: { WifiMacFilterMac0: OTHER } };
      return { ...off, [`${FILTER}-ex`]: response({ enable: 0, Ssids: { Ssid } }) };
    };
    await expect(written(apart('wifimacblacklist'), true)).rejects.toMatchObject({
      code: 'list-dormant',
    });
    expect(await written(apart('wifimacwhitelist'), true)).toMatchObject({
      WifiMacFilterMac0: MAC,
    });
  });

  test('fills as many slots as the modem says that it has', async () => {
    const ten = Array.from({ length: 10 }, (_, n) => [
      `WifiMacFilterMac${n}`,
      `02:00:00:00:01:0${n}`,
    ]);
    const full = { [FILTER]: ssids({ ...filter(2, ''), ...Object.fromEntries(ten) }) };
    await expect(written(full, true)).rejects.toMatchObject({ code: 'list-full' });
    const roomy = { ...full, 'wlan/wifi-feature-switch': response({ wifimaxmacfilternum: 32 }) };
    expect(await written(roomy, true)).toMatchObject({ WifiMacFilterMac10: MAC });
  });

  test("keeps the owner's allow list one", async () => {
    const allowed = { [FILTER]: ssids({ ...filter(1, MAC), WifiMacFilterMac1: OTHER }) };
    expect(await written(allowed, true)).toMatchObject({
      WifiMacFilterStatus: '1',
      WifiMacFilterMac0: OTHER,
      WifiMacFilterMac1: '',
    });
    expect(await written(allowed, false)).toBeUndefined();
    expect(await scripted(allowed).driver.readBlocked('02:00:00:00:00:03')).toBe(true);
  });

  test('reads the newer form of the lists', async () => {
    const Ssid = { Index: 0, wifimacblacklist: { WifiMacFilterMac0: OTHER } };
    const lists = response({ enable: 1, wifimacfilterstatus: 2, Ssids: { Ssid } });
    expect(await written({ [`${FILTER}-ex`]: lists }, true)).toMatchObject({
      WifiMacFilterMac0: OTHER,
      WifiMacFilterMac1: MAC,
    });
  });

  test('is refused for a wired device', async () => {
    const wired = { 'lan/HostInfo': hosts({ MacAddress: MAC, InterfaceType: 'Ethernet' }) };
    await expect(written({ ...wired, [FILTER]: ssids(filter(0, '')) }, true)).rejects.toMatchObject(
      {
        code: 'unsupported',
      },
    );
  });
});

describe('Wi-Fi', () => {
  const ID = 'InternetGatewayDevice.X_Config.Wifi.Radio.1.Ssid.1.';
  const main = { Index: 0, ID, WifiEnable: 1, WifiBroadcast: 1, WifiWpapsk: '', extra: 'kept' };
  const guest = { Index: 1, ID, WifiEnable: 0, wifiisguestnetwork: 1, wifiguestofftime: 4 };
  const names = response({ Ssids: { Ssid: [main, guest] }, DbhoEnable: 1, modify_guest_ssid: 0 });
  const guestOn = { type: 'wifi', networkId: '1', settings: { enabled: true } };

  test('a write keeps unknown elements, and leaves out a blanked password', async () => {
    const { driver, sentTo } = scripted({ [NAMES]: names, [`POST ${NAMES}`]: OK });
    await driver.execute(guestOn);
    const [{ Ssids, ...rest }] = sentTo(NAMES);
    expect(rest).toEqual({ DbhoEnable: '1', modify_guest_ssid: '1', WifiRestart: '1' });
    expect(Ssids.Ssid).toEqual([
      { Index: '0', ID, WifiEnable: '1', WifiBroadcast: '1', extra: 'kept' },
      { Index: '1', ID, WifiEnable: '1', wifiisguestnetwork: '1', wifiguestofftime: '4' },
    ]);
  });

  test.each([
    [fault(100005), 'rejected'],
    [fault(100006), 'rejected'],
    [fault(-1), 'no-answer'],
    ['<response>O', 'no-answer'],
  ])('a write answered with %s is not repeated', async (answer, code) => {
    const { driver, sentTo } = scripted({ [NAMES]: names, [`POST ${NAMES}`]: answer });
    await expect(driver.execute(guestOn)).rejects.toMatchObject({ code });
    expect(sentTo(NAMES)).toHaveLength(1);
    expect((await driver.read(['networks'])).networks[1].enabled).toBe(false);
  });

  test('the line breaks of a reply are not sent back as content', async () => {
    const reply = ssids({ Index: 0, WifiSsid: 'Old' }).replaceAll('><', '>\r\n<');
    const { driver, sentTo } = scripted({ [NAMES]: reply, [`POST ${NAMES}`]: OK });
    await driver.execute({ type: 'wifi', networkId: '0', settings: { ssid: ' New ' } });
    expect(sentTo(NAMES)).toEqual([
      { Ssids: { Ssid: { Index: '0', WifiSsid: ' New ' } }, WifiRestart: '1' },
    ]);
  });

  test('a password secures an open network', async () => {
    const open = ssids({ ...guest, WifiAuthmode: 'OPEN' });
    const { driver, sentTo } = scripted({ [NAMES]: open, [`POST ${NAMES}`]: OK });
    await driver.execute({ type: 'wifi', networkId: '1', settings: { password: 'for-visitors' } });
    expect(sentTo(NAMES)[0].Ssids.Ssid).toMatchObject({
      WifiAuthmode: 'WPA2-PSK',
      WifiWpapsk: 'for-visitors',
    });
  });

  test.each(['', '********'])('the passphrase %j is unknown', async (WifiWpapsk) => {
    const { driver } = scripted({ [NAMES]: ssids({ ...main, WifiWpapsk }) });
    expect(await driver.readPassphrases()).toEqual({});
    expect(await driver.capabilities()).toEqual(['restart', 'wifi']);
  });

  test('without a guest flag no network is the guest one', async () => {
    const reply = ssids({ Index: 0, WifiSsid: 'Home' }, { Index: 1, WifiSsid: 'Guest' });
    expect(await readPart('networks', { [NAMES]: reply })).toMatchObject([
      { band: '2.4', radio: null, main: true },
      { band: '2.4', radio: null, main: false },
    ]);
  });

  test.each([
    [{ WifiAuthmode: 'WPA/WPA2-PSK' }, 'legacy'],
    [{ WifiAuthmode: 'WPA2-PSK', WifiBasicencryptionmodes: 'WEP' }, 'WPA2'],
    [{ WifiAuthmode: 'WPA2-PSK/WPA3-SAE' }, 'mixed'],
    [{ WifiAuthmode: 'AUTO', WifiBasicencryptionmodes: 'WEP128' }, 'legacy'],
    [{ WifiAuthmode: 'OPEN', WifiBasicencryptionmodes: 'NONE' }, 'open'],
    [{ WifiAuthmode: 'WAPI' }, null],
  ])('%o is %s', async (block, security) => {
    expect((await readPart('networks', { [NAMES]: ssids(block) }))[0].security).toBe(security);
  });
});

describe('the session', () => {
  const totals = response({ TotalDownload: 5 });

  test('waits for a busy modem, but not for ever', async () => {
    const soon = await readPart('traffic', { [TRAFFIC]: inTurn(fault(100004), totals) });
    expect(soon.rxBytes).toBe(5);
    const { parts } = await scripted({ [TRAFFIC]: fault(100004) }).driver.read(['traffic']);
    expect(parts.traffic.absent).toBe('unreachable');
  });

  function loggingIn(endpoints, otherwise) {
    let State = -1;
    const turn = (to) => () => ((State = to), OK);
    const user = {
      'user/state-login': () => response({ State, password_type: 0 }),
      'POST user/login': turn(0),
      'POST user/logout': turn(-1),
    };
    return scripted({ ...user, ...endpoints }, otherwise);
  }

  test.each([fault(100003), fault(125003), fault(-1), OK, { status: 405 }])(
    'a box that answers a SCRAM challenge with %j is logged in to the old way',
    async (answer) => {
      const endpoints = { 'POST user/challenge_login': answer, [TRAFFIC]: totals };
      const { driver, sentTo } = loggingIn(endpoints);
      await driver.read(['traffic']);
      expect(sentTo('user/login')).toEqual([
        { Username: 'admin', Password: btoa('on-the-label'), password_type: '0' },
      ]);
    },
  );

  test('a false refusal is retried on a fresh session', async () => {
    const { driver, calls } = loggingIn({ [TRAFFIC]: inTurn(fault(100003), totals) });
    expect((await driver.read(['traffic'])).traffic.rxBytes).toBe(5);
    const posts = calls.filter((call) => /^POST user\/log/.test(call));
    expect(posts).toEqual(['POST user/login', 'POST user/logout', 'POST user/login']);
  });

  test('true refusals cost one more login in all, and then no request', async () => {
    const { driver, calls, sentTo } = loggingIn({ [TRAFFIC]: totals }, fault(100003));
    expect((await driver.read(ALL_PARTS)).parts.devices.absent).toBe('refused');
    expect(sentTo('user/login')).toHaveLength(2);
    calls.length = 0;
    await driver.read(ALL_PARTS);
    expect(calls).toEqual([TRAFFIC]);
  });

  test.each([108001, 108002, 108006, 108007, 115002, 108099])(
    'after error %i the password is not sent again',
    async (code) => {
      const { driver, sentTo } = loggingIn({ 'POST user/login': fault(code) });
      await expect(driver.read(['modem'])).rejects.toThrow(`${code}`);
      await expect(driver.read(['modem'])).rejects.toMatchObject({ code: 'login-refused' });
      expect(sentTo('user/login')).toHaveLength(1);
    },
  );

  test('a home page reached by a redirect means that the feature is missing', async () => {
    const page = '<!DOCTYPE html><html><meta name="csrf_token" content="abc"/></html>';
    const { parts } = await scripted({ 'voice/sipaccount': page }).driver.read(['voice']);
    expect(parts.voice.absent).toBe('unsupported');
  });

  test('an error reply is enough to identify the family', async () => {
    const identity = await scripted({}, fault(125002)).driver.identify();
    expect(identity).toEqual({ model: null, serial: null, mac: null });
  });
});

test('a firmware update waits for the search, and accepts what it finds', async () => {
  const stages = [10, 11, 11, 12].map((stage) => response({ CurrentComponentStatus: stage }));
  const { driver, sentTo } = scripted({
    'online-update/status': inTurn(...stages),
    'POST online-update/check-new-version': OK,
    'POST online-update/ack-newversion': OK,
  });
  await driver.execute({ type: 'firmware' });
  expect(sentTo('online-update/ack-newversion')).toEqual([{ userAckNewVersion: '0' }]);
});

test('a brief identification sends no credential, and the login goes on from it', async () => {
  const { driver, calls } = scripted({
    'webserver/SesTokInfo': response({ SesInfo: 'session', TokInfo: 'token' }),
    'user/state-login': response({ State: 0 }),
    'device/information': response({ DeviceName: 'B535' }),
  });
  await driver.identify({ brief: true });
  expect(calls).toEqual(['webserver/SesTokInfo']);
  await driver.read(['modem'], { brief: true });
  expect(calls).toEqual(['webserver/SesTokInfo', 'user/state-login', 'device/information']);
});
