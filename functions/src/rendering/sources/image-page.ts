import type { PhotoAdjustment } from '@/domain/models/page-source';
import type { Rotation } from '@/domain/models/primitives';
import { binarizeDocument } from '@/imaging/document/binarize-document';
import { type GreyImage, type Size, rotateImage } from '@/imaging/image';
import { estimateAspectRatio } from '@/imaging/perspective';
import { type Corners, convertToPixels, getQuadSize, isConvexQuad } from '@/imaging/quad';
import { scanPage } from '@/imaging/scan-page';

import { placeOnPage, planPlacement } from '../page-layout';
import { MAX_IMAGE_PIXELS } from '../render-limits';
import { decodeImage, decodePhoto, readImageSize } from './image-decoder';

const MAX_DECODED_PIXELS = 13_000_000;
/** Spare resolution that offsets the blur of the warp's interpolation. */
const WARP_OVERSAMPLING = 1.25;

/** Returns the smallest size at which the photo still has a pixel for each pixel of the page. */
function getDecodeSize(photoSize: Size, corners: Corners | null, pageSize: Size): Size {
  if (!corners || !isConvexQuad(corners)) return pageSize;
  const quadSize = getQuadSize(convertToPixels(corners, photoSize));
  const pageScale = Math.max(pageSize.width / quadSize.width, pageSize.height / quadSize.height);
  const maxScale = Math.sqrt(MAX_DECODED_PIXELS / (photoSize.width * photoSize.height));
  const scale = Math.min(1, maxScale, pageScale * WARP_OVERSAMPLING);
  return { width: Math.ceil(photoSize.width * scale), height: Math.ceil(photoSize.height * scale) };
}

/** Renders an attached JPEG or PNG whole. */
export async function renderImagePage(bytes: Uint8Array, rotation: Rotation): Promise<GreyImage> {
  const { width, height } = await readImageSize(bytes, MAX_IMAGE_PIXELS);
  const { unrotatedSize, quarterTurns } = planPlacement(width / height, rotation);
  const image = await decodeImage(bytes, unrotatedSize);
  return binarizeDocument(placeOnPage(rotateImage(image, quarterTurns)));
}

/** Renders a photo of paper with the crop and filter chosen in the scanner. */
export async function renderPhotoPage(
  bytes: Uint8Array,
  adjustment: PhotoAdjustment,
  rotation: Rotation,
): Promise<GreyImage> {
  const photoSize = await readImageSize(bytes, MAX_IMAGE_PIXELS);
  const aspectRatio = estimateAspectRatio(adjustment.corners, photoSize);
  const { unrotatedSize: size, quarterTurns } = planPlacement(
    aspectRatio,
    rotation,
    adjustment.uprightRotation,
  );
  const photo = await decodePhoto(bytes, getDecodeSize(photoSize, adjustment.corners, size));
  return placeOnPage(rotateImage(scanPage(photo, { ...adjustment, size }), quarterTurns));
}
