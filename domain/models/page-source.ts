import * as z from 'zod/v3';

import {
  MAX_COVER_TEXT_LENGTH,
  MAX_PAGE_COUNT,
  MAX_RECIPIENT_COUNT,
  MAX_TEXT_LENGTH,
} from '../limits';
import { e164Schema, fractionSchema, idSchema, languageSchema, rotationSchema } from './primitives';

const pointSchema = z.object({ x: fractionSchema, y: fractionSchema });

export const photoAdjustmentSchema = z.object({
  /**
   * Top-left, top-right, bottom-right and bottom-left, as fractions of the photo after its EXIF
   * orientation is applied. Null keeps the whole photo.
   */
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).nullable(),
  filter: z.enum(['black_and_white', 'grey']),
  /** From -1 (lightest) to 1 (darkest); 0 is the default. */
  darkness: z.number().min(-1).max(1),
  /** The turn chosen in the scanner. Applied before the automatic turn of a landscape page. */
  uprightRotation: rotationSchema.optional(),
});
export type PhotoAdjustment = z.infer<typeof photoAdjustmentSchema>;

/** What the server turns into pages. */
export const pageSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('file'), uploadId: idSchema }),
  z.object({ kind: z.literal('photo'), uploadId: idSchema, adjustment: photoAdjustmentSchema }),
  z.object({ kind: z.literal('text'), text: z.string().min(1).max(MAX_TEXT_LENGTH) }),
  z.object({
    kind: z.literal('cover'),
    text: z.string().max(MAX_COVER_TEXT_LENGTH),
    recipients: z.array(e164Schema).max(MAX_RECIPIENT_COUNT),
    /** Includes the cover, which is always exactly one page. */
    totalPageCount: z.number().int().min(1).max(MAX_PAGE_COUNT),
    language: languageSchema,
  }),
  /** A page that the account already has, such as one from a received fax. */
  z.object({ kind: z.literal('page'), pageId: idSchema }),
]);
export type PageSource = z.infer<typeof pageSourceSchema>;
