/** A file in shared memory, which workers read without a copy. */
export interface SourceFile {
  /** Two files with the same id must have the same bytes. */
  id: string;
  bytes: Uint8Array;
}

export function createSourceFile(id: string, chunks: Uint8Array[]): SourceFile {
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(new SharedArrayBuffer(byteCount));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return { id, bytes };
}
