import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import QueryContent from '../../components/ui/QueryContent';
import ScrollContent from '../../components/ui/ScrollContent';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBookCollection} from '../../hooks/useBooks';
import {bookKeys} from '../../services/queryKeys/books';
import CollectionSection from './CollectionSection';

const COLLECTION_QUERIES = {queryKey: bookKeys.collections};

const LibraryCollections = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  // This collection is empty only when the catalog is, so its state stands for all.
  const newBooksQuery = useBookCollection('new');

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {...COLLECTION_QUERIES, stale: true},
        {cancelRefetch: false},
      );
    }, [queryClient]),
  );

  return (
    <QueryContent
      query={newBooksQuery}
      skeleton={
        <>
          <ListSkeleton variant="coverGrid" count={1} />
          <ListSkeleton variant="book" count={4} />
        </>
      }>
      {({pages}) =>
        pages[0]?.items.length ? (
          <ScrollContent
            padded={false}
            keyboardDismissMode="on-drag"
            onRefresh={() => queryClient.refetchQueries(COLLECTION_QUERIES)}>
            <CollectionSection collection="clubs" layout="covers" />
            <CollectionSection collection="popular" layout="covers" />
            <CollectionSection collection="following" layout="rows" />
            <CollectionSection collection="top_rated" layout="covers" />
            <CollectionSection collection="new" layout="rows" />
          </ScrollContent>
        ) : (
          <EmptyState
            title={t('books.collections.emptyTitle')}
            message={t('books.collections.emptyMessage')}
            action={{
              label: t('books.suggestion.title'),
              onPress: () => navigation.navigate('BookSuggestion'),
            }}
          />
        )
      }
    </QueryContent>
  );
};

export default LibraryCollections;
