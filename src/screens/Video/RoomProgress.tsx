import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import OfflineState from '../../components/ui/OfflineState';
import Spinner from '../../components/ui/Spinner';
import {useIsOnline} from '../../hooks/useIsOnline';
import RoomStatusScreen from './RoomStatusScreen';

type Props = {isRejoin?: boolean};

const RoomProgress = ({isRejoin}: Props) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return (
    <RoomStatusScreen>
      {isOnline ? (
        <Column flex align="center" justify="center" gap="xl">
          <Spinner size="large" />
          <AppText aria-live="polite" color="textSecondary" align="center">
            {t(isRejoin ? 'video.reconnecting' : 'video.connecting')}
          </AppText>
        </Column>
      ) : (
        <OfflineState
          title={t('video.offlineTitle')}
          message={t(isRejoin ? 'video.offlineRejoin' : 'video.offlineMessage')}
        />
      )}
    </RoomStatusScreen>
  );
};

export default RoomProgress;
