import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

import { ApiError } from '@/domain/api/errors';
import { MEGABYTE } from '@/domain/limits';

import type { SourceFile } from '../source-file';
import { HeapLimitError, loadPdfium } from './pdfium';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const READ_SUCCEEDED = 1;
/** A WebAssembly heap never shrinks, so an instance that outgrows this is discarded. */
const MAX_RETAINED_HEAP_BYTES = 64 * MEGABYTE;

export interface OpenPdf {
  library: WrappedPdfiumModule;
  documentHandle: number;
  formHandle: number;
}

interface CachedPdf extends OpenPdf {
  fileId: string;
  close(): void;
}

interface PdfiumInstance {
  library: WrappedPdfiumModule;
  /** The callback through which PDFium reads `currentBytes`, so that no worker copies the file. */
  readBlockPointer: number;
}

/**
 * Empty outside `readPdf`. V8 does not count shared memory toward a garbage collection, so a
 * long-lived reference would keep each file in memory long after its last task.
 */
let currentBytes: Uint8Array = new Uint8Array();
let cachedInstance: PdfiumInstance | null = null;
/** Stays open between tasks, so that a file's fonts are parsed once in each worker. */
let cachedPdf: CachedPdf | null = null;

/** PDFium opens many truncated files without an error, and draws only what remains of them. */
function isTruncated({ buffer, byteOffset, length }: Uint8Array): boolean {
  const bytes = Buffer.from(buffer, byteOffset, length);
  const tail = bytes.subarray(Math.max(0, bytes.lastIndexOf(' 0 obj')));
  return !['startxref', 'trailer', '%%EOF'].some((keyword) => tail.includes(keyword));
}

async function loadInstance(): Promise<PdfiumInstance> {
  const library = await loadPdfium();
  function readBlock(_userData: number, offset: number, pointer: number, length: number): number {
    library.pdfium.HEAPU8.set(currentBytes.subarray(offset, offset + length), pointer);
    return READ_SUCCEEDED;
  }
  return { library, readBlockPointer: library.pdfium.addFunction(readBlock, 'iiiii') };
}

function openPdf(
  { library, readBlockPointer }: PdfiumInstance,
  { id, bytes }: SourceFile,
): CachedPdf {
  if (isTruncated(bytes)) throw new ApiError('file_damaged', 'The PDF ends before its trailer');
  const { malloc, free } = library.pdfium.wasmExports;
  // An FPDF_FILEACCESS: m_FileLen, m_GetBlock and m_Param.
  const fileAccess = Uint32Array.of(bytes.length, readBlockPointer, 0);
  const fileAccessPointer = malloc(fileAccess.byteLength);
  library.pdfium.HEAPU8.set(new Uint8Array(fileAccess.buffer), fileAccessPointer);
  const documentHandle = library.FPDF_LoadCustomDocument(fileAccessPointer, '');
  if (!documentHandle) {
    const errorCode = library.FPDF_GetLastError();
    free(fileAccessPointer);
    throw errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY
      ? new ApiError('file_password_protected', 'The PDF needs a password')
      : new ApiError('file_damaged', `PDFium could not open the file: error ${errorCode}`);
  }
  // Without a form environment, PDFium omits field values that have no appearance stream.
  const formInfoPointer = library.PDFiumExt_OpenFormFillInfo();
  const formHandle = library.PDFiumExt_InitFormFillEnvironment(documentHandle, formInfoPointer);
  return {
    library,
    documentHandle,
    formHandle,
    fileId: id,
    close() {
      library.PDFiumExt_ExitFormFillEnvironment(formHandle);
      library.PDFiumExt_CloseFormFillInfo(formInfoPointer);
      library.FPDF_CloseDocument(documentHandle);
      free(fileAccessPointer);
    },
  };
}

/** Opens `file` and passes it to `read`. A worker makes one such call at a time. */
export async function readPdf<Result>(
  file: SourceFile,
  read: (pdf: OpenPdf) => Result,
): Promise<Result> {
  const instance = (cachedInstance ??= await loadInstance());
  currentBytes = file.bytes;
  let isHeapIntact = true;
  try {
    if (cachedPdf?.fileId !== file.id) {
      cachedPdf?.close();
      cachedPdf = null;
    }
    cachedPdf ??= openPdf(instance, file);
    return read(cachedPdf);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    isHeapIntact = false;
    if (error instanceof HeapLimitError) throw new ApiError('too_many_pixels', error.message);
    throw new ApiError('file_damaged', `PDFium aborted: ${String(error)}`);
  } finally {
    currentBytes = new Uint8Array();
    if (!isHeapIntact || instance.library.pdfium.HEAPU8.length > MAX_RETAINED_HEAP_BYTES) {
      cachedInstance = null;
      cachedPdf = null;
    }
  }
}
