import { fileTypeFromBuffer } from 'file-type';

import { ApiError } from '@/domain/api/errors';

export type FileFormat = 'pdf' | 'image';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/apng'];
/** PDF readers accept this many bytes before the header, and some web servers do add a few. */
const MAX_PDF_HEADER_OFFSET = 1024;

/** Judges a file by its content. Throws `file_unsupported` unless it has one of `allowedFormats`. */
export async function detectFileFormat(
  bytes: Uint8Array,
  allowedFormats: FileFormat[],
): Promise<FileFormat> {
  if (bytes.length === 0) throw new ApiError('file_empty', 'The file has no bytes');
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const isImage = IMAGE_MIME_TYPES.includes(fileType?.mime ?? '');
  const isPdf = fileType
    ? fileType.ext === 'pdf'
    : Buffer.from(bytes.subarray(0, MAX_PDF_HEADER_OFFSET)).includes('%PDF-');
  if (isImage && allowedFormats.includes('image')) return 'image';
  if (isPdf && allowedFormats.includes('pdf')) return 'pdf';
  throw new ApiError(
    'file_unsupported',
    `Expected ${allowedFormats.join(' or ')} content, found ${fileType?.mime ?? 'an unknown type'}`,
    fileType ? { fileType: fileType.ext.toUpperCase() } : {},
  );
}
