import { Platform } from 'react-native';

import type { PhotoAdjustment } from '@/domain/models/page-source';
import { isPageBlurred } from '@/imaging/blur';
import { DETECTION_LENGTH, detectPage } from '@/imaging/detect-page';
import { type GreyImage, type RgbaImage, convertToGrey, rotateImage } from '@/imaging/image';
import { flattenLighting } from '@/imaging/lighting';
import { estimateAspectRatio, warpPage } from '@/imaging/perspective';
import type { Corners } from '@/imaging/quad';
import { fitSize } from '@/imaging/resize';
import { applyFilter } from '@/imaging/scan-page';

import { photoCodec } from './photo-codec';

// These are the stages of the server's `scanPage`, run on a smaller copy of the photo.

/** The preview's longer side in pixels. Browsers compile JavaScript, and phones interpret it. */
const PREVIEW_LENGTH = Platform.OS === 'web' ? 1500 : 900;
/** A page spans about three quarters of its photo. */
const WORKING_COPY_LENGTH = (PREVIEW_LENGTH * 4) / 3;

/** Lets pending touches and renders run before `stage` blocks the JavaScript thread. */
async function runStage<Result>(stage: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve));
  return stage();
}

async function readPixels(uri: string, maxLength: number): Promise<RgbaImage> {
  const bitmap = await photoCodec.decodePhoto(uri, maxLength);
  return bitmap.readPixels().finally(() => bitmap.release());
}

export interface PhotoOutline {
  /** The photo's width over its height. */
  aspectRatio: number;
  /** Null when the photo shows no clear page. */
  corners: Corners | null;
}

export async function findPhotoOutline(uri: string): Promise<PhotoOutline> {
  const photo = await readPixels(uri, DETECTION_LENGTH);
  return {
    aspectRatio: photo.width / photo.height,
    corners: await runStage(() => detectPage(photo)),
  };
}

export async function loadWorkingCopy(uri: string): Promise<GreyImage> {
  const pixels = await readPixels(uri, WORKING_COPY_LENGTH);
  return runStage(() => convertToGrey(pixels));
}

export interface StraightPage {
  /** Cropped and evenly lit, but not yet filtered or turned. */
  image: GreyImage;
  isBlurred: boolean;
}

export async function straightenPage(
  photo: GreyImage,
  corners: Corners | null,
): Promise<StraightPage> {
  const bounds = { width: PREVIEW_LENGTH, height: PREVIEW_LENGTH };
  const size = fitSize(estimateAspectRatio(corners, photo), bounds);
  const page = await runStage(() => warpPage(photo, corners, size));
  return {
    isBlurred: await runStage(() => isPageBlurred(page)),
    image: await runStage(() => flattenLighting(page)),
  };
}

/** Applies the filter, the darkness and the user's turn. */
export async function finishPage(
  { image }: StraightPage,
  adjustment: PhotoAdjustment,
): Promise<GreyImage> {
  const page = await runStage(() => applyFilter(image, adjustment));
  return runStage(() => rotateImage(page, (adjustment.uprightRotation ?? 0) / 90));
}

/** Encodes the draft's preview. Like the server, it turns a landscape page anticlockwise. */
export function encodeDraftPreview(page: GreyImage): Promise<Uint8Array> {
  return photoCodec.encodePng(page.width > page.height ? rotateImage(page, -1) : page);
}
