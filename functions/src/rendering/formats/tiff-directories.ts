// sharp decodes the pixels, but reports neither the vertical resolution nor a truncated page.
import { FAX_DPI_X, FAX_DPI_Y } from '@/domain/fax-page';

import {
  FIELD_BYTES,
  FieldType,
  HEADER_BYTES,
  LITTLE_ENDIAN_MARK,
  TIFF_MAGIC_NUMBER,
  Tag,
} from './tiff-fields';

/** Fax modes have pixels from half as tall as wide (superfine) to twice (standard). */
const MAX_PIXEL_ELONGATION = 5;

export interface TiffDirectory {
  index: number;
  width: number;
  height: number;
  /** The physical height of a pixel over its width. */
  pixelHeightRatio: number;
}

export interface TiffListing {
  /** The leading pages whose data is all in the file. */
  directories: TiffDirectory[];
  isTruncated: boolean;
}

/** Every method throws a RangeError for an offset outside the file. */
class TiffReader {
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.isLittleEndian = this.view.getUint16(0) === LITTLE_ENDIAN_MARK;
  }

  get byteCount(): number {
    return this.view.byteLength;
  }

  readShort(offset: number): number {
    return this.view.getUint16(offset, this.isLittleEndian);
  }

  readLong(offset: number): number {
    return this.view.getUint32(offset, this.isLittleEndian);
  }

  readNextDirectoryOffset(directoryOffset: number): number {
    return this.readLong(directoryOffset + 2 + this.readShort(directoryOffset) * FIELD_BYTES);
  }

  /** Returns the last value of a field, or 0 when the directory lacks it. */
  readField(directoryOffset: number, tag: number): number {
    const fieldCount = this.readShort(directoryOffset);
    for (let index = 0; index < fieldCount; index++) {
      const fieldOffset = directoryOffset + 2 + index * FIELD_BYTES;
      if (this.readShort(fieldOffset) === tag) return this.readLastValue(fieldOffset);
    }
    return 0;
  }

  private readLastValue(fieldOffset: number): number {
    const type = this.readShort(fieldOffset + 2);
    if (type === FieldType.rational) {
      const offset = this.readLong(fieldOffset + 8);
      return this.readLong(offset) / this.readLong(offset + 4);
    }
    const valueBytes = type === FieldType.short ? 2 : 4;
    const totalBytes = this.readLong(fieldOffset + 4) * valueBytes;
    const firstOffset = totalBytes <= 4 ? fieldOffset + 8 : this.readLong(fieldOffset + 8);
    const lastOffset = firstOffset + totalBytes - valueBytes;
    return type === FieldType.short ? this.readShort(lastOffset) : this.readLong(lastOffset);
  }
}

function readDirectory(reader: TiffReader, offset: number, index: number): TiffDirectory {
  const readField = (tag: number): number => reader.readField(offset, tag);
  const width = readField(Tag.imageWidth);
  const height = readField(Tag.imageLength);
  const dataEndOffset = readField(Tag.stripOffsets) + readField(Tag.stripByteCounts);
  if (width === 0 || height === 0 || dataEndOffset > reader.byteCount) {
    throw new RangeError(`Directory ${index} has no complete image`);
  }
  const ratio = readField(Tag.xResolution) / readField(Tag.yResolution);
  const isValidRatio = ratio >= 1 / MAX_PIXEL_ELONGATION && ratio <= MAX_PIXEL_ELONGATION;
  return { index, width, height, pixelHeightRatio: isValidRatio ? ratio : FAX_DPI_X / FAX_DPI_Y };
}

/** Lists up to `maxCount` pages. A file that is not a TIFF has none. */
export function listTiffDirectories(bytes: Uint8Array, maxCount: number): TiffListing {
  const directories: TiffDirectory[] = [];
  try {
    const reader = new TiffReader(bytes);
    const visitedOffsets = new Set<number>();
    let offset = reader.readShort(2) === TIFF_MAGIC_NUMBER ? reader.readLong(4) : 0;
    while (offset >= HEADER_BYTES && !visitedOffsets.has(offset) && directories.length < maxCount) {
      visitedOffsets.add(offset);
      const nextOffset = reader.readNextDirectoryOffset(offset);
      directories.push(readDirectory(reader, offset, directories.length));
      offset = nextOffset;
    }
    return { directories, isTruncated: offset !== 0 };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return { directories, isTruncated: true };
  }
}
