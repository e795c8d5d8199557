import {completeMention, findMentionQuery, splitMentions} from './mentions';

it.each([
  ['@elif ve (@Mert_K).', ['elif', 'mert_k']],
  ['@elif’in önerisi', ['elif']],
  ['elif@example.com', []],
  ['example.com/@elif', []],
  ['@ab @barış', []],
  [`@${'a'.repeat(21)}`, []],
])('finds the handles in %j', (text, expected) => {
  expect(splitMentions(text).flatMap(({handle}) => handle ?? [])).toEqual(
    expected,
  );
});

it('keeps every character when it splits a text', () => {
  const text = '@Elif, bak:\n@mert 📚';

  expect(
    splitMentions(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

it.each([
  ['Selam @ayş', 10, 'ayş'],
  ['@el nasılsın', 3, 'el'],
  ['@elif ', 6, null],
  ['elif@ex', 7, null],
])(
  'reads the mention query of %j at index %i',
  (text, cursorIndex, expected) => {
    expect(findMentionQuery(text, cursorIndex)).toBe(expected);
  },
);

it('completes the mention at the cursor', () => {
  expect(completeMention('Bak @el ne diyor', 7, 'elifokur')).toEqual({
    text: 'Bak @elifokur ne diyor',
    cursorIndex: 14,
  });
});
