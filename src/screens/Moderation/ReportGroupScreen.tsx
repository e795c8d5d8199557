import {useTranslation} from 'react-i18next';

import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useGroupReports, useReportGroup} from '../../hooks/useModeration';
import type {ScreenProps} from '../../navigation/routes';
import type {ReportEvidence} from '../../services/api/generated/types.gen';
import NoAccessScreen from './NoAccessScreen';
import GroupDecisionButtons from './reports/GroupDecisionButtons';
import GroupOverview from './reports/GroupOverview';
import {hasSameEvidence} from './reports/hasSameEvidence';
import ReportCard from './reports/ReportCard';

const ReportGroupScreen = ({route, navigation}: ScreenProps<'ReportGroup'>) => {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const groupQuery = useReportGroup(route.params.groupId);
  const reportsQuery = useGroupReports(route.params.groupId);
  const visibleGroup = getVisibleData(groupQuery);
  const reports = reportsQuery.data?.pages.flatMap(page => page.items) ?? [];
  const skeleton = <ListSkeleton variant="card" />;

  if (role !== 'moderator') {
    return <NoAccessScreen title={t('moderation.group.title')} />;
  }

  const repeatsEvidence = (report: ReportEvidence, index: number) => {
    const previous = reports[index - 1];
    return previous !== undefined && hasSameEvidence(previous, report);
  };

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
            renderItem={({item, index}) => (
              <ReportCard
                report={item}
                targetType={group.targetType}
                showEvidence={!repeatsEvidence(item, index)}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default ReportGroupScreen;
