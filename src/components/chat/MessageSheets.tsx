import {useTranslation} from 'react-i18next';

import type {Message} from '../../services/api/generated/types.gen';
import {hasContent} from '../../services/chat/channelUpdates';
import BottomSheet from '../ui/BottomSheet';
import MessageMenu from './MessageMenu';
import type {DisplayMessage} from './messageRows';
import PendingMessageMenu from './PendingMessageMenu';
import ReactionList from './ReactionList';
import ReactionPicker from './ReactionPicker';

export type MessageSheetName = 'menu' | 'reactions';

type Props = {
  message: DisplayMessage;
  canModerate: boolean;
  canReply: boolean;
  openSheet: MessageSheetName | null;
  onClose: () => void;
  onReply: (message: Message) => void;
};

/** The sheets of the selected message. They live outside the list, which recycles its rows. */
const MessageSheets = ({message, openSheet, onClose, ...menuProps}: Props) => {
  const {t} = useTranslation();

  if (message.pending) {
    return (
      <PendingMessageMenu
        message={message.pending}
        visible={openSheet === 'menu'}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      <MessageMenu
        {...menuProps}
        message={message}
        visible={openSheet === 'menu' && !message.isDeleted}
        onClose={onClose}
      />
      <BottomSheet
        fullHeight
        padded={false}
        title={t('chat.reactions.title')}
        visible={openSheet === 'reactions' && hasContent(message)}
        onClose={onClose}>
        <ReactionPicker message={message} onPicked={onClose} />
        <ReactionList messageId={message.id} />
      </BottomSheet>
    </>
  );
};

export default MessageSheets;
