import { type GreyImage, WHITE, createGreyImage } from './image';
import { erodeImage, shrinkToMinima } from './morphology';
import { estimateNoiseLimits } from './noise';
import { type PageGrid, createPageGrid, eraseMarks } from './page-grid';
import { findRegions } from './regions';
import { enlargeImage } from './resize';

/** Shading lighter than this counts as paper, so that the print on it stays legible. */
export const MIN_SHADING_LEVEL = 175;
/** Darker shading is ink, except around black print. */
const MIN_PRINTED_SHADING_LEVEL = 100;
/** In cells: a shaded table row or column is longer than a word and wider than a stroke. */
const BAND_LENGTH_RADIUS = 10;
const BAND_WIDTH_RADIUS = 1;
/** In grey levels. A fainter band is never taken for ink anyway. */
const MIN_BAND_CONTRAST = 12;
/** A stroke's edge is this far from the paper to the nearest ink. Under half keeps hairlines. */
const EDGE_SHARE = 0.38;
/** An unsharp mask, applied to the threshold: it keeps hairlines, and opens the loops of letters. */
const SHARPENING_ON_PAPER = 0.35;
const SHARPENING_IN_INK = 0.15;
/** A crisp edge counts this much more than depth: pencil has one, and show-through doesn't. */
const CRISP_EDGE_GAIN = 1.5;
/** In cells: a small mark near a letter is its dot, and needs only a share of the contrast. */
const MAX_DOT_AREA = 1;
const DOT_RADIUS = 3;
const DOT_CONTRAST_SHARE = 0.7;
/** In grey levels. On even the cleanest photo, fainter marks are JPEG noise. */
const MIN_MARK_CONTRAST = 28;
const MIN_SMALL_MARK_CONTRAST = 45;
/** The share by which darkness 1 lowers, and -1 raises, the contrast that ink needs. */
const DARKNESS_RANGE = 0.5;

/** Levels for each grid cell. */
interface InkLevels {
  paperLevels: Uint8Array;
  /** A pixel below this belongs to a mark. */
  edgeLevels: GreyImage;
  /** A mark that reaches this contrast somewhere is ink. */
  coreContrasts: Uint8Array;
  /** The darkest pixel within DOT_RADIUS. */
  nearbyMinima: Uint8Array;
}

/** Returns the level that ink is measured against in each cell: that of its shading, or white. */
function computePaperLevels(grid: PageGrid, { pixels: inkLevels }: GreyImage): Uint8Array {
  const rows = eraseMarks(grid.cellMaxima, BAND_LENGTH_RADIUS, BAND_WIDTH_RADIUS).pixels;
  const columns = eraseMarks(grid.cellMaxima, BAND_WIDTH_RADIUS, BAND_LENGTH_RADIUS).pixels;
  return grid.background.pixels.map((background, cell) => {
    const band = rows[cell] < columns[cell] ? rows[cell] : columns[cell];
    if (band >= MIN_SHADING_LEVEL && band < background - MIN_BAND_CONTRAST) return band;
    const hasBlackPrint = 2 * inkLevels[cell] < background;
    return background >= (hasBlackPrint ? MIN_PRINTED_SHADING_LEVEL : MIN_SHADING_LEVEL)
      ? background
      : 255;
  });
}

function computeInkLevels(page: GreyImage, grid: PageGrid, darkness: number): InkLevels {
  const own = shrinkToMinima(page, grid.cellSize);
  const adjacent = erodeImage(own, 1);
  const { strokeContrasts, coreContrasts } = estimateNoiseLimits(grid, { own, adjacent });
  const contrastScale = 1 - darkness * DARKNESS_RANGE;

  const paperLevels = computePaperLevels(grid, adjacent);
  const edgeLevels = createGreyImage(own);
  for (let cell = paperLevels.length - 1; cell >= 0; cell--) {
    const ink = adjacent.pixels[cell];
    const paper = paperLevels[cell];
    const edgeContrast =
      Math.max(strokeContrasts[cell], (paper - ink) * EDGE_SHARE) * contrastScale;
    if (edgeContrast < paper) edgeLevels.pixels[cell] = paper - edgeContrast;
    // A lighter setting thins strokes, but must not drop whole letters.
    if (contrastScale < 1) coreContrasts[cell] *= contrastScale;
  }
  return {
    paperLevels,
    edgeLevels,
    coreContrasts,
    nearbyMinima: erodeImage(own, DOT_RADIUS).pixels,
  };
}

/** Returns the pixel indices of each connected mark that is darker than `edgeLevels`. */
function findMarks(page: GreyImage, grid: PageGrid, edgeLevels: GreyImage): Int32Array[] {
  const means = grid.halfCellMeans.pixels;
  const sharpened = enlargeImage(edgeLevels, 2, grid.halfCellMeans);
  const levels = sharpened.pixels;
  for (let index = levels.length - 1; index >= 0; index--) {
    const excess = means[index] - levels[index];
    levels[index] += excess * (excess > 0 ? SHARPENING_ON_PAPER : SHARPENING_IN_INK);
  }

  const source = page.pixels;
  const mask = enlargeImage(sharpened, grid.cellSize / 2, page);
  const { pixels } = mask;
  for (let index = source.length - 1; index >= 0; index--) {
    pixels[index] = source[index] < pixels[index] ? 1 : 0;
  }
  return findRegions(mask);
}

/** Returns how much lighter than the pixel at `index` the page is at `distance` from it. */
function getEdgeStep({ width, pixels }: GreyImage, index: number, distance: number): number {
  const lightest = Math.max(
    pixels[index - distance] ?? 0,
    pixels[index + distance] ?? 0,
    pixels[index - distance * width] ?? 0,
    pixels[index + distance * width] ?? 0,
  );
  return lightest - pixels[index];
}

function isInk(mark: Int32Array, page: GreyImage, grid: PageGrid, levels: InkLevels): boolean {
  const { cellSize, background } = grid;
  const isSmall = mark.length <= MAX_DOT_AREA * cellSize ** 2;
  const quarterCell = Math.round(cellSize / 4);
  return mark.some((index) => {
    const x = index % page.width;
    const y = (index - x) / page.width;
    // A mark that stays within a cell of the border is a sliver of desk.
    if (Math.min(x, y, page.width - 1 - x, page.height - 1 - y) < cellSize) return false;

    const cell = Math.floor(y / cellSize) * background.width + Math.floor(x / cellSize);
    const paper = levels.paperLevels[cell];
    const contrast = paper - page.pixels[index];
    if (contrast < (isSmall ? MIN_SMALL_MARK_CONTRAST : MIN_MARK_CONTRAST)) return false;

    const isDot = isSmall && paper - levels.nearbyMinima[cell] > levels.coreContrasts[cell];
    const minContrast = levels.coreContrasts[cell] * (isDot ? DOT_CONTRAST_SHARE : 1);
    return (
      contrast > minContrast ||
      getEdgeStep(page, index, quarterCell) * CRISP_EDGE_GAIN > minContrast
    );
  });
}

/** Binarizes a page whose paper is white. `darkness` runs from -1 to 1. */
export function thresholdPage(
  page: GreyImage,
  darkness: number,
  grid: PageGrid = createPageGrid(page),
): GreyImage {
  const levels = computeInkLevels(page, grid, darkness);
  const result = createGreyImage(page, WHITE);
  const { pixels } = result;
  for (const mark of findMarks(page, grid, levels.edgeLevels)) {
    if (!isInk(mark, page, grid, levels)) continue;
    for (let index = mark.length - 1; index >= 0; index--) pixels[mark[index]] = 0;
  }
  return result;
}
