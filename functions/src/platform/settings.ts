import * as z from 'zod';

import { MEGABYTE } from '@/domain/limits';

export interface DailyAllowance {
  pages: number;
  calls: number;
  uploadBytes: number;
  renderedPages: number;
}

export interface ServerSettings {
  /** Origins of the website, for CORS. */
  allowedOrigins: string[];
  /** Public URL of the `carrier` function, without a trailing slash. */
  carrierFunctionUrl: string;
  /** ISO codes of the countries that may be dialled. Empty allows all. */
  allowedCountries: string[];
  dailyAllowance: DailyAllowance;
}

const commaListSchema = z
  .string()
  .default('')
  .transform((value) => value.split(/[\s,]+/).filter(Boolean));
const allowanceSchema = z.coerce.number().int().positive();

const httpUrlSchema = z.url({ protocol: /^https?$/ });
/** CORS compares origins exactly, so a trailing slash would lock the website out. */
const originSchema = httpUrlSchema.transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  ALLOWED_ORIGINS: commaListSchema.pipe(z.array(originSchema)),
  CARRIER_FUNCTION_URL: httpUrlSchema,
  ALLOWED_COUNTRIES: commaListSchema.pipe(z.array(z.string().regex(/^[A-Z]{2}$/))),
  DAILY_PAGE_ALLOWANCE: allowanceSchema.default(2000),
  DAILY_CALL_ALLOWANCE: allowanceSchema.default(300),
  DAILY_UPLOAD_ALLOWANCE_MB: allowanceSchema.default(500),
  DAILY_RENDER_ALLOWANCE: allowanceSchema.default(10_000),
});

/** Throws an error that names each missing or invalid variable. */
export function readServerSettings(
  environment: Record<string, string | undefined>,
): ServerSettings {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid server settings:\n${z.prettifyError(result.error)}`);
  }
  return {
    allowedOrigins: result.data.ALLOWED_ORIGINS,
    carrierFunctionUrl: result.data.CARRIER_FUNCTION_URL.replace(/\/$/, ''),
    allowedCountries: result.data.ALLOWED_COUNTRIES,
    dailyAllowance: {
      pages: result.data.DAILY_PAGE_ALLOWANCE,
      calls: result.data.DAILY_CALL_ALLOWANCE,
      uploadBytes: result.data.DAILY_UPLOAD_ALLOWANCE_MB * MEGABYTE,
      renderedPages: result.data.DAILY_RENDER_ALLOWANCE,
    },
  };
}
