import type {ListRenderItem} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import Column from '../../components/ui/Column';
import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import EmptyState from '../../components/ui/EmptyState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import {useManagedMembers} from '../../hooks/useClubMembers';
import type {ManagedMember} from '../../services/api/generated/types.gen';

type Props = {
  clubId: string;
  hidesOwner?: boolean;
  header?: ReactNode;
  renderItem: ListRenderItem<ManagedMember>;
};

/** A club's active members as its admins see them, under a search field. */
const SearchableMemberList = ({clubId, hidesOwner, ...listProps}: Props) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useManagedMembers(clubId, 'active', searchText);
  const members = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <>
      <Column paddingX="lg" paddingY="sm">
        <DebouncedSearchField
          placeholder={t('clubs.manager.search')}
          onSearch={setSearchText}
        />
      </Column>
      <PaginatedList
        {...listProps}
        query={query}
        items={
          hidesOwner ? members.filter(({role}) => role !== 'owner') : members
        }
        keyExtractor={member => member.userId}
        skeleton={<ListSkeleton variant="user" />}
        empty={
          <EmptyState
            compact
            icon="search-x"
            title={t('clubs.manager.noMatchTitle')}
            message={t('clubs.manager.noMatchMessage')}
          />
        }
      />
    </>
  );
};

export default SearchableMemberList;
