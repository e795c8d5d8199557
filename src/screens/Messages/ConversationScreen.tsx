import {useTranslation} from 'react-i18next';

import Chat from '../../components/chat/Chat';
import ChatFallback from '../../components/chat/ChatFallback';
import ComposerNotice from '../../components/chat/ComposerNotice';
import FailedMessagesBanner from '../../components/chat/FailedMessagesBanner';
import {getVisibleData, isAccessError} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useConversation} from '../../hooks/useConversations';
import type {ScreenProps} from '../../navigation/routes';
import {getConversationChannel} from '../../services/chat/channels';
import ConversationHeader from './ConversationHeader';
import RequestBar from './RequestBar';

const ConversationScreen = ({route}: ScreenProps<'Conversation'>) => {
  const {t} = useTranslation();
  const query = useConversation(route.params.conversationId);
  const conversation = getVisibleData(query);

  if (!conversation) {
    return (
      <Screen header={<ScreenHeader />}>
        {isAccessError(query.error) && <FailedMessagesBanner />}
        <ChatFallback query={query} />
      </Screen>
    );
  }

  const channel = getConversationChannel(conversation);

  const renderFooter = () => {
    if (conversation.peer.isDeleted) {
      return (
        <ComposerNotice
          channel={channel}
          message={t('errors.recipient_deleted')}
        />
      );
    }
    return conversation.isRequest ? (
      <RequestBar conversation={conversation} />
    ) : null;
  };

  return (
    <Screen
      hasOwnFooter
      header={<ConversationHeader conversation={conversation} />}>
      <Chat
        key={conversation.id}
        channelName={channel}
        footer={renderFooter()}
      />
    </Screen>
  );
};

export default ConversationScreen;
