import {useTranslation} from 'react-i18next';

import {useCopyText} from '../../hooks/useCopyText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMessageMutations} from '../../hooks/useMessages';
import type {Message} from '../../services/api/generated/types.gen';
import {hasContent} from '../../services/chat/channelUpdates';
import {useSafetyActions} from '../safety/useSafetyActions';
import ActionSheet, {type SheetAction} from '../ui/ActionSheet';
import Column from '../ui/Column';
import DeleteMessageDialog from './DeleteMessageDialog';
import QuotedMessage from './QuotedMessage';
import ReactionPicker from './ReactionPicker';

type Props = {
  message: Message;
  canModerate: boolean;
  canReply: boolean;
  visible: boolean;
  onClose: () => void;
  onReply: (message: Message) => void;
};

const MessageMenu = ({
  message,
  canModerate,
  canReply,
  visible,
  onClose,
  onReply,
}: Props) => {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const {pin} = useMessageMutations(message);
  const safetyActions = useSafetyActions('message', message.id, message.sender);
  const deleteDialog = useDisclosure();
  const isOwn = message.senderId === useCurrentUser().id;
  const isReadable = hasContent(message);

  const pinAction: SheetAction = {
    icon: message.isPinned ? 'pin-off' : 'pin',
    label: t(message.isPinned ? 'chat.pin.unpin' : 'chat.pin.pin'),
    description: message.isPinned ? undefined : t('chat.pin.pinHint'),
    onPress: () => pin.mutate(!message.isPinned),
  };

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        actions={[
          isReadable &&
            canReply && {
              icon: 'reply',
              label: t('chat.message.reply'),
              onPress: () => onReply(message),
            },
          message.text !== '' && {
            icon: 'copy',
            label: t('common.copy'),
            onPress: () => copyText(message.text),
          },
          isReadable && canModerate && pinAction,
          (isOwn || canModerate) && {
            icon: 'trash',
            label: t('common.delete'),
            destructive: true,
            onPress: deleteDialog.open,
          },
          ...safetyActions,
        ]}>
        <Column paddingX="lg" paddingY="xs">
          <QuotedMessage message={message} />
        </Column>
        {isReadable && <ReactionPicker message={message} onPicked={onClose} />}
      </ActionSheet>
      <DeleteMessageDialog
        message={message}
        visible={deleteDialog.isOpen}
        onClose={deleteDialog.close}
      />
    </>
  );
};

export default MessageMenu;
