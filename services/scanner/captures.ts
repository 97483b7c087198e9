import { findPageSource } from '@/domain/draft/draft';
import type { PhotoAdjustment } from '@/domain/models/page-source';

import type { DraftStore } from '../drafts/draft-store';
import type { PageActions } from '../drafts/page-actions';
import type { LocalFileStore } from '../files/local-file-store.types';
import { compressCapture } from './compress-capture';
import {
  encodeDraftPreview,
  findPhotoOutline,
  finishPage,
  loadWorkingCopy,
  straightenPage,
} from './page-preview';
import { photoCodec } from './photo-codec';

// A capture is stored, then cropped, then previewed. The draft can be sent after any of the steps.

export const INITIAL_ADJUSTMENT: PhotoAdjustment = {
  corners: null,
  filter: 'black_and_white',
  darkness: 0,
};

export interface CaptureContext {
  store: DraftStore;
  actions: PageActions;
  files: LocalFileStore;
}

/** Moves the camera's file into the draft, and resolves to its page's id. */
export async function storeCapture(
  { actions }: CaptureContext,
  cameraUri: string,
  retakePageId?: string,
): Promise<string> {
  const uri = await compressCapture(cameraUri).finally(() =>
    photoCodec.deleteTemporaryFile(cameraUri),
  );
  try {
    if (!retakePageId) return await actions.addPhoto(uri, INITIAL_ADJUSTMENT);
    await actions.replacePhoto(retakePageId, uri, INITIAL_ADJUSTMENT);
    return retakePageId;
  } finally {
    photoCodec.deleteTemporaryFile(uri);
  }
}

interface StoredPhoto {
  uri: string;
  sourceId: string;
  adjustment: PhotoAdjustment;
  /** False once the user has adjusted, retaken or removed the page. */
  isCurrent(): boolean;
}

async function findStoredPhoto(
  { store, files }: CaptureContext,
  pageId: string,
): Promise<StoredPhoto | null> {
  const source = findPageSource(store.getState().draft, pageId);
  if (source?.kind !== 'photo') return null;
  const uri = await files.getFileUri(source.file.id);
  const isCurrent = (): boolean => findPageSource(store.getState().draft, pageId)?.id === source.id;
  return uri ? { uri, sourceId: source.id, adjustment: source.adjustment, isCurrent } : null;
}

/** Sets the detected corners, unless the user has chosen some. */
export async function cropCapture(context: CaptureContext, pageId: string): Promise<void> {
  const photo = await findStoredPhoto(context, pageId);
  if (!photo || photo.adjustment.corners) return;
  const { corners } = await findPhotoOutline(photo.uri);
  if (photo.isCurrent())
    await context.actions.adjustPhoto(pageId, { ...photo.adjustment, corners });
}

export interface CaptureReview {
  /** Any later change of the photo gives it another source id, which ends the review's validity. */
  sourceId: string;
  isBlurred: boolean;
}

/** Stores the page's local preview. Resolves to null when the page has changed meanwhile. */
export async function previewCapture(
  context: CaptureContext,
  pageId: string,
): Promise<CaptureReview | null> {
  const photo = await findStoredPhoto(context, pageId);
  if (!photo) return null;
  const page = await straightenPage(await loadWorkingCopy(photo.uri), photo.adjustment.corners);
  const previewPng = await encodeDraftPreview(await finishPage(page, photo.adjustment));
  if (!photo.isCurrent()) return null;
  await context.actions.adjustPhoto(pageId, photo.adjustment, previewPng);
  return { sourceId: photo.sourceId, isBlurred: page.isBlurred };
}
