import type {QueryClient} from '@tanstack/react-query';

/** Refetches what a shelf change affects, once it is applied or refused. */
export const refreshShelfQueries = (
  queryClient: QueryClient,
  _bookId: string,
): void => {
  queryClient.invalidateQueries();
};
