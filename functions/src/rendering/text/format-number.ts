import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Keeps the groups of digits on one line and in left-to-right order. */
export function formatNumber(number: string): string {
  const formatted = parsePhoneNumberFromString(number)?.formatInternational() ?? number;
  return `\u2066${formatted.replaceAll(' ', '\u00a0')}\u2069`;
}
