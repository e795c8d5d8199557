import {useDraftStore} from './draftStore';
import {useChatStore} from './chatStore';
import {useOutboxStore} from './outboxStore';
import {useShelfViewStore} from './shelfViewStore';

/**
 * The persisted stores that belong to the signed-in account. They are loaded
 * before its first screen, kept when its session expires, and erased on sign-out.
 */
export const accountStores = [
  useDraftStore,
  useChatStore,
  useOutboxStore,
  useShelfViewStore,
];
