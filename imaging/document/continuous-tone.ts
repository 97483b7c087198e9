import type { GreyImage } from '../image';
import { type Region, sliceRows } from './regions';
import { type Component, convertToPixelRegion, findComponents } from './sample-grid';

const MIN_PAPER_LEVEL = 248;
/** About 12 mm square. Anything smaller, such as a logo, is clearer without a halftone. */
const MIN_SAMPLE_COUNT = 150;
const MIN_SIDE_SAMPLE_COUNT = 10;
/** Drawn artwork has a few levels that cover most of it. */
const PALETTE_SIZE = 6;
const MAX_PALETTE_SHARE = 0.6;
/** Artwork with more levels, such as a heat map, changes between them abruptly. */
const MAX_GRADUAL_STEP = 4;
const MIN_GRADUAL_SHARE = 0.05;

function isGradualStep(level: number, nextLevel: number): boolean {
  return level !== nextLevel && Math.abs(level - nextLevel) <= MAX_GRADUAL_STEP;
}

function isContinuousTone(
  { width, pixels }: GreyImage,
  { sampleIndexes, bounds }: Component,
): boolean {
  if (Math.min(bounds.width, bounds.height) < MIN_SIDE_SAMPLE_COUNT) return false;
  const levelCounts = new Int32Array(256);
  let gradualCount = 0;
  for (const index of sampleIndexes) {
    const level = pixels[index];
    levelCounts[level]++;
    if (isGradualStep(level, pixels[index + 1]) || isGradualStep(level, pixels[index + width])) {
      gradualCount++;
    }
  }
  const paletteCount = levelCounts
    .sort()
    .subarray(-PALETTE_SIZE)
    .reduce((sum, count) => sum + count);
  return (
    paletteCount < sampleIndexes.length * MAX_PALETTE_SHARE &&
    gradualCount > sampleIndexes.length * MIN_GRADUAL_SHARE
  );
}

/** Finds the photographs, and the photos of paper, on a page. */
export function findContinuousToneRegions(page: GreyImage, samples: GreyImage): Region[] {
  const { width, pixels } = samples;
  // Text and rules are too thin to cover a square of four samples.
  const isCovered = (index: number): boolean =>
    pixels[index] < MIN_PAPER_LEVEL &&
    pixels[index + 1] < MIN_PAPER_LEVEL &&
    pixels[index + width] < MIN_PAPER_LEVEL &&
    pixels[index + width + 1] < MIN_PAPER_LEVEL;
  const rule = { minSampleCount: MIN_SAMPLE_COUNT, isSeed: isCovered, isMember: isCovered };
  return findComponents(sliceRows(samples, 0, samples.height - 1), rule)
    .filter((component) => isContinuousTone(samples, component))
    .map(({ bounds }) =>
      convertToPixelRegion({ ...bounds, width: bounds.width + 1, height: bounds.height + 1 }, page),
    );
}
