import { type GreyImage, type Size, WHITE } from '../image';
import type { Region } from './regions';

/** Pixels between samples: about 1 mm. Layout analysis reads only these samples. */
const SAMPLE_STEP = 8;

/** Samples that are connected through their sides. */
export interface Component {
  sampleIndexes: Int32Array;
  /** In samples. */
  bounds: Region;
}

export interface ComponentRule {
  minSampleCount: number;
  isSeed(index: number): boolean;
  isMember(index: number, seedIndex: number): boolean;
}

/** Returns every SAMPLE_STEP-th pixel of every SAMPLE_STEP-th row, without averaging. */
export function samplePixels(image: GreyImage): GreyImage {
  const width = Math.ceil(image.width / SAMPLE_STEP);
  const height = Math.ceil(image.height / SAMPLE_STEP);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = image.pixels[(y * image.width + x) * SAMPLE_STEP];
    }
  }
  return { width, height, pixels };
}

function getBounds(sampleIndexes: Int32Array, width: number): Region {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const index of sampleIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** A white sample is never a seed, which spares `rule` most of a page. */
export function findComponents(
  { width, height, pixels }: GreyImage,
  rule: ComponentRule,
): Component[] {
  const sampleCount = width * height;
  const isVisited = new Uint8Array(sampleCount);
  const queue = new Int32Array(sampleCount);
  let queueLength = 0;
  const components: Component[] = [];

  function enqueueMember(index: number, seedIndex: number): void {
    if (isVisited[index] || !rule.isMember(index, seedIndex)) return;
    isVisited[index] = 1;
    queue[queueLength++] = index;
  }

  for (let seedIndex = 0; seedIndex < sampleCount; seedIndex++) {
    if (pixels[seedIndex] === WHITE || isVisited[seedIndex] || !rule.isSeed(seedIndex)) continue;
    const queueStart = queueLength;
    enqueueMember(seedIndex, seedIndex);
    for (let position = queueStart; position < queueLength; position++) {
      const index = queue[position];
      if (index % width > 0) enqueueMember(index - 1, seedIndex);
      if (index % width < width - 1) enqueueMember(index + 1, seedIndex);
      if (index >= width) enqueueMember(index - width, seedIndex);
      if (index + width < sampleCount) enqueueMember(index + width, seedIndex);
    }
    if (queueLength - queueStart < rule.minSampleCount) continue;
    const sampleIndexes = queue.subarray(queueStart, queueLength);
    components.push({ sampleIndexes, bounds: getBounds(sampleIndexes, width) });
  }
  return components;
}

/** Returns the pixels of `image` that lie short of the samples just outside `bounds`. */
export function convertToPixelRegion(bounds: Region, image: Size): Region {
  const left = Math.max(0, (bounds.left - 1) * SAMPLE_STEP + 1);
  const top = Math.max(0, (bounds.top - 1) * SAMPLE_STEP + 1);
  const right = Math.min(image.width, (bounds.left + bounds.width) * SAMPLE_STEP);
  const bottom = Math.min(image.height, (bounds.top + bounds.height) * SAMPLE_STEP);
  return { left, top, width: right - left, height: bottom - top };
}
