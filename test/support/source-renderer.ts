import { randomUUID } from 'node:crypto';
import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { type Renderer, createRenderer } from '@/functions/src/rendering/renderer';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** Creates the renderer for code that runs from TypeScript, which a worker thread cannot load. */
export function createSourceRenderer(): Renderer {
  const workerPath = join(ROOT_DIRECTORY, '.cache/render-worker.js');
  // Test files run in parallel, so the bundle is replaced atomically.
  const temporaryPath = `${workerPath}.${randomUUID()}`;
  buildSync({
    entryPoints: [join(ROOT_DIRECTORY, 'functions/src/rendering/worker.ts')],
    outfile: temporaryPath,
    bundle: true,
    packages: 'external',
    platform: 'node',
  });
  renameSync(temporaryPath, workerPath);
  return createRenderer({ workerPath });
}
