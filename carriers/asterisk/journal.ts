import * as z from 'zod';

import { SECOND_MS, TELEFAX_START_TIMEOUT_MS } from '@/domain/limits';
import type { AttemptResult } from '@/domain/models/delivery';

/** spandsp reports this resolution until a fax machine has identified itself. */
export const UNNEGOTIATED_RESOLUTION = '0x0';

const journalSchema = z.object({
  version: z.literal('1'),
  state: z.enum(['dialing', 'answered', 'ended']),
  /** Epoch seconds, like the other times. */
  startedAt: z.coerce.number(),
  faxStatus: z.string().default(''),
  faxPages: z.coerce.number().default(0),
  faxResolution: z.string().default(''),
});

const outboundJournalSchema = journalSchema.extend({
  telefax: z.stringbool(),
  pageCount: z.coerce.number(),
  dialStatus: z.string().default(''),
  answeredAt: z.coerce.number().optional(),
  endedAt: z.coerce.number().optional(),
});
export type OutboundJournal = z.infer<typeof outboundJournalSchema>;

const inboundJournalSchema = journalSchema.extend({
  channelId: z.string(),
  toDigits: z.string(),
  callerId: z.string(),
});
export type InboundJournal = z.infer<typeof inboundJournalSchema>;

/** Returns null when there is no whole record: a last line without a newline is half-written. */
function parseJournal<Journal>(schema: z.ZodType<Journal>, file: Buffer | null): Journal | null {
  const records = file?.toString().split('\n').slice(0, -1) ?? [];
  if (records.length === 0) return null;
  return schema.parse(Object.fromEntries(new URLSearchParams(records.join('&'))));
}

export function parseOutboundJournal(file: Buffer | null): OutboundJournal | null {
  return parseJournal(outboundJournalSchema, file);
}

export function parseInboundJournal(file: Buffer | null): InboundJournal | null {
  return parseJournal(inboundJournalSchema, file);
}

/** Returns the result of a call whose journal has the state `ended`. */
export function getAttemptResult(journal: OutboundJournal): AttemptResult {
  if (journal.dialStatus === 'BUSY') return 'busy';
  if (journal.dialStatus === 'NOANSWER') return 'no_answer';
  if (journal.dialStatus !== 'ANSWER') return 'line_error';

  if (journal.faxStatus === 'SUCCESS') {
    return journal.faxPages >= journal.pageCount ? 'ok' : 'line_error';
  }
  // SendFAX never ran: the far end hung up during the prompt.
  if (journal.faxStatus === '') return 'no_fax_tone';
  if (journal.faxResolution !== UNNEGOTIATED_RESOLUTION) return 'line_error';
  const hasTimedOut = getDurationSec(journal) * SECOND_MS >= TELEFAX_START_TIMEOUT_MS;
  return journal.telefax && hasTimedOut ? 'start_timeout' : 'no_fax_tone';
}

/** Returns the seconds from answer to hangup, which is 0 for an unanswered call. */
export function getDurationSec({ answeredAt, endedAt }: OutboundJournal): number {
  return answeredAt && endedAt ? Math.max(0, endedAt - answeredAt) : 0;
}
