import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import DebouncedSearchField from '../../../components/ui/DebouncedSearchField';
import Tag from '../../../components/ui/Tag';
import {useCatalogSearch} from '../../../hooks/useCatalog';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import CatalogBookDetails from './CatalogBookDetails';

type Props = {
  /** Searched while the field is empty. */
  defaultText?: string;
  excludedBookId?: string;
  onSelect: (book: BookSummary) => void;
};

/** Searches every edition, pending and rejected records included. */
const CatalogSearch = ({defaultText = '', excludedBookId, onSelect}: Props) => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const query = useCatalogSearch(text || defaultText);
  const books = (query.data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(book => book.id !== excludedBookId);

  return (
    <Column flex>
      <Column paddingX="lg" paddingY="sm">
        <DebouncedSearchField
          onSearch={setText}
          placeholder={t('books.search.placeholder')}
        />
      </Column>
      <PaginatedList
        padded
        gap="sm"
        query={query}
        items={books}
        skeleton={<ListSkeleton variant="book" />}
        empty={
          <EmptyState
            icon="search-x"
            title={t('catalog.search.emptyTitle')}
            message={t('catalog.search.emptyMessage')}
          />
        }
        renderItem={({item}) => (
          <Card onPress={() => onSelect(item)}>
            <CatalogBookDetails book={item}>
              {item.status !== 'published' && (
                <Tag
                  label={t(`catalog.statuses.${item.status}`)}
                  tone={item.status === 'pending' ? 'warning' : 'error'}
                />
              )}
            </CatalogBookDetails>
          </Card>
        )}
      />
    </Column>
  );
};

export default CatalogSearch;
