import QRCode from 'qrcode';
import { button } from './support/button.js';
import { expect, open, shown, test } from './support/fixtures.js';

/** Gives the page a camera that sees whatever `showToCamera` draws, once it is allowed. */
const installCamera = (page) =>
  page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
    const picture = new Image();
    setInterval(() => canvas.getContext('2d').drawImage(picture, 0, 0), 50);
    window.camera = { picture, allowed: false };
    navigator.mediaDevices.getUserMedia = async () => {
      if (!window.camera.allowed) throw new DOMException('Refused', 'NotAllowedError');
      return (window.camera.stream = canvas.captureStream());
    };
  });

async function showToCamera(page, text) {
  const src = await QRCode.toDataURL(text, { width: 400 });
  await page.evaluate((value) => (window.camera.picture.src = value), src);
}

test('the guides load once they can, and one plays its video', async ({ page, signIn }) => {
  const line = await signIn();
  await page.getByRole('tab', { name: 'More' }).click();
  await line.flip('backend', 'unreachable');
  await button(page, 'Guides and videos').click();
  await expect(shown(page, 'This did not load')).toBeVisible();
  await expect(button(page, 'Retry')).toBeEnabled();
  await line.flip('backend', 'normal');
  await button(page, 'Find the best spot').click();
  await expect(shown(page, 'at least a metre off the floor')).toBeVisible();
  const video = page.locator('video');
  await video.evaluate((element) => Object.assign(element, { muted: true }).play());
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});

test('a service opens at its address, and shops are found on the map and by name', async ({
  page,
  signIn,
}) => {
  await page.addInitScript(() => (window.open = (url) => (window.opened = url)));
  await signIn('home', { path: '/more/services' });
  await page.getByRole('link', { name: 'Bills and payments' }).click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toBe('https://operator.example/bills');

  await open(page, '/more/shops');
  await expect(page.getByLabel('Map of the shops').locator('img').first()).toBeAttached();
  await button(page, 'Roma: 2 shops').click();
  await expect(page.getByRole('heading', { name: '2 shops' })).toBeVisible();
  await page.getByRole('textbox').fill('FORLI');
  await expect(shown(page, '47121 Forlì')).toBeVisible();
  await expect(shown(page, 'Roma Prati')).toHaveCount(0);
  await page.getByRole('textbox').fill('Atlantis');
  await expect(shown(page, 'No shops found')).toBeVisible();
});

test('the scanner survives a refusal and a wrong code, then reads the Wi-Fi', async ({
  page,
  signIn,
}) => {
  await installCamera(page);
  await signIn('home', { path: '/more/scan' });
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await page.evaluate(() => (window.camera.allowed = true));
  await button(page, 'Retry').click();
  await showToCamera(page, 'SN:0123456789');
  await expect(shown(page, 'That is not a Wi-Fi code')).toBeVisible();
  await showToCamera(page, 'WIFI:T:WPA;S:Ann\\;s <R&D>;P:pass\\:word 1;;');
  await expect(shown(page, 'Ann;s <R&D>', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('pass:word 1');
  await expect.poll(() => page.evaluate(() => window.camera.stream.active)).toBe(false);
});

test('settings change the theme, notifications and language for good', async ({ page, signIn }) => {
  await signIn('home', { path: '/more/settings' });
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await button(page, 'Theme').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Impostazioni' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
  await expect(page.getByRole('switch', { name: 'Notifiche' })).not.toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
});

test('settings lead to the legal texts, another line and sign-out', async ({ page, signIn }) => {
  await signIn('family', { technology: 'FTTC', path: '/more/settings' });
  for (const [name, text] of [
    ['Privacy notice', 'stored encrypted'],
    ['Licence terms', 'Natural Earth'],
  ]) {
    await button(page, name).click();
    await expect(shown(page, text)).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Switch line').click();
  await button(page, 'FWA').click();
  await page.waitForURL('**/modem');
  await page.getByRole('tab', { name: 'More' }).click();
  // The tab starts again from its first screen.
  await button(page, 'Settings').click();
  await expect(button(page, 'Switch line')).toContainText('Bolsena');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
