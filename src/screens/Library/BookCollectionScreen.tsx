import {useTranslation} from 'react-i18next';

import BookList from '../../components/books/BookList';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useOpenTab} from '../../hooks/useAppNavigation';
import {useBookCollection} from '../../hooks/useBooks';
import type {ScreenProps} from '../../navigation/routes';

const COLLECTIONS = [
  'clubs',
  'popular',
  'following',
  'top_rated',
  'new',
] as const;

const BookCollectionScreen = ({route}: ScreenProps<'BookCollection'>) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  // A link can hold any text.
  const collection =
    COLLECTIONS.find(name => name === route.params.collection) ?? 'popular';
  const query = useBookCollection(collection);

  return (
    <Screen
      header={<ScreenHeader title={t(`books.collections.${collection}`)} />}>
      <BookList
        query={query}
        empty={
          <EmptyState
            title={t('books.collections.emptyTitle')}
            message={t('books.collections.emptyMessage')}
            action={{
              label: t('shelf.empty.openLibrary'),
              onPress: () => openTab('Library'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default BookCollectionScreen;
