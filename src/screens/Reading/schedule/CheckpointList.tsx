import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Banner from '../../../components/ui/Banner';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import PaginatedList, {
  type PaginatedQuery,
} from '../../../components/ui/PaginatedList';
import ProgressBar from '../../../components/ui/ProgressBar';
import {useRefreshReadings} from '../../../hooks/useReadings';
import type {
  Checkpoint,
  ReadingDetail,
} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import ApproximatePageHint from '../ApproximatePageHint';
import ReadingCard from '../ReadingCard';
import ReadingSkeleton from '../ReadingSkeleton';
import CheckpointCard from './CheckpointCard';

type Props = {
  reading: ReadingDetail;
  query: PaginatedQuery<Checkpoint>;
  /** Absent for a user who cannot change the schedule. */
  onEdit?: (checkpoint: Checkpoint) => void;
};

const CheckpointList = ({reading, query, onEdit}: Props) => {
  const {t} = useTranslation();
  const refreshReadings = useRefreshReadings();
  const checkpoints = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <PaginatedList
      padded
      gap="md"
      query={query}
      onRefresh={refreshReadings}
      renderItem={({item}) => (
        <CheckpointCard
          checkpoint={item}
          isNext={!reading.finishedAt && item.id === reading.nextCheckpoint?.id}
          onPress={onEdit && (() => onEdit(item))}
        />
      )}
      header={
        <ReadingCard
          reading={reading}
          renderPosition={position => (
            <ProgressBar
              progress={position}
              label={t('posts.feed.readingProgress')}
            />
          )}
        />
      }
      footer={
        checkpoints.length > 0 && (
          <Column paddingX="lg" style={styles.footer}>
            <Banner
              rounded
              tone="neutral"
              icon="lock"
              message={t('readings.schedule.privacy')}
            />
            <ApproximatePageHint items={checkpoints} />
          </Column>
        )
      }
      skeleton={<ReadingSkeleton />}
      empty={
        <EmptyState
          icon="calendar-check"
          title={t('readings.schedule.emptyTitle')}
          message={
            onEdit
              ? t('readings.schedule.emptyAdminMessage')
              : t('readings.schedule.emptyMessage')
          }
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.lg},
});

export default CheckpointList;
