import * as z from 'zod/v3';

import { MAX_ANNOTATION_COUNT, MAX_RENDER_BATCH_SIZE } from '../limits';
import { annotationSchema, pageSchema } from '../models/document';
import { pageSourceSchema } from '../models/page-source';
import { countSchema, idSchema, rotationSchema } from '../models/primitives';
import { signatureDrawingSchema, signatureSchema } from '../models/signature';

export const documentCalls = {
  /**
   * Starts or resumes an upload under a client-generated id. The client then PUTs each missing
   * chunk of UPLOAD_CHUNK_BYTES to `getUploadChunkPath`, in any order.
   */
  startUpload: {
    request: z.object({ uploadId: idSchema, byteCount: countSchema }),
    response: z.object({ missingChunkIndexes: z.array(countSchema) }),
  },
  /**
   * Renders a range of a source's pages. Idempotent: the same input gives the same page ids. A slow
   * file may return fewer than `pageLimit` pages: continue from `firstPageIndex + pages.length`.
   */
  renderPages: {
    request: z.object({
      source: pageSourceSchema,
      /** Applied after the automatic anticlockwise turn of a landscape page. */
      rotation: rotationSchema.default(0),
      firstPageIndex: countSchema.default(0),
      pageLimit: z.number().int().min(1).max(MAX_RENDER_BATCH_SIZE).default(MAX_RENDER_BATCH_SIZE),
    }),
    response: z.object({ sourcePageCount: countSchema, pages: z.array(pageSchema) }),
  },
  /**
   * Returns a new page: `pageId` with the dark pixels of an uploaded PNG overlay added. The overlay
   * covers the whole page and is scaled to it.
   */
  annotatePage: {
    request: z.object({
      pageId: idSchema,
      overlayUploadId: idSchema,
      annotations: z.array(annotationSchema).min(1).max(MAX_ANNOTATION_COUNT),
    }),
    response: z.object({ page: pageSchema }),
  },
  saveSignature: {
    request: z.object({ signatureId: idSchema, drawing: signatureDrawingSchema }),
    response: z.object({ signature: signatureSchema }),
  },
  listSignatures: {
    request: z.object({}),
    response: z.object({ signatures: z.array(signatureSchema) }),
  },
};
