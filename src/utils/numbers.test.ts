import i18next from 'i18next';

import {formatAverage, formatCompactCount, formatNumber} from './numbers';

beforeEach(() => i18next.changeLanguage('en'));

it.each([
  ['tr', '2.000,5'],
  ['en', '2,000.5'],
])('formats a number in %s as %s', async (language, expected) => {
  await i18next.changeLanguage(language);

  expect(formatNumber(2000.5)).toBe(expected);
});

it.each([
  [4, '4.0'],
  [4.25, '4.3'],
  [43.5 / 10, '4.4'],
  [11.5 / 10, '1.2'],
  [4.249, '4.2'],
])('rounds the average %d half up to %s', (average, expected) => {
  expect(formatAverage(average)).toBe(expected);
});

it.each([
  [999, '999'],
  [1290, '1.2K'],
  [12_900, '12K'],
  [999_999, '999K'],
  [2_500_000, '2.5M'],
])('abbreviates the count %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});
