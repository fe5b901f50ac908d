import { expect, modeBadge, test } from '../support/fixtures.js';
import { actions, confirmWith, restart } from '../support/operations.js';

const SILENT = 'Your modem did not come back within 5 minutes';

async function expectFailureWithRetry(page) {
  await expect(actions(page).getByRole('alert')).toContainText(SILENT, { timeout: 40_000 });
  await expect(actions(page).getByRole('button', { name: 'Retry' })).toBeEnabled();
}

test('11. A restart at home fails with Retry after 5 silent minutes', async ({
  page,
  signIn,
  clockOffsetMs,
}) => {
  await page.clock.install({ time: Date.now() + clockOffsetMs });
  const line = await signIn('home', { switches: { restart: 'silent' } });
  await expect(modeBadge(page)).toContainText('Local');
  await restart(page);

  await page.clock.fastForward('04:20');
  await expect(actions(page)).toContainText('The Wi-Fi is away');
  await expect(actions(page)).not.toContainText(SILENT);
  await page.clock.fastForward('00:40');
  await expectFailureWithRetry(page);

  await actions(page).getByRole('button', { name: 'Retry' }).click();
  await confirmWith(page, 'Cancel');

  await line.flip('restart', 'returns');
  await line.flip('clock', 300);
  await page.clock.fastForward('00:10');
  await expect(actions(page)).toContainText('Restart complete', { timeout: 40_000 });
});

test('11. A remote restart fails with Retry after 5 silent minutes', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { phone: 'away', restart: 'silent' } });
  await expect(modeBadge(page)).toContainText('Remote');
  await restart(page);

  await line.flip('clock', 260);
  await expect(actions(page)).toContainText('The modem is not answering yet');
  await line.flip('clock', 40);
  await expectFailureWithRetry(page);

  await page.reload();
  await expectFailureWithRetry(page);
});
