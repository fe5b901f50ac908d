import { expect, modeBadge, shown, test } from './support/fixtures.js';
import { actions, confirmWith, maintenance, restart } from './support/operations.js';

const MODES = [
  { mode: 'Local', phone: 'home', from: 'From a phone at home' },
  { mode: 'Remote', phone: 'away', from: 'Through our network' },
];

const updateButton = (page) => maintenance(page).getByRole('button', { name: 'Update firmware' });

async function update(page) {
  await updateButton(page).click();
  await confirmWith(page, 'Install');
  await expect(maintenance(page).getByRole('img', { name: 'Done' })).toHaveCount(2);
}

for (const { mode, phone, from } of MODES) {
  test(`${mode}: a restart survives a reload, and is listed once`, async ({ page, signIn }) => {
    const line = await signIn('home', { switches: { phone } });
    await expect(modeBadge(page)).toContainText(mode);
    await restart(page);

    await page.reload();
    await expect(actions(page)).toContainText('Restarting your modem');
    await line.flip('clock', 60);
    await expect(actions(page)).toContainText('Restart complete');
    await expect(shown(page, 'Your modem is back')).toBeVisible();

    await maintenance(page).getByRole('button', { name: 'Activity' }).click();
    await expect(page.getByTestId('activity-entry')).toHaveText([
      new RegExp(`Restart.*Done.*${from}`),
    ]);
    await expect.poll(() => line.call('GET', '/operations')).toMatchObject([{ state: 'done' }]);
  });

  test(`${mode}: an update holds off other phones until its version shows`, async ({
    page,
    signIn,
  }) => {
    const line = await signIn('home', { switches: { phone } });
    await expect(modeBadge(page)).toContainText(mode);
    await expect(maintenance(page)).toContainText('Version 285.08.25 is ready to install');
    await update(page);
    await expect(shown(page, 'Updating', { exact: true })).toBeVisible();
    const other = line.call('PUT', '/operations/from-another-phone', { kind: 'restart' });
    await expect(other).rejects.toThrow('update-running');

    await line.flip('clock', 130);
    await expect(maintenance(page)).toContainText('Your modem runs version 285.08.25');
    await expect(shown(page, 'Firmware 285.08.25')).toBeVisible();
    await expect(updateButton(page)).toBeDisabled();
    const route = mode.toLowerCase();
    await expect
      .poll(() => line.call('GET', '/operations'))
      .toMatchObject([{ state: 'done', route }]);
  });
}

test('a restart at home needs no backend, which hears of it later', async ({ page, signIn }) => {
  const line = await signIn('home');
  await expect(modeBadge(page)).toContainText('Local');
  await line.flip('backend', 'unreachable');
  await restart(page);
  await line.flip('clock', 60);
  await expect(actions(page)).toContainText('Restart complete');

  await line.flip('backend', 'normal');
  await expect
    .poll(() => line.call('GET', '/operations'), { timeout: 40_000 })
    .toMatchObject([{ state: 'done', route: 'local' }]);
});

test('a failed update says so, and Retry installs it', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { phone: 'away', update: 'fails' } });
  await update(page);
  await line.flip('clock', 130);
  await expect(maintenance(page).getByRole('alert')).toContainText('still runs its old version');

  await line.flip('update', 'succeeds');
  await maintenance(page).getByRole('button', { name: 'Retry' }).click();
  await confirmWith(page, 'Install');
  await expect(maintenance(page).getByRole('img', { name: 'Done' })).toHaveCount(2);
  await line.flip('clock', 130);
  await expect(maintenance(page)).toContainText('Firmware updated');
});

test('an update needs 20% battery, and cancelling a question sends nothing', async ({
  page,
  signIn,
}) => {
  await page.addInitScript(() => {
    window.battery = { level: 0.19 };
    navigator.getBattery = async () => window.battery;
  });
  const line = await signIn('home');
  await updateButton(page).click();
  await expect(maintenance(page)).toContainText('Charge this phone to at least 20%');

  await page.evaluate(() => (window.battery.level = 0.2));
  await updateButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('Install version 285.08.25?');

  await confirmWith(page, 'Cancel');
  await actions(page).getByRole('button', { name: 'Restart' }).click();
  await confirmWith(page, 'Cancel');
  await maintenance(page).getByRole('button', { name: 'Activity' }).click();
  await expect(shown(page, 'Nothing has been changed yet')).toBeVisible();
  expect(await line.call('GET', '/operations')).toEqual([]);
});
