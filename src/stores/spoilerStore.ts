import {create} from 'zustand';

/** The spoilers revealed since the app started, keyed by `USER_ID:POST_ID`. */
export const useRevealedSpoilerStore = create<Record<string, boolean>>(
  () => ({}),
);
