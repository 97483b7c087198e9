import type { GreyImage } from './image';
import { thresholdPage } from './threshold';

const SCREEN_SIZE = 6;
/**
 * The order in which the pixels of a halftone cell turn black. One clustered dot a cell has far
 * fewer colour changes than error diffusion, and fax coding pays for each change.
 */
// prettier-ignore
const SCREEN_ORDER = [
  34, 25, 21, 17, 29, 33,
  30, 13,  9,  5, 12, 24,
  18,  6,  1,  0,  8, 20,
  22, 10,  2,  3,  4, 16,
  26, 14,  7, 11, 15, 28,
  35, 31, 19, 23, 27, 32,
];
const SCREEN_THRESHOLDS = Uint8Array.from(
  SCREEN_ORDER,
  (rank) => 255 * (1 - (rank + 0.5) / SCREEN_ORDER.length),
);
const MIN_PAPER_LEVEL = 215;

/** Halftones every pixel of `image` with a clustered-dot screen. */
export function halftoneImage({ width, height, pixels: source }: GreyImage): GreyImage {
  const pixels = new Uint8Array(source.length);
  for (let y = 0, index = 0; y < height; y++) {
    const thresholds = SCREEN_THRESHOLDS.subarray((y % SCREEN_SIZE) * SCREEN_SIZE);
    for (let x = 0; x < width; x++, index++) {
      if (source[index] > thresholds[x % SCREEN_SIZE]) pixels[index] = 255;
    }
  }
  return { width, height, pixels };
}

/** Binarizes a page whose paper is white, with solid ink and halftoned mid-tones. */
export function ditherPage(page: GreyImage, darkness: number): GreyImage {
  const ink = thresholdPage(page, darkness).pixels;
  const pixels = page.pixels.map((level, index) =>
    level > MIN_PAPER_LEVEL ? 255 : level & ink[index],
  );
  return halftoneImage({ ...page, pixels });
}
