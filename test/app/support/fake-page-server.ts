import { createHash } from 'node:crypto';

import type { ParsedRequest } from '@/domain/api/calls';
import type { JobContent } from '@/domain/api/delivery-calls';
import { ApiError } from '@/domain/api/errors';
import { UPLOAD_CHUNK_BYTES } from '@/domain/limits';
import type { SentFax } from '@/domain/models/fax';
import type { PageSource } from '@/domain/models/page-source';

import { createFax, createPage, createSentEntry } from './archive-fixtures';

/** A file that the fake server reads as a PDF of `pageCount` pages. */
export function createPdfBytes(pageCount: number, byteCount = 100): Uint8Array {
  return new Uint8Array(Buffer.concat([Buffer.from(`%PDF-${pageCount} `)], byteCount));
}

function createSentFax(content: JobContent): SentFax {
  const { faxId, recipients, pageIds } = content;
  const entry = createSentEntry(faxId, { numbers: recipients, status: 'queued', finishedAt: null });
  const fax = createFax(entry) as SentFax;
  return { ...fax, ...content, document: { ...fax.document, pages: pageIds.map(createPage) } };
}

/** The upload, render and submit calls in memory, with the real server's idempotency and errors. */
export function createFakePageServer() {
  const chunksByUploadId = new Map<string, (Uint8Array | null)[]>();
  const inputByPageId = new Map<string, unknown>();
  const contentByFaxId = new Map<string, JobContent>();

  function requireUpload(uploadId: string): Uint8Array {
    const chunks = chunksByUploadId.get(uploadId);
    if (!chunks?.every((chunk) => chunk !== null))
      throw new ApiError('upload_missing', uploadId, { uploadId });
    return chunks[0];
  }

  function requirePage(pageId: string) {
    if (!inputByPageId.has(pageId)) throw new ApiError('page_missing', pageId, { pageId });
  }

  function savePage(input: unknown) {
    const id = createHash('sha1').update(JSON.stringify(input)).digest('hex');
    inputByPageId.set(id, input);
    return createPage(id);
  }

  /** A form feed in a text starts a new page. */
  function countSourcePages(source: PageSource): number {
    if (source.kind === 'text') return source.text.split('\f').length;
    if (source.kind === 'page') requirePage(source.pageId);
    if (!('uploadId' in source)) return 1;
    const header = Buffer.from(requireUpload(source.uploadId)).toString('latin1', 0, 16);
    return Number(/^%PDF-(\d+)/.exec(header)?.[1] ?? 1);
  }

  const handlers = {
    startUpload: jest.fn(async ({ uploadId, byteCount }: ParsedRequest<'startUpload'>) => {
      const chunkCount = Math.ceil(byteCount / UPLOAD_CHUNK_BYTES);
      const chunks = chunksByUploadId.get(uploadId) ?? Array(chunkCount).fill(null);
      chunksByUploadId.set(uploadId, chunks);
      return { missingChunkIndexes: [...chunks.keys()].filter((index) => !chunks[index]) };
    }),
    uploadBytes: jest.fn(async (path: string, bytes: Uint8Array) => {
      const [, , uploadId, , chunkIndex] = path.split('/');
      chunksByUploadId.get(uploadId)![Number(chunkIndex)] = bytes;
    }),
    renderPages: jest.fn(async (request: ParsedRequest<'renderPages'>) => {
      const { source, rotation, firstPageIndex, pageLimit } = request;
      const sourcePageCount = countSourcePages(source);
      const indexes = [...Array(sourcePageCount).keys()].slice(
        firstPageIndex,
        firstPageIndex + pageLimit,
      );
      return {
        sourcePageCount,
        pages: indexes.map((index) => savePage({ source, rotation, index })),
      };
    }),
    annotatePage: jest.fn(async (request: ParsedRequest<'annotatePage'>) => {
      requirePage(request.pageId);
      requireUpload(request.overlayUploadId);
      return { page: savePage(request) };
    }),
    submitFax: jest.fn(async (content: JobContent) => acceptFax(content)),
    getFax: jest.fn(async ({ faxId }: ParsedRequest<'getFax'>) => {
      const content = contentByFaxId.get(faxId);
      if (!content) throw new ApiError('not_found', faxId);
      return { fax: createSentFax(content) };
    }),
  };

  function acceptFax(content: JobContent) {
    const acceptedContent = contentByFaxId.get(content.faxId) ?? content;
    if (JSON.stringify(acceptedContent) !== JSON.stringify(content)) {
      throw new ApiError('already_submitted', content.faxId);
    }
    content.pageIds.forEach(requirePage);
    contentByFaxId.set(content.faxId, content);
    return { entry: createSentFax(content).entry };
  }

  return {
    handlers,
    inputByPageId,
    contentByFaxId,
    /** The next `submitFax` is accepted, and the client sees a timeout. */
    loseNextSubmitAnswer() {
      handlers.submitFax.mockImplementationOnce(async (content) => {
        acceptFax(content);
        throw new ApiError('timeout', 'The answer was lost');
      });
    },
    expireUploadsAndPages() {
      chunksByUploadId.clear();
      inputByPageId.clear();
    },
  };
}
