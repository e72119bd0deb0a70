import { darkTheme, lightTheme } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('contrast is measured as WCAG does', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#2196F3', '#FFFFFF'])).toBeCloseTo(3.12);
});

describe.each(Object.entries({ light: lightTheme, dark: darkTheme }))('the %s theme', (_name, theme) => {
  const grounds = [theme.background, theme.surface];

  test('holds text to 4.5', () => {
    const pairs = Object.values(theme.tones).flatMap(({ ink, tint, band }) => [
      ...[ink, theme.text, theme.textSecondary].flatMap(text => [...grounds, tint].map(ground => [text, ground])),
      [theme.textOnFill, ink],
      ...(band ? [[band.text, band.fill]] : []),
    ]);
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  });

  test('holds outlines and ticks to 3', () => {
    const pairs = [...grounds.map(ground => [theme.outline, ground]), [theme.tickFill, theme.surface], [theme.tickFill, '#FFFFFF']];
    expect(pairs.filter(pair => contrast(pair) < 3)).toEqual([]);
  });
});
