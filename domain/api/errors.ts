import * as z from 'zod/v3';

/** Every error code that the API returns, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  unauthenticated: 401,
  /** Also returned for an id that belongs to another account. */
  not_found: 404,
  request_too_large: 413,
  internal: 500,
  server_busy: 503,

  cannot_send: 403,
  destination_not_allowed: 403,
  allowance_exceeded: 429,
  invalid_recipient: 422,
  schedule_too_soon: 422,
  schedule_too_far: 422,

  too_many_pages: 422,
  too_many_bytes: 422,
  too_many_pixels: 422,
  too_many_signatures: 422,
  file_empty: 422,
  /** `details.fileType` names the detected type, such as "HEIC", when there is one. */
  file_unsupported: 422,
  file_damaged: 422,
  file_password_protected: 422,
  render_timeout: 422,
  /** The upload is incomplete or has expired: the client uploads it again. */
  upload_missing: 409,
  /** An unused page has expired: the client renders it again. */
  page_missing: 409,

  job_already_started: 409,
  job_cancelled: 409,
  job_not_failed: 409,
  job_not_final: 409,
  version_conflict: 409,
  /** `faxId` was already submitted with different content. */
  already_submitted: 409,
  item_in_use: 409,
} as const;

export type ServerErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Raised by the client when no valid response arrives. */
export type TransportErrorCode = 'offline' | 'timeout' | 'service_unavailable';

export type ApiErrorCode = ServerErrorCode | TransportErrorCode;

const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ApiErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as [ServerErrorCode, ...ServerErrorCode[]]),
    message: z.string(),
    details: errorDetailsSchema,
  }),
});

/** `message` is for developers. The app shows the catalog string for `code`, with `details`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'offline',
    'timeout',
    'service_unavailable',
    'server_busy',
    'internal',
  );
}
