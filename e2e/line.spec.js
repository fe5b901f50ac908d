import { button, exactButton } from './support/button.js';
import { expect, shown, test, verdict } from './support/fixtures.js';

const link = (page, name) => verdict(page).getByRole('img', { name });
const path = '/modem/line';

test('an FWA line shows both of its connections, and what scheduled tests cost', async ({
  page,
  signIn,
}) => {
  await signIn('family', { technology: 'FWA', path });
  await expect(shown(page, '5G signal')).toBeVisible();
  await expect(shown(page, '4G signal')).toBeVisible();
  await expect(shown(page, 'Band N78')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Signal test' })).toBeVisible();

  await button(page, 'Run tests').click();
  await expect(shown(page, /It uses about .* GB of mobile data a month/)).toBeVisible();
  await shown(page, 'Test the speed twice a day').click();
  await expect(shown(page, /Next test: about/)).toBeVisible();
});

test('noise on a DSL line outranks a weak device, and both are marked', async ({
  page,
  signIn,
}) => {
  const switches = { 'line-fault': 'noisy-line', 'home-fault': 'weak-device', clock: 2 };
  await signIn('family', { technology: 'FTTC', switches, path });
  await expect(verdict(page)).toContainText('Your line has little margin against noise.');
  await button(page, 'Show details').click();
  await expect(verdict(page)).toContainText(/Download margin.*dB.*Poor/);
  await expect(verdict(page)).toContainText('has a weak Wi-Fi signal.');
  await exactButton(page, 'Back').click();
  await expect(link(page, 'Line: problem')).toBeVisible();
  await expect(link(page, 'Wi-Fi: problem')).toBeVisible();
});

test('a cut line is named at home, and seen to come back with no backend', async ({
  page,
  signIn,
}) => {
  const line = await signIn('family', {
    technology: 'FTTC',
    switches: { line: 'cut', clock: 900 },
  });
  await expect(verdict(page)).toContainText('Your line is down.');
  await expect(link(page, 'Modem: fine')).toBeVisible();
  await expect(link(page, 'Operator: not known')).toBeVisible();

  await line.flip('backend', 'unreachable');
  await line.flip('line', 'up');
  await line.flip('clock', 120);
  await expect(shown(page, 'Online', { exact: true })).toBeVisible();
});

test('away from home, a silent modem gets advice and no guess', async ({ page, signIn }) => {
  await signIn('home', { switches: { phone: 'away', line: 'cut', clock: 900 } });
  await expect(verdict(page)).toContainText('Your modem is not answering.');
  await expect(verdict(page)).toContainText('No lights: check its plug.');
  await expect(link(page, /problem/)).toHaveCount(0);
  await expect(shown(page, 'Showing data from')).toBeVisible();
});

test('failing DNS is found by opening the screen', async ({ page, signIn }) => {
  await signIn('home', { switches: { phone: 'away', 'line-fault': 'dns-failing' } });
  await expect(verdict(page)).toContainText('websites cannot be found', { timeout: 20_000 });
  await expect(link(page, 'Operator: problem')).toBeVisible();
});

test('a line with no ACS gets its history from the phone', async ({ page, signIn }) => {
  const switches = { management: 'none' };
  const line = await signIn('family', { technology: 'FWA', switches, path });
  const answers = [];
  page.on('response', (response) => answers.push(`${response.status()} ${response.url()}`));
  // The history on screen is loaded again once it holds the reading.
  await expect.poll(() => answers.join('\n')).toMatch(/^204 \S+\/readings$.*^200 \S+\/history/ms);
  expect((await line.call('GET', '/snapshot')).parts.line.source).toBe('local');
});

test.describe('with a month behind it', () => {
  test.use({ withHistory: true, permissions: ['clipboard-read', 'clipboard-write'] });

  test('a fibre line explains its figures and lists each drop, and its report holds no secret', async ({
    page,
    signIn,
  }) => {
    await signIn('home', { path });
    await expect(verdict(page)).toContainText(/Your line is (fine|working)\./);
    await expect(shown(page, 'Plan download')).toBeVisible();
    await expect(shown(page, 'Downloads are using')).toBeVisible();
    await page.getByRole('button', { name: /Link rate/ }).click();
    await expect(shown(page, 'It is not your speed')).toBeVisible();
    await expect(page.getByRole('button', { name: /Light received.*dBm.*Good/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Signal test' })).toHaveCount(0);

    await page.getByRole('button', { name: 'See history and drops' }).click();
    await expect(shown(page, 'Your line dropped once in the last 24 hours.')).toBeVisible();
    await page
      .getByRole('img', { name: /Availability/ })
      .filter({ visible: true })
      .click();
    await expect(shown(page, /\d\d:\d\d – \d\d:\d\d: Connected/)).toBeVisible();
    await page.getByRole('radio', { name: '30 days' }).click();
    await expect(shown(page, 'Your line dropped 3 times in the last 30 days.')).toBeVisible();
    await expect(shown(page, 'The modem lost power or restarted')).toBeVisible();
    await expect(shown(page, 'Light received', { exact: true })).toBeVisible();

    await page.getByRole('button', { name: /Share a line report/ }).click();
    const report = await page.evaluate(() => navigator.clipboard.readText());
    expect(report).toContain('A device has a weak Wi-Fi signal.');
    expect(report).toMatch(/Light received: −\d+.*dBm \(Good\)/);
    expect(report).toMatch(/The line dropped\. Up to 3 h \d+ min\./);
    expect(report).not.toMatch(/olive-terrace|Casa Rossi|Tigli|203\.0\.113|(\w\w:){5}\w\w/);
  });
});
