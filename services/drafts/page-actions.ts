import { randomUUID } from 'expo-crypto';

import {
  type DraftSource,
  type EditItem,
  findPageSource,
  pageEditSchema,
} from '@/domain/draft/draft';
import { requireWithinLimits } from '@/domain/draft/draft-limits';
import * as pageChanges from '@/domain/draft/page-changes';
import { type PhotoAdjustment, photoAdjustmentSchema } from '@/domain/models/page-source';

import type { LocalFileStore } from '../files/local-file-store.types';
import { importDraftFile } from './draft-files';
import { type DraftStore, changeDraft } from './draft-store';

/** An action on a page that is no longer in the draft does nothing. */
export interface PageActions {
  /**
   * Copies the photo at `uri`, and resolves to its page's id. Rejects with `too_many_pages` or
   * `too_many_bytes`, or with the file system's error when the disk is full.
   */
  addPhoto(uri: string, adjustment: PhotoAdjustment): Promise<string>;
  /** A retake: the page keeps its id and index, and loses its rotation and edit. */
  replacePhoto(pageId: string, uri: string, adjustment: PhotoAdjustment): Promise<void>;
  /** Sets a photo's crop, filter and local preview. An attached JPEG or PNG becomes a photo. */
  adjustPhoto(pageId: string, adjustment: PhotoAdjustment, previewPng?: Uint8Array): Promise<void>;
  /** `overlayUri` is a PNG of the items alone that covers the page. Null removes the edit. */
  setPageEdit(
    pageId: string,
    edit: { items: EditItem[]; overlayUri: string } | null,
  ): Promise<void>;
  /** A new `pageId` appends a text page. Blank text removes the text's pages. */
  setPageText(pageId: string, text: string): void;
  /** `toIndex` is an index of `draft.pages`, which does not hold the cover. */
  movePage(pageId: string, toIndex: number): void;
  rotatePage(pageId: string): void;
  /** Returns the function that undoes the removal. */
  removePage(pageId: string): () => void;
  /** Returns the function that undoes the removal. */
  removeCover(): () => void;
}

// Adjustments and edits are parsed on entry: one invalid value would make the saved draft unreadable.
export function createPageActions(store: DraftStore, files: LocalFileStore): PageActions {
  async function importPhoto(uri: string, adjustment: PhotoAdjustment): Promise<DraftSource> {
    return {
      kind: 'photo',
      id: randomUUID(),
      isCounted: true,
      adjustment: photoAdjustmentSchema.parse(adjustment),
      file: await importDraftFile(files, uri),
      previewFileId: null,
    };
  }

  async function writePreview(previewPng: Uint8Array): Promise<string> {
    const fileId = randomUUID();
    await files.writeFile(fileId, previewPng);
    return fileId;
  }

  return {
    async addPhoto(uri, adjustment) {
      const photo = await importPhoto(uri, adjustment);
      changeDraft(store, (draft) => requireWithinLimits(pageChanges.addSource(draft, photo)));
      return photo.id;
    },

    async replacePhoto(pageId, uri, adjustment) {
      const photo = await importPhoto(uri, adjustment);
      changeDraft(store, (draft) => {
        const source = findPageSource(draft, pageId);
        if (!source) return draft;
        const resetDraft = pageChanges.resetPage(draft, pageId);
        return requireWithinLimits(pageChanges.replaceSource(resetDraft, source.id, photo));
      });
    },

    async adjustPhoto(pageId, unparsedAdjustment, previewPng) {
      const adjustment = photoAdjustmentSchema.parse(unparsedAdjustment);
      const previewFileId = previewPng ? await writePreview(previewPng) : null;
      changeDraft(store, (draft) => {
        const source = findPageSource(draft, pageId);
        if (!source || !('file' in source)) return draft;
        const isUnchanged =
          source.kind === 'photo' &&
          JSON.stringify(source.adjustment) === JSON.stringify(adjustment);
        const { file } = source;
        const photo: DraftSource = isUnchanged
          ? { ...source, previewFileId: previewFileId ?? source.previewFileId }
          : { kind: 'photo', id: randomUUID(), isCounted: true, file, adjustment, previewFileId };
        return pageChanges.replaceSource(draft, source.id, photo);
      });
    },

    async setPageEdit(pageId, input) {
      const edit = input?.items.length
        ? pageEditSchema.omit({ rotation: true }).parse({
            items: input.items,
            overlay: await importDraftFile(files, input.overlayUri),
          })
        : null;
      changeDraft(store, (draft) => pageChanges.setPageEdit(draft, pageId, edit));
    },

    setPageText(pageId, text) {
      changeDraft(store, (draft) => pageChanges.setPageText(draft, pageId, randomUUID(), text));
    },

    movePage(pageId, toIndex) {
      changeDraft(store, (draft) => pageChanges.movePage(draft, pageId, toIndex));
    },

    rotatePage(pageId) {
      changeDraft(store, (draft) => pageChanges.rotatePage(draft, pageId));
    },

    removePage(pageId) {
      const previous = store.getState().draft;
      changeDraft(store, (draft) => pageChanges.removePage(draft, pageId));
      return () => changeDraft(store, (draft) => pageChanges.restorePage(draft, previous, pageId));
    },

    removeCover() {
      const { id } = store.getState().draft;
      changeDraft(store, (draft) => ({ ...draft, hasCover: false }));
      return () =>
        changeDraft(store, (draft) => (draft.id === id ? { ...draft, hasCover: true } : draft));
    },
  };
}
