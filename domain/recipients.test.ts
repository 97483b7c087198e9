import fc from 'fast-check';

import numberCases from '@/test/fixtures/numbers.json';

import { MAX_RECIPIENT_COUNT } from './limits';
import { isLikelySwitchboard, normalizeCallerId, parseRecipients } from './recipients';

const FIRST_LINE = '+982188776655';
const SECOND_LINE = '+982188776656';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

describe('numbers.json', () => {
  test.each(numberCases.filter((item) => item.expect !== null))('accepts: $why', (item) => {
    expect(parseRecipients(item.input, item.country)).toEqual({
      numbers: [item.expect].flat(),
      problems: [],
    });
  });

  test.each(numberCases.filter((item) => item.expect === null && item.input !== ''))(
    'rejects: $why',
    (item) => {
      expect(parseRecipients(item.input, item.country).problems).toHaveLength(1);
    },
  );

  test.each(['', ' \u200f, \n'])('blank text %j has no numbers and no problems', (text) => {
    expect(parseRecipients(text, 'IR')).toEqual({ numbers: [], problems: [] });
  });
});

describe('one number', () => {
  test.each([
    ['(021) 8877-6655', 'IR', FIRST_LINE],
    ['021.88.77.66.55', 'IR', FIRST_LINE],
    ['(+98) 21 8877 6655', 'IR', FIRST_LINE],
    ['+98 (0)21 8877 6655', 'IR', FIRST_LINE],
    ['21 8877 6655', 'IR', FIRST_LINE],
    ['021_88776655', 'IR', FIRST_LINE],
    ['＋９８２１８８７７６６５５', 'IR', FIRST_LINE],
    ['\ufeff="02188776655"', 'IR', FIRST_LINE],
    ["'02188776655", 'IR', FIRST_LINE],
    ['021-88776655 (fax)', 'IR', FIRST_LINE],
    ['021-88776655 :فکس', 'IR', FIRST_LINE],
    ['Head office <+982188776655>', 'IR', FIRST_LINE],
    ['+982188776655', 'ZZ', FIRST_LINE],
    ['011 98 21 8877 6655', 'US', FIRST_LINE],
    ['1-202-555-0123', 'US', '+12025550123'],
    ['(202) 555-0123', 'US', '+12025550123'],
    ['030/23125199', 'DE', '+493023125199'],
    ['+49 30 2312519-9', 'IR', '+493023125199'],
    ['01.99.00.12.34', 'FR', '+33199001234'],
    ['03ー1234ー5678', 'JP', '+81312345678'],
  ])('reads %j in %s as %s', (text, country, expectedNumber) => {
    expect(parseRecipients(text, country)).toEqual({ numbers: [expectedNumber], problems: [] });
  });

  test.each([
    ['12', 'too_short', []],
    ['021-8877665', 'too_short', []],
    ['021-887766555', 'too_long', []],
    ['office', 'invalid', []],
    ['02188776655@fax.example.com', 'invalid', []],
    ['+49 30 2312519O', 'invalid', []],
    ['Tel: 021-88776655 Fax: 021-88776656', 'several_numbers', [FIRST_LINE, SECOND_LINE]],
    ['تلفن: 88776655-021 دورنگار: 88776656-021', 'several_numbers', [FIRST_LINE, SECOND_LINE]],
    ['تلفن: 88776655 فکس: 88776656', 'several_numbers', [FIRST_LINE, SECOND_LINE]],
    ['88776655', 'missing_area_code', [FIRST_LINE]],
    ['88776655-021', 'reversed', [FIRST_LINE]],
    ['88776655 (021)', 'reversed', [FIRST_LINE]],
    ['6655 8877 21 98+', 'reversed', [FIRST_LINE]],
    ['021-88776655-6', 'range', [FIRST_LINE, SECOND_LINE]],
    ['021-88776655/56', 'range', [FIRST_LINE, SECOND_LINE]],
    ['021-88776655 الی 6', 'range', [FIRST_LINE, SECOND_LINE]],
    ['44556677-78', 'range', ['+982144556677', '+982144556678']],
    ['021-88776655 x12', 'extension', [FIRST_LINE]],
    ['021-88776655,,12', 'extension', [FIRST_LINE]],
    ['021-88776655, ext. 12', 'extension', [FIRST_LINE]],
    ['021-88776655، داخلی 12', 'extension', [FIRST_LINE]],
    ['tel:+982188776655;ext=12', 'extension', [FIRST_LINE]],
    ['021-84080-123', 'extension', ['+982184080', '+982184080123']],
    ['2188776655.0', 'spreadsheet_format', []],
    ['09120000000', 'mobile', []],
    ['+1 900 555 0123', 'premium', []],
  ])('rejects %j as %s and suggests %j', (text, reason, suggestions) => {
    expect(parseRecipients(text, 'IR')).toEqual({
      numbers: [],
      problems: [{ text, reason, suggestions }],
    });
  });

  test('does not read the first digits of a subscriber number as an area code', () => {
    expect(parseRecipients('23125199', 'DE').problems).toMatchObject([
      { reason: 'missing_area_code' },
    ]);
  });
});

