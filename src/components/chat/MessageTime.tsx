import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/metrics';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import type {DisplayMessage} from './messageRows';

const STATUS_ICONS = {
  sending: 'clock',
  sent: 'check',
  failed: 'circle-alert',
} as const;

const getDeliveryStatus = ({pending}: DisplayMessage) => {
  if (!pending) {
    return 'sent';
  }
  return pending.error ? 'failed' : 'sending';
};

type Props = {
  message: DisplayMessage;
  /** True in the user's own bubble, which also shows the delivery status. */
  isOnFill: boolean;
  onPress: () => void;
};

/** For screen readers, this is the button that opens the message's menu. */
const MessageTime = ({message, isOnFill, onPress}: Props) => {
  const {t} = useTranslation();
  const time = formatDate(message.createdAt, 'time');
  const status = isOnFill ? getDeliveryStatus(message) : null;
  const color = isOnFill ? 'onFill' : 'textSecondary';

  return (
    <Touchable
      aria-label={joinDetails(
        time,
        status && t(`chat.message.${status}`),
        t('chat.message.options'),
      )}
      disabled={message.isDeleted}
      onPress={onPress}
      style={styles.time}>
      {message.isPinned && <Icon name="pin" size={12} color={color} />}
      <AppText variant="caption" color={color}>
        {time}
      </AppText>
      {status && <Icon name={STATUS_ICONS[status]} size={13} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    marginTop: -2,
  },
});

export default MessageTime;
