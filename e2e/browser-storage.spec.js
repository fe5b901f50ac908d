import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures.js';

const fixture = new URL(
  '../apps/mobile/test/shell/fixtures/storage-format-1.json',
  import.meta.url,
);
const { keychain, items } = JSON.parse(readFileSync(fixture, 'utf8'));

const storedKey = () =>
  new Promise((found) => {
    indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
      const keys = database.transaction('keyval').objectStore('keyval').getAll();
      keys.onsuccess = () => found(keys.result.map(({ extractable }) => ({ extractable })));
    };
  });

test('what an earlier release stored is sealed again, with a key that cannot be exported', async ({
  page,
  demo,
}) => {
  // The stored session is from another demo, whose calls this one would refuse.
  await page.route(/\/(lines|auth|push)\b/, (call) => call.abort());
  await page.goto(`${demo.url}/healthz`);
  await page.evaluate((old) => Object.assign(localStorage, old), { ...keychain, ...items });

  for (const launch of ['first', 'second']) {
    await page.goto(`${demo.url}/more/privacy`);
    await expect(page.getByText(/lets no script copy it/), launch).toBeVisible();
  }
  const stored = await page.evaluate(() => ({ ...localStorage }));
  expect(Object.keys(stored)).toEqual(expect.arrayContaining(['modem.1.account.session']));
  expect(stored).not.toHaveProperty(['modem.storage-key']);
  expect(await page.evaluate(storedKey)).toEqual([{ extractable: false }]);
});
