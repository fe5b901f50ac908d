import { expect, modeBadge, test } from '../support/fixtures.js';

test("1. Signing in on the modem's Wi-Fi shows mode Local and the model", async ({
  page,
  signIn,
}) => {
  const line = await signIn('home');
  const { modem } = await line.call('GET', '/snapshot');
  await expect(modeBadge(page)).toHaveText(/Local/);
  await expect(page.getByRole('heading', { name: modem.model })).toBeVisible();
  await expect(page.getByText(`Firmware ${modem.firmware}`).first()).toBeVisible();
});
