import { ApiError } from '../api/errors';
import { MAX_FAX_BYTES, MAX_PAGE_COUNT, MEGABYTE } from '../limits';
import { type Draft, countPages, countSourceBytes } from './draft';

export function findByteLimitError(byteCount: number): ApiError | null {
  if (byteCount <= MAX_FAX_BYTES) return null;
  return new ApiError('too_many_bytes', `The draft's sources total ${byteCount} bytes`, {
    maxMegabytes: MAX_FAX_BYTES / MEGABYTE,
  });
}

/** Returns the error that the server would answer for a draft over the page or size limit. */
export function findLimitError(draft: Draft): ApiError | null {
  const pageCount = countPages(draft);
  if (pageCount <= MAX_PAGE_COUNT) return findByteLimitError(countSourceBytes(draft));
  return new ApiError('too_many_pages', `The draft has ${pageCount} pages`, {
    pageCount,
    maxPageCount: MAX_PAGE_COUNT,
  });
}

/** Returns `draft`, or throws `too_many_pages` or `too_many_bytes`. */
export function requireWithinLimits(draft: Draft): Draft {
  const error = findLimitError(draft);
  if (error) throw error;
  return draft;
}
