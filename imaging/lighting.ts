import type { GreyImage } from './image';
import { closeImage } from './morphology';
import { resizeImage, shrinkImage } from './resize';

const GRID_LENGTH = 300;
const STROKE_RADIUS = 3;
const FILL_RADIUS = 40;
const MAX_FILL_REFLECTANCE = 0.45;

function estimatePaper(page: GreyImage): GreyImage {
  const cellSize = Math.round(Math.max(page.width, page.height) / GRID_LENGTH);
  const paper = closeImage(shrinkImage(page, cellSize), STROKE_RADIUS);
  const surround = closeImage(paper, FILL_RADIUS).pixels;
  const pixels = paper.pixels.map((level, index) =>
    level < surround[index] * MAX_FILL_REFLECTANCE ? surround[index] : level,
  );
  return resizeImage({ ...paper, pixels }, page);
}

/** Divides by the brightness of the bare paper, which removes shadows and the paper's tint. */
export function flattenLighting(page: GreyImage): GreyImage {
  const { width, height, pixels: source } = page;
  const paper = estimatePaper(page).pixels;
  const pixels = new Uint8Array(source.length);
  for (let index = source.length - 1; index >= 0; index--) {
    const level = source[index];
    const paperLevel = paper[index];
    pixels[index] = level < paperLevel ? (level * 255) / paperLevel : 255;
  }
  return { width, height, pixels };
}
