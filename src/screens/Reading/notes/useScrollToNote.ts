import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, type RefObject} from 'react';

import type {PaginatedQuery} from '../../../components/ui/PaginatedList';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Note} from '../../../services/api/generated/types.gen';
import {isNote, type NoteListRow} from './noteRows';

/** FlashList cannot scroll to a row before its first layout. */
const SCROLL_DELAY_MS = 200;

/** Scrolls to the first note after the route's `afterPage`, then clears that parameter. */
export const useScrollToNote = (
  listRef: RefObject<FlashListRef<NoteListRow> | null>,
  query: PaginatedQuery<Note>,
  rows: NoteListRow[],
  afterPage: number | undefined,
): void => {
  const navigation = useAppNavigation();
  const {hasNextPage, isFetching, error, fetchNextPage} = query;
  const hasTarget = afterPage !== undefined;
  const index = rows.findIndex(
    row => hasTarget && isNote(row) && row.viewerPage.page > afterPage,
  );
  const needsNextPage =
    hasTarget && index < 0 && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  useEffect(() => {
    if (index < 0) {
      return;
    }
    const timer = setTimeout(() => {
      listRef.current?.scrollToIndex({index, animated: false});
      navigation.setParams({afterPage: undefined});
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index, listRef, navigation]);
};
