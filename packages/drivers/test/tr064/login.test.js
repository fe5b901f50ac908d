import { expect, test } from 'vitest';
import { fault, scriptedModem } from './support.js';

const CHALLENGE = fault(503, {
  'h:Challenge': { Nonce: 'F758BE72FB999CEA', Realm: 'F!Box SOAP-Auth' },
});
const guarded = ({ header }) => (header.ClientAuth ? { UpTime: 1 } : CHALLENGE);

test("the proof matches the maker's example, and every call carries a login header", async () => {
  const modem = scriptedModem({
    credential: { username: 'admin', password: 'gurkensalat' },
    actions: { 'DeviceInfo#GetInfo': guarded },
  });
  await modem.read('modem');
  expect(modem.calls[0].header).toEqual({ InitChallenge: { UserID: 'admin' } });
  expect(modem.calls[1].header.ClientAuth.Auth).toBe('b4f67585f22b0af7c4615db5a18faa14');
  expect(modem.calls.every(({ header }) => header)).toBe(true);
});

test('a refused password is sent once, however many calls wait', async () => {
  const modem = scriptedModem({ actions: { 'DeviceInfo#GetInfo': CHALLENGE } });
  const results = await Promise.allSettled([
    modem.read('modem'),
    modem.read('modem'),
    modem.read('line'),
  ]);
  expect(results.map(({ reason }) => reason.code)).toEqual(Array(3).fill('login-refused'));
  expect(modem.calls.filter(({ header }) => header.ClientAuth)).toHaveLength(1);
});

test('with no credential, a challenge asks for one', async () => {
  const modem = scriptedModem({ credential: null, actions: { 'DeviceInfo#GetInfo': guarded } });
  await expect(modem.read('modem')).rejects.toMatchObject({ code: 'login-required' });
});

test('HTTP 503 is a locked login', async () => {
  const modem = scriptedModem({
    actions: { 'DeviceInfo#GetInfo': { status: 503, text: '<html></html>' } },
  });
  await expect(modem.read('modem')).rejects.toMatchObject({ code: 'login-locked' });
});

test.each([
  [
    '<Username last_user="1">ann</Username><Username last_user="0">fritz4821</Username>',
    'fritz4821',
  ],
  ['<Username last_user="0">ann</Username><Username last_user="1">b&amp;b</Username>', 'b&b'],
  ['<Username>ann</Username><Username>bob</Username>', 'ann'],
  ['', 'dslf-config'],
])('with only a password, the user is chosen from %s', async (users, user) => {
  const modem = scriptedModem({
    credential: { username: null, password: 'secret' },
    actions: {
      'LANConfigSecurity#X_AVM-DE_GetUserList': { X_UserList: `<List>${users}</List>` },
      'DeviceInfo#GetInfo': guarded,
    },
  });
  await modem.read('modem');
  expect(modem.calls.at(-1).header.ClientAuth.UserID).toBe(user);
});
