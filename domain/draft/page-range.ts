import { MAX_PAGE_COUNT } from '../limits';
import { convertDigitsToAscii } from '../recipients';

/** Page numbers from 1, both inclusive. */
export interface PageRange {
  first: number;
  last: number;
}

/** Returns null unless the texts name from 1 to MAX_PAGE_COUNT of `pageCount` pages. */
export function parsePageRange(
  firstText: string,
  lastText: string,
  pageCount: number,
): PageRange | null {
  const first = Number(convertDigitsToAscii(firstText));
  const last = Number(convertDigitsToAscii(lastText));
  if (!Number.isInteger(first) || !Number.isInteger(last)) return null;
  const isInBounds = first >= 1 && first <= last && last <= pageCount;
  return isInBounds && last - first < MAX_PAGE_COUNT ? { first, last } : null;
}
