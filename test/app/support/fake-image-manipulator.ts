import { Platform } from 'react-native';

import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { decode, encode } from 'fast-png';

import type { GreyImage } from '@/imaging/image';
import { resizeImage } from '@/imaging/resize';

// Stands in for expo-image-manipulator on grey images. Its "JPEG" files are one-channel PNGs.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function writeTemporaryFile(png: Parameters<typeof encode>[0]): string {
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  file.write(encode(png, { zlib: { level: 1 } }));
  return file.uri;
}

export function writePhotoFile({ width, height, pixels }: GreyImage): string {
  return writeTemporaryFile({ width, height, data: pixels, channels: 1 });
}

/** Android writes opaque images as 8-bit RGB, and a wide-gamut iPhone as 16-bit RGBA. */
function writePlatformPng({ width, height, pixels }: GreyImage): string {
  const isIos = Platform.OS === 'ios';
  const channels = isIos ? 4 : 3;
  const data = new (isIos ? Uint16Array : Uint8Array)(pixels.length * channels).fill(0xffff);
  pixels.forEach((level, index) =>
    data.fill(level * 0x101, index * channels, index * channels + 3),
  );
  return writeTemporaryFile({ width, height, data, channels, depth: isIos ? 16 : 8 });
}

function createImageRef(image: GreyImage) {
  return {
    ...image,
    saveAsync: async ({ format }: { format: string }) => ({
      uri: format === SaveFormat.PNG ? writePlatformPng(image) : writePhotoFile(image),
    }),
    release() {},
  };
}

function readPhotoFile(uri: string): GreyImage {
  const { width, height, data } = decode(new File(uri).bytesSync());
  return { width, height, pixels: data as Uint8Array };
}

export const ImageManipulator = {
  manipulate(source: string | GreyImage) {
    let image = typeof source === 'string' ? readPhotoFile(source) : source;
    const context = {
      resize({ width, height }: { width: number; height?: number }) {
        image = resizeImage(image, {
          width,
          height: height ?? Math.round((width * image.height) / image.width),
        });
        return context;
      },
      /** Supports only areas of the image's full width. */
      crop({ originY, width, height }: { originY: number; width: number; height: number }) {
        image = {
          width,
          height,
          pixels: image.pixels.slice(originY * width, (originY + height) * width),
        };
        return context;
      },
      renderAsync: async () => createImageRef(image),
      release() {},
    };
    return context;
  },
};
