import { ApiError } from '@/domain/api/errors';
import { MAX_FAX_BYTES, MAX_PAGE_COUNT, MEGABYTE, SECOND_MS } from '@/domain/limits';

/** The largest JPEG or PNG, which admits the 108-megapixel sensors of phones. */
export const MAX_IMAGE_PIXELS = 110_000_000;
/** A progressive JPEG or an interlaced PNG cannot be streamed, so it is held in memory whole. */
export const MAX_PROGRESSIVE_PIXELS = 55_000_000;
/** An overlay captured at fax size on a screen with a pixel ratio of 4. */
export const MAX_OVERLAY_PIXELS = 68_000_000;
/** About 4.5 m of paper in fine mode. */
export const MAX_RECEIVED_PAGE_PIXELS = 60_000_000;
/** More than a call can carry, and few enough to fit in one Firestore record. */
export const MAX_RECEIVED_PAGE_COUNT = 2000;
/** PDFium's memory for one file in one worker. An A4 colour scan at 600 dpi needs a third. */
export const MAX_PDF_HEAP_BYTES = 384 * MEGABYTE;

// The sum of these two timeouts stays below API_TIMEOUT_MS.
/** A task that has not started by then is refused with `server_busy`. */
export const QUEUE_TIMEOUT_MS = 7 * SECOND_MS;
/** A task (one page, or one text) that runs longer has its worker terminated. */
export const TASK_TIMEOUT_MS = 11 * SECOND_MS;

export const MAX_QUEUED_TASK_COUNT = 200;
/** Bounds memory, since each worker holds its own PDFium heap. */
export const MAX_WORKERS_PER_FILE = 4;

export function assertPageCount(pageCount: number): void {
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new ApiError('too_many_pages', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`, {
    pageCount,
    maxPageCount: MAX_PAGE_COUNT,
  });
}

export function assertByteCount(byteCount: number): void {
  if (byteCount <= MAX_FAX_BYTES) return;
  throw new ApiError('too_many_bytes', `byteCount ${byteCount} exceeds ${MAX_FAX_BYTES}`, {
    maxMegabytes: MAX_FAX_BYTES / MEGABYTE,
  });
}
