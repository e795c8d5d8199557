import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import EventCard from '../../components/events/EventCard';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import PaginatedList from '../../components/ui/PaginatedList';
import SectionHeader from '../../components/ui/SectionHeader';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClubEvents} from '../../hooks/useEvents';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {radius, spacing} from '../../theme/metrics';
import {isClubAdmin} from '../../utils/clubMembership';
import {hasEventEnded} from '../../utils/events';
import type {ClubTabProps} from './clubTabs';
import {useInitialScrollOffset} from './useInitialScrollOffset';

const ClubEventsTab = ({
  club,
  header,
  getScrollOffset,
  ...listProps
}: ClubTabProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useClubEvents(club.id);
  const scrollProps = useInitialScrollOffset<ClubEvent>(getScrollOffset);
  const clubEvents = query.data?.pages.flatMap(page => page.items);
  const firstPastEvent = clubEvents?.find(hasEventEnded);
  const isAdmin = isClubAdmin(club);

  const createAction = {
    label: t('events.create'),
    onPress: () => navigation.navigate('EventEditor', {clubId: club.id}),
  };

  return (
    <PaginatedList
      {...listProps}
      {...scrollProps}
      padded
      gap="sm"
      query={query}
      header={
        <>
          {header}
          <Column paddingX="lg" style={styles.section}>
            <SectionHeader
              title={t('events.upcoming')}
              action={isAdmin ? createAction : undefined}
            />
            {clubEvents?.every(hasEventEnded) && (
              <Card variant="dashed">
                <EmptyState
                  compact
                  icon="calendar"
                  title={t('events.list.emptyTitle')}
                  message={t(
                    isAdmin
                      ? 'events.list.emptyAdminMessage'
                      : 'events.list.emptyMessage',
                  )}
                />
              </Card>
            )}
          </Column>
        </>
      }
      renderItem={({item}) => (
        <>
          {item.id === firstPastEvent?.id && (
            <Column paddingY="xs">
              <SectionHeader title={t('events.past')} />
            </Column>
          )}
          <EventCard event={item} />
        </>
      )}
      skeleton={
        <SkeletonGroup count={3} gap="sm" paddingX="lg" paddingY="sm">
          <Skeleton height={78} borderRadius={radius.card} />
        </SkeletonGroup>
      }
      empty={null}
    />
  );
};

const styles = StyleSheet.create({
  section: {paddingTop: spacing.sm},
});

export default ClubEventsTab;
