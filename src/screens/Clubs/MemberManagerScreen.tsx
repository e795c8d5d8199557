import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AdminsOnlyState from '../../components/clubs/AdminsOnlyState';
import Column from '../../components/ui/Column';
import ListSkeleton from '../../components/ui/ListSkeleton';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Tabs, {type Tab} from '../../components/ui/Tabs';
import {useClub} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/routes';
import type {Club} from '../../services/api/generated/types.gen';
import {isClubAdmin} from '../../utils/clubMembership';
import ActiveMemberList from './ActiveMemberList';
import InviteButton from './InviteButton';
import JoinRequestList from './JoinRequestList';
import RemovedMemberList from './RemovedMemberList';

type ManagerTab = 'requested' | 'active' | 'removed';

const MemberManager = ({club}: {club: Club}) => {
  const {t} = useTranslation();
  const [selectedTab, setSelectedTab] = useState<ManagerTab>();
  const tab = selectedTab ?? (club.requestCount > 0 ? 'requested' : 'active');

  const tabs: Tab<ManagerTab>[] = [
    {
      value: 'requested',
      label: t('clubs.manager.tabs.requested'),
      badgeCount: club.requestCount,
    },
    {
      value: 'active',
      label: t('clubs.manager.tabs.active'),
      count: club.memberCount,
    },
    {value: 'removed', label: t('clubs.manager.tabs.removed')},
  ];

  return (
    // After the first touch, a new request no longer changes the tab.
    <Column flex onTouchStart={() => setSelectedTab(tab)}>
      <Tabs
        tabs={tabs.filter(
          ({value}) => value !== 'requested' || club.visibility === 'approval',
        )}
        value={tab}
        onChange={setSelectedTab}
      />
      {tab === 'requested' && <JoinRequestList clubId={club.id} />}
      {tab === 'active' && <ActiveMemberList club={club} />}
      {tab === 'removed' && <RemovedMemberList clubId={club.id} />}
    </Column>
  );
};

const MemberManagerScreen = ({route}: ScreenProps<'MemberManager'>) => {
  const {t} = useTranslation();
  const query = useClub(route.params.clubId);

  return (
    <Screen
      header={
        <ScreenHeader title={t('clubs.manager.title')}>
          {query.data && isClubAdmin(query.data) && (
            <InviteButton club={query.data} />
          )}
        </ScreenHeader>
      }>
      <QueryContent query={query} skeleton={<ListSkeleton variant="user" />}>
        {club =>
          isClubAdmin(club) ? (
            <MemberManager club={club} />
          ) : (
            <AdminsOnlyState />
          )
        }
      </QueryContent>
    </Screen>
  );
};

export default MemberManagerScreen;
