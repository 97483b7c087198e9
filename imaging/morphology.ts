import type { GreyImage } from './image';

/** XOR with 255 inverts a level, so one routine finds maxima and minima with no extra pass. */
const MAXIMUM_MASK = 0;
const MINIMUM_MASK = 255;

/**
 * Takes the extreme within `radius` pixels along each row, and transposes the result so that a
 * second call covers the columns. The window is rescanned only when its extreme slides out.
 */
function filterRowsAndTranspose(image: GreyImage, radius: number, mask: number): GreyImage {
  const { width, height, pixels: source } = image;
  const pixels = new Uint8Array(source.length);
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width;
    let next = y * width;
    let extreme = 0;
    let expiry = -1;
    for (let centre = next, index = y; centre < rowEnd; centre++, index += height) {
      if (centre === expiry) {
        extreme = 0;
        next = centre - radius;
      }
      for (const last = centre + radius; next <= last && next < rowEnd; next++) {
        const level = source[next] ^ mask;
        if (level < extreme) continue;
        extreme = level;
        expiry = next + radius + 1;
      }
      pixels[index] = extreme ^ mask;
    }
  }
  return { width: height, height: width, pixels };
}

/** Replaces each pixel with the maximum within `radiusX` columns and `radiusY` rows of it. */
export function dilateImage(
  image: GreyImage,
  radiusX: number,
  radiusY: number = radiusX,
): GreyImage {
  const transposed = filterRowsAndTranspose(image, radiusX, MAXIMUM_MASK);
  return filterRowsAndTranspose(transposed, radiusY, MAXIMUM_MASK);
}

/** Replaces each pixel with the minimum within `radiusX` columns and `radiusY` rows of it. */
export function erodeImage(
  image: GreyImage,
  radiusX: number,
  radiusY: number = radiusX,
): GreyImage {
  const transposed = filterRowsAndTranspose(image, radiusX, MINIMUM_MASK);
  return filterRowsAndTranspose(transposed, radiusY, MINIMUM_MASK);
}

/** Erases dark marks up to `2 * radius` pixels wide, and leaves all other edges where they are. */
export function closeImage(image: GreyImage, radius: number): GreyImage {
  return erodeImage(dilateImage(image, radius), radius);
}

function shrinkToExtremes(image: GreyImage, factor: number, mask: number): GreyImage {
  const { width: sourceWidth, height: sourceHeight, pixels: source } = image;
  const width = Math.ceil(sourceWidth / factor);
  const height = Math.ceil(sourceHeight / factor);
  const pixels = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const startOffset = y * factor * sourceWidth;
    const endOffset = Math.min(startOffset + factor * sourceWidth, source.length);
    for (let x = 0; x < sourceWidth; index++) {
      let extreme = 0;
      for (const right = x + factor; x < right && x < sourceWidth; x++) {
        for (let offset = startOffset + x; offset < endOffset; offset += sourceWidth) {
          const level = source[offset] ^ mask;
          if (level > extreme) extreme = level;
        }
      }
      pixels[index] = extreme ^ mask;
    }
  }
  return { width, height, pixels };
}

/** Shrinks by `factor`, keeping the darkest pixel of each block. */
export function shrinkToMinima(image: GreyImage, factor: number): GreyImage {
  return shrinkToExtremes(image, factor, MINIMUM_MASK);
}

/** Shrinks by `factor`, keeping the lightest pixel of each block. */
export function shrinkToMaxima(image: GreyImage, factor: number): GreyImage {
  return shrinkToExtremes(image, factor, MAXIMUM_MASK);
}
