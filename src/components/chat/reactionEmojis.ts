import type {ReactionKind} from '../../services/api/generated/types.gen';

/** U+FE0F selects the color glyph where a text font also has the character. */
export const REACTION_EMOJIS: Record<ReactionKind, string> = {
  heart: '❤️',
  thumbs_up: '👍',
  laugh: '😂\uFE0F',
  surprise: '😮\uFE0F',
  sad: '😢\uFE0F',
  thanks: '🙏',
};

export const REACTION_KINDS = Object.keys(REACTION_EMOJIS) as ReactionKind[];
