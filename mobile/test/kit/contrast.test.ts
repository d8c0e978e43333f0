import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

function luminanceOf(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(pair) {
  const [darker, lighter] = pair.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour has a contrast of 4.5 on every ground in the %s theme', (_name, colors) => {
  const tones = Object.values(colors.tones);
  const inks = [colors.text, colors.secondary, colors.muted, ...tones.map(({ ink }) => ink)];
  const grounds = [colors.page, colors.surface, ...tones.map(({ tint }) => tint)];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...tones.map(({ ink }) => [colors.onInk, ink]),
    [colors.onHeader, colors.header],
    [colors.onHeaderMuted, colors.header],
    [colors.tones.primary.ink, colors.headerButton],
  ];
  expect(contrastOf(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(pairs.filter((pair) => contrastOf(pair) < 4.5)).toEqual([]);
});
