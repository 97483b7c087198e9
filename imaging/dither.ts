import { type GreyImage, mapLevels } from './image';
import { createPageGrid, eraseMarks } from './page-grid';
import { enlargeImage } from './resize';
import { MIN_SHADING_LEVEL, thresholdPage } from './threshold';

/** The side of a halftone cell in pixels, on a page of FULL_PAGE_LENGTH pixels. */
const FULL_SCREEN_SIZE = 6;
const FULL_PAGE_LENGTH = 2292;
/** A preview's cell shrinks with it, but a smaller one than this has too few tones. */
const MIN_SCREEN_SIZE = 3;
/** Tones beyond these are plain paper and solid ink, which cost almost nothing to send. */
const WHITE_POINT = 220;
const BLACK_POINT = 60;
/** In cells: marks up to twice this wide are print, and stay solid. */
const SOLID_STROKE_RADIUS = 2;
/** The gamma of the mid-tones at darkness 1, and its inverse at -1. */
const MAX_GAMMA = 2;

/**
 * Returns the thresholds of one halftone cell, whose dot grows from the centre. Clustered dots have
 * far fewer colour changes than error diffusion, and fax coding pays for each change.
 */
function createScreen(size: number): Uint8Array {
  const centre = (size - 1) / 2;
  const getRadius = (index: number): number =>
    Math.hypot((index % size) - centre, Math.floor(index / size) - centre);
  const thresholds = new Uint8Array(size * size);
  const indices = [...thresholds.keys()].sort(
    (first, second) => getRadius(first) - getRadius(second) || first - second,
  );
  indices.forEach((index, rank) => {
    thresholds[index] = 255 * (1 - (rank + 0.5) / indices.length);
  });
  return thresholds;
}

/** Halftones every pixel with a clustered-dot screen. */
export function halftoneImage(
  { width, height, pixels: source }: GreyImage,
  screenSize: number = FULL_SCREEN_SIZE,
): GreyImage {
  const screen = createScreen(screenSize);
  const pixels = new Uint8Array(source.length);
  for (let y = 0, index = 0; y < height; y++) {
    const thresholds = screen.subarray((y % screenSize) * screenSize);
    for (let x = 0; x < width; x++, index++) {
      if (source[index] > thresholds[x % screenSize]) pixels[index] = 255;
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
  const pageScale = Math.max(page.width, page.height) / FULL_PAGE_LENGTH;
  const screenSize = Math.max(MIN_SCREEN_SIZE, Math.round(FULL_SCREEN_SIZE * pageScale));
  const halftone = halftoneImage(applyToneCurve(page, darkness), screenSize).pixels;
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
