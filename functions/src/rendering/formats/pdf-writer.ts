import { PDFDocument, PageSizes, concatTransformationMatrix, drawObject } from '@cantoo/pdf-lib';

import { FAX_DPI_X, FAX_DPI_Y, FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';

import type { EncodedPage } from '../encoded-page';

const POINTS_PER_INCH = 72;
const IMAGE_WIDTH_PT = (FAX_PAGE_WIDTH / FAX_DPI_X) * POINTS_PER_INCH;
const IMAGE_HEIGHT_PT = (FAX_PAGE_HEIGHT / FAX_DPI_Y) * POINTS_PER_INCH;

type PdfPage = Pick<EncodedPage, 'data' | 'hasMarginInk'>;

function addFaxPage(pdf: PDFDocument, { data, hasMarginInk }: PdfPage): void {
  const image = pdf.context.stream(data, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: FAX_PAGE_WIDTH,
    Height: FAX_PAGE_HEIGHT,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: FAX_PAGE_WIDTH, Rows: FAX_PAGE_HEIGHT },
  });
  const page = pdf.addPage(PageSizes.A4);
  // A scan line is 215 mm long. The page keeps its true size unless A4's 210 mm would crop ink.
  const scale = hasMarginInk
    ? page.getWidth() / IMAGE_WIDTH_PT
    : page.getHeight() / IMAGE_HEIGHT_PT;
  const width = IMAGE_WIDTH_PT * scale;
  const height = IMAGE_HEIGHT_PT * scale;
  const left = (page.getWidth() - width) / 2;
  const bottom = (page.getHeight() - height) / 2;
  page.pushOperators(
    concatTransformationMatrix(width, 0, 0, height, left, bottom),
    drawObject(page.node.newXObject('Page', pdf.context.register(image))),
  );
}

/** Wraps the Group 4 data of fax pages in an A4 PDF, without decoding it. */
export async function buildFaxPdf(pages: PdfPage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setProducer('Hoopoe');
  for (const page of pages) addFaxPage(pdf, page);
  return pdf.save({ useObjectStreams: false });
}
