import {useTranslation} from 'react-i18next';

import BookRow from '../../components/books/BookRow';
import BookTile from '../../components/books/BookTile';
import Column from '../../components/ui/Column';
import ScrollRow from '../../components/ui/ScrollRow';
import SectionHeader from '../../components/ui/SectionHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBookCollection} from '../../hooks/useBooks';
import type {BookCollection} from '../../services/api/generated/types.gen';

const COVER_COUNT = 10;
const ROW_COUNT = 4;

type Props = {collection: BookCollection; layout: 'covers' | 'rows'};

/** The first books of a collection, or nothing while it has none. */
const CollectionSection = ({collection, layout}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const books = useBookCollection(collection).data?.pages[0]?.items ?? [];
  if (books.length === 0) {
    return null;
  }

  return (
    <Column paddingY="xs">
      <SectionHeader
        padded
        title={t(`books.collections.${collection}`)}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('BookCollection', {collection}),
        }}
      />
      {layout === 'rows' ? (
        books
          .slice(0, ROW_COUNT)
          .map(book => <BookRow key={book.id} book={book} />)
      ) : (
        <ScrollRow gap="md" paddingY="xs">
          {books.slice(0, COVER_COUNT).map(book => (
            <BookTile key={book.id} book={book} caption={book.authors[0]} />
          ))}
        </ScrollRow>
      )}
    </Column>
  );
};

export default CollectionSection;
