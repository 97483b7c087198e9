/** Arabic-Indic and Persian digits. In both blocks, the code point modulo 16 is the value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** The soft hyphen, zero-width characters, bidi controls and the byte order mark. */
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Includes the underscore and the tatweel, which Persian keyboards put on the hyphen's key. */
const DASHES = /[_\u0640\u2010-\u2015\u2212\u30fc]/g;
const SPACES = /[^\S\t\n\r\u2028\u2029]+/g;

/** Converts Persian digits, Arabic-Indic digits and full-width characters to ASCII. */
export function convertDigitsToAscii(text: string): string {
  return text
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(FULL_WIDTH_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
}

/** Converts digits, dashes and spaces to ASCII, and removes invisible marks. */
export function normalizeNumberText(text: string): string {
  return convertDigitsToAscii(text)
    .replace(INVISIBLE_MARKS, '')
    .replace(DASHES, '-')
    .replace(SPACES, ' ')
    .trim();
}

export function extractDigits(text: string): string {
  return convertDigitsToAscii(text).replace(/\D/g, '');
}
