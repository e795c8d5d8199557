import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';

import {useBook} from '../../hooks/useBooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOptimisticBook, useShelfActions} from '../../hooks/useShelfActions';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {toCalendarDate} from '../../utils/dates';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ConfirmDialog from '../ui/ConfirmDialog';
import DateTimeField from '../ui/form/DateTimeField';
import Row from '../ui/Row';
import BookLabel from './BookLabel';
import OwnRatingRow from './OwnRatingRow';
import ShelfOptions from './ShelfOptions';

type ContentProps = {book: BookSummary; onClose: () => void};

const FinishDateField = ({book}: {book: BookSummary}) => {
  const {t} = useTranslation();
  const {changeEntry} = useShelfActions(book);
  const finishedAt = book.shelfEntry?.finishedAt;

  return (
    <DateTimeField
      optional
      mode="date"
      label={t('shelf.finishDate')}
      // dayjs reads a calendar date as local time; the Date constructor reads it as UTC.
      value={finishedAt ? dayjs(finishedAt).toDate() : null}
      maximumDate={new Date()}
      onChange={date => changeEntry({finishedAt: date && toCalendarDate(date)})}
    />
  );
};

const RemoveButton = ({book, onClose}: ContentProps) => {
  const {t} = useTranslation();
  const {removeEntry} = useShelfActions(book);
  const dialog = useDisclosure();

  const handleConfirm = () => {
    dialog.close();
    onClose();
    removeEntry();
  };

  return (
    <>
      <Button
        flex
        variant="destructiveSecondary"
        label={t('shelf.remove')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t('shelf.removeTitle')}
        message={t('shelf.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={handleConfirm}
        onClose={dialog.close}
      />
    </>
  );
};

const ShelfSheetContent = ({book: initialBook, onClose}: ContentProps) => {
  const {t} = useTranslation();
  const book = useOptimisticBook(useBook(initialBook.id).data ?? initialBook);
  const {moveToShelf} = useShelfActions(book);
  const shelf = book.shelfEntry?.shelf;

  return (
    <Column gap="lg">
      <BookLabel book={book} coverWidth={48} />
      <ShelfOptions value={shelf} onChange={moveToShelf} />
      <OwnRatingRow book={book} />
      {shelf === 'read' && <FinishDateField book={book} />}
      <Row gap="sm">
        {shelf && <RemoveButton book={book} onClose={onClose} />}
        <Button flex label={t('common.ok')} onPress={onClose} />
      </Row>
    </Column>
  );
};

type Props = {
  /** Null closes the sheet. */
  book: BookSummary | null;
  onClose: () => void;
};

/** Each control saves at once. */
const ShelfSheet = ({book, onClose}: Props) => (
  <BottomSheet
    accessibilityLabel={book?.title}
    visible={book !== null}
    onClose={onClose}>
    {book && <ShelfSheetContent book={book} onClose={onClose} />}
  </BottomSheet>
);

export default ShelfSheet;
