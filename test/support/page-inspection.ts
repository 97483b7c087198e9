// Measures bilevel pages, so that tests need no OCR.
import { FAX_DPI_X, FAX_DPI_Y } from '@/domain/fax-page';
import { type Region, countBlackPixels } from '@/imaging/document/regions';
import { BLACK, type GreyImage } from '@/imaging/image';

/** Left, top, right and bottom, as fractions of the page. */
export type Area = [number, number, number, number];

const WHOLE_PAGE: Area = [0, 0, 1, 1];

function convertToRegion({ width, height }: GreyImage, [left, top, right, bottom]: Area): Region {
  return {
    left: Math.floor(left * width),
    top: Math.floor(top * height),
    width: Math.floor((right - left) * width),
    height: Math.floor((bottom - top) * height),
  };
}

export function countInk(page: GreyImage, area = WHOLE_PAGE) {
  return countBlackPixels(page, convertToRegion(page, area));
}

export function measureInkShare(page: GreyImage, area = WHOLE_PAGE) {
  const { width, height } = convertToRegion(page, area);
  return countInk(page, area) / (width * height);
}

export function findInkBounds(page: GreyImage, area = WHOLE_PAGE): Region {
  const region = convertToRegion(page, area);
  const rows = [];
  for (let y = region.top; y < region.top + region.height; y++) {
    const offset = y * page.width + region.left;
    const row = page.pixels.subarray(offset, offset + region.width);
    if (row.includes(BLACK))
      rows.push({ y, firstX: row.indexOf(BLACK), lastX: row.lastIndexOf(BLACK) });
  }
  if (rows.length === 0) throw new Error(`The area ${area.join(', ')} has no ink`);
  const firstX = Math.min(...rows.map((row) => row.firstX));
  const lastX = Math.max(...rows.map((row) => row.lastX));
  return {
    left: region.left + firstX,
    top: rows[0].y,
    width: lastX - firstX + 1,
    height: rows[rows.length - 1].y - rows[0].y + 1,
  };
}

/** Returns the physical width over height of the ink in `area`: 1 for a circle. */
export function measureInkAspectRatio(page: GreyImage, area = WHOLE_PAGE) {
  const { width, height } = findInkBounds(page, area);
  return width / FAX_DPI_X / (height / FAX_DPI_Y);
}

export function countDifferentPixels({ pixels: first }: GreyImage, { pixels: second }: GreyImage) {
  let count = Math.abs(first.length - second.length);
  for (let index = 0; index < first.length; index++) if (first[index] !== second[index]) count++;
  return count;
}

/** Describes the sheet that most fixtures show: corner words, a heading above and a circle below. */
export function describeFixtureSheet(page: GreyImage) {
  const corners: Area[] = [
    [0, 0, 0.3, 0.12],
    [0.7, 0, 1, 0.12],
    [0, 0.88, 0.3, 1],
    [0.7, 0.88, 1, 1],
  ];
  return {
    isPaperWhite: measureInkShare(page) < 0.05,
    cornerWordCount: corners.filter((area) => countInk(page, area) > 200).length,
    isCircleRound: Math.abs(measureInkAspectRatio(page, [0, 0.55, 1, 0.85]) - 1) < 0.015,
  };
}

export const INTACT_SHEET = { isPaperWhite: true, cornerWordCount: 4, isCircleRound: true };
