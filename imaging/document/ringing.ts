import type { GreyImage } from '../image';

const MIN_RINGING_LEVEL = 192;
const MAX_INK_LEVEL = 128;
/** In pixels. Ringing stays inside the JPEG block of the edge that causes it. */
const SEARCH_RADIUS = 10;
const SEARCH_STEP = 2;

/** Returns true for the faint specks that JPEG compression leaves around dark ink. */
export function isRinging({ width, pixels }: GreyImage, index: number): boolean {
  const level = pixels[index];
  if (level < MIN_RINGING_LEVEL) return false;
  const isDrawnLine =
    (pixels[index - 1] === level && pixels[index + 1] === level) ||
    (pixels[index - width] === level && pixels[index + width] === level);
  if (isDrawnLine) return false;

  const reach = SEARCH_RADIUS * (width + 1);
  if (index < reach || index >= pixels.length - reach) return false;
  for (let y = -SEARCH_RADIUS; y <= SEARCH_RADIUS; y += SEARCH_STEP) {
    for (let x = -SEARCH_RADIUS; x <= SEARCH_RADIUS; x += SEARCH_STEP) {
      if (pixels[index + y * width + x] <= MAX_INK_LEVEL) return true;
    }
  }
  return false;
}
