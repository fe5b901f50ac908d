// Redraws the app's icons in the brand colour of operator.json: node tools/draw-icon.mjs
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const { colors } = JSON.parse(readFileSync(new URL('../operator.json', import.meta.url), 'utf8'));

/** A modem under two waves, in a 100-unit square. */
const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M27 34.5a32.5 32.5 0 0 1 46 0M37.5 45a17.7 17.7 0 0 1 25 0"
      fill="none" stroke="#fff" stroke-width="6.5" stroke-linecap="round"/>
    <path fill="#fff" fill-rule="evenodd" d="M29 56h42a8 8 0 0 1 8 8v6a8 8 0 0 1-8 8H29a8 8 0 0 1-8-8v-6a8 8 0 0 1 8-8z
      M32 64a3 3 0 1 0 0 6a3 3 0 1 0 0-6zM42 64a3 3 0 1 0 0 6a3 3 0 1 0 0-6zM57 65a2 2 0 0 0 0 4h12a2 2 0 0 0 0-4z"/>
  </g>`;

const ground = `
  <linearGradient id="light" x2="0.4" y2="1">
    <stop stop-color="#fff" stop-opacity="0.2"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
  </linearGradient>
  <rect width="100" height="100" fill="${colors.brand}"/>
  <rect width="100" height="100" fill="url(#light)"/>`;

// Android crops an adaptive icon to its middle, so its mark is smaller.
for (const [name, body] of Object.entries({ icon: ground + mark(1), 'icon-mark': mark(0.72) })) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${body}</svg>`;
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), new Resvg(svg).render().asPng());
}
