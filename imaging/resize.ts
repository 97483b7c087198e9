import type { GreyImage, Size } from './image';

/** Returns the largest size with `aspectRatio` (width over height) that fits inside `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return {
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(width / aspectRatio)),
  };
}

/** Averages blocks of `factor` by `factor` pixels. Blocks at the far edges may be partial. */
export function shrinkImage(image: GreyImage, factor: number): GreyImage {
  if (factor <= 1) return image;

  const { width: sourceWidth, height: sourceHeight, pixels: source } = image;
  const width = Math.ceil(sourceWidth / factor);
  const height = Math.ceil(sourceHeight / factor);
  const pixels = new Uint8Array(width * height);
  for (let top = 0, index = 0; top < sourceHeight; top += factor) {
    const rowCount = Math.min(factor, sourceHeight - top);
    const endOffset = (top + rowCount) * sourceWidth;
    for (let left = 0; left < sourceWidth; left += factor) {
      const columnCount = left + factor > sourceWidth ? sourceWidth - left : factor;
      let sum = 0;
      for (let start = top * sourceWidth + left; start < endOffset; start += sourceWidth) {
        for (let offset = start, end = start + columnCount; offset < end; offset++) {
          sum += source[offset];
        }
      }
      pixels[index++] = sum / (rowCount * columnCount) + 0.5;
    }
  }
  return { width, height, pixels };
}

interface InterpolationTable {
  lowIndices: Int32Array;
  highIndices: Int32Array;
  /** The weight of the sample at the high index, out of 256. */
  weights: Int32Array;
}

function createInterpolationTable(
  sourceLength: number,
  length: number,
  scale: number,
): InterpolationTable {
  const lowIndices = new Int32Array(length);
  const highIndices = new Int32Array(length);
  const weights = new Int32Array(length);
  for (let index = 0; index < length; index++) {
    const position = Math.max(0, (index + 0.5) / scale - 0.5);
    lowIndices[index] = Math.floor(position);
    highIndices[index] = Math.min(lowIndices[index] + 1, sourceLength - 1);
    weights[index] = Math.round((position - lowIndices[index]) * 256);
  }
  return { lowIndices, highIndices, weights };
}

function interpolateWidth(image: GreyImage, width: number, scale: number): GreyImage {
  const { width: stride, height, pixels: source } = image;
  const end = source.length;
  const { lowIndices, highIndices, weights } = createInterpolationTable(image.width, width, scale);
  const pixels = new Uint8Array(width * height);
  // Column by column, so that the table is read once a column and not once a pixel.
  for (let x = 0; x < width; x++) {
    const weight = weights[x];
    const gap = highIndices[x] - lowIndices[x];
    for (let offset = lowIndices[x], index = x; offset < end; offset += stride, index += width) {
      const low = source[offset];
      pixels[index] = low + (((source[offset + gap] - low) * weight + 128) >> 8);
    }
  }
  return { width, height, pixels };
}

function interpolateHeight(image: GreyImage, height: number, scale: number): GreyImage {
  const { width, pixels: source } = image;
  const { lowIndices, highIndices, weights } = createInterpolationTable(
    image.height,
    height,
    scale,
  );
  const pixels = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const weight = weights[y];
    let lowOffset = lowIndices[y] * width;
    let highOffset = highIndices[y] * width;
    for (const end = index + width; index < end; index++) {
      const low = source[lowOffset++];
      pixels[index] = low + (((source[highOffset++] - low) * weight + 128) >> 8);
    }
  }
  return { width, height, pixels };
}

/** Resizes bilinearly, after block averaging where a reduction would otherwise skip pixels. */
export function resizeImage(image: GreyImage, size: Size): GreyImage {
  const factor = Math.floor(Math.min(image.width / size.width, image.height / size.height));
  const source = shrinkImage(image, factor);
  if (source.width === size.width && source.height === size.height) return source;
  const stretched = interpolateWidth(source, size.width, size.width / source.width);
  return interpolateHeight(stretched, size.height, size.height / source.height);
}

/** Interpolates `image`, which was shrunk by `factor`, back to its original `size`. */
export function enlargeImage(image: GreyImage, factor: number, size: Size): GreyImage {
  return interpolateHeight(interpolateWidth(image, size.width, factor), size.height, factor);
}
