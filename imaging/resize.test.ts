import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/synthetic-photos';

import { WHITE, createGreyImage } from './image';
import { fitSize, resizeImage } from './resize';

describe('resizeImage', () => {
  it('keeps a uniform image uniform between any two sizes', () => {
    const length = fc.integer({ min: 1, max: 40 });
    const size = fc.record({ width: length, height: length });
    fc.assert(
      fc.property(size, size, fc.nat(255), (from, to, level) => {
        expect(resizeImage(createGreyImage(from, level), to)).toEqual(createGreyImage(to, level));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([8, 9, 10, 11])('keeps a one-pixel line in row %i when reducing by 4', (row) => {
    const image = createGreyImage({ width: 16, height: 16 }, WHITE);
    image.pixels.fill(0, row * 16, (row + 1) * 16);
    expect(resizeImage(image, { width: 4, height: 4 }).pixels[8]).toBe(191);
  });
});

describe('fitSize', () => {
  it.each([
    [2, { width: 100, height: 50 }],
    [0.5, { width: 50, height: 100 }],
    [1000, { width: 100, height: 1 }],
  ])('fits an aspect ratio of %d inside a square', (aspectRatio, expected) => {
    expect(fitSize(aspectRatio, { width: 100, height: 100 })).toEqual(expected);
  });
});
