import { getLocalPercentiles, getPercentile } from './histogram';
import { type GreyImage, mapLevels } from './image';
import type { PageGrid } from './page-grid';
import { shrinkImage } from './resize';

/** In cells: about 4 cm, which always includes some bare paper. */
const GRAIN_BLOCK_SIZE = 40;
/** Sensor noise is in every cell, so the cleanest cells measure it. */
const GRAIN_PERCENTILE = 0.1;
/** Specks outnumber print on a sparse page, so marks far paler than the darkest are ignored. */
const DARKEST_MARK_PERCENTILE = 0.98;
const MIN_INK_CONTRAST_SHARE = 0.35;
const INK_PERCENTILE = 0.75;
/** A cell with no more than this share of the ink's contrast near it counts as bare paper. */
const MAX_BARE_CONTRAST_SHARE = 0.7;

/** How far below the background, in grey levels, a pixel must be to pass a test. */
interface ContrastRule {
  minimum: number;
  /** Times the local sensor noise, which flattening amplifies in shadows. */
  grainGain: number;
  /** Times the page's mottle: its stains, texture and show-through. */
  mottleGain: number;
  /** Mottle never raises the limit above this share of the contrast of the page's ink. */
  maxInkShare: number;
}

const STROKE_RULE: ContrastRule = { minimum: 18, grainGain: 2, mottleGain: 10, maxInkShare: 0.42 };
const CORE_RULE: ContrastRule = { minimum: 28, grainGain: 4, mottleGain: 20, maxInkShare: 0.78 };

/** For each grid cell, the contrasts that separate ink from the paper's own variation. */
export interface NoiseLimits {
  /** Every pixel of a mark exceeds this. */
  strokeContrasts: Uint8Array;
  /** At least one pixel of a mark exceeds this. */
  coreContrasts: Uint8Array;
}

/** For each grid cell, the darkest pixel in it, and in it and its neighbours. */
export interface CellMinima {
  own: GreyImage;
  adjacent: GreyImage;
}

function subtractImages(
  { width, height, pixels: minuends }: GreyImage,
  { pixels: subtrahends }: GreyImage,
): GreyImage {
  const pixels = new Uint8Array(minuends.length);
  for (let index = pixels.length - 1; index >= 0; index--) {
    const difference = minuends[index] - subtrahends[index];
    if (difference > 0) pixels[index] = difference;
  }
  return { width, height, pixels };
}

/** Returns the typical contrast of the page's print. */
function measureInkContrast(contrasts: Uint8Array, grain: Uint8Array): number {
  const marks = contrasts.filter(
    (contrast, cell) => contrast > CORE_RULE.minimum + STROKE_RULE.grainGain * grain[cell],
  );
  const minInkContrast = getPercentile(marks, DARKEST_MARK_PERCENTILE) * MIN_INK_CONTRAST_SHARE;
  return getPercentile(
    marks.filter((contrast) => contrast > minInkContrast),
    INK_PERCENTILE,
  );
}

/** Returns the median depth of bare cells below the background. */
function measureMottle(grid: PageGrid, minima: CellMinima, inkContrast: number): number {
  const depths = subtractImages(grid.background, shrinkImage(grid.halfCellMeans, 2)).pixels;
  const adjacentMinima = minima.adjacent.pixels;
  const minBareLevel = 255 - inkContrast * MAX_BARE_CONTRAST_SHARE;
  return getPercentile(
    depths.filter((_, cell) => adjacentMinima[cell] >= minBareLevel),
    0.5,
  );
}

/** Sets low limits on clean paper, which keep pencil, and high ones on stained or noisy paper. */
export function estimateNoiseLimits(grid: PageGrid, minima: CellMinima): NoiseLimits {
  const contrasts = subtractImages(grid.background, minima.own);
  const grain = getLocalPercentiles(contrasts, GRAIN_BLOCK_SIZE, GRAIN_PERCENTILE);
  const inkContrast = measureInkContrast(contrasts.pixels, grain.pixels);
  const mottle = measureMottle(grid, minima, inkContrast);

  const applyRule = ({ minimum, grainGain, mottleGain, maxInkShare }: ContrastRule): Uint8Array => {
    const mottleLimit = Math.min(mottle * mottleGain, inkContrast * maxInkShare);
    return mapLevels(grain, (level) => Math.max(minimum, mottleLimit, level * grainGain)).pixels;
  };
  return { strokeContrasts: applyRule(STROKE_RULE), coreContrasts: applyRule(CORE_RULE) };
}
