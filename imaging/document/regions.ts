import { BLACK, type GreyImage, type Size } from '../image';

export interface Position {
  left: number;
  top: number;
}

export interface Region extends Position, Size {}

/** Returns a view, not a copy, of the rows from `top` up to but excluding `bottom`. */
export function sliceRows({ width, pixels }: GreyImage, top: number, bottom: number): GreyImage {
  return { width, height: bottom - top, pixels: pixels.subarray(top * width, bottom * width) };
}

/** Copies `source` into `target`. What falls outside `target` is dropped. */
export function pasteImage(target: GreyImage, source: GreyImage, { left, top }: Position): void {
  const startX = Math.max(0, -left);
  const endX = Math.min(source.width, target.width - left);
  const endY = Math.min(source.height, target.height - top);
  for (let y = Math.max(0, -top); y < endY; y++) {
    const row = source.pixels.subarray(y * source.width + startX, y * source.width + endX);
    target.pixels.set(row, (top + y) * target.width + left + startX);
  }
}

export function cropImage(image: GreyImage, { left, top, width, height }: Region): GreyImage {
  const crop = { width, height, pixels: new Uint8Array(width * height) };
  pasteImage(crop, image, { left: -left, top: -top });
  return crop;
}

export function fillRegion(image: GreyImage, region: Region, level: number): void {
  for (let y = region.top; y < region.top + region.height; y++) {
    const offset = y * image.width + region.left;
    image.pixels.fill(level, offset, offset + region.width);
  }
}

export function countBlackPixels(image: GreyImage, region: Region): number {
  let count = 0;
  for (let y = region.top; y < region.top + region.height; y++) {
    const offset = y * image.width + region.left;
    for (let x = 0; x < region.width; x++) if (image.pixels[offset + x] === BLACK) count++;
  }
  return count;
}
