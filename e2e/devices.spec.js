import { exactButton } from './support/button.js';
import { expect, shown, test, title } from './support/fixtures.js';

const visible = (locator) => locator.filter({ visible: true });
const row = (page, name) => visible(page.getByTestId('device-row')).filter({ hasText: name });
const question = (page) => page.getByRole('dialog', { name: /\?$/ });
const answer = (page, name) => question(page).getByRole('button', { name, exact: true }).click();

async function openDevice(page, name) {
  await visible(page.getByLabel('Search devices')).fill(name);
  await row(page, name).click();
  await expect(title(page)).toHaveText(name);
}

test.describe('with a month of history', () => {
  test.use({ withHistory: true });

  test('the heaviest user and the weak TV are each within two taps of Home', async ({
    page,
    signIn,
  }) => {
    const line = await signIn('home');
    await exactButton(page, /Bedroom TV.*Weakest Wi-Fi/).click();
    await expect(title(page)).toHaveText('Bedroom TV');
    await expect(shown(page, 'Its Wi-Fi is weak')).toBeVisible();
    await expect(shown(page, /7 of the last 7 days. A repeater/)).toBeVisible();
    await exactButton(page, 'Back').click();

    const { devices } = await line.call('GET', '/devices');
    const used = ({ today }) => (today ? today.rxBytes + today.txBytes : 0);
    const leader = devices.toSorted((a, b) => used(b) - used(a))[0].hostName.replaceAll('-', ' ');
    await expect(exactButton(page, /Used the most today/)).toContainText(leader);
    await exactButton(page, /\d+ devices connected/).click();
    await expect(row(page, /./).first()).toContainText(leader);
    await expect(shown(page, leader)).toHaveCount(1);
    await row(page, 'PlayStation 5').click();
    await expect(title(page)).toHaveText('PlayStation 5');

    await expect(page.getByRole('img', { name: /^Traffic in the last hour/ })).toBeVisible();
    await page.getByRole('radiogroup', { name: 'Traffic period' }).getByText('Days').click();
    await expect(
      page.getByRole('img', { name: /^Traffic by day: highest .*\d+.GB/ }),
    ).toBeVisible();
  });

  test('a gigabit line with 32-bit counters ranks its users, as "at least"', async ({
    page,
    signIn,
  }) => {
    await signIn('office', { path: '/modem/devices' });
    await page.getByRole('radio', { name: 'This month' }).click();
    await expect(row(page, /./).first()).toContainText(/Office NAS\s*at least \d/);
  });
});

test('a name and a room are kept, and a failed save loses nothing', async ({ page, signIn }) => {
  const line = await signIn('home', { path: '/modem/devices' });
  await openDevice(page, 'Bedroom TV');
  await exactButton(page, 'Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Nonna’s <TV>');
  await page.route('**/devices/*', (route) => route.abort(), { times: 1 });
  await exactButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(name).toHaveValue('Nonna’s <TV>');
  await exactButton(page, 'Save').click();
  await expect(title(page)).toHaveText('Nonna’s <TV>');

  await exactButton(page, /^Room/).click();
  await page.getByRole('radio', { name: 'New room…' }).click();
  await name.fill('Attic');
  await exactButton(page, 'Save').click();
  await expect(exactButton(page, /^Room/)).toContainText('Attic');

  await exactButton(page, 'Back').click();
  await expect(row(page, 'Nonna’s <TV>')).toContainText('Attic');
  await line.flip('phone', 'away');
  await page.reload();
  await visible(page.getByLabel('Search devices')).fill('attic');
  await expect(row(page, /./)).toHaveText([/Nonna’s <TV>/]);
});

test('two entries are merged, and separated again', async ({ page, signIn }) => {
  await signIn('home', { path: '/modem/devices' });
  await openDevice(page, 'Pixel 8');
  await expect(shown(page, /hides behind a private address/)).toBeVisible();
  await exactButton(page, /^Merge with another entry/).click();
  await exactButton(page, /^Sofias iPad/).click();
  await answer(page, 'Merge');
  await expect(exactButton(page, /^Separate/)).toBeVisible();
  await exactButton(page, 'Back').click();
  await exactButton(page, 'Clear the search').click();
  await expect(page.getByRole('radio', { name: 'All 14' })).toBeVisible();

  await row(page, 'Pixel 8').click();
  await exactButton(page, /^Separate/).click();
  await expect(exactButton(page, /^Separate/)).toBeHidden();
  await exactButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'All 15' })).toBeVisible();
});

