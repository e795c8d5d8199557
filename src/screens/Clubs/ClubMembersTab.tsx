import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClubMembers} from '../../hooks/useClubMembers';
import type {ClubMember} from '../../services/api/generated/types.gen';
import {isClubAdmin} from '../../utils/clubMembership';
import type {ClubTabProps} from './clubTabs';
import MemberRow from './MemberRow';
import TabAction from './TabAction';
import {useInitialScrollOffset} from './useInitialScrollOffset';

const ClubMembersTab = ({
  club,
  header,
  getScrollOffset,
  ...listProps
}: ClubTabProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useClubMembers(club.id);
  const scrollProps = useInitialScrollOffset<ClubMember>(getScrollOffset);

  return (
    <PaginatedList
      {...listProps}
      {...scrollProps}
      query={query}
      keyExtractor={member => member.userId}
      renderItem={({item}) => <MemberRow member={item} />}
      header={
        <>
          {header}
          {isClubAdmin(club) && (
            <TabAction
              icon="users-round"
              label={t('clubs.manager.title')}
              onPress={() =>
                navigation.navigate('MemberManager', {clubId: club.id})
              }
            />
          )}
        </>
      }
      skeleton={<ListSkeleton variant="user" />}
      forbidden={<ForbiddenState />}
      empty={
        <EmptyState
          icon="users-round"
          title={t('clubs.detail.noMembersTitle')}
        />
      }
    />
  );
};

export default ClubMembersTab;
