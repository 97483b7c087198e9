import fc from 'fast-check';

import { rotateFraction } from '@/domain/editor/geometry';
import { photoAdjustmentSchema } from '@/domain/models/page-source';
import { rotateImage } from '@/imaging/image';
import { WHOLE_PHOTO_CORNERS, isConvexQuad } from '@/imaging/quad';

import { moveCorner } from './crop-corners';

const coordinateArbitrary = fc
  .integer({ min: -50, max: 150 })
  .map((percentage) => percentage / 100);
const moveArbitrary = fc.record({
  index: fc.nat(3),
  x: coordinateArbitrary,
  y: coordinateArbitrary,
});

test('any drags leave a crop that the server applies', () => {
  fc.assert(
    fc.property(fc.array(moveArbitrary), (moves) => {
      const corners = moves.reduce(
        (quad, { index, ...point }) => moveCorner(quad, index, point),
        WHOLE_PHOTO_CORNERS,
      );
      return (
        isConvexQuad(corners) && photoAdjustmentSchema.shape.corners.safeParse(corners).success
      );
    }),
    { seed: 407 },
  );
});

test('a corner dragged past the edge of the photo stops there', () => {
  expect(moveCorner(WHOLE_PHOTO_CORNERS, 0, { x: -1, y: 0.25 })[0]).toEqual({ x: 0, y: 0.25 });
});

test.each([-1, 0, 1, 2, 3])(
  'a corner follows its pixel through %i quarter turns',
  (quarterTurns) => {
    const { pixels } = rotateImage(
      { width: 2, height: 2, pixels: Uint8Array.of(1, 0, 0, 0) },
      quarterTurns,
    );
    const { x, y } = rotateFraction({ x: 0, y: 0 }, quarterTurns);
    expect(pixels[y * 2 + x]).toBe(1);
  },
);
