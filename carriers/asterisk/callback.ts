import { createHash, timingSafeEqual } from 'node:crypto';

import * as z from 'zod';

import type { CallbackHint } from '@/functions/src/carrier/carrier';

import { callIdSchema } from './call-variables';

const hintSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('outbound'), attemptId: callIdSchema }),
  z.object({ kind: z.literal('inbound') }),
]);

/** Gives both sides of a comparison the same length. */
function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** The secret is in the form-encoded body, because request logs keep URLs. */
export function parseCallback(body: string, expectedSecret: string): CallbackHint | null {
  const { secret = '', ...fields } = Object.fromEntries(new URLSearchParams(body));
  if (!timingSafeEqual(hashSecret(secret), hashSecret(expectedSecret))) return null;
  return hintSchema.safeParse(fields).data ?? null;
}
