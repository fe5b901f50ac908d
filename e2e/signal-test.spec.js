import { button } from './support/button.js';
import { expect, shown, test } from './support/fixtures.js';

const fwa = { technology: 'FWA', path: '/modem/signal' };

async function measure(page, name) {
  await page.getByLabel('Where is the modem now?').fill(name);
  await button(page, 'Measure this spot').click();
  await expect(page.getByTestId('spot').filter({ hasText: name })).toBeVisible();
}

test('named spots are compared, and saved to History', async ({ page, signIn }) => {
  const line = await signIn('family', { ...fwa, switches: { 'modem-spot': 'cellar' } });
  await expect(shown(page, 'over your Wi-Fi')).toBeVisible();
  await expect(shown(page, 'higher and nearer a window')).toBeVisible();
  await measure(page, 'Cellar');

  await line.flip('modem-spot', 'window');
  await expect(shown(page, 'The signal is good')).toBeVisible();
  await measure(page, 'Kitchen window');
  await expect(shown(page, '“Kitchen window” is the best spot')).toBeVisible();

  // With no signal, an earlier spot's pass is not the result.
  await line.flip('line', 'cut');
  await expect(button(page, 'Save to History')).toBeDisabled();
  await line.flip('line', 'up');
  await line.flip('clock', 60);

  await button(page, 'Save to History').click();
  const spots = [{ name: 'Kitchen window' }, { name: 'Cellar' }];
  await expect
    .poll(() => line.call('GET', '/tests'))
    .toMatchObject([{ kind: 'signal', status: 'ok', data: { setup: 'indoor', spots } }]);
});

test('an antenna check by socket keeps the best reading', async ({ page, signIn }) => {
  const line = await signIn('family', { ...fwa, switches: { phone: 'away', antenna: 'external' } });
  await page.getByRole('radio', { name: 'External antenna' }).click();
  await expect(shown(page, 'through our network')).toBeVisible();
  await expect(page.getByTestId('best-signal')).toContainText(/−(7\d|8[0-2])\sdBm/, {
    timeout: 60_000,
  });

  await line.flip('modem-spot', 'cellar');
  await expect(shown(page, 'Worse', { exact: true })).toBeVisible();
  await expect(shown(page, 'below your best')).toBeVisible();
  await expect(page.getByTestId('best-signal')).toContainText(/−(7\d|8[0-2])\sdBm/);

  await line.flip('power', 'off');
  await expect(shown(page, 'The modem is not answering')).toBeVisible({ timeout: 60_000 });
});

test('with no socket the signal is polled', async ({ page, signIn }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const line = await signIn('family', { ...fwa, switches: { phone: 'away' } });
  await expect(shown(page, 'Updated every 10 seconds')).toBeVisible();
  await expect(shown(page, 'The signal is good')).toBeVisible();
  await line.flip('modem-spot', 'middle');
  await expect(shown(page, 'The signal could be better')).toBeVisible({ timeout: 60_000 });
});
