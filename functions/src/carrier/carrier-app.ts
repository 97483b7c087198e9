import express, { type Express, type Request, type RequestHandler } from 'express';

import { ApiError } from '@/domain/api/errors';
import { DOCUMENT_URL_LIFETIME_MS } from '@/domain/delivery/timing';

import { getCarrierDocumentPath } from '../delivery/carrier-requests';
import { findLine } from '../delivery/lines';
import { handleWakeUp } from '../delivery/wake-up';
import { buildDocumentTiff } from '../documents/document-files';
import { createErrorHandler } from '../http/error-handler';
import { receiveInboundFaxes } from '../inbound/receive-faxes';
import type { ServerContext } from '../platform/server-context';

const MAX_CALLBACK_BYTES = 16 * 1024;
const DOCUMENT_TOKEN_PATTERN = /^[0-9a-f]{64}$/;

/** Cloud Functions parses the body before this app runs, and keeps the bytes in `rawBody`. */
function readRawBody({ rawBody, body }: Request & { rawBody?: Buffer }): string {
  const bytes: unknown = rawBody ?? body;
  return Buffer.isBuffer(bytes) ? bytes.toString() : '';
}

function createCallbackEndpoint(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const { path, headers } = request;
    const hint = context.carrier.readCallback({ path, headers, body: readRawBody(request) });
    if (!hint) throw new ApiError('unauthenticated', 'The request is not an authentic callback');

    // The work precedes the response, because an instance loses its CPU once it has responded.
    if (hint.kind === 'inbound') {
      await receiveInboundFaxes(context);
    } else {
      const line = await findLine(context.firestore, 'attemptId', hint.attemptId);
      if (line) await handleWakeUp(context, line);
    }
    response.status(204).end();
  };
}

function createDocumentEndpoint(context: ServerContext): RequestHandler<{ token: string }> {
  return async ({ params: { token } }, response) => {
    const isWellFormed = DOCUMENT_TOKEN_PATTERN.test(token);
    const line = isWellFormed && (await findLine(context.firestore, 'documentToken', token));
    if (!line || context.clock.now() >= line.startedAt + DOCUMENT_URL_LIFETIME_MS) {
      throw new ApiError('not_found', 'The document token is unknown or has expired');
    }
    const tiff = await buildDocumentTiff(context, line.accountId, line.documentId);
    response.set('Cache-Control', 'no-store').type('image/tiff').end(tiff);
  };
}

/** Creates the HTTP endpoints that the carrier calls. */
export function createCarrierApp(context: ServerContext): Express {
  const app = express().disable('x-powered-by');
  app.use(
    '/callback',
    express.raw({ type: () => true, limit: MAX_CALLBACK_BYTES }),
    createCallbackEndpoint(context),
  );
  app.get(getCarrierDocumentPath(':token'), createDocumentEndpoint(context));
  app.use(createErrorHandler(context.logger));
  return app;
}
