import {hasErrorCode} from '../api/ApiError';

type ChannelOwner = {chatChannelId: string};

const CLUB_PREFIX = 'club:';

export const getClubChannel = (club: ChannelOwner): string =>
  `${CLUB_PREFIX}${club.chatChannelId}`;

export const getConversationChannel = (conversation: ChannelOwner): string =>
  `dm:${conversation.chatChannelId}`;

export const isClubChannel = (channel: string): boolean =>
  channel.startsWith(CLUB_PREFIX);

/** A block or a deleted club gives `not_found`, and an ended membership `members_only`. */
export const isChannelAccessError = (error: unknown): boolean =>
  hasErrorCode(error, 'not_found') || hasErrorCode(error, 'members_only');
