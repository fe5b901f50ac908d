import { test as base, expect } from '@playwright/test';
import { offsetToStart, shiftDate } from './clock.js';
import { startDemoHost } from './demo.js';
import { signInOn } from './phone.js';

export { expect };

const isElsewhere = ({ protocol, hostname }) =>
  /^http/.test(protocol) && !['127.0.0.1', 'localhost'].includes(hostname);

/** Goes to a screen as the browser's history does, which costs far less than a new launch. */
export const open = (page, path) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

export const test = base.extend({
  /** `test.use({ withHistory: true })` gives a demo with its 30 days of history. */
  withHistory: [false, { option: true }],
  demoEnv: [{}, { option: true }],

  /** The demo and the page both run this far from the machine's clock. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  clockOffsetMs: async ({}, use) => use(offsetToStart()),

  demoHost: [
    // eslint-disable-next-line no-empty-pattern -- As above.
    async ({}, use) => {
      const host = startDemoHost();
      await use(host);
      host.stop();
    },
    { scope: 'worker' },
  ],

  demo: async ({ demoHost, withHistory, demoEnv, clockOffsetMs }, use) => {
    const demo = await demoHost.start({ withHistory, clockOffsetMs, env: demoEnv });
    await use(demo);
    await demo.stop();
  },

  baseURL: async ({ demo }, use) => use(demo.url),

  /** Fails any test in which the app throws or reaches beyond loopback. */
  page: async ({ page, clockOffsetMs }, use) => {
    await page.context().addInitScript(shiftDate, clockOffsetMs);
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('request', (request) => {
      if (isElsewhere(new URL(request.url()))) faults.push(`Request to ${request.url()}`);
    });
    await use(page);
    expect(faults).toEqual([]);
  },

  /**
   * `await signIn('family', { technology: 'FWA', switches: { phone: 'away' }, path: '/modem/wifi' })`
   * sets the demo's switches, signs in, opens the screen and gives the line (see `demo.line`).
   */
  signIn: async ({ page, demo }, use) =>
    use(async (username = 'home', { technology, switches = {}, path } = {}) => {
      const line = await demo.line(username, technology);
      for (const [id, value] of Object.entries(switches)) await line.flip(id, value);
      await page.goto('/');
      await signInOn(page, username, { technology });
      if (path) await open(page, path);
      return line;
    }),
});

/** What is on the top screen: the screens beneath it stay in the page, hidden. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

/** Leaves the app and comes back to it, which makes it look for the modem again. */
export async function returnToApp(page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);
  }
}

export const modeBadge = (page) => page.getByTestId('mode').filter({ visible: true });

export const verdict = (page) => page.getByTestId('verdict').filter({ visible: true });

export const title = (page) => page.getByRole('heading', { level: 1 }).filter({ visible: true });
