import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import * as z from 'zod/v3';

import { type CallName, HEALTH_PATH, SERVER_TIME_HEADER, apiCalls } from '@/domain/api/calls';
import { ApiError } from '@/domain/api/errors';
import { MEGABYTE } from '@/domain/limits';
import { idSchema } from '@/domain/models/primitives';

import type { ServerContext } from '../platform/server-context';
import { authenticateCaller } from './authenticate';
import { createErrorHandler } from './error-handler';
import type { CallHandler, FileRoute } from './handler-types';
import { parseInput } from './parse-input';
import { callHandlers, fileRoutes } from './routes';

const MAX_BODY_BYTES = MEGABYTE;
const PREFLIGHT_MAX_AGE_SEC = 7200;
const pathParamsSchema = z.record(z.string(), idSchema);

const applyCommonRules: RequestHandler = (request, response, next) => {
  response.set({
    // The app keeps its own per-account cache; an HTTP cache would outlive sign-out.
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  // Cloud Functions parses the body before this app runs, so the parsers' limits do not apply.
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new ApiError('request_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  next();
};

function createCallEndpoint(context: ServerContext, name: CallName): RequestHandler {
  const handleCall = callHandlers[name] as CallHandler<CallName>;
  return async (request, response) => {
    const caller = await authenticateCaller(context.auth, request.headers.authorization);
    const input = parseInput(apiCalls[name].request, request.body ?? {});
    const output = await handleCall(context, caller, input).finally(() => {
      // Set after the handler, which can take seconds, so that the time is current.
      response.set(SERVER_TIME_HEADER, String(context.clock.now()));
    });
    response.json(output);
  };
}

function createFileEndpoint(context: ServerContext, route: FileRoute): RequestHandler {
  return async (request, response) => {
    const caller = await authenticateCaller(context.auth, request.headers.authorization);
    const file = await route.handleRequest(context, caller, {
      params: parseInput(pathParamsSchema, { ...request.params }),
      query: request.query,
      body: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
    });
    if (file) response.type(file.contentType).end(file.bytes);
    else response.status(204).end();
  };
}

/** Creates the HTTP API that the app and the website call. */
export function createApiApp(context: ServerContext): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(
    cors({
      origin: context.settings.allowedOrigins,
      // The website sends OPTIONS itself, to have a preflight cached before it is needed.
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'OPTIONS'],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: PREFLIGHT_MAX_AGE_SEC,
    }),
    applyCommonRules,
    express.json({ limit: MAX_BODY_BYTES }),
    express.raw({ limit: MAX_BODY_BYTES }),
  );
  app.get(HEALTH_PATH, (_request, response) => response.status(204).end());
  for (const name of Object.keys(callHandlers) as CallName[]) {
    app.post(`/${name}`, createCallEndpoint(context, name));
  }
  for (const route of fileRoutes) {
    app[route.method](route.path, createFileEndpoint(context, route));
  }
  app.use((request) => {
    throw new ApiError('not_found', `No ${request.method} endpoint at this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
