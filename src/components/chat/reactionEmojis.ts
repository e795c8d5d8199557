import type {ReactionKind} from '../../services/api/generated/types.gen';

export const REACTION_EMOJIS: Record<ReactionKind, string> = {
  heart: '❤️',
  thumbs_up: '👍',
  laugh: '😂',
  surprise: '😮',
  sad: '😢',
  thanks: '🙏',
};

export const REACTION_KINDS = Object.keys(REACTION_EMOJIS) as ReactionKind[];
