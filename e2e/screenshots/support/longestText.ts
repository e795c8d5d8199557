const NAME_SAMPLE = 'Gülşehriban Müjgan Kahramanmaraşlıoğlu ';
const TITLE_SAMPLE =
  'Muvaffakiyetsizleştirilmiş Mütercimler Cemiyetinin Güz Okumaları ';

const repeatText = (sample: string, length: number): string =>
  sample.padEnd(length, sample).slice(0, length);

const LONGEST_VALUES: Record<string, string | string[]> = {
  authors: [repeatText(NAME_SAMPLE, 60), 'Fyodor Mihayloviç Dostoyevski'],
  bio: repeatText(TITLE_SAMPLE, 300),
  city: 'Afyonkarahisar',
  displayName: repeatText(NAME_SAMPLE, 50),
  handle: repeatText('mumtaz_ve_nuran_', 20),
  location: repeatText(TITLE_SAMPLE, 200),
  name: repeatText(TITLE_SAMPLE, 60),
  publisher: repeatText(TITLE_SAMPLE, 80),
  title: repeatText(TITLE_SAMPLE, 120),
  translators: [repeatText(NAME_SAMPLE, 60)],
};

/** A `JSON.stringify` replacer that lengthens every name and title. */
export const lengthenText = (key: string, value: unknown): unknown =>
  value === null ? null : (LONGEST_VALUES[key] ?? value);
