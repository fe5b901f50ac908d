import { exactButton } from '../support/button.js';
import { expect, shown, test } from '../support/fixtures.js';
import { doneSteps } from '../support/reports.js';

test('10. Scheduling a ticket sends a push and updates its timeline', async ({
  page,
  demo,
  signIn,
}) => {
  const line = await demo.line('home');
  await line.flip('ticket', 'open');
  const registered = page.waitForResponse(/\/push\/registrations\/.+\/messages/);
  await signIn('home');
  await registered;
  await line.flip('ticket', 'in_progress');
  await exactButton(page, 'Open').click();
  await expect(doneSteps(page)).toHaveText([/Open/, /In progress/]);

  await line.flip('ticket', 'scheduled');

  await expect(shown(page, 'Your report was updated. A visit has been scheduled.')).toBeVisible();
  await expect(doneSteps(page)).toHaveText([/Open/, /In progress/, /Scheduled.*will visit/s]);
});
