import UnreadBadge from '../../components/chat/UnreadBadge';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import Divider from '../../components/ui/Divider';
import Row from '../../components/ui/Row';
import Touchable from '../../components/ui/Touchable';
import Avatar from '../../components/users/Avatar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Conversation} from '../../services/api/generated/types.gen';
import {formatShortTimestamp} from '../../utils/dates';
import {getUserName} from '../../utils/userNames';
import ConversationPreview from './ConversationPreview';

export const AVATAR_SIZE = 50;

type Props = {conversation: Conversation; onLongPress: () => void};

const ConversationRow = ({conversation, onLongPress}: Props) => {
  const navigation = useAppNavigation();
  const {id: conversationId, peer, lastMessage, unreadCount} = conversation;

  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', {conversationId})}
      onLongPress={onLongPress}>
      <Row gap="md" paddingX="lg" paddingY="md">
        <Avatar user={peer.isDeleted ? null : peer} size={AVATAR_SIZE} />
        <Column flex gap="xs">
          <Row gap="sm">
            <AppText flex variant="name" numberOfLines={1}>
              {getUserName(peer)}
            </AppText>
            {lastMessage && (
              <AppText
                variant="caption"
                color={unreadCount > 0 ? 'accent' : 'textSecondary'}>
                {formatShortTimestamp(lastMessage.createdAt)}
              </AppText>
            )}
          </Row>
          <Row gap="sm">
            <ConversationPreview conversation={conversation} />
            <UnreadBadge status={conversation} />
          </Row>
        </Column>
      </Row>
      <Divider />
    </Touchable>
  );
};

export default ConversationRow;
