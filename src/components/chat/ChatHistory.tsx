import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';

import {useLatestRef} from '../../hooks/useLatestRef';
import {useReadMarker} from '../../hooks/useReadMarker';
import type {
  Channel,
  Message,
  MessageSummary,
} from '../../services/api/generated/types.gen';
import type {PendingMessage} from '../../services/chat/messageDraft';
import ChatUnavailableBanner from './ChatUnavailableBanner';
import EmptyChat from './EmptyChat';
import MessageList from './MessageList';
import {getMessageKey, type MessageRowData} from './messageRows';
import MessageSheets, {type MessageSheetName} from './MessageSheets';
import PinnedMessageBanner from './PinnedMessageBanner';
import {useMessageRows} from './useMessageRows';
import {useScrollToMessage} from './useScrollToMessage';

type Props = {
  channel: Channel;
  pendingMessages: PendingMessage[];
  linkedSequence?: number;
  canReply: boolean;
  onReply: (message: MessageSummary) => void;
};

const ChatHistory = ({
  channel,
  pendingMessages,
  linkedSequence,
  canReply,
  onReply,
}: Props) => {
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const rows = useMessageRows(channel, pendingMessages);
  const {highlightedSequence, scrollToMessage} = useScrollToMessage(
    listRef,
    channel,
    rows,
    linkedSequence,
  );
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<MessageSheetName | null>(null);
  const selectedRow = rows.find(
    ({message}) => getMessageKey(message) === selectedKey,
  );
  useReadMarker(channel);

  const selectMessage = (message: Message, sheet: MessageSheetName) => {
    setSelectedKey(getMessageKey(message));
    setOpenSheet(sheet);
  };
  const actionsRef = useLatestRef({
    openMenu: (message: Message) => selectMessage(message, 'menu'),
    openReactions: (message: Message) => selectMessage(message, 'reactions'),
    startReply: onReply,
    scrollToMessage,
  });

  return (
    <>
      <ChatUnavailableBanner />
      {channel.pinnedMessage && (
        <PinnedMessageBanner
          message={channel.pinnedMessage}
          canUnpin={channel.canModerate}
          onShowInChat={scrollToMessage}
        />
      )}
      {rows.length > 0 ? (
        <MessageList
          listRef={listRef}
          channel={channel}
          rows={rows}
          highlightedSequence={highlightedSequence}
          canReply={canReply}
          actionsRef={actionsRef}
        />
      ) : (
        <EmptyChat channel={channel.channel} />
      )}
      {selectedRow && (
        <MessageSheets
          key={selectedKey}
          message={selectedRow.message}
          canModerate={channel.canModerate}
          canReply={canReply}
          openSheet={openSheet}
          onClose={() => setOpenSheet(null)}
          onReply={onReply}
        />
      )}
    </>
  );
};

export default ChatHistory;
