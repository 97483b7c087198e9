import type { GreyImage } from '../image';
import type { Region } from './regions';
import { convertToPixelRegion, findComponents } from './sample-grid';
import { MAX_CERTAIN_INK_LEVEL, MIN_EDGE_CONTRAST, MIN_TINT_LEVEL } from './threshold-graphics';

/** White text on anything lighter has too little contrast to be found. */
const MAX_FILL_LEVEL = 255 - MIN_EDGE_CONTRAST;
const LEVEL_TOLERANCE = 6;
const MIN_SAMPLE_COUNT = 12;
/** In pixels. A wider interruption of a fill is a form field or a picture, not a stroke. */
const MAX_STROKE_WIDTH = 20;
/** Strokes a row, on average. Fewer are the rules of a table or a chart. */
const MIN_STROKES_PER_ROW = 1;
const MIN_MAJORITY_RATIO = 2;

/** A uniform area of one mid-tone. */
export interface Fill {
  level: number;
  region: Region;
}

/** Counts, row by row, the narrow interruptions of a fill that are lighter and darker than it. */
function countStrokes(
  { width, pixels }: GreyImage,
  { level, region }: Fill,
): { lightCount: number; darkCount: number } {
  let lightCount = 0;
  let darkCount = 0;
  for (let y = region.top; y < region.top + region.height; y++) {
    let lastFillX = -MAX_STROKE_WIDTH - 1;
    let peakDifference = 0;
    for (let x = region.left; x < region.left + region.width; x++) {
      const difference = pixels[y * width + x] - level;
      if (Math.abs(difference) > LEVEL_TOLERANCE) {
        if (Math.abs(difference) > Math.abs(peakDifference)) peakDifference = difference;
        continue;
      }
      if (peakDifference !== 0 && x - lastFillX <= MAX_STROKE_WIDTH) {
        if (peakDifference >= MIN_EDGE_CONTRAST) lightCount++;
        if (peakDifference <= -MIN_EDGE_CONTRAST) darkCount++;
      }
      lastFillX = x;
      peakDifference = 0;
    }
  }
  return { lightCount, darkCount };
}

function needsInversion(page: GreyImage, fill: Fill): boolean {
  const { lightCount, darkCount } = countStrokes(page, fill);
  const [hiddenCount, visibleCount] =
    fill.level >= MIN_TINT_LEVEL ? [lightCount, darkCount] : [darkCount, lightCount];
  return (
    hiddenCount >= fill.region.height * MIN_STROKES_PER_ROW &&
    hiddenCount > visibleCount * MIN_MAJORITY_RATIO
  );
}

/**
 * Finds the fills that their level alone would turn the colour of their own text: tints under white
 * text, and dark fills under black text.
 */
export function findFillsToInvert(page: GreyImage, samples: GreyImage): Fill[] {
  const { pixels } = samples;
  const components = findComponents(samples, {
    minSampleCount: MIN_SAMPLE_COUNT,
    isSeed: (index) =>
      pixels[index] <= MAX_FILL_LEVEL &&
      pixels[index] > MAX_CERTAIN_INK_LEVEL &&
      pixels[index] === pixels[index + 1],
    isMember: (index, seedIndex) => Math.abs(pixels[index] - pixels[seedIndex]) <= LEVEL_TOLERANCE,
  });
  return components
    .filter(({ bounds }) => bounds.width > 1 && bounds.height > 1)
    .map(({ sampleIndexes, bounds }) => ({
      level: pixels[sampleIndexes[0]],
      region: convertToPixelRegion(bounds, page),
    }))
    .filter((fill) => needsInversion(page, fill));
}
