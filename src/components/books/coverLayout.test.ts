import {
  estimateTextWidth,
  layOutAuthor,
  layOutTitle,
  TEXT_WIDTH,
  TITLE_HEIGHT,
  TITLE_LINE_HEIGHT,
} from './coverLayout';

const LONG_TITLE =
  'Osmanlı İmparatorluğu’nun Son Yüzyılında İstanbul’da Gündelik Hayat, Kahvehaneler ve Okuma Kültürü Üzerine Bir İnceleme.';

describe.each([
  'O',
  'Tutunamayanlar',
  'Çekoslovakyalılaştıramadıklarımızdan mısınız?',
  LONG_TITLE,
  LONG_TITLE.toLocaleUpperCase('tr'),
])('the title "%s"', title => {
  const {lines, fontSize} = layOutTitle(title);

  it('keeps every word whole', () => {
    expect(lines.join(' ')).toBe(title);
  });

  it("fits the cover's width", () => {
    const widths = lines.map(line =>
      Math.round(estimateTextWidth(line, fontSize)),
    );

    expect(Math.max(...widths)).toBeLessThanOrEqual(TEXT_WIDTH);
  });

  it('ends above the pattern', () => {
    expect(lines.length * fontSize * TITLE_LINE_HEIGHT).toBeLessThanOrEqual(
      TITLE_HEIGHT,
    );
  });
});

it('ends a title that cannot fit with an ellipsis', () => {
  const {lines} = layOutTitle('kitap '.repeat(80));

  expect(lines.at(-1)).toMatch(/ kitap…$/);
});

it.each([
  ['Sabahattin Ali', 'Sabahattin Ali'],
  ['Fyodor Mihayloviç Dostoyevski', 'F. M. Dostoyevski'],
])('sets the author %s as %s', (author, expected) => {
  expect(layOutAuthor(author).lines).toEqual([expected]);
});
