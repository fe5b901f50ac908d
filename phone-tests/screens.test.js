import { expect } from 'vitest';
import { pathOf, ROUTES, SIGNED_OUT_ROUTES } from '../e2e/support/routes.js';
import { signIn, test } from './support/fixtures.js';

test('every screen opens', async ({ phone, demo }) => {
  const line = await demo.line('home');
  await line.flip('ticket', 'open');
  const screenOnTop = () => phone.views().findLast(({ type }) => type === 'RNSScreen')?.tag;
  await signIn(phone, 'home');

  // Backwards, so that the first link leads away from Home.
  for (const route of ROUTES.filter((each) => !SIGNED_OUT_ROUTES.includes(each)).reverse()) {
    const before = screenOnTop();
    await phone.openLink(await pathOf(route, line));
    await phone.until(`${route} to open`, () => screenOnTop() !== before);
    await phone.settle();
    expect(phone.texts(), route).not.toEqual([]);
    expect(phone.texts().join(' '), route).not.toMatch(/{{|\[object|\b(undefined|NaN)\b/);
  }
});
