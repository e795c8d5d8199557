import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUnreadNotificationCount} from '../../hooks/useNotifications';
import IconButton from '../ui/IconButton';

const NotificationBell = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      variant="round"
      icon="bell"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
