import { format } from 'date-fns/format';

import { isTransientError } from '@/domain/api/errors';
import type { FaxDocument } from '@/domain/models/document';
import type { Entry } from '@/domain/models/entry';
import type { Fax } from '@/domain/models/fax';
import { extractDigits } from '@/domain/numbers/number-text';

import type { Session } from '../session';
import { platformSharing } from './platform-sharing';

/** Returns a name such as `fax-2027-01-08-1042-982188776655.pdf`. */
export function getFaxFileName(entry: Entry, extension: 'pdf' | 'tif'): string {
  const time = format(entry.createdAt, 'yyyy-MM-dd-HHmm');
  return `${['fax', time, ...entry.numbers.slice(0, 1).map(extractDigits)].join('-')}.${extension}`;
}

function shareBytes(session: Session, name: string, bytes: Uint8Array): Promise<void> {
  const mimeType = name.endsWith('.tif') ? 'image/tiff' : 'application/pdf';
  return platformSharing.shareFile(session, { name, mimeType, bytes });
}

async function loadPdf(session: Session, document: FaxDocument): Promise<Uint8Array> {
  try {
    return await session.fileCache.readFile(document.pdfUrl);
  } catch (error) {
    if (!isTransientError(error) || !platformSharing.buildPdf) throw error;
    return platformSharing.buildPdf(session, document.pages);
  }
}

export async function shareFaxPdf(session: Session, { entry, document }: Fax): Promise<void> {
  if (!document) throw new Error(`Fax ${entry.id} has no document`);
  await shareBytes(session, getFaxFileName(entry, 'pdf'), await loadPdf(session, document));
}

/** Bypasses the file cache, because a file such as the transmission report changes over time. */
export async function shareApiFile(
  session: Session,
  apiPath: string,
  fileName: string,
): Promise<void> {
  await shareBytes(session, fileName, await session.api.downloadFile(apiPath));
}
