import { parsePageRange } from './page-range';

test('a range of 50 pages in Persian digits is accepted', () => {
  expect(parsePageRange('۱۱', '۶۰', 60)).toEqual({ first: 11, last: 60 });
});

test.each([
  ['1', '51'],
  ['', '5'],
  ['5', '4'],
  ['50', '61'],
  ['1.5', '3'],
])('pages "%s" to "%s" of 60 are refused', (firstText, lastText) => {
  expect(parsePageRange(firstText, lastText, 60)).toBeNull();
});
