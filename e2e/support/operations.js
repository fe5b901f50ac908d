import { expect, shown } from './fixtures.js';

export const actions = (page) => page.getByTestId('modem-actions').filter({ visible: true });

export const maintenance = (page) => page.getByTestId('maintenance').filter({ visible: true });

export const confirmWith = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** Restarts from Home, and waits until the command has gone out. */
export async function restart(page) {
  await actions(page).getByRole('button', { name: 'Restart' }).click();
  await confirmWith(page, 'Restart');
  await expect(shown(page, 'Restarting', { exact: true })).toBeVisible();
  await expect(actions(page).getByRole('img', { name: 'Done' })).toHaveCount(2);
}
