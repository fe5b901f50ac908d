import { exactButton } from './support/button.js';
import { expect, shown, test } from './support/fixtures.js';
import {
  card,
  confirmChange,
  confirmUnproven,
  field,
  lastOperation,
  networksOf,
  scanScreen,
  sheet,
  SLOW,
  typeChange,
} from './support/wifi.js';

const PASSWORD = `<p&"q'> 007;x`;
const edit = (page, band) => card(page, band).getByRole('button', { name: 'Edit' }).click();

/** One for each route. The runner's conformance test has them all. */
const DRIVERS = [
  ['TR-064', 'local', 'family', { technology: 'FTTC' }],
  ['TR-098', 'remote', 'family', { technology: 'ADSL' }],
];

for (const [driver, route, username, options] of DRIVERS) {
  test(`awkward names and a password read back exactly over ${driver}`, async ({
    page,
    signIn,
  }) => {
    test.slow();
    const line = await signIn(username, options);
    if (route === 'local') await expect(page.getByTestId('mode')).toHaveText(/Local/);
    await exactButton(page, 'Wi-Fi').click();
    const name = card(page, '5').getByTestId('wifi-name');

    for (const ssid of ["Ann's <R&D>", '007']) {
      // The backend can confirm a change before this phone is back on the Wi-Fi.
      if (route === 'local')
        await expect(card(page, '5')).not.toContainText(/Our copy|Not known|Loading/, SLOW);
      await edit(page, '5');
      await typeChange(page, { ssid, password: ssid === '007' ? PASSWORD : undefined });
      await confirmChange(page, 'Save changes', 'Wi-Fi saved');
      await expect.poll(() => name.textContent()).toBe(ssid);
      await expect.poll(async () => (await networksOf(line))['5'].ssid, SLOW).toBe(ssid);
      await expect.poll(() => lastOperation(line)).toMatchObject({ route, state: 'done' });
    }
    await card(page, '5').getByRole('button', { name: 'Show password' }).click();
    await expect(card(page, '5').getByTestId('wifi-password')).toHaveText(PASSWORD);
    expect((await networksOf(line))['2.4'].ssid).toMatch(/^Casa \w/);
  });
}

test('a save for all bands says who drops, offers to rejoin, and lists who is not back', async ({
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn('home', { path: '/modem/wifi' });
  await exactButton(page, 'Name and password').click();
  await exactButton(page, 'Suggest a strong password').click();
  const password = await field(page, 'Password').inputValue();
  await exactButton(page, 'Save').click();

  await expect(sheet(page).getByText('This phone will lose the Wi-Fi')).toBeVisible();
  await expect(sheet(page).getByText('2.4 GHz, 5 GHz and 6 GHz')).toBeVisible();
  await expect(sheet(page).getByText(/devices will drop and need to join again/)).toBeVisible();
  await exactButton(sheet(page), 'Copy password').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(password);

  await exactButton(sheet(page), 'Save changes').click();
  await expect(sheet(page).getByTestId('rejoin')).toContainText(/Rejoin on this phone/);
  await expect(sheet(page).getByTestId('rejoin')).toContainText(password);
  await exactButton(sheet(page), 'Continue in the background').click();

  const progress = page.getByTestId('wifi-change').filter({ visible: true });
  await expect(progress).toContainText('Wi-Fi saved', SLOW);
  await expect(progress.getByTestId('not-back')).toContainText('HP DeskJet', SLOW);
  await expect(progress.getByTestId('not-back')).not.toContainText('This phone');
});

test('a phone left off the Wi-Fi is told what is known, and finishes the change after a relaunch', async ({
  page,
  signIn,
}) => {
  test.slow();
  const switches = { rejoin: 'stays', management: 'none' };
  const line = await signIn('family', { technology: 'FWA', switches });
  await expect(page.getByTestId('mode')).toHaveText(/Local/);
  await page.goto('/modem/wifi-edit');
  await typeChange(page, { password: 'harbour-lights-2044' });
  await confirmChange(page, 'Save changes', 'Not confirmed yet', { stay: true });
  await expect(sheet(page).getByText(/Join your Wi-Fi in the phone’s settings/)).toBeVisible();

  await page.goto('/modem/wifi');
  await expect(page.getByTestId('rejoin')).toContainText('harbour-lights-2044');
  await line.flip('rejoin', 'follows');
  await expect(shown(page, 'Wi-Fi saved')).toBeVisible(SLOW);
});

test('a name that the modem would refuse is caught, and edits under two tabs are both saved', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home');
  await expect(page.getByTestId('mode')).toHaveText(/Local/);
  await exactButton(page, 'Wi-Fi').click();
  await edit(page, '5');
  await field(page, 'Network name').fill('🏠'.repeat(9));
  await expect(page.getByRole('alert')).toHaveText(/36 of 32 bytes/);
  await exactButton(page, 'Back').click();
  await exactButton(page, 'Keep editing').click();
  await expect(field(page, 'Network name')).toHaveValue('🏠'.repeat(9));

  await field(page, 'Network name').fill('Caffè');
  await expect(page.getByRole('alert')).toHaveText(/does not take these characters in a name: è/);
  await expect(exactButton(page, 'Save')).toBeDisabled();

  await field(page, 'Network name').fill('Fast');
  await page.getByRole('radio', { name: '6 GHz' }).click();
  await expect(shown(page, 'Your edits to 5 GHz are saved too.')).toBeVisible();
  await typeChange(page, { ssid: 'Fastest' });
  await confirmChange(page, 'Save changes', 'Wi-Fi saved');
  await expect
    .poll(() => networksOf(line), SLOW)
    .toMatchObject({ 5: { ssid: 'Fast' }, 6: { ssid: 'Fastest' } });
});

test('a switch that the modem ignores stays as it was read back, and Retry works', async ({
  page,
  signIn,
}) => {
  const switches = { phone: 'away', changes: 'ignored' };
  const line = await signIn('home', { switches, path: '/modem/wifi' });
  await card(page, '6').getByRole('switch').click();
  await confirmUnproven(page, line, 'Switch off', 'The modem still shows its old settings.');
  await expect(card(page, '6').getByRole('switch', { includeHidden: true })).toBeChecked();

  await line.flip('changes', 'applied');
  await confirmChange(page, 'Retry', 'Wi-Fi saved');
  await expect(card(page, '6').getByRole('switch')).not.toBeChecked();
});

test('a password that nothing proves is not called saved, and the customer settles it', async ({
  page,
  signIn,
}) => {
  const switches = { phone: 'away', passphrase: 'ignored' };
  const line = await signIn('home', { switches, path: '/modem/wifi-edit?band=5' });
  await expect(field(page, 'Password')).not.toHaveValue('');
  const old = await field(page, 'Password').inputValue();
  await typeChange(page, { password: 'harbour-lights-2044' });
  await confirmUnproven(page, line, 'Save changes', 'Does the new password work?');

  await page.goto('/modem/qr?band=5');
  await expect(shown(page, 'This password is not confirmed')).toBeVisible();
  expect(await scanScreen(page)).toContain('harbour-lights-2044');
  await exactButton(page, 'Only the old one works').click();
  await expect.poll(() => scanScreen(page)).toContain(old);
  await expect.poll(() => lastOperation(line), SLOW).toMatchObject({ state: 'failed' });
});
