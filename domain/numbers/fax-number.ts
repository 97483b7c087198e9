import {
  type CountryCode,
  type NumberType,
  type PhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { extractDigits } from './number-text';

const FAX_CAPABLE_TYPES: NumberType[] = [
  'FIXED_LINE',
  'FIXED_LINE_OR_MOBILE',
  'TOLL_FREE',
  'UAN',
  'VOIP',
];
/** Digits and grouping punctuation only: the library would read anything else as an extension. */
export const PLAIN_NUMBER = /^\+?[\d ()./-]+$/;
const IRAN_FULL_NUMBER_LENGTH = 10;
const MAX_SUBSCRIBER_NUMBER_LENGTH = 8;
/** No area code has five digits without its trunk prefix, so such a first group is not one. */
const LONG_FIRST_GROUP = /^\d{5,}\D+\d{1,4}$/;

/** Returns null unless the whole of `text` is one valid number. */
export function parseValidNumber(text: string, country?: CountryCode): PhoneNumber | null {
  if (!PLAIN_NUMBER.test(text)) return null;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  return phoneNumber?.isValid() ? phoneNumber : null;
}

export function isFaxCapable(phoneNumber: PhoneNumber): boolean {
  return FAX_CAPABLE_TYPES.includes(phoneNumber.getType());
}

/** Iran's short company numbers usually reach an operator, so the fax needs Telefax mode. */
export function isLikelySwitchboard(e164Number: string): boolean {
  const phoneNumber = parseValidNumber(e164Number);
  return (
    phoneNumber?.country === 'IR' && phoneNumber.nationalNumber.length < IRAN_FULL_NUMBER_LENGTH
  );
}

/**
 * Returns true when `text` has no trunk prefix and may be a subscriber number, whose first digits
 * the library has mistaken for an area code.
 */
export function isMissingAreaCode(text: string, phoneNumber: PhoneNumber): boolean {
  const digits = extractDigits(text);
  const isTrunkPrefixOmitted =
    digits === phoneNumber.nationalNumber && digits !== extractDigits(phoneNumber.formatNational());
  return (
    isTrunkPrefixOmitted &&
    (digits.length <= MAX_SUBSCRIBER_NUMBER_LENGTH || LONG_FIRST_GROUP.test(text))
  );
}
