// Every screen at its hardest: the narrowest phone, in the longer language, light and dark.
import { button } from './support/button.js';
import { expect, test } from './support/fixtures.js';
import { pathOf, ROUTES, SIGNED_OUT_ROUTES } from './support/routes.js';
import { inspect } from './support/screens.js';

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });
test.describe.configure({ timeout: 480_000 });

async function speakItalian(page) {
  await page.goto('/more/settings');
  await button(page, 'Language').first().click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(page.getByRole('heading', { name: 'Impostazioni' })).toBeVisible();
}

async function visit(page, path) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page).toHaveURL(path);
}

async function tour(page, line, routes) {
  expect(routes).not.toEqual([]);
  await speakItalian(page);
  for (const route of routes) {
    await visit(page, await pathOf(route, line));
    await inspect(page, route);
  }
}

const underModem = (route) => route.startsWith('/modem');

test.describe('with 30 days of history', () => {
  test.use({ withHistory: true });

  test("the Modem tab's screens", async ({ page, signIn }) => {
    const line = await signIn('family', { technology: 'FTTC' });
    await tour(page, line, ROUTES.filter(underModem));
  });
});

test('the other screens', async ({ page, signIn }) => {
  const switches = { ticket: 'open', outage: 'on' };
  const line = await signIn('home', { switches });
  const routes = ROUTES.filter((route) => !underModem(route) && !SIGNED_OUT_ROUTES.includes(route));
  await tour(page, line, routes);
});

test('the screens that differ on a 4G/5G line', async ({ page, signIn }) => {
  const line = await signIn('family', { technology: 'FWA' });
  await tour(page, line, ['/modem/line', '/modem/signal']);
});

test.describe('on an Italian phone', () => {
  test.use({ locale: 'it-IT' });

  test('sign-in, with its errors', async ({ page }) => {
    await visit(page, '/sign-in');
    await button(page, 'Accedi').first().click();
    await expect(page.getByText('Inserisci la password.')).toBeVisible();
    await inspect(page, '/sign-in');
    await visit(page, '/sign-in/recover');
    await inspect(page, '/sign-in/recover');
  });
});

/** By screen, the controls that open a sheet or a dialog. */
const OPENERS = {
  '/modem': ['Locale', 'Riavvia', 'Aggiorna firmware'],
  '/modem/wifi': ['Ottimizza', '5 GHz'],
  '/modem/wifi-edit': ['Protezione'],
  '/modem/devices': ['Ordina per'],
  '/modem/device/[mac]': ['Rinomina', 'Pausa', 'Blocca', 'Unisci'],
  '/modem/person/[id]': ['Scegli i dispositivi', 'Aggiungi un orario'],
  '/modem/floor-plan': ['Aggiungi una stanza'],
  '/more/settings': ['Tema', 'Esci'],
};

test('the sheets and dialogs', async ({ page, signIn }) => {
  const line = await signIn('home');
  await speakItalian(page);
  const dialog = page.getByRole('dialog');
  for (const [route, names] of Object.entries(OPENERS)) {
    await visit(page, await pathOf(route, line));
    for (const name of names) {
      await page.getByRole('switch', { name }).or(button(page, name)).first().click();
      await expect(dialog, name).toBeVisible();
      await inspect(page, `${route}, ${name}`);
      await page.keyboard.press('Escape');
      await expect(dialog).toBeHidden();
    }
  }
});
