import { i18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const labels = [1, 2].map((count) => i18n.t('common.pageCount', { count }));
  expect(labels).toEqual(['1 page', '2 pages']);
});

test('interpolation syntax in a value stays text', () => {
  const name = '{{name}} $t(common.back) <b>';
  expect(i18n.t('common.remove', { name })).toBe(`Remove ${name}`);
});
