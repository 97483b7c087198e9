import { ApiError } from '../api/errors';

/** PDF readers accept this many bytes before the header. */
export const FILE_HEADER_BYTES = 1024;

/** The accepted types, and those that people most often mistake for them. The first match wins. */
const SIGNATURES = [
  { fileType: 'JPEG', pattern: /^\xff\xd8\xff/ },
  { fileType: 'PNG', pattern: /^\x89PNG/ },
  { fileType: 'HEIC', pattern: /^[^]{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/ },
  { fileType: 'WEBP', pattern: /^RIFF[^]{4}WEBP/ },
  { fileType: 'GIF', pattern: /^GIF8/ },
  { fileType: 'TIFF', pattern: /^(II\*\0|MM\0\*)/ },
  { fileType: 'PDF', pattern: /%PDF-/ },
];

/**
 * Judges a file by its first bytes, so that a wrong type is refused offline and before any upload.
 * Throws `file_empty` or `file_unsupported`.
 */
export function detectAttachmentKind(header: Uint8Array): 'pdf' | 'image' {
  if (header.length === 0) throw new ApiError('file_empty', 'header has no bytes');
  const text = String.fromCharCode(...header);
  const fileType = SIGNATURES.find(({ pattern }) => pattern.test(text))?.fileType;
  if (fileType === 'PDF') return 'pdf';
  if (fileType === 'JPEG' || fileType === 'PNG') return 'image';
  const message = `header has the signature of ${fileType ?? 'an unknown type'}`;
  throw new ApiError('file_unsupported', message, fileType ? { fileType } : {});
}
