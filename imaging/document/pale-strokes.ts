import { BLACK, type GreyImage } from '../image';

/** The stem of a bold 28-point letter. Wider shapes are outlined instead of filled. */
const MAX_STROKE_WIDTH = 12;
/** Pure yellow on white is just above this. */
const MIN_STROKE_CONTRAST = 24;

/** Returns the steps from `index` to a lighter ground, or Infinity if ink comes first. */
function measureDistanceToGround(pixels: Uint8Array, index: number, step: number): number {
  for (let distance = 1; distance <= MAX_STROKE_WIDTH; distance++) {
    const difference = pixels[index + distance * step] - pixels[index];
    if (difference >= MIN_STROKE_CONTRAST) return distance;
    if (difference <= -MIN_STROKE_CONTRAST) break;
  }
  return Infinity;
}

function isNarrow(pixels: Uint8Array, index: number, step: number): boolean {
  const distanceBefore = measureDistanceToGround(pixels, index, -step);
  if (distanceBefore === Infinity) return false;
  return distanceBefore + measureDistanceToGround(pixels, index, step) - 1 <= MAX_STROKE_WIDTH;
}

/**
 * Tells the inside of a pale letter or rule from a tint, by the ground on both of its sides.
 * `colours` holds the output up to `index`.
 */
export function isInsidePaleStroke(
  { width, pixels }: GreyImage,
  colours: Uint8Array,
  index: number,
): boolean {
  // This rules out nearly all of a tint without a search.
  const continuesStroke = colours[index - 1] === BLACK || colours[index - width] === BLACK;
  const precedingLevel = Math.max(pixels[index - 2], pixels[index - 2 * width]);
  if (!continuesStroke && precedingLevel - pixels[index] < MIN_STROKE_CONTRAST) return false;

  if (isNarrow(pixels, index, 1) || isNarrow(pixels, index, width)) return true;
  // A junction of strokes is narrow along both diagonals; the corner of a tint, along only one.
  return isNarrow(pixels, index, width + 1) && isNarrow(pixels, index, width - 1);
}
