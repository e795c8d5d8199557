import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {formatDate} from '../../utils/dates';
import {isEventInProgress} from '../../utils/events';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import DateTile from '../ui/DateTile';

type Props = {event: ClubEvent};

/** The user's next event, sized for the feed's shortcut strip. */
const NextEventCard = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card
      padded={false}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
      style={styles.card}>
      <DateTile date={event.startsAt} />
      <Column flex>
        <AppText variant="secondaryStrong" numberOfLines={1}>
          {event.title}
        </AppText>
        {isEventInProgress(event) ? (
          <AppText variant="captionStrong" color="success">
            {t('events.inProgress')}
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {formatDate(event.startsAt, 'weekdayTime')}
          </AppText>
        )}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    width: 232,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
  },
});

export default NextEventCard;
