import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {useEvent} from '../../hooks/useEvents';
import type {ScreenProps} from '../../navigation/routes';
import {radius} from '../../theme/metrics';
import {isEventUpcoming} from '../../utils/events';
import AttendanceCard from './AttendanceCard';
import EventActions from './EventActions';
import EventHeading from './EventHeading';
import EventNotesCard from './EventNotesCard';
import EventSchedule from './EventSchedule';
import EventVenue from './EventVenue';
import RsvpBar from './RsvpBar';

const EventDetailSkeleton = () => (
  <SkeletonGroup gap="lg" paddingX="lg" paddingY="sm">
    <Skeleton width="40%" height={26} borderRadius={radius.round} />
    <Skeleton width="75%" height={28} />
    <Skeleton width="35%" />
    <Skeleton height={160} borderRadius={radius.card} />
    <Skeleton height={104} borderRadius={radius.card} />
  </SkeletonGroup>
);

const EventDetailScreen = ({route}: ScreenProps<'EventDetail'>) => {
  const {t} = useTranslation();
  const query = useEvent(route.params.eventId);
  const loadedEvent = getVisibleData(query);

  return (
    <Screen
      header={
        <ScreenHeader title={t('events.title')}>
          {loadedEvent && <EventActions event={loadedEvent} />}
        </ScreenHeader>
      }
      footer={
        loadedEvent &&
        isEventUpcoming(loadedEvent) && <RsvpBar event={loadedEvent} />
      }>
      <QueryContent query={query} skeleton={<EventDetailSkeleton />}>
        {event => (
          <ScrollContent onRefresh={query.refetch}>
            <EventHeading event={event} />
            <Card gap="md">
              <EventSchedule event={event} />
              <EventVenue event={event} />
            </Card>
            <AttendanceCard event={event} />
            {event.description ? (
              <AppText selectable variant="reading">
                {event.description}
              </AppText>
            ) : null}
            {event.readingId !== null && (
              <EventNotesCard readingId={event.readingId} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};

export default EventDetailScreen;
