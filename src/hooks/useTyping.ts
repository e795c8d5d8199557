import {useEffect, useRef, useState} from 'react';

import {useSocket} from '../context/SocketContext';
import type {UserSummary} from '../services/api/generated/types.gen';
import {emitEvent} from '../services/socket/socket';
import {useSocketEvent} from './useSocketEvents';

const TYPING_SIGNAL_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

type TypingEntry = {user: UserSummary; expiresAt: number};

export const useTypingUsers = (channel: string): UserSummary[] => {
  const [entries, setEntries] = useState<TypingEntry[]>([]);
  const [oldestEntry] = entries;

  const replaceEntry = (userId: string, added: TypingEntry[] = []) =>
    setEntries(current => [
      ...current.filter(({user}) => user.id !== userId),
      ...added,
    ]);

  useSocketEvent('typing', ({user, isTyping, channel: eventChannel}) => {
    if (eventChannel === channel) {
      const expiresAt = Date.now() + TYPING_TIMEOUT_MS;
      replaceEntry(user.id, isTyping ? [{user, expiresAt}] : []);
    }
  });

  useSocketEvent('message:new', message => {
    if (message.channel === channel) {
      replaceEntry(message.senderId);
    }
  });

  useEffect(() => {
    if (oldestEntry) {
      const timer = setTimeout(
        () => replaceEntry(oldestEntry.user.id),
        oldestEntry.expiresAt - Date.now(),
      );
      return () => clearTimeout(timer);
    }
  }, [oldestEntry]);

  // A fixed order keeps the names from swapping with each signal.
  return entries
    .map(({user}) => user)
    .sort((first, second) => first.id.localeCompare(second.id));
};

/** Returns a throttled function that tells the channel whether the user is typing. */
export const useTypingSignal = (channel: string) => {
  const socket = useSocket();
  const lastSignalTime = useRef(0);

  return (isTyping: boolean): void => {
    const elapsedMs = Date.now() - lastSignalTime.current;
    const isSignalDue = isTyping
      ? elapsedMs > TYPING_SIGNAL_INTERVAL_MS
      : elapsedMs < TYPING_TIMEOUT_MS;
    if (isSignalDue) {
      lastSignalTime.current = isTyping ? Date.now() : 0;
      emitEvent(socket, 'typing', {channel, isTyping});
    }
  };
};
