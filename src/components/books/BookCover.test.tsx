import {fireEvent, render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {coverPalettes} from '../../theme/palettes';
import {createRange} from '../../utils/numbers';
import BookCover from './BookCover';
import {getCoverPalette, getCoverPattern} from './coverDesign';
import {coverPatterns} from './coverPatterns';

it('reaches every pair of palette and pattern', () => {
  const bookIds = createRange(2000).map(index => `book-${index}`);

  const designs = new Set(
    bookIds.map(
      id => getCoverPalette(id).backgroundColor + getCoverPattern(id).name,
    ),
  );

  expect(designs.size).toBe(
    Object.keys(coverPalettes).length * Object.keys(coverPatterns).length,
  );
});

it('draws the generated cover when the image fails to load', () => {
  const book = {
    id: 'book-1',
    title: 'Huzur',
    authors: [],
    coverUrl: 'file:///missing.jpg',
  };
  render(<BookCover book={book} width={100} />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_queryByType(getCoverPattern(book.id))).not.toBeNull();
});
