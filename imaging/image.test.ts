import fc from 'fast-check';

import { PROPERTY_OPTIONS, greyImageArbitrary } from '@/test/support/synthetic-photos';

import { convertToGrey, rotateImage } from './image';

function convertColour(rgb) {
  return convertToGrey({ width: 1, height: 1, pixels: Uint8Array.of(...rgb, 255) }).pixels[0];
}

describe('convertToGrey', () => {
  it.each([
    ['blue pen', [40, 70, 220]],
    ['a red stamp', [230, 60, 70]],
    ['green ink', [10, 130, 70]],
  ])('keeps %s dark', (_, rgb) => {
    expect(convertColour(rgb)).toBeLessThan(80);
  });

  it('turns yellow highlighter white', () => {
    expect(convertColour([255, 255, 0])).toBe(255);
  });
});

describe('rotateImage', () => {
  it('rotates clockwise', () => {
    const image = { width: 3, height: 2, pixels: Uint8Array.of(1, 2, 3, 4, 5, 6) };
    expect(rotateImage(image, 1)).toEqual({
      width: 2,
      height: 3,
      pixels: Uint8Array.of(4, 1, 5, 2, 6, 3),
    });
  });

  it('composes two rotations into their sum', () => {
    const turns = fc.integer({ min: -5, max: 5 });
    fc.assert(
      fc.property(greyImageArbitrary, turns, turns, (image, first, second) => {
        expect(rotateImage(rotateImage(image, first), second)).toEqual(
          rotateImage(image, first + second),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
