import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect } from './fixtures.js';
import { filesIn, SOURCE } from './routes.js';

const keyRoots = filesIn('i18n/en')
  .filter((file) => file.endsWith('.json'))
  .flatMap((file) => Object.keys(JSON.parse(readFileSync(new URL(`i18n/en/${file}`, SOURCE)))));
const RAW_TEXT = new RegExp(
  `(?<![\\w.-])(${keyRoots.join('|')})\\.[\\w.-]+|{{|\\[object|\\b(undefined|null|NaN)\\b`,
  'g',
);

/** Runs in the page: what sticks out of the window, and is not in a row that scrolls sideways. */
function overflowing() {
  const scrollsSideways = (element) =>
    !!element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input, textarea, [role=button], [role=img]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const text = document.createRange();
      text.selectNodeContents(element);
      const { left, right } = (element.dir ? text : element).getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element.parentElement)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page: the icon font holds only the names in use, and any other is drawn as "?". */
const missingIcons = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => /material/i.test(getComputedStyle(element).fontFamily))
    .filter((element) => element.textContent === '?')
    .map((element) => element.parentElement.parentElement.textContent);

async function seriousFaults(page, runOnly) {
  // The page has no frames, so axe need not open a second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false, runOnly })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Checks what an Italian page shows, once it has loaded. A fault does not end the test. */
export async function inspect(page, name) {
  await expect(page.getByRole('heading').first(), name).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Caricamento' }), name).toHaveCount(0);

  const title = page.locator('[role=heading]:visible').first();
  for (const [colorScheme, ink, onlyRules] of [
    ['light', 'rgb(15, 23, 42)'],
    ['dark', 'rgb(255, 255, 255)', ['color-contrast']],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect(title).toHaveCSS('color', ink);
    expect.soft(await seriousFaults(page, onlyRules), `${name}, ${colorScheme}: axe`).toEqual([]);
  }

  expect.soft(await page.evaluate(overflowing), `${name}: overflow`).toEqual([]);
  expect.soft(await page.evaluate(missingIcons), `${name}: icons`).toEqual([]);
  const words = await page.locator('body').ariaSnapshot();
  expect.soft(words.match(RAW_TEXT), `${name}: raw text`).toBeNull();
}
