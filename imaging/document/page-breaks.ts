import { type GreyImage, WHITE } from '../image';
import { sliceRows } from './regions';

/** The fraction of a page, at its end, in which a break is sought. */
const BREAK_SEARCH_FRACTION = 0.08;
/** Blank rows sought on each side of a break, so that dots stay with their letters. */
const BREAK_CLEARANCE = 4;

function measureInk(image: GreyImage, top: number, bottom: number): number {
  const { pixels } = sliceRows(image, top, bottom);
  let ink = 0;
  for (let index = 0; index < pixels.length; index++) ink += WHITE - pixels[index];
  return ink;
}

/** Returns the last of the rows from `minY` to `maxY` that have the least ink around them. */
function findBreakRow(image: GreyImage, minY: number, maxY: number): number {
  let breakY = maxY;
  let minInk = Infinity;
  for (let y = maxY; y >= minY && minInk > 0; y--) {
    const ink = measureInk(image, y - BREAK_CLEARANCE, y + BREAK_CLEARANCE);
    if (ink < minInk) [breakY, minInk] = [y, ink];
  }
  return breakY;
}

/** Splits `image` into parts of at most `maxHeight` rows, between lines of text where it can. */
export function splitAtBlankRows(image: GreyImage, maxHeight: number): GreyImage[] {
  const searchHeight = Math.floor(maxHeight * BREAK_SEARCH_FRACTION);
  const parts: GreyImage[] = [];
  let top = 0;
  while (image.height - top > maxHeight) {
    const bottom = findBreakRow(image, top + maxHeight - searchHeight, top + maxHeight);
    parts.push(sliceRows(image, top, bottom));
    top = bottom;
  }
  return [...parts, sliceRows(image, top, image.height)];
}

/** Removes blank rows, from the bottom first, until `image` has `targetHeight` rows. */
export function trimBlankRows(image: GreyImage, targetHeight: number): GreyImage {
  let top = 0;
  let bottom = image.height;
  while (bottom - top > targetHeight && measureInk(image, bottom - 1, bottom) === 0) bottom--;
  while (bottom - top > targetHeight && measureInk(image, top, top + 1) === 0) top++;
  return sliceRows(image, top, bottom);
}
