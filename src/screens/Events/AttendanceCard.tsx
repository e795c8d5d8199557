import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import IconLabel from '../../components/ui/IconLabel';
import ProgressBar from '../../components/ui/ProgressBar';
import Row from '../../components/ui/Row';
import AvatarStack from '../../components/users/AvatarStack';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {formatRemainingCapacity, isEventUpcoming} from '../../utils/events';

type Props = {event: ClubEvent};

const AttendanceCard = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {attendeePreview, capacity, goingCount, waitlistCount} = event;
  const isUpcoming = isEventUpcoming(event);
  const title = t(isUpcoming ? 'events.detail.going' : 'events.detail.went', {
    count: goingCount,
  });

  const openAttendees = () =>
    navigation.navigate('EventAttendees', {eventId: event.id});

  if (!isUpcoming && goingCount === 0) {
    return null;
  }
  return (
    <Card gap="md" onPress={event.viewerRole ? openAttendees : undefined}>
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="bodyStrong">
          {isUpcoming && goingCount === 0
            ? t('events.attendees.emptyTitle')
            : title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatRemainingCapacity(t, event)}
        </AppText>
      </Row>
      {isUpcoming && capacity !== null && (
        <ProgressBar
          progress={goingCount / capacity}
          label={t('events.editor.capacity')}
        />
      )}
      {attendeePreview.length > 0 && (
        <AvatarStack
          size={32}
          users={attendeePreview}
          maxCount={attendeePreview.length}
          totalCount={goingCount}
        />
      )}
      {isUpcoming && waitlistCount > 0 && (
        <IconLabel
          icon="hourglass"
          label={t('events.detail.waiting', {count: waitlistCount})}
        />
      )}
    </Card>
  );
};

export default AttendanceCard;
