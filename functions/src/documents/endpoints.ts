import type { documentCalls } from '@/domain/api/document-calls';
import {
  getDocumentPdfPath,
  getPageImagePath,
  getPageThumbnailPath,
  getSignatureImagePath,
  getUploadChunkPath,
} from '@/domain/api/file-paths';

import type { CallHandlers, FileRoute } from '../http/handler-types';
import type { ServerContext } from '../platform/server-context';
import {
  PDF_CONTENT_TYPE,
  buildPageImage,
  buildPageThumbnail,
  readDocumentPdf,
} from './document-files';
import { annotatePage, renderPages } from './render-pages';
import { buildSignatureImage, listSignatures, saveSignature } from './signatures';
import { startUpload, storeChunk } from './uploads';

const PNG_CONTENT_TYPE = 'image/png';

export const documentCallHandlers: CallHandlers<keyof typeof documentCalls> = {
  startUpload: (context, { accountId }, request) => startUpload(context, accountId, request),
  renderPages: (context, { accountId }, request) => renderPages(context, accountId, request),
  annotatePage: (context, { accountId }, request) => annotatePage(context, accountId, request),
  saveSignature: async (context, { accountId }, request) => ({
    signature: await saveSignature(context, accountId, request),
  }),
  listSignatures: async (context, { accountId }) => ({
    signatures: await listSignatures(context, accountId),
  }),
};

function createDownloadRoute(
  getPath: (id: string) => string,
  contentType: string,
  readBytes: (context: ServerContext, accountId: string, id: string) => Promise<Uint8Array>,
): FileRoute {
  return {
    method: 'get',
    path: getPath(':id'),
    handleRequest: async (context, { accountId }, { params }) => ({
      contentType,
      bytes: await readBytes(context, accountId, params.id),
    }),
  };
}

export const documentFileRoutes: FileRoute[] = [
  {
    method: 'put',
    path: getUploadChunkPath(':uploadId', ':chunkIndex'),
    async handleRequest(context, { accountId }, { params, body }) {
      const chunkIndex = Number(params.chunkIndex);
      await storeChunk(context, accountId, { uploadId: params.uploadId, chunkIndex, bytes: body });
      return null;
    },
  },
  createDownloadRoute(getPageImagePath, PNG_CONTENT_TYPE, buildPageImage),
  createDownloadRoute(getPageThumbnailPath, PNG_CONTENT_TYPE, buildPageThumbnail),
  createDownloadRoute(getDocumentPdfPath, PDF_CONTENT_TYPE, readDocumentPdf),
  createDownloadRoute(getSignatureImagePath, PNG_CONTENT_TYPE, buildSignatureImage),
];
