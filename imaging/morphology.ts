import { type GreyImage, mapLevels } from './image';

/**
 * Takes the maximum over `radius` pixels on both sides along each row, and transposes the result
 * so that a second call covers the columns. Van Herk's method: the cost is independent of `radius`.
 */
function dilateRowsAndTranspose(image: GreyImage, radius: number): GreyImage {
  const { width, height, pixels: source } = image;
  const windowLength = 2 * radius + 1;
  const paddedLength = Math.ceil((width + 2 * radius) / windowLength) * windowLength;
  const row = new Uint8Array(paddedLength);
  const prefixMaxima = new Uint8Array(paddedLength);
  const suffixMaxima = new Uint8Array(paddedLength);
  const pixels = new Uint8Array(source.length);
  for (let y = 0; y < height; y++) {
    row.set(source.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < paddedLength; start += windowLength) {
      let prefix = 0;
      let suffix = 0;
      for (let left = start, right = start + windowLength - 1; right >= start; left++, right--) {
        if (row[left] > prefix) prefix = row[left];
        if (row[right] > suffix) suffix = row[right];
        prefixMaxima[left] = prefix;
        suffixMaxima[right] = suffix;
      }
    }
    for (let x = 0, end = 2 * radius, index = y; x < width; x++, end++, index += height) {
      const suffix = suffixMaxima[x];
      const prefix = prefixMaxima[end];
      pixels[index] = suffix > prefix ? suffix : prefix;
    }
  }
  return { width: height, height: width, pixels };
}

function invertImage(image: GreyImage): GreyImage {
  return mapLevels(image, (level) => 255 - level);
}

/** Replaces each pixel with the maximum within `radiusX` columns and `radiusY` rows of it. */
export function dilateImage(
  image: GreyImage,
  radiusX: number,
  radiusY: number = radiusX,
): GreyImage {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(image, radiusX), radiusY);
}

/** Replaces each pixel with the minimum within `radiusX` columns and `radiusY` rows of it. */
export function erodeImage(
  image: GreyImage,
  radiusX: number,
  radiusY: number = radiusX,
): GreyImage {
  return invertImage(dilateImage(invertImage(image), radiusX, radiusY));
}

/** Erases dark marks up to `2 * radius` pixels wide, and leaves all other edges where they are. */
export function closeImage(image: GreyImage, radius: number): GreyImage {
  return erodeImage(dilateImage(image, radius), radius);
}

/** Shrinks by `factor`, keeping the darkest pixel of each block. */
export function shrinkToMinima(image: GreyImage, factor: number): GreyImage {
  const { width: sourceWidth, pixels: source } = image;
  const width = Math.ceil(sourceWidth / factor);
  const height = Math.ceil(image.height / factor);
  const pixels = new Uint8Array(width * height).fill(255);
  for (let y = 0, offset = 0; y < image.height; y++) {
    const rowEnd = offset + sourceWidth;
    for (let index = Math.floor(y / factor) * width; offset < rowEnd; index++) {
      const blockEnd = offset + factor < rowEnd ? offset + factor : rowEnd;
      let minimum = pixels[index];
      for (; offset < blockEnd; offset++) {
        const level = source[offset];
        if (level < minimum) minimum = level;
      }
      pixels[index] = minimum;
    }
  }
  return { width, height, pixels };
}

/** Shrinks by `factor`, keeping the lightest pixel of each block. */
export function shrinkToMaxima(image: GreyImage, factor: number): GreyImage {
  return invertImage(shrinkToMinima(invertImage(image), factor));
}
