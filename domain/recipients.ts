import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max';

import { MAX_RECIPIENT_COUNT } from './limits';
import { parseValidNumber } from './numbers/fax-number';
import { normalizeNumberText } from './numbers/number-text';
import { type Rejection, parseRecipient } from './numbers/parse-recipient';

export { normalizeCallerId } from './numbers/caller-id';
export { isLikelySwitchboard } from './numbers/fax-number';
export { convertDigitsToAscii, extractDigits } from './numbers/number-text';
export type { RecipientProblemReason } from './numbers/parse-recipient';

export interface RecipientProblem extends Rejection {
  /** The list item, with ASCII digits and without invisible marks. */
  text: string;
}

export interface ParsedRecipients {
  /** Distinct E.164 numbers in input order, at most MAX_RECIPIENT_COUNT. */
  numbers: string[];
  /** Any problem blocks sending. Blank text has neither numbers nor problems. */
  problems: RecipientProblem[];
}

/** A dialling pause (`,,12`) and a separator before an extension belong to the number before them. */
const LIST_ITEM =
  /(?:,,(?=\d{1,6}\b(?![ .-]\d))|[,;،](?= ?(?:ext|داخل))|[^,;،؛、|\t\n\r\u2028\u2029])+/gi;
const WORD_SEPARATOR = / (?:and|or|&|-|و|یا) |[ /]+/i;
const MAX_WORDS_PER_NUMBER = 7;
/** Holds MAX_RECIPIENT_COUNT numbers that are separated by spaces only. */
const MAX_ITEM_LENGTH = 600;
/** Further items are reported as one problem, without being parsed. */
const MAX_ITEM_COUNT = 100;

/** Returns the longest run of leading words that is a complete number. */
function parseLeadingNumber(
  words: string[],
  country?: CountryCode,
): { number: string; wordCount: number } | null {
  // Without a prefix to mark its start, only a single word is certain to be one number.
  const maxWordCount = /^\(?[+0]/.test(words[0]) ? MAX_WORDS_PER_NUMBER : 1;
  for (let wordCount = Math.min(maxWordCount, words.length); wordCount > 0; wordCount--) {
    const text = words.slice(0, wordCount).join(' ');
    // This also excludes labels, which may say that one of the numbers is a telephone.
    if (!parseValidNumber(text, country)) continue;
    const result = parseRecipient(text, country);
    if ('number' in result) return { number: result.number, wordCount };
  }
  return null;
}

/** A single-line field turns pasted line breaks into spaces. Returns null if any word is left. */
function parseSpaceSeparatedNumbers(item: string, country?: CountryCode): string[] | null {
  const words = item.split(WORD_SEPARATOR);
  const numbers: string[] = [];
  while (words.length > 0) {
    const leadingNumber = parseLeadingNumber(words, country);
    if (!leadingNumber) return null;
    numbers.push(leadingNumber.number);
    words.splice(0, leadingNumber.wordCount);
  }
  return numbers.length > 1 ? numbers : null;
}

function parseListItem(item: string, country?: CountryCode): string[] | Rejection {
  if (item.length > MAX_ITEM_LENGTH) return { reason: 'too_long', suggestions: [] };
  const result = parseRecipient(item, country);
  if ('number' in result) return [result.number];
  return parseSpaceSeparatedNumbers(item, country) ?? result;
}

/**
 * Parses one number or a list, as typed or pasted. `country` is the ISO 3166-1 alpha-2 code for
 * numbers in national form. Ambiguous input is a problem: no destination is ever guessed.
 */
export function parseRecipients(text: string, country: string): ParsedRecipients {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const items = (normalizeNumberText(text).match(LIST_ITEM) ?? []).map((item) => item.trim());
  const distinctItems = [...new Set(items.filter(Boolean))];
  const numbers = new Set<string>();
  const problems: RecipientProblem[] = [];

  for (const item of distinctItems.slice(0, MAX_ITEM_COUNT)) {
    const result = parseListItem(item, defaultCountry);
    if (Array.isArray(result)) result.forEach((number) => numbers.add(number));
    else problems.push({ text: item, ...result });
  }
  for (const number of [...numbers].slice(MAX_RECIPIENT_COUNT)) {
    problems.push({ text: number, reason: 'too_many', suggestions: [] });
  }
  if (distinctItems.length > MAX_ITEM_COUNT) {
    const unparsedText = distinctItems.slice(MAX_ITEM_COUNT).join(', ');
    problems.push({ text: unparsedText, reason: 'too_many', suggestions: [] });
  }
  return { numbers: [...numbers].slice(0, MAX_RECIPIENT_COUNT), problems };
}
