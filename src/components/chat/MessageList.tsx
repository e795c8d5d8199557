import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useState, type RefObject} from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import {useOlderMessages} from '../../hooks/useChannel';
import type {Channel} from '../../services/api/generated/types.gen';
import Column from '../ui/Column';
import LatestMessageButton from './LatestMessageButton';
import MessageRow from './MessageRow';
import {getMessageKey, type MessageRowData} from './messageRows';
import OlderMessagesStatus from './OlderMessagesStatus';
import type {MessageActionsRef} from './types';

const PAGE_SIZE = 40;
/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.2;
const ANCHORED_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

type Props = {
  listRef: RefObject<FlashListRef<MessageRowData> | null>;
  channel: Channel;
  rows: MessageRowData[];
  highlightedId: string | null;
  actionsRef: MessageActionsRef;
};

const MessageList = ({
  listRef,
  channel,
  rows,
  highlightedId,
  actionsRef,
}: Props) => {
  const olderMessages = useOlderMessages(channel);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [unreadIndex] = useState(() =>
    rows.findIndex(row => row.unreadCount > 0),
  );
  const lastPendingId = rows.at(-1)?.message.pending?.clientMessageId;

  useEffect(() => {
    if (lastPendingId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastPendingId, listRef]);

  const loadOlderMessages = () => {
    if (channel.hasOlder && !olderMessages.isPending) {
      olderMessages.mutate(PAGE_SIZE);
    }
  };

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    const {contentOffset, contentSize, layoutMeasurement} = event.nativeEvent;
    const endDistance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(endDistance <= layoutMeasurement.height * END_THRESHOLD);
  };

  return (
    <Column flex>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={row => getMessageKey(row.message)}
        getItemType={row => row.message.kind}
        renderItem={({item}) => (
          <MessageRow
            {...item}
            isHighlighted={item.message.id === highlightedId}
            actionsRef={actionsRef}
          />
        )}
        ListHeaderComponent={
          <OlderMessagesStatus
            status={olderMessages.status}
            onRetry={loadOlderMessages}
          />
        }
        initialScrollIndex={unreadIndex >= 0 ? unreadIndex : undefined}
        maintainVisibleContentPosition={ANCHORED_POSITION}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <LatestMessageButton
          channel={channel}
          onPress={() => listRef.current?.scrollToEnd()}
        />
      )}
    </Column>
  );
};

export default MessageList;
