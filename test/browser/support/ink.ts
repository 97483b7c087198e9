import sharp from 'sharp';

import { FAX_DPI_X, FAX_DPI_Y, FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';
import { readGreyImage } from '@/functions/src/rendering/sharp-images';
import type { GreyImage } from '@/imaging/image';

export const PAGE_SIZE_MM = {
  width: (FAX_PAGE_WIDTH / FAX_DPI_X) * 25.4,
  height: (FAX_PAGE_HEIGHT / FAX_DPI_Y) * 25.4,
};
/** Includes anti-aliased text in a screenshot, and excludes the editor's pale outlines. */
const MAX_INK_LEVEL = 190;

/** In millimetres from the page's top-left corner. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function decodeGreyImage(png: Buffer): Promise<GreyImage> {
  return readGreyImage(sharp(png));
}

/** Returns an image that is black where exactly one of the two has ink. */
export function diffInk(first: GreyImage, second: GreyImage): GreyImage {
  const pixels = first.pixels.map((level, index) =>
    level <= MAX_INK_LEVEL === second.pixels[index] <= MAX_INK_LEVEL ? 255 : 0,
  );
  return { ...first, pixels };
}

/** Measures the ink between two heights, in millimetres, of an image of a whole page. */
export function findInkBounds(
  { width, height, pixels }: GreyImage,
  minY = 0,
  maxY = Infinity,
): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  pixels.forEach((level, index) => {
    if (level > MAX_INK_LEVEL) return;
    const x = (((index % width) + 0.5) / width) * PAGE_SIZE_MM.width;
    const y = ((Math.floor(index / width) + 0.5) / height) * PAGE_SIZE_MM.height;
    if (y < minY || y >= maxY) return;
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  });
  return bounds;
}

/** The largest distance between corresponding edges. It is not finite when either has no ink. */
export function getMaxEdgeDistance(first: Bounds, second: Bounds): number {
  const edges = ['left', 'top', 'right', 'bottom'] as const;
  return Math.max(...edges.map((edge) => Math.abs(first[edge] - second[edge])));
}
