import { expect, modeBadge, returnToApp, shown, test } from '../support/fixtures.js';

test('2. On mobile data, USB says "Connect to your Wi-Fi"', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { phone: 'away' } });
  await expect(modeBadge(page)).toHaveText(/Remote/);
  await page.getByRole('button', { name: 'USB' }).click();
  await expect(shown(page, 'Connect to your Wi-Fi', { exact: true })).toBeVisible();
  await expect(shown(page, 'File sharing')).toBeHidden();

  await line.flip('phone', 'home');
  await returnToApp(page);
  await expect(page.getByTestId('fileSharing')).toContainText('On');
  await expect(shown(page, 'Connect to your Wi-Fi')).toBeHidden();
});
