import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import {useOlderMessages} from '../../hooks/useChannel';
import {useLatestRef} from '../../hooks/useLatestRef';
import type {Channel} from '../../services/api/generated/types.gen';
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

/** Scrolls to a quoted, pinned or linked message and highlights it for a moment. */
export const useScrollToMessage = (
  listRef: RefObject<FlashListRef<MessageRowData> | null>,
  channel: Channel,
  rows: MessageRowData[],
  linkedSequence: number | undefined,
) => {
  const {t} = useTranslation();
  const olderMessages = useOlderMessages(channel);
  const [targetSequence, setTargetSequence] = useState<number | null>(null);
  const index = rows.findIndex(
    ({message}) => message.sequence === targetSequence,
  );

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
      setTimeout(() => setTargetSequence(null), HIGHLIGHT_DURATION_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [index, listRef]);

  const scrollToMessage = ({sequence}: {sequence: number}) => {
    const missingCount = getFirstSequence(channel) - sequence + 1;
    if (!channel.hasOlder || missingCount <= 0) {
      setTargetSequence(sequence);
    } else if (missingCount > MAX_MISSING_MESSAGE_COUNT) {
      showToast({message: t('chat.list.tooOld')});
    } else {
      olderMessages.mutate(missingCount + CONTEXT_MESSAGE_COUNT, {
        onSuccess: () => setTargetSequence(sequence),
        onError: error => showErrorToast(getErrorMessage(error)),
      });
    }
  };
  const scrollToMessageRef = useLatestRef(scrollToMessage);

  useEffect(() => {
    if (linkedSequence) {
      scrollToMessageRef.current({sequence: linkedSequence});
    }
  }, [linkedSequence, scrollToMessageRef]);

  return {highlightedSequence: targetSequence, scrollToMessage};
};
