import {memo} from 'react';

import BookRow from '../../components/books/BookRow';
import ShelfStatusButton from '../../components/books/ShelfStatusButton';
import AppText from '../../components/ui/AppText';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import ShelfEntryStatus, {type ShelfEntryProps} from './ShelfEntryStatus';

type Props = ShelfEntryProps & {onOpenSheet: (book: BookSummary) => void};

const ShelfEntryRow = ({entry, isOwn, onOpenSheet}: Props) => (
  <BookRow
    book={entry.book}
    footer={
      <>
        <ShelfEntryStatus entry={entry} isOwn={isOwn} />
        {entry.shelf === 'read' && entry.finishedAt !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatDate(entry.finishedAt, 'shortDate')}
          </AppText>
        )}
      </>
    }
    trailing={
      <ShelfStatusButton
        book={entry.book}
        onPress={() => onOpenSheet(entry.book)}
      />
    }
  />
);

export default memo(ShelfEntryRow);
