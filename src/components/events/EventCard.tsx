import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {formatDate} from '../../utils/dates';
import {
  formatRemainingCapacity,
  formatVenue,
  isEventInProgress,
  isEventUpcoming,
} from '../../utils/events';
import {joinDetails} from '../../utils/text';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import DateTile from '../ui/DateTile';
import Icon from '../ui/Icon';
import IconLabel from '../ui/IconLabel';
import Row from '../ui/Row';

type Props = {event: ClubEvent};

const EventStatus = ({event}: Props) => {
  const {t} = useTranslation();
  const isUpcoming = isEventUpcoming(event);

  if (event.state === 'cancelled') {
    return (
      <IconLabel
        icon="calendar-x"
        variant="captionStrong"
        color="error"
        label={t('events.cancelled')}
      />
    );
  }
  return (
    <Row wrap style={styles.status}>
      <IconLabel
        icon="users-round"
        variant="caption"
        label={
          formatRemainingCapacity(t, event) ??
          t('events.goingCount', {count: event.goingCount})
        }
      />
      {isEventInProgress(event) && (
        <IconLabel
          icon="clock"
          variant="captionStrong"
          color="success"
          label={t('events.inProgress')}
        />
      )}
      {isUpcoming && event.answer === 'going' && (
        <IconLabel
          icon="check"
          variant="captionStrong"
          color="accent"
          label={t('events.rsvp.going')}
        />
      )}
      {isUpcoming && event.waitlistPosition !== null && (
        <IconLabel
          icon="hourglass"
          variant="captionStrong"
          color="accent"
          label={t('events.waitlisted')}
        />
      )}
    </Row>
  );
};

const EventCard = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}>
      <Row gap="md">
        <DateTile date={event.startsAt} />
        <Column flex style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </AppText>
          <IconLabel
            icon={event.isOnline ? 'video' : 'map-pin'}
            variant="caption"
            numberOfLines={1}
            label={joinDetails(
              formatDate(event.startsAt, 'shortWeekdayTime'),
              formatVenue(t, event),
            )}
          />
          <EventStatus event={event} />
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  details: {gap: 2},
  status: {columnGap: spacing.md},
});

export default EventCard;
