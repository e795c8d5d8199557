import {useState} from 'react';

import type {BookSummary} from '../../services/api/generated/types.gen';
import ShelfSheet from './ShelfSheet';
import ShelfStatusButton, {type ShelfButtonVariant} from './ShelfStatusButton';

type Props = {book: BookSummary; variant?: ShelfButtonVariant};

/** Shows the book's shelf and opens the sheet that changes it. */
const ShelfButton = ({book, variant}: Props) => {
  // The open sheet keeps its book even when a list recycles this row.
  const [sheetBook, setSheetBook] = useState<BookSummary | null>(null);

  return (
    <>
      <ShelfStatusButton
        book={book}
        variant={variant}
        onPress={() => setSheetBook(book)}
      />
      <ShelfSheet book={sheetBook} onClose={() => setSheetBook(null)} />
    </>
  );
};

export default ShelfButton;
