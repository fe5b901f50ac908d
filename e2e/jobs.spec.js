// What a customer opens the app for, across the screens that have to agree on it.
import { button, exactButton } from './support/button.js';
import { expect, modeBadge, shown, test, title, verdict } from './support/fixtures.js';
import { confirmWith, restart } from './support/operations.js';

test('a HiLink modem read alone owns up to what it cannot see', async ({ page, signIn }) => {
  const switches = { management: 'none', 'home-fault': 'weak-device' };
  await signIn('family', { technology: 'FWA', switches });
  await expect(verdict(page)).toContainText(/Not checked: .*whether websites can be found/);
});

test('a full line shows beside weak Wi-Fi, and explains the TV', async ({ page, signIn }) => {
  const line = await signIn('home');
  await expect(verdict(page)).toContainText('Bedroom TV has a weak Wi-Fi signal');
  await page.goto('/support/tv');
  await expect(shown(page, 'A TV has a weak Wi-Fi signal')).toBeVisible();

  await line.flip('home-fault', 'saturating-device');
  await line.flip('clock', 600);
  await exactButton(page, 'Check again').click();
  await expect(shown(page, 'Your line is full')).toBeVisible();
  await page.getByRole('tab', { name: 'Modem' }).click();
  await expect(verdict(page)).toContainText(/is filling the line|using your whole line/);
});

test('away from home, a line that has just filled is traced from Home to a device', async ({
  page,
  signIn,
}) => {
  const switches = { phone: 'away', 'home-fault': 'saturating-device' };
  await signIn('family', { technology: 'FWA', switches });
  const culprit = 'LG webOS TV is filling the line.';
  await expect(verdict(page)).toContainText(culprit, { timeout: 70_000 });

  await exactButton(page, 'Devices').click();
  await expect(shown(page, `${culprit} No device has weak Wi-Fi.`)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Now' })).toBeChecked();
  await page.getByLabel('Search devices').fill('Chromecast');
  await page.getByTestId('device-row').filter({ hasText: 'Chromecast' }).click();
  await button(page, culprit).click();
  await expect(title(page)).toHaveText('LG webOS TV');
  await expect(shown(page, 'It is filling the line')).toBeVisible();
});

test('a restart takes the verdict’s place on Home and Line', async ({ page, signIn }) => {
  const line = await signIn('home');
  await expect(modeBadge(page)).toContainText('Local');
  await restart(page);
  const notice = shown(page, 'We will tell you when it is back');
  await expect(notice).toBeVisible();
  await exactButton(page, 'Line').click();
  await expect(page).toHaveURL(/line$/);
  await expect(notice).toBeVisible();
  await expect(verdict(page)).toHaveCount(0);

  await line.flip('clock', 60);
  await expect(shown(page, 'Your modem is back')).toBeVisible();
  await expect(verdict(page)).toBeVisible();
});

test('a wired device that HiLink cannot block goes by the backend', async ({ page, signIn }) => {
  const line = await signIn('family', { technology: 'FWA', path: '/modem/devices' });
  await page.getByTestId('device-row').filter({ hasText: 'ThinkPad T14', visible: true }).click();
  await exactButton(page, 'Block').click();
  await confirmWith(page, 'Block');
  await expect(shown(page, 'Blocked until you unblock it.')).toBeVisible();

  await page.reload();
  await exactButton(page, 'Unblock').click();
  await expect(shown(page, 'It can use the Internet.')).toBeVisible();
  const done = { state: 'done', route: 'remote' };
  await expect.poll(() => line.call('GET', '/operations')).toMatchObject([done, done]);
});

test('a relaunch asks again, however recent the stored answer', async ({
  page,
  signIn,
  clockOffsetMs,
}) => {
  await page.clock.setFixedTime(Date.now() + clockOffsetMs);
  const line = await signIn('home', { switches: { phone: 'away' } });
  await expect(shown(page, 'FRITZ!Box 5690 Pro')).toBeVisible();
  const stored = () => Object.keys(localStorage).some((key) => key.includes('/snapshot'));
  await page.waitForFunction(stored);
  await line.flip('modem', 'replace');
  await line.call('GET', '/snapshot?wake=now');
  await page.reload();
  await expect(shown(page, /XX230v/).first()).toBeVisible();
});

test('at home, a modem with no LAN driver is woken, and known to be on when its line is cut', async ({
  page,
  signIn,
}) => {
  const line = await signIn('family', { technology: 'ADSL' });
  const { modem } = await line.call('GET', '/snapshot');
  await expect(modeBadge(page)).toContainText('Local');
  await expect(page.getByRole('heading', { name: modem.model })).toBeVisible();
  await expect(page.getByTestId('live')).toBeHidden();
  await line.flip('line', 'cut');
  await expect(verdict(page)).toContainText('Your modem is on, but', { timeout: 70_000 });
  await expect(shown(page, 'Not answering', { exact: true })).toBeVisible();

  await exactButton(page, 'Get help').click();
  await expect(page).toHaveURL(/\/support\/diagnose/);
  await exactButton(page, 'Back').click();
  await expect(button(page, 'Diagnose line')).toBeVisible();
  await expect(button(page, 'Diagnose TV')).toBeDisabled();
  await expect(button(page, 'Diagnose TV')).toContainText('This line has no TV service');
});

test('with its line cut, an unrecognised modem can still be asked why', async ({
  page,
  signIn,
}) => {
  await signIn('family', { technology: 'FWA', switches: { line: 'cut', clock: 900 } });
  await expect(verdict(page)).toContainText('Your modem is not answering.');
  await exactButton(page, 'This is my modem').click();
  await expect(verdict(page)).toContainText('Your modem has no 4G or 5G connection.');
});
