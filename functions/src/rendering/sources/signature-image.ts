import sharp from 'sharp';

import type { SignatureDrawing } from '@/domain/models/signature';
import { fitSize } from '@/imaging/resize';

const MAX_IMAGE_SIZE = { width: 900, height: 900 };

/** Returns a PNG of black strokes on a transparent background. */
export function renderSignature({
  path,
  width,
  height,
  strokeWidth,
}: SignatureDrawing): Promise<Uint8Array> {
  const size = fitSize(width / height, MAX_IMAGE_SIZE);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${size.width}" height="${size.height}">
    <path d="${path}" fill="none" stroke="black" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
