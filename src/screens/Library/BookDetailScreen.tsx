import {OpenBookIdContext} from '../../components/books/BookCard';
import OverlayHeader from '../../components/ui/OverlayHeader';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {useBook} from '../../hooks/useBooks';
import {useCollapseAtOffset} from '../../hooks/useCollapseOnScroll';
import type {ScreenProps} from '../../navigation/routes';
import BookContent from './BookDetail/BookContent';
import BookMenu from './BookDetail/BookMenu';
import BookSkeleton from './BookDetail/BookSkeleton';

const HEADER_COLLAPSE_OFFSET = 200;

const BookDetailScreen = ({route}: ScreenProps<'BookDetail'>) => {
  const query = useBook(route.params.bookId);
  const visibleBook = getVisibleData(query);
  const {isCollapsed, onScroll} = useCollapseAtOffset(HEADER_COLLAPSE_OFFSET);

  return (
    <Screen
      overlayHeader={
        <OverlayHeader title={visibleBook?.title} isCollapsed={isCollapsed}>
          {visibleBook && <BookMenu book={visibleBook} />}
        </OverlayHeader>
      }>
      <QueryContent query={query} skeleton={<BookSkeleton />}>
        {book => (
          <OpenBookIdContext value={book.id}>
            <BookContent
              book={book}
              onRefresh={query.refetch}
              onScroll={onScroll}
            />
          </OpenBookIdContext>
        )}
      </QueryContent>
    </Screen>
  );
};

export default BookDetailScreen;
