import { BLACK, type GreyImage, WHITE, createGreyImage } from '../image';

/** Levels at or below this are always ink, and levels at or above the next are always paper. */
const MAX_CERTAIN_INK_LEVEL = 48;
const MIN_CERTAIN_PAPER_LEVEL = 232;
/** A uniform area darker than this stays solid. A lighter one is a tint, and goes white. */
export const MIN_TINT_LEVEL = 112;
/** A smaller difference between neighbours is noise, or the edge of a faint tint. */
const MIN_EDGE_CONTRAST = 40;
/** Where the threshold lies between the darkest and the lightest neighbour, in 256ths. */
const THRESHOLD_POSITION = 148;
const RADIUS = 2;
const WHITE_WORD = -1;

function isInk(pixels: Uint8Array, index: number, width: number): boolean {
  const level = pixels[index];
  if (level >= MIN_CERTAIN_PAPER_LEVEL) return false;
  if (level <= MAX_CERTAIN_INK_LEVEL) return true;
  if (index < RADIUS * width || index >= pixels.length - RADIUS * width)
    return level < MIN_TINT_LEVEL;
  let min = level;
  let max = level;
  for (let distance = 1; distance <= RADIUS; distance++) {
    const left = pixels[index - distance];
    const right = pixels[index + distance];
    const above = pixels[index - distance * width];
    const below = pixels[index + distance * width];
    min = Math.min(min, left, right, above, below);
    max = Math.max(max, left, right, above, below);
  }
  if (max - min < MIN_EDGE_CONTRAST) return level < MIN_TINT_LEVEL;
  return (level - min) << 8 < (max - min) * THRESHOLD_POSITION;
}

/** Binarizes noise-free text and graphics. A bilevel image comes back unchanged. */
export function thresholdGraphics(image: GreyImage): GreyImage {
  const { width, pixels } = image;
  const words = new DataView(pixels.buffer, pixels.byteOffset, pixels.length);
  const output = createGreyImage(image, WHITE);
  for (let index = 0; index < pixels.length; index++) {
    while (index + 4 < pixels.length && words.getInt32(index, true) === WHITE_WORD) index += 4;
    if (isInk(pixels, index, width)) output.pixels[index] = BLACK;
  }
  return output;
}
