export const chatKeys = {
  all: ['chat'] as const,
  channel: (channel: string) => ['chat', 'channel', channel] as const,
  reactions: (messageId: string) => ['chat', 'reactions', messageId] as const,
  allBlockedMessages: ['chat', 'blockedMessages'] as const,
  blockedMessages: (channelId: string) =>
    ['chat', 'blockedMessages', channelId] as const,
  unreadCounts: ['chat', 'unreadCounts'] as const,
  conversations: ['chat', 'conversations'] as const,
  conversation: (conversationId: string) =>
    ['chat', 'conversations', 'detail', conversationId] as const,
  conversationList: (isRequest: boolean, searchText: string) =>
    ['chat', 'conversations', 'list', isRequest, searchText] as const,
};
