import { readFile } from 'node:fs/promises';

import { type WrappedPdfiumModule, init } from '@embedpdf/pdfium';

import { MAX_PDF_HEAP_BYTES } from '../render-limits';

/** The instance that throws this is unusable afterwards. */
export class HeapLimitError extends Error {}

let compiledModule: WebAssembly.Module | undefined;

/** Throws instead of failing the allocation, after which PDFium would silently omit an image. */
function limitHeapGrowth(imports: WebAssembly.Imports): WebAssembly.Imports {
  const resizeHeap = imports.env.emscripten_resize_heap as (byteCount: number) => boolean;
  const resizeHeapWithinLimit = (byteCount: number): boolean => {
    if (byteCount >>> 0 > MAX_PDF_HEAP_BYTES) {
      throw new HeapLimitError(`The PDF needs more than ${MAX_PDF_HEAP_BYTES} bytes of memory`);
    }
    return resizeHeap(byteCount);
  };
  return { ...imports, env: { ...imports.env, emscripten_resize_heap: resizeHeapWithinLimit } };
}

/** Starts a PDFium instance with a heap of its own. */
export async function loadPdfium(): Promise<WrappedPdfiumModule> {
  const wasmPath = require.resolve('@embedpdf/pdfium/pdfium.wasm');
  const wasmModule = (compiledModule ??= await WebAssembly.compile(await readFile(wasmPath)));
  const library = await init({
    instantiateWasm(imports, receiveInstance) {
      const instance = new WebAssembly.Instance(wasmModule, limitHeapGrowth(imports));
      receiveInstance(instance);
      return instance.exports;
    },
  });
  library.PDFiumExt_Init();
  return library;
}
