import { getCountryName, listCountries, matchesCountry } from './countries';

test.each([
  ['germ', 'DE'],
  ['آلمان', 'DE'],
  ['+49', 'DE'],
  ['۰۰۴۹', 'DE'],
  ['uae', 'AE'],
  ['ايران', 'IR'],
])('"%s" finds %s alone', (query, expectedCountry) => {
  expect(listCountries('en', 'IR').filter((country) => matchesCountry(country, query))).toEqual([
    expectedCountry,
  ]);
});

test('the current country is listed first, under its everyday name', () => {
  const names = listCountries('en', 'IR').map((country) => getCountryName(country, 'en'));
  expect(names.slice(0, 2)).toEqual(['Iran', 'Afghanistan']);
});

test('both languages list the same countries', () => {
  expect(listCountries('fa', 'IR').sort()).toEqual(listCountries('en', 'IR').sort());
});
