import { ApiError } from '@/domain/api/errors';
import type { Rotation } from '@/domain/models/primitives';
import { binarizeDocument } from '@/imaging/document/binarize-document';
import { type GreyImage, WHITE, createGreyImage } from '@/imaging/image';

import { FAX_PAGE_SIZE, getCentredPosition, planPlacement } from '../page-layout';
import type { SourceFile } from '../source-file';
import { type OpenPdf, readPdf } from './pdf-document';

const FPDF_BITMAP_GRAY = 1;
const FPDF_ANNOT = 0x01;

/** Reused, because allocating 4 MB for each page costs more than thresholding it. */
let bilevelPage: GreyImage | undefined;

function drawPage(
  { library, formHandle }: OpenPdf,
  pageHandle: number,
  bitmapHandle: number,
  rotation: Rotation,
): void {
  const aspectRatio =
    library.FPDF_GetPageWidthF(pageHandle) / library.FPDF_GetPageHeightF(pageHandle);
  if (!Number.isFinite(aspectRatio) || aspectRatio <= 0) {
    throw new ApiError('file_damaged', 'A page of the PDF has no area');
  }
  const { size, quarterTurns } = planPlacement(aspectRatio, rotation);
  const { left, top } = getCentredPosition(size);
  const viewport = [left, top, size.width, size.height, quarterTurns, FPDF_ANNOT] as const;
  library.FORM_OnAfterLoadPage(pageHandle, formHandle);
  library.FPDF_RenderPageBitmap(bitmapHandle, pageHandle, ...viewport);
  library.FPDF_FFLDraw(formHandle, bitmapHandle, pageHandle, ...viewport);
  library.FORM_OnBeforeClosePage(pageHandle, formHandle);
}

export function countPdfPages(file: SourceFile): Promise<number> {
  return readPdf(file, ({ library, documentHandle }) => {
    const pageCount = library.FPDF_GetPageCount(documentHandle);
    if (pageCount < 1) throw new ApiError('file_damaged', 'The PDF has no pages');
    return pageCount;
  });
}

/** The next call overwrites the result. */
export function renderPdfPage(
  file: SourceFile,
  pageIndex: number,
  rotation: Rotation,
): Promise<GreyImage> {
  return readPdf(file, (pdf) => {
    const { library } = pdf;
    const { width, height } = FAX_PAGE_SIZE;
    const pageHandle = library.FPDF_LoadPage(pdf.documentHandle, pageIndex);
    if (!pageHandle) throw new ApiError('file_damaged', `Page index ${pageIndex} failed to load`);
    const bitmapHandle = library.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, 0, 0);
    try {
      const pointer = library.FPDFBitmap_GetBuffer(bitmapHandle);
      library.pdfium.HEAPU8.fill(WHITE, pointer, pointer + width * height);
      drawPage(pdf, pageHandle, bitmapHandle, rotation);
      // Drawing can grow the heap, which detaches any earlier view of it.
      const pixels = library.pdfium.HEAPU8.subarray(pointer, pointer + width * height);
      bilevelPage ??= createGreyImage(FAX_PAGE_SIZE);
      return binarizeDocument({ width, height, pixels }, bilevelPage);
    } finally {
      library.FPDFBitmap_Destroy(bitmapHandle);
      library.FPDF_ClosePage(pageHandle);
    }
  });
}
