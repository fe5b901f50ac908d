import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { exactButton } from './button.js';
import { expect } from './fixtures.js';

export const sheet = (page) => page.getByRole('dialog').first();
export const card = (page, band) => page.getByTestId(`network-${band}`).filter({ visible: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });

/** A change takes the simulated Wi-Fi away for seconds at a time, once for each field. */
export const SLOW = { timeout: 100_000 };

/** Confirms the review, waits for the outcome and, unless told to stay, puts it away. */
export async function confirmChange(page, action, outcome, { stay = false } = {}) {
  await exactButton(sheet(page), action).click();
  await expect(sheet(page).getByText(outcome, { exact: true })).toBeVisible(SLOW);
  if (!stay) await exactButton(sheet(page), 'Done').click();
}

export const lastOperation = async (line) => (await line.call('GET', '/operations'))[0];

/** Confirms a change that the backend will look for in vain, and skips its two minutes of looking. */
export async function confirmUnproven(page, line, action, outcome) {
  await exactButton(sheet(page), action).click();
  await expect
    .poll(() => lastOperation(line))
    .toMatchObject({ state: 'running', stage: 'waiting' });
  await line.flip('clock', 120);
  await expect(sheet(page).getByText(outcome)).toBeVisible(SLOW);
}

/** Fills the edit form, which must be open, and goes on to the review. */
export async function typeChange(page, { ssid, password }) {
  if (ssid) await field(page, 'Network name').fill(ssid);
  if (password) await field(page, 'Password').fill(password);
  await exactButton(page, 'Save').click();
}

export async function switchNetwork(page, band, on) {
  await card(page, band).getByRole('switch').click();
  await confirmChange(page, on ? 'Switch on' : 'Switch off', 'Wi-Fi saved');
  await expect(card(page, band).getByRole('switch')).toBeChecked({ checked: on });
}

/** The networks as the modem gives them to the backend now, by band. */
export async function networksOf(line) {
  const { networks } = await line.call('GET', '/snapshot?wake=now');
  return Object.fromEntries(networks.filter(({ main }) => main).map((each) => [each.band, each]));
}

export function decodePng(bytes) {
  const { data, width, height } = PNG.sync.read(bytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export const scanScreen = async (page) =>
  decodePng(await page.getByRole('img', { name: /^QR code/ }).screenshot());
