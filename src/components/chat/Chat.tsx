import {useRef, type ReactNode} from 'react';
import type {TextInput} from 'react-native';
import {useShallow} from 'zustand/react/shallow';

import {useChannel} from '../../hooks/useChannel';
import {hasErrorCode} from '../../services/api/ApiError';
import type {
  Club,
  MessageSummary,
} from '../../services/api/generated/types.gen';
import {isChannelAccessError} from '../../services/chat/channels';
import {updateMessageDraft, useChatStore} from '../../stores/chatStore';
import Column from '../ui/Column';
import ForbiddenState from '../ui/ForbiddenState';
import NotFoundState from '../ui/NotFoundState';
import ScreenFooter from '../ui/ScreenFooter';
import ScrollContent from '../ui/ScrollContent';
import ChatComposer from './ChatComposer';
import ChatFallback from './ChatFallback';
import ChatHistory from './ChatHistory';
import FailedMessagesBanner from './FailedMessagesBanner';

type Props = {
  channelName: string;
  /** Absent in a conversation. */
  club?: Club;
  /** Replaces the input. */
  footer?: ReactNode;
};

/** A club's chat or a conversation, for a `<Screen hasOwnFooter>`. Key it by its channel. */
const Chat = ({channelName, club, footer}: Props) => {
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
        {isForbidden ? <ForbiddenState /> : <NotFoundState />}
      </ScrollContent>
    );
  }

  return (
    <Column flex>
      {query.data ? (
        <ChatHistory
          channel={query.data}
          pendingMessages={pendingMessages}
          onReply={handleReply}
        />
      ) : (
        <ChatFallback query={query} />
      )}
      <ScreenFooter>
        {footer ?? (
          <ChatComposer channel={channelName} club={club} inputRef={inputRef} />
        )}
      </ScreenFooter>
    </Column>
  );
};

export default Chat;
