import {useTranslation} from 'react-i18next';

import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useGroupReports, useReportGroup} from '../../hooks/useModeration';
import type {ScreenProps} from '../../navigation/routes';
import GroupDecisionButtons from './reports/GroupDecisionButtons';
import GroupOverview from './reports/GroupOverview';
import ReportCard from './reports/ReportCard';

const ReportGroupScreen = ({route, navigation}: ScreenProps<'ReportGroup'>) => {
  const {t} = useTranslation();
  const groupQuery = useReportGroup(route.params.groupId);
  const reportsQuery = useGroupReports(route.params.groupId);
  const visibleGroup = getVisibleData(groupQuery);
  const skeleton = <ListSkeleton variant="card" />;

  return (
    <Screen
      header={<ScreenHeader title={t('moderation.group.title')} />}
      footer={
        visibleGroup?.state === 'open' && (
          <GroupDecisionButtons
            group={visibleGroup}
            onDecided={() => navigation.goBack()}
          />
        )
      }>
      <QueryContent query={groupQuery} skeleton={skeleton}>
        {group => (
          <PaginatedList
            padded
            gap="md"
            query={reportsQuery}
            header={<GroupOverview group={group} />}
            skeleton={skeleton}
            empty={null}
            renderItem={({item}) => (
              <ReportCard report={item} targetType={group.targetType} />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default ReportGroupScreen;
