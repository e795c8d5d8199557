import {useTranslation} from 'react-i18next';

import ChatHeader, {
  CHAT_HEADER_IMAGE_SIZE,
} from '../../components/chat/ChatHeader';
import IconButton from '../../components/ui/IconButton';
import Avatar from '../../components/users/Avatar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Conversation} from '../../services/api/generated/types.gen';
import {getUserName} from '../../utils/userNames';
import ConversationMenu from './ConversationMenu';

type Props = {conversation: Conversation};

const ConversationHeader = ({conversation}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const {peer} = conversation;

  return (
    <ChatHeader
      image={
        <Avatar
          user={peer.isDeleted ? null : peer}
          size={CHAT_HEADER_IMAGE_SIZE}
        />
      }
      title={getUserName(peer)}
      subtitle={peer.isDeleted ? undefined : `@${peer.handle}`}
      link={{
        disabled: peer.isDeleted,
        onPress: () => navigation.navigate('Profile', {userId: peer.id}),
      }}>
      <IconButton
        icon={conversation.isMuted ? 'bell-off' : 'ellipsis'}
        label={t('chat.menu.label')}
        onPress={menu.open}
      />
      <ConversationMenu
        conversation={conversation}
        visible={menu.isOpen}
        onClose={menu.close}
        onDeleted={navigation.goBack}
      />
    </ChatHeader>
  );
};

export default ConversationHeader;
