import {create} from 'zustand';

/** Counts the open sheets and dialogs. */
export const useOverlayStore = create(() => ({openCount: 0}));

/** Returns the function that unregisters the overlay. */
export const registerOverlay = (): (() => void) => {
  useOverlayStore.setState(state => ({openCount: state.openCount + 1}));
  return () =>
    useOverlayStore.setState(state => ({openCount: state.openCount - 1}));
};
