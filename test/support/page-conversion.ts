// Runs the production page pipeline without the API or a database.
import { randomUUID } from 'node:crypto';

import { ApiError } from '@/domain/api/errors';
import { MAX_RENDER_BATCH_SIZE } from '@/domain/limits';
import type { Rotation } from '@/domain/models/primitives';
import { renderFile } from '@/functions/src/rendering/render-file';
import { assertByteCount } from '@/functions/src/rendering/render-limits';
import { renderReceivedTiff } from '@/functions/src/rendering/render-received-tiff';
import type { Renderer } from '@/functions/src/rendering/renderer';
import { createSourceFile } from '@/functions/src/rendering/source-file';

import { retryWhileBusy } from './page-retry';

/** Renders the first page and then the rest in batches, as the app does. */
export async function convertAttachment(
  renderer: Renderer,
  bytes: Uint8Array,
  { rotation = 0, onFirstPage }: { rotation?: Rotation; onFirstPage?: () => void } = {},
) {
  assertByteCount(bytes.length);
  const file = createSourceFile(randomUUID(), [bytes]);
  const { pages, sourcePageCount } = await retryWhileBusy(() =>
    renderFile(renderer, file, {
      rotation,
      firstPageIndex: 0,
      pageLimit: 1,
    }),
  );
  onFirstPage?.();
  while (pages.length < sourcePageCount) {
    const batch = await retryWhileBusy(() =>
      renderFile(renderer, file, {
        rotation,
        firstPageIndex: pages.length,
        pageLimit: MAX_RENDER_BATCH_SIZE,
      }),
    );
    pages.push(...batch.pages);
  }
  return pages;
}

export async function convertReceivedTiff(renderer: Renderer, bytes: Uint8Array) {
  const { pages } = await renderReceivedTiff(renderer, createSourceFile(randomUUID(), [bytes]));
  if (pages.length === 0) throw new ApiError('file_damaged', 'The TIFF has no readable page');
  return pages;
}
