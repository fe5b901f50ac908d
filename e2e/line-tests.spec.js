import { randomUUID } from 'node:crypto';
import { button } from './support/button.js';
import { expect, returnToApp, shown, test } from './support/fixtures.js';

const path = '/modem/line-tests';
const WHOLE_TEST = { timeout: 90_000 };

test('a speed test on the phone is found in History, unless it is cancelled or the line is cut', async ({
  page,
  signIn,
}) => {
  const line = await signIn('family', { technology: 'ADSL', path });
  await expect(shown(page, 'No tests yet')).toBeVisible();

  await button(page, 'Start speed test').click();
  await expect(shown(page, 'Measuring download')).toBeVisible();
  await expect(button(page, 'Check services')).toBeDisabled();
  await button(page, 'Cancel').click();

  await button(page, 'Start speed test').click();
  await expect(button(page, 'Test again')).toBeVisible(WHOLE_TEST);
  await button(page, /Speed · .* · From a phone$/).click();
  await expect(page.getByRole('dialog').getByText('Delay under load')).toBeVisible();

  const [result, ...others] = await line.call('GET', '/tests');
  expect(others).toEqual([]);
  expect(result).toMatchObject({ ranOn: 'phone', data: { expected: { basis: 'sync' } } });
  expect(result.data.downMbps).toBeGreaterThan(0);
  expect(result.data.downMbps).toBeLessThan(result.data.expected.downMbps);

  await page.keyboard.press('Escape');
  await button(page, 'Test again').click();
  await expect(shown(page, 'Measuring download')).toBeVisible();
  await line.flip('line', 'cut');
  await expect(shown(page, 'The test did not finish')).toBeVisible();
  expect(await line.call('GET', '/tests')).toEqual([result]);
});

test('a weak Wi-Fi signal is named as the limit', async ({ page, signIn }) => {
  await signIn('home', { switches: { 'phone-signal': 'weak' }, path });
  await button(page, 'Start speed test').click();
  await expect(shown(page, 'Wi-Fi was the limit, not your line')).toBeVisible(WHOLE_TEST);
});

test('away from home the modem runs what it can, and the phone moves no test data', async ({
  page,
  signIn,
}) => {
  const transfers = [];
  page.on('request', (request) => request.url().includes('/speed/') && transfers.push(request));
  await signIn('home', { switches: { phone: 'away' }, path });
  await expect(page.getByTestId('browse-test')).toContainText('Connect to your home Wi-Fi');
  await expect(button(page, 'Load pages')).toBeDisabled();

  await button(page, 'Start speed test').click();
  await expect(shown(page, 'Your speed is what it should be')).toBeVisible(WHOLE_TEST);
  await expect(button(page, /Speed · .* · From the modem/)).toBeVisible();
  await button(page, 'Check services').click();
  await expect(shown(page, 'Every service answered')).toBeVisible(WHOLE_TEST);
  expect(transfers).toEqual([]);
});

test('reachability tells a silent service from failing DNS', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { 'mail-service': 'down' }, path });
  const card = page.getByTestId('reach-test');
  await button(page, 'Check services').click();
  await expect(card).toContainText('3 of 4 services answered');
  await expect(card.getByRole('listitem').filter({ hasText: 'Mail' })).toContainText('No answer');

  await line.flip('mail-service', 'up');
  await line.flip('line-fault', 'dns-failing');
  await button(page, 'Check services').click();
  await expect(card).toContainText('Names cannot be looked up (DNS)');
  await expect
    .poll(async () => (await line.call('GET', '/snapshot')).verdict.code)
    .toBe('dns-failing');
});

test('a result taken while the backend is away shows in History and is sent later', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path });
  await expect(button(page, 'Load pages')).toBeEnabled();
  await line.flip('backend', 'unreachable');
  await button(page, 'Load pages').click();
  await expect(page.getByTestId('browse-test').getByText(/Loaded in [\d.,]+\sms/)).toHaveCount(3);
  await expect(shown(page, /Waiting to be sent/)).toBeVisible();

  await page.reload();
  await expect(shown(page, /Waiting to be sent/)).toBeVisible();
  await line.flip('backend', 'normal');
  await returnToApp(page);
  await expect(shown(page, /Waiting to be sent/)).toBeHidden(WHOLE_TEST);
  await expect(button(page, /Browsing ·/)).toHaveCount(1);
  expect(await line.call('GET', '/tests')).toMatchObject([{ kind: 'browse', ranOn: 'phone' }]);
});

test('History has a result that ended just before a reload, and opens the one tapped', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path: '/modem/checkup' });
  await button(page, 'Run check-up').click();
  await expect.poll(() => line.call('GET', '/tests')).toHaveLength(1);
  const rows = button(page, /Check-up · .* · From a phone$/);
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(rows).toHaveCount(1);

  // The backend has it, and the list that the phone stored a moment ago does not.
  const [latest] = await line.call('GET', '/tests');
  const startedAt = new Date(Date.parse(latest.startedAt) - 60_000).toISOString();
  const data = { ...latest.data, score: 12 };
  await line.call('POST', '/tests', { ...latest, id: randomUUID(), startedAt, data });
  await page.reload();
  await expect(rows).toHaveCount(2);

  await rows.last().click();
  await expect(page.getByRole('dialog').getByRole('img', { name: /^Score: 12 / })).toBeVisible();
});
