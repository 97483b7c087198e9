import type { Page } from '@/domain/models/document';

import type { Session } from '../session';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PlatformSharing {
  shareFile(session: Session, file: SharedFile): Promise<void>;
  /** Builds an A4 PDF from cached page images. Absent on a platform that cannot. */
  buildPdf?(session: Session, pages: Page[]): Promise<Uint8Array>;
}
