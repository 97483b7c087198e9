import * as z from 'zod/v3';

import { epochMsSchema, idSchema } from './primitives';

export const MAX_SIGNATURE_COUNT = 20;
export const MAX_PATH_LENGTH = 60_000;
const MAX_DRAWING_SIZE = 4096;

/** Pen strokes as SVG path data, inside a view box of `width` x `height`. */
export const signatureDrawingSchema = z.object({
  // The character set keeps the value safe inside an SVG attribute.
  path: z
    .string()
    .max(MAX_PATH_LENGTH)
    .regex(/^M[MLQC\d .,-]+$/),
  width: z.number().min(1).max(MAX_DRAWING_SIZE),
  height: z.number().min(1).max(MAX_DRAWING_SIZE),
  strokeWidth: z.number().min(0.5).max(64),
});
export type SignatureDrawing = z.infer<typeof signatureDrawingSchema>;

export const signatureSchema = z.object({
  id: idSchema,
  imageUrl: z.string(),
  drawing: signatureDrawingSchema,
  createdAt: epochMsSchema,
});
export type Signature = z.infer<typeof signatureSchema>;
