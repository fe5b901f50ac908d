import { exactButton } from './support/button.js';
import { expect, shown, test } from './support/fixtures.js';
import {
  card,
  confirmChange,
  field,
  networksOf,
  scanScreen,
  sheet,
  SLOW,
  switchNetwork,
} from './support/wifi.js';

const away = { phone: 'away' };
const timeLimit = (page) => page.getByRole('button', { name: /^Time limit/ });

async function chooseLimit(page, name) {
  await timeLimit(page).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

test("warns before switching off this phone's band, and the last band", async ({
  page,
  signIn,
}) => {
  await signIn('family', { technology: 'FWA', path: '/modem/wifi' });
  await card(page, '5').getByRole('switch').click();
  await expect(sheet(page).getByText(/This phone (will|may) lose the Wi-Fi/)).toBeVisible();
  await exactButton(sheet(page), 'Close').click();

  await switchNetwork(page, '2.4', false);
  await expect(card(page, '2.4').getByRole('button', { name: 'Share QR' })).toHaveCount(0);
  await card(page, '5').getByRole('switch').click();
  await expect(sheet(page).getByText('No Wi-Fi will be left')).toBeVisible();
});

test('with Wi-Fi off as a whole there is no code, and a band switches it on again', async ({
  page,
  signIn,
}) => {
  const switches = { ...away, 'home-fault': 'wifi-off' };
  await signIn('home', { switches, path: '/modem/qr?band=guest' });
  await expect(shown(page, 'Guest Wi-Fi is off')).toBeVisible();
  await page.goto('/modem/wifi');
  await expect(shown(page, 'Your Wi-Fi is off.')).toBeVisible(SLOW);
  await expect(exactButton(page, 'Share QR')).toBeDisabled();
  await expect(card(page, 'guest').getByRole('switch')).toBeDisabled();
  await switchNetwork(page, '2.4', true);
  await expect(shown(page, 'Your Wi-Fi is on.')).toBeVisible();
});

test('guest Wi-Fi counts down, takes a new limit, and ends on time', async ({
  page,
  demo,
  signIn,
}) => {
  const line = await signIn('home', { path: '/modem/guest' });
  await chooseLimit(page, '24 hours');
  await switchNetwork(page, 'guest', true);
  await expect(page.getByRole('timer')).toHaveText(/^23:5\d:\d\d$/);

  await chooseLimit(page, '1 hour');
  await expect(shown(page, 'The new time limit is set')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^0:5\d:\d\d$/);

  await line.flip('clock', 3600);
  await expect(shown(page, 'Guest Wi-Fi is off.')).toBeVisible(SLOW);
  // The hour has also ended the first sign-in's token.
  expect((await networksOf(await demo.line('home'))).guest.enabled).toBe(false);
});

test('no time limit is offered where nothing could enforce it', async ({ page, signIn }) => {
  const switches = { management: 'none' };
  await signIn('family', { technology: 'FTTC', switches, path: '/modem/guest' });
  await switchNetwork(page, 'guest', true);
  await expect(shown(page, 'No time limit can be set')).toBeVisible();
  await expect(timeLimit(page)).toHaveCount(0);
});

test('optimising shows each channel before and after, then finds nothing better', async ({
  page,
  signIn,
}) => {
  const switches = { 'home-fault': 'crowded-channel' };
  const line = await signIn('home', { switches, path: '/modem/wifi' });
  const before = (await networksOf(line))['2.4'].channel;
  await exactButton(page, 'Optimise').click();
  await confirmChange(page, 'Optimise', 'Channels optimised', { stay: true });
  const after = (await networksOf(line))['2.4'].channel;
  expect(after).not.toBe(before);
  await expect(sheet(page).getByTestId('channel-2.4')).toContainText(
    `BeforeChannel ${before}AfterChannel ${after}`,
  );
  await exactButton(sheet(page), 'Done').click();

  await exactButton(page, 'Optimise').click();
  await confirmChange(page, 'Optimise', 'Already on the best channel');
});

test('a fixed channel and a security mode are saved, and a modem with no scan optimises by itself', async ({
  page,
  signIn,
}) => {
  const switches = { management: 'none' };
  await signIn('family', { technology: 'FTTC', switches, path: '/modem/wifi' });
  await card(page, '2.4').getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: /^Channel/ }).click();
  await page.getByRole('radio', { name: '9', exact: true }).click();
  await page.getByRole('button', { name: /^Security/ }).click();
  await page.getByRole('radio', { name: 'WPA2 + WPA3' }).click();
  await exactButton(page, 'Save').click();
  await confirmChange(page, 'Save changes', 'Wi-Fi saved');
  await expect(card(page, '2.4')).toContainText('SecurityWPA2 + WPA3Channel9');

  await exactButton(page, 'Optimise').click();
  await confirmChange(page, 'Optimise', 'Channels optimised');
  await expect(card(page, '2.4')).toContainText(/Channel\d+, automatic/);
});

