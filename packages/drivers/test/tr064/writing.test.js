import { ModemError } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { fault, scpd, scriptedModem, wifi, wifiActions } from './support.js';

const failure = (work) =>
  work.then(
    () => expect.unreachable(),
    (error) => error,
  );
const lost = () => {
  throw new ModemError('no-answer', 'the connection failed');
};

describe('Wi-Fi', () => {
  test('switching the guest on changes its service and no radio', async () => {
    const modem = scriptedModem({ actions: wifiActions() });
    const guest = (await modem.read('networks')).find(({ band }) => band === 'guest');
    await modem.driver.execute({ type: 'wifi', networkId: guest.id, settings: { enabled: true } });
    expect(modem.writes()).toMatchObject([
      { number: 4, action: 'SetEnable', args: { NewEnable: '1' } },
    ]);
  });

  test('a password is sent with all six arguments, before the name and the switch', async () => {
    const modem = scriptedModem({ actions: wifiActions() });
    await modem.driver.execute(
      wifi(4, { enabled: true, ssid: `Ann's <R&D>`, password: ' 0070 "&" ' }),
    );
    const [keys, name, enable] = modem.writes();
    expect(keys.args).toEqual({
      NewWEPKey0: '',
      NewWEPKey1: '',
      NewWEPKey2: '',
      NewWEPKey3: '',
      NewPreSharedKey: 'AB'.repeat(32),
      NewKeyPassphrase: ' 0070 "&" ',
    });
    expect(name.args).toEqual({ NewSSID: `Ann's <R&D>` });
    expect(enable.action).toBe('SetEnable');
  });

  test('settings that the modem has already are not written', async () => {
    const modem = scriptedModem({ actions: wifiActions() });
    await modem.driver.execute(
      wifi(1, { ssid: 'net1', security: 'WPA2', enabled: true, channel: 'auto' }),
    );
    expect(modem.writes()).toEqual([]);
  });

  test('a password for an open network closes it', async () => {
    const modem = scriptedModem({ actions: wifiActions({ BeaconType: 'None' }) });
    await modem.driver.execute(wifi(1, { password: 'new password' }));
    expect(modem.writes()).toMatchObject([
      { action: 'SetSecurityKeys' },
      { action: 'SetBeaconType', args: { NewBeaconType: '11i' } },
    ]);
  });

  test.each([
    ['auto', '0'],
    [6, '6'],
  ])('channel %s is written as %s', async (channel, NewChannel) => {
    const channels = { PossibleChannels: '1,6,11', X_AutoChannelEnabled: Number(channel === 6) };
    const modem = scriptedModem({
      actions: { ...wifiActions(), 'WLANConfiguration#GetChannelInfo': channels },
    });
    await modem.driver.execute(wifi(1, { channel }));
    expect(modem.writes()).toMatchObject([{ action: 'SetChannel', args: { NewChannel } }]);
  });

  test.each([
    [1, ['X_AVM-DE_SetWLANGlobalEnable']],
    [4, []],
  ])('with Wi-Fi off as a whole, switching on network %i sends %j', async (number, sent) => {
    const actions = {
      ...wifiActions({ Enable: 1, X_WLANGlobalEnable: 0 }),
      'WLANConfiguration#X_AVM-DE_SetWLANGlobalEnable': {},
    };
    const modem = scriptedModem({ actions });
    await modem.driver.execute(wifi(number, { enabled: true }));
    expect(modem.writes().map(({ action }) => action)).toEqual(sent);
  });

  test.each([{ ssid: 'caffè' }, { ssid: 'cafecafe' }, { security: 'WPA3' }, { channel: 14 }])(
    '%o is rejected before the password is written',
    async (settings) => {
      const modem = scriptedModem({
        actions: wifiActions({ AllowedCharsSSID: 'acef', MaxCharsSSID: 6 }),
      });
      const error = await failure(
        modem.driver.execute(wifi(1, { password: 'new password', ...settings })),
      );
      expect([error.code, modem.writes()]).toEqual(['rejected', []]);
    },
  );

  test.each([
    [402, 'rejected'],
    [606, 'forbidden'],
    [803, 'rejected'],
    [820, 'busy'],
    [866, 'confirm-at-modem'],
    [867, 'confirm-at-modem'],
    [868, 'confirm-at-modem'],
  ])('fault %i fails as %s, naming no secret', async (number, code) => {
    const modem = scriptedModem({
      actions: { ...wifiActions(), 'WLANConfiguration#SetSecurityKeys': fault(number) },
    });
    const error = await failure(modem.driver.execute(wifi(1, { password: 'new password' })));
    expect([error.code, modem.writes().length]).toEqual([code, 1]);
    expect(error.message).not.toContain('new password');
  });

  test('a refusal after the password was written does not claim that nothing changed', async () => {
    const modem = scriptedModem({
      actions: { ...wifiActions(), 'WLANConfiguration#SetSSID': fault(803) },
    });
    const error = await failure(
      modem.driver.execute(wifi(1, { ssid: 'new', password: 'new password' })),
    );
    expect(error.code).toBe('no-answer');
  });

  test.each([
    [scpd('SetSSID', 'GetInfo'), 'apps-disabled'],
    [scpd('GetInfo'), 'unsupported'],
  ])('fault 401 is read against the action list', async (actionList, code) => {
    const modem = scriptedModem({
      files: { '/WLANConfiguration.xml': actionList },
      actions: { ...wifiActions(), 'WLANConfiguration#SetSSID': fault(401) },
    });
    expect((await failure(modem.driver.execute(wifi(1, { ssid: 'new' })))).code).toBe(code);
  });
});

describe('a restart', () => {
  test.each([
    ['the login is lost', lost, {}, 'unreachable', 0],
    ['its reply is lost', {}, lost, 'no-answer', 1],
    ['its reply is garbled', {}, '<s:Envelope><s:Bo', 'no-answer', 1],
    ['apps are shut out', {}, fault(401), 'apps-disabled', 1],
  ])('says what is known when %s', async (_case, info, reboot, code, sent) => {
    const modem = scriptedModem({
      actions: { 'DeviceInfo#GetInfo': info, 'DeviceConfig#Reboot': reboot },
    });
    const error = await failure(modem.driver.execute({ type: 'restart' }));
    expect([error.code, modem.writes().length]).toEqual([code, sent]);
  });
});

test.each([
  [{ UpgradeAvailable: 1, X_UpdateState: 'Started' }, 'busy', []],
  [{ UpgradeAvailable: 0 }, 'rejected', ['X_AVM-DE_CheckUpdate']],
  [{ UpgradeAvailable: 1 }, 'rejected', ['X_AVM-DE_DoUpdate']],
])('an update that does not start, from %o, fails as %s', async (info, code, sent) => {
  const modem = scriptedModem({
    actions: {
      'UserInterface#GetInfo': info,
      'UserInterface#X_AVM-DE_DoUpdate': { X_UpdateState: 'Error' },
    },
  });
  expect((await failure(modem.driver.execute({ type: 'firmware' }))).code).toBe(code);
  expect(modem.writes().map(({ action }) => action)).toEqual(sent);
});

test.each([{ IPAddress: '' }, { IPAddress: '0.0.0.0' }, fault(714)])(
  'a device with no address is not blocked',
  async (entry) => {
    const modem = scriptedModem({ actions: { 'Hosts#GetSpecificHostEntry': entry } });
    const error = await failure(
      modem.driver.execute({ type: 'block', mac: '02:00:00:00:01:01', blocked: true }),
    );
    expect([error.code, modem.writes()]).toEqual(['no-address', []]);
  },
);
