import * as z from 'zod';

import { E164_PATTERN } from '@/domain/models/primitives';
import type { OutgoingCall } from '@/functions/src/carrier/carrier';

/** The width of the name field in spandsp's header line. */
const MAX_HEADER_NAME_LENGTH = 50;
/** spandsp prints no header line at all for an empty name. */
const DEFAULT_HEADER_NAME = 'Hoopoe';

/** A call's id is a channel id and a file name on the gateway. */
export const callIdSchema = z.string().regex(/^\w{1,100}$/);

const outgoingCallSchema = z.object({
  attemptId: callIdSchema,
  toNumber: z.string().regex(E164_PATTERN),
  fromNumber: z.string().regex(E164_PATTERN).nullable(),
  pageCount: z.int().positive(),
  documentUrl: z.string().regex(/^https?:\/\/[\w.~:/-]+$/),
  documentByteCount: z.int().positive(),
});

/**
 * The header font draws one glyph per byte and has no Persian letters. Accents are removed, and a
 * word that is still not ASCII is omitted, because a part of it would read as a different name.
 */
export function formatHeaderName(senderName: string): string {
  const words = senderName
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .split(/\s+/);
  const asciiName = words.filter((word) => /^[!-~]+$/.test(word)).join(' ');
  return asciiName.slice(0, MAX_HEADER_NAME_LENGTH) || DEFAULT_HEADER_NAME;
}

/** Returns the channel variables that extensions.conf reads. None can hold dialplan syntax. */
export function createCallVariables(call: OutgoingCall): Record<string, string> {
  const { error } = outgoingCallSchema.safeParse(call);
  if (error) throw new Error(`Invalid outgoing call:\n${z.prettifyError(error)}`);

  return {
    ATTEMPT_ID: call.attemptId,
    TO_NUMBER: call.toNumber,
    FROM_NUMBER: call.fromNumber ?? '',
    HEADER_NAME_BASE64: Buffer.from(formatHeaderName(call.senderName)).toString('base64'),
    TELEFAX_MODE: call.telefaxMode ? '1' : '0',
    PAGE_COUNT: String(call.pageCount),
    DOCUMENT_URL: call.documentUrl,
    DOCUMENT_BYTE_COUNT: String(call.documentByteCount),
  };
}
