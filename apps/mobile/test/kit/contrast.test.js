import { BLOB_OPACITY, darkColors, lightColors } from '@/theme/colors';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(below, hex, opacity) {
  const [r, g, b, alpha = opacity ?? 1] = channels(hex);
  return [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha));
}

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function worstContrast(hex, backgrounds) {
  const ink = luminance(channels(hex)) + 0.05;
  const papers = backgrounds.map((rgb) => luminance(rgb) + 0.05);
  return Math.min(...papers.map((paper) => Math.max(ink / paper, paper / ink)));
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text meets WCAG AA', (_, colors) => {
  const [top, middle] = colors.ground.map(channels);
  const grounds = [
    ...colors.ground.map(channels),
    ...[top, middle].map((ground) => over(ground, colors.accent.fill, BLOB_OPACITY)),
  ];
  const cards = grounds.map((ground) => over(ground, colors.card));
  const papers = [...grounds, ...cards, channels(colors.surface)];

  test.each(['neutral', 'accent', 'good', 'warn', 'bad'])('around the %s tone', (name) => {
    const { ink, icon, tint } = colors[name];
    const backgrounds = [...papers, ...papers.map((paper) => over(paper, tint))];
    expect(worstContrast(icon, backgrounds)).toBeGreaterThanOrEqual(3);
    for (const text of [ink, colors.text, colors.muted]) {
      expect(worstContrast(text, backgrounds)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('on filled buttons', () => {
    const fills = [colors.solid, colors.solidDanger].map(channels);
    expect(worstContrast(colors.onSolid, fills)).toBeGreaterThanOrEqual(4.5);
  });
});
