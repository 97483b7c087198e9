import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { type DraftSource, countSourceBytes } from '@/domain/draft/draft';
import { findByteLimitError, requireWithinLimits } from '@/domain/draft/draft-limits';
import { FILE_HEADER_BYTES, detectAttachmentKind } from '@/domain/draft/file-signature';
import { addSource } from '@/domain/draft/page-changes';
import { findRefusalCause, refuseFile } from '@/domain/draft/refusals';

import type { LocalFileStore } from '../files/local-file-store.types';
import { importDraftFile } from './draft-files';
import { type DraftStore, changeDraft } from './draft-store';
import { releasePickedFile } from './picked-file';

const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export type PickedFile = Pick<DocumentPickerAsset, 'uri' | 'name' | 'size'>;

export interface AttachmentActions {
  /** Attaches the files in order. A file that is refused is listed in the draft's `refusals`. */
  attachFiles(pickedFiles: PickedFile[]): Promise<void>;
  /** Opens the system's picker and attaches the choice. Resolves to false when it is cancelled. */
  pickFiles(): Promise<boolean>;
}

export function createAttachmentActions(
  store: DraftStore,
  files: LocalFileStore,
): AttachmentActions {
  let isPickerOpen = false;

  async function importSource(
    id: string,
    { uri, name, size = 0 }: PickedFile,
  ): Promise<DraftSource> {
    // The reported size spares copying a file that is far too large.
    const sizeError = findByteLimitError(countSourceBytes(store.getState().draft) + size);
    if (sizeError) throw sizeError;
    const file = await importDraftFile(files, uri);
    const header = await files.readFile(file.id, { offset: 0, length: FILE_HEADER_BYTES });
    const isImage = detectAttachmentKind(header ?? new Uint8Array()) === 'image';
    return { kind: 'file', id, isCounted: false, file, fileName: name, isImage };
  }

  async function attachFile(pickedFile: PickedFile): Promise<void> {
    const id = randomUUID();
    try {
      const source = await importSource(id, pickedFile);
      changeDraft(store, (draft) => requireWithinLimits(addSource(draft, source)));
    } catch (error) {
      const cause = findRefusalCause(error) ?? { reason: 'copy_failed', details: {} };
      changeDraft(store, (draft) => refuseFile(draft, { id, fileName: pickedFile.name }, cause));
    }
    releasePickedFile(pickedFile.uri);
  }

  async function attachFiles(pickedFiles: PickedFile[]): Promise<void> {
    changeDraft(store, (draft) => ({ ...draft, refusals: [] }));
    for (const pickedFile of pickedFiles) await attachFile(pickedFile);
  }

  async function pickFiles(): Promise<boolean> {
    // The native pickers reject a second request, which a double tap would make.
    if (isPickerOpen) return false;
    isPickerOpen = true;
    const options = { type: ACCEPTED_MIME_TYPES, multiple: true, base64: false };
    const { assets } = await getDocumentAsync(options).finally(() => {
      isPickerOpen = false;
    });
    if (assets) await attachFiles(assets);
    return assets !== null;
  }

  return { attachFiles, pickFiles };
}
