import { button } from './support/button.js';
import { expect, modeBadge, shown, test } from './support/fixtures.js';
import { descriptionField, doneSteps, openSupport } from './support/reports.js';

const choose = (page, name) => page.getByRole('radio', { name }).filter({ visible: true }).click();

test('a cut line gets its steps, and is solved once it is back', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { line: 'cut' }, path: '/support/diagnose' });
  await expect(shown(page, 'Check the fibre cable')).toBeVisible();
  await choose(page, 'Mail');
  await expect(shown(page, 'Check the fibre cable')).toBeVisible();

  await line.flip('line', 'up');
  await line.flip('clock', 120);
  await button(page, 'Check again').click();
  await expect(shown(page, 'Check your mailbox')).toBeVisible();
  await choose(page, 'Phone');
  await expect(shown(page, 'Your phone service is connected')).toBeVisible();

  await button(page, 'Yes, it works').click();
  await expect(page).toHaveURL(/\/support$/);
  expect(await line.call('GET', '/tickets')).toEqual([]);
});

test('a draft outlives going offline and a restart, and is sent with its evidence', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path: '/support/diagnose' });
  await choose(page, 'Mail');
  await button(page, 'No, report it').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Tell us what is wrong.')).toBeVisible();

  await descriptionField(page).fill('Nothing arrives <since> Monday');
  await choose(page, 'Evening');
  await page.route('**/lines/**', (route) => route.abort());
  await page.route('**/healthz', (route) => route.abort());
  await button(page, 'Send report').click();
  await expect(shown(page, 'What you write stays on this phone')).toBeVisible();
  await expect(button(page, 'Send report')).toBeDisabled();

  await page.unroute('**/lines/**');
  await page.unroute('**/healthz');
  await page.goto('/support');
  await button(page, 'Continue').click();
  await expect(descriptionField(page)).toHaveValue('Nothing arrives <since> Monday');
  const sent = page.waitForRequest(
    (request) => request.method() === 'POST' && /tickets$/.test(request.url()),
  );
  await button(page, 'Send report').click();
  expect((await sent).postDataJSON().fromPhone).toMatchObject({ tried: 'mail', verdict: {} });

  await expect(shown(page, 'We have received your report.')).toBeVisible();
  expect(await line.call('GET', '/tickets')).toMatchObject([{ service: 'mail', slot: 'evening' }]);
  await page.goto('/support/new-report');
  await expect(descriptionField(page)).toHaveValue('');
});

test('a TV report leaves a Mail draft alone, takes another number, and outlives a lost reply', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path: '/support/diagnose' });
  await choose(page, 'Mail');
  await button(page, 'No, report it').click();
  await descriptionField(page).fill('No mail');
  await expect(page).toHaveURL(/draft=/);

  await page.goto('/support/tv');
  await button(page, 'No, report it').click();
  await expect(descriptionField(page)).toHaveValue('');
  await descriptionField(page).fill('No picture');
  const number = page.getByLabel('Number to call');
  await expect(number).toHaveValue('+393335550101');
  await number.fill('34755');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Enter a whole phone number.')).toBeVisible();

  await number.fill('347 555 0199');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/tickets', loseReply, { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => /tickets$/.test(request.url()));
  await button(page, 'Send report').click();
  expect((await lost).postDataJSON().fromPhone.tried).not.toBe('mail');
  await page.reload();
  await button(page, 'Send report').dblclick();
  await expect(page.getByTestId('ticket')).toContainText('Number to call: +393475550199');
  await expect(shown(page, 'You already have a report')).toHaveCount(0);
  expect(await line.call('GET', '/tickets')).toMatchObject([
    { service: 'tv', description: 'No picture', events: [{ state: 'open' }] },
  ]);

  await page.goto('/support');
  await button(page, 'Continue').click();
  await expect(descriptionField(page)).toHaveValue('No mail');
});

