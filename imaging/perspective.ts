import type { GreyImage, Size } from './image';
import {
  type Corners,
  type Point,
  type Quad,
  convertToPixels,
  getQuadSize,
  isConvexQuad,
  mapQuad,
} from './quad';
import { resizeImage, shrinkImage } from './resize';

/** A phone's main camera: 26 mm on a frame whose diagonal is 43 mm. */
const TYPICAL_FOCAL_LENGTH = 0.6;
/** From an ultra-wide lens to a 3x zoom, in photo diagonals. */
const MIN_FOCAL_LENGTH = 0.35;
const MAX_FOCAL_LENGTH = 1.8;
/** The product of the two convergences below which corner error dominates the focal length. */
const RELIABLE_CONVERGENCE = 0.02;
/** The projection is exact at both ends of a span of this many pixels and linear in between. */
const SPAN_LENGTH = 16;

interface Vector extends Point {
  z: number;
}

/** Maps (u, v) in the unit square to the homogeneous point `origin + u * across + v * down`. */
interface Homography {
  origin: Vector;
  across: Vector;
  down: Vector;
}

function createHomography([topLeft, topRight, bottomRight, bottomLeft]: Quad): Homography {
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - topRight.x - bottom.x, y: topLeft.y - topRight.y - bottom.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const createAxis = (end: Point, z: number): Vector => ({
    x: end.x * (1 + z) - topLeft.x,
    y: end.y * (1 + z) - topLeft.y,
    z,
  });
  return {
    origin: { x: topLeft.x, y: topLeft.y, z: 1 },
    across: createAxis(topRight, (skew.x * bottom.y - bottom.x * skew.y) / determinant),
    down: createAxis(bottomLeft, (right.x * skew.y - skew.x * right.y) / determinant),
  };
}

/**
 * Solves for the focal length that makes the page's axes perpendicular. The equation is
 * ill-conditioned when a pair of sides is nearly parallel, so the result tends to a typical lens.
 */
function estimateFocalLength({ across, down }: Homography): number {
  const convergence = across.z * down.z;
  const dotProduct = across.x * down.x + across.y * down.y;
  const priorWeight = RELIABLE_CONVERGENCE ** 2;
  const square =
    (priorWeight * TYPICAL_FOCAL_LENGTH ** 2 - convergence * dotProduct) /
    (priorWeight + convergence ** 2);
  return Math.min(Math.sqrt(Math.max(square, MIN_FOCAL_LENGTH ** 2)), MAX_FOCAL_LENGTH);
}

export interface PageShape {
  aspectRatio: number;
  /** The cosine of the angle between adjacent sides: 0 for a rectangle. */
  skew: number;
}

/** Recovers the parallelogram that a pinhole camera projected onto `corners`. */
export function recoverPageShape(corners: Corners, { width, height }: Size): PageShape {
  const diagonal = Math.hypot(width, height);
  const homography = createHomography(
    mapQuad(corners, ({ x, y }) => ({
      x: ((x - 0.5) * width) / diagonal,
      y: ((y - 0.5) * height) / diagonal,
    })),
  );
  const { across, down } = homography;
  const focalLength = estimateFocalLength(homography);
  const pageWidth = Math.hypot(across.x, across.y, across.z * focalLength);
  const pageHeight = Math.hypot(down.x, down.y, down.z * focalLength);
  const dotProduct = across.x * down.x + across.y * down.y + across.z * down.z * focalLength ** 2;
  return { aspectRatio: pageWidth / pageHeight, skew: dotProduct / (pageWidth * pageHeight) };
}

/** Returns the physical width over height of what `warpPage` extracts for `corners`. */
export function estimateAspectRatio(corners: Corners | null, photoSize: Size): number {
  if (!corners || !isConvexQuad(corners)) return photoSize.width / photoSize.height;
  return recoverPageShape(corners, photoSize).aspectRatio;
}

/** Samples bilinearly. `quad` must lie inside the centres of the outermost pixels of `image`. */
function sampleQuad(image: GreyImage, quad: Quad, { width, height }: Size): GreyImage {
  const { width: stride, pixels: source } = image;
  // Coordinates are 16.16 fixed point, which keeps the inner loop in integers.
  const { origin, across, down } = createHomography(
    mapQuad(quad, ({ x, y }) => ({ x: x * 0x10000, y: y * 0x10000 })),
  );
  const project = (column: number, row: number): Point => {
    const u = (column + 0.5) / width;
    const v = (row + 0.5) / height;
    const z = origin.z + u * across.z + v * down.z;
    return {
      x: (origin.x + u * across.x + v * down.x) / z,
      y: (origin.y + u * across.y + v * down.y) / z,
    };
  };

  const pixels = new Uint8Array(width * height);
  for (let row = 0, index = 0; row < height; row++) {
    let start = project(0, row);
    for (let column = 0; column < width; column += SPAN_LENGTH) {
      const length = Math.min(SPAN_LENGTH, width - column);
      const stepCount = Math.max(1, Math.min(SPAN_LENGTH, width - 1 - column));
      const end = project(column + stepCount, row);
      const stepX = ((end.x - start.x) / stepCount) | 0;
      const stepY = ((end.y - start.y) / stepCount) | 0;
      let x = start.x | 0;
      let y = start.y | 0;
      for (const endIndex = index + length; index < endIndex; index++, x += stepX, y += stepY) {
        const offset = (y >> 16) * stride + (x >> 16);
        const weightX = (x >> 8) & 0xff;
        const topLeft = source[offset];
        const bottomLeft = source[offset + stride];
        const top = (topLeft << 8) + (source[offset + 1] - topLeft) * weightX;
        const bottom = (bottomLeft << 8) + (source[offset + stride + 1] - bottomLeft) * weightX;
        pixels[index] = ((top << 8) + (bottom - top) * ((y >> 8) & 0xff) + 0x8000) >> 16;
      }
      start = end;
    }
  }
  return { width, height, pixels };
}

/**
 * Stretches the quad at `corners` over an image of `size`. Corners that are null, or that no
 * rectangle could project onto, keep the whole photo.
 */
export function warpPage(photo: GreyImage, corners: Corners | null, size: Size): GreyImage {
  if (!corners || !isConvexQuad(corners)) return resizeImage(photo, size);

  // Without block averaging, a reduction would skip over thin strokes.
  const quadSize = getQuadSize(convertToPixels(corners, photo));
  const reduction = Math.min(quadSize.width / size.width, quadSize.height / size.height);
  const source = shrinkImage(photo, Math.floor(reduction));
  if (source.width < 2 || source.height < 2) return resizeImage(source, size);

  const convertToSample = (fraction: number, length: number): number =>
    Math.min(Math.max(fraction * length - 0.5, 0), length - 1.01);
  const quad = mapQuad(corners, ({ x, y }) => ({
    x: convertToSample(x, source.width),
    y: convertToSample(y, source.height),
  }));
  return sampleQuad(source, quad, size);
}
