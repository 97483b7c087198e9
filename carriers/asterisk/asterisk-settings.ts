import * as z from 'zod';

import { type NumberRange, numberPoolSchema } from './number-pool';

export interface AsteriskSettings {
  /** The origin of the gateway's HTTP server. */
  origin: string;
  /** The password of the user `hoopoe` in ari.conf and manager.conf. */
  password: string;
  callbackSecret: string;
  lineCount: number;
  numberPool: NumberRange[];
}

export const ASTERISK_SECRET_NAMES = ['ASTERISK_PASSWORD', 'ASTERISK_CALLBACK_SECRET'];

/** Letters and digits need no escaping in Asterisk's configuration files. */
const secretSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{32,}$/, 'Expected 32 or more letters and digits');

export const asteriskSettingsSchema = z
  .object({
    ASTERISK_URL: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }),
    ASTERISK_PASSWORD: secretSchema,
    ASTERISK_CALLBACK_SECRET: secretSchema,
    ASTERISK_LINE_COUNT: z.coerce.number().int().positive(),
    ASTERISK_NUMBER_POOL: numberPoolSchema,
  })
  .transform((environment): AsteriskSettings => ({
    origin: new URL(environment.ASTERISK_URL).origin,
    password: environment.ASTERISK_PASSWORD,
    callbackSecret: environment.ASTERISK_CALLBACK_SECRET,
    lineCount: environment.ASTERISK_LINE_COUNT,
    numberPool: environment.ASTERISK_NUMBER_POOL,
  }));
