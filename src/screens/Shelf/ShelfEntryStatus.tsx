import {useTranslation} from 'react-i18next';

import StarRating from '../../components/books/StarRating';
import AppText from '../../components/ui/AppText';
import ProgressBar from '../../components/ui/ProgressBar';
import Row from '../../components/ui/Row';
import type {ShelfEntry} from '../../services/api/generated/types.gen';
import {getReadingProgress} from '../../utils/readingProgress';

export type ShelfEntryProps = {entry: ShelfEntry; isOwn: boolean};

/** The user's page in a book they are reading, or else the shelf owner's rating. */
const ShelfEntryStatus = ({
  entry: {book, shelf, rating},
  isOwn,
}: ShelfEntryProps) => {
  const {t} = useTranslation();
  const {page, pageCount, position} = getReadingProgress(book);
  if (!isOwn || shelf !== 'reading' || page === 0) {
    return rating === null ? null : <StarRating rating={rating} size={13} />;
  }

  const label = t('shelf.page', {page});
  return (
    <Row flex gap="sm">
      {pageCount !== null && (
        <ProgressBar flex progress={position} label={label} />
      )}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
};

export default ShelfEntryStatus;
