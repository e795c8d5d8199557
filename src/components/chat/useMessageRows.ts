import {useMemo, useState} from 'react';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {Channel} from '../../services/api/generated/types.gen';
import type {PendingMessage} from '../../services/chat/messageDraft';
import {
  appendPendingMessages,
  buildMessageRows,
  getUnreadMarker,
  toDisplayMessage,
  type MessageRowData,
} from './messageRows';

export const useMessageRows = (
  channel: Channel,
  pendingMessages: PendingMessage[],
): MessageRowData[] => {
  const viewer = useCurrentUser();
  // The divider stays where it was when the chat opened.
  const [unreadMarker] = useState(() => getUnreadMarker(channel, viewer.id));
  const {items, hasOlder} = channel;

  return useMemo(() => {
    const sender = {...viewer, isDeleted: false};
    const messages = appendPendingMessages(
      items,
      pendingMessages.map(pending => toDisplayMessage(pending, sender)),
    );
    const rows = buildMessageRows(messages, unreadMarker);
    // A row's height depends on the message before it. Showing the oldest
    // loaded one would shift the list when the next page arrives.
    return hasOlder ? rows.slice(1) : rows;
  }, [items, hasOlder, pendingMessages, unreadMarker, viewer]);
};
