import { expect, modeBadge, shown, test } from './support/fixtures.js';
import { signInOn } from './support/phone.js';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('wrong credentials show an inline error, and no backend a retry banner', async ({
  page,
  demo,
}) => {
  const line = await demo.line('home');
  await page.goto('/');
  const submit = page.getByRole('button', { name: 'Sign in' });
  await submit.click();
  await expect(shown(page, 'Enter your username.')).toBeVisible();

  await page.getByLabel('Username').fill('x'.repeat(140));
  await expect(shown(page, 'That is too long.')).toBeVisible();

  await page.getByLabel('Username').fill('home');
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await submit.click();
  await expect(shown(page, 'Wrong username or password')).toBeVisible();

  await line.flip('backend', 'unreachable');
  await page.getByLabel('Password', { exact: true }).fill('demo');
  await submit.click();
  await expect(shown(page, 'We cannot be reached')).toBeVisible();

  await line.flip('backend', 'normal');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(modeBadge(page)).toBeVisible();
});

test('a customer with several lines picks one and switches, and an expired session keeps it', async ({
  page,
  demo,
  signIn,
}) => {
  const first = await signIn('family', { technology: 'FTTC' });
  const second = await demo.line('family', 'FWA');
  await expect(shown(page, first.addressLabel)).toBeVisible();

  await page.getByRole('button', { name: 'Switch line' }).click();
  await page.getByRole('button', { name: second.number }).click();
  const { modem } = await second.call('GET', '/snapshot');
  await expect(page.getByRole('heading', { name: modem.model })).toBeVisible();
  await expect(modeBadge(page)).toHaveText(/Local/);

  await second.flip('session', 'expire');
  await page.reload();
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await signInOn(page, 'family');
  await expect(shown(page, second.addressLabel)).toBeVisible();
});

test("another account's sign-in wipes the first one's data", async ({ page, signIn }) => {
  const line = await signIn('home');
  await expect.poll(() => stored(page)).toContain(line.id);
  await line.flip('session', 'expire');
  await page.reload();
  await signInOn(page, 'office');
  await expect(modeBadge(page)).toHaveText(/Local|Remote/);
  expect(await stored(page)).not.toContain(line.id);
});

test("no token or password is in the phone's plain storage, and sign-out wipes it", async ({
  page,
  signIn,
}) => {
  const login = page.waitForResponse('**/auth/login');
  const line = await signIn('home');
  const { token, refreshToken } = await (await login).json();
  const { credential } = await line.call('GET', '/lan');
  await expect(modeBadge(page)).toHaveText(/Local/);
  await page.goto('/modem/wifi');
  await page.getByRole('button', { name: 'Show password' }).first().click();
  const passphrases = await line.call('GET', '/wifi/passphrases');
  const wifiPasswords = JSON.stringify(passphrases).match(/(?<="password":")[^"]+/g);
  await expect(shown(page, wifiPasswords[0]).first()).toBeVisible();
  await expect.poll(() => stored(page)).toContain('local-reading');

  const storage = await stored(page);
  for (const secret of [token, refreshToken, credential.password, ...wifiPasswords]) {
    expect(storage).not.toContain(secret);
  }

  await page.goto('/more/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('modem.1.account');
});
