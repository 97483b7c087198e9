import * as z from 'zod/v3';

import { MAX_COVER_TEXT_LENGTH, MAX_PAGE_COUNT, MAX_RECIPIENT_COUNT } from '../limits';
import { sendOptionsSchema } from '../models/account';
import { sentEntrySchema } from '../models/entry';
import { countSchema, epochMsSchema, idSchema } from '../models/primitives';

const jobContentSchema = z.object({
  /** Generated on the device. It is the idempotency key of `submitFax` and becomes the job's id. */
  faxId: idSchema,
  /** E.164, or any form that `parseRecipients` accepts with the account's default country. */
  recipients: z.array(z.string().max(64)).min(1).max(MAX_RECIPIENT_COUNT),
  /** In sending order, starting with the rendered cover when `coverText` is not null. */
  pageIds: z.array(idSchema).min(1).max(MAX_PAGE_COUNT),
  options: sendOptionsSchema,
  coverText: z.string().max(MAX_COVER_TEXT_LENGTH).nullable().default(null),
  scheduledAt: epochMsSchema.nullable().default(null),
  replyToId: idSchema.nullable().default(null),
});
export type JobContent = z.infer<typeof jobContentSchema>;

/** Without `deliveryId`, the action applies to every recipient whose status allows it. */
const jobTargetSchema = z.object({ faxId: idSchema, deliveryId: idSchema.optional() });
const jobResponseSchema = z.object({ entry: sentEntrySchema });

export const deliveryCalls = {
  submitFax: { request: jobContentSchema, response: jobResponseSchema },
  /** Replaces a scheduled job. A null `scheduledAt` sends it now. */
  updateJob: {
    request: jobContentSchema.extend({ version: countSchema }),
    response: jobResponseSchema,
  },
  /** Queues a scheduled job immediately. */
  sendNow: { request: z.object({ faxId: idSchema }), response: jobResponseSchema },
  cancelJob: {
    request: jobTargetSchema,
    /** `inCallCount` is the number of targeted recipients whose call had already started. */
    response: jobResponseSchema.extend({ inCallCount: countSchema }),
  },
  resendNow: {
    /** A repeat with the same `requestId` makes no second call, even if the first has failed. */
    request: jobTargetSchema.extend({ requestId: idSchema.optional() }),
    response: jobResponseSchema,
  },
};
