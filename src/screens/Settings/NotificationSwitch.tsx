import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {IconName} from '../../components/ui/icons';
import SwitchRow from '../../components/ui/SwitchRow';
import {useSetNotificationToggle} from '../../hooks/useNotifications';
import type {
  NotificationCategory,
  NotificationSetting,
} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  likes: 'heart',
  comments: 'message-circle',
  mentions: 'at-sign',
  follows: 'user-round-plus',
  messages: 'messages-square',
  clubs: 'users-round',
  events: 'calendar',
  readings: 'book-open',
};

type Props = {setting: NotificationSetting};

/** A category's switch, and below it the mail switch of a category that sends mail. */
const NotificationSwitch = ({setting}: Props) => {
  const {t} = useTranslation();
  const {category, isEnabled, isMailEnabled, hasMail} = setting;
  const setEnabled = useSetNotificationToggle(category, 'isEnabled');
  const setMailEnabled = useSetNotificationToggle(category, 'isMailEnabled');
  const title = t(`notifications.categories.${category}.title`);

  return (
    <>
      <SwitchRow
        icon={CATEGORY_ICONS[category]}
        title={title}
        description={t(`notifications.categories.${category}.description`)}
        value={isEnabled}
        onChange={setEnabled}
      />
      {hasMail && isEnabled && (
        <View style={styles.mailSwitch}>
          <SwitchRow
            title={t('notifications.settings.mail', {category: title})}
            value={isMailEnabled}
            onChange={setMailEnabled}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  mailSwitch: {marginLeft: spacing.xxl},
});

export default NotificationSwitch;
