import * as z from 'zod/v3';

import { deliveryErrorSchema, deliveryStatusSchema } from './delivery';
import { countSchema, epochMsSchema, idSchema } from './primitives';

const entryBaseSchema = z.object({
  /** The id of the OutgoingFax or IncomingFax. */
  id: idSchema,
  /** When the fax was submitted or received. Immutable, which keeps paging stable. */
  createdAt: epochMsSchema,
  /** Commit time of the last write, stored as the Firestore timestamp `updatedAt`. */
  updatedAtMicros: countSchema,
  /** The recipients, or the sender. Empty for an unknown sender. */
  numbers: z.array(z.string()),
  pageCount: countSchema,
  thumbnailUrl: z.string().nullable(),
  /** Owner-writable. A sent fax becomes unread when it fails, until its detail is opened. */
  read: z.boolean(),
  /** Owner-writable. */
  note: z.string(),
  /** A deleted entry stays as a tombstone, so that other devices learn of the deletion. */
  deleted: z.boolean(),
});

export const sentEntrySchema = entryBaseSchema.extend({
  direction: z.literal('sent'),
  /** The job's status over all recipients. */
  status: deliveryStatusSchema,
  deliveredCount: countSchema,
  /** Progress of the call in progress. */
  pagesSent: countSchema,
  /** The earliest scheduled send or retry. */
  nextAttemptAt: epochMsSchema.nullable(),
  lastError: deliveryErrorSchema.nullable(),
  /** When the job reached its final status; null while it is live. */
  finishedAt: epochMsSchema.nullable(),
});
export type SentEntry = z.infer<typeof sentEntrySchema>;

export const receivedStatusSchema = z.enum(['received', 'incomplete', 'unreadable']);
export type ReceivedStatus = z.infer<typeof receivedStatusSchema>;

export const receivedEntrySchema = entryBaseSchema.extend({
  direction: z.literal('received'),
  status: receivedStatusSchema,
});
export type ReceivedEntry = z.infer<typeof receivedEntrySchema>;

/** All that a list row shows of one fax. */
export const entrySchema = z.discriminatedUnion('direction', [
  sentEntrySchema,
  receivedEntrySchema,
]);
export type Entry = z.infer<typeof entrySchema>;

export const entryStatusSchema = z.enum([
  ...deliveryStatusSchema.options,
  ...receivedStatusSchema.options,
]);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

export const MAX_SEARCH_LENGTH = 64;

export const archiveFiltersSchema = z.strictObject({
  direction: z.enum(['sent', 'received']).optional(),
  statuses: z.array(entryStatusSchema).min(1).max(entryStatusSchema.options.length).optional(),
  /** Inclusive lower bound of `createdAt`. */
  fromTime: epochMsSchema.optional(),
  /** Exclusive upper bound of `createdAt`. */
  toTime: epochMsSchema.optional(),
  /** A whole number, or its first or last digits, as the user typed it. */
  search: z.string().max(MAX_SEARCH_LENGTH).optional(),
});
export type ArchiveFilters = z.infer<typeof archiveFiltersSchema>;
