import { expect, shown, test } from '../support/fixtures.js';
import { dragOnPlan, roomCard } from '../support/plan.js';

test('7. Draw "Kitchen", assign a phone, and room view shows it there', async ({
  page,
  signIn,
}) => {
  await signIn('home');
  await page.getByRole('button', { name: 'Floor plan' }).click();
  await expect(shown(page, 'Draw your first room')).toBeVisible();

  await dragOnPlan(page, [1.5, 1.5], [5.5, 4.5]);
  await page.getByLabel('Name').fill('Kitchen');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(roomCard(page, 'Kitchen')).toContainText('5 × 4 m');

  await page.getByRole('radio', { name: 'List view' }).click();
  const phone = page.getByRole('button', { name: /Giulias iPhone/ });
  await phone.click();
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await expect(phone).toContainText('Kitchen');

  await page.getByRole('radio', { name: 'Room view' }).click();
  await expect(roomCard(page, 'Kitchen')).toContainText('Giulias iPhone');
  await expect(page.getByTestId('pin-device')).toHaveCount(1);
  await page.reload();
  await expect(roomCard(page, 'Kitchen')).toContainText('Giulias iPhone');
});
