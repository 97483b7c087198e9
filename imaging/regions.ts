import type { GreyImage, Size } from './image';

/** Calls `visit` with the index of each of the up to four pixels that share a side with `index`. */
export function visitNeighbours(
  { width, height }: Size,
  index: number,
  visit: (neighbour: number) => void,
): void {
  const x = index % width;
  if (x > 0) visit(index - 1);
  if (x < width - 1) visit(index + 1);
  if (index >= width) visit(index - width);
  if (index < width * (height - 1)) visit(index + width);
}

/** Returns the pixel indices of each 4-connected region in which `mask` is 1. */
export function findRegions({ width, pixels: mask }: GreyImage): Int32Array[] {
  const pending = mask.slice();
  const lastRowStart = mask.length - width;
  let pixelCount = 0;
  for (let index = mask.length - 1; index >= 0; index--) pixelCount += mask[index];
  // The regions are consecutive slices of one breadth-first queue.
  const queue = new Int32Array(pixelCount);
  let queueLength = 0;
  const enqueuePixel = (index: number): void => {
    pending[index] = 0;
    queue[queueLength++] = index;
  };

  const regions: Int32Array[] = [];
  for (let seed = pending.indexOf(1); seed >= 0; seed = pending.indexOf(1, seed)) {
    const regionStart = queueLength;
    enqueuePixel(seed);
    for (let next = regionStart; next < queueLength; next++) {
      const index = queue[next];
      const x = index % width;
      if (x > 0 && pending[index - 1]) enqueuePixel(index - 1);
      if (x < width - 1 && pending[index + 1]) enqueuePixel(index + 1);
      if (index >= width && pending[index - width]) enqueuePixel(index - width);
      if (index < lastRowStart && pending[index + width]) enqueuePixel(index + width);
    }
    regions.push(queue.subarray(regionStart, queueLength));
  }
  return regions;
}

/**
 * Raises each dark area to the level around it, unless it comes within `margin` pixels of the
 * border. This is a priority flood inwards from that margin.
 */
export function fillHoles(image: GreyImage, margin: number): GreyImage {
  const { width, height, pixels: source } = image;
  const pixels = new Uint8Array(source.length);
  const isQueued = new Uint8Array(source.length);
  const queues = Array.from({ length: 256 }, (): number[] => []);
  let floodLevel = 0;
  const enqueuePixel = (index: number): void => {
    if (isQueued[index]) return;
    isQueued[index] = 1;
    pixels[index] = source[index] > floodLevel ? source[index] : floodLevel;
    queues[pixels[index]].push(index);
  };

  for (let y = 0; y < height; y++) {
    const isMarginRow = y < margin || y >= height - margin;
    for (let x = 0; x < width; x++) {
      if (isMarginRow || x < margin || x >= width - margin) enqueuePixel(y * width + x);
    }
  }
  for (; floodLevel < queues.length; floodLevel++) {
    const queue = queues[floodLevel];
    for (let next = 0; next < queue.length; next++)
      visitNeighbours(image, queue[next], enqueuePixel);
  }
  return { width, height, pixels };
}
