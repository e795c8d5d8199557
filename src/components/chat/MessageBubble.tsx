import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {hasContent} from '../../services/chat/channelUpdates';
import {radius, spacing} from '../../theme/metrics';
import {getUserName} from '../../utils/userNames';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import MessageContent from './MessageContent';
import type {DisplayMessage} from './messageRows';
import MessageTime from './MessageTime';
import QuotedMessage from './QuotedMessage';
import type {MessageActionsRef} from './types';

type Props = {
  message: DisplayMessage;
  isOwn: boolean;
  showsSenderName: boolean;
  actionsRef: MessageActionsRef;
};

const MessageBubble = ({
  message,
  isOwn,
  showsSenderName,
  actionsRef,
}: Props) => {
  const {colors} = useAppTheme();
  const isFilled = isOwn && hasContent(message) && message.kind !== 'poll';
  const isWide =
    message.kind !== 'text' || message.isSpoiler || message.state === 'removed';
  const bubbleColors = isFilled
    ? {backgroundColor: colors.accentFill, borderColor: colors.accentFill}
    : {backgroundColor: colors.surface, borderColor: colors.border};

  const openMenu = () => {
    if (!message.isDeleted) {
      actionsRef.current.openMenu(message);
    }
  };

  return (
    <Touchable
      accessible={false}
      onPress={openMenu}
      onLongPress={openMenu}
      style={[styles.bubble, isWide && styles.wide, bubbleColors]}>
      {showsSenderName && (
        <AppText variant="nameSmall" color="accent" numberOfLines={1}>
          {getUserName(message.sender)}
        </AppText>
      )}
      {message.replyToId !== null && hasContent(message) && (
        <QuotedMessage
          message={message.replyTo}
          isOnFill={isFilled}
          onPress={quoted => actionsRef.current.scrollToMessage(quoted)}
        />
      )}
      <MessageContent
        message={message}
        isOnFill={isFilled}
        onLongPress={openMenu}
      />
      <MessageTime message={message} isOnFill={isFilled} onPress={openMenu} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bubble: {
    minWidth: 76,
    maxWidth: '78%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  wide: {width: 310, maxWidth: '86%'},
});

export default MessageBubble;
