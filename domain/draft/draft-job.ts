import type { JobContent } from '../api/delivery-calls';
import { type SendOptions, sendOptionsSchema } from '../models/account';
import type { Page } from '../models/document';
import type { SentFax } from '../models/fax';
import { getScheduleError } from '../schedule';
import { findCover } from './cover';
import type { Draft, DraftWithSettings } from './draft';
import { findLimitError } from './draft-limits';
import { resolveRecipients } from './draft-recipients';
import { findFinalPage } from './render-keys';

/** Dialling, ringing and the T.30 negotiation before the first page. */
const CALL_SETUP_SECONDS = 15;

export type SendBlocker =
  | 'conflict'
  | 'invalid_recipient'
  | 'no_recipients'
  | 'no_pages'
  | 'over_limit'
  | 'invalid_schedule'
  | 'pages_pending';

export function resolveOptions({
  draft,
  defaults,
}: Omit<DraftWithSettings, 'language'>): SendOptions {
  return sendOptionsSchema.parse({ ...defaults, ...draft.options });
}

/** Returns the pages to send, the cover first, or null while any of them is not rendered. */
export function findReadyPages(state: DraftWithSettings): Page[] | null {
  const cover = findCover(state);
  const bodyPages = state.draft.pages.map((page) => findFinalPage(state.draft, page));
  const pages = cover ? [cover.page, ...bodyPages] : bodyPages;
  return pages.every((page) => page !== undefined) ? pages : null;
}

/** The duration of one call. */
export function estimateLineSeconds(pages: Page[]): number {
  return pages.reduce((sum, page) => sum + page.lineSeconds, CALL_SETUP_SECONDS);
}

function hasInvalidSchedule({ scheduledAt, editedJob }: Draft, now: number): boolean {
  // The server accepts an edit that keeps its job's time, or answers that the job has started.
  if (scheduledAt === null || scheduledAt === editedJob?.scheduledAt) return false;
  return getScheduleError(scheduledAt, now) !== null;
}

/** Returns the first reason, from the top of the form, that the draft cannot be sent. */
export function findSendBlocker(state: DraftWithSettings, now: number): SendBlocker | null {
  const { draft, defaults } = state;
  const { numbers, problems } = resolveRecipients(draft, defaults.defaultCountry);
  const hasCoverMessage = draft.hasCover && draft.coverText.trim() !== '';
  if (draft.conflict) return 'conflict';
  if (problems.length > 0) return 'invalid_recipient';
  if (numbers.length === 0) return 'no_recipients';
  if (draft.pages.length === 0 && !hasCoverMessage) return 'no_pages';
  if (findLimitError(draft)) return 'over_limit';
  if (hasInvalidSchedule(draft, now)) return 'invalid_schedule';
  return findReadyPages(state) ? null : 'pages_pending';
}

/** Returns the request for `submitFax` or `updateJob`, or null while Send is blocked. */
export function buildJobContent(state: DraftWithSettings, now: number): JobContent | null {
  const { draft, defaults } = state;
  const pages = findReadyPages(state);
  if (!pages || findSendBlocker(state, now)) return null;
  return {
    faxId: draft.editedJob?.faxId ?? draft.id,
    recipients: resolveRecipients(draft, defaults.defaultCountry).numbers,
    pageIds: pages.map(({ id }) => id),
    options: resolveOptions(state),
    coverText: draft.hasCover ? draft.coverText : null,
    scheduledAt: draft.scheduledAt,
    replyToId: draft.replyToId,
  };
}

export function getJobContent(fax: SentFax): JobContent {
  const { entry, document, options, coverText, scheduledAt, replyToId } = fax;
  const pageIds = document.pages.map(({ id }) => id);
  return {
    faxId: entry.id,
    recipients: entry.numbers,
    pageIds,
    options,
    coverText,
    scheduledAt,
    replyToId,
  };
}

/** Returns true when the draft holds no change of the user's that `content` lacks. */
export function matchesJobContent(
  { draft, defaults }: DraftWithSettings,
  content: JobContent,
): boolean {
  const { numbers, problems } = resolveRecipients(draft, defaults.defaultCountry);
  const pageIds = draft.pages.map((page) => findFinalPage(draft, page)?.id ?? page.id);
  const sentOptions: Record<string, unknown> = content.options;
  return (
    problems.length === 0 &&
    numbers.join() === content.recipients.join() &&
    (draft.hasCover ? draft.coverText : null) === content.coverText &&
    pageIds.join() === content.pageIds.slice(draft.hasCover ? 1 : 0).join() &&
    draft.scheduledAt === content.scheduledAt &&
    Object.entries(draft.options).every(([name, value]) => sentOptions[name] === value)
  );
}
