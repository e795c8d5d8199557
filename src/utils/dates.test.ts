import i18next from 'i18next';

import {
  clampDate,
  formatDate,
  formatRelativeDay,
  formatShortAge,
  formatShortTimestamp,
  formatTimeRange,
  toCalendarDate,
} from './dates';

jest.useFakeTimers({now: new Date('2027-01-14T20:30')});

beforeEach(() => i18next.changeLanguage('tr'));

it.each([
  ['tr', '14 Ocak Perşembe'],
  ['en', 'Thursday, 14 January'],
])('formats a date in %s as %s', async (language, expected) => {
  await i18next.changeLanguage(language);

  expect(formatDate('2027-01-14', 'weekdayDate')).toBe(expected);
});

it.each(['2027-01-14', '2027-01-14T00:05', '2027-01-14T23:55'])(
  'keeps the calendar date of %s',
  value => {
    expect(toCalendarDate(value)).toBe('2027-01-14');
  },
);

it.each([
  ['2027-01-14T20:35', 'şimdi'],
  ['2027-01-14T20:29:30', 'şimdi'],
  ['2027-01-14T20:18', '12 dk'],
  ['2027-01-14T17:00', '3 sa'],
  ['2027-01-12T20:00', '2 g'],
  ['2027-01-02T10:00', '2 Oca'],
  ['2026-12-20T10:00', '20 Ara 2026'],
])('gives %s the age "%s"', (value, expected) => {
  expect(formatShortAge(value)).toBe(expected);
});

it.each([
  ['2027-01-15T00:10', 'Yarın'],
  ['2027-01-14T00:10', 'Bugün'],
  ['2027-01-13T23:50', 'Dün'],
  ['2027-01-02T10:00', '2 Ocak Cumartesi'],
  ['2026-12-20T10:00', '20 Aralık 2026'],
])('names the day of %s "%s"', (value, expected) => {
  expect(formatRelativeDay(value)).toBe(expected);
});

it.each([
  ['2027-01-14T08:05', '08:05'],
  ['2027-01-13T23:50', 'Dün'],
  ['2027-01-12T10:00', 'Sal'],
  ['2027-01-09T10:00', 'Cmt'],
  ['2027-01-07T10:00', '7 Oca'],
])('gives %s the timestamp "%s"', (value, expected) => {
  expect(formatShortTimestamp(value)).toBe(expected);
});

it.each([
  ['2027-01-14T22:00', '20:30 – 22:00'],
  ['2027-01-15T01:00', '20:30 – 15 Oca 01:00'],
])('formats a range that ends at %s as "%s"', (end, expected) => {
  expect(formatTimeRange('2027-01-14T20:30', end)).toBe(expected);
});

it('clamps a date to its minimum', () => {
  const minimum = new Date('2027-02-01T10:00');

  expect(clampDate(new Date(), minimum)).toEqual(minimum);
});
