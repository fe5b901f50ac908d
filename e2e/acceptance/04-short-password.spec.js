import { exactButton } from '../support/button.js';
import { expect, shown, test } from '../support/fixtures.js';
import { card, field } from '../support/wifi.js';

test('04. A 7-character Wi-Fi password disables Save with a length error', async ({
  page,
  signIn,
}) => {
  await signIn('home', { path: '/modem/wifi' });
  await exactButton(card(page, '5'), 'Edit, 5 GHz').click();
  await field(page, 'Password').fill('abc1234');
  await expect(page.getByRole('alert')).toHaveText(/Too short: use at least 8 characters/);
  await expect(exactButton(page, 'Save')).toBeDisabled();

  await field(page, 'Password').fill('abc12345');
  await expect(shown(page, 'Easy to guess')).toBeVisible();
  await expect(exactButton(page, 'Save')).toBeEnabled();
});
