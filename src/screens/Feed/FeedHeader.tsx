import {useTranslation} from 'react-i18next';

import NotificationBell from '../../components/notifications/NotificationBell';
import IconButton from '../../components/ui/IconButton';
import TabHeader from '../../components/ui/TabHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';

const FeedHeader = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <TabHeader title={t('common.appName')}>
      <IconButton
        variant="round"
        icon="search"
        label={t('posts.feed.searchUsers')}
        onPress={() => navigation.navigate('UserSearch')}
      />
      <NotificationBell />
      <IconButton
        variant="primary"
        icon="plus"
        label={t('posts.feed.compose')}
        onPress={() => navigation.navigate('Composer')}
      />
    </TabHeader>
  );
};

export default FeedHeader;
