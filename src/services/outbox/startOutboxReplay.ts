import {focusManager} from '@tanstack/react-query';

import {getBackoffDelayMs} from '../../utils/backoff';
import {
  findPendingItem,
  replayOutbox,
  type ReplayOptions,
} from './replayOutbox';

type StartOptions = ReplayOptions & {
  /** Called for the first of consecutive failures. `retry` skips the backoff. */
  onInterrupted?: (error: unknown, retry: () => void) => void;
};

/**
 * Replays now, on each outbox change, on returning to the foreground, and with
 * backoff after a failure. Returns the function that stops it.
 */
export const startOutboxReplay = (options: StartOptions): (() => void) => {
  const controller = new AbortController();
  const {signal} = controller;
  let isReplaying = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const replay = async () => {
    if (isReplaying) {
      return;
    }
    clearTimeout(retryTimer);
    isReplaying = true;
    let delayMs = 0;
    try {
      await replayOutbox(options, signal);
      retryCount = 0;
    } catch (error) {
      if (retryCount === 0 && !signal.aborted) {
        options.onInterrupted?.(error, replay);
      }
      delayMs = getBackoffDelayMs(retryCount);
      retryCount += 1;
    }
    isReplaying = false;
    if (!signal.aborted && findPendingItem(options.store)) {
      retryTimer = setTimeout(replay, delayMs);
    }
  };

  const unsubscribeStore = options.store.subscribe(replay);
  const unsubscribeFocus = focusManager.subscribe(replay);
  replay();

  return () => {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribeStore();
    unsubscribeFocus();
  };
};
