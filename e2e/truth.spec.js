// Sequences of the truth test, as the screens word them.
import { button, exactButton } from './support/button.js';
import { expect, modeBadge, shown, test, verdict } from './support/fixtures.js';

const FINE = /Your line is (fine|working)\./;
const live = (page) => page.getByTestId('live').filter({ visible: true });

test('a modem that is switched off is not answering, and no screen or check says otherwise', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home');
  await expect(verdict(page)).toContainText(FINE);
  await expect(live(page)).toBeVisible();
  const backups = await line.call('GET', '/wifi/backups');

  await line.flip('power', 'off');
  await expect(verdict(page)).toContainText('Your modem is not answering.');
  await expect(live(page)).toHaveCount(0);
  await expect(shown(page, 'Online', { exact: true })).toHaveCount(0);

  await page.goto('/modem/voice');
  await expect(shown(page, /At .+ calls were possible/)).toBeVisible();
  await page.goto('/modem/repeaters');
  await expect(shown(page, /Your mesh was working at/)).toBeVisible();
  await page.goto('/modem/wifi');
  await expect(shown(page, /Your Wi-Fi was on at/)).toBeVisible();

  await page.goto('/modem/checkup');
  await exactButton(page, 'Run check-up').click();
  await expect(shown(page, /there is no new score/)).toBeVisible();
  expect(await line.call('GET', '/tests?kind=checkup')).toEqual([]);

  await page.goto('/modem/backups');
  await exactButton(page, 'Back up now').click();
  await expect(shown(page, 'The modem did not answer')).toBeVisible();
  expect(await line.call('GET', '/wifi/backups')).toEqual(backups);

  await page.goto('/');
  await line.flip('power', 'on');
  await line.flip('clock', 60);
  await expect(verdict(page)).toContainText(FINE, { timeout: 100_000 });
});

test('with the line cut and no backend, a fresh start gives steps, the lights and a number', async ({
  page,
  signIn,
}) => {
  const targets = page.waitForResponse(/localhost:\d+/, { timeout: 60_000 });
  const line = await signIn('family', { technology: 'ADSL' });
  await expect(verdict(page)).toContainText(FINE);
  await targets;
  await page.goto('about:blank');
  await line.flip('line', 'cut');
  await line.flip('backend', 'unreachable');

  await page.goto('/');
  await expect(verdict(page)).toContainText('The Internet seems down.');
  await expect(shown(page, 'Online', { exact: true })).toHaveCount(0);
  await expect(shown(page, /forget/i)).toHaveCount(0);
  await expect(button(page, /Call us/)).toBeVisible();
  await button(page, 'What the modem’s lights mean').click();
  await expect(shown(page, /No lights at all/)).toBeVisible();
});

test('away, a failing backend dates the verdict, and Diagnose says that it could not check', async ({
  page,
  signIn,
}) => {
  const line = await signIn('family', { technology: 'FTTC', switches: { phone: 'away' } });
  await expect(verdict(page)).toContainText(FINE);
  await line.flip('backend', 500);
  await page.reload();
  await expect(verdict(page)).toContainText(/Your line was (fine|working) at/);

  await page.goto('/support/diagnose');
  await expect(shown(page, /We could not check your line/)).toBeVisible();
  await expect(shown(page, FINE)).toHaveCount(0);
});

test('a modem replaced with no network event gives way to the new one', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home');
  await expect(live(page)).toBeVisible();
  await line.flip('modem', 'replace-fritz');
  await expect(shown(page, /FRITZ!Box 7530/).first()).toBeVisible();
  await expect(modeBadge(page)).toHaveText(/Local/);
});
