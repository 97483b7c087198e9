import * as z from 'zod/v3';

import { countSchema, e164Schema, epochMsSchema, idSchema } from './primitives';

export const deliveryStatusSchema = z.enum([
  'scheduled',
  'queued',
  'sending',
  'awaiting_start',
  'retry_waiting',
  'delivered',
  'failed',
  'cancelled',
]);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

export const attemptResultSchema = z.enum([
  'ok',
  'busy',
  'no_answer',
  'no_fax_tone',
  'start_timeout',
  'line_error',
]);
export type AttemptResult = z.infer<typeof attemptResultSchema>;

/** Why a delivery is not delivered: the last call's result, or the reason that no call was made. */
export const deliveryErrorSchema = z.enum([
  ...attemptResultSchema.exclude(['ok']).options,
  'cannot_send',
  'allowance_exceeded',
  'destination_not_allowed',
  /** The carrier never accepted the call. */
  'carrier_unavailable',
  /** The carrier lost the call, so the fax may have arrived. It is never retried automatically. */
  'outcome_unknown',
]);
export type DeliveryError = z.infer<typeof deliveryErrorSchema>;

export const attemptSchema = z.object({
  id: idSchema,
  deliveryId: idSchema,
  startedAt: epochMsSchema,
  endedAt: epochMsSchema.nullable(),
  /** Null while the call is in progress. */
  result: attemptResultSchema.nullable(),
  /** Equals a failed `result`, or names the specific cause of a `line_error`. */
  reason: deliveryErrorSchema.nullable(),
  durationSec: countSchema,
  pagesSent: countSchema,
  /** True for "Resend now", which does not count toward `retryAttempts`. */
  isManual: z.boolean(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const deliverySchema = z.object({
  id: idSchema,
  faxId: idSchema,
  toNumber: e164Schema,
  status: deliveryStatusSchema,
  attemptsMade: countSchema,
  nextAttemptAt: epochMsSchema.nullable(),
  lastError: deliveryErrorSchema.nullable(),
  pagesSent: countSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

export function isFinalStatus(status: DeliveryStatus): boolean {
  return status === 'delivered' || status === 'failed' || status === 'cancelled';
}

export function isCancellableStatus(status: DeliveryStatus): boolean {
  return status === 'scheduled' || status === 'queued' || status === 'retry_waiting';
}

export function isInCallStatus(status: DeliveryStatus): boolean {
  return status === 'sending' || status === 'awaiting_start';
}
