import * as z from 'zod/v3';

import { archiveFiltersSchema, entrySchema } from '../models/entry';
import { faxSchema } from '../models/fax';
import { countSchema, idSchema } from '../models/primitives';

export const archiveCalls = {
  /** Returns one page of entries, ordered by (`createdAt`, `id`) descending. */
  listFaxes: {
    request: z.object({
      cursor: z.string().max(512).nullish(),
      filters: archiveFiltersSchema.default({}),
    }),
    response: z.object({
      entries: z.array(entrySchema),
      nextCursor: z.string().nullable(),
      /** The page reflects every write up to this Firestore time. */
      readTimeMicros: countSchema,
    }),
  },
  getFax: { request: z.object({ faxId: idSchema }), response: z.object({ fax: faxSchema }) },
  deleteItem: {
    request: z.object({ kind: z.enum(['fax', 'document', 'signature']), id: idSchema }),
    response: z.object({}),
  },
  /** Undoes `deleteItem` for a fax that has not been purged yet. */
  restoreFax: { request: z.object({ faxId: idSchema }), response: z.object({}) },
};
