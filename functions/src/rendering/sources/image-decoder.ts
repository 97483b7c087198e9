import sharp, { type Sharp } from 'sharp';

import { ApiError } from '@/domain/api/errors';
import { SECOND_MS } from '@/domain/limits';
import { type GreyImage, type Size, convertToGrey } from '@/imaging/image';

import { MAX_PROGRESSIVE_PIXELS, TASK_TIMEOUT_MS } from '../render-limits';
import { readGreyImage } from '../sharp-images';
import { detectFileFormat } from './file-format';

function throwDamagedFileError(error: Error): never {
  throw new ApiError('file_damaged', `The image could not be decoded: ${error.message}`);
}

function openImage(bytes: Uint8Array): Sharp {
  // Many phones write JPEGs that decode with a harmless warning. `readImageSize` limits pixels.
  const options = { autoOrient: true, failOn: 'error', limitInputPixels: false } as const;
  // Terminating a worker does not stop libvips, so it needs a timeout of its own.
  return sharp(bytes, options).timeout({ seconds: TASK_TIMEOUT_MS / SECOND_MS });
}

/** Validates an uploaded JPEG or PNG from its header, and returns its upright size. */
export async function readImageSize(bytes: Uint8Array, maxPixelCount: number): Promise<Size> {
  await detectFileFormat(bytes, ['image']);
  const { autoOrient: size, isProgressive } = await openImage(bytes)
    .metadata()
    .catch(throwDamagedFileError);
  const pixelLimit = Math.min(maxPixelCount, isProgressive ? MAX_PROGRESSIVE_PIXELS : Infinity);
  if (size.width * size.height > pixelLimit) {
    throw new ApiError(
      'too_many_pixels',
      `The image is ${size.width} x ${size.height}; the limit is ${pixelLimit} pixels`,
      { maxMegapixels: pixelLimit / 1e6 },
    );
  }
  return size;
}

/** Decodes to luminance, upright and stretched to `size`. */
export function decodeImage(bytes: Uint8Array, size: Size): Promise<GreyImage> {
  const pipeline = openImage(bytes).resize({ ...size, fit: 'fill' });
  return readGreyImage(pipeline).catch(throwDamagedFileError);
}

/** Like `decodeImage`, but with the scanner's conversion to grey, so that its preview holds. */
export async function decodePhoto(bytes: Uint8Array, size: Size): Promise<GreyImage> {
  const pixels = await openImage(bytes)
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(throwDamagedFileError);
  return convertToGrey({ ...size, pixels });
}
