import {StyleSheet, View} from 'react-native';

import {NOTIFICATION_ICONS} from '../../components/notifications/notificationIcons';
import Icon from '../../components/ui/Icon';
import IconTile from '../../components/ui/IconTile';
import Avatar from '../../components/users/Avatar';
import {useAppTheme} from '../../context/ThemeContext';
import type {Notification} from '../../services/api/generated/types.gen';
import {toneColors} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';

const AVATAR_SIZE = 44;

type Props = Pick<Notification, 'actor' | 'kind'>;

/** The actor's avatar with the kind's icon on it, or the icon alone. */
const NotificationAvatar = ({actor, kind}: Props) => {
  const {colors} = useAppTheme();
  const {icon, tone} = NOTIFICATION_ICONS[kind];
  const {foreground, background} = toneColors[tone];
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors.surface,
  };

  if (!actor) {
    return <IconTile icon={icon} tone={tone} size={AVATAR_SIZE} />;
  }

  return (
    <View>
      <Avatar user={actor} size={AVATAR_SIZE} />
      <View style={[styles.badge, colorStyle]}>
        <Icon
          name={icon}
          size={12}
          color={foreground}
          filled={icon === 'heart'}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});

export default NotificationAvatar;
