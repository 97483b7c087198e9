import type { GreyImage } from './image';
import { erodeImage } from './morphology';

const MIN_INK_CONTRAST = 45;

/** Binarizes a page whose paper is white. `darkness` runs from -1 to 1. */
export function thresholdPage(page: GreyImage, darkness: number): GreyImage {
  const radius = Math.ceil(Math.max(page.width, page.height) / 200);
  const ink = erodeImage(page, radius).pixels;
  const pixels = page.pixels.map((level, index) => {
    const contrast = Math.max(MIN_INK_CONTRAST, (255 - ink[index]) * 0.42);
    return level < 255 - contrast * (1 - darkness / 2) ? 0 : 255;
  });
  return { ...page, pixels };
}
