/** Removes case and diacritics, so that "calikusu" equals "Çalıkuşu". */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i');

export const splitWords = (text: string): string[] =>
  text.split(/\s+/).filter(word => word !== '');

/** Whether `text` contains every word of `query`, after folding both. */
export const matchesQuery = (text: string, query: string): boolean => {
  const foldedText = foldText(text);
  return splitWords(foldText(query)).every(word => foldedText.includes(word));
};

export const toTurkishUpperCase = (text: string): string =>
  text.toLocaleUpperCase('tr');

export const toTurkishLowerCase = (text: string): string =>
  text.toLocaleLowerCase('tr');

/** The length as the server counts it; `text.length` counts an emoji twice. */
export const countCodePoints = (text: string): number =>
  Array.from(text).length;

export const getInitial = (name: string): string =>
  toTurkishUpperCase(Array.from(name.trim())[0] ?? '');

/** Joins the parts that have a value with a middle dot: "İstanbul · 42 üye". */
export const joinDetails = (
  ...parts: (string | number | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
