import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import PaginatedList from '../../components/ui/PaginatedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useBlockedUsers} from '../../hooks/useBlocks';
import BlockedUserRow from './safety/BlockedUserRow';
import HandleReportSection from './safety/HandleReportSection';

const BlockedUsersScreen = () => {
  const {t} = useTranslation();
  const query = useBlockedUsers();

  return (
    <Screen header={<ScreenHeader title={t('safety.blockedUsers.title')} />}>
      <PaginatedList
        query={query}
        header={<HandleReportSection />}
        empty={
          <EmptyState
            icon="heart-handshake"
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
          />
        }
        renderItem={({item}) => <BlockedUserRow user={item} />}
      />
    </Screen>
  );
};

export default BlockedUsersScreen;
