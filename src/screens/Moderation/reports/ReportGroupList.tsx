import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import {
  useModerationQueueCounts,
  useReportGroups,
} from '../../../hooks/useModeration';
import type {ReportReason} from '../../../services/api/generated/types.gen';
import ReportGroupCard from './ReportGroupCard';

type Props = {reason?: ReportReason; onClearReason: () => void};

const ReportGroupList = ({reason, onClearReason}: Props) => {
  const {t} = useTranslation();
  const query = useReportGroups(reason);
  const countsQuery = useModerationQueueCounts();

  const handleRefresh = () =>
    Promise.all([query.refetch(), countsQuery.refetch()]);

  return (
    <>
      {reason && (
        <Banner
          icon="list-filter"
          title={t(`safety.reasons.${reason}`)}
          action={{label: t('common.clear'), onPress: onClearReason}}
        />
      )}
      <PaginatedList
        padded
        gap="md"
        query={query}
        onRefresh={handleRefresh}
        skeleton={<ListSkeleton variant="card" />}
        empty={
          <EmptyState
            icon="shield-check"
            tone="success"
            title={t('moderation.queue.emptyTitle')}
            message={t('moderation.queue.emptyMessage')}
            action={{
              label: t('moderation.queue.refresh'),
              onPress: handleRefresh,
            }}
          />
        }
        renderItem={({item}) => <ReportGroupCard group={item} />}
      />
    </>
  );
};

export default ReportGroupList;
