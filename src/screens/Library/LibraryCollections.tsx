import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import QueryFallback from '../../components/ui/QueryFallback';
import ScrollContent from '../../components/ui/ScrollContent';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBookCollection} from '../../hooks/useBooks';
import {bookKeys} from '../../services/queryKeys/books';
import CollectionSection from './CollectionSection';

const COLLECTION_QUERIES = {queryKey: bookKeys.collections};

/** The `new` collection is empty only when the catalog is, so its state stands for all. */
const CatalogState = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useBookCollection('new');

  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        skeleton={
          <>
            <ListSkeleton variant="coverGrid" count={1} />
            <ListSkeleton variant="book" count={4} />
          </>
        }
      />
    );
  }
  return query.data.pages[0]?.items.length ? null : (
    <EmptyState
      title={t('books.collections.emptyTitle')}
      message={t('books.collections.emptyMessage')}
      action={{
        label: t('books.suggestion.title'),
        onPress: () => navigation.navigate('BookSuggestion'),
      }}
    />
  );
};

const LibraryCollections = () => {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {...COLLECTION_QUERIES, stale: true},
        {cancelRefetch: false},
      );
    }, [queryClient]),
  );

  return (
    <ScrollContent
      padded={false}
      keyboardDismissMode="on-drag"
      onRefresh={() => queryClient.refetchQueries(COLLECTION_QUERIES)}>
      <CollectionSection collection="clubs" layout="covers" />
      <CollectionSection collection="popular" layout="covers" />
      <CollectionSection collection="following" layout="rows" />
      <CollectionSection collection="top_rated" layout="covers" />
      <CollectionSection collection="new" layout="rows" />
      <CatalogState />
    </ScrollContent>
  );
};

export default LibraryCollections;
