import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useNotifications} from '../../hooks/useNotifications';
import type {ScreenProps} from '../../navigation/routes';
import NotificationRow from './NotificationRow';
import {useNewNotificationIds} from './useNewNotificationIds';

const NotificationsScreen = ({navigation}: ScreenProps<'Notifications'>) => {
  const {t} = useTranslation();
  const query = useNotifications();
  const newIds = useNewNotificationIds(
    query.data?.pages.flatMap(page => page.items) ?? [],
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('notifications.title')}>
          <IconButton
            icon="settings"
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </ScreenHeader>
      }>
      <PaginatedList
        padded
        gap="sm"
        query={query}
        skeleton={<ListSkeleton variant="card" />}
        renderItem={({item}) => (
          <NotificationRow notification={item} isNew={newIds.has(item.id)} />
        )}
        empty={
          <EmptyState
            icon="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('users.search.title'),
              onPress: () => navigation.navigate('UserSearch'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
