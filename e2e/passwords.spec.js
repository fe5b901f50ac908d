import { button } from './support/button.js';
import { expect, modeBadge, shown, test, title } from './support/fixtures.js';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const phoneIdSent = async (page) =>
  (await page.waitForRequest('**/auth/login')).postDataJSON().phoneId;

async function signInWith(page, password) {
  await field(page, 'Username').fill('home');
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(modeBadge(page)).toBeVisible();
}

test('a password is changed in Settings, and a forgotten one needs a call', async ({
  page,
  signIn,
}) => {
  const [phoneId] = await Promise.all([
    phoneIdSent(page),
    signIn('home', { path: '/more/settings' }),
  ]);
  await shown(page, 'Account password').click();
  await field(page, 'Current password').fill('wrong');
  await field(page, 'New password').fill(' più <lunga> ');
  await button(page, 'Change password').click();
  await expect(shown(page, 'That is not your current password.')).toBeVisible();

  await field(page, 'Current password').fill('demo');
  await page.route('**/auth/password', (route) => route.abort(), { times: 1 });
  await button(page, 'Change password').click();
  await expect(shown(page, 'We cannot be reached')).toBeVisible();
  await button(page, 'Change password').click();
  await expect(title(page)).toHaveText('Settings');

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await button(page, 'Forgotten or first password').click();
  await expect(shown(page, 'call us and we will set one')).toBeVisible();
  await expect(button(page, /Call us: \+?\d/)).toBeVisible();
  await button(page, 'Back').click();

  const [again] = await Promise.all([phoneIdSent(page), signInWith(page, ' più <lunga> ')]);
  expect([again, again.length]).toEqual([phoneId, 36]);
});

test.describe('with recovery by SMS', () => {
  test.use({ demoEnv: { SMS_RECOVERY: 'true' } });

  test('a code sets the password, across a reload', async ({ page, demo }) => {
    const codes = async () => (await demo.texts()).map((text) => /\d{8}/.exec(text)[0]);
    await page.goto('/');
    await field(page, 'Username').fill('Home');
    await button(page, 'Forgotten or first password').click();
    for (const count of [1, 2, 3]) {
      await button(page, 'Send me a code').click();
      await expect.poll(codes).toHaveLength(count);
      await button(page, 'Ask for another code').click();
    }
    await button(page, 'Send me a code').click();
    await expect(shown(page, /Try again in (1\sd|23\sh)/)).toBeVisible();
    await button(page, 'I already have a code').click();
    await expect(page).toHaveURL(/step=code/);
    await page.reload();

    const [outdated, , latest] = await codes();
    await field(page, 'Code from the SMS').fill(outdated);
    await field(page, 'New password').fill('a new password');
    await button(page, 'Set password').click();
    await expect(shown(page, 'That code is wrong or no longer valid.')).toBeVisible();
    await field(page, 'Code from the SMS').fill(latest);
    await button(page, 'Set password').click();
    await expect(shown(page, 'Your password is set.')).toBeVisible();
    await signInWith(page, 'a new password');
  });
});
