import type {ListRenderItem} from '@shopify/flash-list';

import type {PartialBook} from '../../utils/shelfChanges';
import type {ItemListProps} from '../ui/ItemList';
import ListSkeleton from '../ui/ListSkeleton';
import PaginatedList, {type PaginatedQuery} from '../ui/PaginatedList';
import BookRow from './BookRow';

type Props = Omit<ItemListProps<PartialBook>, 'items' | 'renderItem'> & {
  query: PaginatedQuery<PartialBook>;
  renderItem?: ListRenderItem<PartialBook>;
};

const renderBook: ListRenderItem<PartialBook> = ({item}) => (
  <BookRow book={item} />
);

const BookList = ({renderItem = renderBook, ...listProps}: Props) => (
  <PaginatedList<PartialBook>
    skeleton={<ListSkeleton variant="book" />}
    renderItem={renderItem}
    {...listProps}
  />
);

export default BookList;
