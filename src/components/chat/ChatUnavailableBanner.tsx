import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../hooks/useIsOnline';
import Banner from '../ui/Banner';
import {useIsChatUnavailable} from './useIsChatUnavailable';

const ChatUnavailableBanner = () => {
  const {t} = useTranslation();
  const isUnavailable = useIsChatUnavailable();
  const isOnline = useIsOnline();

  return (
    isUnavailable && (
      <Banner
        tone="neutral"
        icon="refresh-cw"
        title={t('chat.unavailable.title')}
        message={isOnline ? t('chat.unavailable.reconnecting') : undefined}
      />
    )
  );
};

export default ChatUnavailableBanner;
