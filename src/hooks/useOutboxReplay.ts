import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../context/ServicesContext';
import {isRetryableError} from '../services/api/ApiError';
import {getErrorMessage} from '../services/api/getErrorMessage';
import type {DeviceServices} from '../services/device/DeviceServices';
import type {ReplayOptions} from '../services/outbox/replayOutbox';
import {sendPost} from '../services/outbox/sendPost';
import {sendShelfChange} from '../services/outbox/sendShelfChange';
import {startOutboxReplay} from '../services/outbox/startOutboxReplay';
import {cachePublishedPost} from '../services/query/postCache';
import {
  cacheShelfChange,
  refreshShelfQueries,
} from '../services/query/shelfCache';
import {showErrorToast} from '../services/toast';
import {
  deleteOutboxPhotos,
  useOutboxStore,
  useUploadProgressStore,
} from '../stores/outboxStore';
import {useCurrentUser} from './useCurrentUser';
import {useIsOnline} from './useIsOnline';

const createReplayOptions = (
  {files, photos}: DeviceServices,
  queryClient: QueryClient,
  userId: string,
): ReplayOptions => ({
  store: useOutboxStore,

  async sendItem(item, signal) {
    if (item.type === 'shelf') {
      const storedEntry = await sendShelfChange(item, signal);
      cacheShelfChange(queryClient, {userId, item, storedEntry});
      return;
    }
    const post = await sendPost(item, {
      store: useOutboxStore,
      files,
      signal,
      onProgress: fraction =>
        useUploadProgressStore.setState({[item.id]: fraction}, true),
    }).finally(() => useUploadProgressStore.setState({}, true));
    if (post) {
      cachePublishedPost(queryClient, post);
    }
  },

  onSent(item) {
    deleteOutboxPhotos(item, photos);
    if (item.type === 'shelf') {
      refreshShelfQueries(queryClient, item.book.id);
    }
  },

  onRefused(item, error) {
    showErrorToast(getErrorMessage(error));
    if (item.type === 'shelf') {
      refreshShelfQueries(queryClient, item.book.id);
    }
  },
});

/** Replays the signed-in account's outbox whenever the device is online. */
export const useOutboxReplay = (): void => {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();

  useEffect(
    () =>
      isOnline
        ? startOutboxReplay({
            ...createReplayOptions(services, queryClient, userId),
            onInterrupted: (error, retry) =>
              isRetryableError(error) &&
              showErrorToast(getErrorMessage(error), retry),
          })
        : undefined,
    [isOnline, services, queryClient, userId],
  );
};
