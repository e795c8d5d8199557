import {useTranslation} from 'react-i18next';

import AppText, {type AppTextProps} from '../../components/ui/AppText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useMessagePreview} from '../../hooks/useMessagePreview';
import type {
  Conversation,
  MessageSummary,
} from '../../services/api/generated/types.gen';
import {getConversationChannel} from '../../services/chat/channels';
import {useChatStore, useMessageDraft} from '../../stores/chatStore';

const PreviewLine = (props: AppTextProps) => (
  <AppText
    flex
    variant="secondary"
    color="textSecondary"
    numberOfLines={1}
    {...props}
  />
);

const LastMessageText = ({message}: {message: MessageSummary}) => {
  const {t} = useTranslation();
  const isOwn = message.sender.id === useCurrentUser().id;
  const preview = useMessagePreview(message);
  return isOwn ? t('chat.conversations.ownPreview', {preview}) : preview;
};

type Props = {conversation: Conversation};

const ConversationPreview = ({conversation}: Props) => {
  const {t} = useTranslation();
  const {lastMessage, unreadCount} = conversation;
  const channel = getConversationChannel(conversation);
  const draftText = useMessageDraft(channel).text.trim();
  const hasFailedMessage = useChatStore(({pendingMessages}) =>
    pendingMessages.some(item => item.channel === channel && item.error),
  );

  if (hasFailedMessage) {
    return <PreviewLine color="error">{t('chat.message.failed')}</PreviewLine>;
  }
  if (lastMessage && unreadCount > 0) {
    return (
      <PreviewLine variant="secondaryStrong" color="text">
        <LastMessageText message={lastMessage} />
      </PreviewLine>
    );
  }
  if (draftText) {
    return (
      <PreviewLine color="accent">
        {t('chat.conversations.draftPreview', {preview: draftText})}
      </PreviewLine>
    );
  }
  return (
    <PreviewLine>
      {lastMessage ? (
        <LastMessageText message={lastMessage} />
      ) : (
        t('chat.empty.title')
      )}
    </PreviewLine>
  );
};

export default ConversationPreview;
