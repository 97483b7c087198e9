import {
  type CountryCode,
  type PhoneNumber,
  findPhoneNumbersInText,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

import { isFaxCapable, isMissingAreaCode, parseValidNumber } from './fax-number';

export type RecipientProblemReason =
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'missing_area_code'
  /** The groups are in right-to-left display order, with the area code last. */
  | 'reversed'
  /** Such as a letterhead line with both a telephone and a fax number. */
  | 'several_numbers'
  | 'extension'
  | 'range'
  /** A spreadsheet turned the number into a decimal, such as 2.18878E+09. */
  | 'spreadsheet_format'
  | 'mobile'
  /** Premium-rate, shared-cost, personal, pager and voicemail numbers. */
  | 'premium'
  /** Valid, but past MAX_RECIPIENT_COUNT. */
  | 'too_many';

export interface Rejection {
  reason: RecipientProblemReason;
  /** E.164 numbers that the user may have meant. They are offered, never dialled unasked. */
  suggestions: string[];
}

export type ParsedRecipient = { number: string } | Rejection;

const LEADING_LABEL = /^[^\d+]+/;
/** A letter that touches the last digit may be a mistyped digit, so it is not a label. */
const TRAILING_LABEL = /(\d)[ .)\]>"'”’»][^\d+]*$/;
const INNER_LABEL = /\p{L}[^\d+]*/u;
const SPREADSHEET_DECIMAL = /^\+?\d+(\.0{1,2}|(\.\d+)?e\+?\d+)$/i;
const EXTENSION_SUFFIX =
  /^(.*\d)[ (,;،-]*(?:ext(?:ension|n)?|x|p|w|داخل[یي]|#|\*|,,|\()[ .:=]*\d{1,6}$/i;
const RANGE_SUFFIX = /^(.*\d) ?(?:~|to|تا|ال[یي]) ?(\d{1,4})$/i;
/** A short group after a long one is a range or an extension, not ordinary grouping. */
const SHORT_SUFFIX = /^(.*\d{5})[ /-]+(\d{1,3})$/;
/** In these countries, the digits after a hyphen are dialled as part of the number. */
const DIRECT_DIAL_COUNTRIES: (CountryCode | undefined)[] = ['DE', 'AT', 'LU'];
const TEHRAN_AREA_CODE = '021';

function reject(
  reason: RecipientProblemReason,
  candidates: (PhoneNumber | null)[] = [],
): Rejection {
  const numbers = candidates.flatMap((candidate) =>
    candidate && isFaxCapable(candidate) ? [candidate.number] : [],
  );
  return { reason, suggestions: [...new Set(numbers)] };
}

/** Letterheads in Tehran usually omit the area code. */
function parseTehranNumber(text: string, country?: CountryCode): PhoneNumber | null {
  if (country !== 'IR' || text.startsWith('0')) return null;
  return parseValidNumber(`${TEHRAN_AREA_CODE} ${text}`, country);
}

/** Returns the last line of a range such as 88776655-7, or null when `suffix` does not ascend. */
function parseRangeEnd(firstLine: PhoneNumber, suffix: string): PhoneNumber | null {
  const lastNumber = firstLine.number.slice(0, -suffix.length) + suffix;
  return lastNumber > firstLine.number ? parseValidNumber(lastNumber) : null;
}

function findSuffixProblem(text: string, country?: CountryCode): Rejection | null {
  const extensionMatch = EXTENSION_SUFFIX.exec(text);
  if (extensionMatch) return reject('extension', [parseValidNumber(extensionMatch[1], country)]);

  const rangeMatch = RANGE_SUFFIX.exec(text);
  const [, baseText, suffix] = rangeMatch ?? SHORT_SUFFIX.exec(text) ?? [];
  if (!baseText) return null;
  const joinedNumber = parseValidNumber(text, country);
  if (DIRECT_DIAL_COUNTRIES.includes(joinedNumber?.country)) return null;
  const firstLine = parseValidNumber(baseText, country) ?? parseTehranNumber(baseText, country);
  if (!firstLine) return rangeMatch ? reject('range') : null;

  const lastLine = parseRangeEnd(firstLine, suffix);
  if (rangeMatch || (lastLine && suffix.length <= 2)) return reject('range', [firstLine, lastLine]);
  return reject('extension', [firstLine, joinedNumber]);
}

function findReversedNumber(text: string, country?: CountryCode): PhoneNumber | null {
  const groups = text.match(/\d+|\+/g) ?? [];
  const reversedText = [...groups].reverse().join(' ');
  const isPrefixLast = !/^[+0]/.test(text) && /^[+0]/.test(reversedText);
  return isPrefixLast ? parseValidNumber(reversedText, country) : null;
}

function findEmbeddedNumbers(text: string, country?: CountryCode): PhoneNumber[] {
  return text
    .split(INNER_LABEL)
    .flatMap(
      (part) =>
        findReversedNumber(part, country) ??
        parseTehranNumber(part, country) ??
        findPhoneNumbersInText(part, country).map((match) => match.number),
    );
}

function explainInvalidNumber(text: string, country?: CountryCode): Rejection {
  const tehranNumber = parseTehranNumber(text, country);
  if (tehranNumber) return reject('missing_area_code', [tehranNumber]);

  const embeddedNumbers = findEmbeddedNumbers(text, country);
  if (embeddedNumbers.length > 1) return reject('several_numbers', embeddedNumbers);

  const lengthError = validatePhoneNumberLength(text, country);
  if (lengthError === 'TOO_LONG') return reject('too_long');
  // The library calls a length possible when any type of number in the country has it.
  const isOneDigitShort = parseValidNumber(`${text}0`, country) !== null;
  return reject(lengthError === 'TOO_SHORT' || isOneDigitShort ? 'too_short' : 'invalid');
}

/** Parses one list item that has been through `normalizeNumberText`. */
export function parseRecipient(item: string, country?: CountryCode): ParsedRecipient {
  const text = item.replace(LEADING_LABEL, '').replace(TRAILING_LABEL, '$1');
  if (SPREADSHEET_DECIMAL.test(text)) return reject('spreadsheet_format');

  const phoneNumber = parseValidNumber(text, country);
  const reversedNumber = phoneNumber ? null : findReversedNumber(text, country);
  if (reversedNumber) return reject('reversed', [reversedNumber]);
  const suffixProblem = findSuffixProblem(text, country);
  if (suffixProblem) return suffixProblem;

  if (!phoneNumber) return explainInvalidNumber(text, country);
  if (isMissingAreaCode(text, phoneNumber)) {
    return reject('missing_area_code', [parseTehranNumber(text, country), phoneNumber]);
  }
  if (isFaxCapable(phoneNumber)) return { number: phoneNumber.number };
  return reject(phoneNumber.getType() === 'MOBILE' ? 'mobile' : 'premium');
}
