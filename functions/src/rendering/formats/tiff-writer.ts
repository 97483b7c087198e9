import { FAX_DPI_X, FAX_DPI_Y, FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';

import {
  FIELD_BYTES,
  FieldType,
  HEADER_BYTES,
  LITTLE_ENDIAN_MARK,
  TIFF_MAGIC_NUMBER,
  Tag,
} from './tiff-fields';

const SUBFILE_PAGE = 2;
const COMPRESSION_GROUP_4 = 4;
const MIN_IS_WHITE = 0;
const UNIT_INCH = 2;

// Each page is its directory, then its two resolutions, then its Group 4 data.
const FIELD_COUNT = 17;
const RATIONAL_BYTES = 8;
const DIRECTORY_BYTES = 2 + FIELD_COUNT * FIELD_BYTES + 4;
const PAGE_PREFIX_BYTES = DIRECTORY_BYTES + 2 * RATIONAL_BYTES;

type Field = [tag: number, type: number, value: number, valueCount?: number];

interface PagePosition {
  offset: number;
  pageIndex: number;
  pageCount: number;
}

/** Includes the padding that starts the next directory on a word boundary. */
function getPageByteCount(dataByteCount: number): number {
  return PAGE_PREFIX_BYTES + dataByteCount + (dataByteCount % 2);
}

function listFields(
  dataByteCount: number,
  { offset, pageIndex, pageCount }: PagePosition,
): Field[] {
  const { short, long, rational } = FieldType;
  return [
    [Tag.newSubfileType, long, SUBFILE_PAGE],
    [Tag.imageWidth, long, FAX_PAGE_WIDTH],
    [Tag.imageLength, long, FAX_PAGE_HEIGHT],
    [Tag.bitsPerSample, short, 1],
    [Tag.compression, short, COMPRESSION_GROUP_4],
    [Tag.photometricInterpretation, short, MIN_IS_WHITE],
    [Tag.fillOrder, short, 1],
    [Tag.stripOffsets, long, offset + PAGE_PREFIX_BYTES],
    [Tag.orientation, short, 1],
    [Tag.samplesPerPixel, short, 1],
    [Tag.rowsPerStrip, long, FAX_PAGE_HEIGHT],
    [Tag.stripByteCounts, long, dataByteCount],
    [Tag.xResolution, rational, offset + DIRECTORY_BYTES],
    [Tag.yResolution, rational, offset + DIRECTORY_BYTES + RATIONAL_BYTES],
    [Tag.t6Options, long, 0],
    [Tag.resolutionUnit, short, UNIT_INCH],
    [Tag.pageNumber, short, pageIndex | (pageCount << 16), 2],
  ];
}

/** Returns the offset after the page. */
function writePage(file: Buffer, data: Uint8Array, position: PagePosition): number {
  const endOffset = position.offset + getPageByteCount(data.length);
  const isLastPage = position.pageIndex === position.pageCount - 1;
  let offset = file.writeUInt16LE(FIELD_COUNT, position.offset);
  for (const [tag, type, value, valueCount = 1] of listFields(data.length, position)) {
    offset = file.writeUInt16LE(tag, offset);
    offset = file.writeUInt16LE(type, offset);
    offset = file.writeUInt32LE(valueCount, offset);
    offset = file.writeUInt32LE(value, offset);
  }
  offset = file.writeUInt32LE(isLastPage ? 0 : endOffset, offset);
  for (const value of [FAX_DPI_X, 1, FAX_DPI_Y, 1]) offset = file.writeUInt32LE(value, offset);
  file.set(data, offset);
  return endOffset;
}

/** Returns the length of the file that `buildFaxTiff` makes from pages of these lengths. */
export function getFaxTiffByteCount(dataByteCounts: number[]): number {
  return dataByteCounts.reduce((sum, byteCount) => sum + getPageByteCount(byteCount), HEADER_BYTES);
}

/** Wraps the Group 4 data of fax pages in a multi-page TIFF, without decoding it. */
export function buildFaxTiff(pages: Uint8Array[]): Buffer {
  const file = Buffer.alloc(getFaxTiffByteCount(pages.map((data) => data.length)));
  file.writeUInt16LE(LITTLE_ENDIAN_MARK, 0);
  file.writeUInt16LE(TIFF_MAGIC_NUMBER, 2);
  file.writeUInt32LE(HEADER_BYTES, 4);
  let offset = HEADER_BYTES;
  for (const [pageIndex, data] of pages.entries()) {
    offset = writePage(file, data, { offset, pageIndex, pageCount: pages.length });
  }
  return file;
}
