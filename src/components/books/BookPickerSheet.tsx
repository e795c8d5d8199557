import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useShelfEntries} from '../../hooks/useShelf';
import type {BookSummary} from '../../services/api/generated/types.gen';
import BottomSheet from '../ui/BottomSheet';
import Column from '../ui/Column';
import DebouncedSearchField from '../ui/DebouncedSearchField';
import EmptyState from '../ui/EmptyState';
import ListSkeleton from '../ui/ListSkeleton';
import PaginatedList from '../ui/PaginatedList';
import SectionHeader from '../ui/SectionHeader';
import BookRow from './BookRow';
import BookSearchResults from './BookSearchResults';

/** The books in progress come first. The feed caches that shelf, so they are listed offline too. */
const useShelvedBooks = () => {
  const userId = useCurrentUser().id;
  const readingQuery = useShelfEntries(userId, {shelf: 'reading'});
  const query = useShelfEntries(userId, {});
  const entries = [readingQuery, query]
    .flatMap(({data}) => data?.pages ?? [])
    .flatMap(page => page.items);
  const booksById = new Map(entries.map(({book}) => [book.id, book]));
  return {query, books: [...booksById.values()]};
};

type PickerProps = {onSelect: (book: BookSummary) => void};

const BookPicker = ({onSelect}: PickerProps) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const {query, books} = useShelvedBooks();

  const renderBook = (book: BookSummary) => (
    <BookRow book={book} trailing={null} onPress={() => onSelect(book)} />
  );

  return (
    <Column flex>
      <Column paddingX="lg" paddingY="xs">
        <DebouncedSearchField
          placeholder={t('books.search.placeholder')}
          onSearch={setSearchText}
        />
      </Column>
      {searchText ? (
        <BookSearchResults searchText={searchText} renderBook={renderBook} />
      ) : (
        <PaginatedList<BookSummary>
          query={query}
          items={books}
          renderItem={({item}) => renderBook(item)}
          header={
            books.length > 0 && (
              <SectionHeader padded title={t('books.fromShelf')} />
            )
          }
          skeleton={<ListSkeleton variant="book" />}
          empty={
            <EmptyState
              title={t('books.picker.emptyTitle')}
              message={t('books.picker.emptyMessage')}
            />
          }
        />
      )}
    </Column>
  );
};

type Props = PickerProps & {
  visible: boolean;
  title?: string;
  onClose: () => void;
};

/** Picks a book from the user's shelf or by search, and closes itself. */
const BookPickerSheet = ({visible, title, onClose, onSelect}: Props) => {
  const {t} = useTranslation();

  const handleSelect = (book: BookSummary) => {
    onClose();
    onSelect(book);
  };

  return (
    <BottomSheet
      fullHeight
      padded={false}
      visible={visible}
      title={title ?? t('books.picker.title')}
      onClose={onClose}>
      <BookPicker onSelect={handleSelect} />
    </BottomSheet>
  );
};

export default BookPickerSheet;
