import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useOptimisticBook} from '../../hooks/useShelfActions';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {joinDetails} from '../../utils/text';
import BookLabel from '../books/BookLabel';
import BottomSheet from '../ui/BottomSheet';
import Card from '../ui/Card';
import Column from '../ui/Column';
import EditionPickerButton from './EditionPickerButton';
import FinishBookForm from './FinishBookForm';
import PageForm from './PageForm';

type StepsProps = {
  book: BookSummary;
  onOpenBook: (bookId: string) => void;
  onClose: () => void;
};

const PageUpdateSteps = ({
  book: defaultBook,
  onOpenBook,
  onClose,
}: StepsProps) => {
  const [chosenEdition, setChosenEdition] = useState<BookSummary>();
  const [isAtLastPage, setIsAtLastPage] = useState(false);
  const book = useOptimisticBook(chosenEdition ?? defaultBook);

  if (isAtLastPage) {
    return <FinishBookForm book={book} onDone={onClose} />;
  }

  return (
    <Column gap="md">
      <Card variant="inner" onPress={() => onOpenBook(book.id)}>
        <BookLabel
          book={book}
          coverWidth={36}
          details={[joinDetails(book.publisher, book.year)]}
        />
      </Card>
      {!defaultBook.shelfEntry && (
        <EditionPickerButton bookId={book.id} onSelect={setChosenEdition} />
      )}
      <PageForm
        key={book.id}
        book={book}
        onSaved={isLastPage => (isLastPage ? setIsAtLastPage(true) : onClose())}
      />
    </Column>
  );
};

type Props = {book: BookSummary; visible: boolean; onClose: () => void};

/** Saves the user's page through the outbox. The last page leads on to finishing the book. */
const PageUpdateSheet = ({book, visible, onClose}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  const handleOpenBook = (bookId: string) => {
    onClose();
    navigation.navigate('BookDetail', {bookId});
  };

  return (
    <BottomSheet
      title={t('readings.progress.title')}
      visible={visible}
      onClose={onClose}>
      <PageUpdateSteps
        book={book}
        onOpenBook={handleOpenBook}
        onClose={onClose}
      />
    </BottomSheet>
  );
};

export default PageUpdateSheet;
