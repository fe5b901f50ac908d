export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Rome',
};

/** Signs in on the sign-in screen, and picks a line where the account has several. */
export async function signInOn(page, username, { technology } = {}) {
  if (['office', 'company'].includes(username)) {
    await page.getByRole('radio', { name: 'Business' }).click();
  }
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill('demo');
  await page.getByRole('button', { name: 'Sign in' }).click();
  if (technology) await page.getByRole('button', { name: technology }).click();
  await page.waitForURL('**/modem');
}
