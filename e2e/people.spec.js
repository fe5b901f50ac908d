import { readFileSync } from 'node:fs';
import { exactButton } from './support/button.js';
import { expect, shown, test, title } from './support/fixtures.js';

const rows = (page) => page.getByTestId('device-row').filter({ visible: true });
const SLOW = { timeout: 30_000 };

test('a person gets a bedtime, is paused in two taps, and a failure is told', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path: '/modem/devices' });
  const blocked = async () => {
    const { devices } = await line.call('GET', '/snapshot?wake=now');
    return devices.flatMap((device) => (device.blocked ? device.name : [])).sort();
  };
  await expect(rows(page).nth(2)).toBeInViewport({ ratio: 1 });
  await exactButton(page, 'Select devices').click();
  for (const name of ['Sofias iPad', 'PlayStation 5']) {
    await page.getByLabel('Search devices').fill(name);
    await rows(page).filter({ hasText: name }).click();
  }
  await exactButton(page, 'Clear the search').click();
  await exactButton(page, 'Assign').click();
  await exactButton(page, 'Add a person').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('=Sofia');
  await exactButton(page, 'Save').click();

  await exactButton(page, /^=Sofia/).click();
  await exactButton(page, /^Pause for 30.min/).click();
  await expect(exactButton(page, /^=Sofia.*Paused until \d\d:\d\d/)).toBeVisible(SLOW);
  await expect.poll(blocked).toEqual(['PlayStation-5', 'Sofias-iPad']);

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    exactButton(page, 'Export as CSV').click(),
  ]);
  expect(readFileSync(await file.path(), 'utf8')).toMatch(/^Sofias iPad,Tablet,"'=Sofia",/m);

  await exactButton(page, /^=Sofia/).click();
  await exactButton(page, 'Devices, schedules and use').click();
  await exactButton(page, 'Add a schedule').click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await exactButton(page, 'Save').click();
  await expect(exactButton(page, /^22:00 – 07:00/)).toContainText('Fri, Sun');
  await exactButton(page, 'Resume now').click();
  await expect(shown(page, /^Next pause: /)).toBeVisible(SLOW);

  await line.flip('power', 'off');
  await exactButton(page, 'Pause').click();
  await exactButton(page, 'Pause until 07:00').click();
  await expect(shown(page, /^Not paused: the modem has not answered since/).first()).toBeVisible({
    timeout: 60_000,
  });
});

test('a scheduled device under a new private address is found from Home, and merged', async ({
  page,
  signIn,
  demo,
}) => {
  const line = await demo.line('home');
  const { devices } = await line.call('GET', '/snapshot?wake=now');
  const { mac } = devices.find(({ name }) => name === 'Sofias-iPad');
  const schedules = [{ days: [1], from: '22:00', to: '07:00' }];
  await line.call('PUT', `/people/${crypto.randomUUID()}`, {
    name: 'Sofia',
    macs: [mac],
    schedules,
  });
  await line.flip('newcomer', 'disguised');
  await line.flip('clock', 360);
  await signIn('home');

  await exactButton(page, /^1 is new/).click(SLOW);
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await expect(shown(page, /^It may be Sofias iPad, which belongs to Sofia/)).toBeVisible();
  await exactButton(page, 'Merge').click();
  await expect(exactButton(page, /^Owner/)).toContainText('Sofia');
  await expect(title(page)).toHaveText('Sofias iPad');
  await expect(shown(page, 'Do you know this device?')).toBeHidden();
});
