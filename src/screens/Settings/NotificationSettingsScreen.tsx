import {useTranslation} from 'react-i18next';

import UnverifiedEmailBanner from '../../components/account/UnverifiedEmailBanner';
import AppText from '../../components/ui/AppText';
import ListSection from '../../components/ui/ListSection';
import ListSkeleton from '../../components/ui/ListSkeleton';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollContent from '../../components/ui/ScrollContent';
import {useNotificationSettings} from '../../hooks/useNotifications';
import NotificationSwitch from './NotificationSwitch';

const NotificationSettingsScreen = () => {
  const {t} = useTranslation();
  const query = useNotificationSettings();

  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <QueryContent query={query} skeleton={<ListSkeleton variant="user" />}>
        {settings => (
          <ScrollContent>
            <UnverifiedEmailBanner />
            <AppText variant="secondary" color="textSecondary">
              {t('notifications.settings.description')}
            </AppText>
            <ListSection footnote={t('notifications.settings.footnote')}>
              {settings.map(setting => (
                <NotificationSwitch key={setting.category} setting={setting} />
              ))}
            </ListSection>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
};

export default NotificationSettingsScreen;
