import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Touchable from '../../components/ui/Touchable';
import {useShareCalendarFile} from '../../hooks/useEvents';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {formatRelativeDay, formatTimeRange} from '../../utils/dates';
import {isEventUpcoming} from '../../utils/events';
import EventInfoRow from './EventInfoRow';

type Props = {event: ClubEvent};

const EventSchedule = ({event}: Props) => {
  const {t} = useTranslation();
  const shareCalendarFile = useShareCalendarFile(event.id);
  const day = formatRelativeDay(event.startsAt);
  const timeRange = formatTimeRange(event.startsAt, event.endsAt);

  if (!isEventUpcoming(event)) {
    return (
      <EventInfoRow icon="calendar" title={day}>
        {timeRange}
      </EventInfoRow>
    );
  }
  return (
    <Touchable onPress={() => shareCalendarFile.mutate()}>
      <EventInfoRow icon="calendar" title={day}>
        {`${timeRange} · `}
        <AppText variant="secondaryStrong" color="accent">
          {t('events.detail.addToCalendar')}
        </AppText>
      </EventInfoRow>
    </Touchable>
  );
};

export default EventSchedule;
