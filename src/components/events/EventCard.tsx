import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import {
  formatFreeSeats,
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

const EventCard = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isUpcoming = isEventUpcoming(event);
  const details = joinDetails(
    formatDate(event.startsAt, 'shortWeekdayTime'),
    t(event.isOnline ? 'clubs.format.online' : 'clubs.format.in_person'),
    formatFreeSeats(t, event) ??
      t('events.goingCount', {count: event.goingCount}),
  );

  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}>
      <Row gap="md">
        <DateTile date={event.startsAt} />
        <Column flex>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </AppText>
          <IconLabel
            icon={event.isOnline ? 'video' : 'map-pin'}
            label={details}
            variant="caption"
          />
          {event.state === 'cancelled' && (
            <IconLabel
              icon="calendar-x"
              variant="captionStrong"
              color="error"
              label={t('events.cancelled')}
            />
          )}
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
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
};

export default EventCard;
