import * as z from 'zod/v3';

import { MAX_ANNOTATION_TEXT_LENGTH } from '../limits';
import { countSchema, epochMsSchema, fractionSchema, idSchema } from './primitives';

/** An immutable 1-bit page at 204 x 196 dpi. Its URLs are API paths that need the owner's token. */
export const pageSchema = z.object({
  id: idSchema,
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  width: countSchema,
  height: countSchema,
  isBlank: z.boolean(),
  /** Estimated transmission time of this page, excluding call setup. */
  lineSeconds: z.number().min(0),
});
export type Page = z.infer<typeof pageSchema>;

const documentSourceSchema = z.enum(['scan', 'file', 'text', 'forward']);
export type DocumentSource = z.infer<typeof documentSourceSchema>;

/** An immutable, ordered list of pages. The same page ids always give the same document id. */
export const faxDocumentSchema = z.object({
  id: idSchema,
  pageCount: countSchema,
  pdfUrl: z.string(),
  createdAt: epochMsSchema,
  source: documentSourceSchema,
  pages: z.array(pageSchema),
});
export type FaxDocument = z.infer<typeof faxDocumentSchema>;

export const annotationSchema = z.object({
  id: idSchema,
  kind: z.enum(['text', 'signature']),
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
  text: z.string().max(MAX_ANNOTATION_TEXT_LENGTH).optional(),
  /** In points. */
  fontSize: z.number().int().min(4).max(144).optional(),
  signatureId: idSchema.optional(),
});
export type Annotation = z.infer<typeof annotationSchema>;
