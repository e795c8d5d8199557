import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {isClubChannel} from '../../services/chat/channels';
import {hasContent} from '../../services/chat/channelUpdates';
import {spacing} from '../../theme/metrics';
import {formatRelativeDay} from '../../utils/dates';
import Column from '../ui/Column';
import Row from '../ui/Row';
import MessageBubble from './MessageBubble';
import MessageDivider from './MessageDivider';
import type {MessageRowData} from './messageRows';
import ReactionSummary from './ReactionSummary';
import SenderAvatar, {SENDER_AVATAR_SIZE} from './SenderAvatar';
import SendFailure from './SendFailure';
import SwipeToReply from './SwipeToReply';
import type {MessageActionsRef} from './types';

/** The server counts only a channel's latest messages, so a higher count may be too low. */
const MAX_EXACT_UNREAD_COUNT = 99;

type Props = MessageRowData & {
  isHighlighted: boolean;
  canReply: boolean;
  actionsRef: MessageActionsRef;
};

const MessageRow = ({
  message,
  startsDay,
  startsGroup,
  endsGroup,
  unreadCount,
  isHighlighted,
  canReply,
  actionsRef,
}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isOwn = message.senderId === useCurrentUser().id;
  const showsSender = !isOwn && isClubChannel(message.channel);
  const unreadLabel =
    unreadCount > MAX_EXACT_UNREAD_COUNT
      ? t('chat.list.manyUnread')
      : t('chat.list.unreadDivider', {count: unreadCount});

  return (
    <>
      {startsDay && (
        <MessageDivider label={formatRelativeDay(message.createdAt)} />
      )}
      {unreadCount > 0 && <MessageDivider isEmphasized label={unreadLabel} />}
      <SwipeToReply
        enabled={canReply && !message.pending && hasContent(message)}
        onReply={() => actionsRef.current.startReply(message)}
        style={[
          styles.row,
          startsGroup && styles.groupStart,
          isHighlighted && {backgroundColor: colors.accentContainer},
        ]}>
        <Row
          gap="sm"
          align="flex-end"
          justify={isOwn ? 'flex-end' : 'flex-start'}>
          {showsSender && (
            <SenderAvatar user={endsGroup ? message.sender : null} />
          )}
          <MessageBubble
            message={message}
            isOwn={isOwn}
            showsSenderName={showsSender && startsGroup}
            actionsRef={actionsRef}
          />
        </Row>
        <Column
          align={isOwn ? 'flex-end' : 'flex-start'}
          style={showsSender && styles.indented}>
          <ReactionSummary
            reactions={message.reactions}
            onPress={() => actionsRef.current.openReactions(message)}
          />
          {message.pending && <SendFailure message={message.pending} />}
        </Column>
      </SwipeToReply>
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md, paddingVertical: 1},
  groupStart: {marginTop: spacing.sm},
  indented: {paddingLeft: SENDER_AVATAR_SIZE + spacing.sm},
});

export default memo(MessageRow);
