import { exactButton } from '../support/button.js';
import { expect, shown, test } from '../support/fixtures.js';
import { card, confirmChange, networksOf, sheet, SLOW } from '../support/wifi.js';

test('06. A restore onto a modem with no 6 GHz applies the other bands and lists it as skipped', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path: '/modem/wifi' });
  await expect(card(page, '6')).toBeVisible();
  await exactButton(page, 'Backup and restore').click();
  await exactButton(page, 'Back up now').click();
  await expect(shown(page, 'Made by you')).toBeVisible();

  await line.flip('modem', 'replace');
  await page.goto('/modem/wifi');
  await exactButton(page, 'Review and restore').click(SLOW);
  await expect(sheet(page).getByText('Skipped: 6 GHz')).toBeVisible();
  await expect(sheet(page).getByText('“Casa Rossi”').first()).toBeVisible();
  expect((await networksOf(line))['5'].ssid).toMatch(/^XX230v/);

  await confirmChange(page, 'Restore', 'Wi-Fi restored', { stay: true });
  await expect(sheet(page).getByText('Skipped: 6 GHz')).toBeVisible();
  await exactButton(sheet(page), 'Done').click();
  await expect(shown(page, 'Automatic, before a restore')).toBeVisible();

  const networks = await networksOf(line);
  expect(Object.keys(networks).sort()).toEqual(['2.4', '5', 'guest']);
  await exactButton(page, 'Back').click();
  for (const band of ['2.4', '5']) {
    expect(networks[band].ssid).toBe('Casa Rossi');
    await expect(card(page, band).getByTestId('wifi-name')).toHaveText('Casa Rossi');
    await card(page, band).getByRole('button', { name: 'Show password' }).click();
    await expect(card(page, band).getByTestId('wifi-password')).toHaveText('olive-terrace-4821');
  }
  await expect(shown(page, 'You have a new modem')).toHaveCount(0);
});
