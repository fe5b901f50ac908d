import { ALL_PARTS, MINUTE, ModemError } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { response, scripted } from './hilink/support.js';
import { fault, list, scriptedModem, wifiActions, withHosts, withMesh } from './tr064/support.js';

function timeOut() {
  throw new ModemError('no-answer', 'no answer within 8 s');
}
const mac = (index) => `02:00:00:00:01:0${index}`;
const host = (index, more) => ({ MACAddress: mac(index), Active: 1, ...more });

describe('tr064', () => {
  const LINK = { WANAccessType: 'Ethernet', PhysicalLinkStatus: 'Up' };
  const HOSTS = [host(1), host(2, { 'X_AVM-DE_Model': 'FRITZ!Repeater 1200' })];
  const BY_ENTRY = {
    'Hosts#GetHostNumberOfEntries': { HostNumberOfEntries: 3 },
    'Hosts#GetGenericHostEntry': ({ args }) =>
      args.NewIndex === '1' ? '<s:Env' : host(args.NewIndex),
  };

  function homeWith(changes = {}) {
    const { files, actions } = withMesh('{"nodes":[]}', withHosts(list(HOSTS)));
    const modem = scriptedModem({
      files,
      actions: {
        ...actions,
        ...wifiActions(),
        'DeviceInfo#GetInfo': { UpTime: 500 },
        'WANCommonInterfaceConfig#GetCommonLinkProperties': LINK,
        'igd:WANCommonInterfaceConfig#GetAddonInfos': { ByteReceiveRate: 7 },
        'WANPPPConnection#GetInfo': { ConnectionStatus: 'Connected' },
        ...changes,
      },
    });
    modem.stall = (path) => Object.defineProperty(modem.files, path, { get: timeOut });
    return modem;
  }

  test('a slow mesh list loses only the signals, and is not waited for again at once', async () => {
    const modem = homeWith();
    modem.stall('/mesh?sid=1');
    const asked = () => modem.urls.filter((url) => url.includes('/mesh')).length;
    for (const [now, times] of [
      [0, 1],
      [MINUTE - 1, 1],
      [MINUTE, 2],
    ]) {
      modem.now = now;
      expect(await modem.driver.read(ALL_PARTS)).toMatchObject({
        line: { online: true },
        devices: [{ mac: mac(1) }],
        repeaters: [{ id: mac(2), online: true }],
      });
      expect(asked()).toBe(times);
    }
  });

  test('without the mesh list, a home is not said to have no repeaters', async () => {
    const modem = homeWith();
    modem.files['/hosts?sid=1'] = list([host(1)]);
    modem.stall('/mesh?sid=1');
    const { repeaters, parts } = await modem.driver.read(['devices', 'repeaters']);
    expect([repeaters, parts.repeaters.absent]).toEqual([null, 'unreachable']);
  });

  test.each([
    ['slow', (modem) => modem.stall('/hosts?sid=1')],
    ['broken', (modem) => (modem.files['/hosts?sid=1'] = '<List><Item>')],
  ])('a %s host file gives way to the entries that can be read', async (_how, spoil) => {
    const modem = homeWith(BY_ENTRY);
    spoil(modem);
    expect((await modem.read('devices')).map((device) => device.mac)).toEqual([mac(0), mac(2)]);
  });

  test('an unescaped & in a name, or an odd mesh node, loses nothing else', async () => {
    const modem = homeWith();
    modem.files['/hosts?sid=1'] = list([host(1, { HostName: 'R&D' })]).replace('&amp;', '&');
    modem.files['/mesh?sid=1'] = JSON.stringify({
      nodes: [{ uid: 'a', mesh_role: 'master' }, { uid: 7 }, { uid: 'b', mesh_role: 'slave' }],
    });
    expect(await modem.driver.read(['devices', 'repeaters'])).toMatchObject({
      devices: [{ name: 'R&D' }],
      repeaters: [{ id: 'b' }],
    });
  });

  test('a slow first reply loses only its part', async () => {
    const { parts, line } = await homeWith({ 'DeviceInfo#GetInfo': timeOut }).driver.read(
      ALL_PARTS,
    );
    expect([parts.modem.absent, line.online]).toEqual(['unreachable', true]);
  });

  test.each([
    [LINK, 'up'],
    [fault(401), null],
  ])('a refused link comes from UPnP, and leaves the session', async (gateway, state) => {
    const modem = homeWith({
      'WANCommonInterfaceConfig#GetCommonLinkProperties': fault(606),
      'igd:WANCommonInterfaceConfig#GetCommonLinkProperties': gateway,
    });
    expect(await modem.read('line')).toMatchObject({ state, online: true });
  });

  test('a broken network loses only itself, and no other takes its place as main', async () => {
    const info = wifiActions()['WLANConfiguration#GetInfo'];
    const GetInfo = (call) => (call.number === 2 ? '<s:Env' : info(call));
    const networks = await homeWith({ 'WLANConfiguration#GetInfo': GetInfo }).read('networks');
    expect(networks.map(({ band, main }) => `${band} ${main}`)).toEqual([
      '2.4 true',
      '5 false',
      'guest true',
    ]);
  });

  test('a modem that has gone silent fails the read, and the pulse after one request', async () => {
    const modem = homeWith();
    await modem.driver.read(ALL_PARTS);
    modem.actions = new Proxy({}, { get: () => timeOut });
    modem.urls.length = 0;
    await expect(modem.driver.pulse()).rejects.toMatchObject({ code: 'no-answer' });
    expect(modem.urls).toHaveLength(1);
    // Its description still comes, but nothing else.
    await expect(modem.driver.read(ALL_PARTS)).rejects.toMatchObject({ code: 'no-answer' });
  });
});

describe('hilink', () => {
  const ENDPOINTS = {
    'monitoring/status': response({ ConnectionStatus: 901 }),
    'lan/HostInfo': timeOut,
    'wlan/host-list': response({ Hosts: { Host: { MacAddress: mac(1) } } }),
    'wlan/multi-basic-settings': timeOut,
    'wlan/basic-settings': response({ WifiSsid: 'first' }),
  };

  test('a slow list gives way to the older one, but slow settings to no other layout', async () => {
    const { driver, calls } = scripted(ENDPOINTS);
    expect(await driver.read(['networks', 'line'])).toMatchObject({
      line: { online: true },
      networks: null,
      parts: { networks: { absent: 'unreachable' } },
    });
    expect(calls.filter((path) => path === 'wlan/multi-basic-settings')).toHaveLength(1);
    expect((await driver.read(['devices'])).devices).toMatchObject([{ mac: mac(1) }]);
  });

  test('a silent modem fails the read', async () => {
    const { driver } = scripted({ ...ENDPOINTS, 'device/basic_information': timeOut });
    await expect(driver.read(['networks', 'line'])).rejects.toMatchObject({ code: 'no-answer' });
  });
});
