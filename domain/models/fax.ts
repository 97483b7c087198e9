import * as z from 'zod/v3';

import { sendOptionsSchema } from './account';
import { attemptSchema, deliverySchema } from './delivery';
import { faxDocumentSchema } from './document';
import { receivedEntrySchema, sentEntrySchema } from './entry';
import { countSchema, epochMsSchema, idSchema } from './primitives';

export const sentFaxSchema = z.object({
  direction: z.literal('sent'),
  entry: sentEntrySchema,
  document: faxDocumentSchema,
  options: sendOptionsSchema,
  /** When not null, the document's first page is the cover. */
  coverText: z.string().nullable(),
  scheduledAt: epochMsSchema.nullable(),
  replyToId: idSchema.nullable(),
  /** `updateJob` must quote the current value. */
  version: countSchema,
  deliveries: z.array(deliverySchema),
  /** Oldest first. */
  attempts: z.array(attemptSchema),
});
export type SentFax = z.infer<typeof sentFaxSchema>;

const receivedFaxSchema = z.object({
  direction: z.literal('received'),
  entry: receivedEntrySchema,
  /** Null when the carrier's file could not be converted. */
  document: faxDocumentSchema.nullable(),
  /** API path of the file exactly as the carrier delivered it. */
  originalUrl: z.string(),
});
export type ReceivedFax = z.infer<typeof receivedFaxSchema>;

export const faxSchema = z.discriminatedUnion('direction', [sentFaxSchema, receivedFaxSchema]);
export type Fax = z.infer<typeof faxSchema>;
