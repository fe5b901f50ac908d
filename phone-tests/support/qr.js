import jsQR from 'jsqr';

const SIDE = 400;
const MARGIN = 50;

/** Reads the QR code on screen. The library draws it as one path of thick horizontal strokes. */
export function scanScreen(phone) {
  const { d, strokeWidth } = phone.views().findLast(({ type }) => type === 'RNSVGPath').props;
  const pixels = new Uint32Array(SIDE * SIDE).fill(0xffffffff);
  const at = (place) => Math.round(Number(place) + MARGIN);
  for (const [, from, y, to] of d.matchAll(/M(\S+) (\S+) L(\S+)/g)) {
    for (let row = at(y - strokeWidth / 2); row < at(+y + strokeWidth / 2); row++) {
      pixels.fill(0xff000000, row * SIDE + at(from), row * SIDE + at(to));
    }
  }
  return jsQR(new Uint8ClampedArray(pixels.buffer), SIDE, SIDE)?.data;
}
