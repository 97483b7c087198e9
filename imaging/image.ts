export interface Size {
  width: number;
  height: number;
}

/** One byte a pixel in row-major order. A bilevel image holds only BLACK and WHITE. */
export interface GreyImage extends Size {
  pixels: Uint8Array;
}

/** Four bytes a pixel in row-major order. Alpha is ignored, since photos are opaque. */
export interface RgbaImage extends Size {
  pixels: Uint8Array | Uint8ClampedArray;
}

export const BLACK = 0;
export const WHITE = 255;

export function createGreyImage({ width, height }: Size, level: number = BLACK): GreyImage {
  return { width, height, pixels: new Uint8Array(width * height).fill(level) };
}

/**
 * Converts to a grey in which coloured ink stays dark. Red and blue inks both absorb green, and
 * blue and green inks absorb red. The blue channel is left out, since tan paper and yellow
 * highlighter are dark in it.
 */
export function convertToGrey({ width, height, pixels: rgba }: RgbaImage): GreyImage {
  const pixelCount = width * height;
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const red = rgba[offset];
    const green = rgba[offset + 1];
    pixels[index] = red < green ? (red + green) >> 1 : green;
  }
  return { width, height, pixels };
}

/** Applies `transform` to each pixel's level through a lookup table, clamping the result. */
export function mapLevels(
  { width, height, pixels: source }: GreyImage,
  transform: (level: number) => number,
): GreyImage {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, level) => transform(level));
  const pixels = new Uint8Array(source.length);
  for (let index = source.length - 1; index >= 0; index--) pixels[index] = table[source[index]];
  return { width, height, pixels };
}

/** Rotates clockwise by `quarterTurns`, which may be any integer. */
export function rotateImage(image: GreyImage, quarterTurns: number): GreyImage {
  const turnCount = ((quarterTurns % 4) + 4) % 4;
  if (turnCount === 0) return image;

  const source = image.pixels;
  const { origin, stepX, stepY } = [
    { origin: source.length - image.width, stepX: -image.width, stepY: 1 },
    { origin: source.length - 1, stepX: -1, stepY: -image.width },
    { origin: image.width - 1, stepX: image.width, stepY: -1 },
  ][turnCount - 1];
  const width = turnCount === 2 ? image.width : image.height;
  const height = turnCount === 2 ? image.height : image.width;
  const pixels = new Uint8Array(source.length);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0, offset = origin + y * stepY; x < width; x++, offset += stepX) {
      pixels[index++] = source[offset];
    }
  }
  return { width, height, pixels };
}
