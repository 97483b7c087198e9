import { type Point, clamp } from '@/domain/editor/geometry';
import { type Corners, getQuadArea, isConvexQuad, mapQuad } from '@/imaging/quad';

/** As a fraction of the photo. */
const MIN_CROP_AREA = 0.02;

/** Returns `corners` unchanged when the move would give a shape that cannot be a page. */
export function moveCorner(corners: Corners, cornerIndex: number, { x, y }: Point): Corners {
  const point = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  const movedCorners = mapQuad(corners, (corner, index) =>
    index === cornerIndex ? point : corner,
  );
  const isValid = isConvexQuad(movedCorners) && getQuadArea(movedCorners) >= MIN_CROP_AREA;
  return isValid ? movedCorners : corners;
}
