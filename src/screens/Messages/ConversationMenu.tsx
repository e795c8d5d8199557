import {useTranslation} from 'react-i18next';

import {useMuteAction} from '../../components/chat/useMuteAction';
import {useSafetyActions} from '../../components/safety/useSafetyActions';
import ActionSheet from '../../components/ui/ActionSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Conversation} from '../../services/api/generated/types.gen';
import {getUserName} from '../../utils/userNames';
import DeleteConversationDialog from './DeleteConversationDialog';

type Props = {
  conversation: Conversation;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
};

const ConversationMenu = ({conversation, onDeleted, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {peer, chatChannelId, isMuted} = conversation;
  const muteAction = useMuteAction(chatChannelId, isMuted);
  const safetyActions = useSafetyActions('user', peer.id, peer);
  const deleteDialog = useDisclosure();

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={getUserName(peer)}
        actions={[
          !peer.isDeleted && {
            icon: 'user-round',
            label: t('chat.menu.viewProfile'),
            onPress: () => navigation.navigate('Profile', {userId: peer.id}),
          },
          !peer.isDeleted && !conversation.isRequest && muteAction,
          {
            icon: 'trash',
            label: t('chat.menu.delete'),
            destructive: true,
            onPress: deleteDialog.open,
          },
          ...(peer.isDeleted ? [] : safetyActions),
        ]}
      />
      <DeleteConversationDialog
        conversationId={conversation.id}
        visible={deleteDialog.isOpen}
        onClose={deleteDialog.close}
        onDeleted={onDeleted}
      />
    </>
  );
};

export default ConversationMenu;
