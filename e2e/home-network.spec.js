import { exactButton } from './support/button.js';
import { expect, modeBadge, shown, test, title } from './support/fixtures.js';

/** Each shortcut, its screen, and something that only a loaded screen shows. */
const SHORTCUTS = [
  ['Line', 'line', /Your line/],
  ['Tests', 'line-tests', /Speed/i],
  ['Wi-Fi', 'wifi', 'Casa Rossi'],
  ['Devices', 'devices', 'Bedroom TV'],
  ['Guests', 'guest', /Guest/],
  ['Repeaters', 'repeaters', 'FRITZ!Repeater 1200 AX'],
  ['Coverage', 'coverage', 'Draw your first room'],
  ['Floor plan', 'floor-plan', 'Draw your first room'],
  ['Check-up', 'checkup', 'Check your network'],
  ['Managed Wi\u2011Fi', 'managed-wifi', 'Optimise at night'],
  ['USB', 'usb', 'USB sharing is on.'],
  ['Voice', 'voice', 'sip.operator.example'],
];

test('every shortcut on Home leads to a working screen, and the mesh follows its link', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home');
  await expect(modeBadge(page)).toHaveText(/Local/);
  await expect(exactButton(page, 'USB').locator('..').getByRole('button')).toHaveCount(
    SHORTCUTS.length,
  );
  for (const [label, path, text] of SHORTCUTS) {
    await exactButton(page, label).click();
    await expect(page).toHaveURL(`/modem/${path}`);
    await expect(exactButton(page, 'Back')).toBeVisible();
    await expect(shown(page, text).first(), label).toBeVisible();
    await expect(exactButton(page, 'Retry')).toBeHidden();
    await exactButton(page, 'Back').click();
  }

  await exactButton(page, 'Repeaters').click();
  const repeater = page
    .getByRole('group', { name: 'Modem' })
    .getByRole('group', { name: 'Upstairs' });
  await expect(repeater).toContainText(/Wi-Fi link · −\d\d.dBm.*Good/);
  await line.flip('home-fault', 'weak-backhaul');
  await expect(shown(page, 'Upstairs has a weak link.')).toBeVisible({ timeout: 40_000 });
  await expect(repeater).toContainText('Poor');
});

test('voice settings are shared without the password', async ({ page, context, signIn }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn('home', { switches: { phone: 'away' }, path: '/modem/voice' });
  await expect(shown(page, 'Your phone line is ready for calls.')).toBeVisible();
  await exactButton(page, 'Share').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Number: +390255501234\nUsername: 00390255501234\nRegistrar: sip.operator.example',
  );
});

test('managed Wi-Fi moves a crowded channel at night, and lists it', async ({ page, signIn }) => {
  const switches = { 'home-fault': 'crowded-channel' };
  const line = await signIn('home', { switches, path: '/modem/managed-wifi' });
  await expect(shown(page, 'None yet')).toBeVisible();
  await page.getByRole('switch', { name: /Optimise at night/ }).click();
  await expect(shown(page, /Next check: .* 0[2-5]:\d\d/)).toBeVisible();
  await line.flip('skip-to', 'night');
  await expect(async () => {
    await page.reload();
    await expect(shown(page, /2.4.GHz moved from channel \d+ to \d+/)).toBeVisible({
      timeout: 5000,
    });
  }).toPass({ timeout: 60_000 });
});

test('a check-up scores the home, leads to its faults and is kept', async ({ page, signIn }) => {
  const line = await signIn('home', { path: '/modem/checkup' });
  await exactButton(page, 'Run check-up').click();
  await expect(page.getByRole('img', { name: /^Score: \d\d out of 100/ })).toBeVisible();
  await expect(page.getByTestId('check-line')).toContainText('Good');
  await expect(page.getByTestId('check-firmware')).toContainText('New firmware is available.');
  await expect.poll(() => line.call('GET', '/tests?kind=checkup')).toHaveLength(1);

  await page.getByTestId('check-devices').getByRole('button').first().click();
  await expect(title(page)).toHaveText('Bedroom TV');
  await exactButton(page, 'Back').click();
  await page.reload();
  await page.getByTestId('checkup-result').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Go to the modem' }).click();
  await expect(exactButton(page, 'Update firmware')).toBeEnabled();
});

test('the weekly reminder arrives, and opens the check-up', async ({ page, signIn }) => {
  const registered = page.waitForResponse(/push\/registrations\/.*\/messages/, { timeout: 60_000 });
  const line = await signIn('home');
  await registered;
  await exactButton(page, 'Check-up').click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await expect(shown(page, /Next reminder: .* 18:00/)).toBeVisible();
  await exactButton(page, 'Back').click();
  await line.flip('skip-to', 'reminder');
  await expect(shown(page, /Time for a check-up/)).toBeVisible({ timeout: 60_000 });
  await exactButton(page, 'Open').click();
  await expect(title(page)).toHaveText('Check-up');
});
