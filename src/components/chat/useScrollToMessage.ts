import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import {useOlderMessages} from '../../hooks/useChannel';
import type {
  Channel,
  MessageSummary,
} from '../../services/api/generated/types.gen';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {getFirstSequence} from '../../services/chat/channelUpdates';
import {showErrorToast, showToast} from '../../services/toast';
import type {MessageRowData} from './messageRows';

/** FlashList holds its position for 100 ms after rows are prepended. */
const SCROLL_DELAY_MS = 200;
const HIGHLIGHT_DURATION_MS = 1800;
/** Every message between the loaded ones and the target is loaded. */
const MAX_MISSING_MESSAGE_COUNT = 2000;
const CONTEXT_MESSAGE_COUNT = 20;

/** Scrolls to a quoted or pinned message and highlights it for a moment. */
export const useScrollToMessage = (
  listRef: RefObject<FlashListRef<MessageRowData> | null>,
  channel: Channel,
  rows: MessageRowData[],
) => {
  const {t} = useTranslation();
  const olderMessages = useOlderMessages(channel);
  const [targetId, setTargetId] = useState<string | null>(null);
  const index = rows.findIndex(({message}) => message.id === targetId);

  useEffect(() => {
    if (index < 0) {
      return;
    }
    const scrollToRow = () =>
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.4,
        animated: false,
      });
    const timers = [
      setTimeout(scrollToRow, SCROLL_DELAY_MS),
      setTimeout(() => setTargetId(null), HIGHLIGHT_DURATION_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [index, listRef]);

  const scrollToMessage = ({id, sequence}: MessageSummary) => {
    const missingCount = getFirstSequence(channel) - sequence + 1;
    if (!channel.hasOlder || missingCount <= 0) {
      setTargetId(id);
    } else if (missingCount > MAX_MISSING_MESSAGE_COUNT) {
      showToast({message: t('chat.list.tooOld')});
    } else {
      olderMessages.mutate(missingCount + CONTEXT_MESSAGE_COUNT, {
        onSuccess: () => setTargetId(id),
        onError: error => showErrorToast(getErrorMessage(error)),
      });
    }
  };

  return {highlightedId: targetId, scrollToMessage};
};