describe('lists', () => {
  test.each(['\t', '،', ';', ',,', ' | ', ' ', ' / ', ' - ', ' and ', ' و '])(
    'splits at %j',
    (separator) => {
      expect(parseRecipients(`021 8877 6655${separator}021-88776656`, 'IR')).toEqual({
        numbers: [FIRST_LINE, SECOND_LINE],
        problems: [],
      });
    },
  );

  test('removes duplicates that are typed differently', () => {
    expect(parseRecipients('02188776655, +98 21 8877 6655', 'IR').numbers).toEqual([FIRST_LINE]);
  });

  test('flags only the offending item', () => {
    expect(parseRecipients('02188776655, 09120000000', 'IR')).toEqual({
      numbers: [FIRST_LINE],
      problems: [{ text: '09120000000', reason: 'mobile', suggestions: [] }],
    });
  });

  test('flags each number past the recipient limit', () => {
    const numbers = Array.from({ length: 21 }, (_, index) => `+9821887766${10 + index}`);
    expect(parseRecipients(numbers.join('\n'), 'IR')).toEqual({
      numbers: numbers.slice(0, MAX_RECIPIENT_COUNT),
      problems: [{ text: numbers[20], reason: 'too_many', suggestions: [] }],
    });
  });

  test('reports everything past 100 items as one problem', () => {
    const numbers = Array.from({ length: 500 }, (_, index) => `+982188776${100 + index}`);
    expect(parseRecipients(numbers.join('\n'), 'IR').problems.at(-1)).toMatchObject({
      text: numbers.slice(100).join(', '),
      reason: 'too_many',
    });
  });
});

describe('properties', () => {
  const fragments = ['021', '8877', '6655', '84080', '+98', '00', '6', '44', 'x', 'ext', '۲۱'];
  const typedText = fc
    .array(fc.constantFrom(...fragments, ...' -,/()~.\u200f'), { maxLength: 12 })
    .map((parts) => parts.join(''));

  test('digit scripts and invisible marks never change a number', () => {
    const digitStyle = fc.record({
      zeroCodePoint: fc.constantFrom(0x30, 0x660, 0x6f0, 0xff10),
      mark: fc.constantFrom('', '\u200e', '\u200c', '\u202b', '\u2069', '\ufeff'),
    });
    fc.assert(
      fc.property(fc.array(digitStyle, { minLength: 11, maxLength: 11 }), (styles) => {
        const characters = styles.map(
          ({ zeroCodePoint, mark }, index) =>
            String.fromCharCode(zeroCodePoint + Number('02188776655'[index])) + mark,
        );
        expect(parseRecipients(characters.join(''), 'IR').numbers).toEqual([FIRST_LINE]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every returned number and suggestion is itself accepted unchanged', () => {
    fc.assert(
      fc.property(fc.oneof(typedText, fc.string({ unit: 'binary' })), (text) => {
        const { numbers, problems } = parseRecipients(text, 'IR');
        for (const number of [...numbers, ...problems.flatMap((item) => item.suggestions)]) {
          expect(parseRecipients(number, 'US')).toEqual({ numbers: [number], problems: [] });
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('text with a digit is never ignored', () => {
    fc.assert(
      fc.property(typedText, (text) => {
        const { numbers, problems } = parseRecipients(`${text}5`, 'IR');
        expect(numbers.length + problems.length).toBeGreaterThan(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['+982184080', true],
  [FIRST_LINE, false],
  ['+493023125', false],
])('isLikelySwitchboard(%s) is %s', (number, expected) => {
  expect(isLikelySwitchboard(number)).toBe(expected);
});

test.each([
  ['02188776655', FIRST_LINE],
  ['2188776655', FIRST_LINE],
  ['982188776655', FIRST_LINE],
  ['00442079460123', '+442079460123'],
  ['442079460123', '+442079460123'],
  ['"Office 2" <sip:+982188776655@10.0.0.1>', FIRST_LINE],
  ['09120000000', '+989120000000'],
  ['88776655', '88776655'],
  ['', null],
  ['anonymous', null],
  ['sip:anonymous@10.0.0.1', null],
  ['0000000000', null],
  ['1'.repeat(40), null],
])('normalizeCallerId reads %j as %s', (callerId, expected) => {
  expect(normalizeCallerId(callerId, '+982191000000')).toBe(expected);
});
