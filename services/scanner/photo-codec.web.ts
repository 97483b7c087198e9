import { FAX_PAPER_COLOR } from '@/constants/colors';
import type { Size } from '@/imaging/image';

import { createCanvasContext, exportCanvas } from './canvas';
import { limitSize } from './limit-size';
import type { Bitmap, PhotoCodec } from './photo-codec.types';

// expo-image-manipulator resizes in JavaScript on the web. A canvas does it natively.

function drawBitmap(source: CanvasImageSource, { width, height }: Size): Bitmap {
  const context = createCanvasContext({ width, height });
  context.fillStyle = FAX_PAPER_COLOR;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return {
    readPixels: async () => ({
      width,
      height,
      pixels: context.getImageData(0, 0, width, height).data,
    }),
    async saveJpeg(quality) {
      const blob = await exportCanvas(context.canvas, 'image/jpeg', quality);
      return { uri: URL.createObjectURL(blob), byteCount: blob.size };
    },
    release() {
      // Safari limits the memory of all canvases together, and frees it late otherwise.
      context.canvas.width = 0;
    },
  };
}

export const photoCodec: PhotoCodec = {
  async decodePhoto(uri, maxLength) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    return drawBitmap(image, limitSize(image, maxLength));
  },
  async encodePng({ width, height, pixels }) {
    const context = createCanvasContext({ width, height });
    const rgba = new Uint8ClampedArray(pixels.length * 4).fill(255);
    pixels.forEach((level, index) => {
      rgba[index * 4] = rgba[index * 4 + 1] = rgba[index * 4 + 2] = level;
    });
    context.putImageData(new ImageData(rgba, width, height), 0, 0);
    const blob = await exportCanvas(context.canvas, 'image/png');
    return new Uint8Array(await blob.arrayBuffer());
  },
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
