import { MAX_RECIPIENT_COUNT } from '../limits';
import { type ParsedRecipients, extractDigits, parseRecipients } from '../recipients';
import type { Draft } from './draft';

const TRAILING_SEPARATOR = /[,;،؛]$/;

/** Returns the chips and the typed text together, since a number counts before it is a chip. */
export function resolveRecipients(draft: Draft, defaultCountry: string): ParsedRecipients {
  const country = draft.country ?? defaultCountry;
  const typed = parseRecipients(draft.recipientText, country);
  const numbers = [...new Set([...draft.recipients, ...typed.numbers])];
  // This runs on each keystroke, so the chips are parsed again only to report the excess.
  if (numbers.length <= MAX_RECIPIENT_COUNT) return { numbers, problems: typed.problems };
  return parseRecipients([...draft.recipients, draft.recipientText].join('\n'), country);
}

/** Makes a chip of each valid typed number. The rest stays in the field. */
export function commitRecipientText(draft: Draft, defaultCountry: string): Draft {
  const { numbers, problems } = resolveRecipients(draft, defaultCountry);
  const recipientText = problems.map(({ text }) => text).join(', ');
  return { ...draft, recipients: numbers, recipientText };
}

/** Adds E.164 `numbers` as chips. Those past the limit go to the field, which says why. */
export function addRecipients(draft: Draft, numbers: string[], defaultCountry: string): Draft {
  const recipients = [...draft.recipients, ...numbers];
  return commitRecipientText({ ...draft, recipients }, defaultCountry);
}

/** Replaces the typed item `problemText` with a chip for `number`. */
export function acceptSuggestion(
  draft: Draft,
  problemText: string,
  number: string,
  defaultCountry: string,
): Draft {
  const { numbers, problems } = resolveRecipients(draft, defaultCountry);
  const recipientText = problems
    .map(({ text }) => (text === problemText ? number : text))
    .join('\n');
  return commitRecipientText({ ...draft, recipients: numbers, recipientText }, defaultCountry);
}

export function removeRecipient(draft: Draft, number: string): Draft {
  return { ...draft, recipients: draft.recipients.filter((recipient) => recipient !== number) };
}

/** Half a number can be valid, so only a typed separator or a pasted list makes chips. */
export function setRecipientText(draft: Draft, text: string, defaultCountry: string): Draft {
  const typedDraft = { ...draft, recipientText: text };
  const addedLength = text.length - draft.recipientText.length;
  const { numbers } = parseRecipients(text, draft.country ?? defaultCountry);
  const isPastedList = addedLength > 1 && numbers.length > 1;
  const isTerminated = addedLength > 0 && numbers.length > 0 && TRAILING_SEPARATOR.test(text);
  return isPastedList || isTerminated
    ? commitRecipientText(typedDraft, defaultCountry)
    : typedDraft;
}

/** Returns the numbers of `recentNumbers` that are not recipients yet and match the typed digits. */
export function filterRecentNumbers(draft: Draft, recentNumbers: string[]): string[] {
  const typedDigits = extractDigits(draft.recipientText).replace(/^0+/, '');
  return recentNumbers.filter(
    (number) => number.includes(typedDigits) && !draft.recipients.includes(number),
  );
}
