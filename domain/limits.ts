export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

export const MAX_RECIPIENT_COUNT = 20;
export const MAX_PAGE_COUNT = 50;
/** Applies to the sum of a fax's sources as uploaded. */
export const MAX_FAX_BYTES = 20 * MEGABYTE;
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_COVER_TEXT_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ANNOTATION_COUNT = 100;
export const MAX_ANNOTATION_TEXT_LENGTH = 2000;

export const MIN_RETRY_ATTEMPTS = 1;
export const MAX_RETRY_ATTEMPTS = 5;
export const MIN_RETRY_INTERVAL_MIN = 5;
export const MAX_RETRY_INTERVAL_MIN = 120;

export const MIN_SCHEDULE_LEAD_MS = 2 * MINUTE_MS;
export const MAX_SCHEDULE_LEAD_MS = 90 * DAY_MS;
export const TELEFAX_START_TIMEOUT_MS = 60 * SECOND_MS;

export const ARCHIVE_PAGE_SIZE = 30;
export const API_TIMEOUT_MS = 20 * SECOND_MS;
/** Small enough to finish within API_TIMEOUT_MS on a 128 kbit/s uplink. */
export const UPLOAD_CHUNK_BYTES = 256 * 1024;
/** The most pages that one `renderPages` call returns. */
export const MAX_RENDER_BATCH_SIZE = 16;
/** The most render calls that a draft makes at once. */
export const MAX_PARALLEL_RENDER_CALLS = 2;
