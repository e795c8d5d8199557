import {
  countCodePoints,
  foldText,
  getInitial,
  joinDetails,
  matchesQuery,
  toTurkishLowerCase,
  toTurkishUpperCase,
} from './text';

it.each([
  ['Çalıkuşu', 'calikusu'],
  ['İNCE', 'ince'],
  ['IŞIK', 'isik'],
  ['Şikâyet', 'sikayet'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each([
  ['memed ince', true],
  ['  ', true],
  ['ince ali', false],
])('matches the query "%s" against İnce Memed: %s', (query, expected) => {
  expect(matchesQuery('İnce Memed', query)).toBe(expected);
});

it('keeps the dot when it converts i to upper case', () => {
  expect(toTurkishUpperCase('ilık')).toBe('İLIK');
});

it('adds no dot when it converts I to lower case', () => {
  expect(toTurkishLowerCase('İLIK')).toBe('ilık');
});

it('counts an emoji as one code point', () => {
  expect(countCodePoints('ş📚')).toBe(2);
});

it.each([
  [' irem', 'İ'],
  ['📚 kurdu', '📚'],
  ['', ''],
])('gives "%s" the initial "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

it('joins only the details that have a value', () => {
  expect(joinDetails('Can', null, 2017, false, '')).toBe('Can · 2017');
});
