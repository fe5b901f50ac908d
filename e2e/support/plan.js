const onTop = (page, id) => page.getByTestId(id).filter({ visible: true });

/** Gives a function from metres on the plan to a place on the page. */
export async function planPlaces(page, columns = 12) {
  const layer = onTop(page, 'plan-gestures');
  await layer.hover();
  const { x, y, width } = await layer.boundingBox();
  return ([across, down]) => [x + (across * width) / columns, y + (down * width) / columns];
}

export async function dragOnPlan(page, from, to, columns) {
  const place = await planPlaces(page, columns);
  await page.mouse.move(...place(from));
  await page.mouse.down();
  await page.mouse.move(...place(to), { steps: 6 });
  await page.mouse.up();
}

export const roomCard = (page, name) =>
  onTop(page, 'room').filter({ has: page.getByRole('heading', { name, exact: true }) });
