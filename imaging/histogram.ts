import { type GreyImage, createGreyImage } from './image';
import { resizeImage } from './resize';

/** Returns the level below which `fraction` of `levels` lie, or 0 if there are none. */
export function getPercentile(levels: ArrayLike<number>, fraction: number): number {
  const counts = new Uint32Array(256);
  for (let index = levels.length - 1; index >= 0; index--) counts[levels[index]]++;
  let remainingCount = levels.length * fraction;
  return counts.findIndex((count) => (remainingCount -= count) <= 0);
}

/** Returns, for each pixel, the percentile of about `blockSize` squared pixels around it. */
export function getLocalPercentiles(
  image: GreyImage,
  blockSize: number,
  fraction: number,
): GreyImage {
  const { width, height, pixels } = image;
  const blocks = createGreyImage({
    width: Math.ceil(width / blockSize),
    height: Math.ceil(height / blockSize),
  });
  const blockWidth = Math.floor(width / blocks.width);
  const blockHeight = Math.floor(height / blocks.height);
  const levels = new Uint8Array(blockWidth * blockHeight);
  for (let index = 0; index < blocks.pixels.length; index++) {
    const left = Math.floor(((index % blocks.width) * width) / blocks.width);
    const top = Math.floor((Math.floor(index / blocks.width) * height) / blocks.height);
    for (let row = 0; row < blockHeight; row++) {
      const offset = (top + row) * width + left;
      levels.set(pixels.subarray(offset, offset + blockWidth), row * blockWidth);
    }
    blocks.pixels[index] = getPercentile(levels, fraction);
  }
  return resizeImage(blocks, image);
}
