import fc from 'fast-check';

import { PROPERTY_OPTIONS, greyImageArbitrary } from '@/test/support/synthetic-photos';

import { dilateImage, erodeImage } from './morphology';

function listWindowLevels({ width, pixels }, centre, radiusX, radiusY) {
  return pixels.filter(
    (_, index) =>
      Math.abs((index % width) - (centre % width)) <= radiusX &&
      Math.abs(Math.floor(index / width) - Math.floor(centre / width)) <= radiusY,
  );
}

it.each([
  ['dilateImage', dilateImage, Math.max],
  ['erodeImage', erodeImage, Math.min],
])('%s equals a brute-force search of each window', (_, filterImage, findExtreme) => {
  fc.assert(
    fc.property(greyImageArbitrary, fc.nat(12), fc.nat(3), (image, radiusX, radiusY) => {
      const expected = image.pixels.map((_, index) =>
        findExtreme(...listWindowLevels(image, index, radiusX, radiusY)),
      );
      expect(filterImage(image, radiusX, radiusY)).toEqual({ ...image, pixels: expected });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});
