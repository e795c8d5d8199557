import {v4 as generateUuid} from 'uuid';

import {
  EMPTY_DRAFT,
  type MessageDraft,
  type PendingMessage,
} from '../services/chat/messageDraft';
import type {LocalPhoto, PhotoService} from '../services/device/photos';
import {createPersistedStore} from './createPersistedStore';

type ChatState = {
  /** By channel name. */
  drafts: Record<string, MessageDraft>;
  /** Messages that the server has not acknowledged, oldest first. */
  pendingMessages: PendingMessage[];
};

export const useChatStore = createPersistedStore<ChatState>({
  name: 'chat',
  version: 1,
  initialState: {drafts: {}, pendingMessages: []},
});

export const useMessageDraft = (channel: string): MessageDraft =>
  useChatStore(state => state.drafts[channel] ?? EMPTY_DRAFT);

export const updateMessageDraft = (
  channel: string,
  changes: Partial<MessageDraft>,
): void => {
  useChatStore.setState(({drafts}) => ({
    drafts: {
      ...drafts,
      [channel]: {...EMPTY_DRAFT, ...drafts[channel], ...changes},
    },
  }));
};

/** Moves the channel's draft to the queue in one write. With `error`, it is not sent. */
export const enqueueMessageDraft = (
  channel: string,
  error: PendingMessage['error'] = null,
): void => {
  const {drafts, pendingMessages} = useChatStore.getState();
  const {[channel]: draft, ...otherDrafts} = drafts;
  if (!draft) {
    return;
  }
  const message: PendingMessage = {
    ...draft,
    text: draft.text.trim(),
    clientMessageId: generateUuid(),
    channel,
    createdAt: new Date().toISOString(),
    error,
  };
  useChatStore.setState({
    drafts: otherDrafts,
    pendingMessages: [...pendingMessages, message],
  });
};

export const updatePendingMessage = (
  clientMessageId: string,
  changes: Partial<PendingMessage>,
): void => {
  useChatStore.setState(({pendingMessages}) => ({
    pendingMessages: pendingMessages.map(message =>
      message.clientMessageId === clientMessageId
        ? {...message, ...changes}
        : message,
    ),
  }));
};

export const retryPendingMessage = (message: PendingMessage): void => {
  const isQuoteRefused = message.error?.code === 'reply_target_unavailable';
  updatePendingMessage(message.clientMessageId, {
    error: null,
    replyTo: isQuoteRefused ? null : message.replyTo,
  });
};

export const removePendingMessage = async (
  clientMessageId: string,
  photos: PhotoService,
): Promise<void> => {
  const {pendingMessages} = useChatStore.getState();
  const removed = pendingMessages.find(
    message => message.clientMessageId === clientMessageId,
  );
  await useChatStore.save({
    pendingMessages: pendingMessages.filter(message => message !== removed),
  });
  if (removed?.photo) {
    await photos.deletePhoto(removed.photo);
  }
};

/** Call on blocking the user, whose text an unsent reply would still show. */
export const removeUnsentQuotes = (userId: string): void => {
  const {drafts, pendingMessages} = useChatStore.getState();
  for (const [channel, {replyTo}] of Object.entries(drafts)) {
    if (replyTo?.sender.id === userId) {
      updateMessageDraft(channel, {replyTo: null});
    }
  }
  for (const {clientMessageId, replyTo} of pendingMessages) {
    if (replyTo?.sender.id === userId) {
      updatePendingMessage(clientMessageId, {replyTo: null});
    }
  }
};

export const listUnsentChatPhotos = (): LocalPhoto[] => {
  const {drafts, pendingMessages} = useChatStore.getState();
  return [...Object.values(drafts), ...pendingMessages].flatMap(
    ({photo}) => photo ?? [],
  );
};
