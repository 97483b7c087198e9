import { type GreyImage, mapLevels } from './image';
import { createPageGrid, eraseMarks } from './page-grid';
import { enlargeImage } from './resize';
import { MIN_SHADING_LEVEL, thresholdPage } from './threshold';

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
/** Tones beyond these are plain paper and solid ink, which cost almost nothing to send. */
const WHITE_POINT = 220;
const BLACK_POINT = 60;
/** In cells: marks up to twice this wide are print, and stay solid. */
const SOLID_STROKE_RADIUS = 2;
/** The gamma of the mid-tones at darkness 1, and its inverse at -1. */
const MAX_GAMMA = 2;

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

function applyToneCurve(page: GreyImage, darkness: number): GreyImage {
  return mapLevels(page, (level) => {
    const tone = Math.max(0, level - BLACK_POINT) / (WHITE_POINT - BLACK_POINT);
    return 255 * tone ** (MAX_GAMMA ** darkness);
  });
}

/** Binarizes a page whose paper is white: print stays solid, shading and pictures are halftoned. */
export function ditherPage(page: GreyImage, darkness: number): GreyImage {
  const grid = createPageGrid(page);
  const result = thresholdPage(page, darkness, grid);
  const { pixels } = result;
  const halftone = halftoneImage(applyToneCurve(page, darkness)).pixels;
  const shading = enlargeImage(
    eraseMarks(grid.cellMaxima, SOLID_STROKE_RADIUS),
    grid.cellSize,
    page,
  ).pixels;
  for (let index = pixels.length - 1; index >= 0; index--) {
    if (shading[index] >= WHITE_POINT) continue;
    const isPicture = shading[index] < MIN_SHADING_LEVEL;
    pixels[index] = isPicture ? halftone[index] : halftone[index] & pixels[index];
  }
  return result;
}
