import {splitWebLinks} from './webLinks';

it('leaves trailing punctuation out of a link', () => {
  expect(splitWebLinks('Bak (https://example.com/a?b=1).')).toEqual([
    {text: 'Bak (', isLink: false},
    {text: 'https://example.com/a?b=1', isLink: true},
    {text: ').', isLink: false},
  ]);
});

it('links no scheme but http and https', () => {
  const text = 'tel://112';

  expect(splitWebLinks(text)).toEqual([{text, isLink: false}]);
});
