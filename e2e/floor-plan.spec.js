import { button } from './support/button.js';
import { expect, shown, test } from './support/fixtures.js';
import { dragOnPlan, planPlaces, roomCard } from './support/plan.js';

const KITCHEN = { name: 'Kitchen', x: 1, y: 1, w: 4, h: 3 };
const STUDY = { name: 'Study', x: 6, y: 1, w: 3, h: 3 };
const stored = (line, part) =>
  expect.poll(async () => (await line.call('GET', '/floor-plan'))[part]);

async function withRooms(page, signIn, path = '/modem/floor-plan') {
  const line = await signIn('home');
  await line.call('POST', '/floor-plan/rooms', KITCHEN);
  const { rooms } = await line.call('POST', '/floor-plan/rooms', STUDY);
  await page.goto(path);
  return { line, kitchen: rooms[0] };
}

test('rooms and pins are moved and resized by gesture', async ({ page, signIn }) => {
  const { line } = await withRooms(page, signIn);
  await dragOnPlan(page, [2, 2], [6, 2]);
  await expect(shown(page, 'Rooms cannot overlap.')).toBeVisible();
  await dragOnPlan(page, [2, 2], [2, 4]);
  await stored(line, 'rooms').toMatchObject([{ ...KITCHEN, y: 3 }, STUDY]);

  await expect(button(page, 'Add a room')).toBeEnabled();
  await page.mouse.click(...(await planPlaces(page))([2, 4]));
  await expect(shown(page, /Drag the round corner/)).toBeVisible();
  await dragOnPlan(page, [5, 6], [6, 8]);
  await expect(roomCard(page, 'Kitchen')).toContainText('5 × 5 m');

  await button(page, 'Add a device to Study').click();
  await page.getByRole('dialog').getByLabel('Search devices').fill('bedroom');
  await button(page.getByRole('dialog'), 'Bedroom TV').click();
  await expect(roomCard(page, 'Study')).toContainText('Bedroom TV');
  await dragOnPlan(page, [6.5, 3.5], [3, 5]);
  await expect(roomCard(page, 'Kitchen')).toContainText('Bedroom TV');

  await button(page, 'Edit Kitchen').click();
  await button(page, 'Delete room').click();
  await button(page, /^Delete$/).click();
  await expect(roomCard(page, 'Kitchen')).toBeHidden();
  await page.getByRole('radio', { name: 'List view' }).click();
  await expect(button(page, /Bedroom TV/)).toContainText('No room');
});

test("the form checks its fields and tells of another phone's change; offline, nothing changes", async ({
  page,
  signIn,
}) => {
  const { line, kitchen } = await withRooms(page, signIn);
  await button(page, 'Edit Kitchen').click();
  await page.getByLabel('Width').fill('0');
  await button(page, 'Save').click();
  await expect(shown(page, 'Whole metres, from 1 to 40.')).toBeVisible();
  await page.getByLabel('Width').fill('2');
  await page.getByLabel('Name').fill('study');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another room has this name.')).toBeVisible();

  const room = { ...KITCHEN, name: 'Diner' };
  await line.call('PUT', `/floor-plan/rooms/${kitchen.id}`, { room, revision: kitchen.revision });
  await page.getByLabel('Name').fill('Pantry');
  await button(page, 'Save').click();
  await expect(shown(page, /Another phone .* It is now Diner, 4 × 3 m/)).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Pantry');
  await button(page, 'Save').click();
  await expect(roomCard(page, 'Pantry')).toContainText('2 × 3 m');

  await page.context().setOffline(true);
  await expect(shown(page, /Showing data from/)).toBeVisible({ timeout: 40_000 });
  await expect(button(page, 'Add a room')).toBeDisabled();
  await expect(page.getByTestId('plan-gestures')).toBeHidden();
  await expect(page.getByTestId('plan-room')).toHaveCount(2);
});

test('the heatmap follows a dragged repeater, and a room is measured', async ({ page, signIn }) => {
  const { line } = await withRooms(page, signIn, '/modem/coverage');
  await expect(shown(page, /Choose the modem's room/)).toBeVisible();
  await line.call('POST', '/floor-plan/rooms', { name: 'Attic', x: 6, y: 5, w: 4, h: 3 });
  for (const [point, room] of [
    [/^Modem/, 'Kitchen'],
    [/^Upstairs/, 'Kitchen'],
  ]) {
    await button(page, point).click();
    await page.getByRole('radio', { name: room }).click();
    await expect(button(page, point)).toContainText(room);
  }
  const row = (name) => page.getByTestId('coverage-room').filter({ hasText: name });
  await expect(row('Attic')).toContainText('Fair');

  const good = page.getByTestId('heat-good');
  const before = await good.getAttribute('d');
  const place = await planPlaces(page);
  await page.mouse.move(...place([4.2, 2.5]));
  await page.mouse.down();
  await page.mouse.move(...place([8, 6.5]), { steps: 6 });
  await expect(good).not.toHaveAttribute('d', before);
  await page.mouse.up();
  await expect(button(page, /^Upstairs/)).toContainText('Attic');
  await expect(row('Attic')).toContainText('Good');

  await row('Study').click();
  await button(page, /^Measure$/).click();
  await expect(shown(page, /This is the modem's reading of this phone/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(row('Study')).toContainText(/the modem measured −\d\d.dBm/);
  await stored(line, 'samples').toMatchObject([{ source: 'modem', band: '5' }]);
});
