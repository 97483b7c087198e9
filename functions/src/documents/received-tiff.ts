import type { ServerContext } from '../platform/server-context';
import { renderReceivedTiff } from '../rendering/render-received-tiff';
import { createSourceFile } from '../rendering/source-file';
import { savePages } from './pages';
import { deriveId } from './records';

/** The file has no readable page, so importing it again will not help. */
export class UnreadableFaxError extends Error {
  override readonly name = 'UnreadableFaxError';
}

export interface ImportedFax {
  /** Pass these to `prepareReceivedDocument`. */
  pageIds: string[];
  /** True when the file had further pages that could not be read. */
  isTruncated: boolean;
}

/** Stores the pages of a received TIFF. Idempotent. Any error but UnreadableFaxError is transient. */
export async function importReceivedTiff(
  context: ServerContext,
  accountId: string,
  bytes: Uint8Array,
): Promise<ImportedFax> {
  const file = createSourceFile(deriveId(bytes), [bytes]);
  const { pages, isTruncated } = await renderReceivedTiff(context.renderer, file);
  if (pages.length === 0) {
    throw new UnreadableFaxError(`The ${bytes.length}-byte file has no readable TIFF page`);
  }
  const savedPages = await savePages(context, accountId, {
    sourceKey: file.id,
    origin: { source: 'forward', upload: null, signatureIds: [] },
    pages,
  });
  return { pageIds: savedPages.map((page) => page.id), isTruncated };
}
