import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import type { Rotation } from '@/domain/models/primitives';
import { thresholdGraphics } from '@/imaging/document/threshold-graphics';
import { BLACK, type GreyImage, rotateImage } from '@/imaging/image';

import { FAX_PAGE_SIZE, placeOnPage, planPlacement } from '../page-layout';
import { MAX_OVERLAY_PIXELS } from '../render-limits';
import { decodePage, resampleImage } from '../sharp-images';
import { decodeImage, readImageSize } from './image-decoder';

/** Above the midpoint, so that thin anti-aliased strokes stay connected. */
const MAX_OVERLAY_INK_LEVEL = 150;

/** A half turn is lossless. A quarter turn shrinks the page to fit. */
export async function rotateStoredPage(data: Uint8Array, rotation: Rotation): Promise<GreyImage> {
  const page = await decodePage(data);
  const { unrotatedSize, quarterTurns } = planPlacement(FAX_PAGE_ASPECT_RATIO, rotation);
  if (quarterTurns % 2 === 0) return rotateImage(page, quarterTurns);
  const content = rotateImage(await resampleImage(page, unrotatedSize), quarterTurns);
  return thresholdGraphics(placeOnPage(content));
}

/** Blackens the pixels where the overlay is dark, and changes no others. */
export async function addOverlay(data: Uint8Array, overlayBytes: Uint8Array): Promise<GreyImage> {
  await readImageSize(overlayBytes, MAX_OVERLAY_PIXELS);
  const overlay = await decodeImage(overlayBytes, FAX_PAGE_SIZE);
  const page = await decodePage(data);
  for (let index = 0; index < page.pixels.length; index++) {
    if (overlay.pixels[index] <= MAX_OVERLAY_INK_LEVEL) page.pixels[index] = BLACK;
  }
  return page;
}
