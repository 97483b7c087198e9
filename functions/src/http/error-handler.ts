import type { ErrorRequestHandler } from 'express';
import { GrpcStatus } from 'firebase-admin/firestore';

import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ServerErrorCode } from '@/domain/api/errors';

import type { Logger } from '../platform/server-context';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parsers report client errors through a numeric `status`.
  const { status, code } = error as { status?: unknown; code?: unknown };
  if (status === 413) return new ApiError('request_too_large', 'The request body is too large');
  if (status === 400 || status === 415) {
    return new ApiError('invalid_request', 'The request path or body could not be decoded');
  }
  // A Firestore transaction that still conflicts after its retries.
  if (code === GrpcStatus.ABORTED) return new ApiError('server_busy', 'Too many concurrent writes');
  return new ApiError('internal', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    if (code === 'internal') {
      // The route pattern is logged instead of the path, which can hold a token.
      logger.error('Request failed', {
        route: request.route?.path,
        error: (error as Error).stack ?? String(error),
      });
    }
    response
      .status(HTTP_STATUS_BY_ERROR_CODE[code as ServerErrorCode])
      .json({ error: { code, message, details } });
  };
}
