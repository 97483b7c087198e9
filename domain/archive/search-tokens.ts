import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';

import { extractDigits, normalizeNumberText } from '../numbers/number-text';

const INTERNATIONAL_PREFIX = '00';
const DEFAULT_TRUNK_PREFIX = '0';
const TRUNK_PREFIX_BY_CALLING_CODE: Record<string, string> = { 1: '', 7: '8', 36: '06' };
const CALLING_CODES = new Set<string>(
  getCountries().map((country) => getCountryCallingCode(country)),
);

/**
 * Returns the digits of each way to type `number`. It splits off the calling code without a full
 * parse, because the app runs this over thousands of cached rows on each keystroke.
 */
function getTypedForms(number: string): string[] {
  const digits = number.replace('+', '');
  const callingCode = [1, 2, 3]
    .map((length) => digits.slice(0, length))
    .find((prefix) => CALLING_CODES.has(prefix));
  if (!number.startsWith('+') || !callingCode) return [digits];

  const nationalNumber = digits.slice(callingCode.length);
  const trunkPrefix = TRUNK_PREFIX_BY_CALLING_CODE[callingCode] ?? DEFAULT_TRUNK_PREFIX;
  return [
    digits,
    nationalNumber,
    trunkPrefix + nationalNumber,
    INTERNATIONAL_PREFIX + digits,
    // As in "+44 (0)20 7946 0123".
    INTERNATIONAL_PREFIX + callingCode + trunkPrefix + nationalNumber,
  ];
}

/**
 * Returns the token to look for, or null when `search` is blank. Text without digits gives the
 * empty token, which matches no number.
 */
export function parseSearchToken(search: string | undefined): string | null {
  const text = normalizeNumberText(search ?? '');
  return text === '' ? null : extractDigits(text.replace(/^[^\d+]*\+/, INTERNATIONAL_PREFIX));
}

/** Equivalent to `createSearchTokens([number]).includes(token)`. */
export function matchesSearchToken(number: string, token: string): boolean {
  if (token === '') return false;
  return number.endsWith(token) || getTypedForms(number).some((form) => form.startsWith(token));
}

/**
 * Returns every token that finds one of `numbers`. Storing all typed forms lets a search use one
 * `array-contains` filter, which keeps every query within Firestore's disjunction limits.
 */
export function createSearchTokens(numbers: string[]): string[] {
  const tokens = new Set<string>();
  for (const number of numbers) {
    for (const form of getTypedForms(number)) {
      for (let length = 1; length <= form.length; length++) tokens.add(form.slice(0, length));
    }
    const digits = extractDigits(number);
    for (let length = 1; length <= digits.length; length++) tokens.add(digits.slice(-length));
  }
  return [...tokens];
}
