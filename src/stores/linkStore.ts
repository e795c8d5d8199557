import {create} from 'zustand';

export const useLinkStore = create<{pendingPath: string | null}>(() => ({
  pendingPath: null,
}));

/** Opens a path such as `posts/ID`: at once, or as soon as a user is signed in. */
export const openLinkPath = (path: string): void =>
  useLinkStore.setState({pendingPath: path});
