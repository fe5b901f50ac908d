import { expect } from 'vitest';
import { pathOf, ROUTES, SIGNED_OUT_ROUTES } from '../e2e/support/routes.js';
import { signIn, test } from './support/fixtures.js';

const HOME = '/modem';
/** What a 4G/5G box fills differently, or alone. */
const MOBILE_ROUTES = ['/modem/mobile', '/modem/signal', '/modem/line', '/modem/details'];

async function openEach(phone, routes, line) {
  const screenOnTop = () => phone.views().findLast(({ type }) => type === 'RNSScreen')?.tag;
  for (const route of routes) {
    const before = screenOnTop();
    await phone.openLink(await pathOf(route, line));
    await phone.until(`${route} to open`, () => screenOnTop() !== before);
    await phone.settle();
    expect(phone.texts(), route).not.toEqual([]);
    expect(phone.texts().join(' '), route).not.toMatch(/{{|\[object|\b(undefined|NaN)\b/);

    if (!phone.canTap('Back')) continue;
    const opened = screenOnTop();
    await phone.tap('Back');
    await phone.until(`${route} to close`, () => screenOnTop() !== opened);
  }
}

test('every screen opens', async ({ phone, demo }) => {
  const line = await demo.line('home');
  await line.flip('ticket', 'open');
  await signIn(phone, 'home');
  const routes = ROUTES.filter((each) => ![HOME, ...SIGNED_OUT_ROUTES].includes(each));
  await openEach(phone, routes, line);
});

test('so do those of a 4G/5G line', async ({ phone }) => {
  await signIn(phone, 'family', { line: /FWA/ });
  await openEach(phone, MOBILE_ROUTES);
});

test('and those beside Sign-in', async ({ phone }) => {
  await phone.see('Sign in');
  await openEach(
    phone,
    SIGNED_OUT_ROUTES.filter((each) => each !== '/sign-in'),
  );
});
