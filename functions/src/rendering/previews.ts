// These decode only data that the server encoded, so they need no worker and wait for no render.
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';

import { openPage } from './sharp-images';

/** A 120-point tile at a pixel ratio of 3. */
const THUMBNAIL_WIDTH = 360;
const THUMBNAIL_HEIGHT = Math.round(THUMBNAIL_WIDTH / FAX_PAGE_ASPECT_RATIO);

/** Returns the exact pixels of a page as a 1-bit PNG. */
export function createPageImage(data: Uint8Array): Promise<Buffer> {
  return openPage(data).toColourspace('b-w').png({ palette: false, colours: 2 }).toBuffer();
}

/** Returns a small, anti-aliased PNG with square pixels. */
export function createPageThumbnail(data: Uint8Array): Promise<Buffer> {
  return openPage(data)
    .resize(THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT, { fit: 'fill' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
