import { ditherPage } from './dither';
import type { GreyImage, Size } from './image';
import { flattenLighting } from './lighting';
import { warpPage } from './perspective';
import type { Corners } from './quad';
import { thresholdPage } from './threshold';

export interface FilterSettings {
  filter: 'black_and_white' | 'grey';
  /** From -1 (lightest) to 1 (darkest); 0 is the default. */
  darkness: number;
}

export interface ScanSettings extends FilterSettings {
  /** Null keeps the whole photo. */
  corners: Corners | null;
  /** The page is stretched to fill this size: derive it from `estimateAspectRatio`. */
  size: Size;
}

/** Binarizes the output of `flattenLighting`. */
export function applyFilter(page: GreyImage, { filter, darkness }: FilterSettings): GreyImage {
  return filter === 'grey' ? ditherPage(page, darkness) : thresholdPage(page, darkness);
}

/**
 * Turns a photo into a straight, bilevel page. No stage modifies its input, so a caller may run
 * the three stages itself and cache their results.
 */
export function scanPage(photo: GreyImage, settings: ScanSettings): GreyImage {
  return applyFilter(flattenLighting(warpPage(photo, settings.corners, settings.size)), settings);
}
