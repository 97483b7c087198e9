import { once } from 'node:events';
import type { Server } from 'node:http';
import { join } from 'node:path';

import compression from 'compression';
import express, { type RequestHandler } from 'express';

import { LOOPBACK_HOST, getServicePort } from '@/dev/addresses';
import { hosting } from '@/firebase.json';
import { exportWebsite } from '@/scripts/export-website';
import { ROOT_DIRECTORY } from '@/scripts/root-directory';

const WEBSITE_DIRECTORY = join(ROOT_DIRECTORY, 'dev/dist/web');

/** Firebase Hosting's security headers, with the loopback backend added to the allowed hosts. */
const applyHostingHeaders: RequestHandler = (_request, response, next) => {
  for (const { key, value } of hosting.headers[0].headers) {
    response.set(key, value.replace('connect-src', `connect-src http://${LOOPBACK_HOST}:*`));
  }
  next();
};

/** Builds the website as production does, from the dev entry point. */
export function exportDevWebsite(): Promise<void> {
  return exportWebsite('dev', WEBSITE_DIRECTORY);
}

/** Serves the exported website as a single-page app, as Firebase Hosting does. */
export async function serveDevWebsite(basePort: number): Promise<Server> {
  const server = express()
    .use(applyHostingHeaders, compression(), express.static(WEBSITE_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: WEBSITE_DIRECTORY }))
    .listen(getServicePort(basePort, 'app'), LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
