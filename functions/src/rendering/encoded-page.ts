import { countBlackPixels } from '@/imaging/document/regions';
import { RunScanner } from '@/imaging/document/runs';
import { type GreyImage, WHITE } from '@/imaging/image';

import { encodeGroup4 } from './formats/group4-encoder';
import { SIDE_MARGIN } from './page-layout';

/** Less ink than one small letter. */
const MAX_BLANK_PAGE_PIXELS = 24;
/** A blank page codes to far fewer bytes, so a longer page needs no count of its pixels. */
const MAX_BLANK_PAGE_BYTES = 1024;

export interface EncodedPage {
  /** Group 4 data of FAX_PAGE_WIDTH by FAX_PAGE_HEIGHT pixels. */
  data: Uint8Array;
  isBlank: boolean;
  /** True when ink lies outside A4's width, as on many received pages. */
  hasMarginInk: boolean;
}

function hasMarginInk({ width, pixels }: GreyImage): boolean {
  const scanner = new RunScanner(pixels);
  const hasInk = (index: number): boolean =>
    scanner.findRunEnd(WHITE, index, index + SIDE_MARGIN) < index + SIDE_MARGIN;
  for (let rowOffset = 0; rowOffset < pixels.length; rowOffset += width) {
    if (hasInk(rowOffset) || hasInk(rowOffset + width - SIDE_MARGIN)) return true;
  }
  return false;
}

/** `page` must be bilevel and of FAX_PAGE_SIZE. */
export function encodePage(page: GreyImage): EncodedPage {
  const { width, height } = page;
  const wholePage = { left: 0, top: 0, width, height };
  const data = encodeGroup4(page);
  return {
    data,
    isBlank:
      data.length <= MAX_BLANK_PAGE_BYTES &&
      countBlackPixels(page, wholePage) <= MAX_BLANK_PAGE_PIXELS,
    hasMarginInk: hasMarginInk(page),
  };
}
