import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { PLAIN_NUMBER, isMissingAreaCode, parseValidNumber } from './fax-number';
import { extractDigits, normalizeNumberText } from './number-text';

/** Some networks signal a withheld number as all zeros. */
const PLAUSIBLE_DIGITS = /^(?!0+$)\d{3,15}$/;
/** Fewer digits without a plus sign are more likely a national or subscriber number. */
const MIN_INTERNATIONAL_LENGTH = 11;

/**
 * Returns `callerId` as E.164, reading a national form in the country of `calledNumber`. An invalid
 * number is returned as bare digits, and a withheld one as null.
 */
export function normalizeCallerId(callerId: string, calledNumber: string): string | null {
  // A SIP identity has the form `"Name" <sip:number@host>`.
  const [text] = normalizeNumberText(callerId)
    .replace(/^[^<]*</, '')
    .replace(/^(sips?|tel):/i, '')
    .split(/[@;>]/);
  const digits = extractDigits(text);
  if (!PLAIN_NUMBER.test(text) || !PLAUSIBLE_DIGITS.test(digits)) return null;

  const phoneNumber = parseValidNumber(text, parsePhoneNumberFromString(calledNumber)?.country);
  if (phoneNumber && !isMissingAreaCode(text, phoneNumber)) return phoneNumber.number;
  if (digits.length < MIN_INTERNATIONAL_LENGTH) return digits;
  return parseValidNumber(`+${digits}`)?.number ?? digits;
}
