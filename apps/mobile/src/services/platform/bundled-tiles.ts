const files = require.context('../../../assets/dist/tiles', false, /\.png$/);

/** The bundled tiles' images, by `zoom_x_y`. tools/draw-tiles.mjs draws them. */
export const TILES: Record<string, number> = Object.fromEntries(
  files.keys().map((file) => [file.slice('./'.length, -'.png'.length), files<number>(file)]),
);
