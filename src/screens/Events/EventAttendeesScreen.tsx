import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import UserRow from '../../components/users/UserRow';
import {useEventAttendees} from '../../hooks/useEvents';
import type {ScreenProps} from '../../navigation/routes';

const EventAttendeesScreen = ({route}: ScreenProps<'EventAttendees'>) => {
  const {t} = useTranslation();
  const query = useEventAttendees(route.params.eventId);

  return (
    <Screen header={<ScreenHeader title={t('events.attendees.title')} />}>
      <PaginatedList
        query={query}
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
