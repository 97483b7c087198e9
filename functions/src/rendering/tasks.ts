import type { PhotoAdjustment } from '@/domain/models/page-source';
import type { Rotation } from '@/domain/models/primitives';

import { type EncodedPage, encodePage } from './encoded-page';
import { type TiffDirectory, listTiffDirectories } from './formats/tiff-directories';
import { assertPageCount } from './render-limits';
import type { SourceFile } from './source-file';
import { type FileFormat, detectFileFormat } from './sources/file-format';
import { renderImagePage, renderPhotoPage } from './sources/image-page';
import { countPdfPages, renderPdfPage } from './sources/pdf-page';
import { renderReceivedPage } from './sources/received-page';
import { renderSignature } from './sources/signature-image';
import { addOverlay, rotateStoredPage } from './sources/stored-page';
import { type Cover, layOutCover } from './text/cover-layout';
import { type Report, flowReport } from './text/report-layout';
import { renderSheet } from './text/sheet';
import { flowText } from './text/text-pages';

export interface RenderOptions {
  rotation: Rotation;
  firstPageIndex: number;
  pageLimit: number;
}

export interface RenderedPages {
  sourcePageCount: number;
  /** Consecutive pages, starting at `firstPageIndex`. */
  pages: EncodedPage[];
}

/** What a worker can do. Arguments and results cross threads by structured clone. */
export const tasks = {
  listTiffDirectories,
  renderSignature,

  async inspectFile(file: SourceFile): Promise<{ format: FileFormat; pageCount: number }> {
    const format = await detectFileFormat(file.bytes, ['pdf', 'image']);
    return { format, pageCount: format === 'pdf' ? await countPdfPages(file) : 1 };
  },

  async renderPdfPage(
    file: SourceFile,
    pageIndex: number,
    rotation: Rotation,
  ): Promise<EncodedPage> {
    return encodePage(await renderPdfPage(file, pageIndex, rotation));
  },

  async renderImage(bytes: Uint8Array, rotation: Rotation): Promise<EncodedPage> {
    return encodePage(await renderImagePage(bytes, rotation));
  },

  async renderPhoto(
    bytes: Uint8Array,
    adjustment: PhotoAdjustment,
    rotation: Rotation,
  ): Promise<EncodedPage> {
    return encodePage(await renderPhotoPage(bytes, adjustment, rotation));
  },

  async renderReceivedPage(bytes: Uint8Array, directory: TiffDirectory): Promise<EncodedPage[]> {
    return (await renderReceivedPage(bytes, directory)).map(encodePage);
  },

  async rotatePage(data: Uint8Array, rotation: Rotation): Promise<EncodedPage> {
    return encodePage(await rotateStoredPage(data, rotation));
  },

  async addOverlay(data: Uint8Array, overlayBytes: Uint8Array): Promise<EncodedPage> {
    return encodePage(await addOverlay(data, overlayBytes));
  },

  async renderCover(cover: Cover, rotation: Rotation): Promise<EncodedPage> {
    return encodePage(await renderSheet(await layOutCover(cover), rotation));
  },

  async renderText(text: string, options: RenderOptions): Promise<RenderedPages> {
    const pages: EncodedPage[] = [];
    let sourcePageCount = 0;
    for await (const body of flowText(text)) {
      if (sourcePageCount >= options.firstPageIndex && pages.length < options.pageLimit) {
        pages.push(encodePage(await renderSheet(body, options.rotation)));
      }
      sourcePageCount += 1;
      assertPageCount(sourcePageCount);
    }
    return { sourcePageCount, pages };
  },

  async renderReport(report: Report, firstPageData: Uint8Array): Promise<EncodedPage[]> {
    const pages: EncodedPage[] = [];
    for await (const body of flowReport(report, firstPageData)) {
      pages.push(encodePage(await renderSheet(body, 0)));
    }
    return pages;
  },
};

export type TaskName = keyof typeof tasks;
export type TaskArguments<Name extends TaskName> = Parameters<(typeof tasks)[Name]>;
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;
