/** Updates of a cached channel. Applying one twice has no further effect. */

import type {
  Channel,
  Message,
  MessageHistory,
  ReactionCount,
  ReactionKind,
} from '../api/generated/types.gen';

export const getFirstSequence = (channel: Channel): number =>
  channel.items[0]?.sequence ?? 0;

export const hasContent = (message: Message): boolean =>
  !message.isDeleted && message.state === 'visible';

/** Ignores a message from before the loaded range, which would leave a gap. */
export const addMessage = (channel: Channel, message: Message): Channel => {
  const isBeforeRange =
    channel.hasOlder && message.sequence < getFirstSequence(channel);
  if (isBeforeRange || channel.items.some(({id}) => id === message.id)) {
    return channel;
  }
  return {
    ...channel,
    // Events from different server processes can arrive out of order.
    items: [...channel.items, message].sort(
      (first, second) => first.sequence - second.sequence,
    ),
    lastSequence: Math.max(channel.lastSequence, message.sequence),
  };
};

export const addOlderMessages = (
  channel: Channel,
  history: MessageHistory,
): Channel => {
  const olderMessages = history.items.filter(
    ({sequence}) => sequence < getFirstSequence(channel),
  );
  return {
    ...channel,
    items: [...olderMessages, ...channel.items],
    hasOlder: channel.hasOlder && history.hasOlder,
  };
};

/** Updates the quotes and the pin of a message. Null clears them. */
const replaceReferences = (
  {items, pinnedMessage, ...channel}: Channel,
  messageId: string,
  message: Message | null,
): Channel => {
  const otherPin = pinnedMessage?.id === messageId ? null : pinnedMessage;
  return {
    ...channel,
    items: items.map(item =>
      item.replyToId === messageId ? {...item, replyTo: message} : item,
    ),
    pinnedMessage: message?.isPinned ? message : otherPin,
  };
};

export const removeMessage = (channel: Channel, messageId: string): Channel => {
  const items = channel.items.filter(({id}) => id !== messageId);
  return replaceReferences({...channel, items}, messageId, null);
};

/** Stores a changed or restored message. */
export const replaceMessage = (channel: Channel, message: Message): Channel => {
  const items = addMessage(channel, message).items.map(item =>
    item.id === message.id ? message : item,
  );
  const reference = hasContent(message) ? message : null;
  return replaceReferences({...channel, items}, message.id, reference);
};

export const replaceOwnReaction = (
  reactions: ReactionCount[],
  ownKind: ReactionKind | null,
): ReactionCount[] => {
  const isNewKind = ownKind && !reactions.some(({kind}) => kind === ownKind);
  const added = isNewKind ? [{kind: ownKind, count: 0, isOwn: false}] : [];

  return [...reactions, ...added]
    .map(({kind, count, isOwn}) => {
      const otherUserCount = isOwn ? count - 1 : count;
      return kind === ownKind
        ? {kind, count: otherUserCount + 1, isOwn: true}
        : {kind, count: otherUserCount, isOwn: false};
    })
    .filter(({count}) => count > 0);
};
