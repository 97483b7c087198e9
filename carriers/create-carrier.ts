import * as z from 'zod';

import type { Carrier } from '@/functions/src/carrier/carrier';

import { createAsteriskCarrier } from './asterisk/asterisk-carrier';
import { ASTERISK_SECRET_NAMES, asteriskSettingsSchema } from './asterisk/asterisk-settings';

type Environment = Record<string, string | undefined>;

/** The Firebase secrets that the production entry binds to the functions. */
export const CARRIER_SECRET_NAMES = ASTERISK_SECRET_NAMES;

const carrierNameSchema = z.object({ FAX_CARRIER: z.enum(['asterisk']) });

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(`Invalid carrier settings:\n${z.prettifyError(result.error)}`);
}

/** Throws an error that names each missing or invalid variable. */
export function createCarrier(environment: Environment): Carrier {
  switch (parseSettings(carrierNameSchema, environment).FAX_CARRIER) {
    case 'asterisk':
      return createAsteriskCarrier(parseSettings(asteriskSettingsSchema, environment));
  }
}
