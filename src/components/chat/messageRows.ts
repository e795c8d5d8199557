import dayjs from 'dayjs';

import type {
  Channel,
  Message,
  UserSummary,
} from '../../services/api/generated/types.gen';
import {hasContent} from '../../services/chat/channelUpdates';
import type {PendingMessage} from '../../services/chat/messageDraft';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

/** A sent message, or a pending one in the same shape. */
export type DisplayMessage = Message & {pending?: PendingMessage};

export type UnreadMarker = {firstSequence: number; count: number};

export type MessageRowData = {
  message: DisplayMessage;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Above 0 on the row that the unread divider precedes. */
  unreadCount: number;
};

/** Stays the same when a pending message is acknowledged. */
export const getMessageKey = (message: Message): string =>
  `${message.senderId}:${message.clientMessageId}`;

export const toDisplayMessage = (
  pending: PendingMessage,
  sender: UserSummary,
): DisplayMessage => ({
  pending,
  id: pending.clientMessageId,
  clientMessageId: pending.clientMessageId,
  channel: pending.channel,
  sequence: Infinity,
  sender,
  senderId: sender.id,
  kind: (pending.photo && 'photo') ?? (pending.book && 'book') ?? 'text',
  text: pending.text,
  photo: null,
  book: pending.book,
  bookTitle: pending.book?.title ?? null,
  replyTo: pending.replyTo,
  replyToId: pending.replyTo?.id ?? null,
  isSpoiler: pending.spoiler !== null,
  spoilerPage: pending.spoiler?.page ?? null,
  spoilerPageCount: null,
  spoilerBookId: null,
  poll: null,
  reactions: [],
  isPinned: false,
  isDeleted: false,
  state: 'visible',
  createdAt: pending.createdAt,
});

/** Omits pending messages that were delivered before their acknowledgement. */
export const appendPendingMessages = (
  sent: Message[],
  pending: DisplayMessage[],
): DisplayMessage[] => {
  const sentKeys = new Set(sent.map(getMessageKey));
  return [
    ...sent,
    ...pending.filter(message => !sentKeys.has(getMessageKey(message))),
  ];
};

const isSameDay = (first: Message, second: Message): boolean =>
  dayjs(first.createdAt).isSame(second.createdAt, 'day');

const isSameGroup = (first?: Message, second?: Message): boolean =>
  first !== undefined &&
  first.senderId === second?.senderId &&
  dayjs(second.createdAt).diff(first.createdAt) < MAX_GROUP_GAP_MS &&
  isSameDay(first, second);

/** Counts back from the end, since a new member has no read marker. */
export const getUnreadMarker = (
  {items, unreadCount}: Channel,
  viewerId: string,
): UnreadMarker => {
  const received = items.filter(
    message => message.senderId !== viewerId && hasContent(message),
  );
  const firstUnread = received[Math.max(received.length - unreadCount, 0)];
  return {firstSequence: firstUnread?.sequence ?? 0, count: unreadCount};
};

export const buildMessageRows = (
  messages: DisplayMessage[],
  unread: UnreadMarker,
): MessageRowData[] =>
  messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstUnread = message.sequence === unread.firstSequence;
    return {
      message,
      startsDay: !previous || !isSameDay(previous, message),
      startsGroup: isFirstUnread || !isSameGroup(previous, message),
      endsGroup: !isSameGroup(message, messages[index + 1]),
      unreadCount: isFirstUnread ? unread.count : 0,
    };
  });
