// Runs the production page pipeline without the API or a database.
import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

import { ApiError } from '@/domain/api/errors';
import { MAX_PARALLEL_RENDER_CALLS, MAX_RENDER_BATCH_SIZE } from '@/domain/limits';
import type { Rotation } from '@/domain/models/primitives';
import { renderFile } from '@/functions/src/rendering/render-file';
import { assertByteCount } from '@/functions/src/rendering/render-limits';
import { renderReceivedTiff } from '@/functions/src/rendering/render-received-tiff';
import type { Renderer } from '@/functions/src/rendering/renderer';
import { createSourceFile } from '@/functions/src/rendering/source-file';

import { retryWhileBusy } from './page-retry';

/** Renders the first page and then the rest in overlapping batches, as the app does. */
export async function convertAttachment(
  renderer: Renderer,
  bytes: Uint8Array,
  { rotation = 0, onFirstPage }: { rotation?: Rotation; onFirstPage?: () => void } = {},
) {
  assertByteCount(bytes.length);
  const file = createSourceFile(randomUUID(), [bytes]);
  const limitCalls = pLimit(MAX_PARALLEL_RENDER_CALLS);

  function renderPages(firstPageIndex: number, pageLimit: number) {
    return retryWhileBusy(() =>
      limitCalls(() => renderFile(renderer, file, { rotation, firstPageIndex, pageLimit })),
    );
  }

  /** A slow file returns fewer pages than requested, so a batch may take several calls. */
  async function renderBatch(firstPageIndex: number, pageCount: number) {
    const pages = [];
    while (pages.length < pageCount) {
      const result = await renderPages(firstPageIndex + pages.length, pageCount - pages.length);
      pages.push(...result.pages);
    }
    return pages;
  }

  const { pages, sourcePageCount } = await renderPages(0, 1);
  onFirstPage?.();
  const batches = [];
  for (let index = pages.length; index < sourcePageCount; index += MAX_RENDER_BATCH_SIZE) {
    batches.push(renderBatch(index, Math.min(MAX_RENDER_BATCH_SIZE, sourcePageCount - index)));
  }
  return pages.concat(...(await Promise.all(batches)));
}

export async function convertReceivedTiff(renderer: Renderer, bytes: Uint8Array) {
  const { pages } = await renderReceivedTiff(renderer, createSourceFile(randomUUID(), [bytes]));
  if (pages.length === 0) throw new ApiError('file_damaged', 'The TIFF has no readable page');
  return pages;
}
