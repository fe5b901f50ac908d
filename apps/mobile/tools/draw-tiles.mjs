// Draws the shop map's tiles for the area in operator.json, from Natural Earth's public-domain
// outlines. Land is left clear and the sea is a wash, so one set suits the light and dark themes.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';
import { geoMercator, geoPath } from 'd3-geo';
import { PNG } from 'pngjs';
import { feature, mesh } from 'topojson-client';

const SIZE = 512;
const require = createRequire(import.meta.url);
const { map } = require('../operator.json');
const folder = new URL('../assets/dist/tiles/', import.meta.url);
const stamp = new URL('drawn-from.txt', folder);
const inputs = JSON.stringify(map) + readFileSync(new URL(import.meta.url), 'utf8');

function projectionOf(zoom, x = 0, y = 0) {
  const world = SIZE * 2 ** zoom;
  return geoMercator()
    .scale(world / (2 * Math.PI))
    .translate([world / 2 - x * SIZE, world / 2 - y * SIZE]);
}

function drawTile({ land, borders }, zoom, x, y) {
  const path = geoPath(
    projectionOf(zoom, x, y).clipExtent([
      [-4, -4],
      [SIZE + 4, SIZE + 4],
    ]),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <path d="M-4 -4H${SIZE + 4}V${SIZE + 4}H-4Z${path(land) ?? ''}" fill-rule="evenodd" fill="#3B82F6" opacity="0.26"/>
    <path d="${path(borders) ?? ''}" fill="none" stroke="#7C8AA0" stroke-width="1.5" opacity="0.7"/>
  </svg>`;
  const drawn = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  // Flat colours come out over a third smaller with no filter and zlib's own strategy.
  return PNG.sync.write(PNG.sync.read(drawn), { filterType: 0, deflateStrategy: 0 });
}

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== inputs) {
  const atlas = require('world-atlas/countries-50m.json');
  const shapes = {
    land: feature(atlas, atlas.objects.land),
    borders: mesh(atlas, atlas.objects.countries, (a, b) => a !== b),
  };
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const zoom of map.zooms) {
    const tileAt = (place) => projectionOf(zoom)(place).map((pixel) => Math.floor(pixel / SIZE));
    const [left, top] = tileAt([map.west, map.north]);
    const [right, bottom] = tileAt([map.east, map.south]);
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        writeFileSync(new URL(`${zoom}_${x}_${y}.png`, folder), drawTile(shapes, zoom, x, y));
      }
    }
  }
  writeFileSync(stamp, inputs);
}
