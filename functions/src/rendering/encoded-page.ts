import { countBlackPixels } from '@/imaging/document/regions';
import type { GreyImage } from '@/imaging/image';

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

/** `page` must be bilevel and of FAX_PAGE_SIZE. */
export function encodePage(page: GreyImage): EncodedPage {
  const { width, height } = page;
  const wholePage = { left: 0, top: 0, width, height };
  const margins = [0, width - SIDE_MARGIN].map((left) => ({
    ...wholePage,
    left,
    width: SIDE_MARGIN,
  }));
  const data = encodeGroup4(page);
  return {
    data,
    isBlank:
      data.length <= MAX_BLANK_PAGE_BYTES &&
      countBlackPixels(page, wholePage) <= MAX_BLANK_PAGE_PIXELS,
    hasMarginInk: margins.some((margin) => countBlackPixels(page, margin) > 0),
  };
}
