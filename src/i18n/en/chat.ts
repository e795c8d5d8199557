import type tr from '../tr/chat';
import type {Translation} from '../types';

const chat: Translation<typeof tr> = {
  unavailable: {
    title: 'Chat is unavailable',
    reconnecting: 'Reconnecting…',
    message: 'Messages will load as soon as you are connected.',
  },
  closed: {
    title: 'This chat is closed',
    message: 'You can no longer read or send messages here.',
  },
  empty: {
    title: 'No messages yet',
    club: 'Be the first to write. What are you reading these days?',
    conversation: 'Say hello, or share a book you love.',
  },
  list: {
    unreadDivider_one: '{{count, number}} unread message',
    unreadDivider_other: '{{count, number}} unread messages',
    manyUnread: 'Unread messages',
    newMessages_one: '{{count, number}} new message',
    newMessages_other: '{{count, number}} new messages',
    scrollToLatest: 'Go to the latest message',
    tooOld: 'That message is too far back.',
  },
  typing: {
    single: '{{name}} is typing…',
    pair: '{{first}} and {{second}} are typing…',
    many: 'Several people are typing…',
  },
  message: {
    deleted: 'This message was deleted',
    photo: 'Photo',
    sharedBook: 'Book: {{title}}',
    quoteUnavailable: 'This message is unavailable',
    options: 'Message options',
    sending: 'Sending',
    sent: 'Sent',
    failed: 'Not sent',
    reply: 'Reply',
    deleteTitle: 'Delete this message?',
    deleteMessage: 'It will be deleted for everyone in the chat.',
  },
  failedMessages: {
    title_one: '{{count, number}} unsent message',
    title_other: '{{count, number}} unsent messages',
    description:
      'If the chat is still open to you, try again there. Otherwise, copy or delete what you wrote here.',
  },
  pin: {
    title: 'Announcement',
    pin: 'Pin as announcement',
    pinHint: 'Members are notified.',
    unpin: 'Unpin',
    showInChat: 'Show in chat',
  },
  reactions: {
    title: 'Reactions',
    empty: 'No reactions yet',
    heart: 'Heart',
    thumbs_up: 'Thumbs up',
    laugh: 'Laughing',
    surprise: 'Surprised',
    sad: 'Sad',
    thanks: 'Thanks',
  },
  spoiler: {
    label: 'Spoiler',
    pageLabel: 'Spoiler · p. {{page}}',
    aboutPage: 'About p. {{page}}',
    description:
      'Your message stays covered until a reader taps it or reaches the page.',
    page: 'Page',
    pageHint: 'Use the page in your own edition.',
    book: 'Book',
    selectBook: 'Choose a book',
  },
  composer: {
    label: 'Write a message',
    placeholder: 'Message',
    attach: 'Add to message',
    shareBook: 'Share a book',
    removeBook: 'Remove book',
    cancelReply: 'Cancel reply',
    suspended: 'You cannot send messages while your account is suspended.',
  },
  menu: {
    label: 'Chat options',
    mute: 'Mute',
    muteHint: 'New messages will not notify you.',
    unmute: 'Unmute',
    muted: 'Muted',
    viewProfile: 'View profile',
    delete: 'Delete conversation',
    deleteTitle: 'Delete this conversation?',
    deleteMessage: 'It is deleted only for you; the other reader keeps it.',
  },
  blockedMessages: {
    title: 'Messages from blocked members',
    hint: 'Shown only so that you can moderate the club.',
    emptyTitle: 'No hidden messages',
    emptyMessage: 'Messages that a block hides from you are listed here.',
  },
  conversations: {
    search: 'Search conversations',
    new: 'New message',
    ownPreview: 'You: {{preview}}',
    draftPreview: 'Draft: {{preview}}',
    emptyTitle: 'No conversations yet',
    emptyMessage: 'Write to a reader and talk about books.',
    noMatchTitle: 'No conversation found',
    noMatchMessage: 'Try another name, or start a new conversation.',
  },
  newConversation: {
    search: 'Name or handle',
    noMatchTitle: 'No reader found',
    noMatchMessage: 'Check the spelling or try another name.',
  },
  requests: {
    title: 'Requests',
    count_one: '{{count, number}} reader wants to message you',
    count_other: '{{count, number}} readers want to message you',
    description:
      'When you don’t follow a reader or share a club, their messages wait here without notifying you.',
    emptyTitle: 'No requests',
    prompt: '{{name}} wants to message you',
    promptHint: 'You get no notifications until you accept.',
  },
  errors: {
    recipient_deleted:
      'This reader deleted their account and cannot receive messages.',
    reply_target_unavailable:
      'The message you replied to is gone. Retry to send without the quote.',
  },
};

export default chat;
