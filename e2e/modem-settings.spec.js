import { readFile } from 'node:fs/promises';
import { button, exactButton } from './support/button.js';
import { expect, modeBadge, shown, test } from './support/fixtures.js';
import { field } from './support/wifi.js';

const SAVED = { timeout: 40_000 };

test('at home a report is shared, a port forwarded and the mode changed', async ({
  page,
  signIn,
}) => {
  test.slow();
  const line = await signIn('family', { technology: 'FWA' });
  await expect(modeBadge(page)).toContainText('Local');
  await page.getByRole('link', { name: /Firmware/ }).click();
  const { modem } = await line.call('GET', '/snapshot');
  await expect(shown(page, modem.serial)).toHaveCount(0);
  await button(page, 'Show identifiers').click();
  await expect(shown(page, modem.serial)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Share a modem report').click();
  const report = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(report)).toMatchObject({ driver: 'hilink', failure: null });
  expect(report).not.toContain(modem.serial);

  await shown(page, 'Port forwarding').click();
  await button(page, 'Forward a port').click();
  await button(page, /^Device/).click();
  await page
    .getByRole('radio', { name: /192\.168/ })
    .first()
    .click();
  await field(page, 'Port from outside').fill('7547');
  await exactButton(page, 'Save').click();
  await expect(shown(page, 'The modem needs this port')).toBeVisible();
  await field(page, 'Port from outside').fill('27015-27020');
  await exactButton(page, 'Save').click();
  await expect(shown(page, 'Setting saved')).toBeVisible(SAVED);
  await expect(shown(page, 'TCP 27015-27020')).toBeVisible();

  await page.goto('/modem');
  await page.getByRole('link', { name: /Mobile signal/ }).click();
  await button(page, /^Network mode/).click();
  await page.getByRole('radio', { name: '4G only' }).click();
  await page.getByRole('switch', { name: /Compare the speed/ }).click();
  await exactButton(page, 'Try it').click();
  await expect(shown(page, 'Automatic → 4G only')).toBeVisible(SAVED);
});

test('DNS servers are changed from away, and the change is undone', async ({ page, signIn }) => {
  await signIn('home', { switches: { phone: 'away' }, path: '/modem/details' });
  await exactButton(page, 'Change').click();
  await page.getByRole('radio', { name: 'My own' }).click();
  await field(page, 'First server').fill('192.0.2.53');
  await exactButton(page, 'Save').click();
  await expect(shown(page, 'told to use 192.0.2.53')).toBeVisible(SAVED);
  await exactButton(page, 'Undo').click();
  await expect(shown(page, 'look names up through the modem')).toBeVisible(SAVED);
});