test('an unknown password is asked for, dated, and never guessed for a code', async ({
  page,
  signIn,
}) => {
  await signIn('family', { technology: 'ADSL', path: '/modem/wifi' });
  await expect(card(page, '5')).toContainText('Not known');
  await exactButton(page, 'Share QR').click();
  await expect(shown(page, 'The code needs the password')).toBeVisible();
  await exactButton(page, 'Enter the password').click();
  await field(page, 'Current password').fill('basil-kitchen-1954');
  await exactButton(page, 'Keep this password').click();
  await expect.poll(() => scanScreen(page)).toBe('WIFI:T:WPA;S:Casa Nonna;P:basil-kitchen-1954;;');

  await page.goto('/modem/wifi');
  await expect(card(page, '5')).toContainText(/Entered by you on \d+ \w+, \d\d:\d\d/);
  await expect(card(page, 'guest')).toContainText('Not known');
});

test('a restore asks for the password that its backup lacks before it writes', async ({
  page,
  signIn,
}) => {
  const line = await signIn('family', { technology: 'ADSL', path: '/modem/backups' });
  await expect(shown(page, 'No backups yet')).toBeVisible();
  await expect(shown(page, 'We do not know the password of 2.4 GHz and 5 GHz')).toBeVisible();
  await exactButton(page, 'Back up now').click();
  await expect(page.getByTestId('backup')).toHaveCount(1);

  await line.flip('modem', 'replace');
  await page.goto('/modem/wifi');
  await exactButton(page, 'No, thanks').click(SLOW);
  await exactButton(page, 'Backup and restore').click();
  await page.getByTestId('backup').click();
  await expect(field(page, 'Password of “Casa Nonna”')).toBeVisible();
  await expect(exactButton(sheet(page), 'Restore')).toBeDisabled();
  await field(page, 'Password of “Casa Nonna”').fill('basil-kitchen-1954');
  await confirmChange(page, 'Restore', 'Wi-Fi restored');
  expect((await networksOf(line))['5'].ssid).toBe('Casa Nonna');

  await expect(page.getByTestId('backup')).toHaveCount(3);
  await page.getByRole('button', { name: 'Delete the backup' }).last().click();
  await exactButton(page, 'Delete').click();
  await expect(shown(page, 'Made by you')).toHaveCount(0);
});

test('a restore that weakens security needs agreement', async ({ page, signIn }) => {
  await signIn('home', { switches: away, path: '/modem/backups' });
  await exactButton(page, 'Back up now').click();
  await expect(page.getByTestId('backup')).toHaveCount(1);
  await page.goto('/modem/wifi-edit?band=5');
  await page.getByRole('button', { name: /^Security/ }).click();
  await page.getByRole('radio', { name: /^WPA3/ }).click();
  await exactButton(page, 'Save').click();
  await confirmChange(page, 'Save changes', 'Wi-Fi saved');

  await page.goto('/modem/backups');
  await page.getByTestId('backup').filter({ hasText: 'Made by you' }).click();
  await expect(sheet(page).getByText('5 GHz: WPA2 instead of WPA3')).toBeVisible();
  await expect(exactButton(sheet(page), 'Restore')).toBeDisabled();
  await sheet(page).getByRole('switch', { name: 'Accept the weaker security' }).click();
  await confirmChange(page, 'Restore', 'Wi-Fi restored');
});

test('with the line cut, Wi-Fi is still changed at home', async ({ page, signIn }) => {
  const line = await signIn('home', { path: '/modem/wifi' });
  await expect(card(page, '6').getByTestId('wifi-password')).toBeVisible();
  await expect(card(page, '6')).not.toContainText('Our copy from');
  await line.flip('line', 'cut');
  await page.reload();
  await switchNetwork(page, '6', false);
});

test('offline, the settings are dated, actions are off, and the code can still be shown', async ({
  page,
  context,
  signIn,
}) => {
  await signIn('home', { switches: away, path: '/modem/wifi' });
  await expect(card(page, '5')).toContainText(/Our copy from \d+ \w+.+may have changed/);
  await expect(card(page, '5').getByRole('switch')).toBeEnabled();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toMatch(/snapshot/);

  await context.route('**', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  );
  await page.reload();
  await expect(shown(page, /Showing data from \d+ \w+/)).toBeVisible();
  await expect(card(page, '5').getByRole('switch')).toBeDisabled();
  for (const name of ['Optimise', 'Name and password', 'Edit, 5 GHz']) {
    await expect(exactButton(page, name)).toBeDisabled();
  }
  await exactButton(page, 'Share QR').click();
  await expect.poll(() => scanScreen(page)).toBe('WIFI:T:WPA;S:Casa Rossi;P:olive-terrace-4821;;');
  await page.goto('/modem/backups');
  await expect(exactButton(page, 'Back up now')).toBeDisabled();
});
