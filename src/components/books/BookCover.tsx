import {Image, StyleSheet} from 'react-native';

import {useImageSource} from '../../hooks/useImageSource';
import {getCoverPalette, getCoverPattern} from './coverDesign';
import CoverFrame from './CoverFrame';
import GeneratedCover from './GeneratedCover';

export type CoverBook = {
  id: string;
  title: string;
  authors: readonly string[];
  coverUrl?: string | null;
};

type Props = {book: CoverBook; width: number};

/** Hidden from screen readers: the row or button around it names the book. */
const BookCover = ({book, width}: Props) => {
  const imageProps = useImageSource(book.coverUrl);
  const palette = getCoverPalette(book.id);

  if (imageProps) {
    return (
      <CoverFrame width={width} backgroundColor={palette.backgroundColor}>
        <Image {...imageProps} style={StyleSheet.absoluteFill} />
      </CoverFrame>
    );
  }

  return (
    <GeneratedCover
      title={book.title}
      author={book.authors[0]}
      palette={palette}
      pattern={getCoverPattern(book.id)}
      width={width}
    />
  );
};

export default BookCover;
