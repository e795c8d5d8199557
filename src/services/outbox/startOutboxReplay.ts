import {focusManager} from '@tanstack/react-query';

import {getBackoffDelayMs} from '../../utils/backoff';
import {
  findPendingItem,
  replayOutbox,
  type ReplayOptions,
} from './replayOutbox';

/**
 * Replays now, on each outbox change, on returning to the foreground, and with
 * backoff after a failure. Returns the function that stops it.
 */
export const startOutboxReplay = (options: ReplayOptions): (() => void) => {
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
    } catch {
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
