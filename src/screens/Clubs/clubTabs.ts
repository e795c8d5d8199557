import type {ItemListProps} from '../../components/ui/ItemList';
import type {Club} from '../../services/api/generated/types.gen';

export const CLUB_TABS = ['chat', 'events', 'posts', 'members'] as const;

export type ClubTab = (typeof CLUB_TABS)[number];

/** Each tab is one list, and the club's header scrolls away as part of it. */
export type ClubTabProps = {
  club: Club;
  /** The offset of the previous tab's list, at which this one opens. */
  getScrollOffset: () => number;
} & Pick<ItemListProps<unknown>, 'header' | 'onScroll' | 'onRefresh'>;
