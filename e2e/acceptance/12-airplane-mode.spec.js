import { expect, modeBadge, shown, test } from '../support/fixtures.js';

test('12. In airplane mode Home shows cached data with its time, and actions are off', async ({
  page,
  context,
  signIn,
}) => {
  const line = await signIn('home');
  const { modem } = await line.call('GET', '/snapshot');
  const restart = page.getByRole('button', { name: 'Restart' });
  await expect(modeBadge(page)).toHaveText(/Local/);
  await expect(restart).toBeEnabled();

  async function expectCachedHome() {
    await expect(modeBadge(page)).toHaveText(/Offline/);
    await expect(page.getByRole('heading', { name: modem.model })).toBeVisible();
    await expect(shown(page, /Showing data from \d+ \w+, \d\d:\d\d/)).toBeVisible();
    await expect(restart).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Update firmware' })).toBeDisabled();
  }

  await context.setOffline(true);
  await expectCachedHome();

  // A cold start: the app's own files are on the phone, and nothing else can be reached.
  await context.route('**', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  );
  await context.setOffline(false);
  await page.reload();
  await expectCachedHome();

  await context.unroute('**');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(modeBadge(page)).toHaveText(/Local/);
  await expect(restart).toBeEnabled();
});
