import * as z from 'zod/v3';

import type { Entry } from '@/domain/models/entry';
import { type Fax, faxSchema } from '@/domain/models/fax';
import { ignoreError } from '@/utils/ignore-error';

import type { Session } from '../session';
import type { EntryStore } from './entry-store';

const FORMAT_VERSION = 1;
const storedFaxSchema = z.object({ version: z.literal(FORMAT_VERSION), fax: faxSchema });

/** A fax's details are a cache file, so that they share the size cap of its pages. */
function getFileName(faxId: string): string {
  return `fax_${faxId.replace(/[^\w-]/g, '_')}.json`;
}

/** Resolves to null when the file is missing or damaged. */
async function readCachedFax({ cacheFiles }: Session, faxId: string): Promise<Fax | null> {
  try {
    const bytes = await cacheFiles.readFile(getFileName(faxId));
    return bytes && storedFaxSchema.parse(JSON.parse(new TextDecoder().decode(bytes))).fax;
  } catch {
    return null;
  }
}

export function deleteCachedFax({ cacheFiles }: Session, faxId: string): Promise<void> {
  return cacheFiles.deleteFiles([getFileName(faxId)]);
}

/** Changes whenever `getFax` would return more than a changed entry. */
export function getFaxVersion(entry: Entry): number {
  return entry.direction === 'sent' ? entry.updatedAtMicros : 0;
}

/** Uses the network only when the cached copy is missing or older than the fax's entry. */
export async function loadFax(
  session: Session,
  store: EntryStore,
  faxId: string,
  onOutdatedCopy?: (fax: Fax) => void,
): Promise<Fax> {
  const cachedFax = await readCachedFax(session, faxId);
  if (cachedFax) {
    const entry = store.getEntry(faxId);
    if (entry && getFaxVersion(cachedFax.entry) >= getFaxVersion(entry)) return cachedFax;
    onOutdatedCopy?.(cachedFax);
  }
  const { fax } = await session.api.call('getFax', { faxId });
  const bytes = new TextEncoder().encode(JSON.stringify({ version: FORMAT_VERSION, fax }));
  await session.cacheFiles.writeFile(getFileName(faxId), bytes).catch(ignoreError);
  store.mergeEntries([fax.entry]);
  return fax;
}

/** Stores what opening and sharing need offline, one file at a time to leave bandwidth free. */
export async function prefetchFaxFiles(
  { fileCache }: Session,
  { document }: Pick<Fax, 'document'>,
): Promise<void> {
  if (!document) return;
  const pagePaths = document.pages.flatMap((page) => [page.imageUrl, page.thumbnailUrl]);
  for (const apiPath of [...pagePaths, document.pdfUrl]) await fileCache.prefetchFile(apiPath);
}
