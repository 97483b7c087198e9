import type { Size } from '@/imaging/image';

// Imported only by `.web` modules.

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Creating a canvas of ${width} x ${height} failed`);
  return context;
}

export async function exportCanvas(
  canvas: HTMLCanvasElement,
  mimeType: string,
  quality?: number,
): Promise<Blob> {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, mimeType, quality),
  );
  if (!blob) throw new Error(`Encoding a canvas as ${mimeType} failed`);
  return blob;
}
