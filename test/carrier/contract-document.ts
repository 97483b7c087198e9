import { createHash } from 'node:crypto';

import sharp from 'sharp';

const WIDTH = 1728;
const HEIGHT = 2292;
const MM_PER_INCH = 25.4;

/** Noise does not compress, so `noiseRowCount` sets the page's time on the line. */
function createPagePixels(noiseRowCount: number) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT, 255);
  const noise = createHash('shake256', { outputLength: WIDTH * noiseRowCount }).digest();
  // The noise starts in the first row, where an overlaid header line would change it.
  pixels.set(noise.map((byte) => (byte < 128 ? 0 : 255)));
  return pixels;
}

/** At 14,400 bit/s, page 1 takes about 2 s and page 2 about 15 s. */
export const CONTRACT_PAGES = [createPagePixels(4), createPagePixels(56)];

export function createContractTiff() {
  const height = HEIGHT * CONTRACT_PAGES.length;
  return sharp(Buffer.concat(CONTRACT_PAGES), {
    raw: { width: WIDTH, height, pageHeight: HEIGHT, channels: 1 },
  })
    .toColourspace('b-w')
    .tiff({
      compression: 'ccittfax4',
      bitdepth: 1,
      miniswhite: true,
      xres: 204 / MM_PER_INCH,
      yres: 196 / MM_PER_INCH,
    })
    .toBuffer();
}

/** Decodes a received page, without the rows that the carrier added above it for the header. */
export async function decodePageBody(tiff: Uint8Array, pageIndex: number) {
  const pixels = await sharp(tiff, { page: pageIndex }).toColourspace('b-w').raw().toBuffer();
  return pixels.subarray(-WIDTH * HEIGHT);
}
