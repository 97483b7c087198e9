import { getPercentile } from './histogram';
import { type GreyImage, createGreyImage } from './image';
import { type PageGrid, createPageGrid } from './page-grid';
import { fillHoles, findRegions, visitNeighbours } from './regions';
import { enlargeImage, shrinkImage } from './resize';

/** In cells. Wide enough that a sliver of light desk in the crop does not enclose a shadow. */
const BORDER_WIDTH = 4;
/** Ratios to the paper's level. An enclosed area below the first may be a fill or a picture. */
const MAX_ENCLOSED_FILL_RATIO = 0.8;
/** Shadows reach the border too, so an area that does must be nearly black to count as a fill. */
const MAX_BORDER_FILL_RATIO = 0.4;
/** As a share of the page. A larger dark area at the border is the desk. */
const MAX_BORDER_FILL_AREA = 0.25;
/** A printed edge drops to this ratio within two cells, and a shadow's penumbra does not. */
const SHARP_EDGE_RATIO = 0.8;
const SHARP_BORDER_EDGE_RATIO = 0.55;
const MIN_SHARP_EDGE_SHARE = 0.6;
/** A cell below this ratio to its background holds print, which a black fill cannot. */
const PRINTED_CELL_RATIO = 0.8;
const MAX_PRINTED_CELL_SHARE = 0.002;
const PAPER_PERCENTILE = 0.75;
/** In grey levels. Limits the gain in near-black shadow, where JPEG steps would become marks. */
const DAMPING = 12;

interface DarkRegion {
  cells: Int32Array;
  /** For each step across the outline, the level inside over the level outside. */
  edgeRatios: number[];
}

function findDarkRegions(background: GreyImage, paper: GreyImage, maxRatio: number): DarkRegion[] {
  const levels = background.pixels;
  const paperLevels = paper.pixels;
  const mask = createGreyImage(background);
  const isDark = mask.pixels;
  for (let index = levels.length - 1; index >= 0; index--) {
    if (levels[index] < paperLevels[index] * maxRatio) isDark[index] = 1;
  }
  return findRegions(mask).map((cells) => {
    const edgeRatios: number[] = [];
    for (const cell of cells) {
      visitNeighbours(mask, cell, (neighbour) => {
        if (isDark[neighbour]) return;
        // Either cell may straddle the edge, so look one cell further each way.
        const inside = Math.min(levels[cell], levels[2 * cell - neighbour] ?? 255);
        const outside = Math.max(levels[neighbour], levels[2 * neighbour - cell] ?? 0);
        edgeRatios.push(inside / outside);
      });
    }
    return { cells, edgeRatios };
  });
}

function hasSharpOutline({ edgeRatios }: DarkRegion, maxRatio: number): boolean {
  return (
    edgeRatios.filter((ratio) => ratio < maxRatio).length > edgeRatios.length * MIN_SHARP_EDGE_SHARE
  );
}

/** Raises `background` to the nearby paper's level under fills and pictures inside the page. */
function eraseEnclosedFills({ background }: PageGrid): void {
  const surround = fillHoles(background, BORDER_WIDTH);
  for (const region of findDarkRegions(background, surround, MAX_ENCLOSED_FILL_RATIO)) {
    if (!hasSharpOutline(region, SHARP_EDGE_RATIO)) continue;
    for (const cell of region.cells) background.pixels[cell] = surround.pixels[cell];
  }
}

/** Raises `background` to the paper's level under black fills that run off the page. */
function eraseBorderFills({ background, halfCellMeans }: PageGrid): void {
  const levels = background.pixels;
  const paperLevel = getPercentile(levels, PAPER_PERCENTILE);
  const paper = createGreyImage(background, paperLevel);
  const regions = findDarkRegions(background, paper, MAX_BORDER_FILL_RATIO)
    .filter(({ cells }) => cells.length < levels.length * MAX_BORDER_FILL_AREA)
    .filter((region) => hasSharpOutline(region, SHARP_BORDER_EDGE_RATIO));
  if (regions.length === 0) return;

  const means = shrinkImage(halfCellMeans, 2).pixels;
  for (const { cells } of regions) {
    const printedCells = cells.filter((cell) => means[cell] < levels[cell] * PRINTED_CELL_RATIO);
    if (printedCells.length > cells.length * MAX_PRINTED_CELL_SHARE) continue;
    for (const cell of cells) levels[cell] = paperLevel;
  }
}

/** Divides by the brightness of the bare paper, which removes shadows and the paper's tint. */
export function flattenLighting(page: GreyImage): GreyImage {
  const { width, height, pixels: source } = page;
  const grid = createPageGrid(page);
  eraseEnclosedFills(grid);
  eraseBorderFills(grid);
  const { pixels } = enlargeImage(grid.background, grid.cellSize, page);
  for (let index = source.length - 1; index >= 0; index--) {
    const level = source[index];
    const paperLevel = pixels[index];
    pixels[index] = level < paperLevel ? ((level + DAMPING) * 255) / (paperLevel + DAMPING) : 255;
  }
  return { width, height, pixels };
}
