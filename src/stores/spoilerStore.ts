import {create} from 'zustand';

/** The spoilers revealed since the app started, keyed by `USER_ID:CONTENT_ID`. */
export const useRevealedSpoilerStore = create<Record<string, boolean>>(
  () => ({}),
);
