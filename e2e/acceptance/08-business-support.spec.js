import { button } from '../support/button.js';
import { expect, shown, test } from '../support/fixtures.js';
import { openSupport } from '../support/reports.js';

const LIMIT = 'Available for residential accounts';

for (const username of ['office', 'company']) {
  test(`08. A business has only Diagnose line and My reports (${username})`, async ({
    page,
    signIn,
  }) => {
    await signIn(username);
    await openSupport(page);

    for (const name of ['Diagnose TV', 'Outages', 'Assistant']) {
      await expect(button(page, name)).toBeDisabled();
      await expect(button(page, name)).toContainText(LIMIT);
    }
    await expect(button(page, 'Diagnose line')).toBeEnabled();
    await button(page, 'My reports').click();
    await expect(shown(page, 'No reports')).toBeVisible();

    await page.goto('/support/assistant');
    await expect(shown(page, LIMIT)).toHaveCount(1);
    await expect(page.getByLabel('Your question')).toHaveCount(0);
  });
}
