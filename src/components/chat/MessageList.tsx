import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';

import {useOlderMessages} from '../../hooks/useChannel';
import type {Channel} from '../../services/api/generated/types.gen';
import Column from '../ui/Column';
import LatestMessageButton from './LatestMessageButton';
import MessageRow from './MessageRow';
import {getMessageKey, type MessageRowData} from './messageRows';
import OlderMessagesStatus from './OlderMessagesStatus';
import type {MessageActionsRef} from './types';
import TypingIndicator from './TypingIndicator';
import {END_THRESHOLD, useListEnd} from './useListEnd';

const PAGE_SIZE = 40;
const ANCHORED_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

type Props = {
  listRef: RefObject<FlashListRef<MessageRowData> | null>;
  channel: Channel;
  rows: MessageRowData[];
  highlightedSequence: number | null;
  canReply: boolean;
  actionsRef: MessageActionsRef;
};

const MessageList = ({
  listRef,
  channel,
  rows,
  highlightedSequence,
  canReply,
  actionsRef,
}: Props) => {
  const olderMessages = useOlderMessages(channel);
  const {isAtEnd, scrollToEnd, handleScroll, handleLayout} =
    useListEnd(listRef);
  const [unreadIndex] = useState(() =>
    rows.findIndex(row => row.unreadCount > 0),
  );
  const lastPendingId = rows.at(-1)?.message.pending?.clientMessageId;

  useEffect(() => {
    if (lastPendingId) {
      scrollToEnd();
    }
  }, [lastPendingId, scrollToEnd]);

  const loadOlderMessages = () => {
    if (channel.hasOlder && !olderMessages.isPending) {
      olderMessages.mutate(PAGE_SIZE);
    }
  };

  return (
    <Column flex onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={row => getMessageKey(row.message)}
        getItemType={row => row.message.kind}
        renderItem={({item}) => (
          <MessageRow
            {...item}
            isHighlighted={item.message.sequence === highlightedSequence}
            canReply={canReply}
            actionsRef={actionsRef}
          />
        )}
        ListHeaderComponent={
          <OlderMessagesStatus
            status={olderMessages.status}
            onRetry={loadOlderMessages}
          />
        }
        ListFooterComponent={<TypingIndicator channel={channel.channel} />}
        initialScrollIndex={unreadIndex >= 0 ? unreadIndex : undefined}
        maintainVisibleContentPosition={ANCHORED_POSITION}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <LatestMessageButton channel={channel} onPress={scrollToEnd} />
      )}
    </Column>
  );
};

export default MessageList;
