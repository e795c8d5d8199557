const sumDigits = (digits: string, getWeight: (index: number) => number) =>
  Array.from(digits).reduce(
    (sum, digit, index) =>
      sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
    0,
  );

const appendCheckDigit = (firstTwelveDigits: string): string => {
  const sum = sumDigits(firstTwelveDigits, index => (index % 2 ? 3 : 1));
  return `${firstTwelveDigits}${(10 - (sum % 10)) % 10}`;
};

/** Returns the ISBN-13 of a valid ISBN-10 or ISBN-13, ignoring hyphens and spaces. */
export const parseIsbn = (text: string): string | null => {
  const digits = text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  if (/^97[89]\d{10}$/.test(digits)) {
    return appendCheckDigit(digits.slice(0, 12)) === digits ? digits : null;
  }
  const isIsbn10 =
    /^\d{9}[\dX]$/.test(digits) &&
    sumDigits(digits, index => 10 - index) % 11 === 0;
  return isIsbn10 ? appendCheckDigit(`978${digits.slice(0, 9)}`) : null;
};
