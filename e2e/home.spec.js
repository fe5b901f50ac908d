import { button, exactButton } from './support/button.js';
import { expect, shown, test, verdict } from './support/fixtures.js';

test.use({ withHistory: true });

test('a warning leaves the main actions in view, and can be accepted', async ({ page, signIn }) => {
  await signIn('home');
  const wifi = (state) => verdict(page).getByRole('img', { name: `Wi-Fi: ${state}` });
  await expect(wifi('problem')).toBeVisible();
  const tabs = await page.getByRole('tab').first().boundingBox();
  for (const name of ['Line', 'Wi-Fi', 'Devices', 'Restart']) {
    const { y, height } = await exactButton(page, name).boundingBox();
    expect(y + height, name).toBeLessThan(tabs.y);
  }

  await button(page, 'Accept warning').click();
  await expect(verdict(page)).toContainText('You accepted this warning.');
  await expect(wifi('problem')).toHaveCount(0);

  await exactButton(page, 'Line').click();
  await button(page, 'Warn me again').click();
  await expect(verdict(page).getByRole('heading')).toContainText('has a weak Wi-Fi signal.');
});

test("yesterday's episode is two taps from Home, and the picker has each line's state", async ({
  page,
  signIn,
}) => {
  await signIn('family', { technology: 'FTTC' });
  await exactButton(page, 'Line').click();
  await expect(shown(page, /The line is full most evenings/)).toBeVisible();
  await button(page, /filled the line.*Yesterday/).click();
  await expect(shown(page, 'Busiest devices')).toBeVisible();

  await page.goto('/choose-line');
  await expect(button(page, 'FTTC')).toContainText(/Fine at \d\d:\d\d/);
});
