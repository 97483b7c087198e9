import * as z from 'zod/v3';

import { accountSchema, sendDefaultsSchema } from '../models/account';

const emptySchema = z.object({});
const pushTokenSchema = z.string().min(1).max(4096);
const defaultsSchema = z.object({ sendDefaults: sendDefaultsSchema });

export const accountCalls = {
  /** Idempotent: returns the existing account on every call after the first. */
  createAccount: { request: emptySchema, response: z.object({ account: accountSchema }) },
  deleteAccount: { request: emptySchema, response: emptySchema },
  getDefaults: { request: emptySchema, response: defaultsSchema },
  saveDefaults: { request: defaultsSchema, response: defaultsSchema },
  registerDeviceToken: {
    request: z.object({ pushToken: pushTokenSchema, platform: z.enum(['ios', 'android', 'web']) }),
    response: emptySchema,
  },
  unregisterDeviceToken: {
    request: z.object({ pushToken: pushTokenSchema }),
    response: emptySchema,
  },
};
