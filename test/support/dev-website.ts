import { once } from 'node:events';
import type { Server } from 'node:http';
import { join } from 'node:path';

import compression from 'compression';
import express from 'express';

import { LOOPBACK_HOST, getServicePort } from '@/dev/addresses';
import { exportWebsite } from '@/scripts/export-website';
import { ROOT_DIRECTORY } from '@/scripts/root-directory';

const WEBSITE_DIRECTORY = join(ROOT_DIRECTORY, 'dev/dist/web');

/** Builds the website as production does, from the dev entry point. */
export function exportDevWebsite(): Promise<void> {
  return exportWebsite('dev', WEBSITE_DIRECTORY);
}

/** Serves the exported website as a single-page app, as Firebase Hosting does. */
export async function serveDevWebsite(basePort: number): Promise<Server> {
  const server = express()
    .use(compression(), express.static(WEBSITE_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: WEBSITE_DIRECTORY }))
    .listen(getServicePort(basePort, 'app'), LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
