import fc from 'fast-check';
import sharp from 'sharp';

import { type GreyImage, type RgbaImage, type Size, convertToGrey } from '@/imaging/image';

export const PROPERTY_OPTIONS = { seed: 1728, numRuns: 100 };

export interface Box extends Size {
  left: number;
  top: number;
}

export const greyImageArbitrary = fc
  .record({ width: fc.integer({ min: 1, max: 24 }), height: fc.integer({ min: 1, max: 24 }) })
  .chain(({ width, height }) =>
    fc
      .uint8Array({ minLength: width * height, maxLength: width * height })
      .map((pixels) => ({ width, height, pixels })),
  );

export function drawBox({ left, top, width, height }: Box, fill: string, opacity = 1): string {
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;
}

/** Fills `box` with rows of letter-like strokes, which need no font. One unit is a millimetre. */
export function drawPrint({ left, top, width, height }: Box, colour = '#222'): string {
  let path = '';
  for (let row = 0; row * 6 + 3 <= height; row++) {
    for (let column = 0; column * 3 + 2 <= width; column++) {
      const isSpace = (column + row * 3) % 7 === 6;
      if (!isSpace) path += `M${left + column * 3} ${top + row * 6}v3h1.6v-2`;
    }
  }
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="0.5"/>`;
}

/** `deviation` is one sigma, or the horizontal and the vertical one. */
export function blurShape(shape: string, deviation: string): string {
  return `<filter id="blur"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#blur)">${shape}</g>`;
}

export interface Camera {
  /** Pixels for each SVG unit. */
  scale?: number;
  /** The sigma of the lens blur, in SVG units. */
  blur?: number;
  /** The peak sensor noise, in grey levels. */
  noise?: number;
}

/** Renders SVG `shapes` as a camera would see them, with deterministic noise. */
export async function renderPhoto(
  size: Size,
  shapes: string[],
  { scale = 1, blur = 0.1, noise = 4 }: Camera = {},
): Promise<RgbaImage> {
  const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
  const svg = `<svg width="${width}" height="${height}"><g transform="scale(${scale})">${shapes.join('')}</g></svg>`;
  const pixels = new Uint8ClampedArray(
    await sharp(Buffer.from(svg))
      .blur(Math.max(0.3, blur * scale))
      .raw()
      .toBuffer(),
  );
  for (let index = 0, state = 1; index < pixels.length; index++) {
    state = (state * 16807) % 2147483647;
    pixels[index] += ((2 * state) / 2147483647 - 1) * noise;
  }
  return { width, height, pixels };
}

export const A4_BOX: Box = { left: 0, top: 0, width: 210, height: 297 };

/** Renders an A4 sheet that fills the frame, in grey, at 4 pixels a millimetre by default. */
export async function renderSheetPhoto(
  paperColour: string,
  shapes: string[],
  camera: Camera = {},
): Promise<GreyImage> {
  return convertToGrey(
    await renderPhoto(A4_BOX, [drawBox(A4_BOX, paperColour), ...shapes], { scale: 4, ...camera }),
  );
}

/** Returns the darkness, from 0 to 1, of `box` (in millimetres) on an A4 `page`. */
export function measureInkShare(page: GreyImage, box: Box): number {
  const convertToPixel = (millimetres: number) =>
    Math.round((millimetres * page.width) / A4_BOX.width);
  const [left, right] = [box.left, box.left + box.width].map(convertToPixel);
  const [top, bottom] = [box.top, box.top + box.height].map(convertToPixel);
  let sum = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) sum += page.pixels[y * page.width + x];
  }
  return 1 - sum / (255 * (right - left) * (bottom - top));
}
