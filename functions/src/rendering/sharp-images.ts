import sharp, { type Sharp } from 'sharp';

import type { GreyImage, Size } from '@/imaging/image';

import { buildFaxTiff } from './formats/tiff-writer';

// No operation is ever repeated, so the cache of libvips would only hold memory.
sharp.cache(false);

export function openPage(data: Uint8Array): Sharp {
  return sharp(buildFaxTiff([data]));
}

/** Runs `pipeline` and returns its output on white paper. */
export async function readGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, pixels };
}

export function decodePage(data: Uint8Array): Promise<GreyImage> {
  return readGreyImage(openPage(data));
}

/** Stretches `image` to `size` with a Lanczos filter, which keeps thin strokes sharp. */
export function resampleImage(
  { width, height, pixels }: GreyImage,
  size: Size,
): Promise<GreyImage> {
  const pipeline = sharp(pixels, { raw: { width, height, channels: 1 } });
  return readGreyImage(pipeline.resize({ ...size, fit: 'fill' }));
}
