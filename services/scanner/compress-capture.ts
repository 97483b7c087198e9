import { MAX_FAX_BYTES, MAX_PAGE_COUNT } from '@/domain/limits';

import { photoCodec } from './photo-codec';

/** A page that spans 82% of this length has a pixel for each of the fax's 2292 rows. */
const CAPTURE_LENGTH = 2800;
const TARGET_BYTE_COUNT = MAX_FAX_BYTES / MAX_PAGE_COUNT;
const PREFERRED_QUALITIES = [0.75, 0.55];
/** Below this, JPEG artefacts would show in small print. */
const MIN_QUALITY = 0.4;

/**
 * Returns the URI of a temporary, upright JPEG of the photo. Where MIN_QUALITY allows, it is small
 * enough for a fax of MAX_PAGE_COUNT such pages.
 */
export async function compressCapture(cameraUri: string): Promise<string> {
  const bitmap = await photoCodec.decodePhoto(cameraUri, CAPTURE_LENGTH);
  try {
    for (const quality of PREFERRED_QUALITIES) {
      const { uri, byteCount } = await bitmap.saveJpeg(quality);
      if (byteCount <= TARGET_BYTE_COUNT) return uri;
      photoCodec.deleteTemporaryFile(uri);
    }
    return (await bitmap.saveJpeg(MIN_QUALITY)).uri;
  } finally {
    bitmap.release();
  }
}
