import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Language } from '@/domain/models/primitives';

const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u06d3]/;

export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  return language === 'fa' ? text.replace(/\d/g, (digit) => PERSIAN_DIGITS[Number(digit)]) : text;
}

/** Keeps the digit groups of `text` in order inside a right-to-left sentence. */
export function isolateLeftToRight(text: string, language: Language): string {
  return language === 'fa' ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}

/** Without an isolate, a right-to-left name reverses the digit groups of a number after it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_LETTER.test(name)
    ? `${FIRST_STRONG_ISOLATE}${name}${POP_DIRECTIONAL_ISOLATE}`
    : name;
}

/** Uses the national format for a number in `homeCountry`, and the international one otherwise. */
export function formatFaxNumber(number: string, language: Language, homeCountry?: string): string {
  const parsedNumber = parsePhoneNumberFromString(number);
  const isDomestic = homeCountry !== undefined && parsedNumber?.country === homeCountry;
  const text = parsedNumber?.format(isDomestic ? 'NATIONAL' : 'INTERNATIONAL') ?? number;
  return isolateLeftToRight(localizeDigits(text, language), language);
}
