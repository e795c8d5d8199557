import {findFlaggedTerms} from './flaggedTerms';

const TERMS = ['geri zekalı', 'piç', 'sik'];

it.each([
  ['SİK', ['sik']],
  ['Tam bir piç!', ['piç']],
  ['pic\u0327', ['piç']],
  ['GERİ\n ZEKALI', ['geri zekalı']],
])('finds a term in %j', (text, expected) => {
  expect(findFlaggedTerms(text, TERMS)).toEqual(expected);
});

it.each(['sık', 'şık', 'sıkıcı', 'SIK SIK', 'klasik', 'pic', ''])(
  'finds no term in %j',
  text => {
    expect(findFlaggedTerms(text, TERMS)).toEqual([]);
  },
);
