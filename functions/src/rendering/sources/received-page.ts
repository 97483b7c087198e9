import sharp from 'sharp';

import { ApiError } from '@/domain/api/errors';
import { FAX_DPI_X, FAX_DPI_Y, FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';
import { splitAtBlankRows, trimBlankRows } from '@/imaging/document/page-breaks';
import { thresholdGraphics } from '@/imaging/document/threshold-graphics';
import type { GreyImage, Size } from '@/imaging/image';
import { fitSize } from '@/imaging/resize';

import type { TiffDirectory } from '../formats/tiff-directories';
import { FAX_PAGE_SIZE, getCentredPosition, placeOnPage } from '../page-layout';
import { MAX_RECEIVED_PAGE_PIXELS } from '../render-limits';
import { readGreyImage, resampleImage } from '../sharp-images';

/** Legal paper with a header line is shrunk onto one page. Anything longer is split. */
const MAX_SINGLE_PAGE_HEIGHT = FAX_PAGE_HEIGHT * 1.25;
/** Metric and inch resolutions of one mode, such as 7.7 lines/mm and 196 dpi, count as equal. */
const RESOLUTION_TOLERANCE = 0.015;

/** Returns the size in fine-mode pixels of a page that spans the scan line. */
function getFineModeSize({ width, height, pixelHeightRatio }: TiffDirectory): Size {
  const scale = (FAX_PAGE_WIDTH / width) * pixelHeightRatio * (FAX_DPI_Y / FAX_DPI_X);
  const isWholeScale = Math.abs(Math.round(scale) / scale - 1) < RESOLUTION_TOLERANCE;
  return {
    width: FAX_PAGE_WIDTH,
    height: Math.ceil(height * (isWholeScale ? Math.round(scale) : scale)),
  };
}

async function decodeDirectory(bytes: Uint8Array, directory: TiffDirectory): Promise<GreyImage> {
  const size = getFineModeSize(directory);
  if (size.width * size.height > MAX_RECEIVED_PAGE_PIXELS) {
    throw new ApiError('too_many_pixels', `Page index ${directory.index} has ${size.height} rows`);
  }
  // Repeating whole rows is lossless.
  const isRowRepeat = size.width === directory.width && size.height % directory.height === 0;
  // Line noise leaves bad rows in a fax sent without error correction; the rest is still legible.
  const pipeline = sharp(bytes, {
    page: directory.index,
    failOn: 'none',
    limitInputPixels: MAX_RECEIVED_PAGE_PIXELS,
  }).resize({ ...size, fit: 'fill', kernel: isRowRepeat ? 'nearest' : 'linear' });
  return readGreyImage(pipeline).catch((error: Error) => {
    throw new ApiError('file_damaged', `Page index ${directory.index}: ${error.message}`);
  });
}

async function fitToPages(image: GreyImage): Promise<GreyImage[]> {
  if (image.height <= FAX_PAGE_HEIGHT) return [image];
  if (image.height > MAX_SINGLE_PAGE_HEIGHT) return splitAtBlankRows(image, FAX_PAGE_HEIGHT);
  return [await resampleImage(image, fitSize(image.width / image.height, FAX_PAGE_SIZE))];
}

/** Converts one page of a received TIFF to fax pages at its true proportions. */
export async function renderReceivedPage(
  bytes: Uint8Array,
  directory: TiffDirectory,
): Promise<GreyImage[]> {
  const image = trimBlankRows(await decodeDirectory(bytes, directory), FAX_PAGE_HEIGHT);
  const parts = await fitToPages(image);
  return parts.map((part) =>
    thresholdGraphics(placeOnPage(part, { ...getCentredPosition(part), top: 0 })),
  );
}
