import i18next from 'i18next';

import en from './en/translation';
import './i18n';
import tr from './tr/translation';

const listTexts = (resource: object, prefix = ''): [string, string][] =>
  Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );

const listVariables = (text = '') =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].sort().join();

const turkishTexts = new Map(listTexts(tr));
const englishTexts = new Map(listTexts(en));
const keys = [...turkishTexts.keys()];

afterEach(() => jest.restoreAllMocks());

it('uses the same variables in both languages', () => {
  const mismatchedKeys = keys.filter(
    key =>
      listVariables(turkishTexts.get(key)) !==
      listVariables(englishTexts.get(key)),
  );

  expect(mismatchedKeys).toEqual([]);
});

it('has a plural form for every singular form', () => {
  const incompleteKeys = keys.filter(
    key => !turkishTexts.has(key.replace(/_one$/, '_other')),
  );

  expect(incompleteKeys).toEqual([]);
});

it('joins no Turkish suffix to an interpolated value', () => {
  const suffixedTexts = [...turkishTexts].filter(([, text]) =>
    /\}\}['’]?\p{L}/u.test(text),
  );

  expect(suffixedTexts).toEqual([]);
});

it('defines each error code in one area', () => {
  const codes = keys.flatMap(
    key => key.match(/^\w+\.errors\.(\w+)$/)?.[1] ?? [],
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

it("finds an area's error text by its code alone", () => {
  expect(i18next.t('errors.network_error')).toBe('Sunucuya ulaşılamadı.');
});

it.each([
  [1, 'Use at most 1 character.'],
  [2000, 'Use at most 2,000 characters.'],
])(
  'selects the plural form for %d without Intl.PluralRules',
  (count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(i18next.t('common.validation.maxLength', {count, lng: 'en'})).toBe(
      expected,
    );
  },
);
