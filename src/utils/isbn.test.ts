import {parseIsbn} from './isbn';

it.each([
  ['978-975-363-802-9', '9789753638029'],
  ['979 10 90636 07 1', '9791090636071'],
  ['2253002690', '9782253002697'],
  ['080442957x', '9780804429573'],
])('parses %s as %s', (text, expected) => {
  expect(parseIsbn(text)).toBe(expected);
});

it.each(['', '9780000000001', '2253002691', '4006381333931', '225300269'])(
  'rejects "%s"',
  text => {
    expect(parseIsbn(text)).toBeNull();
  },
);
