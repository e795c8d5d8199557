import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import DateTile from '../../components/ui/DateTile';
import Divider from '../../components/ui/Divider';
import EmptyState from '../../components/ui/EmptyState';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import UserRow from '../../components/users/UserRow';
import {useEvent, useEventAttendees} from '../../hooks/useEvents';
import type {ScreenProps} from '../../navigation/routes';

const EventSummary = ({eventId}: {eventId: string}) => {
  const {t} = useTranslation();
  const {data: event} = useEvent(eventId);

  if (!event) {
    return null;
  }
  return (
    <Column gap="md" paddingY="sm">
      <Row gap="md" paddingX="lg">
        <DateTile date={event.startsAt} />
        <Column flex>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('events.goingCount', {count: event.goingCount})}
          </AppText>
        </Column>
      </Row>
      <Divider />
    </Column>
  );
};

const EventAttendeesScreen = ({route}: ScreenProps<'EventAttendees'>) => {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const query = useEventAttendees(eventId);

  return (
    <Screen header={<ScreenHeader title={t('events.attendees.title')} />}>
      <PaginatedList
        query={query}
        header={<EventSummary eventId={eventId} />}
        renderItem={({item}) => <UserRow user={item} />}
        skeleton={<ListSkeleton variant="user" />}
        forbidden={<ForbiddenState />}
        empty={
          <EmptyState
            icon="users-round"
            title={t('events.attendees.emptyTitle')}
            message={t('events.attendees.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default EventAttendeesScreen;
