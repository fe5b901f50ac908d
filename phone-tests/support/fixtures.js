import { inject, test as base } from 'vitest';
import { offsetToStart } from '../../e2e/support/clock.js';
import { startDemo } from '../../e2e/support/demo.js';
import { readPhoneBuild } from '../../scripts/lib/phone-builds.mjs';
import { root } from '../../scripts/lib/run.mjs';
import { Phone } from '../host/phone.js';

export const os = inject('os');
const build = readPhoneBuild(os);
const clockOffsetMs = offsetToStart();

export const test = base.extend({
  /** One for the whole file, so a test puts back what the next would mind. */
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from it.
    async ({}, use) => {
      const demo = await startDemo(['--no-history'], { root, clockOffsetMs });
      await use(demo);
      await demo.stop();
    },
    { scope: 'file' },
  ],

  /** With a fresh install, on the modem's Wi-Fi. */
  async phone({ demo }, use) {
    const phone = new Phone(build, demo.url, clockOffsetMs);
    await use(phone);
    phone.switchOff();
    if (phone.exceptions.length > 0) throw new Error(phone.exceptions.join('\n\n'));
  },
});

/** Signs in to a demo account and waits until Home shows the mode. */
export async function signIn(phone, username, { kind = 'Residential', line, mode = 'Local' } = {}) {
  await phone.tap(kind);
  await phone.type('Username', username);
  await phone.type('Password', 'demo');
  await phone.tap('Sign in');
  if (line) await phone.tap(line);
  await phone.see(mode);
  await phone.settle();
}
