import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Chat from '../../components/chat/Chat';
import ChatFallback from '../../components/chat/ChatFallback';
import ComposerNotice from '../../components/chat/ComposerNotice';
import UnsentMessages from '../../components/chat/UnsentMessages';
import {getVisibleData} from '../../components/ui/QueryFallback';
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
  // A block withdraws the conversation, but its unsent text stays reachable.
  const [lastChannel, setLastChannel] = useState<string>();
  if (conversation && !lastChannel) {
    setLastChannel(getConversationChannel(conversation));
  }

  if (!conversation) {
    return (
      <Screen hasOwnFooter header={<ScreenHeader />}>
        <ChatFallback query={query} />
        {lastChannel && <UnsentMessages channel={lastChannel} />}
      </Screen>
    );
  }

  const renderFooter = () => {
    if (conversation.peer.isDeleted) {
      return <ComposerNotice message={t('errors.recipient_deleted')} />;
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
        channelName={getConversationChannel(conversation)}
        footer={renderFooter()}
      />
    </Screen>
  );
};

export default ConversationScreen;