for (const [route, username, technology, switches, name] of [
  ['TR-064', 'home', undefined, {}, 'PlayStation 5'],
  ['HiLink', 'family', 'FWA', {}, 'Chromecast'],
]) {
  test(`a device is blocked and unblocked through ${route}`, async ({ page, signIn }) => {
    await signIn(username, { technology, switches, path: '/modem/devices' });
    await openDevice(page, name);
    await exactButton(page, 'Block').click();
    await answer(page, 'Block');
    await expect(shown(page, 'Blocked until you unblock it.')).toBeVisible({ timeout: 20_000 });
    await exactButton(page, 'Unblock').click();
    await expect(shown(page, 'It can use the Internet.')).toBeVisible({ timeout: 20_000 });
  });
}

test('blocking this phone comes with a warning, and a pause is ended by the backend', async ({
  page,
  signIn,
  demo,
}) => {
  const line = await signIn('home', { path: '/modem/devices' });
  const blocked = async () => {
    const { devices } = await (await demo.line('home')).call('GET', '/snapshot?wake=now');
    return devices.filter((device) => device.blocked).map((device) => device.name);
  };
  await openDevice(page, 'Giulias iPhone');
  await expect(shown(page, 'This phone', { exact: true })).toBeVisible();
  await exactButton(page, 'Block').click();
  await expect(question(page)).toContainText(/Block this phone\?.*You are using it now/);
  await answer(page, 'Cancel');
  await exactButton(page, 'Back').click();

  await openDevice(page, 'PlayStation 5');
  await exactButton(page, 'Pause').click();
  await exactButton(page, /^Pause for 15.min/).click();
  await expect(shown(page, /^Paused until \d\d:\d\d/)).toBeVisible({ timeout: 20_000 });
  await expect.poll(blocked).toEqual(['PlayStation-5']);

  await page.goto('about:blank');
  await line.flip('clock', 15 * 60 + 5);

  await expect.poll(blocked, { timeout: 20_000 }).toEqual([]);
});

test('a wired device that a HiLink modem cannot block says so', async ({ page, signIn }) => {
  const switches = { management: 'none' };
  await signIn('family', { technology: 'FWA', switches, path: '/modem/devices' });
  await openDevice(page, 'ThinkPad T14');
  await expect(shown(page, 'This modem can block only Wi-Fi devices.')).toBeVisible();
  await expect(exactButton(page, 'Block')).toBeDisabled();
});

test('the list works at home with no backend', async ({ page, signIn }) => {
  const line = await signIn('home', { path: '/modem/devices' });
  await expect(shown(page, /devices are connected/)).toBeVisible();
  await line.flip('backend', 'unreachable');
  await page.reload();
  await expect(shown(page, /[Oo]ur service can(not)? be reached/)).toBeVisible({ timeout: 25_000 });
  await openDevice(page, 'Bedroom TV');
  await expect(exactButton(page, 'Rename')).toBeDisabled();
  await expect(exactButton(page, 'Pause')).toBeDisabled();
  await expect(exactButton(page, 'Block')).toBeEnabled();
});

test('this phone’s Wi-Fi is measured, and another device’s is only estimated', async ({
  page,
  signIn,
}) => {
  const line = await signIn('family', { technology: 'FTTC', path: '/modem/devices' });
  await openDevice(page, 'Lucas iPhone');
  await exactButton(page, 'Measure Wi-Fi speed').click();
  await expect(shown(page, /^Your line set the limit, not the Wi-Fi/)).toBeVisible({
    timeout: 45_000,
  });

  await exactButton(page, 'Back').click();
  await openDevice(page, 'Chromecast');
  await expect(shown(page, 'Not measured')).toBeVisible();
  await exactButton(page, 'Check Wi-Fi speed').click();
  const saved = async () =>
    (await line.call('GET', '/tests?kind=wifi')).map(({ data }) => [data.name, data.measured]);
  await expect.poll(saved).toEqual([
    ['Chromecast', false],
    ['Lucas iPhone', true],
  ]);
});

test('a long list stays small and keeps its place while a device is open', async ({
  page,
  signIn,
}) => {
  await signIn('company', { path: '/modem/devices' });
  await row(page, /./).nth(9).waitFor();
  await row(page, /./).first().hover();
  await page.mouse.wheel(0, 5000);
  const middleRow = () =>
    page.evaluate(
      () =>
        // One of the two points may fall between rows.
        [400, 430]
          .map((y) => document.elementFromPoint(195, y).closest('[data-testid="device-row"]'))
          .find(Boolean)
          ?.innerText.split('\n')[0],
    );
  await expect(page.getByLabel('Search devices')).not.toBeInViewport();
  await expect.poll(middleRow).toBeTruthy();
  const name = await middleRow();
  await row(page, name).click();
  await exactButton(page, /^Type/).click();
  await page.getByRole('radio', { name: 'Watch' }).click();
  await expect(exactButton(page, /^Type/)).toContainText('Watch');
  expect(await page.getByTestId('device-row').count()).toBeLessThan(60);

  await exactButton(page, 'Back').click();
  await expect.poll(middleRow).toBe(name);
});
