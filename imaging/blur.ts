import { getPercentile } from './histogram';
import type { GreyImage } from './image';
import { fitSize, resizeImage } from './resize';

/** Blur is judged at this page length, at which a pixel is about a stroke of body text. */
const JUDGED_LENGTH = 800;
const TILE_SIZE = 12;
/** A tile with print has at least this range, as a share of its lightest pixel and in levels. */
const MIN_PRINT_CONTRAST = 0.12;
const MIN_PRINT_RANGE = 16;
/** The sharpest print decides, since soft shadows and pictures say nothing about focus. */
const SHARPNESS_PERCENTILE = 0.85;
/** In focus, one pixel's step covers at least this share of a tile's range. */
const MIN_SHARPNESS = 0.4;

interface Tile {
  lightest: number;
  darkest: number;
  maxStepX: number;
  maxStepY: number;
}

function measureTile({ width, pixels }: GreyImage, left: number, top: number): Tile {
  let [lightest, darkest, maxSquareX, maxSquareY] = [0, 255, 0, 0];
  for (let y = top; y < top + TILE_SIZE; y++) {
    for (let index = y * width + left, end = index + TILE_SIZE; index < end; index++) {
      const level = pixels[index];
      const stepX = pixels[index + 1] - level;
      const stepY = pixels[index + width] - level;
      if (level > lightest) lightest = level;
      if (level < darkest) darkest = level;
      if (stepX * stepX > maxSquareX) maxSquareX = stepX * stepX;
      if (stepY * stepY > maxSquareY) maxSquareY = stepY * stepY;
    }
  }
  return { lightest, darkest, maxStepX: Math.sqrt(maxSquareX), maxStepY: Math.sqrt(maxSquareY) };
}

/** Samples one tile in four, which is plenty for a percentile. */
function findPrintedTiles(image: GreyImage): Tile[] {
  const tiles: Tile[] = [];
  for (let top = TILE_SIZE; top + 2 * TILE_SIZE < image.height; top += 2 * TILE_SIZE) {
    for (let left = TILE_SIZE; left + 2 * TILE_SIZE < image.width; left += 2 * TILE_SIZE) {
      tiles.push(measureTile(image, left, top));
    }
  }
  return tiles.filter(
    ({ lightest, darkest }) =>
      lightest - darkest > Math.max(MIN_PRINT_RANGE, lightest * MIN_PRINT_CONTRAST),
  );
}

/**
 * Tells whether the print on `page`, the output of `warpPage`, is out of focus or smeared along
 * either axis. A blank page is not blurred.
 */
export function isPageBlurred(page: GreyImage): boolean {
  const length = Math.min(JUDGED_LENGTH, Math.max(page.width, page.height));
  const size = fitSize(page.width / page.height, { width: length, height: length });
  const tiles = findPrintedTiles(resizeImage(page, size));
  const isBlurredAlong = (step: 'maxStepX' | 'maxStepY'): boolean => {
    const ratios = Uint8ClampedArray.from(
      tiles,
      (tile) => (255 * tile[step]) / (tile.lightest - tile.darkest),
    );
    return getPercentile(ratios, SHARPNESS_PERCENTILE) < 255 * MIN_SHARPNESS;
  };
  return tiles.length > 0 && (isBlurredAlong('maxStepX') || isBlurredAlong('maxStepY'));
}
