import { readFile } from 'node:fs/promises';
import { exactButton } from '../support/button.js';
import { expect, test } from '../support/fixtures.js';
import {
  card,
  confirmChange,
  confirmUnproven,
  decodePng,
  scanScreen,
  switchNetwork,
  typeChange,
} from '../support/wifi.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const shareQr = (page) => card(page, 'guest').getByRole('button', { name: 'Share QR' });

test("05. The guest network's QR image decodes to the exact WIFI string", async ({
  page,
  signIn,
}) => {
  await signIn('home', { path: '/modem/guest' });
  await expect(card(page, 'guest').getByRole('switch')).not.toBeChecked();
  await expect(shareQr(page)).toHaveCount(0);
  await switchNetwork(page, 'guest', true);
  await shareQr(page).click();

  const payload = 'WIFI:T:WPA;S:Casa Rossi Guest;P:welcome-in-2468;;';
  await expect.poll(() => scanScreen(page)).toBe(payload);

  const download = page.waitForEvent('download');
  await exactButton(page, 'Share image').click();
  expect(decodePng(await readFile(await (await download).path()))).toBe(payload);

  await exactButton(page, 'Copy text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Wi-Fi: Casa Rossi Guest\nPassword: welcome-in-2468');
});

test('05. It does so for a non-Latin name with an emoji, in the dark theme', async ({
  page,
  signIn,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const line = await signIn('family', { technology: 'ADSL', path: '/modem/guest' });
  await switchNetwork(page, 'guest', true);
  await card(page, 'guest').getByRole('button', { name: 'Edit' }).click();
  await typeChange(page, { ssid: '家のWi-Fi 🏠', password: String.raw`north;south:9,\x` });
  // This modem never shows a password, and no guest is there to prove it.
  await confirmUnproven(page, line, 'Save changes', 'Does the new password work?');
  await confirmChange(page, 'The new one works', 'Wi-Fi saved');
  await shareQr(page).click();
  await expect
    .poll(() => scanScreen(page))
    .toBe('WIFI:T:WPA;S:家のWi-Fi 🏠;P:' + String.raw`north\;south\:9\,\\x;;`);
});
