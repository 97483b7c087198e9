import { formatFaxNumber, isolateName } from './format-number';

test('a domestic number uses the national format', () => {
  expect(formatFaxNumber('+982188776655', 'en', 'IR')).toBe('021 8877 6655');
});

test('a foreign number uses the international format', () => {
  expect(formatFaxNumber('+442079460123', 'en', 'IR')).toBe('+44 20 7946 0123');
});

test('in Persian a number has Persian digits inside a left-to-right isolate', () => {
  expect(formatFaxNumber('+982188776655', 'fa', 'IR')).toBe('\u2066۰۲۱ ۸۸۷۷ ۶۶۵۵\u2069');
});

test('a Persian name is isolated from the number that follows it', () => {
  expect(isolateName('البرز')).toBe('\u2068البرز\u2069');
});

test('an unparseable caller ID is shown as it is', () => {
  expect(formatFaxNumber('1234', 'en', 'IR')).toBe('1234');
});
