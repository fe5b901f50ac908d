import { expect, modeBadge, returnToApp, shown, test } from './support/fixtures.js';

const MODEMS = {
  'TR-064': { username: 'family', technology: 'FTTC', login: /ClientAuth/ },
  HiLink: { username: 'family', technology: 'FWA', login: /<Password>|<clientproof>/ },
};

function recordLogins(page, pattern) {
  const logins = [];
  page.on('request', (request) => pattern.test(request.postData() ?? '') && logins.push(request));
  return logins;
}

for (const [family, { username, technology, login }] of Object.entries(MODEMS)) {
  test.describe(family, () => {
    test('the mode follows the Wi-Fi, and a cold start with no backend is Local and live', async ({
      page,
      demo,
      signIn,
    }) => {
      const line = await signIn(username, { technology });
      await expect(modeBadge(page)).toHaveText(/Local/);
      for (const [option, mode] of [
        ['On mobile data', /Remote/],
        ['On the home Wi-Fi', /Local/],
      ]) {
        await page.getByRole('button', { name: 'Demo controls' }).click();
        await page.getByRole('radio', { name: option }).click();
        await page.getByRole('button', { name: 'Close' }).click();
        await expect(modeBadge(page)).toHaveText(mode);
      }

      await line.flip('session', 'expire-access');
      await line.flip('backend', 'unreachable');
      await page.reload();

      // A browser has no BSSID, so nothing vouches for a modem that shows no identity.
      if (family === 'HiLink') await page.getByRole('button', { name: 'This is my modem' }).click();
      await expect(modeBadge(page)).toHaveText(/Local/);
      await expect(page.getByTestId('live')).toBeVisible();
      const polled = () => page.waitForResponse((reply) => !reply.url().startsWith(demo.url));
      expect((await polled()).ok()).toBe(true);

      await line.flip('line', 'cut');
      await page.reload();
      if (family === 'HiLink') await page.getByRole('button', { name: 'This is my modem' }).click();
      await expect(shown(page, 'No Internet', { exact: true })).toBeVisible();
    });

    test("a friend's modem is not Local and is never sent the credential", async ({
      page,
      signIn,
    }) => {
      const line = await signIn(username, { technology });
      await expect(modeBadge(page)).toHaveText(/Local/);
      await page.goto('about:blank');
      await line.flip('lan-modem', 'stranger');
      const logins = recordLogins(page, login);
      await page.goto('/');
      await modeBadge(page).click();
      await expect(shown(page, /not the one on your line|cannot tell whether/)).toBeVisible();
      await page.getByRole('button', { name: 'Close' }).click();
      await returnToApp(page);
      await expect(modeBadge(page)).toHaveText(/Remote/);
      expect(logins).toEqual([]);
    });

    test('a refused credential is tried once, and the label is asked for', async ({
      page,
      signIn,
    }) => {
      const logins = recordLogins(page, login);
      await signIn(username, { technology, switches: { 'lan-password': 'changed' } });
      const enter = page.getByRole('button', { name: 'Enter password' });
      await expect(enter).toBeVisible();
      await expect(modeBadge(page)).toHaveText(/Remote/);
      const tries = logins.length;
      await page.reload();
      await enter.click();
      expect(logins).toHaveLength(tries);

      await page.getByLabel('Modem password', { exact: true }).fill('on-the-label');
      await page.getByRole('button', { name: 'Connect', exact: true }).click();
      await expect(modeBadge(page)).toHaveText(/Local/);
      await page.reload();
      await expect(modeBadge(page)).toHaveText(/Local/);
    });
  });
}

test('a backend that fails leaves the last data on screen, dated', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { phone: 'away' } });
  await expect(modeBadge(page)).toHaveText(/Remote/);
  await page.getByRole('button', { name: 'Demo controls' }).click();
  await page.getByRole('radio', { name: /500/ }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(shown(page, /on our side.*Showing data from/).first()).toBeVisible();

  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeEnabled();
  await line.flip('backend', 'normal');
  await expect(shown(page, /Showing data from/)).toHaveCount(0);
});
