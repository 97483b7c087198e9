// Draws the PDFs and images that the page tests render.
import { PDFDocument, type PDFPage, PageSizes } from '@cantoo/pdf-lib';
import sharp from 'sharp';

export async function createPdf(drawPage: (page: PDFPage) => unknown, size = PageSizes.A4) {
  const pdf = await PDFDocument.create();
  await drawPage(pdf.addPage(size));
  return pdf.save({ useObjectStreams: false });
}

/** Returns a sharp pipeline of SVG shapes on a transparent background. */
export function drawShapes(width: number, height: number, shapes: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}
