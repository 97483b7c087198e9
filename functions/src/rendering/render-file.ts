import { hasErrorCode } from '@/domain/api/errors';

import type { EncodedPage } from './encoded-page';
import { QUEUE_TIMEOUT_MS, assertPageCount } from './render-limits';
import type { Renderer } from './renderer';
import type { SourceFile } from './source-file';
import type { RenderOptions, RenderedPages } from './tasks';

/** Returns the pages before the first that found no worker in time. Other failures are thrown. */
function collectLeadingPages(results: PromiseSettledResult<EncodedPage>[]): EncodedPage[] {
  const pages: EncodedPage[] = [];
  for (const result of results) {
    if (result.status === 'fulfilled') pages.push(result.value);
    else if (pages.length > 0 && hasErrorCode(result.reason, 'server_busy')) break;
    else throw result.reason;
  }
  return pages;
}

/**
 * Renders a range of the pages of a PDF, JPEG or PNG in parallel. No page starts after
 * QUEUE_TIMEOUT_MS, so a slow file returns fewer than `pageLimit` pages instead of timing out.
 */
export async function renderFile(
  renderer: Renderer,
  file: SourceFile,
  { rotation, firstPageIndex, pageLimit }: RenderOptions,
): Promise<RenderedPages> {
  const options = { fileId: file.id, queueSignal: renderer.createTimeoutSignal(QUEUE_TIMEOUT_MS) };
  const { format, pageCount } = await renderer.runTask('inspectFile', [file], options);
  assertPageCount(pageCount);
  const pageIndexes = [...Array(pageCount).keys()].slice(
    firstPageIndex,
    firstPageIndex + pageLimit,
  );
  const results = await Promise.allSettled(
    pageIndexes.map((pageIndex) =>
      format === 'pdf'
        ? renderer.runTask('renderPdfPage', [file, pageIndex, rotation], options)
        : renderer.runTask('renderImage', [file.bytes, rotation], options),
    ),
  );
  return { sourcePageCount: pageCount, pages: collectLeadingPages(results) };
}
