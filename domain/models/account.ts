import * as z from 'zod/v3';

import {
  MAX_RETRY_ATTEMPTS,
  MAX_RETRY_INTERVAL_MIN,
  MIN_RETRY_ATTEMPTS,
  MIN_RETRY_INTERVAL_MIN,
} from '../limits';
import { e164Schema, epochMsSchema } from './primitives';

export const accountSchema = z.object({
  /** The Firebase Authentication uid. */
  id: z.string(),
  googleSub: z.string(),
  displayName: z.string(),
  /** Null while the carrier's pool is empty; each `createAccount` call tries again. */
  incomingFaxNumber: e164Schema.nullable(),
  createdAt: epochMsSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const sendOptionsSchema = z.object({
  telefaxMode: z.boolean(),
  retryEnabled: z.boolean(),
  /** The total number of attempts, including the first. */
  retryAttempts: z.number().int().min(MIN_RETRY_ATTEMPTS).max(MAX_RETRY_ATTEMPTS),
  retryIntervalMin: z.number().int().min(MIN_RETRY_INTERVAL_MIN).max(MAX_RETRY_INTERVAL_MIN),
});
export type SendOptions = z.infer<typeof sendOptionsSchema>;

export const sendDefaultsSchema = sendOptionsSchema.extend({
  /** ISO 3166-1 alpha-2. */
  defaultCountry: z.string().regex(/^[A-Z]{2}$/),
});
export type SendDefaults = z.infer<typeof sendDefaultsSchema>;

export const INITIAL_SEND_DEFAULTS: SendDefaults = {
  telefaxMode: false,
  retryEnabled: false,
  retryAttempts: 3,
  retryIntervalMin: 5,
  defaultCountry: 'IR',
};
