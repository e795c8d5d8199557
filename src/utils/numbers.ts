import {getLanguage} from '../i18n/i18n';
import type {Language} from '../i18n/languages';

const createFormats = (
  options?: Intl.NumberFormatOptions,
): Record<Language, Intl.NumberFormat> => ({
  tr: new Intl.NumberFormat('tr', options),
  en: new Intl.NumberFormat('en', options),
});

const numberFormats = createFormats();
const averageFormats = createFormats({minimumFractionDigits: 1});

// Hermes on iOS does not implement Intl's compact notation.
const COMPACT_UNITS = [
  {size: 1_000_000, suffixes: {tr: '\u00A0Mn', en: 'M'}},
  {size: 1_000, suffixes: {tr: '\u00A0B', en: 'K'}},
];

export const clampNumber = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** "2.000" and "4,5" in Turkish; "2,000" and "4.5" in English. */
export const formatNumber = (value: number): string =>
  numberFormats[getLanguage()].format(value);

/** One decimal, rounded half up: 4.25 is "4.3" and 4 is "4.0". */
export const formatAverage = (average: number): string =>
  averageFormats[getLanguage()].format(Math.round(average * 10) / 10);

/** A count for a narrow slot, rounded down: 1,290 is "1.2K" and 12,900 is "12K". */
export const formatCompactCount = (count: number): string => {
  const unit = COMPACT_UNITS.find(({size}) => count >= size);
  if (!unit) {
    return formatNumber(count);
  }
  const scaled = Math.floor((count * 10) / unit.size) / 10;
  return (
    formatNumber(scaled < 10 ? scaled : Math.floor(scaled)) +
    unit.suffixes[getLanguage()]
  );
};

/** The integers from 0 to `length` - 1. */
export const createRange = (length: number): number[] =>
  Array.from({length}, (_, index) => index);
