import { hasErrorCode } from '@/domain/api/errors';
import { MINUTE_MS } from '@/domain/limits';

import type { EncodedPage } from './encoded-page';
import { MAX_RECEIVED_PAGE_COUNT } from './render-limits';
import type { Renderer } from './renderer';
import type { SourceFile } from './source-file';

/** No client waits for an incoming fax, so its pages may queue for longer than a request's. */
const RECEIVED_QUEUE_TIMEOUT_MS = 4 * MINUTE_MS;

export interface ReceivedPages {
  /** Empty when the file is unreadable. */
  pages: EncodedPage[];
  /** True when the file had pages that could not be read. */
  isTruncated: boolean;
}

function skipUnreadablePage(error: unknown): EncodedPage[] {
  if (hasErrorCode(error, 'file_damaged', 'too_many_pixels')) return [];
  throw error;
}

/** Converts every readable page of a received TIFF. A rejection is transient. */
export async function renderReceivedTiff(
  renderer: Renderer,
  { id, bytes }: SourceFile,
): Promise<ReceivedPages> {
  const options = {
    fileId: id,
    queueSignal: renderer.createTimeoutSignal(RECEIVED_QUEUE_TIMEOUT_MS),
  };
  const listing = await renderer.runTask(
    'listTiffDirectories',
    [bytes, MAX_RECEIVED_PAGE_COUNT],
    options,
  );
  const pageGroups = await Promise.all(
    listing.directories.map((directory) =>
      renderer.runTask('renderReceivedPage', [bytes, directory], options).catch(skipUnreadablePage),
    ),
  );
  const pages = pageGroups.flat();
  const hasUnreadablePage = pageGroups.some((group) => group.length === 0);
  return {
    pages: pages.slice(0, MAX_RECEIVED_PAGE_COUNT),
    isTruncated: listing.isTruncated || hasUnreadablePage || pages.length > MAX_RECEIVED_PAGE_COUNT,
  };
}
