import { expect, shown, test } from '../support/fixtures.js';

const signalButton = (page) => page.getByRole('button', { name: /4G\/5G signal test/ });

test('03. an FTTH line has no signal test', async ({ page, signIn }) => {
  await signIn('home', { path: '/modem/line-tests' });
  await expect(page.getByRole('button', { name: 'Start speed test' })).toBeEnabled();
  await expect(signalButton(page)).toHaveCount(0);

  await page.goto('/modem/signal');
  await expect(shown(page, 'This line has no 4G/5G signal')).toBeVisible();
});

test('03. an FWA line has the signal test', async ({ page, signIn }) => {
  await signIn('family', { technology: 'FWA', path: '/modem/line-tests' });
  await signalButton(page).click();
  await expect(page.getByRole('img', { name: /RSRP: −\d+ dBm/ })).toBeVisible();
  await expect(shown(page, 'B3+N78')).toBeVisible();
});
