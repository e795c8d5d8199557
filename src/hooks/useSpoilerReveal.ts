import {useRevealedSpoilerStore} from '../stores/spoilerStore';
import {useCurrentUserId} from './useCurrentUser';

/** Whether the user has asked, since the app started, to see the content with `contentId`. */
export const useSpoilerReveal = (contentId: string) => {
  const key = `${useCurrentUserId()}:${contentId}`;

  return {
    isRevealed: useRevealedSpoilerStore(state => state[key] ?? false),
    setIsRevealed: (isRevealed: boolean) =>
      useRevealedSpoilerStore.setState({[key]: isRevealed}),
  };
};
