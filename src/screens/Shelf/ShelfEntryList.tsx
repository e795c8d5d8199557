import {useWindowDimensions} from 'react-native';

import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import {useColumnWidth} from '../../hooks/useContentWidth';
import {useShelfCounts, useShelfEntries} from '../../hooks/useShelf';
import type {BookSummary, Shelf} from '../../services/api/generated/types.gen';
import {useShelfViewStore} from '../../stores/shelfViewStore';
import ShelfEmptyState from './ShelfEmptyState';
import ShelfEntryRow from './ShelfEntryRow';
import ShelfEntryTile from './ShelfEntryTile';
import ShelfToolbar from './ShelfToolbar';

const LARGE_FONT_SCALE = 1.5;

const LAYOUT_PROPS = {
  grid: {
    padded: true,
    gap: 'md',
    skeleton: <ListSkeleton variant="coverGrid" count={3} />,
  },
  list: {skeleton: <ListSkeleton variant="book" />},
} as const;

type Props = {
  userId: string;
  isOwn: boolean;
  shelf: Shelf;
  searchText: string;
  onOpenSheet: (book: BookSummary) => void;
};

const ShelfEntryList = ({
  userId,
  isOwn,
  shelf,
  searchText,
  onOpenSheet,
}: Props) => {
  const {layout, sort} = useShelfViewStore();
  const query = useShelfEntries(userId, {shelf, sort, q: searchText});
  const countsQuery = useShelfCounts(userId, searchText);
  const hasToolbar =
    query.isLoading || Boolean(query.data?.pages[0]?.items.length);
  const gridColumnCount =
    useWindowDimensions().fontScale < LARGE_FONT_SCALE ? 3 : 2;
  const tileWidth = useColumnWidth(gridColumnCount);

  return (
    <PaginatedList
      // Another list starts at its top.
      key={[layout, shelf, searchText].join()}
      {...LAYOUT_PROPS[layout]}
      numColumns={layout === 'grid' ? gridColumnCount : 1}
      query={query}
      keyExtractor={entry => entry.bookId}
      onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
      header={hasToolbar && <ShelfToolbar />}
      renderItem={({item}) =>
        layout === 'grid' ? (
          <ShelfEntryTile
            entry={item}
            isOwn={isOwn}
            width={tileWidth}
            onOpenSheet={onOpenSheet}
          />
        ) : (
          <ShelfEntryRow entry={item} isOwn={isOwn} onOpenSheet={onOpenSheet} />
        )
      }
      empty={
        <ShelfEmptyState
          shelf={shelf}
          isOwn={isOwn}
          isSearching={searchText !== ''}
        />
      }
    />
  );
};

export default ShelfEntryList;
