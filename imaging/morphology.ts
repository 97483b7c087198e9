import type { GreyImage } from './image';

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

function invertImage({ width, height, pixels: source }: GreyImage): GreyImage {
  const pixels = new Uint8Array(source.length);
  for (let index = source.length - 1; index >= 0; index--) pixels[index] = 255 - source[index];
  return { width, height, pixels };
}

/** Replaces each pixel with the maximum of the square of `radius` around it. */
export function dilateImage(image: GreyImage, radius: number): GreyImage {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(image, radius), radius);
}

/** Replaces each pixel with the minimum of the square of `radius` around it. */
export function erodeImage(image: GreyImage, radius: number): GreyImage {
  return invertImage(dilateImage(invertImage(image), radius));
}

/** Erases dark marks up to `2 * radius` pixels wide, and leaves all other edges where they are. */
export function closeImage(image: GreyImage, radius: number): GreyImage {
  return erodeImage(dilateImage(image, radius), radius);
}
