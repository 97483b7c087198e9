import * as z from 'zod/v3';

import type { Account } from '@/domain/models/account';
import type { Attempt, Delivery } from '@/domain/models/delivery';
import type { SentFax } from '@/domain/models/fax';
import { languageSchema } from '@/domain/models/primitives';

import { requireAccount } from '../accounts/account-record';
import { type Report, type ReportSection, buildReportPdf } from '../documents/document-files';
import type { ServerContext } from '../platform/server-context';
import { formatNumber } from '../rendering/text/format-number';
import type { JobKey } from './job-records';
import { REPORT_STRINGS, type ReportStrings } from './report-strings';
import { readSentFax } from './sent-fax';

type ReportRow = ReportSection['rows'][number];

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const reportLocaleSchema = z.object({
  language: languageSchema.default('en'),
  timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone name').default('UTC'),
});
type ReportLocale = z.infer<typeof reportLocaleSchema>;

interface ReportFormat extends ReportStrings {
  formatTime(time: number): string;
  formatCount(count: number): string;
  formatDuration(durationSec: number): string;
}

function createReportFormat({ language, timeZone }: ReportLocale): ReportFormat {
  const strings = REPORT_STRINGS[language];
  // Each time carries its own offset, because a job can span a daylight saving change.
  const timeFormat = new Intl.DateTimeFormat(strings.locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    timeZone,
    timeZoneName: 'shortOffset',
  });
  const formatUnit = (value: number, unit: string): string =>
    value.toLocaleString(strings.locale, { style: 'unit', unit, unitDisplay: 'short' });
  return {
    ...strings,
    formatTime: (time) => timeFormat.format(time),
    formatCount: (count) => count.toLocaleString(strings.locale),
    formatDuration(durationSec) {
      const seconds = formatUnit(durationSec % 60, 'second');
      const minuteCount = Math.floor(durationSec / 60);
      return minuteCount > 0 ? `${formatUnit(minuteCount, 'minute')} ${seconds}` : seconds;
    },
  };
}

function createAttemptRow(
  attempt: Attempt,
  { position, pageCount }: { position: number; pageCount: number },
  format: ReportFormat,
): ReportRow {
  const formatLabel = attempt.isManual ? format.formatResend : format.formatCall;
  const progress = attempt.result === 'ok' ? format.statuses.delivered : format.inProgress;
  const details = [
    attempt.reason ? format.errors[attempt.reason] : progress,
    format.formatPagesSent(format.formatCount(attempt.pagesSent), format.formatCount(pageCount)),
  ];
  if (attempt.durationSec > 0) details.push(format.formatDuration(attempt.durationSec));
  return {
    label: formatLabel(format.formatCount(position)),
    value: `${format.formatTime(attempt.startedAt)}\n${details.join(format.listSeparator)}`,
  };
}

function createRecipientSection(
  fax: SentFax,
  delivery: Delivery,
  format: ReportFormat,
): ReportSection {
  const { pageCount } = fax.document;
  const reason = delivery.lastError ? ` (${format.errors[delivery.lastError]})` : '';
  const attemptRows = fax.attempts
    .filter(({ deliveryId }) => deliveryId === delivery.id)
    .map((attempt, index) => createAttemptRow(attempt, { position: index + 1, pageCount }, format));
  return {
    heading: format.formatRecipient(formatNumber(delivery.toNumber)),
    rows: [
      { label: format.status, value: format.statuses[delivery.status] + reason },
      ...attemptRows,
    ],
  };
}

export function createReportContent(
  { fax, account, issuedAt }: { fax: SentFax; account: Account; issuedAt: number },
  locale: ReportLocale,
): Report {
  const format = createReportFormat(locale);
  const { displayName, incomingFaxNumber } = account;
  const summary: [label: string, value: string | null][] = [
    [format.sender, displayName],
    [format.senderNumber, incomingFaxNumber && formatNumber(incomingFaxNumber)],
    [format.pages, format.formatCount(fax.document.pageCount)],
    [format.submitted, format.formatTime(fax.entry.createdAt)],
    [format.scheduled, fax.scheduledAt === null ? null : format.formatTime(fax.scheduledAt)],
    [format.telefaxMode, fax.options.telefaxMode ? format.on : null],
    [format.issued, format.formatTime(issuedAt)],
    [format.timeZone, locale.timeZone],
    // The isolate marks keep the id's groups in order inside right-to-left text.
    [format.reference, `\u2066${fax.entry.id}\u2069`],
  ];
  return {
    language: locale.language,
    title: format.title,
    sections: [
      { rows: summary.flatMap(([label, value]) => (value ? { label, value } : [])) },
      ...fax.deliveries.map((delivery) => createRecipientSection(fax, delivery, format)),
    ],
  };
}

/** Returns the transmission report as a PDF. */
export async function buildReport(
  context: ServerContext,
  { accountId, faxId }: JobKey,
  locale: ReportLocale,
): Promise<Uint8Array> {
  const fax = await readSentFax(context, accountId, faxId);
  const account = await requireAccount(context.firestore, accountId);
  const content = createReportContent({ fax, account, issuedAt: context.clock.now() }, locale);
  return buildReportPdf(context, accountId, content, fax.document.pages[0].id);
}
