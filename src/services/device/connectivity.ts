export type ConnectivityService = {
  /**
   * Calls `listener` as soon as the current state is known, then on every change.
   * Returns the function that unsubscribes it.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
