import { button } from '../support/button.js';
import { expect, shown, test } from '../support/fixtures.js';
import { descriptionField, doneSteps, openSupport } from '../support/reports.js';

test('09. Reporting an Internet fault again opens the existing ticket', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { switches: { ticket: 'open' } });
  const [existing] = await line.call('GET', '/tickets');

  await openSupport(page);
  await button(page, 'Diagnose line').click();
  await button(page, 'No, report it').click();
  await descriptionField(page).fill('Now it drops in the morning too');
  await button(page, 'Send report').click();

  await expect(page).toHaveURL(new RegExp(`/support/report/${existing.id}`));
  await expect(shown(page, 'You already have a report for this service')).toBeVisible();
  await expect(page.getByTestId('ticket')).toContainText(existing.description);
  await expect(doneSteps(page).last()).toContainText('Now it drops in the morning too');
  expect(await line.call('GET', '/tickets')).toHaveLength(1);
});
