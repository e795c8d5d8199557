import type {MessageSummary} from '../services/api/generated/types.gen';
import {useRevealedSpoilerStore} from '../stores/spoilerStore';
import {useCurrentUser} from './useCurrentUser';

/** Decides for bubbles, quotes, the pin and previews whether a spoiler is redacted. */
export const useMessageSpoiler = (message: MessageSummary) => {
  const viewer = useCurrentUser();
  const spoilerKey = `${viewer.id}:${message.id}`;
  const isRevealed = useRevealedSpoilerStore(state => state[spoilerKey]);
  const isOwn = message.sender.id === viewer.id;

  return {
    isRedacted: message.isSpoiler && !isOwn && !isRevealed,
    reveal: () => useRevealedSpoilerStore.setState({[spoilerKey]: true}),
  };
};
