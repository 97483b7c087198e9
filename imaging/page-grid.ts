import type { GreyImage, Size } from './image';
import { dilateImage, erodeImage, shrinkToMaxima } from './morphology';
import { shrinkImage } from './resize';

/**
 * Local statistics are kept on a grid with about this many cells along the page, which is 1 mm a
 * cell on A4 at any resolution. That is what makes a preview look like the full-size page.
 */
const GRID_LENGTH = 280;
/** Rounding a preview's cell size down would quadruple the work on its grid. */
const ROUNDING_BIAS = 0.2;
/** In cells: half the width of the widest pen or headline stroke. */
const STROKE_RADIUS = 4;

export interface PageGrid {
  /** The side of a cell in pixels. */
  cellSize: number;
  /** Mean levels at twice the grid's resolution: free of noise, yet finer than a line of print. */
  halfCellMeans: GreyImage;
  /** The lightest of each cell's four means. */
  cellMaxima: GreyImage;
  /** The level of each cell with its strokes erased. */
  background: GreyImage;
}

function getHalfCellSize({ width, height }: Size): number {
  return Math.max(1, Math.round(Math.max(width, height) / GRID_LENGTH / 2 + ROUNDING_BIAS));
}

/** Erases dark marks that are at most `2 * radiusX` cells wide or `2 * radiusY` cells high. */
export function eraseMarks(
  cellMaxima: GreyImage,
  radiusX: number,
  radiusY: number = radiusX,
): GreyImage {
  // Eroding one cell further keeps the dark side of a hard shadow's edge from reading as a stroke.
  return erodeImage(dilateImage(cellMaxima, radiusX, radiusY), radiusX + 1, radiusY + 1);
}

export function createPageGrid(page: GreyImage): PageGrid {
  const halfCellSize = getHalfCellSize(page);
  const halfCellMeans = shrinkImage(page, halfCellSize);
  const cellMaxima = shrinkToMaxima(halfCellMeans, 2);
  const background = eraseMarks(cellMaxima, STROKE_RADIUS);
  return { cellSize: 2 * halfCellSize, halfCellMeans, cellMaxima, background };
}
