import { type ColorName, PALETTES } from './colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['ink', 'sand'],
  ['secondInk', 'raised'],
  ['secondInk', 'mossTint'],
  ['moss', 'raised'],
  ['moss', 'mossTint'],
  ['onMoss', 'moss'],
  ['onMoss', 'bad'],
  ['onMoss', 'waiting'],
  ['good', 'goodTint'],
  ['good', 'divider'],
  ['waiting', 'waitingTint'],
  ['bad', 'badTint'],
  ['neutral', 'neutralTint'],
];

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of 4.5', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