test('a TV box is diagnosed, and a newer model is known once it is published', async ({
  page,
  signIn,
}) => {
  const line = await signIn('home', { path: '/support/tv' });
  await expect(shown(page, 'A TV has a weak Wi-Fi signal')).toBeVisible();
  await expect(button(page, /TV Box/)).toHaveText([/TV Box HD.*By cable/]);

  await line.flip('tv-box', 'off');
  await line.flip('clock', 60);
  await button(page, 'Check again').click();
  await expect(shown(page, 'Your TV box is not connected')).toBeVisible();

  await line.flip('tv-model', 'published');
  await button(page, 'Check again').click();
  await expect(button(page, /TV Box 4K/)).toContainText('Bedroom TV');
  await expect(shown(page, 'One of your TV boxes is not connected')).toBeVisible();
  await expect(shown(page, 'A TV box has a weak Wi-Fi signal')).toBeVisible();
});

test('an outage is announced, takes an SMS request, and ends', async ({ page, signIn }) => {
  const line = await signIn('home');
  const registered = page.waitForResponse(/\/push\/registrations\/.+\/messages/);
  await page.goto('/support/outages');
  await registered;
  await expect(shown(page, 'No known outage in your area')).toBeVisible();

  await line.flip('outage', 'on');
  await expect(shown(page, 'Outage in Milano')).toBeVisible();
  const sms = page.getByRole('switch', { name: 'SMS me when fixed' });
  await expect(sms).toContainText('+393335550101');
  await sms.click();
  await expect.poll(async () => (await line.call('GET', '/outage')).outage.smsRequested).toBe(true);
  await expect(sms).toBeChecked();

  await line.flip('outage', 'off');
  await expect(shown(page, 'No known outage in your area')).toBeVisible();
});

test('the timeline is polled while the socket is down', async ({ page, signIn }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const line = await signIn('home', { switches: { ticket: 'open' }, path: '/support/reports' });
  await button(page, /No\. 1001/).click();
  await expect(doneSteps(page)).toHaveCount(1);
  await page.waitForLoadState('networkidle');
  await line.flip('ticket', 'in_progress');
  await expect(doneSteps(page)).toHaveCount(2, { timeout: 30_000 });
});

test('the assistant diagnoses, finds a guide, and offers a report when it does not know', async ({
  page,
  signIn,
}) => {
  await signIn('home', {
    switches: { power: 'off' },
    path: '/support/assistant',
  });
  async function ask(question) {
    await page.getByLabel('Your question').fill(question);
    await button(page, 'Send').click();
  }

  await ask('internet non va');
  await expect(shown(page, 'Your modem is not answering')).toBeVisible();
  await expect(shown(page, 'Check the modem’s power')).toBeVisible();

  await ask('red light on modem');
  await button(page, 'Open the guide').click();
  await expect(page).toHaveURL(/\/more\/guide\/modem-lights/);
  await openSupport(page);

  await ask('How do I block a device?');
  await button(page, 'Choose a device to block it').click();
  await expect(page).toHaveURL(/\/modem\/devices/);
  await openSupport(page);

  await ask('tell me a joke');
  await expect(shown(page, 'I do not know the answer to that')).toBeVisible();
  await button(page, 'Open report').last().click();
  await expect(descriptionField(page)).toHaveValue('tell me a joke');
});

test('the assistant restarts the modem on request', async ({ page, signIn }) => {
  const line = await signIn('home', { switches: { phone: 'away' } });
  await openSupport(page);
  await button(page, 'Assistant').click();
  await page.getByLabel('Your question').fill('how do I reboot the router');
  await page.keyboard.press('Enter');
  await button(page, 'Restart the modem').click();
  await page.getByRole('button', { name: 'Restart', exact: true }).click();
  await expect
    .poll(() => line.call('GET', '/operations'))
    .toMatchObject([{ request: { kind: 'restart' } }]);
});

test('at home, the line is diagnosed with no backend', async ({ page, signIn }) => {
  const line = await signIn('home');
  await expect(modeBadge(page)).toContainText('Local');
  await line.flip('line', 'cut');
  await line.flip('backend', 'unreachable');
  await openSupport(page);
  await button(page, 'Diagnose line').click();
  await expect(shown(page, 'Check the fibre cable')).toBeVisible();
});
