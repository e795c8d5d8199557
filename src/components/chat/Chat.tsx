import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {useShallow} from 'zustand/react/shallow';

import {useChannel} from '../../hooks/useChannel';
import {useIsSuspended} from '../../hooks/useIsSuspended';
import {hasErrorCode} from '../../services/api/ApiError';
import type {
  Club,
  MessageSummary,
} from '../../services/api/generated/types.gen';
import {isChannelAccessError} from '../../services/chat/channels';
import {updateMessageDraft, useChatStore} from '../../stores/chatStore';
import Column from '../ui/Column';
import ForbiddenState from '../ui/ForbiddenState';
import ScreenFooter from '../ui/ScreenFooter';
import ScrollContent from '../ui/ScrollContent';
import ChatComposer from './ChatComposer';
import ChatFallback from './ChatFallback';
import ChatHistory from './ChatHistory';
import ClosedChatState from './ClosedChatState';
import ComposerNotice from './ComposerNotice';
import FailedMessagesBanner from './FailedMessagesBanner';

type Props = {
  channelName: string;
  /** Absent in a conversation. */
  club?: Club;
  /** The message to scroll to, when a notification opened the chat. */
  linkedSequence?: number;
  /** Replaces the input. */
  footer?: ReactNode;
};

/** A club's chat or a conversation, for a `<Screen hasOwnFooter>`. Key it by its channel. */
const Chat = ({channelName, club, linkedSequence, footer}: Props) => {
  const {t} = useTranslation();
  const isSuspended = useIsSuspended();
  const inputRef = useRef<TextInput>(null);
  // Reading both here moves a message from pending to sent in one render.
  const query = useChannel(channelName);
  const pendingMessages = useChatStore(
    useShallow(state =>
      state.pendingMessages.filter(({channel}) => channel === channelName),
    ),
  );

  const handleReply = (replyTo: MessageSummary) => {
    updateMessageDraft(channelName, {replyTo});
    inputRef.current?.focus();
  };

  if (isChannelAccessError(query.error)) {
    const isForbidden = hasErrorCode(query.error, 'members_only');
    return (
      <ScrollContent padded={false}>
        <FailedMessagesBanner channel={channelName} />
        {isForbidden ? <ForbiddenState /> : <ClosedChatState />}
      </ScrollContent>
    );
  }

  const composer = isSuspended ? (
    <ComposerNotice
      channel={channelName}
      message={t('chat.composer.suspended')}
    />
  ) : (
    <ChatComposer channel={channelName} club={club} inputRef={inputRef} />
  );

  return (
    <Column flex>
      {query.data ? (
        <ChatHistory
          channel={query.data}
          pendingMessages={pendingMessages}
          linkedSequence={linkedSequence}
          canReply={!footer && !isSuspended}
          onReply={handleReply}
        />
      ) : (
        <ChatFallback query={query} />
      )}
      <ScreenFooter>{footer ?? composer}</ScreenFooter>
    </Column>
  );
};

export default Chat;
