import type { RgbaImage } from '../image';
import { type Corners, type Point, convertToPixels, getDistance, getQuadSize } from '../quad';

/** Lengths are in pixels of the photo. Rays cross a side at right angles. */
const RAY_SPACING = 4;
const RAY_LENGTH = 100;
/** The paper's colour is read within this distance inside the side. */
const MARGIN_DEPTH = 10;
/** The edge's own shadow and the sheets below it lie within this distance outside the side. */
const EDGE_DEPTH = 6;
/** A longer stretch without paper is the desk, not a printed bar. */
const MAX_BAR_WIDTH = 16;
/** A stroke is darker than the pixels at this distance on both sides of it. */
const STROKE_REACH = 2;
const MAX_STROKE_RATIO = 0.85;
/** A light surface of another colour may be a tinted form or wood, so only dark strokes count. */
const MAX_STROKE_RATIO_ON_SHADING = 0.65;
const MIN_SHADING_RATIO = 0.72;
/** How far bare paper may differ from the page's margin, as ratios. */
const MIN_PAPER_RATIO = 0.8;
const TINT_TOLERANCE = 0.05;
/** A line of text crosses most rays; a cable or a crack in the desk crosses few. */
const MAX_STROKES_PER_RAY = 0.45;
/** With nothing but paper colour all around, one word or a signature is enough. */
const MAX_STROKES_PER_RAY_WITHOUT_DESK = 0.08;
const MIN_DESK_RAY_SHARE = 0.4;

/** Returns the byte offsets of the pixels from `start` along `direction`, up to the frame. */
function traceRay(photo: RgbaImage, start: Point, direction: Point, maxLength: number): number[] {
  const { width, height } = photo;
  const offsets: number[] = [];
  let { x, y } = start;
  while (offsets.length < maxLength && x >= 0 && y >= 0 && x < width && y < height) {
    offsets.push(((y | 0) * width + (x | 0)) * 4);
    x += direction.x;
    y += direction.y;
  }
  return offsets;
}

function getLightness({ pixels }: RgbaImage, offset: number): number {
  return pixels[offset] + pixels[offset + 1] + pixels[offset + 2];
}

function getTint({ pixels }: RgbaImage, offset: number): number {
  return (2 * pixels[offset + 2]) / (pixels[offset] + pixels[offset + 1] + 1);
}

/** Returns the byte offset of the lightest pixel near `start`, on either side of the edge. */
function findPaperPixel(photo: RgbaImage, start: Point, outward: Point): number {
  return [
    ...traceRay(photo, start, outward, MARGIN_DEPTH),
    ...traceRay(photo, start, { x: -outward.x, y: -outward.y }, MARGIN_DEPTH),
  ].reduce((best, offset) =>
    getLightness(photo, offset) > getLightness(photo, best) ? offset : best,
  );
}

interface RayResult {
  /** The ray stayed in the frame and met no paper. */
  isDesk: boolean;
  strokeCount: number;
}

/** Follows the paper outwards from `start` and counts the strokes on it. */
function inspectRay(photo: RgbaImage, start: Point, outward: Point): RayResult {
  const ray = traceRay(photo, start, outward, RAY_LENGTH);
  if (ray.length <= EDGE_DEPTH + 2 * STROKE_REACH) return { isDesk: false, strokeCount: 0 };
  const paper = findPaperPixel(photo, start, outward);
  const minPaperLightness = getLightness(photo, paper) * MIN_PAPER_RATIO;
  const minShadingLightness = getLightness(photo, paper) * MIN_SHADING_RATIO;
  const paperTint = getTint(photo, paper);

  const result = { isDesk: true, strokeCount: 0 };
  let lastLightIndex = 0;
  for (let index = EDGE_DEPTH; index < ray.length - 2 * STROKE_REACH; index++) {
    if (index - lastLightIndex > MAX_BAR_WIDTH) break;
    const before = getLightness(photo, ray[index]);
    if (before < minShadingLightness) continue;

    lastLightIndex = index;
    const isPaper =
      before >= minPaperLightness &&
      Math.abs(getTint(photo, ray[index]) - paperTint) <= TINT_TOLERANCE;
    if (isPaper && index <= MAX_BAR_WIDTH) result.isDesk = false;

    const centre = getLightness(photo, ray[index + STROKE_REACH]);
    const surround = Math.min(before, getLightness(photo, ray[index + 2 * STROKE_REACH]));
    const maxRatio = isPaper ? MAX_STROKE_RATIO : MAX_STROKE_RATIO_ON_SHADING;
    if (surround >= minShadingLightness && centre < surround * maxRatio) {
      result.strokeCount++;
      index += STROKE_REACH;
    }
  }
  return result;
}

interface Surroundings {
  isDesk: boolean;
  strokesPerRay: number;
}

function inspectSide(photo: RgbaImage, from: Point, to: Point): Surroundings {
  const length = getDistance(from, to);
  const along = { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
  const outward = { x: along.y, y: -along.x };
  const rayCount = length / RAY_SPACING;
  let [deskRayCount, strokeCount] = [0, 0];
  for (let position = RAY_SPACING / 2; position < length; position += RAY_SPACING) {
    const start = { x: from.x + along.x * position, y: from.y + along.y * position };
    const result = inspectRay(photo, start, outward);
    if (result.isDesk) deskRayCount++;
    strokeCount += result.strokeCount;
  }
  return {
    isDesk: deskRayCount > rayCount * MIN_DESK_RAY_SHARE,
    strokesPerRay: strokeCount / rayCount,
  };
}

export interface CropInspection {
  /** Paper continues, with print on it, beyond a side: the quad is a box or a folded panel. */
  cropsPrint: boolean;
  /** Something other than paper lies beyond at least one side. */
  bordersDesk: boolean;
  /** What looks like a desk on every side has print on it: the quad is a field of a form. */
  isOnTintedForm: boolean;
}

/** Inspects what a crop to `corners` would discard. */
export function inspectCrop(photo: RgbaImage, corners: Corners): CropInspection {
  const quad = convertToPixels(corners, photo);
  const sides = quad.map((from, index) => inspectSide(photo, from, quad[(index + 1) % 4]));
  const hasDeskSide = sides.some(({ isDesk }) => isDesk);
  const strokeLimit = hasDeskSide ? MAX_STROKES_PER_RAY : MAX_STROKES_PER_RAY_WITHOUT_DESK;
  const printedSides = sides.filter(({ strokesPerRay }) => strokesPerRay > strokeLimit);

  // Print beyond one long side of an upright page is the facing page of a book.
  const [top, right, bottom, left] = sides;
  const { width, height } = getQuadSize(quad);
  const isBookPage =
    height > width &&
    top.isDesk &&
    bottom.isDesk &&
    printedSides.length === 1 &&
    [left, right].includes(printedSides[0]);
  return {
    cropsPrint: printedSides.length > 0 && !isBookPage,
    bordersDesk: hasDeskSide,
    isOnTintedForm: sides.every(({ isDesk }) => isDesk) && printedSides.length > 0,
  };
}
