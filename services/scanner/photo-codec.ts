import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { decode, encode } from 'fast-png';

import type { RgbaImage, Size } from '@/imaging/image';

import { limitSize } from './limit-size';
import type { Bitmap, PhotoCodec } from './photo-codec.types';

/** Pixels reach JavaScript as PNG strips of about this size, each quick enough to decode at once. */
const STRIP_PIXEL_COUNT = 80_000;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function resizeImage(image: ImageRef, size: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(image);
  // Android samples bilinearly, which skips thin strokes in a reduction by more than half.
  for (let width = image.width / 2; width > size.width; width /= 2) {
    context.resize({ width: Math.round(width) });
  }
  return renderImage(context.resize(size));
}

/** Decodes onto white. Android omits the alpha of an opaque image, and iOS may write 16 bits. */
function decodePngInto(png: Uint8Array, target: Uint8Array): void {
  const { data, channels, depth } = decode(png);
  const shift = depth - 8;
  const colorStep = channels < 3 ? 0 : 1;
  const hasAlpha = channels % 2 === 0;
  for (let from = 0, to = 0; from < data.length; from += channels, to += 4) {
    const opacity = hasAlpha ? (data[from + channels - 1] >> shift) / 255 : 1;
    const paper = 255 * (1 - opacity);
    target[to] = (data[from] >> shift) * opacity + paper;
    target[to + 1] = (data[from + colorStep] >> shift) * opacity + paper;
    target[to + 2] = (data[from + 2 * colorStep] >> shift) * opacity + paper;
  }
}

async function readPixels(image: ImageRef): Promise<RgbaImage> {
  const { width, height } = image;
  const pixels = new Uint8Array(width * height * 4);
  const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
  for (let originY = 0; originY < height; originY += stripHeight) {
    const area = { originX: 0, originY, width, height: Math.min(stripHeight, height - originY) };
    const strip = await renderImage(ImageManipulator.manipulate(image).crop(area));
    const { uri } = await strip
      .saveAsync({ format: SaveFormat.PNG })
      .finally(() => strip.release());
    const file = new File(uri);
    const png = await file.bytes().finally(() => file.delete());
    decodePngInto(png, pixels.subarray(originY * width * 4));
  }
  return { width, height, pixels };
}

function createBitmap(image: ImageRef): Bitmap {
  return {
    readPixels: () => readPixels(image),
    async saveJpeg(quality) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { uri, byteCount: new File(uri).size };
    },
    release: () => image.release(),
  };
}

export const photoCodec: PhotoCodec = {
  async decodePhoto(uri, maxLength) {
    const original = await renderImage(ImageManipulator.manipulate(uri));
    const size = limitSize(original, maxLength);
    return createBitmap(await resizeImage(original, size).finally(() => original.release()));
  },
  encodePng: async ({ width, height, pixels }) =>
    encode({ width, height, data: pixels, channels: 1 }),
  deleteTemporaryFile: (uri) => new File(uri).delete(),
};
