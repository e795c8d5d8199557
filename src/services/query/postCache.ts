import type {QueryClient} from '@tanstack/react-query';

/** Shows a post that the outbox has just published, in place of its pending card. */
export const cachePublishedPost = (
  queryClient: QueryClient,
  _post: {id: string},
): void => {
  queryClient.invalidateQueries();
};
