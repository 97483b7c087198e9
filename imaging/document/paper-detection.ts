import { getPercentile } from '../histogram';
import type { GreyImage } from '../image';

/** About 5 mm: a tile holds a few letters and more paper than ink. */
const TILE_SIZE = 40;
const PIXEL_STEP = 2;
/** A tile whose levels differ by less than this fraction of its lightest has no detail. */
const MIN_RELATIVE_CONTRAST = 0.15;
const MIN_CONTRAST = 16;
/** Ink is darker than its paper by at least this fraction. */
const MIN_INK_CONTRAST = 0.25;
/** In print, the median lies in this top fraction of the range from ink to paper. */
const MAX_MEDIAN_DEPTH = 0.25;
/** Paper changes brightness by less than this fraction from one tile to the next. */
const MAX_PAPER_VARIATION = 0.06;
/** Of the tiles with detail. It is low because a desk or a carpet has detail too. */
const MIN_PRINT_SHARE = 1 / 6;
/** Blank paper has no detail to judge by, but no part of it is darker than this. */
const MIN_BLANK_PAPER_LEVEL = 128;
const MAX_BLANK_DETAIL_SHARE = 0.02;

interface TileLevels {
  dark: number;
  median: number;
  light: number;
}

function measureTile({ width, pixels }: GreyImage, column: number, row: number): TileLevels {
  const levels = new Uint8Array((TILE_SIZE / PIXEL_STEP) ** 2);
  let count = 0;
  for (let y = row * TILE_SIZE; y < (row + 1) * TILE_SIZE; y += PIXEL_STEP) {
    for (let x = column * TILE_SIZE; x < (column + 1) * TILE_SIZE; x += PIXEL_STEP) {
      levels[count++] = pixels[y * width + x];
    }
  }
  return {
    dark: getPercentile(levels, 0.02),
    median: getPercentile(levels, 0.5),
    light: getPercentile(levels, 0.9),
  };
}

function hasDetail({ dark, light }: TileLevels): boolean {
  return light - dark >= Math.max(MIN_CONTRAST, light * MIN_RELATIVE_CONTRAST);
}

function isPrint({ dark, median, light }: TileLevels, neighbours: TileLevels[]): boolean {
  return (
    light - dark >= light * MIN_INK_CONTRAST &&
    light - median <= (light - dark) * MAX_MEDIAN_DEPTH &&
    neighbours.every(
      (neighbour) => Math.abs(neighbour.light - light) <= light * MAX_PAPER_VARIATION,
    )
  );
}

/** Tells paper, whose detail is thin dark marks on an even ground, from a photograph. */
export function isPhotoOfPaper(image: GreyImage): boolean {
  const columnCount = Math.floor(image.width / TILE_SIZE);
  const tiles = Array.from({ length: Math.floor(image.height / TILE_SIZE) }, (_, row) =>
    Array.from({ length: columnCount }, (_, column) => measureTile(image, column, row)),
  );
  let detailCount = 0;
  let printCount = 0;
  for (let row = 1; row < tiles.length - 1; row++) {
    for (let column = 1; column < columnCount - 1; column++) {
      const tile = tiles[row][column];
      if (!hasDetail(tile)) continue;
      const neighbours = [
        tiles[row - 1][column],
        tiles[row + 1][column],
        tiles[row][column - 1],
        tiles[row][column + 1],
      ];
      detailCount++;
      if (isPrint(tile, neighbours)) printCount++;
    }
  }
  const isBlankPaper =
    detailCount <= tiles.length * columnCount * MAX_BLANK_DETAIL_SHARE &&
    tiles.flat().every((tile) => tile.median >= MIN_BLANK_PAPER_LEVEL);
  return isBlankPaper || printCount > detailCount * MIN_PRINT_SHARE;
}
