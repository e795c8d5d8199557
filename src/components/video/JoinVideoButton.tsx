import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useJoinWindow} from '../../hooks/useJoinWindow';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

type Props = {event: ClubEvent};

/** The room's status and its button, which turns on by itself when the room opens. */
const JoinVideoButton = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const joinWindow = useJoinWindow(event);
  const phase = event.state === 'cancelled' ? 'closed' : joinWindow.phase;
  const status = phase === 'open' && !isOnline ? 'offline' : phase;
  const isOpen = status === 'open';

  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon="video" />
        <Column flex>
          <AppText variant="bodyStrong">{t('video.room')}</AppText>
          <AppText
            variant="secondary"
            color={isOpen ? 'success' : 'textSecondary'}>
            {t(`video.status.${status}`, {
              time: formatDate(joinWindow.opensAt, 'time'),
            })}
          </AppText>
        </Column>
      </Row>
      <Button
        icon="video"
        variant={isOpen ? 'primary' : 'secondary'}
        label={t('video.joinVideo')}
        disabled={!isOpen}
        onPress={() => navigation.navigate('VideoRoom', {eventId: event.id})}
      />
    </Column>
  );
};

export default JoinVideoButton;
