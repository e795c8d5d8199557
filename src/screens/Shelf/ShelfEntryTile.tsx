import {memo} from 'react';

import BookTile from '../../components/books/BookTile';
import Row from '../../components/ui/Row';
import type {BookSummary} from '../../services/api/generated/types.gen';
import ShelfEntryStatus, {type ShelfEntryProps} from './ShelfEntryStatus';

type Props = ShelfEntryProps & {
  width: number;
  onOpenSheet: (book: BookSummary) => void;
};

const ShelfEntryTile = ({entry, isOwn, width, onOpenSheet}: Props) => (
  <BookTile
    book={entry.book}
    width={width}
    caption={entry.shelf === 'want' ? entry.book.authors[0] : undefined}
    onLongPress={() => onOpenSheet(entry.book)}>
    <Row>
      <ShelfEntryStatus entry={entry} isOwn={isOwn} />
    </Row>
  </BookTile>
);

export default memo(ShelfEntryTile);
