type ChannelOwner = {chatChannelId: string};

const CLUB_PREFIX = 'club:';

export const getClubChannel = (club: ChannelOwner): string =>
  `${CLUB_PREFIX}${club.chatChannelId}`;

export const getConversationChannel = (conversation: ChannelOwner): string =>
  `dm:${conversation.chatChannelId}`;

export const isClubChannel = (channel: string): boolean =>
  channel.startsWith(CLUB_PREFIX);
