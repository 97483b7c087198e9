import type { Page } from '../models/document';
import type { Fax, SentFax } from '../models/fax';
import type { Rotation } from '../models/primitives';
import { parseRecipients } from '../recipients';
import { type Draft, createDraft } from './draft';
import { addCarriedPage } from './page-changes';

export function createForwardDraft(id: string, pages: Page[], rotation: Rotation = 0): Draft {
  const unrotatedDraft = pages.reduce(
    (draft, page, index) => addCarriedPage(draft, `${id}-${index}`, page),
    createDraft(id),
  );
  return { ...unrotatedDraft, pages: unrotatedDraft.pages.map((page) => ({ ...page, rotation })) };
}

/** A sender's number that cannot take a fax is left as text, where the field shows the reason. */
export function createReplyDraft(id: string, fax: Fax, pages: Page[], rotation?: Rotation): Draft {
  // A valid caller ID is stored as E.164, which needs no country.
  const { numbers, problems } = parseRecipients(fax.entry.numbers.join('\n'), '');
  return {
    ...createForwardDraft(id, pages, rotation),
    recipients: numbers,
    recipientText: problems.map(({ text }) => text).join(', '),
    replyToId: fax.direction === 'received' ? fax.entry.id : null,
  };
}

export function createJobEditDraft(id: string, fax: SentFax): Draft {
  const { coverText, scheduledAt } = fax;
  const hasCover = coverText !== null;
  // Listing a cancelled recipient would schedule it again.
  const deliveries = fax.deliveries.filter(({ status }) => status !== 'cancelled');
  return {
    ...createForwardDraft(id, fax.document.pages.slice(hasCover ? 1 : 0)),
    recipients: deliveries.map(({ toNumber }) => toNumber),
    hasCover,
    coverText: coverText ?? '',
    options: fax.options,
    scheduledAt,
    replyToId: fax.replyToId,
    editedJob: { faxId: fax.entry.id, version: fax.version, scheduledAt },
  };
}
