import { expect, shown, test } from './support/fixtures.js';
import { actions, confirmWith } from './support/operations.js';

test('a restart waits for a modem that cannot be woken, and can be cancelled', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { switches: { phone: 'away', calls: 'lost' } });
  // It took calls before, so it takes a report to show that it is not dead.
  const facts = async () => (await line.call('GET', '/snapshot?wake=now')).facts;
  await expect.poll(facts, { timeout: 30_000 }).toMatchObject({ contact: 'silent' });
  await line.flip('clock', 300);
  await expect.poll(facts, { timeout: 30_000 }).toMatchObject({ wakeable: false });
  // Just after a report, so that the next one is far off.
  const reportedMs = Date.parse((await facts()).lastContactAt);
  await line.flip('clock', 300 - (Math.floor(reportedMs / 1000) % 300));

  await page.reload();
  await expect(shown(page, /every 5 minutes|^Read at/).first()).toBeVisible();
  await actions(page).getByRole('button', { name: 'Restart' }).click();
  await expect(page.getByRole('dialog')).toContainText('usually up to 5 minutes, and 12 at most');
  await confirmWith(page, 'Restart');
  await expect(actions(page)).toContainText('Waiting for your modem’s next report');
  await page.reload();
  await expect(actions(page)).toContainText(/If it has not reported by \d\d:\d\d/);
  await actions(page).getByRole('button', { name: 'Cancel this change' }).click();
  await expect(actions(page)).toContainText('Cancelled');
  expect(await line.call('GET', '/operations')).toMatchObject([
    { problem: 'cancelled', sentAt: null },
  ]);
});
