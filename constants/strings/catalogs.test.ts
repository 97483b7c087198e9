import { englishStrings } from './en';
import { persianStrings } from './fa';

function flattenCatalog(catalog: object, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function getPlaceholderNames(text = '') {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  // A singular form may spell out its count.
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

const english = new Map(flattenCatalog(englishStrings));
const persian = new Map(flattenCatalog(persianStrings));

test('both languages have the same keys', () => {
  expect([...persian.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no string is empty', () => {
  expect([...english, ...persian].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const mismatches = [...english].filter(
    ([key, text]) => getPlaceholderNames(text) !== getPlaceholderNames(persian.get(key)),
  );
  expect(mismatches).toEqual([]);
});

test('no Persian string is left in English', () => {
  const untranslated = [...persian].filter(
    ([key, text]) => text === english.get(key) && /[a-z]{3}/.test(text.replace(/{{.*?}}/g, '')),
  );
  expect(untranslated).toEqual([]);
});

test('every count is formatted, so that Persian shows Persian digits', () => {
  expect([...persian].filter(([, text]) => text.includes('{{count}}'))).toEqual([]);
});
