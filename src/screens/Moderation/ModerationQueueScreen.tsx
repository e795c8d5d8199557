import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import type {ReportReason} from '../../services/api/generated/types.gen';
import SuggestionList from './catalog/SuggestionList';
import AppealList from './reports/AppealList';
import AuditList from './reports/AuditList';
import NoAccessScreen from './NoAccessScreen';
import QueueMenu from './reports/QueueMenu';
import QueueTabs, {parseQueueTab} from './reports/QueueTabs';
import ReasonFilterButton from './reports/ReasonFilterButton';
import ReportGroupList from './reports/ReportGroupList';

const ModerationQueueScreen = ({
  route,
  navigation,
}: ScreenProps<'ModerationQueue'>) => {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const [reason, setReason] = useState<ReportReason>();
  const tab = parseQueueTab(route.params?.tab);

  if (role !== 'moderator') {
    return <NoAccessScreen title={t('moderation.title')} />;
  }

  return (
    <Screen
      hasOwnFooter={tab === 'suggestions'}
      header={
        <ScreenHeader title={t('moderation.title')}>
          {tab === 'reports' && (
            <ReasonFilterButton value={reason} onChange={setReason} />
          )}
          <QueueMenu />
        </ScreenHeader>
      }>
      <QueueTabs
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
      />
      {tab === 'reports' && (
        <ReportGroupList
          reason={reason}
          onClearReason={() => setReason(undefined)}
        />
      )}
      {tab === 'appeals' && <AppealList />}
      {tab === 'suggestions' && <SuggestionList />}
      {tab === 'history' && <AuditList />}
    </Screen>
  );
};

export default ModerationQueueScreen;
