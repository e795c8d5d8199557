import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useJoinWindow} from '../../hooks/useJoinWindow';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import EventInfoRow from './EventInfoRow';

type Props = {event: ClubEvent};

/** The room's status and its button, which turns on by itself when the room opens. */
const EventVideoRoom = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const joinWindow = useJoinWindow(event);
  const phase = event.state === 'cancelled' ? 'closed' : joinWindow.phase;
  const status = phase === 'open' && !isOnline ? 'offline' : phase;
  const isOpen = status === 'open';

  return (
    <>
      <EventInfoRow icon="video" title={t('video.room')}>
        <AppText
          variant="secondary"
          color={isOpen ? 'success' : 'textSecondary'}>
          {t(`video.status.${status}`, {
            time: formatDate(joinWindow.opensAt, 'time'),
          })}
        </AppText>
      </EventInfoRow>
      {phase !== 'closed' && (
        <Button
          icon="video"
          variant={isOpen ? 'primary' : 'secondary'}
          label={t('video.joinVideo')}
          disabled={!isOpen}
          onPress={() => navigation.navigate('VideoRoom', {eventId: event.id})}
        />
      )}
    </>
  );
};

export default EventVideoRoom;
