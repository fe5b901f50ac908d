// The specification's acceptance checks. Each finds the demo as the ones before it left it.
import { expect } from 'vitest';
import { signIn, test } from './support/fixtures.js';
import { scanScreen } from './support/qr.js';

const SIGNAL_TEST = /4G\/5G signal test/;

async function open(phone, path) {
  await phone.openLink(path);
  await phone.settle();
}

test('1, 3 and 4: Home is Local, FTTH has no signal test, a short password is refused', async ({
  phone,
  demo,
}) => {
  const { modem } = await (await demo.line('home')).call('GET', '/snapshot');
  await signIn(phone, 'home', { mode: 'Local' });
  await phone.see(modem.model);

  await open(phone, '/modem/line-tests');
  await phone.see('Start speed test');
  expect(phone.shows(SIGNAL_TEST)).toBe(false);

  await open(phone, '/modem/wifi');
  await phone.tap('Edit, 5 GHz');
  await phone.type('Password', 'abc12345');
  await phone.until('Save', () => phone.canTap('Save'));
  await phone.type('Password', 'abc1234');
  await phone.see(/Too short: use at least 8 characters/);
  expect(phone.canTap('Save')).toBe(false);
});

test('2 and 3: on mobile data USB asks for the Wi-Fi, and FWA has the signal test', async ({
  phone,
  demo,
}) => {
  await (await demo.line('family', 'FWA')).flip('phone', 'away');
  await phone.useNetwork('CELLULAR');
  await signIn(phone, 'family', { line: /FWA/, mode: 'Remote' });
  await open(phone, '/modem/usb');
  await phone.see('Connect to your Wi-Fi');
  await open(phone, '/modem/line-tests');
  await phone.see(SIGNAL_TEST);
});

test("5: the guest network's code holds the exact WIFI string", async ({ phone }) => {
  await signIn(phone, 'home');
  await open(phone, '/modem/guest');
  await phone.tap({ role: 'switch' }, 'Switch on');
  await phone.see('Wi-Fi saved');
  await phone.tap('Done', /^Share QR/);
  await phone.see(/^QR code/);
  expect(scanScreen(phone)).toBe('WIFI:T:WPA;S:Casa Rossi Guest;P:welcome-in-2468;;');

  await phone.tap('Share image');
  await phone.until('the share sheet', () => phone.callsTo('ExpoSharing.shareAsync').length);
});

test('7: a phone put in "Kitchen" is shown there', async ({ phone }) => {
  await signIn(phone, 'home');
  await open(phone, '/modem/floor-plan');
  await phone.see('Draw your first room');
  await phone.tap('Add a room');
  await phone.type('Name', 'Kitchen');
  await phone.tap('Save', 'List view', /Giulias iPhone/, 'Kitchen', 'Room view');
  const inRoom = ({ ancestors }) => ancestors.some(({ props }) => props.testID === 'room');
  const roomCard = () =>
    phone
      .views()
      .filter(inRoom)
      .map(({ props }) => props.text)
      .join(' ');
  await phone.until('the phone in its room', () => /Kitchen.*Giulias iPhone/.test(roomCard()));
});

test('8: a business has only Diagnose line and My reports', async ({ phone }) => {
  await signIn(phone, 'office', { kind: 'Business' });
  await phone.tap('Support');
  await phone.see('Available for residential accounts');
  const items = ['Diagnose line', 'Diagnose TV', 'Outages', 'My reports', 'Assistant'];
  expect(items.filter(phone.shows)).toEqual(items);
  expect(items.filter(phone.canTap)).toEqual(['Diagnose line', 'My reports']);
});

test('9 and 10: a second report opens the first, whose progress is pushed', async ({
  phone,
  demo,
}) => {
  const line = await demo.line('home');
  for (const state of ['open', 'in_progress']) await line.flip('ticket', state);
  await signIn(phone, 'home');
  await phone.tap('Support', 'Diagnose line', 'No, report it');
  await phone.type('Describe the problem', 'Now it drops in the morning too');
  await phone.tap('Send report');
  await phone.see(/You already have a report for this service/);
  expect(await line.call('GET', '/tickets')).toHaveLength(1);

  await line.flip('ticket', 'scheduled');
  await phone.see(/will visit/);
  await phone.until('the notification', () => phone.device.tray.size);
  expect([...phone.device.tray.values()]).toMatchObject([{ body: 'A visit has been scheduled.' }]);
});

test('12: in airplane mode Home shows its cache with a time, also after a cold start', async ({
  phone,
  demo,
}) => {
  const { modem } = await (await demo.line('home')).call('GET', '/snapshot');
  await signIn(phone, 'home');
  await phone.until('Restart', () => phone.canTap('Restart'));
  await phone.until('the cache', () => [...phone.device.disk.keys()].join().includes('snapshot'));

  for (const step of [() => phone.useNetwork('NONE'), () => phone.launch()]) {
    await step();
    for (const text of ['Offline', modem.model, /\d\d:\d\d/, 'Restart']) await phone.see(text);
    expect(['Restart', 'Update firmware'].filter(phone.canTap)).toEqual([]);
  }
});

test('6: a restore onto a modem with no 6 GHz applies the rest and lists it', async ({
  phone,
  demo,
}) => {
  const line = await demo.line('home');
  await signIn(phone, 'home');
  await open(phone, '/modem/wifi');
  await phone.tap('Backup and restore', 'Back up now');
  await phone.see(/Made by you/);

  await line.flip('modem', 'replace');
  phone.launch();
  await phone.see('Restart');
  await open(phone, '/modem/wifi');
  await phone.tap('Review and restore', 'Restore');
  await phone.see('Wi-Fi restored');
  await phone.see(/Skipped: 6 GHz/);

  const { networks } = await line.call('GET', '/snapshot?wake=now');
  const restored = networks.filter(({ ssid }) => ssid === 'Casa Rossi').map(({ band }) => band);
  expect(restored.sort()).toEqual(['2.4', '5']);
});

test('11: a restart fails with Retry after 5 silent minutes', async ({ phone, demo }) => {
  const failure = /did not come back within 5 minutes/;
  await (await demo.line('family', 'FTTC')).flip('restart', 'silent');
  await signIn(phone, 'family', { line: /FTTC/ });
  await phone.tap('Restart', 'Restart');
  const isReboot = ({ headers }) => /#Reboot/.test(Object.values(headers).join());
  await phone.until('the command', () => phone.requests.some(isReboot));
  expect(phone.callsTo('RNBackgroundActions.start')).toHaveLength(1);

  await phone.skip(200_000);
  await phone.settle();
  expect(phone.shows(failure)).toBe(false);
  await phone.skip(100_000);
  await phone.see(failure);
  await phone.see('Retry');
});
