const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that clients do not retry in step. */
export const getBackoffDelayMs = (retryCount: number): number =>
  Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS) *
  (0.5 + Math.random() / 2);
