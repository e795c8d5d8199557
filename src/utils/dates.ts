import dayjs, {type Dayjs} from 'dayjs';
import 'dayjs/locale/tr';
import updateLocale from 'dayjs/plugin/updateLocale';
import i18next from 'i18next';

import {getLanguage} from '../i18n/i18n';
import {clampNumber} from './numbers';

dayjs.extend(updateLocale);
// Day.js abbreviates Saturday as the uncommon "Cts".
dayjs.updateLocale('tr', {
  weekdaysShort: ['Paz', 'Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt'],
});

/** An ISO 8601 time, a calendar date (YYYY-MM-DD) or a date object. */
export type DateInput = string | Date | Dayjs;

const DAYS_PER_WEEK = 7;

const DATE_FORMATS = {
  time: {tr: 'HH:mm', en: 'HH:mm'},
  date: {tr: 'D MMMM YYYY', en: 'D MMMM YYYY'},
  shortDate: {tr: 'D MMM YYYY', en: 'D MMM YYYY'},
  dateTime: {tr: 'D MMMM YYYY HH:mm', en: 'D MMMM YYYY, HH:mm'},
  day: {tr: 'D', en: 'D'},
  dayMonth: {tr: 'D MMMM', en: 'D MMMM'},
  shortDayMonth: {tr: 'D MMM', en: 'D MMM'},
  monthYear: {tr: 'MMMM YYYY', en: 'MMMM YYYY'},
  shortMonth: {tr: 'MMM', en: 'MMM'},
  shortWeekday: {tr: 'ddd', en: 'ddd'},
  weekdayDate: {tr: 'D MMMM dddd', en: 'dddd, D MMMM'},
  weekdayTime: {tr: 'dddd HH:mm', en: 'dddd HH:mm'},
  shortWeekdayTime: {tr: 'ddd HH:mm', en: 'ddd HH:mm'},
};

export type DateFormat = keyof typeof DATE_FORMATS;

/** Formats `value` in device time and the app's language. */
export const formatDate = (
  value: DateInput,
  format: DateFormat = 'date',
): string => {
  const language = getLanguage();
  return dayjs(value).locale(language).format(DATE_FORMATS[format][language]);
};

/** The device's calendar date of `value`, as the API's YYYY-MM-DD. */
export const toCalendarDate = (value: DateInput): string =>
  dayjs(value).format('YYYY-MM-DD');

export const clampDate = (date: Date, min?: Date, max?: Date): Date =>
  new Date(
    clampNumber(
      date.getTime(),
      min?.getTime() ?? -Infinity,
      max?.getTime() ?? Infinity,
    ),
  );

const isCurrentYear = (value: DateInput): boolean =>
  dayjs().isSame(value, 'year');

const countDaysSince = (value: DateInput): number =>
  dayjs().startOf('day').diff(dayjs(value).startOf('day'), 'day');

const formatShortDate = (value: DateInput): string =>
  formatDate(value, isCurrentYear(value) ? 'shortDayMonth' : 'shortDate');

/** "now", "12m", "3h", "2d", and the date after a week. */
export const formatShortAge = (value: DateInput): string => {
  const now = dayjs();
  const minutes = now.diff(value, 'minute');
  const hours = now.diff(value, 'hour');
  const days = now.diff(value, 'day');
  if (minutes < 1) {
    return i18next.t('common.time.now');
  }
  if (hours < 1) {
    return i18next.t('common.time.shortMinutes', {value: minutes});
  }
  if (days < 1) {
    return i18next.t('common.time.shortHours', {value: hours});
  }
  return days < DAYS_PER_WEEK
    ? i18next.t('common.time.shortDays', {value: days})
    : formatShortDate(value);
};

/** "Today", "Yesterday", "Tomorrow", or the date. */
export const formatRelativeDay = (value: DateInput): string => {
  switch (countDaysSince(value)) {
    case -1:
      return i18next.t('common.time.tomorrow');
    case 0:
      return i18next.t('common.time.today');
    case 1:
      return i18next.t('common.time.yesterday');
    default:
      return formatDate(value, isCurrentYear(value) ? 'weekdayDate' : 'date');
  }
};

/** For a conversation row: "20:36", "Yesterday", "Wed", then "2 Jan". */
export const formatShortTimestamp = (value: DateInput): string => {
  const days = countDaysSince(value);
  if (days < 1) {
    return formatDate(value, 'time');
  }
  if (days === 1) {
    return i18next.t('common.time.yesterday');
  }
  return days < DAYS_PER_WEEK
    ? formatDate(value, 'shortWeekday')
    : formatShortDate(value);
};

/** "20:30 – 22:00"; an `end` on another day is given with its date. */
export const formatTimeRange = (start: DateInput, end: DateInput): string => {
  const endDate = dayjs(start).isSame(end, 'day')
    ? ''
    : `${formatShortDate(end)} `;
  return `${formatDate(start, 'time')} – ${endDate}${formatDate(end, 'time')}`;
};
