import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import type {IconName} from '../../components/ui/icons';
import IconTile from '../../components/ui/IconTile';
import Row from '../../components/ui/Row';
import Touchable from '../../components/ui/Touchable';
import type {Action} from '../../components/ui/types';
import JoinVideoButton from '../../components/video/JoinVideoButton';
import {useShareCalendarFile} from '../../hooks/useEvents';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {showErrorToast} from '../../services/toast';
import {layout} from '../../theme/metrics';
import {formatRelativeDay, formatTimeRange} from '../../utils/dates';
import {buildMapUrl, isEventUpcoming} from '../../utils/events';

type ScheduleRowProps = {
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action;
};

const ScheduleRow = ({icon, title, detail, action}: ScheduleRowProps) => {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} />
      <Column flex>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
          {detail && action ? ' · ' : null}
          {action && (
            <AppText variant="secondaryStrong" color="accent">
              {action.label}
            </AppText>
          )}
        </AppText>
      </Column>
    </Row>
  );

  return action ? (
    <Touchable onPress={() => action.onPress()}>{content}</Touchable>
  ) : (
    content
  );
};

type Props = {event: ClubEvent};

const EventVenue = ({event}: Props) => {
  const {t} = useTranslation();
  const {location} = event;

  if (event.roomUrl) {
    return <JoinVideoButton event={event} />;
  }
  if (!location) {
    return (
      <ScheduleRow
        icon="lock"
        title={t(
          event.isOnline ? 'clubs.format.online' : 'clubs.format.in_person',
        )}
        detail={t('events.detail.membersOnly')}
      />
    );
  }

  const openMap = () =>
    Linking.openURL(buildMapUrl(location)).catch(() =>
      showErrorToast(t('events.detail.mapFailed')),
    );

  return (
    <ScheduleRow
      icon="map-pin"
      title={location}
      action={{label: t('events.detail.openMap'), onPress: openMap}}
    />
  );
};

const EventSchedule = ({event}: Props) => {
  const {t} = useTranslation();
  const shareCalendarFile = useShareCalendarFile(event.id);
  const calendarAction = {
    label: t('events.detail.addToCalendar'),
    onPress: shareCalendarFile.mutate,
  };

  return (
    <Card gap="md">
      <ScheduleRow
        icon="calendar"
        title={formatRelativeDay(event.startsAt)}
        detail={formatTimeRange(event.startsAt, event.endsAt)}
        action={isEventUpcoming(event) ? calendarAction : undefined}
      />
      <EventVenue event={event} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: layout.touchTarget},
});

export default EventSchedule;
