import { randomUUID } from 'node:crypto';
import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import {
  type Renderer,
  type RendererOptions,
  createRenderer,
} from '@/functions/src/rendering/renderer';

const ROOT_DIRECTORY = join(__dirname, '../..');

let bundlePath: string | undefined;

function buildWorkerBundle(): string {
  const outputPath = join(ROOT_DIRECTORY, '.cache/render-worker.js');
  // Test files run in parallel, so the bundle is replaced atomically.
  const temporaryPath = `${outputPath}.${randomUUID()}`;
  buildSync({
    entryPoints: [join(ROOT_DIRECTORY, 'functions/src/rendering/worker.ts')],
    outfile: temporaryPath,
    bundle: true,
    packages: 'external',
    platform: 'node',
  });
  renameSync(temporaryPath, outputPath);
  return outputPath;
}

/** Creates the renderer for code that runs from TypeScript, which a worker thread cannot load. */
export function createSourceRenderer(options: Omit<RendererOptions, 'workerPath'> = {}): Renderer {
  bundlePath ??= buildWorkerBundle();
  return createRenderer({ ...options, workerPath: bundlePath });
}

/** Creates a renderer whose timeouts never expire, so that no result depends on machine speed. */
export function createTestRenderer({ workersPerFile = 2 } = {}): Renderer {
  return createSourceRenderer({
    workersPerFile,
    createTimeoutSignal: () => new AbortController().signal,
  });
}
